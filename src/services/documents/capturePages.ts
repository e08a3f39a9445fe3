import { MIME_TYPES } from '@dosseh/domain';
import { z } from 'zod';
import type { AppServices } from '../appServices';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import { createImagePdf, type ImagePage } from './imagePdf';
import { encodePageImage, PAGE_SIDE_PIXELS } from './pageImages';
import { consumeFileAsBase64, processAndDeleteFile } from './plaintextFiles';

const THUMBNAIL_SIDE_PIXELS = 480;
const THUMBNAIL_SUFFIX = '.thumbnail';

/** The rotation is applied only when the PDF is made, so repeated rotation loses no quality. */
const capturePageSchema = z.object({ id: z.string(), rotationDegrees: z.int() });
export type CapturePage = z.infer<typeof capturePageSchema>;

export const captureDraftSchema = z.object({
  id: z.string(),
  filing: z.object({ clientId: z.string(), caseId: z.string().nullable() }),
  title: z.string(),
  pages: z.array(capturePageSchema),
});

/** Photographed pages that are not saved as a document yet. A case, or a client, has at most one draft. */
export type CaptureDraft = z.infer<typeof captureDraftSchema>;

type Services = Pick<AppServices, 'createId' | 'images' | 'printer' | 'temporaryFiles'>;

/** The encrypted image and thumbnail of each page that is not yet part of a PDF. */
export class CapturePageFiles {
  constructor(
    private readonly services: Services,
    private readonly directory: EncryptedDirectory,
  ) {}

  async createPage(photoUri: string): Promise<CapturePage> {
    const { services, directory } = this;
    const id = services.createId();
    await processAndDeleteFile(services, await encodePageImage(services, photoUri), async (uri) => {
      await directory.writeBytes(id, await services.temporaryFiles.readFile(uri));
      const thumbnailUri = await services.images.encodeJpeg(uri, { maxSidePixels: THUMBNAIL_SIDE_PIXELS });
      await directory.writeJson(id + THUMBNAIL_SUFFIX, await consumeFileAsBase64(services, thumbnailUri));
    });
    return { id, rotationDegrees: 0 };
  }

  /** Returns a small JPEG in base64, without the page's rotation. */
  readThumbnail(pageId: string): Promise<string> {
    return this.directory.readJson(pageId + THUMBNAIL_SUFFIX, z.string());
  }

  /** Returns the rotated JPEG in base64. */
  async readImage({ id, rotationDegrees }: CapturePage): Promise<string> {
    const { services } = this;
    const uri = services.temporaryFiles.writeFile('page.jpeg', await this.directory.readBytes(id));
    if (rotationDegrees === 0) return consumeFileAsBase64(services, uri);
    const rotatedUri = await processAndDeleteFile(services, uri, () =>
      services.images.encodeJpeg(uri, { maxSidePixels: PAGE_SIDE_PIXELS, rotationDegrees }),
    );
    return consumeFileAsBase64(services, rotatedUri);
  }

  async createPdf(
    pages: readonly CapturePage[],
    formatFooter: (pageNumber: number) => string,
  ): Promise<Uint8Array> {
    const imagePages: ImagePage[] = [];
    for (const [index, page] of pages.entries()) {
      imagePages.push({
        mime: MIME_TYPES.jpeg,
        base64: await this.readImage(page),
        footer: formatFooter(index + 1),
      });
    }
    return createImagePdf(this.services, imagePages);
  }

  deletePage(pageId: string): void {
    this.directory.deleteFile(pageId);
    this.directory.deleteFile(pageId + THUMBNAIL_SUFFIX);
  }

  /** Deletes the files of every other page. */
  retainPages(pages: readonly CapturePage[]): void {
    for (const name of this.directory.listNames()) {
      if (!pages.some(({ id }) => name.startsWith(id))) this.directory.deleteFile(name);
    }
  }
}

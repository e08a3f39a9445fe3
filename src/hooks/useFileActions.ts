import { formatFileName, isImageType, MIME_TYPES } from '@dosseh/domain';
import { createImagePdf } from '../services/documents/imagePdf';
import type { DocumentContent } from '../services/documents/pickedFiles';
import { consumeFileAsBase64 } from '../services/documents/plaintextFiles';
import { useServices } from './useAppStores';

type TitledFile = DocumentContent & { title: string };

interface FileActions {
  /** Takes a PDF or an image. */
  printFile: (file: TitledFile) => Promise<void>;
  shareFile: (file: TitledFile) => Promise<void>;
}

/** The system may read a printed or shared file at any later time, so it stays until the next start or logout. */
export function useFileActions(): FileActions {
  const services = useServices();
  const { temporaryFiles, printer, fileSharing } = services;

  function writeFile({ title, mime, bytes }: TitledFile): string {
    return temporaryFiles.writeFile(formatFileName(title, mime), bytes);
  }

  async function convertImageToPdf(image: TitledFile): Promise<TitledFile> {
    const base64 = await consumeFileAsBase64(services, writeFile(image));
    const bytes = await createImagePdf(services, [{ mime: image.mime, base64, footer: '' }]);
    return { title: image.title, mime: MIME_TYPES.pdf, bytes };
  }

  return {
    printFile: async (file) =>
      printer.printFile(writeFile(isImageType(file.mime) ? await convertImageToPdf(file) : file)),
    shareFile: async (file) => fileSharing.shareFile(writeFile(file), file.mime),
  };
}

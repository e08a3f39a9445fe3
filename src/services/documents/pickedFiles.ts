import { findFileExtension, isImageType, MAX_NAME_LENGTH, MIME_TYPES, ProblemError } from '@dosseh/domain';
import type { AppServices } from '../appServices';
import type { PickedFile } from '../native/pickers';
import { encodePageImage } from './pageImages';
import { consumeFile, processAndDeleteFile } from './plaintextFiles';
import { checkDocumentSize } from './uploadQueue';

export const PICKABLE_MIME_TYPES = [MIME_TYPES.pdf, 'image/*', MIME_TYPES.docx, MIME_TYPES.xlsx];

export interface DocumentContent {
  mime: string;
  bytes: Uint8Array;
}

export function deriveTitle({ name }: PickedFile): string {
  return (name.replace(/\.[a-z]\w{1,4}$/i, '').trim() || name).slice(0, MAX_NAME_LENGTH);
}

/** Reads and deletes a picked file. Throws a problem, before reading, for one that the server would refuse. */
export function consumePickedFile(
  services: Pick<AppServices, 'images' | 'temporaryFiles'>,
  { uri, mimeType, byteCount }: PickedFile,
): Promise<DocumentContent> {
  return processAndDeleteFile(services, uri, async () => {
    checkDocumentSize(byteCount);
    if (isImageType(mimeType))
      return {
        mime: MIME_TYPES.jpeg,
        bytes: await consumeFile(services, await encodePageImage(services, uri)),
      };
    if (findFileExtension(mimeType) === undefined) throw new ProblemError(422, 'file_type_unsupported');
    return { mime: mimeType, bytes: await services.temporaryFiles.readFile(uri) };
  });
}

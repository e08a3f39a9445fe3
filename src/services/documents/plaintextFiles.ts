// A temporary file is not encrypted, so each is deleted as soon as its content has been used.
import type { AppServices } from '../appServices';
import { reportError } from '../crashReports';

type Services = Pick<AppServices, 'temporaryFiles'>;

/** Runs `processFile` and then deletes the file, whatever the outcome. */
export async function processAndDeleteFile<Result>(
  { temporaryFiles }: Services,
  uri: string,
  processFile: (uri: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await processFile(uri);
  } finally {
    temporaryFiles.deleteFile(uri);
  }
}

/** Reads a temporary file and deletes it. */
export function consumeFile(services: Services, uri: string): Promise<Uint8Array> {
  return processAndDeleteFile(services, uri, () => services.temporaryFiles.readFile(uri));
}

export function consumeFileAsBase64(services: Services, uri: string): Promise<string> {
  return processAndDeleteFile(services, uri, () => services.temporaryFiles.readBase64(uri));
}

/** Deletes what printing, sharing or an interruption left. A failure must not stop start-up or logout. */
export function clearPlaintextFiles(services: Services & Pick<AppServices, 'crashReporter'>): void {
  try {
    services.temporaryFiles.deleteAllFiles();
  } catch (error) {
    reportError(services, error);
  }
}

import type { ApiClient } from '../api/apiClient';
import type { AppServices } from '../appServices';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import { StoredMap } from '../storage/storedMap';
import { captureDraftSchema, CapturePageFiles, type CaptureDraft } from './capturePages';
import { DocumentCache } from './documentCache';
import { UploadQueue } from './uploadQueue';

/** The files in a member's local copy, as opposed to its records. */
export interface DocumentStorage {
  queue: UploadQueue;
  cache: DocumentCache;
  drafts: StoredMap<CaptureDraft>;
  pageFiles: CapturePageFiles;
}

export async function openDocumentStorage(
  services: AppServices,
  api: ApiClient,
  directory: EncryptedDirectory,
): Promise<DocumentStorage> {
  const drafts = await StoredMap.load(directory.openSubdirectory('captureDrafts'), captureDraftSchema);
  const pageFiles = new CapturePageFiles(services, directory.openSubdirectory('capturePages'));
  pageFiles.retainPages(drafts.listItems().flatMap(({ pages }) => pages));
  return {
    queue: await UploadQueue.load(directory.openSubdirectory('uploads')),
    cache: new DocumentCache({ services, api }, directory.openSubdirectory('documentCache')),
    drafts,
    pageFiles,
  };
}

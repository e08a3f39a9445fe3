import { documentDetailsSchema, parseInput, ProblemError } from '@dosseh/domain';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DocumentFile } from '../services/documents/documentCache';
import type { DocumentStorage } from '../services/documents/documentStorage';
import type { DocumentContent } from '../services/documents/pickedFiles';
import { isUploadDeleted, type DocumentEdits } from '../services/documents/uploadQueue';
import { isOfficeReadOnly, startDocumentTransfers, type DocumentDependencies } from './documentTransfers';
import { toPendingDocument, type PendingDocument } from './selectors/documentSelectors';

export type NewDocument = z.input<typeof documentDetailsSchema>;

export interface DocumentState {
  /** Documents whose records no pull has brought yet, oldest first. */
  pendingDocuments: PendingDocument[];
  damagedUploadCount: number;
  /** Whether the document opens without a connection. */
  isOnDevice: (id: string) => boolean;
  /** Resolves once the file is encrypted on disk and queued for upload. */
  addDocument: (details: NewDocument, content: DocumentContent) => Promise<void>;
  /** Edits a document whether or not it is still pending. */
  editDocument: (id: string, edits: DocumentEdits) => Promise<void>;
  retryUpload: (id: string) => Promise<void>;
  /** Also deletes the document on the server, if an attempt has reached it. */
  cancelUpload: (id: string) => Promise<void>;
  readDocument: (document: DocumentFile) => Promise<Uint8Array>;
  /** Resolves after one attempt at the uploads and the prefetch, whether or not it succeeded. */
  runTransfers: () => Promise<void>;
  stopTransfers: () => Promise<void>;
}

export function createDocumentStore(
  dependencies: DocumentDependencies,
  { queue, cache }: DocumentStorage,
): StoreApi<DocumentState> {
  const { services, clock, recordStore, syncStore } = dependencies;
  const { uploader, prefetcher, stopTransfers } = startDocumentTransfers(dependencies, queue, cache);

  const listPendingDocuments = (): PendingDocument[] =>
    queue
      .listUploads()
      .filter((upload) => !isUploadDeleted(upload))
      .map(toPendingDocument);

  const store = createStore<DocumentState>((_set, get) => ({
    pendingDocuments: listPendingDocuments(),
    damagedUploadCount: queue.uploads.damagedIds.length,
    isOnDevice: (id) => cache.hasDocument(id) || queue.uploads.getItem(id) !== undefined,
    addDocument: async (details, { mime, bytes }) => {
      if (isOfficeReadOnly(dependencies)) throw new ProblemError(402, 'subscription_expired');
      const fields = { ...parseInput(documentDetailsSchema, details), mime, byteCount: bytes.length };
      await queue.addUpload({ id: services.createId(), createdAt: clock.getTime(), fields }, bytes);
      void uploader.requestRun();
    },
    editDocument: async (id, edits) => {
      await queue.uploads.updateItem(id, async (upload) => {
        if (upload !== undefined) return { ...upload, edits: { ...upload.edits, ...edits } };
        await recordStore.getState().saveEdits([{ resource: 'documents', id, fields: edits }]);
        return undefined;
      });
      void uploader.requestRun();
    },
    retryUpload: async (id) => {
      await queue.setOutcome(id, { isAccepted: false, problem: null });
      void uploader.requestRun();
    },
    cancelUpload: (id) => get().editDocument(id, { deletedAt: clock.getTime() }),
    readDocument: async (document) => {
      if (queue.uploads.getItem(document.id) && !cache.hasDocument(document.id))
        return queue.readFile(document.id);
      try {
        return await cache.readDocument(document);
      } catch (error) {
        // The pull removes a document that was deleted or that the member may no longer read.
        if (error instanceof ProblemError) void syncStore.getState().requestSync();
        throw error;
      }
    },
    runTransfers: async () => {
      await uploader.requestRun();
      await prefetcher.requestRun();
    },
    stopTransfers,
  }));
  queue.uploads.onChange = () => store.setState({ pendingDocuments: listPendingDocuments() });
  cache.onChange = () => store.setState({});
  return store;
}

import {
  isSubscriptionExpired,
  MAX_DOCUMENT_BYTES,
  ProblemError,
  toCairoDate,
  type Clock,
} from '@dosseh/domain';
import type { StoreApi } from 'zustand/vanilla';
import { isRequestError, type ApiClient } from '../services/api/apiClient';
import type { AppServices } from '../services/appServices';
import { reportError } from '../services/crashReports';
import { selectFittingDocuments, type DocumentCache } from '../services/documents/documentCache';
import type { UploadQueue } from '../services/documents/uploadQueue';
import { sendUploads } from '../services/documents/uploadSender';
import { TaskScheduler, type ScheduledTask } from '../services/sync/taskScheduler';
import type { RecordState } from './recordStore';
import { listUpcomingHearingDocuments } from './selectors/documentSelectors';
import type { SyncState } from './syncStore';

/** Cached documents count toward it too, so that repeated runs do not add up. */
const MAX_METERED_PREFETCH_BYTES = 2 * MAX_DOCUMENT_BYTES;

export interface DocumentDependencies {
  services: AppServices;
  api: ApiClient;
  uid: string;
  clock: Clock;
  recordStore: StoreApi<RecordState>;
  syncStore: StoreApi<SyncState>;
}

export interface DocumentTransfers {
  uploader: TaskScheduler;
  prefetcher: TaskScheduler;
  stopTransfers: () => Promise<void>;
}

export function isOfficeReadOnly({
  clock,
  recordStore,
}: Pick<DocumentDependencies, 'clock' | 'recordStore'>): boolean {
  const { office } = recordStore.getState();
  return office !== null && isSubscriptionExpired(office.subscriptionUntil, clock.getTime());
}

/** Uploads on reconnect, on foreground and on request, and prefetches after each sync. Both retry with backoff. */
export function startDocumentTransfers(
  { services, api, uid, clock, recordStore, syncStore }: DocumentDependencies,
  queue: UploadQueue,
  cache: DocumentCache,
): DocumentTransfers {
  const { records, saveEdits } = recordStore.getState();

  function createScheduler(task: ScheduledTask): TaskScheduler {
    return new TaskScheduler((signal) =>
      task(signal).catch((error: unknown) => {
        if (!isRequestError(error)) reportError(services, error);
        return false;
      }),
    );
  }

  async function syncRecords(): Promise<boolean> {
    await syncStore.getState().requestSync();
    // The server would refuse each file only after the phone had sent all of it.
    return syncStore.getState().failure === null && !isOfficeReadOnly({ clock, recordStore });
  }

  async function prefetchDocuments(): Promise<boolean> {
    const { office } = recordStore.getState();
    if (office === null) return true;
    cache.retainDocuments((id) =>
      Boolean(records.getStoredRecord('documents', id) ?? queue.uploads.getItem(id)),
    );
    const today = toCairoDate(clock.getTime());
    const { ownDocuments, otherDocuments } = listUpcomingHearingDocuments(
      records,
      office.members,
      uid,
      today,
    );
    const meteredDocuments = new Set(selectFittingDocuments(ownDocuments, MAX_METERED_PREFETCH_BYTES));
    let isDone = true;
    for (const document of cache.pinDocuments([...ownDocuments, ...otherDocuments])) {
      if (cache.hasDocument(document.id) || queue.uploads.getItem(document.id)) continue;
      // Read for each document, because the phone can leave Wi-Fi during a run.
      if (!meteredDocuments.has(document) && (await services.deviceStatus.isConnectionMetered())) continue;
      try {
        await cache.readDocument(document);
      } catch (error) {
        if (!isRequestError(error)) throw error;
        isDone &&= error instanceof ProblemError && error.problem.status < 500;
      }
    }
    return isDone;
  }

  const uploadContext = { services, api, queue, cache, records, saveEdits, syncRecords };
  const uploader = createScheduler((signal) => sendUploads(uploadContext, signal));
  const prefetcher = createScheduler(prefetchDocuments);
  const uploadIf = (condition: boolean): void => {
    if (condition) void uploader.requestRun();
  };
  const subscriptions = [
    services.deviceStatus.watchConnection(uploadIf),
    services.deviceStatus.watchForeground(uploadIf),
    syncStore.subscribe(({ isSyncing, failure }) => {
      if (!isSyncing && failure === null) void prefetcher.requestRun();
    }),
  ];

  return {
    uploader,
    prefetcher,
    stopTransfers: async () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all([uploader.stop(), prefetcher.stop(), cache.close()]);
      await queue.uploads.waitForUpdates();
    },
  };
}

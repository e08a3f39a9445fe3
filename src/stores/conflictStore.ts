import { conflictQuerySchema, conflictReportSchema, type ConflictQuery } from '@dosseh/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isRequestError, type ApiClient } from '../services/api/apiClient';
import { fetchConflictReport } from '../services/api/conflictApi';
import type { AppServices } from '../services/appServices';
import { reportError } from '../services/crashReports';
import type { EncryptedDirectory } from '../services/storage/encryptedDirectory';
import { StoredMap } from '../services/storage/storedMap';
import { TaskScheduler } from '../services/sync/taskScheduler';
import type { SyncState } from './syncStore';

const deferredCheckSchema = conflictQuerySchema.extend({
  /** The id of the client or the litigant. */
  id: z.string(),
  /** Null until the server has answered. A check whose report has no match is deleted. */
  report: conflictReportSchema.nullable(),
});
type DeferredCheck = z.infer<typeof deferredCheckSchema>;

export interface ConflictState {
  checks: DeferredCheck[];
  /** Stores `query` and sends it until the server answers. It replaces an earlier check of `id`. */
  deferCheck: (id: string, query: ConflictQuery) => Promise<void>;
  dismissCheck: (id: string) => Promise<void>;
  stopChecks: () => Promise<void>;
}

export function loadDeferredChecks(directory: EncryptedDirectory): Promise<StoredMap<DeferredCheck>> {
  return StoredMap.load(directory.openSubdirectory('conflictChecks'), deferredCheckSchema);
}

/** Holds the conflict checks of names that were saved before the server could compare them with the whole office. */
export function createConflictStore(
  services: Pick<AppServices, 'crashReporter'>,
  api: ApiClient,
  storedChecks: StoredMap<DeferredCheck>,
  syncStore: StoreApi<SyncState>,
): StoreApi<ConflictState> {
  async function sendCheck(check: DeferredCheck, signal: AbortSignal): Promise<void> {
    const report = await fetchConflictReport(api, check, signal);
    const result = report.matches.length > 0 || report.hasRestrictedMatch ? { ...check, report } : undefined;
    await storedChecks.updateItem(check.id, (current) => (current === check ? result : current));
  }

  const scheduler = new TaskScheduler(async (signal) => {
    try {
      for (const check of storedChecks.listItems()) if (check.report === null) await sendCheck(check, signal);
      return true;
    } catch (error) {
      if (!isRequestError(error)) reportError(services, error);
      return false;
    }
  });
  const unwatchSync = syncStore.subscribe(({ isSyncing, failure }) => {
    if (!isSyncing && failure === null) void scheduler.requestRun();
  });

  return createStore<ConflictState>((set) => {
    storedChecks.onChange = (): void => set({ checks: storedChecks.listItems() });
    return {
      checks: storedChecks.listItems(),
      deferCheck: async (id, query) => {
        await storedChecks.updateItem(id, () => ({ ...query, id, report: null }));
        void scheduler.requestRun();
      },
      dismissCheck: (id) => storedChecks.updateItem(id, () => undefined),
      stopChecks: async () => {
        unwatchSync();
        await scheduler.stop();
        await storedChecks.waitForUpdates();
      },
    };
  });
}

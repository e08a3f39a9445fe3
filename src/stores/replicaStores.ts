import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../services/api/apiClient';
import { sortRecentDays } from '../services/records/hearingsByDay';
import type { EncryptedDirectory } from '../services/storage/encryptedDirectory';
import { loadReplica, openReplica, type Replica, type ReplicaServices } from '../services/sync/replica';
import { syncReplica } from '../services/sync/syncReplica';
import type { ScheduledTask } from '../services/sync/taskScheduler';
import { createStepRunner } from '../services/timeSlices';
import { createRecordStore, type RecordState } from './recordStore';
import { startIndexes } from './selectors/startIndexes';

export interface ReplicaStores {
  replica: Replica;
  recordStore: StoreApi<RecordState>;
  /** Serves today's hearings until `recordStore` has loaded. Null when the start had to load the whole copy. */
  previewStore: StoreApi<RecordState> | null;
  /** Loads the copy if it is not loaded, and then notifies the subscribers of `recordStore`. */
  loadRecords: (signal: AbortSignal) => Promise<void>;
  /** Loads the copy and syncs once. Resolves with whether nothing is left to send, and may reject. */
  runRound: ScheduledTask;
}

/** Resolves as soon as today's hearings can be shown, from `previewStore` or else from `recordStore`. */
export async function openReplicaStores(
  services: ReplicaServices,
  api: ApiClient,
  { directory, uid, onSave }: { directory: EncryptedDirectory; uid: string; onSave: () => void },
): Promise<ReplicaStores> {
  const replica = await openReplica(services, directory, uid);
  const recordStore = createRecordStore(replica, onSave);
  const { publishChanges } = recordStore.getState();
  const previewStore = replica.preview && createRecordStore(replica, onSave, replica.preview);
  // A save that began in the preview may end after the copy has loaded.
  previewStore?.subscribe(publishChanges);

  const runSteps = createStepRunner(services.waitForIdle);
  const prepareCalendar = (): Promise<void> =>
    runSteps(sortRecentDays(replica.records, services.clock.getTime()));

  async function loadRecords(signal: AbortSignal): Promise<void> {
    if (replica.confirmed.isLoaded) return;
    startIndexes(replica.records, uid, services.clock.getTime());
    await loadReplica(replica, signal);
    publishChanges();
    await prepareCalendar();
  }

  if (previewStore === null) await loadRecords(new AbortController().signal);
  return {
    replica,
    recordStore,
    previewStore,
    loadRecords,
    runRound: async (signal) => {
      await loadRecords(signal);
      const isFirstSync = !replica.confirmed.checkpoint.isComplete;
      await syncReplica(replica, api, signal).finally(publishChanges);
      if (isFirstSync) await prepareCalendar();
      return replica.queue.saveCount === 0;
    },
  };
}

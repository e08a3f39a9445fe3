import type { Clock } from '@dosseh/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../services/api/apiClient';
import type { AppServices } from '../services/appServices';
import { openDocumentStorage } from '../services/documents/documentStorage';
import { listOfficeReminders } from '../services/reminders/officeReminders';
import type { EncryptedDirectory } from '../services/storage/encryptedDirectory';
import { openReplica } from '../services/sync/replica';
import { syncReplica } from '../services/sync/syncReplica';
import { createCaptureStore, type CaptureState } from './captureStore';
import { createDocumentStore, type DocumentState } from './documentStore';
import { createNotificationStore, type NotificationState } from './notificationStore';
import { createRecordStore, type RecordState } from './recordStore';
import { createReminderStore, type ReminderState } from './reminderStore';
import { createSyncStore, type SyncState } from './syncStore';

/** The stores that exist while a member is signed in. */
export interface OfficeStores {
  uid: string;
  /** The server's time as the device estimates it. */
  clock: Clock;
  recordStore: StoreApi<RecordState>;
  syncStore: StoreApi<SyncState>;
  documentStore: StoreApi<DocumentState>;
  captureStore: StoreApi<CaptureState>;
  reminderStore: StoreApi<ReminderState>;
  notificationStore: StoreApi<NotificationState>;
  /** Resolves when nothing writes to the local copy any more. */
  close: () => Promise<void>;
}

export async function openOfficeStores(
  services: AppServices,
  api: ApiClient,
  directory: EncryptedDirectory,
  uid: string,
): Promise<OfficeStores> {
  const replica = await openReplica(services, directory, uid);
  const documentStorage = await openDocumentStorage(services, api, directory);
  const { checkpoint } = replica.confirmed;

  const recordStore = createRecordStore(replica, () => void syncStore.getState().requestSync());
  const syncStore = createSyncStore(services, api, {
    runRound: async (signal) => {
      await syncReplica(replica, api, signal).finally(recordStore.getState().publishChanges);
      return replica.queue.saveCount === 0;
    },
    getTime: () => replica.clock.getTime(),
    lastSyncedAt: checkpoint.isComplete ? checkpoint.serverTime : null,
  });

  const reminderStore = createReminderStore(services, {
    clock: replica.clock,
    listReminders: (now, { remindsOfAllHearings }) => {
      const { office, records } = recordStore.getState();
      return (
        office && listOfficeReminders({ records, uid, members: office.members, remindsOfAllHearings, now })
      );
    },
    watchChanges: recordStore.subscribe,
  });
  const notificationStore = createNotificationStore(services, api, {
    directory: directory.openSubdirectory('notifications'),
    records: replica.records,
    syncStore,
  });

  const documentStore = createDocumentStore(
    { services, api, uid, clock: replica.clock, recordStore, syncStore },
    documentStorage,
  );
  const captureStore = createCaptureStore(services, documentStorage, documentStore.getState());

  return {
    uid,
    clock: replica.clock,
    recordStore,
    syncStore,
    documentStore,
    captureStore,
    reminderStore,
    notificationStore,
    close: async () => {
      // Together, because an upload may be waiting for a round of sync.
      await Promise.all([documentStore.getState().stopTransfers(), syncStore.getState().stopSync()]);
      await captureStore.getState().waitForWrites();
      await notificationStore.getState().stopNotifications();
      await reminderStore.getState().stopReminders();
      await replica.queue.waitForAppends();
    },
  };
}

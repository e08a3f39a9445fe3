import type { Clock } from '@dosseh/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../services/api/apiClient';
import type { AppServices } from '../services/appServices';
import { openDocumentStorage } from '../services/documents/documentStorage';
import { listOfficeReminders } from '../services/reminders/officeReminders';
import type { EncryptedDirectory } from '../services/storage/encryptedDirectory';
import { createCaptureStore, type CaptureState } from './captureStore';
import { createConflictStore, loadDeferredChecks, type ConflictState } from './conflictStore';
import { createDocumentStore, type DocumentState } from './documentStore';
import { createNotificationStore, type NotificationState } from './notificationStore';
import type { RecordState } from './recordStore';
import { createReminderStore, type ReminderState } from './reminderStore';
import { openReplicaStores } from './replicaStores';
import { createSyncStore, type SyncState } from './syncStore';

/** The stores that exist while a member is signed in. */
export interface OfficeStores {
  uid: string;
  /** The server's time as the device estimates it. */
  clock: Clock;
  recordStore: StoreApi<RecordState>;
  /** Only the navigator reads it, to show today's hearings until `recordStore` has loaded. */
  previewStore: StoreApi<RecordState> | null;
  syncStore: StoreApi<SyncState>;
  documentStore: StoreApi<DocumentState>;
  captureStore: StoreApi<CaptureState>;
  conflictStore: StoreApi<ConflictState>;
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
  const onSave = (): void => void syncStore.getState().requestSync();
  const [{ replica, recordStore, previewStore, runRound }, documentStorage, deferredChecks] =
    await Promise.all([
      openReplicaStores(services, api, { directory, uid, onSave }),
      openDocumentStorage(services, api, directory),
      loadDeferredChecks(directory),
    ]);
  const { checkpoint } = replica.preview ?? replica.confirmed;

  const syncStore = createSyncStore(services, api, {
    runRound,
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
  const conflictStore = createConflictStore(services, api, deferredChecks, syncStore);

  return {
    uid,
    clock: replica.clock,
    recordStore,
    previewStore,
    syncStore,
    documentStore,
    captureStore,
    conflictStore,
    reminderStore,
    notificationStore,
    close: async () => {
      // Together, because an upload may be waiting for a round of sync.
      await Promise.all([documentStore.getState().stopTransfers(), syncStore.getState().stopSync()]);
      await captureStore.getState().waitForWrites();
      await notificationStore.getState().stopNotifications();
      await conflictStore.getState().stopChecks();
      await reminderStore.getState().stopReminders();
      await replica.queue.close();
    },
  };
}

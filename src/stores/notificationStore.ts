import { areValuesEqual, type MemberNotification } from '@dosseh/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { FORMATTERS } from '../i18n/formatter';
import { isRequestError, type ApiClient } from '../services/api/apiClient';
import { fetchNotifications, registerDevice, sendReadMark } from '../services/api/notificationApi';
import type { AppServices } from '../services/appServices';
import { reportError } from '../services/crashReports';
import {
  EMPTY_INBOX,
  hasUnsentReadMark,
  listNewNotifications,
  readInbox,
  writeInbox,
  type NotificationInbox,
} from '../services/notifications/notificationInbox';
import { readNotificationSettings } from '../services/notifications/notificationSettings';
import { planAlerts } from '../services/notifications/pushContent';
import type { RecordCache } from '../services/records/recordCache';
import type { EncryptedDirectory } from '../services/storage/encryptedDirectory';
import { TaskScheduler } from '../services/sync/taskScheduler';
import type { SyncState } from './syncStore';

export interface NotificationState {
  inbox: NotificationInbox;
  /** Works offline. The read mark is sent after the next sync. */
  markAllRead: () => void;
  /** Resolves when a fetch that started after the call has ended, whether or not it succeeded. */
  refreshNotifications: () => Promise<void>;
  stopNotifications: () => Promise<void>;
}

interface NotificationOptions {
  directory: EncryptedDirectory;
  records: RecordCache;
  syncStore: StoreApi<SyncState>;
}

/** Fetches the member's notifications after each sync, and raises a local notification for each new one. */
export function createNotificationStore(
  services: AppServices,
  api: ApiClient,
  { directory, records, syncStore }: NotificationOptions,
): StoreApi<NotificationState> {
  return createStore<NotificationState>((set, get) => {
    /** What is on disk, or null until it has been read. */
    let storedInbox: NotificationInbox | null = null;
    let hasLastSyncSucceeded = false;

    async function persistInbox(): Promise<void> {
      const { inbox } = get();
      if (inbox !== storedInbox) await writeInbox(directory, inbox);
      storedInbox = inbox;
    }

    async function raiseAlerts(notifications: readonly MemberNotification[]): Promise<void> {
      if ((await services.notifications.getPermission()) !== 'granted') return;
      const { digits } = await readNotificationSettings(services);
      for (const alert of planAlerts(FORMATTERS[digits], records, notifications)) {
        await services.notifications.presentNotification(alert);
      }
    }

    async function fetchInbox(signal: AbortSignal): Promise<void> {
      if (hasUnsentReadMark(get().inbox)) await sendReadMark(api, get().inbox.readThrough, signal);
      const list = await fetchNotifications(api, signal);
      if (list.registeredAt === null) await registerDevice(api, signal);
      if (areValuesEqual(list.items, get().inbox.items)) return;

      const newNotifications = listNewNotifications(get().inbox, list);
      if (newNotifications.length > 0) {
        // A notification can be newer than the last pull, and its text would then give a hearing's old date.
        await syncStore.getState().requestSync();
        if (!hasLastSyncSucceeded || signal.aborted) return;
        await raiseAlerts(newNotifications);
      }
      set({ inbox: { ...get().inbox, items: list.items } });
      await persistInbox();
    }

    const scheduler = new TaskScheduler(async (signal) => {
      try {
        if (storedInbox === null) {
          storedInbox = await readInbox(directory);
          set({ inbox: storedInbox });
        }
        await persistInbox();
        if (hasLastSyncSucceeded) await fetchInbox(signal);
        return true;
      } catch (error) {
        if (!isRequestError(error)) reportError(services, error);
        return false;
      }
    });

    const unwatchSync = syncStore.subscribe(({ isSyncing, failure }, previous) => {
      if (isSyncing || !previous.isSyncing) return;
      hasLastSyncSucceeded = failure === null;
      void scheduler.requestRun();
    });
    void scheduler.requestRun();

    return {
      inbox: EMPTY_INBOX,
      markAllRead: () => {
        const { items, readThrough } = get().inbox;
        set({ inbox: { items, readThrough: items[0]?.createdAt ?? readThrough } });
        void scheduler.requestRun();
      },
      refreshNotifications: () => scheduler.requestRun(),
      stopNotifications: () => {
        unwatchSync();
        return scheduler.stop();
      },
    };
  });
}

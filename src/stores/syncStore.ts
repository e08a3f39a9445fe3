import { createStore, type StoreApi } from 'zustand/vanilla';
import { ConnectionError, isRequestError, type ApiClient } from '../services/api/apiClient';
import type { AppServices } from '../services/appServices';
import { reportError } from '../services/crashReports';
import { TaskScheduler, type ScheduledTask } from '../services/sync/taskScheduler';

export type SyncFailure = 'offline' | 'server' | 'device';

export interface SyncState {
  isSyncing: boolean;
  /** Why the last round failed, or null when it succeeded. */
  failure: SyncFailure | null;
  lastSyncedAt: number | null;
  /** Resolves when a round that started after the call has ended, whether or not it succeeded. */
  requestSync: () => Promise<void>;
  stopSync: () => Promise<void>;
}

export interface SyncOptions {
  /** Runs one round and resolves with whether nothing is left to send. It may reject. */
  runRound: ScheduledTask;
  getTime: () => number;
  lastSyncedAt: number | null;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof ConnectionError) return 'offline';
  return isRequestError(error) ? 'server' : 'device';
}

/** Syncs now, on reconnect, on foreground, on the server's signal and on request. */
export function createSyncStore(
  services: AppServices,
  api: ApiClient,
  { runRound, getTime, lastSyncedAt }: SyncOptions,
): StoreApi<SyncState> {
  return createStore<SyncState>((set) => {
    const scheduler = new TaskScheduler(async (signal) => {
      set({ isSyncing: true });
      try {
        const isDone = await runRound(signal);
        set({ isSyncing: false, failure: null, lastSyncedAt: getTime() });
        connection.ensureConnected();
        return isDone;
      } catch (error) {
        if (!isRequestError(error)) reportError(services, error);
        set({ isSyncing: false, failure: classifyFailure(error) });
        return false;
      }
    });

    const startSync = (): void => void scheduler.requestRun();
    const connection = services.connectLiveUpdates(services.apiUrl, api.credentials?.token ?? '', startSync);
    const unwatchConnection = services.deviceStatus.watchConnection((isConnected) => {
      if (isConnected) startSync();
      else set({ failure: 'offline' });
    });
    const unwatchForeground = services.deviceStatus.watchForeground((isForeground) => {
      if (isForeground) startSync();
    });
    startSync();

    return {
      isSyncing: false,
      failure: null,
      lastSyncedAt,
      requestSync: () => scheduler.requestRun(),
      stopSync: async () => {
        unwatchConnection();
        unwatchForeground();
        await scheduler.stop();
        connection.close();
      },
    };
  });
}

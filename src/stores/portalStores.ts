import type { ClientKey } from '@dosseh/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../services/api/apiClient';
import type { AppServices } from '../services/appServices';
import { DocumentCache } from '../services/documents/documentCache';
import { PortalCopy } from '../services/portal/portalCopy';
import {
  hasNewMessage,
  listPortalReminders,
  presentMessageAlert,
} from '../services/portal/portalNotifications';
import { createPortalStore, type PortalState } from './portalStore';
import { createReminderStore, type ReminderState } from './reminderStore';
import { createSyncStore, type SyncState } from './syncStore';

/** The stores that exist while a client is signed in. */
export interface PortalStores {
  portalStore: StoreApi<PortalState>;
  syncStore: StoreApi<SyncState>;
  reminderStore: StoreApi<ReminderState>;
  readDocument: DocumentCache['readDocument'];
  /** Resolves when nothing writes to the local copy any more. */
  close: () => Promise<void>;
  /** Call after `close`. The office's data is always erased. */
  eraseCopy: (options: { keepsUnsentMessages: boolean }) => Promise<void>;
}

export async function openPortalStores(
  services: AppServices,
  api: ApiClient,
  client: ClientKey,
): Promise<PortalStores> {
  const copy = await PortalCopy.open(services, client);
  const documentCache = new DocumentCache(
    { services, api },
    copy.receivedDirectory.openSubdirectory('documents'),
  );
  const portalStore = createPortalStore(services, api, copy, () => void syncStore.getState().requestSync());

  async function runRound(signal: AbortSignal): Promise<boolean> {
    const previous = copy.snapshot;
    await portalStore.getState().syncPortal(signal);
    const { snapshot: current, isThreadVisible } = portalStore.getState();
    const sharedIds = new Set(current?.documents.map(({ id }) => id));
    documentCache.retainDocuments((id) => sharedIds.has(id));
    if (!isThreadVisible && previous && current && hasNewMessage(previous, current))
      await presentMessageAlert(services, client.clientId);
    return copy.outbox.size === 0;
  }

  const syncStore = createSyncStore(services, api, {
    runRound,
    getTime: () => services.clock.getTime(),
    lastSyncedAt: null,
  });
  const reminderStore = createReminderStore(services, {
    clock: services.clock,
    listReminders: (now) => copy.snapshot && listPortalReminders(copy.snapshot, now),
    watchChanges: portalStore.subscribe,
  });

  return {
    portalStore,
    syncStore,
    reminderStore,
    readDocument: (document) => documentCache.readDocument(document),
    close: async () => {
      await syncStore.getState().stopSync();
      await reminderStore.getState().stopReminders();
      await documentCache.close();
    },
    eraseCopy: ({ keepsUnsentMessages }) =>
      keepsUnsentMessages ? copy.eraseReceivedData() : copy.eraseAll(),
  };
}

import type { PortalSnapshot } from '@dosseh/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { PortalState } from '../stores/portalStore';
import type { PortalStores } from '../stores/portalStores';
import type { SyncState } from '../stores/syncStore';

export const PortalStoresContext = createContext<PortalStores | null>(null);

export function usePortalStores(): PortalStores {
  const stores = use(PortalStoresContext);
  if (stores === null) throw new Error('usePortalStores requires a signed-in client');
  return stores;
}

export function usePortalStore<Slice>(selector: (state: PortalState) => Slice): Slice {
  return useStore(usePortalStores().portalStore, selector);
}

export function usePortalSync(): SyncState {
  return useStore(usePortalStores().syncStore);
}

export function usePortalSnapshot(): PortalSnapshot {
  const snapshot = usePortalStore((state) => state.snapshot);
  if (snapshot === null) throw new Error('usePortalSnapshot requires a completed first sync');
  return snapshot;
}

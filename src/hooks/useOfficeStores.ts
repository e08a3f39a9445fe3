import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OfficeStores } from '../stores/officeStores';
import type { RecordState } from '../stores/recordStore';
import type { SyncState } from '../stores/syncStore';

export const OfficeStoresContext = createContext<OfficeStores | null>(null);

export function useOfficeStores(): OfficeStores {
  const stores = use(OfficeStoresContext);
  if (stores === null) throw new Error('useOfficeStores requires a signed-in member');
  return stores;
}

/** Compares the slice one level deep. */
export function useRecordStore<Slice>(selector: (state: RecordState) => Slice): Slice {
  return useStore(useOfficeStores().recordStore, useShallow(selector));
}

export function useSyncStore<Slice>(selector: (state: SyncState) => Slice): Slice {
  return useStore(useOfficeStores().syncStore, selector);
}

import type { RecordOf, ResourceName } from '@dosseh/domain';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { RecordCache } from '../services/records/recordCache';
import type { RecordState } from '../stores/recordStore';
import { areSlicesEqual } from '../utils/slices';
import { useServices } from './useAppStores';
import { useOfficeStores, useRecordStore } from './useOfficeStores';

interface Selection<Slice> {
  selector: (records: RecordCache) => Slice;
  records: RecordCache;
  revision: number;
  slice: Slice;
}

/**
 * Renders again when the selected value changes. The comparison is one level deep, so `selector` may build a
 * new array or object of records and primitives, but no nested ones. It runs once per change to the records,
 * and once per render unless it is memoized.
 */
export function useRecords<Slice>(selector: (records: RecordCache) => Slice): Slice {
  const lastSelection = useRef<Selection<Slice>>(null);
  return useStore(useOfficeStores().recordStore, ({ records }) => {
    const last = lastSelection.current;
    const { revision } = records;
    if (last?.selector === selector && last.records === records && last.revision === revision)
      return last.slice;
    const nextSlice = selector(records);
    const slice = last !== null && areSlicesEqual(last.slice, nextSlice) ? last.slice : nextSlice;
    lastSelection.current = { selector, records, revision, slice };
    return slice;
  });
}

export function useRecord<Name extends ResourceName>(
  resource: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useRecords((records) => records.getRecord(resource, id));
}

/** Returns the cache for event handlers. It causes no render when a record changes. */
export function useRecordCache(): RecordCache {
  return useRecordStore((state) => state.records);
}

export function useSaveEdits(): RecordState['saveEdits'] {
  return useRecordStore((state) => state.saveEdits);
}

/**
 * Returns the record as it was when a form opened, or a new id when `id` is undefined. A form compares its
 * values with `original`, so a pull that arrives meanwhile neither changes the form nor is overwritten by it.
 */
export function useDraft<Name extends ResourceName>(
  resource: Name,
  id: string | undefined,
): { id: string; original: RecordOf<Name> | undefined } {
  const { createId } = useServices();
  const records = useRecordCache();
  const [draft] = useState(() => ({ id: id ?? createId(), original: records.getRecord(resource, id) }));
  return draft;
}

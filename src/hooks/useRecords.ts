import type { RecordOf, ResourceName } from '@dosseh/domain';
import { useState } from 'react';
import type { RecordCache } from '../services/records/recordCache';
import type { RecordState } from '../stores/recordStore';
import { useServices } from './useAppStores';
import { useRecordStore } from './useOfficeStores';

/**
 * Renders again when the selected value changes. The comparison is one level deep, so `selector` may build a
 * new array or object of records and primitives, but no nested ones.
 */
export function useRecords<Slice>(selector: (records: RecordCache) => Slice): Slice {
  return useRecordStore((state) => selector(state.records));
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

import type { RecordOf, ResourceName } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';

/** The returned selector gives the same array until a record that passes `isIncluded` is added, changed or removed. */
export function createFilteredList<Name extends ResourceName>(
  resource: Name,
  isIncluded: (record: RecordOf<Name>) => boolean,
): (records: RecordCache) => readonly RecordOf<Name>[] {
  const getReader = memoizeByIdentity((records: RecordCache) => {
    const included = new Set<RecordOf<Name>>();
    let list: RecordOf<Name>[] | null = null;
    records.observeRecords(resource, (previous, next) => {
      if (previous !== undefined && included.delete(previous)) list = null;
      if (next !== undefined && isIncluded(next)) {
        included.add(next);
        list = null;
      }
    });
    return () => (list ??= [...included]);
  });
  return (records) => getReader(records)();
}

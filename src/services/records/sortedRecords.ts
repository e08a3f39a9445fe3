import type { RecordOf, ResourceName } from '@dosseh/domain';
import { memoizeByIdentity } from '../../utils/collections';
import { SortedList, type Comparator } from '../../utils/SortedList';
import type { RecordCache } from './recordCache';

/** The returned selector gives the same array until a record that passes `isIncluded` is added, changed or removed. */
export function createSortedList<Name extends ResourceName>(
  resource: Name,
  compareRecords: Comparator<RecordOf<Name>>,
  isIncluded: (record: RecordOf<Name>) => boolean = () => true,
): (records: RecordCache) => readonly RecordOf<Name>[] {
  const getList = memoizeByIdentity((records: RecordCache) => {
    const list = new SortedList(compareRecords);
    records.observeRecords(resource, (previous, next) => {
      list.replaceItem(
        previous && isIncluded(previous) ? previous : undefined,
        next && isIncluded(next) ? next : undefined,
      );
    });
    return list;
  });
  return (records) => getList(records).listItems();
}

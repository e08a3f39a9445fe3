// Reads of a whole resource, in steps. `ScanRunner` abandons a scan when a record changes, so no scan sees a change.
import type { RecordOf, ResourceName } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeSteps, visitInSteps, type Steps } from '../../utils/scan';
import { SortedList, type Comparator } from '../../utils/SortedList';

/** Visits hidden records too. */
export function visitStoredRecords<Name extends ResourceName>(
  records: RecordCache,
  resource: Name,
  visitRecord: (record: RecordOf<Name>) => void,
): Steps {
  return visitInSteps(records.getStoredRecords(resource).values() as Iterable<RecordOf<Name>>, visitRecord);
}

export function visitRecords<Name extends ResourceName>(
  records: RecordCache,
  resource: Name,
  visitRecord: (record: RecordOf<Name>) => void,
): Steps {
  return visitStoredRecords(records, resource, (record) => {
    if (records.getRecord(resource, record.id) !== undefined) visitRecord(record);
  });
}

/** Like `createSortedList`, for a list that grows with the office's history. */
export function createSortedScan<Name extends ResourceName>(
  resource: Name,
  compareRecords: Comparator<RecordOf<Name>>,
  isIncluded: (record: RecordOf<Name>) => boolean = () => true,
): (records: RecordCache) => Steps<readonly RecordOf<Name>[]> {
  const toListedRecord = (record?: RecordOf<Name>): RecordOf<Name> | undefined =>
    record && isIncluded(record) ? record : undefined;
  const buildList = memoizeSteps(function* (records: RecordCache) {
    const list = new SortedList(compareRecords);
    yield* visitRecords(records, resource, (record) => list.replaceItem(undefined, toListedRecord(record)));
    records.observeChanges(resource, (previous, next) =>
      list.replaceItem(toListedRecord(previous), toListedRecord(next)),
    );
    return list;
  });
  return function* (records) {
    const list = yield* buildList(records);
    return yield* list.scanItems();
  };
}

import type { RecordOf, ResourceName } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';
import { filterInSteps, type Steps } from '../../utils/scan';
import { areSlicesEqual } from '../../utils/slices';
import { findSortedIndex, SortedList, type Comparator } from '../../utils/SortedList';

/** After more changes than this, as from a large pull, every record is tested again in steps. */
const MAX_STALE_RECORD_COUNT = 200;

interface MatchListDefinition<Name extends ResourceName, Filter> {
  resource: Name;
  compareRecords: Comparator<RecordOf<Name>>;
  /** Returns every record, in the order of `compareRecords`. */
  scanRecords: (records: RecordCache) => Steps<readonly RecordOf<Name>[]>;
  createPredicate: (records: RecordCache, filter: Filter) => (record: RecordOf<Name>) => boolean;
  /** Calls `onChange` with the id of a record whenever another record that its predicate reads changes. */
  observeDependencies: (records: RecordCache, onChange: (id: string) => void) => void;
}

/** An element may be an earlier version of its record, so a row reads the record by `id`. */
export type Matches = readonly { id: string }[];

/** Tests every record when the filter changes, and afterwards only the records that change. */
class MatchList<Name extends ResourceName, Filter> {
  private filter: Filter | null = null;
  private matches: SortedList<RecordOf<Name>> | null = null;
  /** Maps the id of each changed record to its version at the last read, which a new record lacks. */
  private readonly staleRecords = new Map<string, RecordOf<Name> | undefined>();

  constructor(
    private readonly records: RecordCache,
    private readonly definition: MatchListDefinition<Name, Filter>,
  ) {
    const { resource, observeDependencies } = definition;
    const isTracked = (id: string): boolean => this.matches !== null && !this.staleRecords.has(id);
    records.observeChanges(resource, (previous, next) => {
      const id = (next ?? previous)?.id;
      if (id !== undefined && isTracked(id)) this.staleRecords.set(id, previous);
    });
    observeDependencies(records, (id) => {
      if (isTracked(id)) this.staleRecords.set(id, records.getRecord(resource, id));
    });
  }

  *scanMatches(filter: Filter): Steps<Matches> {
    const { compareRecords, scanRecords, createPredicate } = this.definition;
    if (
      this.matches === null ||
      !areSlicesEqual(filter, this.filter) ||
      this.staleRecords.size > MAX_STALE_RECORD_COUNT
    ) {
      const sortedRecords = yield* scanRecords(this.records);
      const matches = yield* filterInSteps(sortedRecords, createPredicate(this.records, filter));
      this.matches = new SortedList(compareRecords, matches);
      this.filter = filter;
    } else if (this.staleRecords.size > 0) {
      this.refreshMatches(this.matches, createPredicate(this.records, filter));
    }
    this.staleRecords.clear();
    return this.matches.listItems();
  }

  private refreshMatches(
    matches: SortedList<RecordOf<Name>>,
    isMatch: (record: RecordOf<Name>) => boolean,
  ): void {
    const { resource, compareRecords } = this.definition;
    const listedRecords = matches.listItems();
    for (const [id, previous] of this.staleRecords) {
      const candidate = previous && listedRecords[findSortedIndex(listedRecords, previous, compareRecords)];
      const listed = candidate?.id === id ? candidate : undefined;
      const record = this.records.getRecord(resource, id);
      const next = record && isMatch(record) ? record : undefined;
      const keepsPosition = listed !== undefined && next !== undefined && compareRecords(listed, next) === 0;
      if (!keepsPosition) matches.replaceItem(listed, next);
    }
  }
}

/**
 * The returned selector gives the same array until a record enters, leaves or moves, so that an edit renders its own
 * row and not the list. It holds the matches of one filter, so each screen needs its own selector.
 */
export function createMatchList<Name extends ResourceName, Filter extends object>(
  definition: MatchListDefinition<Name, Filter>,
): (records: RecordCache, filter: Filter) => Steps<Matches> {
  const getList = memoizeByIdentity((records: RecordCache) => new MatchList(records, definition));
  return (records, filter) => getList(records).scanMatches(filter);
}

import { toCairoDayNumber, type Hearing } from '@dosseh/domain';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import type { RecordCache } from './recordCache';
import { SortedGroups } from './sortedGroups';

export function compareHearings(first: Hearing, second: Hearing): number {
  return first.dateTime - second.dateTime || compareText(first.id, second.id);
}

/** Groups the visible hearings by Cairo day number, earliest first, and follows every later change. */
export const getHearingsByDay = memoizeByIdentity((records: RecordCache) => {
  const groups = new SortedGroups<number, Hearing>(compareHearings);
  records.observeRecords('hearings', (previous, next) => {
    if (previous !== undefined) groups.removeItem(toCairoDayNumber(previous.dateTime), previous);
    if (next !== undefined) groups.addItem(toCairoDayNumber(next.dateTime), next);
  });
  return groups;
});

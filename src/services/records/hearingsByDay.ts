import { toCairoDayNumber, type Hearing } from '@dosseh/domain';
import { memoizeByIdentity } from '../../utils/collections';
import { compareDateTimes } from '../../utils/comparators';
import { findSortedIndex } from '../../utils/SortedList';
import type { RecordCache } from './recordCache';

const getHearingsByDay = memoizeByIdentity((records: RecordCache) => {
  const hearingsByDay = new Map<number, Hearing[]>();

  function addHearing(hearing: Hearing): void {
    const dayNumber = toCairoDayNumber(hearing.dateTime);
    const hearings = hearingsByDay.get(dayNumber);
    if (hearings === undefined) hearingsByDay.set(dayNumber, [hearing]);
    else hearings.splice(findSortedIndex(hearings, hearing, compareDateTimes), 0, hearing);
  }

  function replaceHearing(hearing: Hearing, replacements: Hearing[]): void {
    const hearings = hearingsByDay.get(toCairoDayNumber(hearing.dateTime));
    hearings?.splice(hearings.indexOf(hearing), 1, ...replacements);
  }

  records.observeRecords('hearings', (previous, next) => {
    const keepsPosition = next !== undefined && next.dateTime === previous?.dateTime;
    if (previous !== undefined) replaceHearing(previous, keepsPosition ? [next] : []);
    if (next !== undefined && !keepsPosition) addHearing(next);
  });
  return hearingsByDay;
});

/** Returns the visible hearings of a Cairo day, earliest first. The array changes in place, so copy it to keep it. */
export function getDayHearings(records: RecordCache, dayNumber: number): readonly Hearing[] {
  return getHearingsByDay(records).get(dayNumber) ?? [];
}

import { toCairoDayNumber, type Hearing } from '@dosseh/domain';
import { memoizeByIdentity } from '../../utils/collections';
import { compareDateTimes } from '../../utils/comparators';
import type { Steps } from '../../utils/scan';
import type { RecordCache } from './recordCache';

const RECENT_DAY_COUNT = 3 * 365;

/** A day is sorted when it is read, because most of an office's days never are. */
interface Day {
  hearings: Hearing[];
  isSorted: boolean;
}

const getDaysByNumber = memoizeByIdentity((records: RecordCache) => {
  const daysByNumber = new Map<number, Day>();

  function addHearing(hearing: Hearing): void {
    const dayNumber = toCairoDayNumber(hearing.dateTime);
    const day = daysByNumber.get(dayNumber);
    if (day === undefined) {
      daysByNumber.set(dayNumber, { hearings: [hearing], isSorted: true });
    } else {
      day.hearings.push(hearing);
      day.isSorted = false;
    }
  }

  function replaceHearing(hearing: Hearing, replacement: Hearing | undefined): void {
    const hearings = daysByNumber.get(toCairoDayNumber(hearing.dateTime))?.hearings ?? [];
    if (replacement === undefined) hearings.splice(hearings.indexOf(hearing), 1);
    else hearings[hearings.indexOf(hearing)] = replacement;
  }

  records.observeRecords('hearings', (previous, next) => {
    const keepsPosition = next !== undefined && next.dateTime === previous?.dateTime;
    if (previous !== undefined) replaceHearing(previous, keepsPosition ? next : undefined);
    if (next !== undefined && !keepsPosition) addHearing(next);
  });
  return daysByNumber;
});

/** Returns the visible hearings of a Cairo day, earliest first. The array changes in place, so copy it to keep it. */
export function getDayHearings(records: RecordCache, dayNumber: number): readonly Hearing[] {
  const day = getDaysByNumber(records).get(dayNumber);
  if (day === undefined) return [];
  if (!day.isSorted) day.hearings.sort(compareDateTimes);
  day.isSorted = true;
  return day.hearings;
}

/** Sorts the days within `RECENT_DAY_COUNT` of `now` in advance, so that paging through the calendar does not. */
export function* sortRecentDays(records: RecordCache, now: number): Steps {
  const todayNumber = toCairoDayNumber(now);
  for (const dayNumber of getDaysByNumber(records).keys()) {
    if (Math.abs(dayNumber - todayNumber) > RECENT_DAY_COUNT) continue;
    getDayHearings(records, dayNumber);
    yield;
  }
}

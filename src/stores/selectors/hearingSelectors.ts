import { hasResult, toCairoDate, toDayNumber, type CalendarDate, type Hearing } from '@dosseh/domain';
import { getDayHearings } from '../../services/records/hearingsByDay';
import type { RecordCache } from '../../services/records/recordCache';
import { compareDateTimes } from '../../utils/comparators';

/** Returns the hearings of `dayCount` days from `firstDate` on, earliest first. */
export function listHearingsInDays(
  records: RecordCache,
  firstDate: CalendarDate,
  dayCount: number,
): Hearing[] {
  const firstDayNumber = toDayNumber(firstDate);
  const days = Array.from({ length: dayCount }, (_, offset) =>
    getDayHearings(records, firstDayNumber + offset),
  );
  // `concat` copies in bulk, whereas `flat` visits each element.
  return new Array<Hearing>().concat(...days);
}

export function listHearingsOnDate(records: RecordCache, date: CalendarDate): Hearing[] {
  return [...getDayHearings(records, toDayNumber(date))];
}

/** Earliest first. */
export function listCaseHearings(records: RecordCache, caseId: string): Hearing[] {
  return records.listChildren('hearings', 'caseId', caseId).sort(compareDateTimes);
}

export function findNextHearing(
  records: RecordCache,
  caseId: string,
  today: CalendarDate,
): Hearing | undefined {
  return listCaseHearings(records, caseId).find(
    (hearing) => !hasResult(hearing) && toCairoDate(hearing.dateTime) >= today,
  );
}

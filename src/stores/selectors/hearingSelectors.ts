import { addCalendarDays, hasResult, toCairoDate, type CalendarDate, type Hearing } from '@dosseh/domain';
import type { RecordCache, RecordIndex } from '../../services/records/recordCache';
import { compareText } from '../../utils/collections';

const HEARINGS_BY_DATE: RecordIndex<'hearings'> = {
  resource: 'hearings',
  getKey: (hearing) => toCairoDate(hearing.dateTime),
};

function compareHearings(first: Hearing, second: Hearing): number {
  return first.dateTime - second.dateTime || compareText(first.id, second.id);
}

export function listHearingsOnDate(records: RecordCache, date: CalendarDate): Hearing[] {
  return records.listByIndex(HEARINGS_BY_DATE, date).sort(compareHearings);
}

/** Returns the hearings of `dayCount` days from `firstDate` on, earliest first. */
export function listHearingsInDays(
  records: RecordCache,
  firstDate: CalendarDate,
  dayCount: number,
): Hearing[] {
  return Array.from({ length: dayCount }, (_, offset) =>
    listHearingsOnDate(records, addCalendarDays(firstDate, offset)),
  ).flat();
}

/** Earliest first. */
export function listCaseHearings(records: RecordCache, caseId: string): Hearing[] {
  return records.listChildren('hearings', 'caseId', caseId).sort(compareHearings);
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

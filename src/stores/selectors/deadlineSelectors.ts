import {
  groupItems,
  listHolidayDates,
  resolveDeadline,
  type CalendarDate,
  type Deadline,
  type DeadlineDates,
  type Holiday,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { createSortedList } from '../../services/records/sortedRecords';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import { compareDueDates } from '../../utils/comparators';
import type { Steps } from '../../utils/scan';
import { createSortedScan } from './recordScans';

export type ScheduledDeadline = Deadline & DeadlineDates;

function compareTriggerDates(first: Deadline, second: Deadline): number {
  return compareText(second.triggerDate, first.triggerDate) || compareText(first.id, second.id);
}

const listOpenRecords = createSortedList('deadlines', compareTriggerDates, ({ done }) => !done);

/** Latest trigger date first. They accumulate for years, so only the visible rows count their due dates. */
const scanDoneDeadlines = createSortedScan('deadlines', compareTriggerDates, ({ done }) => done);

/** Counts each deadline once per holiday table. */
const createScheduler = memoizeByIdentity((holidays: readonly Holiday[]) => {
  const holidayDates = listHolidayDates(holidays);
  const scheduleRecord = memoizeByIdentity((deadline: Deadline): ScheduledDeadline => ({
    ...deadline,
    ...resolveDeadline(deadline, holidayDates),
  }));
  const scheduleList = memoizeByIdentity((deadlines: readonly Deadline[]) =>
    deadlines.map(scheduleRecord).sort(compareDueDates),
  );
  return { scheduleRecord, scheduleList };
});

export function getScheduledDeadline(records: RecordCache, id: string): ScheduledDeadline | undefined {
  const deadline = records.getRecord('deadlines', id);
  return deadline && createScheduler(records.listRecords('holidays')).scheduleRecord(deadline);
}

/** Earliest due date first. */
function scheduleDeadlines(
  records: RecordCache,
  deadlines: readonly Deadline[],
): readonly ScheduledDeadline[] {
  return createScheduler(records.listRecords('holidays')).scheduleList(deadlines);
}

export function listOpenDeadlines(records: RecordCache): readonly ScheduledDeadline[] {
  return scheduleDeadlines(records, listOpenRecords(records));
}

export function* scanDeadlines(records: RecordCache, isDone: boolean): Steps<readonly Deadline[]> {
  return isDone ? yield* scanDoneDeadlines(records) : listOpenDeadlines(records);
}

const groupByDueDate = memoizeByIdentity((deadlines: readonly ScheduledDeadline[]) =>
  groupItems(deadlines, ({ dueDate }) => dueDate),
);

export function listOpenDeadlinesOnDate(
  records: RecordCache,
  date: CalendarDate,
): readonly ScheduledDeadline[] {
  return groupByDueDate(listOpenDeadlines(records)).get(date) ?? [];
}

export function listCaseDeadlines(records: RecordCache, caseId: string): readonly ScheduledDeadline[] {
  return scheduleDeadlines(records, records.listChildren('deadlines', 'caseId', caseId));
}

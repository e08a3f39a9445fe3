import {
  listHolidayDates,
  resolveDeadline,
  type CalendarDate,
  type Deadline,
  type DeadlineDates,
  type Holiday,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import { createFilteredList } from './filteredList';

export type ScheduledDeadline = Deadline & DeadlineDates;

const listOpenRecords = createFilteredList('deadlines', ({ done }) => !done);
const listDoneRecords = createFilteredList('deadlines', ({ done }) => done);

/** The returned function counts each deadline once per holiday table, and sorts by due date. */
const getScheduler = memoizeByIdentity((holidays: readonly Holiday[]) => {
  const holidayDates = listHolidayDates(holidays);
  const scheduleDeadline = memoizeByIdentity((deadline: Deadline): ScheduledDeadline => ({
    ...deadline,
    ...resolveDeadline(deadline, holidayDates),
  }));
  return memoizeByIdentity((deadlines: readonly Deadline[]) =>
    deadlines
      .map(scheduleDeadline)
      .sort(
        (first, second) => compareText(first.dueDate, second.dueDate) || compareText(first.id, second.id),
      ),
  );
});

function scheduleDeadlines(
  records: RecordCache,
  deadlines: readonly Deadline[],
): readonly ScheduledDeadline[] {
  return getScheduler(records.listRecords('holidays'))(deadlines);
}

export function listOpenDeadlines(records: RecordCache): readonly ScheduledDeadline[] {
  return scheduleDeadlines(records, listOpenRecords(records));
}

const groupByDueDate = memoizeByIdentity((deadlines: readonly ScheduledDeadline[]) => {
  const deadlinesByDate = new Map<CalendarDate, ScheduledDeadline[]>();
  for (const deadline of deadlines) {
    deadlinesByDate.set(deadline.dueDate, [...(deadlinesByDate.get(deadline.dueDate) ?? []), deadline]);
  }
  return deadlinesByDate;
});

export function listOpenDeadlinesOnDate(
  records: RecordCache,
  date: CalendarDate,
): readonly ScheduledDeadline[] {
  return groupByDueDate(listOpenDeadlines(records)).get(date) ?? [];
}

export function listDoneDeadlines(records: RecordCache): readonly ScheduledDeadline[] {
  return scheduleDeadlines(records, listDoneRecords(records));
}

export function listCaseDeadlines(records: RecordCache, caseId: string): readonly ScheduledDeadline[] {
  return scheduleDeadlines(records, records.listChildren('deadlines', 'caseId', caseId));
}

import {
  fromCairoTime,
  listResponsibleUids,
  listTaskAssigneeUids,
  type Appointment,
  type CalendarDate,
  type Hearing,
  type Member,
  type Task,
} from '@dosseh/domain';
import { getCaseLawyerReader } from '../../services/records/caseLawyers';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';
import { areSlicesEqual } from '../../utils/slices';
import { listAppointmentsOnDate } from './calendarSelectors';
import { listOpenDeadlines, listOpenDeadlinesOnDate, type ScheduledDeadline } from './deadlineSelectors';
import { listHearingsOnDate } from './hearingSelectors';
import { listOpenTasks, listOpenTasksOnDate } from './taskSelectors';

/** An unchanged record keeps its item's identity. An item whose `dateTime` is null is listed first. */
export type CalendarItem = { dateTime: number | null } & (
  | { kind: 'hearing'; record: Hearing }
  | { kind: 'appointment'; record: Appointment }
  | { kind: 'deadline'; record: ScheduledDeadline }
  | { kind: 'task'; record: Task }
);

export interface CalendarFilter {
  members: readonly Member[];
  /** Null lists every member's items. */
  uid: string | null;
}

const toHearingItem = memoizeByIdentity((record: Hearing): CalendarItem => ({
  kind: 'hearing',
  record,
  dateTime: record.dateTime,
}));
const toAppointmentItem = memoizeByIdentity((record: Appointment): CalendarItem => ({
  kind: 'appointment',
  record,
  dateTime: record.dateTime,
}));
const toDeadlineItem = memoizeByIdentity((record: ScheduledDeadline): CalendarItem => ({
  kind: 'deadline',
  record,
  dateTime: null,
}));
const toTaskItem = memoizeByIdentity((record: Task): CalendarItem => {
  const { dueDate, sessionTime } = record;
  return {
    kind: 'task',
    record,
    dateTime: sessionTime === null ? null : fromCairoTime(dueDate, sessionTime),
  };
});

/** Returns the responsible members, for the day's markers and the filter. */
function listItemUids(
  records: RecordCache,
  members: readonly Member[],
  { kind, record }: CalendarItem,
): readonly string[] {
  if (kind === 'appointment') return listResponsibleUids([record.ownerUid], members);
  const courtCase = records.getRecord('cases', record.caseId);
  if (kind === 'task') return listTaskAssigneeUids(record, courtCase, members);
  return courtCase === undefined ? [] : getCaseLawyerReader(members)(courtCase);
}

/** An item that belongs to no member passes every filter. */
function collectItems(
  records: RecordCache,
  date: CalendarDate,
  { members, uid }: CalendarFilter,
): CalendarItem[] {
  const items = listHearingsOnDate(records, date)
    .map(toHearingItem)
    .concat(
      listAppointmentsOnDate(records, date).map(toAppointmentItem),
      listOpenDeadlinesOnDate(records, date).map(toDeadlineItem),
      listOpenTasksOnDate(records, date).map(toTaskItem),
    );
  if (uid === null) return items;
  return items.filter((item) => {
    const uids = listItemUids(records, members, item);
    return uids.length === 0 || uids.includes(uid);
  });
}

/** Returns the items of `date` in time order. */
export function listCalendarItems(
  records: RecordCache,
  date: CalendarDate,
  filter: CalendarFilter,
): CalendarItem[] {
  return collectItems(records, date, filter).sort(
    (first, second) => (first.dateTime ?? 0) - (second.dateTime ?? 0),
  );
}

/** The number of a day's items, followed by the uids of their members. */
type DaySummary = [itemCount: number, ...uids: string[]];

const getSummaryCache = memoizeByIdentity((records: RecordCache) => {
  const entriesByDate = new Map<CalendarDate, { dependencies: unknown[]; summary: DaySummary }>();
  records.observeChanges('cases', (previous, next) => {
    if (!areSlicesEqual(previous?.assignedUids, next?.assignedUids)) entriesByDate.clear();
  });
  return entriesByDate;
});

/** A changed hearing recomputes only its own day. Memoize `filter`. */
export function summarizeDay(records: RecordCache, date: CalendarDate, filter: CalendarFilter): DaySummary {
  const dependencies = [
    filter,
    listOpenDeadlines(records),
    listOpenTasks(records),
    records.listRecords('appointments'),
    ...listHearingsOnDate(records, date),
  ];
  const entriesByDate = getSummaryCache(records);
  const entry = entriesByDate.get(date);
  if (entry !== undefined && areSlicesEqual(entry.dependencies, dependencies)) return entry.summary;

  const items = collectItems(records, date, filter);
  const uids = new Set<string>();
  for (const item of items) for (const uid of listItemUids(records, filter.members, item)) uids.add(uid);
  const summary: DaySummary = [items.length, ...uids];
  entriesByDate.set(date, { dependencies, summary });
  return summary;
}

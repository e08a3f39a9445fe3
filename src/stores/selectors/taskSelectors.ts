import type { CalendarDate, Task } from '@dosseh/domain';
import type { RecordCache, RecordIndex } from '../../services/records/recordCache';
import { createSortedList } from '../../services/records/sortedRecords';
import { compareDueDates } from '../../utils/comparators';
import { createSortedScan } from './recordScans';

const OPEN_TASKS_BY_DATE: RecordIndex<'tasks'> = {
  resource: 'tasks',
  getKey: ({ done, dueDate }) => (done ? null : dueDate),
};

export const listOpenTasks = createSortedList('tasks', compareDueDates, ({ done }) => !done);

/** Latest due date first. */
export const scanDoneTasks = createSortedScan(
  'tasks',
  (first, second) => compareDueDates(second, first),
  ({ done }) => done,
);

export function listOpenTasksOnDate(records: RecordCache, date: CalendarDate): Task[] {
  return records.listByIndex(OPEN_TASKS_BY_DATE, date);
}

export function listCaseTasks(records: RecordCache, caseId: string): readonly Task[] {
  return records.listChildren('tasks', 'caseId', caseId).sort(compareDueDates);
}

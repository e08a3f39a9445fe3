import type { CalendarDate, Task } from '@dosseh/domain';
import type { RecordCache, RecordIndex } from '../../services/records/recordCache';
import { createSortedList } from '../../services/records/sortedRecords';
import { compareText } from '../../utils/collections';

const OPEN_TASKS_BY_DATE: RecordIndex<'tasks'> = {
  resource: 'tasks',
  getKey: ({ done, dueDate }) => (done ? null : dueDate),
};

/** Earliest due date first. */
function compareTasks(first: Task, second: Task): number {
  return compareText(first.dueDate, second.dueDate) || compareText(first.id, second.id);
}

export const listOpenTasks = createSortedList('tasks', compareTasks, ({ done }) => !done);

/** Latest due date first. */
export const listDoneTasks = createSortedList(
  'tasks',
  (first, second) => compareTasks(second, first),
  ({ done }) => done,
);

export function listOpenTasksOnDate(records: RecordCache, date: CalendarDate): Task[] {
  return records.listByIndex(OPEN_TASKS_BY_DATE, date);
}

export function listCaseTasks(records: RecordCache, caseId: string): readonly Task[] {
  return records.listChildren('tasks', 'caseId', caseId).sort(compareTasks);
}

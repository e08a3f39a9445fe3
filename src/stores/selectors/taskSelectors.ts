import type { CalendarDate, Task } from '@dosseh/domain';
import type { RecordCache, RecordIndex } from '../../services/records/recordCache';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import { createFilteredList } from './filteredList';

const OPEN_TASKS_BY_DATE: RecordIndex<'tasks'> = {
  resource: 'tasks',
  getKey: ({ done, dueDate }) => (done ? null : dueDate),
};

const listOpenRecords = createFilteredList('tasks', ({ done }) => !done);
const listDoneRecords = createFilteredList('tasks', ({ done }) => done);

/** Earliest due date first. */
const sortTasks = memoizeByIdentity((tasks: readonly Task[]): readonly Task[] =>
  [...tasks].sort(
    (first, second) => compareText(first.dueDate, second.dueDate) || compareText(first.id, second.id),
  ),
);

export function listOpenTasks(records: RecordCache): readonly Task[] {
  return sortTasks(listOpenRecords(records));
}

export function listOpenTasksOnDate(records: RecordCache, date: CalendarDate): Task[] {
  return records.listByIndex(OPEN_TASKS_BY_DATE, date);
}

export function listDoneTasks(records: RecordCache): readonly Task[] {
  return sortTasks(listDoneRecords(records));
}

export function listCaseTasks(records: RecordCache, caseId: string): readonly Task[] {
  return sortTasks(records.listChildren('tasks', 'caseId', caseId));
}

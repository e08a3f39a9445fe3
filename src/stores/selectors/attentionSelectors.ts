import {
  isDeadlineNear,
  isPaperUnreturned,
  type CalendarDate,
  type Hearing,
  type Task,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import type { Steps } from '../../utils/scan';
import { sortCases } from './caseSelectors';
import { listOpenDeadlines, type ScheduledDeadline } from './deadlineSelectors';
import { scanStalledCases, type StalledCases } from './stalledCases';
import { listOpenTasks } from './taskSelectors';

export type AttentionItem = { id: string; caseId: string | null } & (
  | { kind: 'nearDeadline' | 'laterDeadline'; deadline: ScheduledDeadline }
  | { kind: 'unrecordedHearing'; hearing: Hearing }
  | { kind: 'unreturnedPaper'; hearingDate: CalendarDate }
  | { kind: 'overdueTask'; title: string }
  | { kind: 'unscheduledCase' }
);

interface AttentionSources extends StalledCases {
  deadlines: readonly ScheduledDeadline[];
  tasks: readonly Task[];
}

/** Each array keeps its identity until its content changes, so an unrelated save renders nothing. */
export function* scanAttentionSources(records: RecordCache, today: CalendarDate): Steps<AttentionSources> {
  return {
    ...(yield* scanStalledCases(records, today)),
    deadlines: listOpenDeadlines(records),
    tasks: listOpenTasks(records),
  };
}

/** Returns the items grouped by kind, the most urgent kind first. */
export function listAttentionItems(sources: AttentionSources, today: CalendarDate): AttentionItem[] {
  const itemsByKind: Record<AttentionItem['kind'], AttentionItem[]> = {
    nearDeadline: [],
    unrecordedHearing: [],
    unreturnedPaper: [],
    unscheduledCase: [],
    overdueTask: [],
    laterDeadline: [],
  };
  const addItem = (item: AttentionItem): number => itemsByKind[item.kind].push(item);

  // A deadline that can still be met comes before one that has passed.
  const runningDeadlines = sources.deadlines.filter(({ dueDate }) => dueDate >= today);
  const passedDeadlines = sources.deadlines.filter(({ dueDate }) => dueDate < today);
  for (const deadline of [...runningDeadlines, ...passedDeadlines]) {
    const kind = isDeadlineNear(deadline.ruleId, deadline.baseDate, today) ? 'nearDeadline' : 'laterDeadline';
    addItem({ kind, id: deadline.id, caseId: deadline.caseId, deadline });
  }
  for (const hearing of [...sources.unrecordedHearings].sort(
    (first, second) => second.dateTime - first.dateTime,
  )) {
    addItem({ kind: 'unrecordedHearing', id: hearing.id, caseId: hearing.caseId, hearing });
  }
  for (const task of sources.tasks) {
    const { id, caseId, title, dueDate } = task;
    if (isPaperUnreturned(task, today))
      addItem({ kind: 'unreturnedPaper', id, caseId, hearingDate: task.hearingDate });
    else if (dueDate < today) addItem({ kind: 'overdueTask', id, caseId, title });
  }
  for (const { id } of sortCases(sources.unscheduledCases))
    addItem({ kind: 'unscheduledCase', id, caseId: id });
  return Object.values(itemsByKind).flat();
}

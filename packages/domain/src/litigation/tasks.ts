import { canReadCase } from '../access';
import type { Member } from '../accounts';
import { listCaseLawyerUids, listResponsibleUids } from '../calendar/responsibility';
import type { Case } from '../cases/caseResources';
import { countDaysBetween, type CalendarDate } from '../time';
import type { Task } from './litigationResources';

const PAPER_WARNING_DAY_COUNT = 7;

/** Whether `task` is a bailiff paper that is still out in the week before its hearing, or after it. */
export function isPaperUnreturned(
  task: Task,
  today: CalendarDate,
): task is Task & { hearingDate: CalendarDate } {
  const { taskKind, done, returnDate, serviceOutcome, hearingDate } = task;
  const isOut = taskKind === 'bailiff_paper' && !done && returnDate === null && serviceOutcome === null;
  return isOut && hearingDate !== null && countDaysBetween(today, hearingDate) <= PAPER_WARNING_DAY_COUNT;
}

/** A task follows its case's access, so only a member who may read the case can carry it out. */
export function listEligibleAssignees(courtCase: Case | undefined, members: readonly Member[]): Member[] {
  return members.filter(
    (member) => member.status === 'active' && (courtCase === undefined || canReadCase(member, courtCase)),
  );
}

/** Returns the assignee. A task without an eligible one falls to its case's lawyers, or else to the owner. */
export function listTaskAssigneeUids(
  { assigneeUid }: Pick<Task, 'assigneeUid'>,
  courtCase: Case | undefined,
  members: readonly Member[],
): string[] {
  const assignee = listEligibleAssignees(courtCase, members).find(({ uid }) => uid === assigneeUid);
  if (assignee !== undefined) return [assignee.uid];
  return courtCase === undefined ? listResponsibleUids([], members) : listCaseLawyerUids(courtCase, members);
}

import { canBeAssignedCases, type Member } from '../accounts';
import type { Case } from '../cases';

/** Returns those of `assignedUids` who are active members, or the office's owner when there are none. */
export function listResponsibleUids(
  assignedUids: readonly (string | null)[],
  members: readonly Member[],
): string[] {
  const activeMembers = members.filter((member) => member.status === 'active');
  const assignees = assignedUids.flatMap((uid) => activeMembers.find((member) => member.uid === uid) ?? []);
  const responsibleMembers =
    assignees.length > 0 ? assignees : activeMembers.filter(({ role }) => role === 'owner');
  return responsibleMembers.map(({ uid }) => uid);
}

/** Returns the lawyers who attend the hearings of `courtCase`. */
export function listCaseLawyerUids(
  courtCase: Pick<Case, 'assignedUids'>,
  members: readonly Member[],
): string[] {
  return listResponsibleUids(courtCase.assignedUids, members.filter(canBeAssignedCases));
}

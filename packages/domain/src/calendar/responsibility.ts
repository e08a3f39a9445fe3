import { canBeAssignedCases, type Member } from '../accounts';
import type { Case } from '../cases';

function isActiveMember(member: Member): boolean {
  return member.status === 'active';
}

/** Returns those of `assignedUids` whose member passes `isEligible`, or the office's owner when there are none. */
export function listResponsibleUids(
  assignedUids: readonly (string | null)[],
  members: readonly Member[],
  isEligible = isActiveMember,
): string[] {
  const eligibleUids = assignedUids.filter((uid): uid is string =>
    members.some((member) => member.uid === uid && isEligible(member)),
  );
  if (eligibleUids.length > 0) return eligibleUids;
  return members.filter((member) => member.role === 'owner' && isActiveMember(member)).map(({ uid }) => uid);
}

/** Returns the lawyers who attend the hearings of `courtCase`. */
export function listCaseLawyerUids(
  courtCase: Pick<Case, 'assignedUids'>,
  members: readonly Member[],
): string[] {
  return listResponsibleUids(courtCase.assignedUids, members, canBeAssignedCases);
}

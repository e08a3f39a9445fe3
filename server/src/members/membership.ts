// Steps that the member, office and account services run inside an office's transaction.
import { canBeAssignedCases, canManageOffice, ProblemError, type Member } from '@dosseh/domain';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import type { TransactionOptions } from '../database/database';
import { writeServerEdit } from '../records/changeStaging';
import { runOfficeTransaction, type OfficeTransaction } from '../records/officeTransaction';

const ACCESS_FIELDS = ['role', 'canSeeFees', 'canSeeNotes', 'status'] as const;

export function getOwner(members: readonly Member[]): Member {
  const owner = members.find(canManageOffice);
  if (owner === undefined) throw new Error('No element of members has the role owner');
  return owner;
}

/** Throws a 409 problem for the owner, who must transfer or delete the office first. */
export function refuseOwner(member: Member): void {
  if (canManageOffice(member)) throw new ProblemError(409, 'transfer_required');
}

/** Returns an active member or an invitation, or throws a 404 problem. */
export async function requireMember(transaction: OfficeTransaction, uid: string): Promise<Member> {
  const member = await transaction.findMember(uid);
  if (member === undefined || member.status === 'removed') throw new ProblemError(404, 'member_not_found');
  return member;
}

/** Checks the caller's role again under the office's lock, because a transfer may commit after the guard ran. */
export function runOwnerTransaction<Result>(
  context: ServerContext,
  { office, member }: Membership,
  work: (transaction: OfficeTransaction) => Result | Promise<Result>,
  options?: TransactionOptions,
): Promise<Result> {
  return runOfficeTransaction(
    context,
    office.officeId,
    async (transaction) => {
      if (getOwner(await transaction.listMembers()).uid !== member.uid)
        throw new ProblemError(409, 'owner_required');
      return work(transaction);
    },
    options,
  );
}

/** A change of access makes the member's cursors obsolete, so that their devices replace their copies. */
export async function saveMember(transaction: OfficeTransaction, member: Member): Promise<Member> {
  const { office, repositories } = transaction;
  const previous = (await transaction.listMembers()).find(({ uid }) => uid === member.uid);
  const isAccessChanged = ACCESS_FIELDS.some((field) => member[field] !== previous?.[field]);
  transaction.markDetailsChanged();
  const savedMember = isAccessChanged ? { ...member, accessVersion: office.version } : member;
  await repositories.members.saveMember(office.officeId, savedMember);
  return savedMember;
}

/** Unassigns `uid` from every case. A case that has no other lawyer goes to the owner. */
async function unassignCases(transaction: OfficeTransaction, uid: string): Promise<void> {
  const { repositories, office, loader } = transaction;
  const members = await transaction.listMembers();
  const ownerUid = getOwner(members).uid;
  const lawyerUids = members.filter(canBeAssignedCases).map((member) => member.uid);

  const query = { whereContains: { assignedUids: uid } };
  for (const courtCase of await repositories.records.listRecords(office.officeId, 'cases', query)) {
    const remainingUids = courtCase.assignedUids.filter(
      (other) => other !== uid && lawyerUids.includes(other),
    );
    const assignedUids = remainingUids.length > 0 ? remainingUids : [ownerUid];
    loader.setRecord('cases', courtCase);
    await writeServerEdit(transaction, ownerUid, {
      resource: 'cases',
      id: courtCase.id,
      fields: { assignedUids },
    });
  }
}

/** The member's row stays, with the status `removed`, because records and queued changes refer to its uid. */
export async function endMembership(transaction: OfficeTransaction, member: Member): Promise<void> {
  await unassignCases(transaction, member.uid);
  await saveMember(transaction, { ...member, status: 'removed' });
  await transaction.repositories.users.leaveOffice(member.uid);
}

/** Ends the sessions of `uid`, except `keptSessionId`, with an order to erase the local copy. */
export async function revokeMemberSessions(
  transaction: OfficeTransaction,
  uid: string,
  keptSessionId?: string,
): Promise<void> {
  const { sessions } = transaction.repositories;
  for (const { id } of await sessions.listSessions(uid)) {
    if (id !== keptSessionId) await sessions.orderErasure(id, 'member_removed');
  }
}

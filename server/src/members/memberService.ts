import type { Member, Permissions } from '@dosseh/domain';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import type { OfficeTransaction } from '../records/officeTransaction';
import { requireSubscription } from '../records/writeService';
import { deleteInvitation } from './invitationService';
import {
  endMembership,
  refuseOwner,
  requireMember,
  revokeMemberSessions,
  runOwnerTransaction,
  saveMember,
} from './membership';

async function requireNonOwner(transaction: OfficeTransaction, uid: string): Promise<Member> {
  const member = await requireMember(transaction, uid);
  refuseOwner(member);
  return member;
}

/** `uid` names an active member or an invitation. */
export function changePermissions(
  context: ServerContext,
  caller: Membership,
  uid: string,
  changes: Partial<Permissions>,
): Promise<Member> {
  return runOwnerTransaction(context, caller, async (transaction) => {
    requireSubscription(transaction);
    return saveMember(transaction, { ...(await requireNonOwner(transaction, uid)), ...changes });
  });
}

/** Removes an active member or withdraws an invitation. It needs no subscription. */
export function removeMember(context: ServerContext, caller: Membership, uid: string): Promise<void> {
  return runOwnerTransaction(context, caller, async (transaction) => {
    const member = await requireNonOwner(transaction, uid);
    if (member.status === 'invited') return deleteInvitation(transaction, uid);
    await endMembership(transaction, member);
    await revokeMemberSessions(transaction, uid);
    transaction.commitCallbacks.push(({ liveUpdates }) => liveUpdates.disconnectUser(uid));
  });
}

// An invitation is a member row with the status `invited`. Its uid is the invitation's id, not a user's.
import {
  ProblemError,
  type Invitation,
  type Member,
  type NewInvitation,
  type TokenResponse,
} from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import type { UserCaller } from '../auth/guards';
import type { Caller, Membership } from '../auth/sessionRepository';
import { issueToken } from '../auth/sessionService';
import type { ServerContext } from '../context';
import { runOfficeTransaction, type OfficeTransaction } from '../records/officeTransaction';
import { requireSubscription } from '../records/writeService';
import { getOwner, runOwnerTransaction, saveMember } from './membership';

/** Counts active members and invitations. */
const MAX_MEMBER_COUNT = 200;

/** The result is the same whether or not `invitation.mobile` has an account or another office. */
export function inviteMember(
  context: ServerContext,
  caller: Membership,
  invitation: NewInvitation,
): Promise<Member> {
  return runOwnerTransaction(context, caller, async (transaction) => {
    requireSubscription(transaction);
    const members = (await transaction.listMembers()).filter(({ status }) => status !== 'removed');
    if (members.some(({ mobile }) => mobile === invitation.mobile))
      throw new ProblemError(409, 'member_exists');
    if (members.length >= MAX_MEMBER_COUNT) throw new ProblemError(409, 'member_limit_reached');
    return saveMember(transaction, {
      ...invitation,
      uid: randomUUID(),
      status: 'invited',
      createdAt: transaction.now,
    });
  });
}

export async function deleteInvitation(transaction: OfficeTransaction, id: string): Promise<void> {
  await transaction.repositories.members.deleteMember(transaction.office.officeId, id);
  transaction.markDetailsChanged();
}

export function listInvitations({ database }: ServerContext, { session }: Caller): Promise<Invitation[]> {
  return database.runTransaction(async ({ members, offices }) => {
    const invitations: Invitation[] = [];
    for (const { officeId, member } of await members.listByMobile(session.mobile)) {
      const office = member.status === 'invited' ? await offices.findOffice(officeId) : undefined;
      if (office === undefined) continue;
      const { name: ownerName, mobile: ownerMobile } = getOwner(await members.listMembers(officeId));
      invitations.push({
        id: member.uid,
        officeName: office.name,
        ownerName,
        ownerMobile,
        role: member.role,
      });
    }
    return invitations;
  });
}

/** Deletes the caller's invitation `id` and runs `work` in the same transaction, or throws a 404 problem. */
async function consumeInvitation(
  context: ServerContext,
  { session }: Caller,
  id: string,
  work?: (transaction: OfficeTransaction, invitation: Member) => Promise<void>,
): Promise<void> {
  const isInvitation = ({ uid, status }: Member): boolean => uid === id && status === 'invited';
  const rows = await context.database.members.listByMobile(session.mobile);
  const officeId = rows.find(({ member }) => isInvitation(member))?.officeId;
  if (officeId === undefined) throw new ProblemError(404, 'invitation_not_found');

  await runOfficeTransaction(context, officeId, async (transaction) => {
    // The owner may have changed or withdrawn the invitation before the lock was taken.
    const invitation = (await transaction.listMembers()).find(isInvitation);
    if (invitation === undefined) throw new ProblemError(404, 'invitation_not_found');
    await deleteInvitation(transaction, id);
    await work?.(transaction, invitation);
  });
}

export async function acceptInvitation(
  context: ServerContext,
  caller: UserCaller,
  id: string,
): Promise<TokenResponse> {
  const { uid, session, membership } = caller;
  if (membership !== null) throw new ProblemError(409, 'already_in_office');
  await consumeInvitation(context, caller, id, async (transaction, invitation) => {
    const { users } = transaction.repositories;
    const user = await users.findByMobile(session.mobile);
    if (user === undefined) throw new ProblemError(401, 'session_invalid');
    if (!(await users.joinOffice(uid, transaction.office.officeId)))
      throw new ProblemError(409, 'already_in_office');
    await saveMember(transaction, { ...invitation, uid, name: user.name, status: 'active' });
  });
  return issueToken(context, session.id);
}

export function declineInvitation(context: ServerContext, caller: UserCaller, id: string): Promise<void> {
  return consumeInvitation(context, caller, id);
}

import { ProblemError } from '@dosseh/domain';
import type { UserCaller } from '../auth/guards';
import { confirmPassword } from '../auth/passwordService';
import type { ServerContext } from '../context';
import { deleteScheduledFiles, scheduleOwnerFiles } from '../files/fileDeletion';
import { formatProfilePrefix } from '../gateways/fileStorage';
import { endMembership, refuseOwner, saveMember } from '../members/membership';
import { runOfficeTransaction, type OfficeTransaction } from '../records/officeTransaction';

async function anonymizeMember(transaction: OfficeTransaction, uid: string): Promise<void> {
  const member = await transaction.findMember(uid);
  if (member === undefined) return;
  refuseOwner(member);
  if (member.status === 'active') await endMembership(transaction, member);
  await saveMember(transaction, { ...member, status: 'removed', name: '', mobile: '' });
}

/** Deletes the user and their personal data. The records that they entered stay with their offices. */
export async function deleteAccount(
  context: ServerContext,
  caller: UserCaller,
  password: string,
): Promise<void> {
  const { uid, session, membership } = caller;
  await confirmPassword(context, caller, password);
  // Before any write, so that a refusal leaves the user's former memberships unchanged.
  if (membership !== null) refuseOwner(membership.member);

  for (const { officeId } of await context.database.members.listByMobile(session.mobile)) {
    await runOfficeTransaction(context, officeId, (transaction) => anonymizeMember(transaction, uid));
  }
  const keys = await context.database.runTransaction(
    async ({ files, sessions, users, verificationCodes }) => {
      await verificationCodes.deleteCode(session.mobile);
      await sessions.anonymizeSessions(session.mobile, 'account_deleted');
      if (!(await users.deleteUser(uid))) throw new ProblemError(409, 'already_in_office');
      return scheduleOwnerFiles(context, files, [formatProfilePrefix(uid)]);
    },
  );
  context.liveUpdates.disconnectUser(uid);
  await deleteScheduledFiles(context, keys);
}

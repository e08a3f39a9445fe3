import {
  addCalendarDays,
  ProblemError,
  SECOND_MS,
  toCairoDate,
  type OfficeTransfer,
  type TokenResponse,
} from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import type { MemberCaller, UserCaller } from '../auth/guards';
import { confirmPassword } from '../auth/passwordService';
import { issueToken } from '../auth/sessionService';
import type { ServerContext } from '../context';
import { deleteScheduledFiles, scheduleOwnerFiles } from '../files/fileDeletion';
import { formatProfilePrefix } from '../gateways/fileStorage';
import { requireMember, revokeMemberSessions, runOwnerTransaction, saveMember } from '../members/membership';
import type { OfficeTransaction } from '../records/officeTransaction';
import { requireSubscription } from '../records/writeService';
import { purgeOffice } from './officePurge';

/** The purge of a large office takes minutes. The request leaves the rest to `purgeDeletedOffices`. */
const REQUEST_PURGE_TIMEOUT_MS = 10 * SECOND_MS;

const OWNER_PERMISSIONS = { role: 'owner', canSeeFees: true, canSeeNotes: true } as const;

/** Creates an office with a trial subscription, owned by the caller. */
export async function createOffice(
  context: ServerContext,
  { session, uid }: UserCaller,
  name: string,
): Promise<TokenResponse> {
  const officeId = randomUUID();
  const createdAt = context.clock.getTime();
  const subscriptionUntil = addCalendarDays(toCairoDate(createdAt), context.settings.trialDays);

  await context.database.runTransaction(async ({ offices, users, members }) => {
    const user = await users.findByMobile(session.mobile);
    if (user === undefined) throw new ProblemError(401, 'session_invalid');
    await offices.saveOffice({
      officeId,
      name,
      subscriptionUntil,
      createdAt,
      epoch: randomUUID(),
      version: 1,
      detailsVersion: 1,
      storedByteCount: 0,
    });
    if (!(await users.joinOffice(uid, officeId))) throw new ProblemError(409, 'already_in_office');
    await members.saveMember(officeId, {
      uid,
      name: user.name,
      mobile: user.mobile,
      ...OWNER_PERMISSIONS,
      status: 'active',
      createdAt,
    });
  });
  return issueToken(context, session.id);
}

export function renameOffice(context: ServerContext, caller: MemberCaller, name: string): Promise<void> {
  return runOwnerTransaction(context, caller, (transaction) => {
    requireSubscription(transaction);
    transaction.office.name = name;
    transaction.markDetailsChanged();
  });
}

/** The caller stays in the office as a lawyer with both flags. */
export async function transferOffice(
  context: ServerContext,
  caller: MemberCaller,
  { uid, password }: OfficeTransfer,
): Promise<TokenResponse> {
  await confirmPassword(context, caller, password);
  await runOwnerTransaction(context, caller, async (transaction) => {
    const successor = await requireMember(transaction, uid);
    if (successor.status !== 'active' || successor.role === 'owner')
      throw new ProblemError(409, 'successor_invalid');
    await saveMember(transaction, { ...caller.member, role: 'lawyer' });
    await saveMember(transaction, { ...successor, ...OWNER_PERMISSIONS });
  });
  return issueToken(context, caller.session.id);
}

/** Every member keeps their account and loses their public profile. Only the caller's session stays valid. */
export async function deleteOffice(
  context: ServerContext,
  caller: MemberCaller,
  password: string,
): Promise<void> {
  await confirmPassword(context, caller, password);
  const { officeId } = caller.office;

  async function markOfficeDeleted(transaction: OfficeTransaction): Promise<void> {
    const { offices, profiles, users, files } = transaction.repositories;
    const members = (await transaction.listMembers()).filter(({ status }) => status === 'active');
    for (const { uid } of members) {
      await revokeMemberSessions(transaction, uid, caller.session.id);
      await profiles.deleteProfile(uid);
      await users.leaveOffice(uid);
    }
    await offices.markDeleted(officeId, transaction.now);
    const keys = await scheduleOwnerFiles(
      context,
      files,
      members.map(({ uid }) => formatProfilePrefix(uid)),
    );
    transaction.commitCallbacks.push(
      () => context.liveUpdates.disconnectOffice(officeId),
      () => deleteScheduledFiles(context, keys),
      () => purgeOffice(context, officeId, AbortSignal.timeout(REQUEST_PURGE_TIMEOUT_MS)),
    );
  }

  await runOwnerTransaction(context, caller, markOfficeDeleted, { isolationLevel: 'READ COMMITTED' });
}

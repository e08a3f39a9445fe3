import {
  createFieldProblem,
  MINUTE_MS,
  ProblemError,
  type Account,
  type NewAccount,
  type PasswordChange,
  type TokenResponse,
} from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import type { UserCaller } from '../auth/guards';
import { confirmPassword, hashNewPassword, unlockPassword } from '../auth/passwordService';
import type { Caller } from '../auth/sessionRepository';
import { issueToken } from '../auth/sessionService';
import type { ServerContext } from '../context';
import { requireMember, saveMember } from '../members/membership';
import { runOfficeTransaction } from '../records/officeTransaction';

const PASSWORD_RESET_WINDOW_MS = 10 * MINUTE_MS;

/** Completes sign-up. The request is the user's consent to the privacy terms, and its time is recorded. */
export async function createAccount(
  context: ServerContext,
  { session }: Caller,
  { name, password }: NewAccount,
): Promise<TokenResponse> {
  const user = {
    uid: randomUUID(),
    mobile: session.mobile,
    name,
    passwordHash: await hashNewPassword(password, 'password'),
    privacyConsentAt: context.clock.getTime(),
    officeId: null,
  };
  await context.database.runTransaction(async ({ users, sessions }) => {
    if (!(await users.insertUser(user))) throw new ProblemError(409, 'account_exists');
    await sessions.setUid(session.id, user.uid);
  });
  return issueToken(context, session.id);
}

export async function getAccount(
  { database }: ServerContext,
  { session, membership }: Caller,
): Promise<Account> {
  const user = session.uid === null ? undefined : await database.users.findByMobile(session.mobile);
  return {
    uid: session.uid,
    name: user?.name ?? null,
    mobile: session.mobile,
    officeId: membership?.office.officeId ?? null,
    role: membership?.member.role ?? null,
  };
}

export async function renameAccount(
  context: ServerContext,
  { uid, membership }: UserCaller,
  name: string,
): Promise<void> {
  await context.database.users.setName(uid, name);
  if (membership === null) return;
  await runOfficeTransaction(context, membership.office.officeId, async (transaction) => {
    await saveMember(transaction, { ...(await requireMember(transaction, uid)), name });
  });
}

export async function changePassword(
  context: ServerContext,
  caller: UserCaller,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { session, uid } = caller;
  if (currentPassword !== undefined) {
    await confirmPassword(context, caller, currentPassword, 'currentPassword');
  } else if (
    session.signInMethod !== 'code' ||
    context.clock.getTime() > session.createdAt + PASSWORD_RESET_WINDOW_MS
  ) {
    throw createFieldProblem('currentPassword', 'required');
  }
  const passwordHash = await hashNewPassword(newPassword, 'newPassword');
  await context.database.runTransaction(async ({ users, sessions }) => {
    await users.setPasswordHash(uid, passwordHash);
    await sessions.revokeOtherSessions(uid, session.id, 'password_changed');
  });
  context.liveUpdates.disconnectUser(uid, session.id);
  await unlockPassword(context, session.mobile);
}

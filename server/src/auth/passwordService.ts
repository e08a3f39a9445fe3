import {
  createFieldProblem,
  MINUTE_MS,
  ProblemError,
  toWesternDigits,
  type PasswordSignIn,
  type TokenResponse,
} from '@dosseh/domain';
import { hash, verify } from '@node-rs/argon2';
import type { User } from '../accounts/userRepository';
import type { ServerContext } from '../context';
import { clearAttempts, consumeAttempt, type AttemptLimit } from '../limits/attemptService';
import { isCommonPassword } from './commonPasswords';
import type { Caller } from './sessionRepository';
import { startSession } from './sessionService';

const PASSWORD_LOCK: AttemptLimit = {
  name: 'password',
  maxAttemptCount: 5,
  durationMs: 15 * MINUTE_MS,
  status: 423,
  code: 'password_locked',
};

/** The same keys give Arabic-Indic digits on one keyboard layout and ASCII digits on another. */
function normalizePassword(password: string): string {
  return toWesternDigits(password.normalize('NFKC'));
}

/** Uses the library's defaults: argon2id with 19 MiB of memory and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Hashes a password that a user chose. Throws a 422 problem on `field` when it is easy to guess. */
export function hashNewPassword(password: string, field: string): Promise<string> {
  if (isCommonPassword(normalizePassword(password))) throw createFieldProblem(field, 'password_too_common');
  return hashPassword(password);
}

export function unlockPassword(context: ServerContext, mobile: string): Promise<void> {
  return clearAttempts(context, PASSWORD_LOCK, mobile);
}

async function findUserByPassword(
  context: ServerContext,
  mobile: string,
  password: string,
): Promise<User | undefined> {
  await consumeAttempt(context, PASSWORD_LOCK, mobile);
  const user = await context.database.users.findByMobile(mobile);
  if (user === undefined) {
    // Takes as long as a verification, so that the response time does not reveal who has an account.
    await hashPassword(password);
    return undefined;
  }
  if (!(await verify(user.passwordHash, normalizePassword(password)))) return undefined;
  await unlockPassword(context, mobile);
  return user;
}

export async function signInWithPassword(
  context: ServerContext,
  { mobile, password, deviceName }: PasswordSignIn,
): Promise<TokenResponse> {
  const user = await findUserByPassword(context, mobile, password);
  if (user === undefined) throw new ProblemError(401, 'credentials_invalid');
  return startSession(context, { mobile, uid: user.uid, signInMethod: 'password', deviceName });
}

/** Throws a 422 problem on `field` unless `password` is the caller's. */
export async function confirmPassword(
  context: ServerContext,
  { session }: Pick<Caller, 'session'>,
  password: string,
  field = 'password',
): Promise<void> {
  const user = await findUserByPassword(context, session.mobile, password);
  if (user === undefined) throw createFieldProblem(field, 'wrong_password');
}

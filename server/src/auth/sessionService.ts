import { DAY_MS, HOUR_MS, ProblemError, type TokenResponse } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import type { Caller, Session } from './sessionRepository';
import { readSessionId, signToken } from './tokens';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const MAX_SESSION_AGE_MS = 365 * DAY_MS;
/** Per user, and per portal client. */
export const MAX_SESSION_COUNT = 100;
const LAST_USE_RESOLUTION_MS = HOUR_MS;

export function isSessionExpired(
  { createdAt, lastUsedAt }: Pick<Session, 'createdAt' | 'lastUsedAt'>,
  now: number,
): boolean {
  return now - lastUsedAt > SESSION_IDLE_TIMEOUT_MS || now - createdAt > MAX_SESSION_AGE_MS;
}

/** The claims are informative. Access always follows the session and the membership in the database. */
export async function issueToken(
  { database, settings }: ServerContext,
  sessionId: string,
): Promise<TokenResponse> {
  const caller = await database.sessions.findCaller(sessionId);
  if (caller === undefined) throw new ProblemError(401, 'session_invalid');
  const token = signToken(settings.tokenSecret, sessionId, {
    uid: caller.session.uid,
    officeId: caller.membership?.office.officeId ?? null,
    role: caller.membership?.member.role ?? null,
  });
  return { token };
}

/** Revokes the least recently used sessions. Refusing the sign-in instead would lock out a user who lost a phone. */
async function revokeExcessSessions(
  { database, clock, liveUpdates }: ServerContext,
  uid: string,
): Promise<void> {
  const sessions = await database.sessions.listSessions(uid);
  const validSessions = sessions.filter((session) => getEndCode(session, clock.getTime()) === null);
  for (const { id } of validSessions.slice(MAX_SESSION_COUNT)) {
    await database.sessions.revokeSession(id, 'session_limit_reached');
    liveUpdates.disconnectSession(id);
  }
}

export async function startSession(
  context: ServerContext,
  details: Pick<Session, 'mobile' | 'uid' | 'signInMethod' | 'deviceName'>,
): Promise<TokenResponse> {
  const now = context.clock.getTime();
  const session = { ...details, id: randomUUID(), createdAt: now, lastUsedAt: now, revocationCode: null };
  await context.database.sessions.insertSession(session);
  if (session.uid !== null) await revokeExcessSessions(context, session.uid);
  return issueToken(context, session.id);
}

/** Returns the code of the 401 that `session` receives, or null while it is valid. */
export function getEndCode(session: Session, now: number): string | null {
  return session.revocationCode ?? (isSessionExpired(session, now) ? 'session_expired' : null);
}

export async function authenticateToken(
  { database, settings, clock }: ServerContext,
  token: string,
): Promise<Caller> {
  const caller = await database.sessions.findCaller(readSessionId(settings.tokenSecret, token));
  if (caller === undefined) throw new ProblemError(401, 'session_invalid');
  const now = clock.getTime();
  const endCode = getEndCode(caller.session, now);
  if (endCode !== null) throw new ProblemError(401, endCode);

  const { id, lastUsedAt } = caller.session;
  if (now - lastUsedAt > LAST_USE_RESOLUTION_MS) await database.sessions.setLastUsedAt(id, now);
  return caller;
}

export async function endSession({ database, liveUpdates }: ServerContext, sessionId: string): Promise<void> {
  await database.sessions.deleteSession(sessionId);
  liveUpdates.disconnectSession(sessionId);
}

import {
  DAY_MS,
  MINUTE_MS,
  ProblemError,
  type PortalSignIn,
  type PortalSignInResponse,
} from '@dosseh/domain';
import jwt from 'jsonwebtoken';
import { randomUUID } from 'node:crypto';
import { createKeyedHash } from '../auth/secrets';
import { SESSION_IDLE_TIMEOUT_MS } from '../auth/sessionService';
import { readSessionId, signToken } from '../auth/tokens';
import type { ServerContext } from '../context';
import { consumeAttempt, refundAttempt, type AttemptLimit } from '../limits/attemptService';
import type { PortalSession } from './portalAccessRepository';

const CLIENT_ROLE = 'client';

const PORTAL_LOCK: AttemptLimit = {
  name: 'portal',
  maxAttemptCount: 5,
  durationMs: 15 * MINUTE_MS,
  status: 423,
  code: 'portal_locked',
};

/** The hash covers the mobile number, so it finds one client even when several clients share that number. */
export function hashAccessCode({ settings }: ServerContext, { mobile, accessCode }: PortalSignIn): string {
  return createKeyedHash(settings.tokenSecret, `portal:${mobile}:${accessCode}`);
}

/** Runs the same statements, and fails in the same way, whether or not the mobile number is a client's. */
export async function signInToPortal(
  context: ServerContext,
  signIn: PortalSignIn,
): Promise<PortalSignInResponse> {
  const { database, settings, clock } = context;
  await consumeAttempt(context, PORTAL_LOCK, signIn.mobile);
  const sessionId = randomUUID();
  await database.portalAccess.insertSession(hashAccessCode(context, signIn), sessionId, clock.getTime());
  const session = await database.portalAccess.findSession(sessionId);
  if (session === undefined) throw new ProblemError(401, 'access_code_invalid');
  // Earlier failures still count: one valid code for a number must not allow more guesses at another.
  await refundAttempt(context, PORTAL_LOCK, signIn.mobile);
  const client = { officeId: session.officeId, clientId: session.clientId };
  return { token: signToken(settings.tokenSecret, sessionId, { ...client, role: CLIENT_ROLE }), client };
}

/** Selects the session table to look in. Throws a 401 problem when `token` is invalid. */
export function isPortalToken({ settings }: ServerContext, token: string): boolean {
  readSessionId(settings.tokenSecret, token);
  return jwt.decode(token, { json: true })?.role === CLIENT_ROLE;
}

export async function authenticatePortalToken(
  { database, settings, clock }: ServerContext,
  token: string,
): Promise<PortalSession> {
  const session = await database.portalAccess.findSession(readSessionId(settings.tokenSecret, token));
  const now = clock.getTime();
  if (session === undefined || now - session.lastUsedAt > SESSION_IDLE_TIMEOUT_MS)
    throw new ProblemError(401, 'portal_access_ended');
  if (now - session.lastUsedAt > DAY_MS) await database.portalAccess.setLastUsedAt(session.id, now);
  return session;
}

export async function endPortalSession(
  { database, liveUpdates }: ServerContext,
  sessionId: string,
): Promise<void> {
  await database.portalAccess.deleteSession(sessionId);
  liveUpdates.disconnectSession(sessionId);
}

import {
  DAY_MS,
  MINUTE_MS,
  ProblemError,
  SECOND_MS,
  type PortalSignIn,
  type PortalSignInResponse,
} from '@dosseh/domain';
import { hashRaw } from '@node-rs/argon2';
import jwt from 'jsonwebtoken';
import { randomUUID } from 'node:crypto';
import { createKeyedHash } from '../auth/secrets';
import { isSessionExpired, MAX_SESSION_COUNT } from '../auth/sessionService';
import { readSessionId, signToken } from '../auth/tokens';
import type { ServerContext } from '../context';
import { consumeAttempt, refundAttempt, type AttemptLimit } from '../limits/attemptService';
import type { PortalSession } from './portalAccessRepository';

const CLIENT_ROLE = 'client';

/** A raw hash does not record its parameters, so changing one invalidates every code. */
const ARGON2_PARAMETERS = { memoryCost: 19_456, timeCost: 2, parallelism: 1, outputLen: 32 };

const PORTAL_LOCK: AttemptLimit = {
  name: 'portal',
  maxAttemptCount: 5,
  durationMs: 15 * MINUTE_MS,
  status: 423,
  code: 'portal_locked',
};

/**
 * Hashes with argon2id. The salt is a keyed hash of the mobile number, so one lookup finds the client even when
 * several clients share that number, and a copy of the database alone allows no guessing.
 */
export async function hashAccessCode(
  { settings }: ServerContext,
  { mobile, accessCode }: PortalSignIn,
): Promise<string> {
  const salt = Buffer.from(createKeyedHash(settings.tokenSecret, `portalSalt:${mobile}`), 'hex');
  return (await hashRaw(accessCode, { ...ARGON2_PARAMETERS, salt })).toString('hex');
}

/** The hash that format version 1 stored. A sign-in replaces it. */
function createLegacyHash({ settings }: ServerContext, { mobile, accessCode }: PortalSignIn): string {
  return createKeyedHash(settings.tokenSecret, `portal:${mobile}:${accessCode}`);
}

/** Runs the same statements, and fails in the same way, whether or not the mobile number is a client's. */
export async function signInToPortal(
  context: ServerContext,
  signIn: PortalSignIn,
): Promise<PortalSignInResponse> {
  const { database, settings, clock } = context;
  await consumeAttempt(context, PORTAL_LOCK, signIn.mobile);
  const codeHash = await hashAccessCode(context, signIn);
  await database.portalAccess.replaceCodeHash(createLegacyHash(context, signIn), codeHash);
  const sessionId = randomUUID();
  await database.portalAccess.insertSession(codeHash, sessionId, clock.getTime());
  const session = await database.portalAccess.findSession(sessionId);
  if (session === undefined) throw new ProblemError(401, 'access_code_invalid');
  // Earlier failures still count: one valid code for a number must not allow more guesses at another.
  await refundAttempt(context, PORTAL_LOCK, signIn.mobile);
  const client = { officeId: session.officeId, clientId: session.clientId };
  for (const { id } of (await database.portalAccess.listSessions(client)).slice(MAX_SESSION_COUNT))
    await endPortalSession(context, id);
  const claims = { ...client, role: CLIENT_ROLE, iat: Math.floor(clock.getTime() / SECOND_MS) };
  return { token: signToken(settings.tokenSecret, sessionId, claims), client };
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
  // A portal token is issued only at sign-in, so its `iat` claim is the session's start.
  const createdAt = (jwt.decode(token, { json: true })?.iat ?? 0) * SECOND_MS;
  if (session === undefined || isSessionExpired({ ...session, createdAt }, now))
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

import { canManageOffice, HOUR_MS, ProblemError } from '@dosseh/domain';
import type { Request } from 'express';
import { getAddressKey } from '../http/ipAddress';
import type { Guard } from '../http/route';
import { consumeAttempt, type AttemptLimit } from '../limits/attemptService';
import type { Caller, Membership, Session } from './sessionRepository';
import { authenticateToken } from './sessionService';
import { getBearerToken } from './tokens';

export interface UserCaller extends Caller {
  uid: string;
}

export interface MemberCaller extends Membership {
  session: Session;
}

/** Adds the caller's ids to the request's log line. For a portal client, `uid` is the client's id. */
export function setLoggedCaller(
  { res }: Request,
  ids: { sessionId: string; uid: string | null; officeId: string | undefined },
): void {
  if (res !== undefined) Object.assign(res.locals, ids);
}

// High, because a mobile carrier puts many users behind one address.
const IP_ADDRESS_LIMIT: AttemptLimit = {
  name: 'ipAddress',
  maxAttemptCount: 3000,
  durationMs: HOUR_MS,
  status: 429,
  code: 'rate_limited',
};

/** Needs no token, and counts the request against its IP address. */
export const ANYONE_RATE_LIMITED: Guard<null> = {
  name: 'anyone',
  authorize: async (context, request) => {
    await consumeAttempt(context, IP_ADDRESS_LIMIT, getAddressKey(request));
    return null;
  },
};

/** A verified mobile number, with or without an account. */
export const ANY_SESSION: Guard<Caller> = {
  name: 'session',
  authorize: async (context, request) => {
    const caller = await authenticateToken(context, getBearerToken(request));
    const { id: sessionId, uid } = caller.session;
    setLoggedCaller(request, { sessionId, uid, officeId: caller.membership?.office.officeId });
    // Per session, so that the holder of a lost phone cannot keep its user from erasing it.
    context.requestLimiter.countRequest(sessionId);
    return caller;
  },
};

export const ANY_USER: Guard<UserCaller> = {
  name: 'user',
  authorize: async (context, request) => {
    const caller = await ANY_SESSION.authorize(context, request);
    if (caller.session.uid === null) throw new ProblemError(409, 'account_required');
    return { ...caller, uid: caller.session.uid };
  },
};

export const ANY_MEMBER: Guard<MemberCaller> = {
  name: 'member',
  authorize: async (context, request) => {
    const { session, membership } = await ANY_SESSION.authorize(context, request);
    if (membership === null) throw new ProblemError(403, 'office_required');
    context.requestLimiter.countRequest(membership.member.uid);
    return { session, ...membership };
  },
};

export const OWNER_ONLY: Guard<MemberCaller> = {
  name: 'owner',
  authorize: async (context, request) => {
    const caller = await ANY_MEMBER.authorize(context, request);
    if (!canManageOffice(caller.member)) throw new ProblemError(409, 'owner_required');
    return caller;
  },
};

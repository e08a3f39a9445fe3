import { HOUR_MS } from '@dosseh/domain';
import type { MemberCaller } from '../auth/guards';
import type { Guard } from '../http/route';
import { consumeAttempt, type AttemptLimit } from './attemptService';

const HEAVY_REQUEST_LIMIT: AttemptLimit = {
  name: 'heavyRequest',
  maxAttemptCount: 300,
  durationMs: HOUR_MS,
  status: 429,
  code: 'rate_limited',
};

export const UPLOAD_LIMIT: AttemptLimit = { ...HEAVY_REQUEST_LIMIT, name: 'upload', maxAttemptCount: 3000 };

/** Wraps the guard of a route that stores, parses or builds a whole file, with resources that all offices share. */
export function limitHeavyRequests(
  guard: Guard<MemberCaller>,
  limit = HEAVY_REQUEST_LIMIT,
): Guard<MemberCaller> {
  return {
    name: guard.name,
    authorize: async (context, request) => {
      const caller = await guard.authorize(context, request);
      await consumeAttempt(context, limit, caller.member.uid);
      return caller;
    },
  };
}

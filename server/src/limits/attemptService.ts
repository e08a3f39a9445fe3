import { ProblemError, SECOND_MS } from '@dosseh/domain';
import { createKeyedHash } from '../auth/secrets';
import type { ServerContext } from '../context';

export interface AttemptLimit {
  name: string;
  maxAttemptCount: number;
  durationMs: number;
  /** A rate limit (429) runs from the first attempt. A lock (423) runs from the last one. */
  status: 423 | 429;
  code: string;
}

/** Hashes `subject`, because a counter outlives the account or the office that it names. */
function formatCounterKey(
  { tokenSecret }: ServerContext['settings'],
  limit: AttemptLimit,
  subject: string,
): string {
  return `${limit.name}:${createKeyedHash(tokenSecret, subject)}`;
}

/**
 * Counts an attempt by `subject` and returns how many remain, or throws the limit's problem. Call it before
 * the work that it guards, so that concurrent requests cannot exceed the limit.
 */
export function consumeAttempt(
  { database, clock, settings }: ServerContext,
  limit: AttemptLimit,
  subject: string,
): Promise<number> {
  return database.runTransaction(async ({ attempts }) => {
    const counter = await attempts.lockCounter(formatCounterKey(settings, limit, subject));
    const now = clock.getTime();
    const isExpired = counter.expiresAt <= now;
    const attemptCount = isExpired ? 1 : counter.attemptCount + 1;
    if (attemptCount > limit.maxAttemptCount) {
      const retryAfterSeconds = Math.ceil((counter.expiresAt - now) / SECOND_MS);
      throw new ProblemError(limit.status, limit.code, { retryAfterSeconds });
    }
    const expiresAt = isExpired || limit.status === 423 ? now + limit.durationMs : counter.expiresAt;
    await attempts.updateCounter({ ...counter, attemptCount, expiresAt });
    return limit.maxAttemptCount - attemptCount;
  });
}

export function refundAttempt(
  { database, settings }: ServerContext,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  return database.runTransaction(async ({ attempts }) => {
    const counter = await attempts.lockCounter(formatCounterKey(settings, limit, subject));
    await attempts.updateCounter({ ...counter, attemptCount: Math.max(counter.attemptCount - 1, 0) });
  });
}

export function clearAttempts(
  { database, settings }: ServerContext,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  return database.attempts.deleteCounter(formatCounterKey(settings, limit, subject));
}

import { HOUR_MS, ProblemError, SECOND_MS } from '@dosseh/domain';
import type { ServerDependencies } from '../context';

/** Counts requests per clock hour in this instance's memory, so that a request costs no database statement. */
export class RequestLimiter {
  private readonly countsBySubject = new Map<string, number>();
  private windowEndsAt = 0;

  constructor(private readonly dependencies: Pick<ServerDependencies, 'clock' | 'settings'>) {}

  /** Throws a 429 problem once `subject` has used up the hour's requests. */
  countRequest(subject: string): void {
    const { clock, settings } = this.dependencies;
    const now = clock.getTime();
    const windowEndsAt = now - (now % HOUR_MS) + HOUR_MS;
    if (windowEndsAt !== this.windowEndsAt) this.countsBySubject.clear();
    this.windowEndsAt = windowEndsAt;

    const requestCount = (this.countsBySubject.get(subject) ?? 0) + 1;
    if (requestCount > settings.hourlyRequestLimit) {
      const retryAfterSeconds = Math.ceil((windowEndsAt - now) / SECOND_MS);
      throw new ProblemError(429, 'rate_limited', { retryAfterSeconds });
    }
    this.countsBySubject.set(subject, requestCount);
  }
}

import { z } from 'zod';

const unavailabilitySchema = z.union([
  // mysql2 sets `fatal` on every error that refuses or ends a connection.
  z.object({ fatal: z.literal(true) }),
  z.object({
    code: z.enum([
      'ER_CON_COUNT_ERROR',
      'ER_LOCK_DEADLOCK',
      'ER_LOCK_WAIT_TIMEOUT',
      'ER_QUERY_INTERRUPTED',
      'ER_SERVER_SHUTDOWN',
    ]),
  }),
]);

/** Whether a retry may succeed. The transaction that failed with such an error may still have committed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  return unavailabilitySchema.safeParse(error).success;
}

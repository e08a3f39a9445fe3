import { z } from 'zod';

// SQLSTATE class 22 is a data exception and class 23 a constraint violation. MySQL files these codes elsewhere.
const dataErrorSchema = z.union([
  z.object({ sqlState: z.string().regex(/^2[23]/) }),
  z.object({
    code: z.enum([
      'WARN_DATA_TRUNCATED',
      'ER_TRUNCATED_WRONG_VALUE_FOR_FIELD',
      'ER_CHECK_CONSTRAINT_VIOLATED',
    ]),
  }),
]);

/** Whether the database refused a statement's values, so that a retry would fail in the same way. */
export function isDataError(error: unknown): boolean {
  return dataErrorSchema.safeParse(error).success;
}

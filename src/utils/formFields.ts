import { normalizeDigitString } from '@dosseh/domain';
import { z } from 'zod';

/** Reads a text input as a whole number for `schema`. Empty text is null. */
export function createIntegerInput(
  schema: z.ZodType<number | null, number | null>,
): z.ZodType<number | null, string> {
  return z
    .string()
    .overwrite(normalizeDigitString)
    .regex(/^\d*$/, 'invalid_number')
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(schema);
}

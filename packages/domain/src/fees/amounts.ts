// Records and the API hold amounts in EGP. Arithmetic uses integer piastres.
import { z } from 'zod';
import { removeDirectionMarks, toWesternDigits } from '../text';

export const PIASTRES_PER_POUND = 100;
const MAX_AMOUNT = 999_999_999.99;

const CURRENCY_SUFFIX = /\s*(ج\.?\s?م\.?|ج|جنيه|EGP)$/i;
const GROUPED_INTEGER_PART = /^-?[1-9]\d{0,2}((,\d{3})+(?=\.|$)|([٬\s]\d{3})+(?=[.,]|$))/;

export function toPiastres(amount: number): number {
  return Math.round(amount * PIASTRES_PER_POUND);
}

export function fromPiastres(piastres: number): number {
  return piastres / PIASTRES_PER_POUND;
}

/** EGP, zero included, with at most two decimals. */
export const amountField = z
  .number()
  .min(0, { error: 'negative_amount', abort: true })
  .max(MAX_AMOUNT, { error: 'amount_too_large', abort: true })
  .refine((amount) => fromPiastres(toPiastres(amount)) === amount, 'too_many_decimals');

export const positiveAmountField = amountField.positive('zero_amount');

/** A comma is a group separator before three digits, and a decimal separator otherwise. */
function normalizeAmountText(text: string): string {
  return toWesternDigits(removeDirectionMarks(text))
    .trim()
    .replace(CURRENCY_SUFFIX, '')
    .replace(/،/g, ',')
    .replace('٫', '.')
    .replace(GROUPED_INTEGER_PART, (integerPart) => integerPart.replace(/[,٬\s]/g, ''))
    .replace(',', '.');
}

/** Parses an amount as people type it, such as `٢٬٥٠٠٫٥٠`. */
export const amountTextSchema = z
  .string()
  .overwrite(normalizeAmountText)
  .min(1, { error: 'required', abort: true })
  .regex(/^-?(\d+(\.\d*)?|\.\d+)$/, { error: 'invalid_amount', abort: true })
  // Checked on the text, because `2.500` may mean 2,500 and must not become 2.5.
  .refine((text) => !/\.\d{3}/.test(text), 'too_many_decimals')
  .transform(Number)
  .pipe(amountField);

// Field schemas shared by the forms and the server. An error message is a code that the app translates.
import { z } from 'zod';
import { parseMobile, removeDirectionMarks, toWesternDigits } from '../text';

export const MAX_NAME_LENGTH = 200;
export const MAX_LINE_LENGTH = 500;
export const MAX_TEXT_LENGTH = 20_000;

const MAX_TIMESTAMP = Date.UTC(2200, 0, 1);
const MAX_REMINDER_MINUTES = 30 * 24 * 60;
export const DEFAULT_REMINDER_MINUTES = 24 * 60;

export const idField = z.guid().toLowerCase();
export const timestampField = z.int().min(0).max(MAX_TIMESTAMP);
export const reminderMinutesField = z
  .int()
  .min(0)
  .max(MAX_REMINDER_MINUTES)
  .default(DEFAULT_REMINDER_MINUTES);

export const dateField = z
  .string()
  .min(1, { abort: true })
  .check(z.iso.date({ error: 'invalid_date', abort: true }))
  .refine((date) => date >= '1900' && date < '2200', 'invalid_date');

const normalizedMobile = z
  .string()
  .trim()
  .overwrite((text) => parseMobile(text) ?? text);

export const mobileField = normalizedMobile.refine((text) => parseMobile(text) !== null, 'invalid_mobile');

export const optionalMobileField = normalizedMobile
  .refine((text) => text === '' || parseMobile(text) !== null, 'invalid_mobile')
  .default('');

/**
 * The base of all free text. A paste that is cut inside an emoji leaves a lone surrogate, which the database's JSON
 * columns refuse, so it becomes U+FFFD, as it does in UTF-8.
 */
export const textField = z.string().overwrite((text) => text.replace(/[\ud800-\udfff]/gu, '\ufffd'));

export function createRequiredTextField(maxLength: number): z.ZodString {
  return textField.trim().min(1).max(maxLength);
}

/** Absent text is the empty string, never null. */
export function createOptionalTextField(maxLength: number): z.ZodDefault<z.ZodString> {
  return textField.trim().max(maxLength).default('');
}

/** Text that holds a number, such as a case number. It is stored with Western digits and no direction marks. */
export function createNumberedTextField(maxLength: number): z.ZodString {
  return textField.overwrite((text) => toWesternDigits(removeDirectionMarks(text)).trim()).max(maxLength);
}

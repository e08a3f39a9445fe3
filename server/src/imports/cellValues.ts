import {
  MAX_NAME_LENGTH,
  normalizeDigitString,
  parseMobile,
  removeDirectionMarks,
  toWesternDigits,
  type RowErrorCode,
} from '@dosseh/domain';
import type { Cell } from '../spreadsheets/sheet';

/** A cell whose value cannot be imported. */
export class CellError extends Error {
  override readonly name = 'CellError';

  constructor(readonly code: RowErrorCode) {
    super(`Cell value refused with code ${code}`);
  }
}

const FORMULA_ERROR = /^#(?:#+|N\/A|[\p{L}\d/_ ]+[!?؟])$/u;
const LOST_CHARACTERS = /\?{3}|\ufffd/;
const DITTO_MARK = /^(?:["”“〃]+|\/\/|,,|،،|'')$/;
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;
const EXPONENT_NOTATION = /^(\d)(?:[.,٫](\d+))?e\+?(\d{1,2})$/i;
const GROUPED_THOUSANDS = /^\d{1,3}(?:[,.٬'\s]\d{3})+$/;

/** Returns the text of a cell without invisible characters. Throws when the text is not what was once typed. */
export function cleanText(text: string): string {
  const cleanedText = removeDirectionMarks(text.normalize('NFC'))
    .replace(CONTROL_CHARACTERS, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
  if (FORMULA_ERROR.test(cleanedText)) throw new CellError('formula_error');
  if (LOST_CHARACTERS.test(cleanedText)) throw new CellError('lost_characters');
  if (DITTO_MARK.test(cleanedText)) throw new CellError('ditto_mark');
  return cleanedText;
}

/** Whether `text` is one of the ways in which people write "no value". */
export function isPlaceholder(text: string): boolean {
  return /^(?:[-–—_ـ.]*|n\/?a|null|none|لا ?يوجد|بدون|غير متاح|غير متوفر)$/i.test(text);
}

export function parseText(cell: Cell, maxLength: number): string {
  // A spreadsheet program turns a typed 12/2026 into a date, and the typed text is then lost.
  if (cell instanceof Date) throw new CellError('converted_to_date');
  const text = String(cell);
  if (text.length > maxLength) throw new CellError('too_long');
  return text;
}

/**
 * Undoes the formatting of an integer: other digits, thousands separators, a zero fraction, an exponent, and the
 * `="…"` or apostrophe that protects a leading zero. Any other text is returned with ASCII digits.
 */
export function unformatInteger(cell: Cell): string {
  const rawText = parseText(cell, MAX_NAME_LENGTH);
  if (/^\d+$/.test(rawText)) return rawText;
  const text = toWesternDigits(parseText(rawText.normalize('NFKC'), MAX_NAME_LENGTH)).replace(
    /^="(.*)"$|^'/,
    '$1',
  );
  if (GROUPED_THOUSANDS.test(text)) return text.replace(/\D/g, '');

  const [, leadingDigit, fraction = '', exponent] = EXPONENT_NOTATION.exec(text) ?? [];
  if (leadingDigit === undefined) return text.replace(/^(\d+)[.,٫]0+$/, '$1');
  if (fraction.length < Number(exponent)) throw new CellError('rounded_number');
  return String(Number(`${leadingDigit}.${fraction}e${exponent}`));
}

export function parseInteger(cell: Cell, isValid: (value: number) => boolean): number {
  const text = unformatInteger(cell);
  if (!/^\d+$/.test(text) || !isValid(Number(text))) throw new CellError('invalid_number');
  return Number(text);
}

export function parseMobileCell(cell: Cell): string {
  const mobile = parseMobile(unformatInteger(cell));
  if (mobile === null) throw new CellError('invalid_mobile');
  return mobile;
}

export function parseNationalId(cell: Cell): string {
  const digits = normalizeDigitString(unformatInteger(cell));
  if (!/^\d{14}$/.test(digits)) throw new CellError('invalid_national_id');
  // 2.85031E+13 becomes 28503100000000 when the file is opened and saved again. No ID has the serial number 0000.
  if (digits.endsWith('00000')) throw new CellError('rounded_number');
  return digits;
}

import {
  DAY_MS,
  getCairoOffsetMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toSearchKey,
  toUtcDate,
  toWesternDigits,
  type CalendarDate,
} from '@dosseh/domain';
import type { Cell } from '../spreadsheets/sheet';
import { CellError, parseText } from './cellValues';

export interface ParsedDate {
  date: CalendarDate;
  /** Milliseconds after midnight in Cairo, when the cell has a time. */
  timeOfDay?: number;
  /** Set for a text date that would be another valid date with its day and month swapped. */
  isSwappable?: boolean;
}

const MIN_YEAR = 1971;
const MAX_YEAR = 2099;
const MAX_DATE_LENGTH = 100;
/** Day 0 of a spreadsheet's serial numbers. */
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

const TIME =
  /^(\d{1,2})(?:[:.](\d\d)(?::(\d\d(?:\.\d{1,3})?))?)? ?(?:(a\.?m\.?|ص|صباحا)|(p\.?m\.?|م|مساءا?|ظهرا))?$/i;
const TRAILING_TIME = /[\sT,،]+(\d{1,2}:\d\d.*)$/;
const TIMESTAMP_WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ][\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;

function listNameKeys(options: Intl.DateTimeFormatOptions, date: number): string[] {
  return ['ar-EG', 'en-US', 'en-GB'].map((locale) =>
    toSearchKey(new Date(date).toLocaleDateString(locale, { ...options, timeZone: 'UTC' })),
  );
}

const NAME_STYLES = ['long', 'short'] as const;

const MONTHS_BY_NAME = new Map(
  Array.from({ length: 12 }, (_, monthIndex) =>
    NAME_STYLES.flatMap((month) => listNameKeys({ month }, Date.UTC(2000, monthIndex))).map(
      (name) => [name, monthIndex + 1] as const,
    ),
  ).flat(),
);

/** Weekday names, «الموافق», and the «م» that marks a Gregorian year. */
const IGNORED_WORDS = new Set([
  ...Array.from({ length: 7 }, (_, dayIndex) =>
    NAME_STYLES.flatMap((weekday) => listNameKeys({ weekday }, dayIndex * DAY_MS)),
  ).flat(),
  'يوم',
  'الموافق',
  'م',
]);

function toTypedText(cell: Cell): string {
  return toWesternDigits(parseText(cell, MAX_DATE_LENGTH).normalize('NFKC')).replace(/\p{M}/gu, '');
}

function createDate(year: number, month: number, day: number): CalendarDate | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= MIN_YEAR && year <= MAX_YEAR && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? toUtcDate(date.getTime()) : undefined;
}

/** A serial number is a binary fraction, so it may fall a millisecond short of its time. */
function roundToSecond(milliseconds: number): number {
  return Math.round(milliseconds / SECOND_MS) * SECOND_MS;
}

function splitWallClock(wallClock: number): ParsedDate {
  const year = new Date(wallClock).getUTCFullYear();
  if (!(year >= MIN_YEAR && year <= MAX_YEAR)) throw new CellError('invalid_date');
  return { date: toUtcDate(wallClock), timeOfDay: wallClock % DAY_MS || undefined };
}

function parseDateText(text: string): ParsedDate {
  const words = (text.match(/\d+|\p{L}+/gu) ?? [])
    .map((word) => (/^\d/.test(word) ? word : toSearchKey(word)))
    .filter((word) => !IGNORED_WORDS.has(word));
  const [first, second, third] = words.map((word) => MONTHS_BY_NAME.get(word) ?? Number(word));
  if (!first || !second || !third || words.length > 3) throw new CellError('invalid_date');
  // 11/02/27 is day-first in 2027 or year-first in 2011.
  if (first < 100 && third < 100) throw new CellError('ambiguous_date');

  const monthNameIndex = words.findIndex((word) => MONTHS_BY_NAME.has(word));
  const monthFirstDate = createDate(third, first, second);
  const dayOrYearFirstDate = createDate(first, second, third) ?? createDate(third, second, first);
  const date = monthNameIndex === 0 ? monthFirstDate : dayOrYearFirstDate;
  if (date === undefined || monthNameIndex === 2) {
    throw new CellError(monthFirstDate === undefined ? 'invalid_date' : 'month_first_date');
  }
  return {
    date,
    isSwappable: monthNameIndex === -1 && monthFirstDate !== undefined && monthFirstDate !== date,
  };
}

/** Returns the milliseconds after midnight. */
export function parseTimeCell(cell: Cell): number {
  if (cell instanceof Date && cell.getTime() >= SERIAL_EPOCH)
    return roundToSecond(cell.getTime() - SERIAL_EPOCH) % DAY_MS;
  if (typeof cell === 'number' && cell > 0 && cell < 1) return roundToSecond(cell * DAY_MS) % DAY_MS;

  const [, hourText = '', minutes = 0, seconds = 0, morning, evening] = TIME.exec(toTypedText(cell)) ?? [];
  const hasPeriod = morning !== undefined || evening !== undefined;
  // Without a period, 1:30 is ambiguous: 01:30 is implausible, and 13:30 is unsafe to assume.
  const isHourValid = hasPeriod ? Number(hourText) <= 12 : /^(?:[7-9]|[01]\d|2[0-3])$/.test(hourText);
  if (!isHourValid || Number(minutes) >= 60 || Number(seconds) >= 60) throw new CellError('invalid_time');
  const hours = hasPeriod ? (Number(hourText) % 12) + (evening === undefined ? 0 : 12) : Number(hourText);
  return hours * HOUR_MS + Number(minutes) * MINUTE_MS + Math.round(Number(seconds) * SECOND_MS);
}

/** Accepts a date cell, a serial number, and day-first or year-first text with an optional time. */
export function parseDateCell(cell: Cell): ParsedDate {
  if (cell instanceof Date) return splitWallClock(roundToSecond(cell.getTime()));
  const text = toTypedText(cell);
  if (/^\d{5}(?:\.\d+)?$/.test(text))
    return splitWallClock(roundToSecond(SERIAL_EPOCH + Number(text) * DAY_MS));
  if (TIMESTAMP_WITH_OFFSET.test(text))
    return splitWallClock(Date.parse(text) + getCairoOffsetMs(Date.parse(text)));

  const time = TRAILING_TIME.exec(text)?.[1];
  return {
    ...parseDateText(text.replace(TRAILING_TIME, '')),
    // Programs write a date that has no time as midnight.
    timeOfDay:
      time === undefined || /^0?0:00(?::00)?$/.test(time) ? undefined : parseTimeCell(time) || undefined,
  };
}

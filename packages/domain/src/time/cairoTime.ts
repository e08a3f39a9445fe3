// Older phones lack Egypt's summer time of 2023 in their time zone data, so the rule is coded here.
import { FRIDAY, toUtcDate, type CalendarDate } from './calendarDate';
import { DAY_MS, HOUR_MS } from './clock';

/** A wall-clock time as `HH:mm`. */
export type ClockTime = string;

const STANDARD_OFFSET_MS = 2 * HOUR_MS;
const SUMMER_OFFSET_MS = 3 * HOUR_MS;
const FIRST_SUMMER_TIME_YEAR = 2023;
const THURSDAY = 4;
const APRIL = 4;
const OCTOBER = 10;
const EPOCH_YEAR = 1970;
const AVERAGE_YEAR_MS = 365.2425 * DAY_MS;

interface TimeRange {
  start: number;
  end: number;
}

const summerRangesByYear = new Map<number, TimeRange>();

/** Returns UTC midnight of the last `weekday` in `month` (1 to 12). */
function findLastWeekday(year: number, month: number, weekday: number): number {
  const lastDay = new Date(Date.UTC(year, month, 0));
  return lastDay.getTime() - ((lastDay.getUTCDay() - weekday + 7) % 7) * DAY_MS;
}

/** Summer time runs from the start of April's last Friday to the end of October's last Thursday. */
function getSummerRange(year: number): TimeRange {
  let range = summerRangesByYear.get(year);
  if (range === undefined) {
    range = {
      start: findLastWeekday(year, APRIL, FRIDAY) - STANDARD_OFFSET_MS,
      end: findLastWeekday(year, OCTOBER, THURSDAY) + DAY_MS - SUMMER_OFFSET_MS,
    };
    summerRangesByYear.set(year, range);
  }
  return range;
}

export function getCairoOffsetMs(timestamp: number): number {
  // `year` is off by one only around 1 January, which is standard time in either year.
  const year = EPOCH_YEAR + Math.floor(timestamp / AVERAGE_YEAR_MS);
  if (year < FIRST_SUMMER_TIME_YEAR) return STANDARD_OFFSET_MS;
  const { start, end } = getSummerRange(year);
  return timestamp >= start && timestamp < end ? SUMMER_OFFSET_MS : STANDARD_OFFSET_MS;
}

/** Equals `toDayNumber(toCairoDate(timestamp))`, without formatting a date. */
export function toCairoDayNumber(timestamp: number): number {
  return Math.floor((timestamp + getCairoOffsetMs(timestamp)) / DAY_MS);
}

export function toCairoDate(timestamp: number): CalendarDate {
  return toUtcDate(timestamp + getCairoOffsetMs(timestamp));
}

export function toCairoTime(timestamp: number): ClockTime {
  return new Date(timestamp + getCairoOffsetMs(timestamp)).toISOString().slice(11, 16);
}

/** A time skipped in April moves one hour forward. A time repeated in October is its first occurrence. */
export function fromCairoTime(date: CalendarDate, time: ClockTime): number {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const summerTimestamp = wallClock - SUMMER_OFFSET_MS;
  return getCairoOffsetMs(summerTimestamp) === SUMMER_OFFSET_MS
    ? summerTimestamp
    : wallClock - STANDARD_OFFSET_MS;
}

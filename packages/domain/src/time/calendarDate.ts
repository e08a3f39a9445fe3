import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS } from './clock';

/** A date without a time or a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type CalendarDate = string;

export const FRIDAY = 5;
export const SATURDAY = 6;

export function toUtcDate(timestamp: number): CalendarDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Keeps the day number, clamped to the end of the resulting month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return lightFormat(addMonths(parseISO(date), monthCount), 'yyyy-MM-dd');
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

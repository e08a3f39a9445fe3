import { addCalendarDays, addCalendarMonths, getWeekday, SATURDAY, type CalendarDate } from '../time';

export const DAYS_PER_WEEK = 7;

/** Returns the Saturday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, -((getWeekday(date) - SATURDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns Saturday through Friday of the week that contains `date`. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => addCalendarDays(weekStart, offset));
}

/** Returns the weeks of the month that contains `date`. A day of an adjacent month is null. */
export function listMonthWeeks(date: CalendarDate): (CalendarDate | null)[][] {
  const monthStart = getMonthStart(date);
  const nextMonthStart = addCalendarMonths(monthStart, 1);
  const weeks: (CalendarDate | null)[][] = [];
  let weekStart = getWeekStart(monthStart);
  while (weekStart < nextMonthStart) {
    weeks.push(listWeekDates(weekStart).map((day) => (getMonthStart(day) === monthStart ? day : null)));
    weekStart = addCalendarDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}

import { addCalendarDays, addCalendarMonths, FRIDAY, getWeekday, type CalendarDate } from '../time';
import { getDeadlineRule, type DeadlineRule, type DeadlineRuleId, type Period } from './deadlineRules';

const KILOMETERS_PER_DAY = 50;
const MAX_IGNORED_KILOMETERS = 30;
const MAX_DOMESTIC_DISTANCE_DAYS = 4;
export const BORDER_DISTANCE_DAYS = 15;
export const ABROAD_DISTANCE_DAYS = 60;

export interface DeadlineInput {
  ruleId: DeadlineRuleId;
  /** For a stay, the day on which the court ordered it. */
  triggerDate: CalendarDate;
  distanceDays?: number;
  /** The confirmed holidays. Fridays need not be listed. */
  holidays?: readonly CalendarDate[];
  /** The last day of a stay. The default, and the upper bound, is the longest stay that the rule allows. */
  stayEndDate?: CalendarDate | null;
}

export interface DeadlineDates {
  /** The last day of the period, before the extension of art. 18. */
  baseDate: CalendarDate;
  dueDate: CalendarDate;
}

/** The dates of a deadline, with the steps that led to them. */
export interface DeadlineTrace extends DeadlineDates {
  /** The day after which `period` starts: the trigger date, or the end of the rule's waiting period. */
  startDate: CalendarDate;
  period: Period;
  periodEndDate: CalendarDate;
  appliedDistanceDays: number;
}

/** Art. 16: a day per 50 km and one for a remainder over 30 km, up to 4. Under 50 km gives none. */
export function calculateDistanceDays(kilometers: number): number {
  if (kilometers < KILOMETERS_PER_DAY) return 0;
  const remainderDays = kilometers % KILOMETERS_PER_DAY > MAX_IGNORED_KILOMETERS ? 1 : 0;
  return Math.min(Math.floor(kilometers / KILOMETERS_PER_DAY) + remainderDays, MAX_DOMESTIC_DISTANCE_DAYS);
}

function addPeriod(date: CalendarDate, { unit, count }: Period): CalendarDate {
  return unit === 'days'
    ? addCalendarDays(date, count)
    : addCalendarMonths(date, unit === 'years' ? count * 12 : count);
}

function getStartDate(
  { waitingPeriod }: DeadlineRule,
  { triggerDate, stayEndDate }: DeadlineInput,
): CalendarDate {
  if (waitingPeriod === undefined) return triggerDate;
  const latestDate = addPeriod(triggerDate, waitingPeriod);
  return waitingPeriod.kind === 'stay' && stayEndDate && stayEndDate < latestDate ? stayEndDate : latestDate;
}

/** Counts a period under arts. 15 to 18 of the Civil Procedure Law. Saturday is a working day. */
export function traceDeadline(input: DeadlineInput): DeadlineTrace {
  const { ruleId, triggerDate, distanceDays = 0, holidays = [] } = input;
  if (!Number.isInteger(distanceDays) || distanceDays < 0)
    throw new RangeError(`distanceDays must be a non-negative integer, got ${distanceDays}`);
  if (Number.isNaN(Date.parse(triggerDate)) || addCalendarDays(triggerDate, 0) !== triggerDate)
    throw new RangeError(`triggerDate must be a YYYY-MM-DD date, got ${triggerDate}`);

  const rule = getDeadlineRule(ruleId);
  const abroadPeriod = distanceDays === ABROAD_DISTANCE_DAYS ? rule.abroadPeriod : undefined;
  const period = abroadPeriod ?? rule.period;
  const appliedDistanceDays = abroadPeriod || rule.excludesDistance ? 0 : distanceDays;
  const startDate = getStartDate(rule, input);
  const periodEndDate = addPeriod(startDate, period);
  const baseDate = addCalendarDays(periodEndDate, appliedDistanceDays);
  let dueDate = baseDate;
  while (getWeekday(dueDate) === FRIDAY || holidays.includes(dueDate)) dueDate = addCalendarDays(dueDate, 1);
  return { startDate, period, periodEndDate, appliedDistanceDays, baseDate, dueDate };
}

/** Throws a `RangeError` for an unknown `ruleId`, an invalid `triggerDate` or negative `distanceDays`. */
export function calculateDeadline(input: DeadlineInput): DeadlineDates {
  const { baseDate, dueDate } = traceDeadline(input);
  return { baseDate, dueDate };
}

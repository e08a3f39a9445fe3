import { countDaysBetween, type CalendarDate } from '../time';
import { calculateDeadline, type DeadlineDates } from './deadlineCalculation';
import type { DeadlineTerms } from './deadlineResources';
import { getDeadlineRule, type DeadlineRuleId } from './deadlineRules';

const REMINDER_DAYS = [7, 3, 1];
// Bailiffs take days to serve a paper.
const SERVICE_REMINDER_DAYS = [21, ...REMINDER_DAYS];

export function createDeadlineTerms(ruleId: DeadlineRuleId, triggerDate: CalendarDate): DeadlineTerms {
  return { ruleId, triggerDate, distanceDays: 0, stayEndDate: null, overrideDate: null };
}

/** Returns the dates that the office works to: the lawyer's override, or else the computed ones. */
export function resolveDeadline(terms: DeadlineTerms, holidays: readonly CalendarDate[]): DeadlineDates {
  const { overrideDate } = terms;
  return overrideDate === null
    ? calculateDeadline({ ...terms, holidays })
    : { baseDate: overrideDate, dueDate: overrideDate };
}

/** Returns how many days before the base date each reminder fires, earliest reminder first. */
export function listReminderDays(ruleId: DeadlineRuleId): readonly number[] {
  return getDeadlineRule(ruleId).requiresService ? SERVICE_REMINDER_DAYS : REMINDER_DAYS;
}

/** A deadline is near from the day of its first reminder on, and stays so once it has passed. */
export function isDeadlineNear(ruleId: DeadlineRuleId, baseDate: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(today, baseDate) <= Math.max(...listReminderDays(ruleId));
}

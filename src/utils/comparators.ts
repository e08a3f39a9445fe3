// Total orders: the id breaks a tie, so that every device sorts the same way.
import type { CalendarDate } from '@dosseh/domain';
import { compareText } from './collections';

/** Earliest first. */
export function compareDateTimes<Item extends { id: string; dateTime: number }>(
  first: Item,
  second: Item,
): number {
  return first.dateTime - second.dateTime || compareText(first.id, second.id);
}

/** Earliest first. */
export function compareDueDates<Item extends { id: string; dueDate: CalendarDate }>(
  first: Item,
  second: Item,
): number {
  return compareText(first.dueDate, second.dueDate) || compareText(first.id, second.id);
}

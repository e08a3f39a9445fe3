import type { CalendarDate, Member } from '@dosseh/domain';
import type { ReactNode } from 'react';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';

/** A record in the calendar. An unchanged record keeps its item's identity. */
export interface CalendarItem {
  id: string;
  /** Null for an item without a time, which is listed first. */
  dateTime: number | null;
  listUids: (records: RecordCache, members: readonly Member[]) => readonly string[];
  renderCard: () => ReactNode;
}

export type CalendarSource = (records: RecordCache, date: CalendarDate) => CalendarItem[];

interface CalendarSourceDefinition<Entry> {
  /** Runs for every visible day after each change, so it must read an index and return the cache's own objects. */
  listOnDate: (records: RecordCache, date: CalendarDate) => readonly Entry[];
  /** Omit it, or return null, for a record that has a date and no time. */
  getDateTime?: (entry: Entry) => number | null;
  /** Returns the responsible members, for the day's markers and the filter. */
  listUids: (entry: Entry, members: readonly Member[], records: RecordCache) => readonly string[];
  renderCard: (entry: Entry) => ReactNode;
}

/** Declares a kind of calendar item, for `CALENDAR_SOURCES`. */
export function defineCalendarSource<Entry extends { id: string }>({
  listOnDate,
  getDateTime,
  listUids,
  renderCard,
}: CalendarSourceDefinition<Entry>): CalendarSource {
  const getItem = memoizeByIdentity((entry: Entry): CalendarItem => ({
    id: entry.id,
    dateTime: getDateTime?.(entry) ?? null,
    listUids: (records, members) => listUids(entry, members, records),
    renderCard: () => renderCard(entry),
  }));
  return (records, date) => listOnDate(records, date).map(getItem);
}

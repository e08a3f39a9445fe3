import type { Member } from '@dosseh/domain';
import type { RecordCache } from '../records/recordCache';
import type { Reminder } from './reminderPlanner';

export interface ReminderContext {
  records: RecordCache;
  /** The signed-in member. */
  uid: string;
  members: readonly Member[];
  remindsOfAllHearings: boolean;
  now: number;
}

/**
 * Returns the member's reminders for one kind of record, in any order. The planner drops those in the past.
 * It runs after every change, so it reads an index and leaves all formatting to `getContent`.
 */
export type ReminderSource = (context: ReminderContext) => Reminder[];

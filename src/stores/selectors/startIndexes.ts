import { toCairoDate } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { listOfficeReminders } from '../../services/reminders/officeReminders';
import { listOpenDeadlines } from './deadlineSelectors';
import { getLedger } from './earningsSelectors';
import { listHearingsOnDate } from './hearingSelectors';
import { getStalledCaseTracker } from './stalledCases';
import { listOpenTasks } from './taskSelectors';

/**
 * Starts the indexes of Home and the reminders on the empty cache, because on first use they would read every record in
 * one step. Each record of a load passes through their observers, so those hold no entry per closed case.
 */
export function startIndexes(records: RecordCache, uid: string, now: number): void {
  listHearingsOnDate(records, toCairoDate(now));
  listOpenDeadlines(records);
  listOpenTasks(records);
  getStalledCaseTracker(records);
  getLedger(records);
  listOfficeReminders({ records, uid, members: [], remindsOfAllHearings: false, now });
}

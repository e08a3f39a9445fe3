import { toCairoDate } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { listOfficeReminders } from '../../services/reminders/officeReminders';
import { getAttentionSources } from './attentionSelectors';
import { getEarningsTotals } from './earningsSelectors';
import { listHearingsOnDate } from './hearingSelectors';

/**
 * A selector builds its index on first use, in one step. This runs those of Home and the reminders on the empty
 * cache, so that their indexes grow one segment at a time instead.
 */
export function startIndexes(records: RecordCache, uid: string, now: number): void {
  const today = toCairoDate(now);
  listHearingsOnDate(records, today);
  getAttentionSources(records, today);
  getEarningsTotals(records);
  listOfficeReminders({ records, uid, members: [], remindsOfAllHearings: false, now });
}

import {
  createDeadlineTerms,
  getProposedDeadlineId,
  pickChangedFields,
  toCairoDate,
  type CalendarDate,
  type Deadline,
  type DeadlineTerms,
  type Edit,
  type Hearing,
} from '@dosseh/domain';
import type { RecordCache } from '../services/records/recordCache';

/** Returns the deadlines that were accepted with the result of `hearing`. */
export function listAcceptedDeadlines(
  records: RecordCache,
  hearing: Pick<Hearing, 'id' | 'caseId'>,
): Deadline[] {
  return records
    .listChildren('deadlines', 'caseId', hearing.caseId)
    .filter(({ id, ruleId }) => id === getProposedDeadlineId(hearing.id, ruleId));
}

/** When `hearing` is corrected to `triggerDate`, moves the open deadlines that run from its day. */
export function planTriggerDateEdits(
  records: RecordCache,
  hearing: Hearing,
  triggerDate: CalendarDate,
): Edit[] {
  return listAcceptedDeadlines(records, hearing)
    .filter((deadline) => !deadline.done && deadline.triggerDate === toCairoDate(hearing.dateTime))
    .map((deadline) => ({
      resource: 'deadlines',
      id: deadline.id,
      fields: pickChangedFields(deadline, { triggerDate }),
    }));
}

interface DeadlineUpdate {
  hearing: Pick<Hearing, 'id' | 'caseId'>;
  /** The result of `listAcceptedDeadlines` when the form opened. */
  originals: readonly Deadline[];
  accepted: readonly DeadlineTerms[];
  now: number;
}

/** Returns the edits that save the accepted proposals and delete the open deadlines that no longer are. */
export function planDeadlineEdits(
  records: RecordCache,
  { hearing, originals, accepted, now }: DeadlineUpdate,
): Edit[] {
  const saves = accepted.map((terms): Edit => {
    const { ruleId, triggerDate } = terms;
    const id = getProposedDeadlineId(hearing.id, ruleId);
    const original = originals.find((deadline) => deadline.id === id);
    if (original !== undefined)
      return { resource: 'deadlines', id, fields: pickChangedFields(original, terms) };
    // Defaults are left out, so that they overwrite nothing that another offline device set on the same record.
    const base = records.getStoredRecord('deadlines', id) ?? {
      ...createDeadlineTerms(ruleId, triggerDate),
      done: false,
    };
    const changedFields = pickChangedFields(base, { ...terms, done: false });
    return {
      resource: 'deadlines',
      id,
      fields: { ...changedFields, caseId: hearing.caseId, ruleId, triggerDate, deletedAt: null },
    };
  });
  const deletions = originals
    .filter(({ id, done }) => !done && !saves.some((save) => save.id === id))
    .map(({ id }): Edit => ({ resource: 'deadlines', id, fields: { deletedAt: now } }));
  return [...saves, ...deletions];
}

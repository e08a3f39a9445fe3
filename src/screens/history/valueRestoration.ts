import {
  areValuesEqual,
  canManageOffice,
  createFieldProblem,
  deadlineSchema,
  getDecisionDefinition,
  getDefinition,
  hasFlag,
  hearingSchema,
  inferDecision,
  listLinks,
  parseInput,
  pickChangedFields,
  toCairoDate,
  type AnyRecord,
  type Edit,
  type Fields,
  type Hearing,
  type HearingResult,
  type Member,
  type RecordKey,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { listAcceptedDeadlines, planDeadlineEdits, planTriggerDateEdits } from '../../stores/deadlineEdits';
import { planResultEdits, planScheduleEdits } from '../../stores/hearingEdits';
import { getCurrentClientId } from '../../stores/selectors/documentSelectors';
import { deadlineFormSchema, getDeadlineFormValues } from '../deadlines/deadlineForm';
import { listDefaultChoices } from '../hearings/deadlineChoices';

const hearingResultSchema = hearingSchema.pick({ decision: true, result: true, nextDate: true });

/** An earlier value of one field. `values` also holds the fields that were entered with it. */
export interface EarlierValue extends RecordKey {
  field: string;
  values: Fields;
}

/** Whether the value differs from the current one, and `member` could enter it in a form. */
export function canRestoreValue(
  records: RecordCache,
  member: Member,
  members: readonly Member[],
  { resource, id, field, values }: EarlierValue,
): boolean {
  const record: AnyRecord | undefined = records.getRecord(resource, id);
  if (record === undefined || areValuesEqual(record[field], values[field])) return false;
  const { immutableFields = [], serverFields = [], memberFields = [] } = getDefinition(resource);
  if (immutableFields.includes(field) || serverFields.includes(field)) return false;
  // A document changes client only with its case.
  if (resource === 'documents' && field === 'clientId') return false;
  if (field === 'assignedUids' && !canManageOffice(member)) return false;
  if (field === 'feesShared') return hasFlag(member, 'canSeeFees');
  if (memberFields.includes(field)) {
    const uids = [values[field] ?? []].flat();
    return uids.every((uid) => members.some((other) => other.uid === uid && other.status === 'active'));
  }
  return listLinks(resource, values).every((link) => records.getRecord(link.resource, link.id) !== undefined);
}

function allowsNextDate({ decision }: HearingResult): boolean {
  return decision === null || getDecisionDefinition(decision).hasNextDate;
}

/** Keeps as much of the current result as agrees with the restored `field`. */
function combineResults(current: HearingResult, earlier: HearingResult, field: string): HearingResult {
  if (field === 'nextDate') {
    const isCompatible = earlier.nextDate === null || (current.result !== '' && allowsNextDate(current));
    return isCompatible ? { ...current, nextDate: earlier.nextDate } : earlier;
  }
  if (earlier.result === '') return earlier;
  const decision = earlier.decision ?? inferDecision(earlier.result, earlier.nextDate !== null);
  const nextDate = allowsNextDate({ ...earlier, decision }) ? (current.nextDate ?? earlier.nextDate) : null;
  return { decision, result: earlier.result, nextDate };
}

function planResultRestoration(
  records: RecordCache,
  hearing: Hearing,
  value: EarlierValue,
  now: number,
): Edit[] {
  const earlierResult = hearingResultSchema.parse(value.values);
  const result = combineResults(hearingResultSchema.parse(hearing), earlierResult, value.field);
  const courtCase = records.getRecord('cases', hearing.caseId);
  const originals = listAcceptedDeadlines(records, hearing);
  const choices = courtCase ? listDefaultChoices(courtCase, hearing, result, originals) : [];
  const accepted = choices.filter(({ isAccepted }) => isAccepted).map(({ terms }) => terms);
  return [
    ...planResultEdits(records, hearing, pickChangedFields(hearing, result), now),
    ...planDeadlineEdits(records, { hearing, originals, accepted, now }),
  ];
}

function planDateRestoration(records: RecordCache, hearing: Hearing, { values }: EarlierValue): Edit[] {
  const dateTime = hearingSchema.shape.dateTime.parse(values.dateTime);
  if (dateTime >= (hearing.nextDate ?? Infinity))
    throw createFieldProblem('dateTime', 'not_before_next_date');
  return [
    ...planScheduleEdits(records, hearing, { dateTime }),
    ...planTriggerDateEdits(records, hearing, toCairoDate(dateTime)),
  ];
}

/**
 * Returns the edits that entering `value` in its form would make, the record's own edit first. Throws a 422 problem
 * when that form would refuse it.
 */
export function planValueRestoration(records: RecordCache, value: EarlierValue, now: number): Edit[] {
  const { resource, id, field, values } = value;
  const hearing = resource === 'hearings' && records.getRecord(resource, id);
  if (hearing && field in hearingResultSchema.shape)
    return planResultRestoration(records, hearing, value, now);
  if (hearing && field === 'dateTime') return planDateRestoration(records, hearing, value);

  const deadline = resource === 'deadlines' && records.getRecord(resource, id);
  if (deadline)
    parseInput(deadlineFormSchema, getDeadlineFormValues(deadlineSchema.parse({ ...deadline, ...values })));

  const document = resource === 'documents' && records.getRecord(resource, id);
  // The server shares a document only when `clientId` names its current client.
  if (document && values.sharedWithClient === true)
    return [{ resource, id, fields: { ...values, clientId: getCurrentClientId(records, document) } }];
  return [{ resource, id, fields: pickChangedFields(records.getRecord(resource, id), values) }];
}

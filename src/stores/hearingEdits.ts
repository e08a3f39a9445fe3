import {
  getFollowingHearingId,
  planResultEffects,
  type Edit,
  type FieldsOf,
  type Hearing,
  type HearingResult,
} from '@dosseh/domain';
import type { RecordCache } from '../services/records/recordCache';

/** Returns the edits that entering a result makes: to `hearing`, to the following hearing and to the case. */
export function planResultEdits(
  records: RecordCache,
  hearing: Hearing,
  fields: Partial<HearingResult>,
  now: number,
): Edit[] {
  // A pull may have changed the hearing since the sheet opened.
  const previous = records.getRecord('hearings', hearing.id) ?? hearing;
  const caseHearings = records.listChildren('hearings', 'caseId', hearing.caseId);
  const effects = planResultEffects({ previous, current: { ...previous, ...fields }, caseHearings, now });
  return [{ resource: 'hearings', id: hearing.id, fields }, ...effects];
}

/** Returns the edits that save a hearing's own fields. Moving a following hearing corrects the next date that made it. */
export function planScheduleEdits(
  records: RecordCache,
  { id, caseId }: Pick<Hearing, 'id' | 'caseId'>,
  fields: Partial<FieldsOf<'hearings'>>,
): Edit[] {
  const edits: Edit[] = [{ resource: 'hearings', id, fields }];
  const preceding = records
    .listChildren('hearings', 'caseId', caseId)
    .find((hearing) => getFollowingHearingId(hearing.id) === id);
  if (preceding?.nextDate && fields.dateTime !== undefined) {
    edits.push({ resource: 'hearings', id: preceding.id, fields: { nextDate: fields.dateTime } });
  }
  return edits;
}

// Turns the values that a file states into the fields of a record, with the defaults filled in.
import {
  caseSchema,
  clientSchema,
  DEFAULT_HEARING_TIME,
  fromCairoTime,
  getDefaultYearKind,
  hearingSchema,
  litigantSchema,
  MINUTE_MS,
  type Capacity,
  type FieldsOf,
} from '@dosseh/domain';
import type { InCase } from './identities';
import type { CaseValues, ClientValues, HearingValues, OpponentValues } from './importRows';
import { inferCourt } from './termCells';

const OPPOSING_CAPACITIES: Record<Capacity, Capacity> = {
  plaintiff: 'defendant',
  defendant: 'plaintiff',
  other: 'other',
};

export function toClientFields({
  clientName,
  mobile,
  nationalId,
  address,
}: ClientValues): FieldsOf<'clients'> {
  return clientSchema.parse({ name: clientName, mobile, nationalId, address });
}

export function toCaseFields(values: CaseValues): FieldsOf<'cases'> {
  const court = inferCourt(values.court ?? '', values.classification);
  const { level = court.level, courtKind = court.kind, caseYear } = values;
  const kindOfYear = caseYear && caseYear < 1000 ? 'judicial' : 'calendar';
  const yearKind =
    values.yearKind ?? (caseYear ? kindOfYear : getDefaultYearKind({ level, kind: courtKind }));
  return caseSchema.parse({ ...values, level, courtKind, yearKind });
}

export function toLitigantFields(
  { caseId, opponentName, opponentCapacity }: InCase<OpponentValues>,
  clientCapacity: Capacity,
): FieldsOf<'litigants'> {
  return litigantSchema.parse({
    caseId,
    name: opponentName,
    capacity: opponentCapacity ?? OPPOSING_CAPACITIES[clientCapacity],
  });
}

function getHearingTimestamp({ hearingDate, hearingTime }: HearingValues): number {
  if (hearingTime === undefined) return fromCairoTime(hearingDate, DEFAULT_HEARING_TIME);
  return (
    fromCairoTime(hearingDate, new Date(hearingTime).toISOString().slice(11, 16)) + (hearingTime % MINUTE_MS)
  );
}

export function toHearingFields(values: InCase<HearingValues>): FieldsOf<'hearings'> {
  const { caseId, requiredAction, rollNumber, reminderMinutes } = values;
  return hearingSchema.parse({
    caseId,
    dateTime: getHearingTimestamp(values),
    requiredAction,
    rollNumber,
    reminderMinutes,
  });
}

import type { CaseStatus } from '../cases/terms';
import { createFieldProblem } from '../problems';
import type { Edit } from '../records/changes';
import { deriveId } from '../records/deriveId';
import { toCairoDate } from '../time';
import { getDecisionDefinition, inferDecision } from './decisions';
import type { Hearing } from './hearingResources';

export type HearingResult = Pick<Hearing, 'decision' | 'result' | 'nextDate'>;

export interface HearingUpdate {
  /** The hearing before the write, or undefined when the write creates it. */
  previous: Hearing | undefined;
  current: Hearing;
  /** The undeleted hearings of the same case. */
  caseHearings: readonly Hearing[];
  now: number;
}

export function hasResult(hearing: Pick<Hearing, 'result' | 'nextDate'>): boolean {
  return hearing.result !== '' || hearing.nextDate !== null;
}

export function getFollowingHearingId(hearingId: string): string {
  return deriveId(hearingId, 'followingHearing');
}

function getImpliedStatus({ decision, result, nextDate }: HearingResult): CaseStatus | undefined {
  const effectiveDecision = decision ?? inferDecision(result, nextDate !== null);
  const status = effectiveDecision === null ? undefined : getDecisionDefinition(effectiveDecision).status;
  return status ?? (nextDate === null ? undefined : 'adjourned');
}

function planFollowingHearing({ previous, current, caseHearings, now }: HearingUpdate): Edit[] {
  const { caseId, nextDate, reminderMinutes } = current;
  if (nextDate === (previous?.nextDate ?? null)) return [];
  if (nextDate !== null && nextDate <= current.dateTime)
    throw createFieldProblem('nextDate', 'not_after_hearing');

  const id = getFollowingHearingId(current.id);
  const following = caseHearings.find((hearing) => hearing.id === id);
  if (following !== undefined && hasResult(following)) return [];

  const otherDates = caseHearings
    .filter((hearing) => hearing.id !== id && hearing.id !== current.id)
    .map((hearing) => toCairoDate(hearing.dateTime));
  if (nextDate === null || otherDates.includes(toCairoDate(nextDate))) {
    return following === undefined ? [] : [{ resource: 'hearings', id, fields: { deletedAt: now } }];
  }

  const fields = { caseId, dateTime: nextDate, deletedAt: null };
  return [
    { resource: 'hearings', id, fields: following === undefined ? { ...fields, reminderMinutes } : fields },
  ];
}

function planCaseStatus({ previous, current, caseHearings }: HearingUpdate): Edit[] {
  const isSuperseded = caseHearings.some(
    (hearing) => hearing.id !== current.id && hearing.dateTime > current.dateTime && hasResult(hearing),
  );
  const status = getImpliedStatus(current);
  if (isSuperseded || status === (previous && getImpliedStatus(previous))) return [];
  // A correction that withdraws a status, such as a mistaken judgment, reopens the case.
  return [{ resource: 'cases', id: current.caseId, fields: { status: status ?? 'open' } }];
}

/**
 * Returns the edits to the following hearing and to the case that a hearing's result implies.
 * Throws a 422 problem when the next date is not after the hearing.
 */
export function planResultEffects(update: HearingUpdate): Edit[] {
  return [...planFollowingHearing(update), ...planCaseStatus(update)];
}

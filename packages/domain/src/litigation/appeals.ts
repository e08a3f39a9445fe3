import type { Case, Litigant } from '../cases/caseResources';
import { getProceeding, isOpponent } from '../cases/citation';
import { getDefaultYearKind } from '../cases/courts';
import type { Capacity } from '../cases/terms';
import { getJurisdiction, type CaseForum } from './jurisdiction';

export type Appellant = 'client' | 'opponent';

const CASSATION_COURT = { court: 'محكمة النقض', level: 'cassation', courtKind: 'ordinary' } as const;
const APPEAL_COURT = { court: '', level: 'appeal', courtKind: 'ordinary' } as const;
const PRIMARY_COURT = { court: '', level: 'primary', courtKind: 'ordinary' } as const;

function getNextForum(forum: CaseForum): CaseForum | null {
  const { branch, stage } = getJurisdiction(forum);
  const { court, classification } = forum;
  if (stage === 'final') return null;
  if (branch === 'administrative') {
    const nextCourt = stage === 'appeal' ? 'المحكمة الإدارية العليا' : 'محكمة القضاء الإداري';
    return { court: nextCourt, level: 'other', courtKind: 'state_council', classification };
  }
  if (stage === 'appeal') {
    if (branch === 'family') return null;
    return { ...CASSATION_COURT, classification: classification.replace(/\s*مست[أا]نف[ةه]?/, '').trim() };
  }

  switch (branch) {
    case 'misdemeanor':
      return { ...PRIMARY_COURT, classification: 'جنح مستأنف' };
    case 'felony':
      return { ...APPEAL_COURT, classification: 'جنايات مستأنفة' };
    case 'family':
      return { ...APPEAL_COURT, classification: 'أسرة' };
    case 'economic':
      return { court, level: 'appeal', courtKind: 'economic', classification: 'اقتصادي' };
    default:
      return forum.level === 'partial'
        ? { ...PRIMARY_COURT, classification: `${classification.replace(/\s*جزئي/, '') || 'مدني'} مستأنف` }
        : { ...APPEAL_COURT, classification: classification.replace(/\s*كلي/, '') };
  }
}

/**
 * Suggests where a challenge to the judgment of `forum` is heard, or returns null when no higher court hears
 * one. `court` is empty when it depends on the district.
 */
export function suggestNextStage(forum: CaseForum): (CaseForum & Pick<Case, 'yearKind'>) | null {
  const next = getNextForum(forum);
  return next && { ...next, yearKind: getDefaultYearKind({ level: next.level, kind: next.courtKind }) };
}

/** Puts the appellant's side first. The accused and the victim keep their capacities until cassation. */
export function assignAppealCapacities<Party extends Pick<Litigant, 'capacity'>>(
  previous: { clientCapacity: Capacity; litigants: Party[] },
  next: Pick<Case, 'level' | 'classification'>,
  appellant: Appellant,
): { clientCapacity: Capacity; litigants: Party[] } {
  if (getProceeding(next) === 'criminal') return previous;
  const getCapacity = (side: Appellant): Capacity => (side === appellant ? 'plaintiff' : 'defendant');
  return {
    clientCapacity: getCapacity('client'),
    litigants: previous.litigants.map((litigant) =>
      litigant.capacity === 'other'
        ? litigant
        : { ...litigant, capacity: getCapacity(isOpponent(litigant, previous) ? 'opponent' : 'client') },
    ),
  };
}

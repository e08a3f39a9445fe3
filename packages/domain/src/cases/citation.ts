import type { Case, Litigant } from './caseResources';
import type { Capacity } from './terms';

export type CaseCitation = Pick<Case, 'caseNumber' | 'caseYear' | 'yearKind' | 'classification'>;

type Proceeding = 'firstInstance' | 'appeal' | 'cassation' | 'criminal';

const CAPACITY_TERMS: Record<Proceeding, Record<Capacity, string>> = {
  firstInstance: { plaintiff: 'مدعٍ', defendant: 'مدعى عليه', other: 'صفة أخرى' },
  appeal: { plaintiff: 'مستأنف', defendant: 'مستأنف ضده', other: 'صفة أخرى' },
  cassation: { plaintiff: 'طاعن', defendant: 'مطعون ضده', other: 'صفة أخرى' },
  criminal: { plaintiff: 'مجني عليه', defendant: 'متهم', other: 'صفة أخرى' },
};

/** Cites a case as courts do, for example «1245 لسنة 2026 مدني كلي» or «5602 لسنة 143 ق». */
export function formatCaseCitation({ caseNumber, caseYear, yearKind, classification }: CaseCitation): string {
  const year = caseYear === null ? '' : `لسنة ${caseYear}${yearKind === 'judicial' ? ' ق' : ''}`;
  const parts =
    caseNumber === '' ? ['دعوى', classification, 'لم تُقيَّد بعد'] : [caseNumber, year, classification];
  return parts.filter((part) => part !== '').join(' ');
}

export function getProceeding({ level, classification }: Pick<Case, 'level' | 'classification'>): Proceeding {
  if (level === 'cassation') return 'cassation';
  if (/جنح|جنايات|مخالفات/.test(classification)) return 'criminal';
  // A primary court also hears appeals from partial courts, which its classification marks.
  return level === 'appeal' || classification.includes('مستأنف') ? 'appeal' : 'firstInstance';
}

/** Returns the legal term for `capacity` at the stage of `courtCase`. */
export function getCapacityTerm(
  capacity: Capacity,
  courtCase: Pick<Case, 'level' | 'classification'>,
): string {
  return CAPACITY_TERMS[getProceeding(courtCase)][capacity];
}

/** A litigant who shares the client's capacity as plaintiff or defendant is on the client's side. */
export function isOpponent(
  litigant: Pick<Litigant, 'capacity'>,
  courtCase: Pick<Case, 'clientCapacity'>,
): boolean {
  return litigant.capacity === 'other' || litigant.capacity !== courtCase.clientCapacity;
}

/** Returns the circuit without the word «دائرة», which users may or may not type. */
export function getCircuitName({ circuit }: Pick<Case, 'circuit'>): string {
  return circuit.replace(/^(ال)?دائرة\s*/, '');
}

import {
  CAPACITY_LABELS,
  CASE_STATUS_LABELS,
  COURT_KIND_LABELS,
  COURT_LEVEL_LABELS,
  COURTS,
  MAX_NAME_LENGTH,
  toSearchKey,
  YEAR_KIND_LABELS,
  type Court,
  type CourtKind,
  type CourtLevel,
} from '@dosseh/domain';
import type { Cell } from '../spreadsheets/sheet';
import { CellError, parseText } from './cellValues';
import { toTermKey } from './importHeaders';

/** The parser accepts each value, its label and its comma-separated synonyms. */
function createTermParser<Value extends string>(
  labels: Record<Value, string>,
  synonyms: Partial<Record<NoInfer<Value>, string>>,
): (cell: Cell) => Value {
  const valuesByTerm = new Map<string, Value>();
  for (const value of Object.keys(labels) as Value[]) {
    const terms = [value, labels[value], ...(synonyms[value]?.split(',') ?? [])];
    for (const term of terms) valuesByTerm.set(term.trim(), value).set(toTermKey(term), value);
  }
  return (cell) => {
    const text = parseText(cell, MAX_NAME_LENGTH);
    const value = valuesByTerm.get(text) ?? valuesByTerm.get(toTermKey(text));
    if (value === undefined) throw new CellError('unknown_value');
    return value;
  };
}

export const parseStatus = createTermParser(CASE_STATUS_LABELS, {
  open: 'متداول, مفتوحة, جارية, منظورة, جديدة, قيد النظر, نشطة, active, pending',
  adjourned: 'مؤجل, تأجيل, تأجلت, postponed',
  reserved_for_judgment: 'حجز للحكم, محجوزة, للحكم',
  decided: 'محكوم فيها, محكومة, حكم, تم الحكم, صدر فيها حكم',
  appealed: 'مستأنفة, مطعون عليها, طعن',
  closed: 'منتهي, انتهت, مغلقة, محفوظة, أرشيف, archived',
});

export const parseLevel = createTermParser(COURT_LEVEL_LABELS, {
  partial: 'جزئي',
  primary: 'ابتدائي, كلي, كلية',
  appeal: 'استئنافي, استئنافية, استئناف عالي',
});

export const parseCourtKind = createTermParser(COURT_KIND_LABELS, {
  ordinary: 'عادي, عادية, مدني, مدنية, جنائي, جنائية',
  economic: 'اقتصادي',
  labor: 'عمالي, عمال',
  state_council: 'قضاء إداري, إداري, إدارية',
  other: 'أخرى',
});

export const parseYearKind = createTermParser(YEAR_KIND_LABELS, {
  calendar: 'م, ميلادي',
  judicial: 'ق, قضائية',
});

export const parseCapacity = createTermParser(CAPACITY_LABELS, {
  plaintiff:
    'مدعي, مدعية, مستأنف, مستأنفة, طاعن, طاعنة, مجني عليه, مجني عليها, مدعي بالحق المدني, شاكي, claimant',
  defendant:
    'مدعى عليها, مدعى عليهم, مستأنف ضده, مستأنف ضدها, مستأنف عليه, مطعون ضده, مطعون ضدها, متهم, متهمة',
  other: 'أخرى, خصم مدخل, خصم متدخل',
});

/** Ignores the spelling and a leading «محكمة». */
export function toCourtKey(name: string): string {
  return toSearchKey(name).replace(/^(?:ال)?محكمه/, '');
}

const COURTS_BY_KEY = new Map(
  COURTS.flatMap((court) => [[court.name, court] as const, [toCourtKey(court.name), court] as const]),
);

export function findDirectoryCourt(name: string): Court | undefined {
  return COURTS_BY_KEY.get(name) ?? COURTS_BY_KEY.get(toCourtKey(name));
}

// The patterns match search keys.
const LEVEL_PATTERNS: [RegExp, CourtLevel][] = [
  [/نقض|cassation/, 'cassation'],
  [/استيناف|appeal/, 'appeal'],
  [/ابتدايي|كلي|primary|firstinstance/, 'primary'],
  [/جزيي|partial/, 'partial'],
];

const KIND_PATTERNS: [RegExp, CourtKind][] = [
  [/اسره|family/, 'family'],
  [/اقتصادي|economic/, 'economic'],
  [/عماليه|labou?r/, 'labor'],
  [/مجلسالدوله|اداري|تاديبي|statecouncil/, 'state_council'],
];

function findByPattern<Value>(patterns: [RegExp, Value][], text: string): Value | undefined {
  const key = toSearchKey(text);
  return patterns.find(([pattern]) => pattern.test(key))?.[1];
}

/** Returns the directory's court, or else the level and kind that the name and the case's classification imply. */
export function inferCourt(name: string, classification = ''): Court {
  return (
    findDirectoryCourt(name) ?? {
      name,
      level: findByPattern(LEVEL_PATTERNS, name) ?? findByPattern(LEVEL_PATTERNS, classification) ?? 'other',
      kind: findByPattern(KIND_PATTERNS, name) ?? 'ordinary',
    }
  );
}

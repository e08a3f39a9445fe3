import type { CaseStatus } from '../cases/terms';
import { toSearchKey } from '../text';

export interface DecisionDefinition {
  /** The wording that starts the result line. */
  term: string;
  hasNextDate: boolean;
  /** The status that the decision sets. Without one, a next date sets `adjourned`. */
  status?: CaseStatus;
  /** The usual continuations of `term`. */
  details?: readonly string[];
}

const DEFINITIONS = {
  adjournment: {
    term: 'تأجيل',
    hasNextDate: true,
    details: [
      'للاطلاع',
      'للمذكرات',
      'للمستندات',
      'لإعادة الإعلان',
      'لورود التقرير',
      'للإعلان بأصل الصحيفة',
      'لسند الوكالة',
      'لتصحيح شكل الدعوى',
      'لإدخال خصوم',
      'لسداد الأمانة',
      'لسماع الشهود',
      'لضم المفردات',
      'للتحري',
      'لعرض الصلح',
      'للمرافعة',
      'للقرار السابق',
      'إداري',
    ],
  },
  reserved_for_judgment: { term: 'حجز للحكم', hasNextDate: true, status: 'reserved_for_judgment' },
  judgment: {
    term: 'حكم',
    hasNextDate: false,
    status: 'decided',
    details: ['حضوري', 'غيابي', 'حضوري اعتباري'],
  },
  strike_out: { term: 'شطب', hasNextDate: false },
  judgment_postponement: { term: 'مد أجل الحكم', hasNextDate: true, status: 'reserved_for_judgment' },
  reopening: { term: 'إعادة للمرافعة', hasNextDate: true },
  expert_referral: { term: 'إحالة للخبراء', hasNextDate: true },
  investigation_referral: { term: 'إحالة للتحقيق', hasNextDate: true },
  penal_stay: { term: 'وقف جزائي', hasNextDate: false },
  agreed_stay: { term: 'وقف اتفاقي', hasNextDate: false },
  suspensive_stay: { term: 'وقف تعليقي', hasNextDate: false },
  interruption: { term: 'انقطاع سير الخصومة', hasNextDate: false },
} satisfies Record<string, DecisionDefinition>;

export type Decision = keyof typeof DEFINITIONS;

/** Every decision, the most frequent first. */
export const DECISIONS = Object.keys(DEFINITIONS) as Decision[];

export function getDecisionDefinition(decision: Decision): DecisionDefinition {
  return DEFINITIONS[decision];
}

/**
 * Returns the decision whose term starts the free text `result`. With a next date, only a decision that has
 * one qualifies: «حكم تمهيدي بندب خبير» with a date does not end the case.
 */
export function inferDecision(result: string, hasNextDate: boolean): Decision | null {
  const resultKey = toSearchKey(result);
  const decision = DECISIONS.find((candidate) =>
    resultKey.startsWith(toSearchKey(DEFINITIONS[candidate].term)),
  );
  return decision === undefined || (hasNextDate && !DEFINITIONS[decision].hasNextDate) ? null : decision;
}

// Compiled from unofficial texts of the statutes. No lawyer has reviewed these rules.
import type { CalendarDate } from '../time';

export type Law =
  | 'civilProcedure'
  | 'criminalProcedure'
  | 'newCriminalProcedure'
  | 'criminalCassation'
  | 'stateCouncil'
  | 'economicCourts'
  | 'familyProcedure'
  | 'personalStatus'
  | 'labor';

/** Laws that are cited beside their predecessor, with the reported date on which each takes effect. */
export const LAW_EFFECTIVE_DATES: Partial<Record<Law, CalendarDate>> = { newCriminalProcedure: '2027-10-01' };

export interface LegalCitation {
  law: Law;
  articles: readonly string[];
}

export interface Period {
  unit: 'days' | 'months' | 'years';
  count: number;
}

export interface DeadlineRule {
  period: Period;
  citations: readonly LegalCitation[];
  /** Elapses before `period` starts. For a stay it is the longest that the law allows. */
  waitingPeriod?: Period & { kind: 'stay' | 'silence' };
  /** The opponent must be served within the period; filing is not enough. */
  requiresService?: boolean;
  /** A criminal period that runs from pronouncement gets no distance days. */
  excludesDistance?: boolean;
  /** Replaces both `period` and the distance days for a party with no domicile in Egypt. */
  abroadPeriod?: Period;
}

const createDayPeriod = (count: number): Period => ({ unit: 'days', count });
const createMonthPeriod = (count: number): Period => ({ unit: 'months', count });

function citeArticles(law: Law, ...articles: string[]): LegalCitation {
  return { law, articles };
}

function defineCivilRule(period: Period, ...articles: string[]): DeadlineRule {
  return { period, citations: [citeArticles('civilProcedure', ...articles)] };
}

function defineServiceRule(period: Period, ...articles: string[]): DeadlineRule {
  return { ...defineCivilRule(period, ...articles), requiresService: true };
}

const RULES = {
  civil_appeal: defineCivilRule(createDayPeriod(40), '227'),
  urgent_appeal: defineCivilRule(createDayPeriod(15), '227'),
  civil_cassation: defineCivilRule(createDayPeriod(60), '252'),
  cassation_defense: defineCivilRule(createDayPeriod(15), '258'),
  reconsideration: defineCivilRule(createDayPeriod(40), '242'),
  claim_service: defineServiceRule(createMonthPeriod(3), '70', '240'),
  strike_out_renewal: defineServiceRule(createDayPeriod(60), '82'),
  penal_stay_resumption: {
    ...defineServiceRule(createDayPeriod(15), '99'),
    waitingPeriod: { kind: 'stay', ...createMonthPeriod(1) },
  },
  agreed_stay_resumption: {
    ...defineServiceRule(createDayPeriod(8), '128'),
    waitingPeriod: { kind: 'stay', ...createMonthPeriod(3) },
  },
  proceedings_lapse: defineServiceRule(createMonthPeriod(6), '134'),
  proceedings_expiry: defineCivilRule({ unit: 'years', count: 2 }, '140'),
  petition_order_grievance: defineCivilRule(createDayPeriod(10), '197'),
  petition_order_execution: defineCivilRule(createDayPeriod(30), '200'),
  payment_order_service: defineServiceRule(createMonthPeriod(3), '205'),
  payment_order_grievance: defineCivilRule(createDayPeriod(10), '206'),
  payment_order_appeal: defineCivilRule(createDayPeriod(40), '206', '227'),
  misdemeanor_objection: {
    period: createDayPeriod(10),
    citations: [citeArticles('criminalProcedure', '398'), citeArticles('newCriminalProcedure', '380')],
  },
  misdemeanor_appeal: {
    period: createDayPeriod(10),
    citations: [
      citeArticles('criminalProcedure', '406', '407'),
      citeArticles('newCriminalProcedure', '389', '390'),
    ],
  },
  felony_appeal: {
    period: createDayPeriod(40),
    citations: [citeArticles('criminalProcedure', '419 مكرر 4'), citeArticles('newCriminalProcedure', '407')],
    excludesDistance: true,
  },
  criminal_cassation: {
    period: createDayPeriod(60),
    citations: [citeArticles('criminalCassation', '34')],
    excludesDistance: true,
  },
  admin_annulment: { period: createDayPeriod(60), citations: [citeArticles('stateCouncil', '24')] },
  admin_implied_rejection: {
    period: createDayPeriod(60),
    citations: [citeArticles('stateCouncil', '24')],
    waitingPeriod: { kind: 'silence', ...createDayPeriod(60) },
  },
  admin_appeal: { period: createDayPeriod(60), citations: [citeArticles('stateCouncil', '13')] },
  supreme_admin_appeal: { period: createDayPeriod(60), citations: [citeArticles('stateCouncil', '44')] },
  economic_appeal: { period: createDayPeriod(40), citations: [citeArticles('economicCourts', '10')] },
  family_appeal: {
    period: createDayPeriod(40),
    citations: [citeArticles('civilProcedure', '227'), citeArticles('familyProcedure', '61')],
    abroadPeriod: createDayPeriod(60),
  },
  obedience_objection: {
    period: createDayPeriod(30),
    citations: [citeArticles('personalStatus', '11 مكرر ثانيًا')],
  },
  labor_settlement: { period: createDayPeriod(10), citations: [citeArticles('labor', '149')] },
} satisfies Record<string, DeadlineRule>;

export type DeadlineRuleId = keyof typeof RULES;

export const DEADLINE_RULE_IDS = Object.keys(RULES) as DeadlineRuleId[];

export function getDeadlineRule(ruleId: DeadlineRuleId): DeadlineRule {
  if (!Object.hasOwn(RULES, ruleId)) throw new RangeError(`Unknown ruleId ${ruleId}`);
  return RULES[ruleId];
}

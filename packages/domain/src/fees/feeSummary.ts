import { fromPiastres, toPiastres } from './amounts';

/** In EGP. Expenses are apart: they change neither `paid` nor `remaining`. */
export interface FeeSummary {
  agreed: number;
  paid: number;
  /** Never negative. */
  remaining: number;
  /** The excess of `paid` over `agreed`; zero for a case that has no agreed amount yet. */
  overpaid: number;
  expenses: number;
}

/** Adds EGP amounts as integer piastres and returns EGP. */
export function sumAmounts(amounts: readonly number[]): number {
  return fromPiastres(amounts.reduce((piastres, amount) => piastres + toPiastres(amount), 0));
}

/** Summarizes one case. `agreed` is undefined while the case has no `fees` record. */
export function calculateFeeSummary(
  agreed: number | undefined,
  payments: readonly { amount: number }[],
  expenses: readonly { amount: number }[],
): FeeSummary {
  const paid = sumAmounts(payments.map(({ amount }) => amount));
  const balance = agreed === undefined ? 0 : sumAmounts([agreed, -paid]);
  return {
    agreed: agreed ?? 0,
    paid,
    remaining: Math.max(0, balance),
    overpaid: Math.max(0, -balance),
    expenses: sumAmounts(expenses.map(({ amount }) => amount)),
  };
}

/** Adds field by field, so one case's overpayment does not reduce another's remaining amount. */
export function sumFeeSummaries(summaries: readonly FeeSummary[]): FeeSummary {
  const sumField = (field: keyof FeeSummary): number =>
    sumAmounts(summaries.map((summary) => summary[field]));
  return {
    agreed: sumField('agreed'),
    paid: sumField('paid'),
    remaining: sumField('remaining'),
    overpaid: sumField('overpaid'),
    expenses: sumField('expenses'),
  };
}

/** Returns the settled part of `agreed`, rounded down so that 100 means that nothing remains. */
export function calculatePaidPercent({
  agreed,
  remaining,
}: Pick<FeeSummary, 'agreed' | 'remaining'>): number {
  if (agreed === 0) return 0;
  return Math.floor((100 * (toPiastres(agreed) - toPiastres(remaining))) / toPiastres(agreed));
}

import { fromPiastres, toPiastres, type FeeSummary, type RecordOf, type ResourceName } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { compareText, memoizeByIdentity } from '../../utils/collections';

export type EarningsTotals = Omit<FeeSummary, 'overpaid'>;

export interface GroupTotal {
  /** The key of the group: a `YYYY-MM` month or a client's id. */
  id: string;
  amount: number;
}

/** Running totals in integer piastres. */
interface Ledger {
  totals: EarningsTotals;
  /** Agreed minus paid. A settled case has no entry. */
  balancesByCaseId: Map<string, number>;
  /** Null after a change that affects the list. */
  clientDebts: readonly GroupTotal[] | null;
}

/** Calls `applyRecord` with `sign` -1 for the previous version of a changed record, and 1 for the next. */
function observeDeltas<Name extends ResourceName>(
  records: RecordCache,
  resource: Name,
  applyRecord: (record: RecordOf<Name>, sign: 1 | -1) => void,
): void {
  records.observeRecords(resource, (previous, next) => {
    if (previous !== undefined) applyRecord(previous, -1);
    if (next !== undefined) applyRecord(next, 1);
  });
}

/** Returns the new sum. A sum of zero is removed from `sums`. */
function addToSum(sums: Map<string, number>, key: string, piastres: number): number {
  const sum = (sums.get(key) ?? 0) + piastres;
  if (sum === 0) sums.delete(key);
  else sums.set(key, sum);
  return sum;
}

function toGroupTotals(sums: Map<string, number>): GroupTotal[] {
  return Array.from(sums, ([id, piastres]) => ({ id, amount: fromPiastres(piastres) }));
}

const getLedger = memoizeByIdentity((records: RecordCache): Ledger => {
  const totals = { agreed: 0, paid: 0, remaining: 0, expenses: 0 };
  const ledger: Ledger = { totals, balancesByCaseId: new Map(), clientDebts: null };

  function adjustBalance(caseId: string, piastres: number): void {
    const balance = addToSum(ledger.balancesByCaseId, caseId, piastres);
    totals.remaining += Math.max(0, balance) - Math.max(0, balance - piastres);
    ledger.clientDebts = null;
  }

  observeDeltas(records, 'fees', ({ caseId, agreed }, sign) => {
    const piastres = sign * toPiastres(agreed);
    totals.agreed += piastres;
    adjustBalance(caseId, piastres);
  });
  observeDeltas(records, 'payments', ({ caseId, amount }, sign) => {
    const piastres = sign * toPiastres(amount);
    totals.paid += piastres;
    adjustBalance(caseId, -piastres);
  });
  observeDeltas(records, 'expenses', ({ amount }, sign) => {
    totals.expenses += sign * toPiastres(amount);
  });
  records.observeRecords('cases', (previous, next) => {
    if (previous?.clientId !== next?.clientId) ledger.clientDebts = null;
  });
  return ledger;
});

const getPaymentSumsByMonth = memoizeByIdentity((records: RecordCache) => {
  const sums = new Map<string, number>();
  observeDeltas(records, 'payments', ({ date, amount }, sign) => {
    addToSum(sums, date.slice(0, 7), sign * toPiastres(amount));
  });
  return sums;
});

/** In EGP, over the visible cases. The first call reads each record once; a later call or change is O(1). */
export function getEarningsTotals(records: RecordCache): EarningsTotals {
  const { agreed, paid, remaining, expenses } = getLedger(records).totals;
  return {
    agreed: fromPiastres(agreed),
    paid: fromPiastres(paid),
    remaining: fromPiastres(remaining),
    expenses: fromPiastres(expenses),
  };
}

/** Maps each `YYYY-MM` month that has payments to their sum in EGP, latest month first. */
export function getPaymentsByMonth(records: RecordCache): Record<string, number> {
  const months = toGroupTotals(getPaymentSumsByMonth(records)).sort((first, second) =>
    compareText(second.id, first.id),
  );
  return Object.fromEntries(months.map(({ id, amount }) => [id, amount]));
}

/** Returns the clients who owe fees, largest amount first. The array is the same until a balance changes. */
export function listClientDebts(records: RecordCache): readonly GroupTotal[] {
  const ledger = getLedger(records);
  if (ledger.clientDebts === null) {
    const debtsByClientId = new Map<string, number>();
    for (const [caseId, balance] of ledger.balancesByCaseId) {
      const courtCase = records.getRecord('cases', caseId);
      if (courtCase !== undefined && balance > 0) addToSum(debtsByClientId, courtCase.clientId, balance);
    }
    ledger.clientDebts = toGroupTotals(debtsByClientId).sort(
      (first, second) => second.amount - first.amount || compareText(first.id, second.id),
    );
  }
  return ledger.clientDebts;
}

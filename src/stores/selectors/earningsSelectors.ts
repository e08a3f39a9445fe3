import { fromPiastres, toPiastres, type FeeSummary, type RecordOf, type ResourceName } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import { completeScan, visitInSteps, type Steps } from '../../utils/scan';
import { SortedList, type Comparator } from '../../utils/SortedList';
import { visitRecords } from './recordScans';

export type EarningsTotals = Omit<FeeSummary, 'overpaid'>;

export interface GroupTotal {
  /** The key of the group: a `YYYY-MM` month or a client's id. */
  id: string;
  amount: number;
}

/** Running totals in integer piastres. */
interface Ledger {
  totals: Omit<EarningsTotals, 'remaining'>;
  /** Null until the first read, so that a load adds nothing to it. */
  balances: CaseBalances | null;
  /** Each list is null after a change that affects it. */
  monthPayments: readonly GroupTotal[] | null;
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

class CaseBalances {
  /** Agreed minus paid. A settled case has no entry. */
  readonly balancesByCaseId = new Map<string, number>();
  /** The sum of the positive balances. */
  remaining = 0;

  adjustBalance(caseId: string, piastres: number): void {
    const balance = addToSum(this.balancesByCaseId, caseId, piastres);
    this.remaining += Math.max(0, balance) - Math.max(0, balance - piastres);
  }
}

/** The first call reads each record once, and each later change is O(1). */
export const getLedger = memoizeByIdentity((records: RecordCache): Ledger => {
  const totals = { agreed: 0, paid: 0, expenses: 0 };
  const ledger: Ledger = { totals, balances: null, monthPayments: null, clientDebts: null };

  observeDeltas(records, 'fees', ({ caseId, agreed }, sign) => {
    const piastres = sign * toPiastres(agreed);
    totals.agreed += piastres;
    ledger.balances?.adjustBalance(caseId, piastres);
    ledger.clientDebts = null;
  });
  observeDeltas(records, 'payments', ({ caseId, amount }, sign) => {
    const piastres = sign * toPiastres(amount);
    totals.paid += piastres;
    ledger.balances?.adjustBalance(caseId, -piastres);
    ledger.clientDebts = null;
    ledger.monthPayments = null;
  });
  observeDeltas(records, 'expenses', ({ amount }, sign) => {
    totals.expenses += sign * toPiastres(amount);
  });
  records.observeRecords('cases', (previous, next) => {
    if (previous?.clientId !== next?.clientId) ledger.clientDebts = null;
  });
  return ledger;
});

function* scanCaseBalances(records: RecordCache): Steps<CaseBalances> {
  const ledger = getLedger(records);
  if (ledger.balances === null) {
    const balances = new CaseBalances();
    yield* visitRecords(records, 'fees', ({ caseId, agreed }) =>
      balances.adjustBalance(caseId, toPiastres(agreed)),
    );
    yield* visitRecords(records, 'payments', ({ caseId, amount }) =>
      balances.adjustBalance(caseId, -toPiastres(amount)),
    );
    ledger.balances = balances;
  }
  return ledger.balances;
}

/** In EGP, over the visible cases. Only the first scan takes more than one step. */
export function* scanEarningsTotals(records: RecordCache): Steps<EarningsTotals> {
  const { remaining } = yield* scanCaseBalances(records);
  const { agreed, paid, expenses } = getLedger(records).totals;
  return {
    agreed: fromPiastres(agreed),
    paid: fromPiastres(paid),
    remaining: fromPiastres(remaining),
    expenses: fromPiastres(expenses),
  };
}

/** Like `scanEarningsTotals`, in one step. */
export function getEarningsTotals(records: RecordCache): EarningsTotals {
  return completeScan(scanEarningsTotals(records));
}

function* sortGroupTotals(
  sums: Map<string, number>,
  compareTotals: Comparator<GroupTotal>,
): Steps<readonly GroupTotal[]> {
  const list = new SortedList(compareTotals);
  yield* visitInSteps(sums, ([id, piastres]) =>
    list.replaceItem(undefined, { id, amount: fromPiastres(piastres) }),
  );
  return yield* list.scanItems();
}

/** Returns the months that have payments, latest first. The array is the same until a payment changes. */
export function* scanMonthPayments(records: RecordCache): Steps<readonly GroupTotal[]> {
  const ledger = getLedger(records);
  if (ledger.monthPayments === null) {
    const sumsByMonth = new Map<string, number>();
    yield* visitRecords(records, 'payments', ({ date, amount }) =>
      addToSum(sumsByMonth, date.slice(0, 7), toPiastres(amount)),
    );
    ledger.monthPayments = yield* sortGroupTotals(sumsByMonth, (first, second) =>
      compareText(second.id, first.id),
    );
  }
  return ledger.monthPayments;
}

/** Returns the clients who owe fees, largest amount first. The array is the same until a balance changes. */
export function* scanClientDebts(records: RecordCache): Steps<readonly GroupTotal[]> {
  const ledger = getLedger(records);
  if (ledger.clientDebts === null) {
    const { balancesByCaseId } = yield* scanCaseBalances(records);
    const debtsByClientId = new Map<string, number>();
    yield* visitInSteps(balancesByCaseId, ([caseId, balance]) => {
      const courtCase = records.getRecord('cases', caseId);
      if (courtCase !== undefined && balance > 0) addToSum(debtsByClientId, courtCase.clientId, balance);
    });
    ledger.clientDebts = yield* sortGroupTotals(
      debtsByClientId,
      (first, second) => second.amount - first.amount || compareText(first.id, second.id),
    );
  }
  return ledger.clientDebts;
}

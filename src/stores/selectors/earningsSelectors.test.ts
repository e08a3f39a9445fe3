import { sumAmounts, sumFeeSummaries } from '@dosseh/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { RecordCache } from '../../services/records/recordCache';
import { completeScan } from '../../utils/scan';
import { getEarningsTotals, scanClientDebts, scanMonthPayments } from './earningsSelectors';
import { getCaseFeeSummary } from './feeSelectors';

const listMonthPayments = (records) => completeScan(scanMonthPayments(records));
const listClientDebts = (records) => completeScan(scanClientDebts(records));

let records;

function setRecord(resource, id, fields = {}) {
  records.setRecord(resource, id, { id, deletedAt: null, ...fields });
}

function setFee(caseId, agreed) {
  setRecord('fees', caseId, { caseId, agreed });
}

function setPayment(id, caseId, amount, date = '2027-01-10') {
  setRecord('payments', id, { caseId, amount, date });
}

function resetRecords() {
  records = new RecordCache();
  setRecord('clients', 'client1');
  setRecord('clients', 'client2');
  setRecord('cases', 'case1', { clientId: 'client1' });
  setRecord('cases', 'case2', { clientId: 'client1' });
  setRecord('cases', 'case3', { clientId: 'client2' });
}

beforeEach(resetRecords);

describe('getEarningsTotals', () => {
  it("does not subtract one case's overpayment from another's remaining amount", () => {
    setFee('case1', 1000);
    setFee('case2', 2000);
    setPayment('payment1', 'case1', 1500);
    expect(getEarningsTotals(records)).toEqual({ agreed: 3000, paid: 1500, remaining: 2000, expenses: 0 });
  });

  it('leaves out a case that was deleted before the first call', () => {
    setFee('case1', 1000);
    setRecord('cases', 'case1', { clientId: 'client1', deletedAt: 1 });
    expect(getEarningsTotals(records).remaining).toBe(0);
  });

  it('reads no unchanged payment after the first call', () => {
    setPayment('payment1', 'case1', 0.1);
    getEarningsTotals(records);
    const readAmount = vi.fn(() => 0.1);
    Object.defineProperty(records.getRecord('payments', 'payment1'), 'amount', { get: readAmount });

    setPayment('payment2', 'case1', 0.2);

    expect(getEarningsTotals(records).paid).toBe(0.3);
    expect(readAmount).not.toHaveBeenCalled();
  });

  it('equals a full recalculation after each edit, deletion, restoration and removal', () => {
    const operationArbitrary = fc.record({
      resource: fc.constantFrom('clients', 'cases', 'fees', 'payments', 'expenses'),
      entryId: fc.constantFrom('entry1', 'entry2', 'entry3', 'entry4'),
      clientId: fc.constantFrom('client1', 'client2'),
      caseId: fc.constantFrom('case1', 'case2', 'case3'),
      amount: fc.integer({ min: 1, max: 500 }).map((piastres) => piastres / 100),
      action: fc.constantFrom('write', 'write', 'write', 'delete', 'remove'),
    });
    const property = fc.property(fc.array(operationArbitrary, { minLength: 40 }), (operations) => {
      resetRecords();
      for (const { resource, entryId, clientId, caseId, amount, action } of operations) {
        const id = { clients: clientId, cases: caseId, fees: caseId }[resource] ?? entryId;
        const fields = { clientId, caseId, amount, agreed: amount, date: '2027-01-10' };
        if (action === 'remove') records.setRecord(resource, id, undefined);
        else setRecord(resource, id, { ...fields, deletedAt: action === 'delete' ? 1 : null });

        const summaries = records
          .listRecords('cases')
          .map((courtCase) => getCaseFeeSummary(records, courtCase.id));
        const { overpaid, ...expected } = sumFeeSummaries(summaries);
        expect(getEarningsTotals(records)).toEqual(expected);
        expect(sumAmounts(listMonthPayments(records).map((month) => month.amount))).toBe(expected.paid);
        expect(sumAmounts(listClientDebts(records).map((debt) => debt.amount))).toBe(expected.remaining);
      }
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('scanMonthPayments', () => {
  it('sums each month, latest first', () => {
    setPayment('payment1', 'case1', 100, '2026-12-31');
    setPayment('payment2', 'case2', 200, '2027-01-01');
    setPayment('payment3', 'case3', 300, '2027-01-31');
    expect(listMonthPayments(records)).toEqual([
      { id: '2027-01', amount: 500 },
      { id: '2026-12', amount: 100 },
    ]);
  });

  it('moves a payment whose date is corrected', () => {
    setPayment('payment1', 'case1', 100, '2026-12-31');
    listMonthPayments(records);
    setPayment('payment1', 'case1', 100, '2027-01-01');
    expect(listMonthPayments(records)).toEqual([{ id: '2027-01', amount: 100 }]);
  });
});

describe('scanClientDebts', () => {
  it("sorts by amount owed and ignores a client's overpaid case", () => {
    setFee('case1', 1000);
    setFee('case2', 2000);
    setFee('case3', 2500);
    setPayment('payment1', 'case1', 1500);
    expect(listClientDebts(records)).toEqual([
      { id: 'client2', amount: 2500 },
      { id: 'client1', amount: 2000 },
    ]);
  });

  it('moves the debt of a case whose client changes', () => {
    setFee('case1', 1000);
    listClientDebts(records);
    setRecord('cases', 'case1', { clientId: 'client2' });
    expect(listClientDebts(records)).toEqual([{ id: 'client2', amount: 1000 }]);
  });
});

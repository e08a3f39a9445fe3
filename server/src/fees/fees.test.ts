import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { getEarningsTotals } from '../../../src/stores/selectors/earningsSelectors';
import { TestReplica } from '../../../tests/support/TestReplica';
import { startTestServer } from '../../../tests/support/testServer';

const VALID_FIELDS = {
  fees: { agreed: 10_000 },
  payments: { date: '2027-01-10', amount: 3000 },
  expenses: { date: '2027-01-10', amount: 750 },
};
const RESOURCES = Object.keys(VALID_FIELDS);

const server = await startTestServer();
let owner;
let caseId;

beforeEach(async () => {
  owner = await server.createOwner();
  caseId = (await owner.createCase()).id;
});
afterAll(server.close);

function postFeeRecord(caller, resource, fields = {}) {
  const id = resource === 'fees' ? caseId : undefined;
  return caller.postRecord(resource, { caseId, ...VALID_FIELDS[resource], ...fields }, id);
}

describe('validation', () => {
  it.each([
    ['fees', 'agreed', -1, 'negative_amount'],
    ['fees', 'agreed', 0.001, 'too_many_decimals'],
    ['payments', 'amount', -100, 'negative_amount'],
    ['payments', 'amount', 0, 'zero_amount'],
    ['payments', 'amount', 10.005, 'too_many_decimals'],
    ['payments', 'amount', 1e9, 'amount_too_large'],
    ['payments', 'amount', '100', 'invalid'],
    ['payments', 'date', '2027-02-30', 'invalid_date'],
    ['expenses', 'amount', -0.01, 'negative_amount'],
    ['expenses', 'date', '2027-02-29', 'invalid_date'],
  ])('rejects %s with %s %j', async (resource, field, value, code) => {
    const response = await postFeeRecord(owner, resource, { [field]: value });
    expect(response).toMatchObject({ status: 422, body: { errors: [{ field, code }] } });
  });

  it("rejects a fee whose id is not the case's id", async () => {
    const response = await owner.postRecord('fees', { caseId, agreed: 100 });
    expect(response).toMatchObject({ status: 422, body: { errors: [{ field: 'id' }] } });
  });

  it.each([0.01, 2500.5, 999_999_999.99])('stores the amount %d exactly', async (amount) => {
    const { body } = await postFeeRecord(owner, 'payments', { amount });
    expect((await owner.getRecord('payments', body.id)).body).toMatchObject({ amount, date: '2027-01-10' });
  });
});

describe.each(RESOURCES)('access to %s', (resource) => {
  it.each([
    ['a secretary without canSeeFees', 'secretary', false],
    ['an unassigned lawyer with canSeeFees', 'lawyer', true],
  ])('is denied to %s', async (_description, role, canSeeFees) => {
    const member = await server.addMember(owner, role, { canSeeFees });
    const { body } = await postFeeRecord(owner, resource);

    expect((await member.getRecord(resource, body.id)).status).toBe(403);
    expect((await postFeeRecord(member, resource)).status).toBe(403);
    expect((await member.pullPage()).records[resource]).toBeUndefined();
  });

  it('is granted to a secretary with canSeeFees', async () => {
    const secretary = await server.addMember(owner, 'secretary', { canSeeFees: true });
    expect((await postFeeRecord(secretary, resource)).status).toBe(201);
  });
});

describe('sync', () => {
  it('stores one payment when the push response is lost and the push is retried', async () => {
    const device = await TestReplica.open(owner);
    await device.saveRecord('payments', { caseId, ...VALID_FIELDS.payments });

    await device.runSyncLosingResponse('/sync/push');
    await device.runSync();

    expect(await owner.listRecords('payments')).toHaveLength(1);
    expect(getEarningsTotals(device.records).paid).toBe(3000);
  });

  it('stores one agreed amount when two offline devices each enter one', async () => {
    const [first, second] = [await TestReplica.open(owner), await TestReplica.open(owner)];
    await first.saveRecord('fees', { caseId, agreed: 8000 }, caseId);
    await second.saveRecord('fees', { caseId, agreed: 9000 }, caseId);

    for (const device of [first, second, first]) await device.runSync();

    const fees = await owner.listRecords('fees');
    expect(fees).toHaveLength(1);
    for (const device of [first, second])
      expect(getEarningsTotals(device.records).agreed).toBe(fees[0].agreed);
  });
});

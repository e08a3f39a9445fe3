import { createDeadlineTerms, fromCairoTime } from '@dosseh/domain';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { TestReplica } from '../../tests/support/TestReplica';
import { startTestServer } from '../../tests/support/testServer';
import { listAcceptedDeadlines, planDeadlineEdits, planTriggerDateEdits } from './deadlineEdits';

const TERMS = createDeadlineTerms('civil_appeal', '2027-01-10');
const server = await startTestServer();
let owner;
let hearing;
let first;
let second;

beforeEach(async () => {
  owner = await server.createOwner();
  const { id: caseId } = await owner.createCase();
  hearing = await owner.createRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-10', '09:00') });
  first = await TestReplica.open(owner);
  second = await TestReplica.open(await server.addMember(owner, 'secretary'));
});
afterAll(server.close);

function acceptProposals(device, accepted, originals = listAcceptedDeadlines(device.records, hearing)) {
  return device.saveEdits(planDeadlineEdits(device.records, { hearing, originals, accepted, now: 1 }));
}

async function syncAndListDeadlines() {
  for (const device of [first, second, first]) await device.runSync();
  return owner.listRecords('deadlines');
}

it('creates one record when two offline devices accept the same proposal', async () => {
  await acceptProposals(first, [TERMS]);
  await acceptProposals(second, [TERMS]);
  expect(await syncAndListDeadlines()).toHaveLength(1);
});

it("keeps one device's override when another accepts the plain proposal later", async () => {
  await acceptProposals(first, [{ ...TERMS, overrideDate: '2027-02-15' }]);
  second.services.clock.setTime(second.services.clock.getTime() + 60_000);
  await acceptProposals(second, [TERMS]);
  expect(await syncAndListDeadlines()).toMatchObject([{ overrideDate: '2027-02-15' }]);
});

it('restores a declined deadline with the terms that were accepted last', async () => {
  await acceptProposals(first, [{ ...TERMS, distanceDays: 60 }]);
  await acceptProposals(first, []);
  expect(await syncAndListDeadlines()).toEqual([]);
  await acceptProposals(first, [TERMS]);
  expect(await syncAndListDeadlines()).toMatchObject([TERMS]);
});

it('keeps a deadline that arrived after the form opened', async () => {
  await acceptProposals(second, [TERMS]);
  await syncAndListDeadlines();
  await acceptProposals(first, [], []);
  expect(await syncAndListDeadlines()).toHaveLength(1);
});

it.each([
  ['2027-01-10', '2027-01-03'],
  ['2027-01-20', '2027-01-20'],
])(
  'turns the trigger date %s into %s when the hearing is corrected to 3 January',
  async (triggerDate, expected) => {
    await acceptProposals(first, [{ ...TERMS, triggerDate }]);
    await first.saveEdits(planTriggerDateEdits(first.records, hearing, '2027-01-03'));
    expect(await syncAndListDeadlines()).toMatchObject([{ triggerDate: expected }]);
  },
);

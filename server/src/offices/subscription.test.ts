import { fromCairoTime } from '@dosseh/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { spawnEntryPoint, waitForExit } from '../../../tests/support/serverProcess';
import { TestReplica } from '../../../tests/support/TestReplica';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
let owner;

const runAdmin = (...args) =>
  waitForExit(spawnEntryPoint('server/src/admin.ts', args, { DATABASE_URL: server.databaseUrl }));
const setSubscription = (officeId, date) =>
  runAdmin('set-subscription', '--office-id', officeId, '--until', date);

beforeEach(async () => {
  server.clock.setTime(fromCairoTime('2027-06-30', '23:58'));
  owner = await server.createOwner();
});
afterAll(server.close);

it('a subscription ends at midnight in Cairo', async () => {
  await server.updateOffice(owner, { subscriptionUntil: '2027-06-30' });
  expect((await owner.postRecord('clients', { name: 'س' })).status).toBe(201);
  server.clock.setTime(fromCairoTime('2027-07-01', '00:00'));
  expect((await owner.postRecord('clients', { name: 'س' })).status).toBe(402);
});

describe('set-subscription', () => {
  it('delivers the date to a device, which then pushes its queued change', async () => {
    await server.updateOffice(owner, { subscriptionUntil: '2027-06-29' });
    const device = await TestReplica.open(owner);
    await device.saveRecord('clients', { name: 'طارق' });
    await device.runSync();
    expect(await owner.listRecords('clients')).toEqual([]);

    expect((await setSubscription(owner.officeId, '2028-06-30')).exitCode).toBe(0);
    await device.runSync();
    expect(device.replica.confirmed.checkpoint.office.subscriptionUntil).toBe('2028-06-30');
    expect(await owner.listRecords('clients')).toMatchObject([{ name: 'طارق' }]);
  });

  it('refuses a date that does not exist', async () => {
    expect(await setSubscription(owner.officeId, '2028-02-30')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('YYYY-MM-DD'),
    });
  });

  it('refuses an unknown office', async () => {
    const officeId = crypto.randomUUID();
    expect(await setSubscription(officeId, '2028-06-30')).toMatchObject({
      exitCode: 1,
      stderr: `No office has the id ${officeId}\n`,
    });
  });
});

it('list-offices prints one row per office, without the control characters of its name', async () => {
  await server.updateOffice(owner, { name: 'مكتب\nالعدل', subscriptionUntil: '2027-12-31' });
  expect((await runAdmin('list-offices')).stdout.split('\n')).toContain(
    `${owner.officeId}\t2027-12-31\t${owner.mobile}\tمكتب العدل`,
  );
});

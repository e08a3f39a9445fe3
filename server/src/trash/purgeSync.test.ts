import { DAY_MS, getFollowingHearingId } from '@dosseh/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { planResultEdits } from '../../../src/stores/hearingEdits';
import { TestReplica } from '../../../tests/support/TestReplica';
import { startTestServer } from '../../../tests/support/testServer';
import { advanceDays, deleteAndPurge } from '../../../tests/support/trash';

const server = await startTestServer();
let owner;
let caseId;
let clientId;
let hearing;
let device;

beforeEach(async () => {
  owner = await server.createOwner();
  ({ id: caseId, clientId } = await owner.createCase());
  hearing = await owner.createRecord('hearings', { caseId, dateTime: DAY_MS });
  device = await TestReplica.open(owner);
});
afterAll(server.close);

const listStoredIds = (resource) =>
  [...device.records.getStoredRecords(resource).values()].map(({ id }) => id);
const listRejectionCodes = () =>
  device.replica.queue.rejections.listItems().map(({ problem }) => problem.code);

describe('a phone that was offline during a purge', () => {
  it('drops the purged client with every descendant', async () => {
    await deleteAndPurge(owner, 'clients', clientId);
    await device.runSync();
    await device.restartApp();
    expect(['clients', 'cases', 'hearings'].flatMap(listStoredIds)).toEqual([]);
  });

  it('keeps the hearings of a case that had moved away from the purged client', async () => {
    const otherClient = await owner.createRecord('clients', { name: 'هدى' });
    await owner.patchRecord('cases', caseId, { clientId: otherClient.id });
    await deleteAndPurge(owner, 'clients', clientId);
    await device.runSync();
    expect(device.records.getRecord('hearings', hearing.id)).toBeDefined();
    await device.restartApp();
    expect(device.records.getRecord('hearings', hearing.id)).toBeDefined();
  });

  it('does not revive a client by an edit that holds every required field', async () => {
    await deleteAndPurge(owner, 'clients', clientId);
    device.services.clock.advanceTime(31 * DAY_MS);
    await device.saveRecord('clients', { name: 'اسم مصحح' }, clientId);
    await device.runSync();
    expect(await owner.listRecords('clients')).toEqual([]);
    expect(listStoredIds('clients')).toEqual([]);
    expect(listRejectionCodes()).toEqual(['record_purged']);
  });

  it('does not revive a record by replaying its creation', async () => {
    const id = await device.saveRecord('clients', { name: 'هدى' });
    await device.runSyncLosingResponse('/sync/push');
    await deleteAndPurge(owner, 'clients', id);
    await device.runSync();
    expect(listStoredIds('clients')).toEqual([clientId]);
    expect(listRejectionCodes()).toEqual([]);
  });
});

describe('a purged following hearing', () => {
  const enterNextDate = () =>
    device.saveEdits(planResultEdits(device.records, hearing, { nextDate: 9 * DAY_MS }, 0));
  const getFollowingHearing = () => owner.getRecord('hearings', getFollowingHearingId(hearing.id));

  async function purgeFollowingHearing() {
    await advanceDays(server, 1);
    await owner.patchRecord('hearings', hearing.id, { nextDate: 5 * DAY_MS });
    await owner.patchRecord('hearings', hearing.id, { nextDate: null });
    await advanceDays(server, 30);
  }

  it('is created again by a next date entered after the purge', async () => {
    await purgeFollowingHearing();
    await device.runSync();
    await enterNextDate();
    await device.runSync();
    expect((await getFollowingHearing()).body.dateTime).toBe(9 * DAY_MS);
  });

  it('is created again by a next date entered offline while it was in the trash', async () => {
    await purgeFollowingHearing();
    device.services.clock.advanceTime(10 * DAY_MS);
    await enterNextDate();
    await device.runSync();
    expect(device.records.getRecord('hearings', getFollowingHearingId(hearing.id)).dateTime).toBe(9 * DAY_MS);
  });

  it('is not revived by a next date entered before its deletion', async () => {
    await enterNextDate();
    await purgeFollowingHearing();
    await device.runSync();
    expect((await getFollowingHearing()).status).toBe(404);
  });
});

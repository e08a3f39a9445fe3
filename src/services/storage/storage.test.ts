import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { TestReplica } from '../../../tests/support/TestReplica';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer('memory');
let owner;
let device;
let fileStore;

beforeEach(async () => {
  owner = await server.createOwner();
  await owner.createRecord('clients', { name: 'confirmed' });
  device = await TestReplica.open(owner);
  fileStore = device.services.fileStore;
});
afterAll(server.close);

const listClientNames = () =>
  device.records
    .listRecords('clients')
    .map(({ name }) => name)
    .sort();
const listPaths = (directory) =>
  [...fileStore.files.keys()].filter((path) => path.includes(`/${directory}/`));

function damageFile(path) {
  fileStore.files.get(path)[20] ^= 1;
}

describe('the local copy', () => {
  it('opens after a start at which the phone was locked', async () => {
    await device.saveRecord('clients', { name: 'queued' });
    device.services.secureStore.isLocked = true;
    await expect(device.restartApp()).rejects.toThrow('locked');
    device.services.secureStore.isLocked = false;
    await device.restartApp();
    expect(listClientNames()).toEqual(['confirmed', 'queued']);
  });

  it('keeps the earlier changes when the disk is full during a save', async () => {
    await device.saveRecord('clients', { name: 'queued' });
    fileStore.isDiskFull = true;
    await expect(device.saveRecord('clients', { name: 'failed' })).rejects.toThrow('ENOSPC');
    await device.restartApp();
    expect(listClientNames()).toEqual(['confirmed', 'queued']);
    expect(device.replica.queue.damagedSaveCount).toBe(0);
  });

  it('runs a full pull after a damaged segment and keeps the queue', async () => {
    await device.saveRecord('clients', { name: 'queued' });
    damageFile(listPaths('segments')[0]);
    await device.restartApp();
    await device.runSync();
    expect(listClientNames()).toEqual(['confirmed', 'queued']);
  });

  it('reports a damaged save and keeps the other saves', async () => {
    await device.saveRecord('clients', { name: 'damaged' });
    await device.saveRecord('clients', { name: 'queued' });
    damageFile(listPaths('queue')[0]);
    await device.restartApp();
    expect([device.replica.queue.damagedSaveCount, listClientNames()]).toEqual([1, ['confirmed', 'queued']]);
  });

  it('runs a full pull to replace a copy that an earlier release stored', async () => {
    const { confirmed } = device.replica;
    const [{ id }] = device.records.listRecords('clients');
    confirmed.checkpoint = { ...confirmed.checkpoint, schemaKey: 'earlier' };
    await confirmed.dropRecord({ resource: 'clients', id });
    await device.restartApp();
    await device.runSync();
    expect(listClientNames()).toEqual(['confirmed']);
  });

  it('compacts a resource of more than 2,000 records into several segments', async () => {
    const [client] = device.records.listRecords('clients');
    for (let index = 0; index < 4000; index += 1)
      device.records.setRecord('clients', String(index), { ...client, id: String(index) });
    await device.replica.confirmed.compactSegments();
    await device.restartApp();
    // Three segments of records, and the one that ends the compaction.
    expect([listPaths('segments').length, device.records.countRecords('clients')]).toEqual([4, 4001]);
  });

  it('compacts its segments without losing a record', async () => {
    for (let index = 0; index < 110; index += 1) {
      await device.saveRecord('clients', { name: `client ${index}` });
      await device.runSync();
    }
    await device.restartApp();
    expect(listPaths('segments').length).toBeLessThan(50);
    expect(listClientNames()).toHaveLength(111);
  });
});

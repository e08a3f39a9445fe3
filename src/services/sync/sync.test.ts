import { DAY_MS, fromCairoTime } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { TestReplica } from '../../../tests/support/TestReplica';
import { startTestServer } from '../../../tests/support/testServer';
import { planResultEdits } from '../../stores/hearingEdits';

const server = await startTestServer();
let owner;
let courtCase;
let device;

beforeEach(async () => {
  owner = await server.createOwner();
  courtCase = await owner.createCase();
  device = await TestReplica.open(owner);
});
afterAll(server.close);

const getServerCase = async () => (await owner.getRecord('cases', courtCase.id)).body;

describe('pushing', () => {
  it('stores one record when the response is lost and the push is sent again', async () => {
    await device.saveRecord('notes', { caseId: courtCase.id, text: 'س' });
    await device.runSyncLosingResponse('/sync/push');
    await device.runSync();
    expect(await owner.listRecords('notes')).toHaveLength(1);
    expect(device.replica.queue.saveCount).toBe(0);
  });

  it('keeps an edit made while the earlier value is being pushed', async () => {
    await device.saveRecord('cases', { circuit: '1' }, courtCase.id);
    device.services.deviceStatus.interceptRequest = async (_config, sendRequest) => {
      device.services.deviceStatus.interceptRequest = undefined;
      await device.saveRecord('cases', { circuit: '2' }, courtCase.id);
      return sendRequest();
    };
    await device.runSync();
    expect(device.records.getRecord('cases', courtCase.id).circuit).toBe('2');
    await device.runSync();
    expect((await getServerCase()).circuit).toBe('2');
  });

  it('updates no record when the server confirms what the device shows', async () => {
    await device.saveRecord('clients', { name: 'طارق' }, courtCase.clientId);
    const { revision } = device.records;
    await device.runSync();
    expect([device.replica.queue.saveCount, device.records.revision]).toEqual([0, revision]);
  });

  it('saves 49 of 50 changes and keeps the text of the invalid one across a restart', async () => {
    for (let index = 0; index < 50; index += 1) {
      await device.saveRecord('notes', {
        caseId: index === 20 ? randomUUID() : courtCase.id,
        text: `note ${index}`,
      });
    }
    await device.runSync();
    await device.restartApp();
    expect(await owner.listRecords('notes')).toHaveLength(49);
    expect(device.replica.queue.rejections.listItems()).toMatchObject([
      { change: { fields: { text: 'note 20' } } },
    ]);
  });

  it('splits a queue that exceeds one request', async () => {
    await device.saveEdits(
      Array.from({ length: 600 }, () => ({ resource: 'clients', id: randomUUID(), fields: { name: 'س' } })),
    );
    await device.runSync();
    expect(await owner.listRecords('clients')).toHaveLength(601);
  });

  it('keeps a change visible until a pull has confirmed it', async () => {
    const id = await device.saveRecord('clients', { name: 'س' });
    await device.runSyncLosingResponse('/sync/pull');
    await device.restartApp();
    expect(device.records.getRecord('clients', id)).toBeDefined();
  });

  it("keeps the queue when a captive portal answers in the server's place", async () => {
    await device.saveRecord('clients', { name: 'س' });
    device.services.deviceStatus.interceptRequest = async (config) => ({
      status: 200,
      data: '<html>',
      headers: {},
      config,
    });
    await expect(device.runSync()).rejects.toMatchObject({ name: 'ConnectionError' });
    expect(device.replica.queue.listUnsentChanges()).toHaveLength(1);
  });

  it('holds changes while the subscription is expired and sends them after renewal', async () => {
    await device.saveRecord('cases', { circuit: '7' }, courtCase.id);
    await server.updateOffice(owner, { subscriptionUntil: '2020-01-01' });
    await device.runSync();
    await server.updateOffice(owner, { subscriptionUntil: '2099-01-01' });
    await device.runSync();
    expect((await getServerCase()).circuit).toBe('7');
  });

  it('lets an edit win on a device whose clock is a year behind', async () => {
    device.services.clock.advanceTime(-365 * DAY_MS);
    await device.saveRecord('cases', { caseNumber: '9' }, courtCase.id);
    await device.runSync();
    expect((await getServerCase()).caseNumber).toBe('9');
  });
});

describe('concurrent edits', () => {
  it("keep a record deleted, with a colleague's edit there once it is restored", async () => {
    await device.saveRecord('cases', { deletedAt: 1 }, courtCase.id);
    await owner.patchRecord('cases', courtCase.id, { circuit: '5' });
    await device.runSync();
    expect(device.records.getRecord('cases', courtCase.id)).toBeUndefined();
    await device.saveRecord('cases', { deletedAt: null }, courtCase.id);
    expect(device.records.getRecord('cases', courtCase.id).circuit).toBe('5');
  });

  it('create one following hearing when two members enter the next date offline', async () => {
    const dateTime = fromCairoTime('2027-01-14', '09:00');
    const hearing = await owner.createRecord('hearings', { caseId: courtCase.id, dateTime });
    const devices = [
      await TestReplica.open(owner),
      await TestReplica.open(await server.addMember(owner, 'secretary')),
    ];
    for (const [index, replica] of devices.entries()) {
      await replica.saveEdits(
        planResultEdits(replica.records, hearing, { nextDate: dateTime + (7 + index) * DAY_MS }, 0),
      );
    }
    for (const replica of devices) await replica.runSync();
    expect(await owner.listRecords('hearings')).toHaveLength(2);
  });
});

describe('losing access', () => {
  it("drops an unassigned case with its children, and keeps the lawyer's unsent text", async () => {
    const lawyer = await server.addMember(owner, 'lawyer');
    const { id: caseId } = await lawyer.createCase();
    await lawyer.createRecord('hearings', { caseId, dateTime: 1 });
    const lawyerDevice = await TestReplica.open(lawyer);
    await lawyerDevice.saveRecord('notes', { caseId, text: 'unsent' });
    await owner.patchRecord('cases', caseId, { assignedUids: [] });
    await lawyerDevice.runSync();
    await lawyerDevice.restartApp();
    expect(
      ['cases', 'hearings', 'notes'].map((name) => lawyerDevice.records.getStoredRecords(name).size),
    ).toEqual([0, 0, 0]);
    expect(lawyerDevice.replica.queue.rejections.listItems()).toMatchObject([
      { change: { fields: { text: 'unsent' } } },
    ]);
  });

  it('replaces the copy when a flag is withdrawn', async () => {
    const secretary = await server.addMember(owner, 'secretary', { canSeeNotes: true });
    await owner.createRecord('notes', { caseId: courtCase.id, text: 'س' });
    const secretaryDevice = await TestReplica.open(secretary);
    await server.runSql('UPDATE members SET canSeeNotes = FALSE WHERE uid = ?', [secretary.uid]);
    await secretaryDevice.runSync();
    expect(secretaryDevice.records.listRecords('notes')).toEqual([]);
    await secretaryDevice.restartApp();
    expect(['cases', 'notes'].map((name) => secretaryDevice.records.listRecords(name).length)).toEqual([
      1, 0,
    ]);
  });
});

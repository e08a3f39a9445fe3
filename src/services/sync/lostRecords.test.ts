import { MINUTE_MS } from '@dosseh/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { uploadDocument } from '../../../tests/support/documents';
import { backUpOffice } from '../../../tests/support/officeBackup';
import { TestReplica } from '../../../tests/support/TestReplica';
import { startTestServer } from '../../../tests/support/testServer';
import { resendLostRecords } from './resendLostRecords';

const server = await startTestServer();
let owner;
let courtCase;
let hearing;
let device;
let restoreOffice;

beforeEach(async () => {
  owner = await server.createOwner();
  courtCase = await owner.createCase();
  hearing = await owner.createRecord('hearings', { caseId: courtCase.id, dateTime: 1 });
  device = await TestReplica.open(owner);
  restoreOffice = await backUpOffice(owner);
});
afterAll(server.close);

const listLostRecords = ({ replica } = device) => replica.lostRecords.listRecords();
const getServerHearing = async () => (await owner.getRecord('hearings', hearing.id)).body;

async function syncAcrossRestore(syncedDevice = device) {
  await syncedDevice.runSync();
  await restoreOffice();
  await syncedDevice.runSync();
}

async function resendAll(sender = device) {
  await resendLostRecords(sender.replica);
  await sender.runSync();
}

describe('after a restore from backup', () => {
  it('nothing is offered when the backup holds everything', async () => {
    await device.saveRecord('hearings', { result: 'queued' }, hearing.id);
    await restoreOffice();
    await device.runSync();
    expect(listLostRecords()).toEqual([]);
  });

  it('the offer survives a restart, and one action resends parents before children', async () => {
    const { id: caseId } = await owner.createCase();
    const payment = await owner.createRecord('payments', { caseId, amount: 250.5, date: '2027-01-05' });
    await syncAcrossRestore();
    await device.restartApp();
    expect(listLostRecords().map(({ resource }) => resource)).toEqual(['clients', 'cases', 'payments']);
    await resendAll();
    expect(await owner.listRecords('payments')).toMatchObject([{ id: payment.id, caseId, amount: 250.5 }]);
    expect(listLostRecords()).toEqual([]);
  });

  it("a hearing's reverted result is resent", async () => {
    await device.saveRecord('hearings', { result: 'before the restore' }, hearing.id);
    await syncAcrossRestore();
    await resendAll();
    expect((await getServerHearing()).result).toBe('before the restore');
  });

  it('a resent value does not overwrite an edit made after the restore', async () => {
    await device.saveRecord('hearings', { result: 'before the restore' }, hearing.id);
    await syncAcrossRestore();
    server.clock.advanceTime(MINUTE_MS);
    await owner.patchRecord('hearings', hearing.id, { result: 'after the restore' });
    await resendAll();
    expect((await getServerHearing()).result).toBe('after the restore');
  });

  it('an acknowledged change that no pull had confirmed is pushed again', async () => {
    await device.saveRecord('hearings', { result: 'acknowledged' }, hearing.id);
    await device.runSyncLosingResponse('/sync/pull');
    await restoreOffice();
    await device.runSync();
    await device.runSync();
    expect((await getServerHearing()).result).toBe('acknowledged');
  });

  it('a queued change that was refused for lack of its parent is resent with it', async () => {
    const { id: caseId } = await owner.createCase();
    await device.runSync();
    await device.saveRecord('notes', { caseId, text: 'queued' });
    await restoreOffice();
    await device.runSync();
    await resendAll();
    expect(await owner.listRecords('notes')).toMatchObject([{ text: 'queued' }]);
    expect(device.replica.queue.rejections.size).toBe(0);
  });

  it('a document stays listed as one that cannot be resent', async () => {
    await uploadDocument(owner, { clientId: courtCase.clientId, title: 'lost' });
    await syncAcrossRestore();
    await resendAll();
    expect(listLostRecords()).toMatchObject([{ fields: { title: 'lost' }, canResend: false }]);
  });

  it("a client's message is not resent in the office's name", async () => {
    await owner.createRecord('messages', { clientId: courtCase.clientId, text: 'lost' });
    await server.runSql("UPDATE messages SET senderRole = 'client' WHERE officeId = ?", [owner.officeId]);
    await syncAcrossRestore();
    await resendAll();
    expect(listLostRecords()).toMatchObject([{ fields: { text: 'lost' }, canResend: false }]);
    expect(await owner.listRecords('messages')).toEqual([]);
  });

  it("a secretary resends a case's status without the assignment that only the owner may change", async () => {
    const secretaryDevice = await TestReplica.open(await server.addMember(owner, 'secretary'));
    await owner.patchRecord('cases', courtCase.id, { status: 'closed', assignedUids: [owner.uid] });
    await syncAcrossRestore(secretaryDevice);
    await resendAll(secretaryDevice);
    expect((await owner.getRecord('cases', courtCase.id)).body.status).toBe('closed');
  });

  it('a lawyer is offered a lost hearing of a case that was once taken from them and given back', async () => {
    const lawyer = await server.addMember(owner, 'lawyer');
    for (const assignedUids of [[lawyer.uid], [], [lawyer.uid]])
      await owner.patchRecord('cases', courtCase.id, { assignedUids });
    restoreOffice = await backUpOffice(owner);
    const lawyerDevice = await TestReplica.open(lawyer);
    const id = await lawyerDevice.saveRecord('hearings', { caseId: courtCase.id, dateTime: 2 });
    await syncAcrossRestore(lawyerDevice);
    expect(listLostRecords(lawyerDevice)).toMatchObject([{ id }]);
  });

  it('a lawyer is offered nothing of a case that has since been taken from them', async () => {
    const lawyer = await server.addMember(owner, 'lawyer');
    await owner.patchRecord('cases', courtCase.id, { assignedUids: [lawyer.uid] });
    restoreOffice = await backUpOffice(owner);
    const lawyerDevice = await TestReplica.open(lawyer);
    await restoreOffice();
    await owner.patchRecord('cases', courtCase.id, { assignedUids: [] });
    await lawyerDevice.runSync();
    expect(listLostRecords(lawyerDevice)).toEqual([]);
  });

  it('a member who has lost a flag is offered only what they may still read', async () => {
    const secretary = await server.addMember(owner, 'secretary', { canSeeNotes: true });
    await owner.createRecord('notes', { caseId: courtCase.id, text: 'private' });
    await owner.createRecord('clients', { name: 'lost' });
    const secretaryDevice = await TestReplica.open(secretary);
    await restoreOffice();
    await server.runSql('UPDATE members SET canSeeNotes = FALSE WHERE uid = ?', [secretary.uid]);
    await secretaryDevice.runSync();
    expect(listLostRecords(secretaryDevice).map(({ resource }) => resource)).toEqual(['clients']);
  });
});

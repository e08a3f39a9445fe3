import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { openLocalCopy } from '../../../src/services/storage/localCopy';
import {
  connectSocket,
  getAccount,
  joinOffice,
  signInWithCode,
} from '../../../tests/support/accountFixtures';
import { TestReplica } from '../../../tests/support/TestReplica';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
let owner;
let lawyer;

const removeMember = ({ uid }, caller = owner) => caller.sendRequest('DELETE', `/members/${uid}`);
const patchMember = ({ uid }, changes, caller = owner) =>
  caller.sendRequest('PATCH', `/members/${uid}`, changes);

beforeEach(async () => {
  owner = await server.createOwner();
  lawyer = await server.addMember(owner, 'lawyer');
});
afterAll(server.close);

describe('removing a member', () => {
  it('ends the token and closes the socket', async () => {
    const socket = await connectSocket(lawyer);
    expect((await removeMember(lawyer)).status).toBe(204);
    expect(await getAccount(lawyer)).toMatchObject({ status: 401, code: 'member_removed' });
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('leaves their account without an office', async () => {
    await removeMember(lawyer);
    expect(await getAccount(await signInWithCode(server, lawyer.mobile))).toMatchObject({
      uid: lawyer.uid,
      officeId: null,
    });
  });

  it('assigns their cases to the owner', async () => {
    const { id } = await lawyer.createCase();
    await removeMember(lawyer);
    expect((await owner.getRecord('cases', id)).body.assignedUids).toEqual([owner.uid]);
  });

  it('leaves a shared case with its other lawyer', async () => {
    const colleague = await server.addMember(owner, 'lawyer');
    const { id } = await owner.createCase({ assignedUids: [lawyer.uid, colleague.uid] });
    await removeMember(lawyer);
    expect((await colleague.getRecord('cases', id)).body.assignedUids).toEqual([colleague.uid]);
  });

  it('does not block a queued edit that still lists them', async () => {
    const { id, assignedUids } = await lawyer.createCase();
    await removeMember(lawyer);
    expect((await owner.patchRecord('cases', id, { assignedUids, circuit: '7' })).body.circuit).toBe('7');
  });

  it('restores neither their token nor their cases when they join again', async () => {
    await lawyer.createCase();
    await removeMember(lawyer);
    const newDevice = await signInWithCode(server, lawyer.mobile);
    await joinOffice(owner, newDevice);
    expect((await getAccount(lawyer)).code).toBe('member_removed');
    expect(await newDevice.listRecords('cases')).toEqual([]);
  });
});

it('the owner can be neither demoted nor removed', async () => {
  expect((await patchMember(owner, { role: 'lawyer' })).status).toBe(409);
  expect((await removeMember(owner)).status).toBe(409);
});

it("another office's owner can neither change nor remove a member", async () => {
  const otherOwner = await server.createOwner();
  expect((await patchMember(lawyer, { role: 'secretary' }, otherOwner)).status).toBe(404);
  expect((await removeMember(lawyer, otherOwner)).status).toBe(404);
});

it('a change of one flag keeps the role and the other flag', async () => {
  expect((await patchMember(lawyer, { canSeeFees: false })).body).toMatchObject({
    role: 'lawyer',
    canSeeFees: false,
    canSeeNotes: true,
  });
});

describe("a secretary's device", () => {
  const FEE_MARKERS = ['987654.32', 'PAYMENT_MARKER', 'EXPENSE_MARKER'];
  const MARKERS = ['CASE_MARKER', 'NOTE_MARKER', ...FEE_MARKERS];
  const listMarkers = (text) => MARKERS.filter((marker) => text.includes(marker));
  let secretary;

  async function listMarkersInCopy({ services }) {
    const directory = await openLocalCopy(services, 'test');
    const names = [...services.fileStore.files.keys()].map((path) => path.replace('copies/test/', ''));
    return listMarkers(
      Buffer.concat(await Promise.all(names.map((name) => directory.readBytes(name)))).toString(),
    );
  }

  beforeEach(async () => {
    secretary = await server.addMember(owner, 'secretary');
    const { id: caseId } = await owner.createCase({ circuit: 'CASE_MARKER' });
    await owner.createRecord('notes', { caseId, text: 'NOTE_MARKER' });
    await owner.createRecord('fees', { caseId, agreed: 987654.32 }, caseId);
    await owner.createRecord('payments', { caseId, date: '2027-01-05', amount: 1, method: 'PAYMENT_MARKER' });
    await owner.createRecord('expenses', { caseId, date: '2027-01-05', amount: 1, label: 'EXPENSE_MARKER' });
  });

  it('receives and stores no fee and no note', async () => {
    expect(listMarkers((await secretary.pullPage()).text)).toEqual(['CASE_MARKER']);
    expect(await listMarkersInCopy(await TestReplica.open(secretary))).toEqual(['CASE_MARKER']);
  });

  it('gains the fees with the flag, and erases them from its files without it', async () => {
    const device = await TestReplica.open(secretary);
    await patchMember(secretary, { canSeeFees: true });
    await device.runSync();
    expect(await listMarkersInCopy(device)).toEqual(['CASE_MARKER', ...FEE_MARKERS]);

    await patchMember(secretary, { canSeeFees: false });
    await device.runSync();
    expect(await listMarkersInCopy(device)).toEqual(['CASE_MARKER']);
  });
});

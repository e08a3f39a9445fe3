import { afterAll, beforeEach, expect, it } from 'vitest';
import {
  connectSocket,
  getAccount,
  joinOffice,
  listTablesContaining,
  PASSWORD_CONFIRMATION,
  postPasswordSignIn,
  publishProfile,
  signInWithCode,
  signUpUser,
} from '../../../tests/support/accountFixtures';
import { uploadDocument } from '../../../tests/support/documents';
import { startTestServer } from '../../../tests/support/testServer';
import { formatProfilePrefix } from '../gateways/fileStorage';

const server = await startTestServer();
let owner;
let lawyer;

const deleteAccount = (caller, body = PASSWORD_CONFIRMATION) =>
  caller.sendRequest('DELETE', '/account', body);

beforeEach(async () => {
  owner = await server.createOwner();
  lawyer = await server.addMember(owner, 'lawyer', { name: `Name ${crypto.randomUUID()}` });
});
afterAll(server.close);

it('refuses a wrong password', async () => {
  expect((await deleteAccount(lawyer, { password: 'wrong' })).status).toBe(422);
  expect((await getAccount(lawyer)).officeId).toBe(owner.officeId);
});

it('refuses the owner of an office', async () => {
  expect((await deleteAccount(owner)).body).toMatchObject({ status: 409, code: 'transfer_required' });
});

it('orders every device to erase its copy, and closes the sockets', async () => {
  const otherDevice = await signInWithCode(server, lawyer.mobile);
  const socket = await connectSocket(otherDevice);
  expect((await deleteAccount(lawyer)).status).toBe(204);
  expect(await getAccount(otherDevice)).toMatchObject({ status: 401, code: 'account_deleted' });
  await expect.poll(() => socket.connected).toBe(false);
});

it('makes the mobile number a new user', async () => {
  await deleteAccount(lawyer);
  expect((await postPasswordSignIn(server, lawyer.mobile)).status).toBe(401);
  const user = await signUpUser(server, lawyer.mobile);
  expect(user.uid).not.toBe(lawyer.uid);
  expect(user.officeId).toBeNull();
});

it('leaves the name and the mobile number in no table, even of a former office', async () => {
  await owner.sendRequest('DELETE', `/members/${lawyer.uid}`);
  const newDevice = await signInWithCode(server, lawyer.mobile);
  await joinOffice(await server.createOwner(), newDevice);
  await deleteAccount(newDevice);
  expect(await listTablesContaining(server, lawyer.mobile)).toEqual([]);
  expect(await listTablesContaining(server, lawyer.name)).toEqual([]);
});

it('removes the public profile and its photo', async () => {
  expect((await publishProfile(lawyer, 'PROFILE_MARKER')).status).toBe(200);
  const prefix = formatProfilePrefix(lawyer.uid);
  await server.fileStorage.writeFile(`${prefix}photo`, [Buffer.from('photo')]);
  await deleteAccount(lawyer);
  expect(await listTablesContaining(server, 'PROFILE_MARKER')).toEqual([]);
  expect(await server.fileStorage.blobStore.listKeys(prefix)).toEqual([]);
});

it("keeps the member's cases and documents for the office", async () => {
  const { id: caseId, clientId } = await lawyer.createCase();
  const document = (await uploadDocument(lawyer, { clientId, caseId })).body;
  await deleteAccount(lawyer);
  expect((await owner.getRecord('cases', caseId)).body.assignedUids).toEqual([owner.uid]);
  expect((await owner.getRecord('documents', document.id)).text).toContain('%PDF');
});

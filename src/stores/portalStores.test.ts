import { DAY_MS } from '@dosseh/domain';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { createNetworkError } from '../../dev/standIns/app/FakeDevice';
import { uploadDocument } from '../../tests/support/documents';
import { HeadlessPhone } from '../../tests/support/HeadlessPhone';
import { signInClient } from '../../tests/support/portalFixtures';
import { startTestServer } from '../../tests/support/testServer';

const server = await startTestServer('memory');
let owner;
let client;
let hearing;
let phone;

beforeEach(async () => {
  owner = await server.createOwner();
  client = await signInClient(owner);
  const { id: caseId } = await owner.createCase({ clientId: client.id });
  hearing = await owner.createRecord('hearings', { caseId, dateTime: server.clock.getTime() + 5 * DAY_MS });
  phone = await HeadlessPhone.signIn(client);
});
afterAll(server.close);

const getStores = () => phone.sessionState.session.portalStores;
const getPortal = () => getStores().portalStore.getState();
const syncPortal = () => getStores().syncStore.getState().requestSync();
const listPaths = (pattern) =>
  [...phone.services.fileStore.files.keys()].filter((path) => pattern.test(path));

async function queueOffline(text) {
  phone.services.deviceStatus.setConnected(false);
  await phone.openApp();
  await getPortal().queueMessage(text);
}

async function reconnectUntilSignedOut() {
  phone.services.deviceStatus.setConnected(true);
  await vi.waitUntil(() => phone.sessionState.session.status === 'signedOut', 10_000);
}

it('opens offline from a copy that holds no plaintext', async () => {
  phone.services.deviceStatus.setConnected(false);
  await phone.openApp();
  expect(getPortal().snapshot.clientName).toBe(client.name);
  expect(Buffer.concat([...phone.services.fileStore.files.values()]).toString()).not.toContain(client.name);
});

it('reminds a day before a hearing, and follows a change of its date', async () => {
  expect(phone.listReminderTimes()).toEqual([hearing.dateTime - DAY_MS]);
  await owner.patchRecord('hearings', hearing.id, { dateTime: hearing.dateTime + DAY_MS });
  await phone.runBackgroundTask();
  expect(phone.listReminderTimes()).toEqual([hearing.dateTime]);
});

it("alerts once for the office's message, without its text", async () => {
  await owner.createRecord('messages', { clientId: client.id, text: 'عرض التسوية' });
  await phone.runBackgroundTask();
  await phone.runBackgroundTask();
  expect(phone.listShownNotifications()).toMatchObject([
    { title: 'رسالة جديدة من المكتب', body: 'افتح دوسيه لقراءتها.' },
  ]);
});

it('sends a message once when the response is lost', async () => {
  await phone.openApp();
  phone.services.deviceStatus.interceptRequest = (_config, sendRequest) =>
    sendRequest().then(() => Promise.reject(createNetworkError()));
  await getPortal().queueMessage('مرحبًا');
  await syncPortal();
  phone.services.deviceStatus.interceptRequest = undefined;
  await syncPortal();
  expect(getPortal()).toMatchObject({ unsentMessages: [], snapshot: { messages: [{ text: 'مرحبًا' }] } });
});

it('keeps a refused message and still pulls', async () => {
  await queueOffline('مرحبًا');
  await owner.deleteRecord('cases', hearing.caseId);
  await server.updateOffice(owner, { subscriptionUntil: '2020-01-01' });
  phone.services.deviceStatus.setConnected(true);
  await syncPortal();
  expect(getPortal()).toMatchObject({
    isSendRefused: true,
    unsentMessages: [{ text: 'مرحبًا' }],
    snapshot: { cases: [] },
  });
});

it('deletes the cached file of a document that is no longer shared', async () => {
  const { body: document } = await uploadDocument(owner, { clientId: client.id, sharedWithClient: true });
  await phone.openApp();
  await syncPortal();
  await getStores().readDocument(document);
  expect(listPaths(/documents/)).toHaveLength(1);
  await owner.patchRecord('documents', document.id, { sharedWithClient: false });
  await syncPortal();
  expect(listPaths(/documents/)).toEqual([]);
});

it('erases the copy and the reminders when the code is revoked', async () => {
  await owner.sendRequest('DELETE', `/clients/${client.id}/portal-code`);
  await phone.runBackgroundTask();
  expect(listPaths(/^copies/)).toEqual([]);
  expect(phone.listReminders()).toEqual([]);
});

it("keeps only an unsent message for the same client's new code", async () => {
  await queueOffline('مرحبًا');
  const { session } = await signInClient(owner, { id: client.id, mobile: client.mobile });
  await reconnectUntilSignedOut();
  expect(listPaths(/^copies/)).toEqual([expect.stringContaining('/outbox/')]);

  await phone.sessionState.openPortalSession(session);
  await syncPortal();
  expect(await owner.listRecords('messages')).toMatchObject([{ clientId: client.id, text: 'مرحبًا' }]);
});

it("never shows one client's unsent message to the next user of the phone", async () => {
  await queueOffline('مرحبًا');
  await owner.sendRequest('DELETE', `/clients/${client.id}/portal-code`);
  await reconnectUntilSignedOut();
  await phone.sessionState.openPortalSession((await signInClient(owner)).session);
  await syncPortal();
  expect(getPortal()).toMatchObject({ unsentMessages: [], snapshot: { messages: [] } });
});

import { DAY_MS, fromCairoTime } from '@dosseh/domain';
import { afterAll, expect, test } from 'vitest';
import { HeadlessPhone } from '../../tests/support/HeadlessPhone';
import { startTestServer } from '../../tests/support/testServer';

const server = await startTestServer();
server.clock.setTime(fromCairoTime('2027-01-14', '08:00'));
afterAll(() => server.close());

const HEARING_TIME = fromCairoTime('2027-01-20', '09:00');

async function createOffice() {
  const owner = await server.createOwner();
  const lawyer = await server.addMember(owner, 'lawyer');
  const { id: caseId } = await owner.createCase({ assignedUids: [lawyer.uid] });
  const addHearing = () => owner.createRecord('hearings', { caseId, dateTime: HEARING_TIME });
  return { owner, lawyer, caseId, addHearing };
}

test("the background task raises one local notification for a colleague's new hearing", async () => {
  const { lawyer, caseId, addHearing } = await createOffice();
  const phone = await HeadlessPhone.signIn(lawyer);
  await addHearing();
  await phone.runBackgroundTask();
  await phone.runBackgroundTask();
  expect(phone.listShownNotifications()).toMatchObject([
    { title: 'أُضيفت جلسة', body: expect.stringContaining('٢٠ يناير'), target: { kind: 'case', caseId } },
  ]);
});

test('an open app is notified through the socket', async () => {
  const { lawyer } = await createOffice();
  const phone = await HeadlessPhone.signIn(lawyer);
  await phone.openApp();
  await phone.runBackgroundTask();
  await server.context.push.send([lawyer.uid], {
    officeId: lawyer.officeId,
    kind: 'contact_request',
    requestId: 'request',
  });
  await expect.poll(() => phone.listShownNotifications()).toMatchObject([{ title: 'طلب تواصل جديد' }]);
});

test('a new sign-in raises only notifications sent after it', async () => {
  const { owner, lawyer, addHearing } = await createOffice();
  const { id } = await addHearing();
  const phone = await HeadlessPhone.signIn(lawyer);
  await owner.deleteRecord('hearings', id);
  await phone.runBackgroundTask();
  expect(phone.listShownNotifications()).toMatchObject([{ title: 'حُذفت جلسة' }]);
});

test('a hearing moved between the pull and the fetch is announced with its new date', async () => {
  const { owner, lawyer, addHearing } = await createOffice();
  const { id } = await addHearing();
  const phone = await HeadlessPhone.signIn(lawyer);
  phone.services.deviceStatus.interceptRequest = async ({ url }, sendRequest) => {
    if (url === '/notifications')
      await owner.patchRecord('hearings', id, { dateTime: HEARING_TIME + DAY_MS });
    return sendRequest();
  };
  phone.services.connectLiveUpdates = () => ({ ensureConnected: () => undefined, close: () => undefined });
  await phone.runBackgroundTask();
  expect(phone.listShownNotifications()).toMatchObject([{ body: expect.stringContaining('٢١ يناير') }]);
});

test('many new notifications raise one summary', async () => {
  const { lawyer, addHearing } = await createOffice();
  const phone = await HeadlessPhone.signIn(lawyer);
  for (let index = 0; index < 6; index += 1) await addHearing();
  await phone.runBackgroundTask();
  expect(phone.listShownNotifications()).toMatchObject([
    { title: '٦ إشعارات جديدة', target: { kind: 'notifications' } },
  ]);
});

test('a list read offline is marked on the server after a restart', async () => {
  const { lawyer, addHearing } = await createOffice();
  await addHearing();
  const phone = await HeadlessPhone.signIn(lawyer);

  phone.services.deviceStatus.setConnected(false);
  await phone.sessionState.retainSession();
  const { notificationStore } = phone.sessionState.session.officeStores;
  await notificationStore.getState().refreshNotifications();
  notificationStore.getState().markAllRead();
  await notificationStore.getState().refreshNotifications();
  await phone.sessionState.releaseSession();
  phone.services.deviceStatus.setConnected(true);
  await phone.runBackgroundTask();

  expect((await lawyer.sendRequest('GET', '/notifications')).body.items).toMatchObject([
    { readAt: expect.any(Number) },
  ]);
});

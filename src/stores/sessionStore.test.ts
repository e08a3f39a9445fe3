import { DAY_MS } from '@dosseh/domain';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { postPasswordSignIn } from '../../tests/support/accountFixtures';
import { HeadlessPhone } from '../../tests/support/HeadlessPhone';
import { signInClient } from '../../tests/support/portalFixtures';
import { startTestServer } from '../../tests/support/testServer';

const SIGN_OUT_ALERT = { title: 'انتهى تسجيل دخولك إلى دوسيه' };

const server = await startTestServer('memory');
let owner;

beforeEach(async () => {
  owner = await server.createOwner();
});
afterAll(server.close);

const expireSessions = () => server.clock.advanceTime(366 * DAY_MS);

it('notifies a member once when the background task finds the session ended', async () => {
  const phone = await HeadlessPhone.signIn(owner);
  expireSessions();
  await phone.runBackgroundTask();
  expect(phone.listShownNotifications()).toMatchObject([SIGN_OUT_ALERT]);
  await phone.runBackgroundTask();
  expect(phone.listShownNotifications()).toHaveLength(1);
});

it('notifies a client when the background task finds the session ended', async () => {
  const phone = await HeadlessPhone.signIn(await signInClient(owner));
  expireSessions();
  await phone.runBackgroundTask();
  expect(phone.listShownNotifications()).toMatchObject([SIGN_OUT_ALERT]);
});

it('dismisses the notification at the next sign-in', async () => {
  const phone = await HeadlessPhone.signIn(owner);
  expireSessions();
  await phone.runBackgroundTask();
  await phone.sessionState.openSession((await postPasswordSignIn(server, owner.mobile)).body.token);
  await phone.runBackgroundTask();
  expect(phone.listShownNotifications()).toEqual([]);
});

it('deletes the token even when the notification fails', async () => {
  const phone = await HeadlessPhone.signIn(owner);
  vi.spyOn(phone.services.notifications, 'presentNotification').mockRejectedValue(new Error('Refused'));
  expireSessions();
  await phone.runBackgroundTask();
  expect(await phone.services.secureStore.getItem('session')).toBeNull();
});

it('sends a change that was queued when the session ended, after the next sign-in', async () => {
  const phone = await HeadlessPhone.signIn(owner);
  const { recordStore } = await phone.openApp();
  const id = phone.services.createId();
  phone.services.deviceStatus.setConnected(false);
  await recordStore.getState().saveEdits([{ resource: 'clients', id, fields: { name: 'طارق' } }]);
  expireSessions();
  await server.updateOffice(owner, { subscriptionUntil: '2100-01-01' });
  phone.services.deviceStatus.setConnected(true);
  await expect.poll(() => phone.sessionState.session.endCode).toBe('session_expired');

  const { token } = (await postPasswordSignIn(server, owner.mobile)).body;
  await phone.sessionState.openSession(token);
  await phone.runBackgroundTask();
  expect((await server.createCaller(token).getRecord('clients', id)).body.name).toBe('طارق');
});

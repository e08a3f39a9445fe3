import { addCalendarDays, DAY_MS, MINUTE_MS, toCairoDate } from '@dosseh/domain';
import jwt from 'jsonwebtoken';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import {
  connectSocket,
  getAccount,
  PASSWORD_CONFIRMATION,
  postPasswordSignIn,
  signInWithCode,
  signUpUser,
} from '../../../tests/support/accountFixtures';
import { createMobile, startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
afterAll(server.close);

const changePassword = (caller, body) =>
  caller.sendRequest('PUT', '/account/password', { newPassword: 'a new password', ...body });

describe('sign-up', () => {
  it('stores an argon2id hash and the time of consent', async () => {
    const mobile = createMobile();
    await signUpUser(server, mobile);
    const [user] = await server.runSql('SELECT * FROM users WHERE mobile = ?', [mobile]);
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
    expect(server.clock.getTime() - user.privacyConsentAt).toBeLessThan(MINUTE_MS);
  });

  it('creates an office with a trial, and a token that names it', async () => {
    const caller = await signUpUser(server);
    const { token } = (await caller.sendRequest('POST', '/offices', { name: 'الميزان' })).body;
    const { office } = await server.createCaller(token).pullPage();
    expect(office.subscriptionUntil).toBe(addCalendarDays(toCairoDate(server.clock.getTime()), 30));
    expect(jwt.decode(token)).toMatchObject({
      uid: office.members[0].uid,
      officeId: office.id,
      role: 'owner',
    });
  });

  it('cannot replace an existing account', async () => {
    const caller = await signUpUser(server);
    expect(
      (await caller.sendRequest('POST', '/account', { name: 'س', password: 'another password' })).status,
    ).toBe(409);
  });

  it('refuses a second office', async () => {
    const owner = await server.createOwner();
    expect((await owner.sendRequest('POST', '/offices', { name: 'آخر' })).body.code).toBe(
      'already_in_office',
    );
  });
});

describe('password sign-in', () => {
  it('gives the same response for a wrong password and an unknown mobile', async () => {
    const { mobile } = await server.createOwner();
    const wrongPassword = await postPasswordSignIn(server, mobile, 'wrong');
    expect(wrongPassword.status).toBe(401);
    expect((await postPasswordSignIn(server, createMobile(), 'wrong')).body).toEqual(wrongPassword.body);
  });

  it('locks for 15 minutes after 5 failures', async () => {
    const { mobile } = await server.createOwner();
    await Promise.all(Array.from({ length: 5 }, () => postPasswordSignIn(server, mobile, 'wrong')));
    expect((await postPasswordSignIn(server, mobile, TEST_PASSWORD)).status).toBe(423);
    server.clock.advanceTime(15 * MINUTE_MS);
    expect((await postPasswordSignIn(server, mobile, TEST_PASSWORD)).status).toBe(200);
  });
});

describe('changing the password', () => {
  it('needs no current password right after a code sign-in', async () => {
    const { mobile } = await server.createOwner();
    await changePassword(await signInWithCode(server, mobile));
    expect((await postPasswordSignIn(server, mobile, 'a new password')).status).toBe(200);
  });

  it('needs the current password 10 minutes after a code sign-in', async () => {
    const caller = await signUpUser(server);
    server.clock.advanceTime(11 * MINUTE_MS);
    expect((await changePassword(caller)).body.errors).toEqual([
      { field: 'currentPassword', code: 'required' },
    ]);
  });

  it('refuses a wrong current password', async () => {
    expect((await changePassword(await server.createOwner(), { currentPassword: 'wrong' })).status).toBe(422);
  });

  it('ends the other sessions', async () => {
    const owner = await server.createOwner();
    const otherDevice = await signInWithCode(server, owner.mobile);
    await changePassword(owner, { currentPassword: TEST_PASSWORD });
    expect((await otherDevice.sendRequest('GET', '/account')).status).toBe(401);
    expect((await owner.sendRequest('GET', '/account')).status).toBe(200);
  });
});

describe('a session', () => {
  it('is not opened by a token for another audience', async () => {
    const claims = { ...jwt.decode((await server.createOwner()).token), aud: 'another-service' };
    const caller = server.createCaller(jwt.sign(claims, server.context.settings.tokenSecret));
    expect((await caller.sendRequest('GET', '/account')).status).toBe(401);
  });

  it('ends at logout', async () => {
    const owner = await server.createOwner();
    await owner.sendRequest('POST', '/auth/logout');
    expect((await owner.sendRequest('GET', '/account')).status).toBe(401);
  });

  it('expires after 90 idle days', async () => {
    const owner = await server.createOwner();
    server.clock.advanceTime(91 * DAY_MS);
    expect((await owner.sendRequest('GET', '/account')).body.code).toBe('session_expired');
  });
});

it('a new name reaches the account and the office', async () => {
  const owner = await server.createOwner();
  const { cursor } = await owner.pullPage();
  await owner.sendRequest('PATCH', '/account', { name: 'منى حسن' });
  expect((await getAccount(owner)).name).toBe('منى حسن');
  expect((await owner.pullPage(cursor)).office.members).toMatchObject([{ name: 'منى حسن' }]);
});

describe('erasing a device', () => {
  let owner;
  let lostPhone;
  let lostSessionId;

  const listDevices = async () => (await owner.sendRequest('GET', '/account/sessions')).body.items;
  const eraseDevice = (caller, body = PASSWORD_CONFIRMATION) =>
    caller.sendRequest('DELETE', `/account/sessions/${lostSessionId}`, body);

  beforeEach(async () => {
    owner = await server.createOwner();
    lostPhone = await signInWithCode(server, owner.mobile, 'iPhone 13');
    lostSessionId = (await listDevices()).find(({ deviceName }) => deviceName === 'iPhone 13').id;
  });

  it('ends its session with an order to erase, and closes its socket', async () => {
    const socket = await connectSocket(lostPhone);
    await eraseDevice(owner);
    expect(await getAccount(lostPhone)).toMatchObject({ status: 401, code: 'device_erased' });
    expect(await listDevices()).toMatchObject([{ status: 'current' }]);
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('still works after a password change has ended the session', async () => {
    await changePassword(owner, { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD });
    expect(await listDevices()).toContainEqual(
      expect.objectContaining({ id: lostSessionId, status: 'signedOut' }),
    );
    await eraseDevice(owner);
    expect((await getAccount(lostPhone)).code).toBe('device_erased');
  });

  it('is not cancelled by a later password change', async () => {
    await eraseDevice(owner);
    await changePassword(owner, { currentPassword: TEST_PASSWORD });
    expect((await getAccount(lostPhone)).code).toBe('device_erased');
  });

  it('needs the password', async () => {
    expect((await eraseDevice(owner, { password: 'wrong' })).status).toBe(422);
    expect((await getAccount(lostPhone)).uid).toBe(owner.uid);
  });

  it('is refused to another user', async () => {
    expect((await eraseDevice(await server.addMember(owner, 'lawyer'))).status).toBe(404);
    expect((await getAccount(lostPhone)).uid).toBe(owner.uid);
  });
});

import { addCalendarDays, DAY_MS, MINUTE_MS, toCairoDate } from '@dosseh/domain';
import jwt from 'jsonwebtoken';
import { afterAll, describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { createMobile, startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
const visitor = server.createCaller();
afterAll(server.close);

const signInWithPassword = (mobile, password) =>
  visitor.sendRequest('POST', '/auth/password', { mobile, password });
const changePassword = (caller, body) =>
  caller.sendRequest('PUT', '/account/password', { newPassword: 'a new password', ...body });

async function signInWithCode(mobile) {
  await visitor.sendRequest('POST', '/auth/code/request', { mobile });
  const { code } = server.whatsApp.lastMessagesByMobile.get(mobile);
  return server.createCaller(
    (await visitor.sendRequest('POST', '/auth/code/verify', { mobile, code })).body.token,
  );
}

async function signUp(mobile = createMobile()) {
  const caller = await signInWithCode(mobile);
  await caller.sendRequest('POST', '/account', { name: 'منى', password: TEST_PASSWORD });
  return caller;
}

describe('sign-up', () => {
  it('stores an argon2id hash and the time of consent', async () => {
    const mobile = createMobile();
    await signUp(mobile);
    const [user] = await server.runSql('SELECT * FROM users WHERE mobile = ?', [mobile]);
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
    expect(server.clock.getTime() - user.privacyConsentAt).toBeLessThan(MINUTE_MS);
  });

  it('creates an office with a trial, and a token that names it', async () => {
    const caller = await signUp();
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
    const caller = await signUp();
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
  it('answers alike for a wrong password and an unknown mobile', async () => {
    const { mobile } = await server.createOwner();
    const wrongPassword = await signInWithPassword(mobile, 'wrong');
    expect(wrongPassword.status).toBe(401);
    expect((await signInWithPassword(createMobile(), 'wrong')).body).toEqual(wrongPassword.body);
  });

  it('locks for 15 minutes after 5 failures', async () => {
    const { mobile } = await server.createOwner();
    await Promise.all(Array.from({ length: 5 }, () => signInWithPassword(mobile, 'wrong')));
    expect((await signInWithPassword(mobile, TEST_PASSWORD)).status).toBe(423);
    server.clock.advanceTime(15 * MINUTE_MS);
    expect((await signInWithPassword(mobile, TEST_PASSWORD)).status).toBe(200);
  });
});

describe('changing the password', () => {
  it('needs no current password right after a code sign-in', async () => {
    const { mobile } = await server.createOwner();
    await changePassword(await signInWithCode(mobile));
    expect((await signInWithPassword(mobile, 'a new password')).status).toBe(200);
  });

  it('needs the current password 10 minutes after a code sign-in', async () => {
    const caller = await signUp();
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
    const otherDevice = await signInWithCode(owner.mobile);
    await changePassword(owner, { currentPassword: TEST_PASSWORD });
    expect((await otherDevice.sendRequest('GET', '/account')).status).toBe(401);
    expect((await owner.sendRequest('GET', '/account')).status).toBe(200);
  });
});

describe('a session', () => {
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

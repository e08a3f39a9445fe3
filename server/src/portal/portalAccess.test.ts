import { DAY_MS, MINUTE_MS, toArabicDigits, toLocalMobile } from '@dosseh/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  issueAccessCode,
  postPortalSignIn,
  recordSocketEvents,
  signInClient,
} from '../../../tests/support/portalFixtures';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { createMobile, startTestServer } from '../../../tests/support/testServer';

describe.each(DATABASE_KINDS)('portal access on %s', async (kind) => {
  const server = await startTestServer(kind);
  let owner;
  let client;

  beforeEach(async () => {
    owner = await server.createOwner();
    client = await signInClient(owner);
  });
  afterAll(server.close);

  const signIn = ({ mobile, accessCode }) => postPortalSignIn(server, mobile, accessCode);

  async function failSignIn(mobile, count) {
    const bodies = [];
    for (let index = 0; index < count; index += 1)
      bodies.push((await signIn({ mobile, accessCode: 'WRONG100' })).body);
    return bodies;
  }

  it('issues 8 unambiguous characters', () => {
    expect(client.accessCode).toMatch(/^[^01OILZSBGQUVa-z\W]{8}$/);
  });

  if (kind === 'mysql')
    it('stores the code in no table and no log', async () => {
      const tables = (await server.runSql('SHOW TABLES')).flatMap(Object.values);
      const rows = await server.runSql(tables.map((table) => `SELECT * FROM \`${table}\``).join(';'));
      expect(JSON.stringify([rows, server.logLines])).not.toContain(client.accessCode);
    });

  it('accepts the mobile and the code as people type them', async () => {
    const { mobile, accessCode } = client;
    const typedCode = toArabicDigits(
      `\u2066 ${accessCode.slice(0, 4)}-${accessCode.slice(4)}\u2069`,
    ).toLowerCase();
    expect(
      (await signIn({ mobile: toArabicDigits(toLocalMobile(mobile)), accessCode: typedCode })).status,
    ).toBe(200);
  });

  it("refuses a valid code with another client's mobile", async () => {
    const other = await signInClient(owner);
    expect((await signIn({ mobile: other.mobile, accessCode: client.accessCode })).status).toBe(401);
  });

  it.each([
    ['two clients of one office', () => owner],
    ['clients of two offices', () => server.createOwner()],
  ])('separates %s who share a mobile', async (_name, getOwner) => {
    const otherOwner = await getOwner();
    const record = await otherOwner.createRecord('clients', { name: 'هدى سمير', mobile: client.mobile });
    const other = await signInClient(otherOwner, record);
    const again = server.createCaller((await signIn(client)).body.token);

    expect((await other.getSnapshot()).body.clientName).toBe('هدى سمير');
    expect((await again.sendRequest('GET', '/portal/snapshot')).body.clientName).toBe(client.name);
  });

  it('separates clients of two offices who have one id', async () => {
    const otherOwner = await server.createOwner();
    await otherOwner.createRecord('clients', { name: 'هدى سمير' }, client.id);
    await otherOwner.createCase({ clientId: client.id });
    expect((await client.getSnapshot()).body.cases).toEqual([]);
  });

  it('locks the mobile for 15 minutes after five failures', async () => {
    expect((await failSignIn(client.mobile, 5)).at(-1).status).toBe(401);
    server.clock.advanceTime(14 * MINUTE_MS);
    expect((await signIn(client)).body).toMatchObject({ status: 423, retryAfterSeconds: expect.any(Number) });
    server.clock.advanceTime(MINUTE_MS);
    expect((await signIn(client)).status).toBe(200);
  });

  it('keeps counting failures after a sign-in with the same mobile', async () => {
    await failSignIn(client.mobile, 4);
    await signIn(client);
    expect((await failSignIn(client.mobile, 2)).map(({ status }) => status)).toEqual([401, 423]);
  });

  it("answers an unknown mobile as it answers a client's", async () => {
    const listAnswers = async (mobile) =>
      (await failSignIn(mobile, 6)).map(({ retryAfterSeconds, ...body }) => body);
    expect(await listAnswers(createMobile())).toEqual(await listAnswers(client.mobile));
  });

  it.each([
    ['regenerating the code', () => issueAccessCode(owner, client)],
    ['revoking the code', () => owner.sendRequest('DELETE', `/clients/${client.id}/portal-code`)],
    ['changing the mobile', () => owner.patchRecord('clients', client.id, { mobile: createMobile() })],
    [
      'deleting and restoring the client',
      () =>
        owner.pushChanges(
          [1, null].map((deletedAt) => owner.createChange('clients', client.id, { deletedAt })),
        ),
    ],
  ])('ends the token, the socket and the code on %s', async (_name, endAccess) => {
    const { disconnection } = await recordSocketEvents(client);
    await endAccess();
    expect(await disconnection).toBe('io server disconnect');
    expect((await client.getSnapshot()).status).toBe(401);
    expect((await signIn(client)).status).toBe(401);
  });

  it('keeps the session when the same mobile is saved in another form', async () => {
    await owner.patchRecord('clients', client.id, {
      name: 'أحمد منصور',
      mobile: toLocalMobile(client.mobile),
    });
    expect((await client.getSnapshot()).status).toBe(200);
  });

  it("ends only the caller's session on logout", async () => {
    const second = server.createCaller((await signIn(client)).body.token);
    expect((await client.sendRequest('POST', '/auth/logout')).status).toBe(204);
    expect((await client.getSnapshot()).status).toBe(401);
    expect((await second.sendRequest('GET', '/portal/snapshot')).status).toBe(200);
  });

  it('ends a session only after 90 days without use', async () => {
    const statuses = [];
    for (const dayCount of [89, 89, 91]) {
      server.clock.advanceTime(dayCount * DAY_MS);
      statuses.push((await client.getSnapshot()).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  it("refuses a member's token in the portal, and a portal token in the office", async () => {
    expect((await owner.sendRequest('GET', '/portal/snapshot')).status).toBe(401);
    expect((await client.sendRequest('GET', '/sync/pull')).status).toBe(401);
  });

  it('needs a mobile to issue a code', async () => {
    const { id } = await owner.createRecord('clients', { name: 'هدى سمير' });
    expect((await owner.sendRequest('POST', `/clients/${id}/portal-code`)).body.code).toBe(
      'client_mobile_required',
    );
  });

  it('revokes but does not issue a code after the subscription has expired', async () => {
    await server.updateOffice(owner, { subscriptionUntil: '2020-01-01' });
    expect((await owner.sendRequest('POST', `/clients/${client.id}/portal-code`)).status).toBe(402);
    await owner.sendRequest('DELETE', `/clients/${client.id}/portal-code`);
    expect((await owner.getRecord('clients', client.id)).body.portalEnabled).toBe(false);
  });
});

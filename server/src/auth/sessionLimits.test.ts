import { DAY_MS, SECOND_MS } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { connectSocket, getAccount, postPasswordSignIn } from '../../../tests/support/accountFixtures';
import { postPortalSignIn, signInClient } from '../../../tests/support/portalFixtures';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { startTestServer } from '../../../tests/support/testServer';
import { hashAccessCode } from '../portal/portalSessionService';
import { createKeyedHash } from './secrets';

describe.each(DATABASE_KINDS)('on the %s repositories', async (kind) => {
  const server = await startTestServer(kind);
  const { database, settings } = server.context;
  let owner;

  beforeEach(async () => {
    owner = await server.createOwner();
  });
  afterAll(server.close);

  /** Advances the clock by 364 days, with requests that keep the session from its idle timeout. */
  async function useSessionFor364Days(caller, path) {
    for (let index = 0; index < 7; index++) {
      server.clock.advanceTime(52 * DAY_MS);
      expect((await caller.sendRequest('GET', path)).status).toBe(200);
    }
  }

  /** Calls `insertSession` `count` times, with a time later than that of every existing session. */
  function insertSessions(count, insertSession) {
    server.clock.advanceTime(SECOND_MS);
    return database.runTransaction(async (repositories) => {
      for (let index = 0; index < count; index++) await insertSession(repositories, server.clock.getTime());
    });
  }

  describe("a member's session", () => {
    async function addSessions(count, values = {}) {
      const [session] = await database.sessions.listSessions(owner.uid);
      await insertSessions(count, ({ sessions }, lastUsedAt) =>
        sessions.insertSession({ ...session, id: randomUUID(), lastUsedAt, ...values }),
      );
    }

    it('expires after 365 days, even in use', async () => {
      await useSessionFor364Days(owner, '/account');
      server.clock.advanceTime(2 * DAY_MS);
      expect(await getAccount(owner)).toMatchObject({ status: 401, code: 'session_expired' });
    });

    it('ends when it is the least recently used of 101', async () => {
      await addSessions(98);
      await postPasswordSignIn(server, owner.mobile);
      const disconnection = once(await connectSocket(owner), 'disconnect');
      expect((await postPasswordSignIn(server, owner.mobile)).status).toBe(200);
      expect(await getAccount(owner)).toMatchObject({ status: 401, code: 'session_limit_reached' });
      await disconnection;
    });

    it('is not displaced by revoked sessions', async () => {
      await addSessions(99, { revocationCode: 'password_changed' });
      await postPasswordSignIn(server, owner.mobile);
      expect((await getAccount(owner)).uid).toBe(owner.uid);
    });

    it('keeps its erase order when it is revoked', async () => {
      const [{ id }] = await database.sessions.listSessions(owner.uid);
      await database.sessions.orderErasure(id, 'device_erased');
      await database.sessions.revokeSession(id, 'session_limit_reached');
      expect((await getAccount(owner)).code).toBe('device_erased');
    });
  });

  describe("a client's session", () => {
    it('expires after 365 days, even in use', async () => {
      const client = await signInClient(owner);
      await useSessionFor364Days(client, '/portal/snapshot');
      server.clock.advanceTime(2 * DAY_MS);
      expect((await client.getSnapshot()).body).toMatchObject({ status: 401, code: 'portal_access_ended' });
    });

    it('ends when it is the least recently used of 101', async () => {
      const client = await signInClient(owner);
      const codeHash = await hashAccessCode(server.context, client);
      await insertSessions(98, ({ portalAccess }, now) =>
        portalAccess.insertSession(codeHash, randomUUID(), now),
      );
      await postPortalSignIn(server, client.mobile, client.accessCode);
      expect((await client.getSnapshot()).status).toBe(200);
      await postPortalSignIn(server, client.mobile, client.accessCode);
      expect((await client.getSnapshot()).body).toMatchObject({ status: 401, code: 'portal_access_ended' });
    });
  });

  it("a sign-in replaces an access code's HMAC with its argon2id hash", async () => {
    const { mobile, accessCode, session } = await signInClient(owner);
    const legacyHash = createKeyedHash(settings.tokenSecret, `portal:${mobile}:${accessCode}`);
    await database.portalAccess.deleteCode(session.client);
    await database.portalAccess.insertCode({ ...session.client, codeHash: legacyHash });
    expect((await postPortalSignIn(server, mobile, accessCode)).status).toBe(200);

    const sessionId = randomUUID();
    await database.portalAccess.insertSession(legacyHash, sessionId, 0);
    expect(await database.portalAccess.findSession(sessionId)).toBeUndefined();
  });
});

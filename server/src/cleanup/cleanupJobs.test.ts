import { DAY_MS } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { postPasswordSignIn } from '../../../tests/support/accountFixtures';
import { uploadDocument } from '../../../tests/support/documents';
import { signInClient } from '../../../tests/support/portalFixtures';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { startTestServer } from '../../../tests/support/testServer';
import { SESSION_IDLE_TIMEOUT_MS } from '../auth/sessionService';
import { readSessionId } from '../auth/tokens';
import { ORPHAN_RETENTION_MS } from '../files/orphanScan';
import { CLEANUP_JOBS, ERASE_ORDER_RETENTION_MS, SESSION_RETENTION_MS } from './cleanupJobs';

describe.each(DATABASE_KINDS)('the clean-up on the %s repositories', async (kind) => {
  const server = await startTestServer(kind);
  const { database, settings, fileStorage } = server.context;
  let owner;

  beforeEach(async () => {
    owner = await server.createOwner();
  });
  afterAll(server.close);

  async function runCleanupAfter(durationMs) {
    server.clock.advanceTime(durationMs);
    for (const { run } of CLEANUP_JOBS) await run(server.context);
  }

  /** Expects `findRow` to succeed until a day before `retentionMs` has passed, and to fail a day after. */
  async function expectRetention(retentionMs, findRow) {
    await runCleanupAfter(retentionMs - DAY_MS);
    expect(await findRow()).toBeDefined();
    await runCleanupAfter(2 * DAY_MS);
    expect(await findRow()).toBeUndefined();
  }

  const getSessionId = ({ token }) => readSessionId(settings.tokenSecret, token);

  async function writeOrphan(prefix) {
    const key = prefix + randomUUID();
    await fileStorage.writeFile(key, [Buffer.of(1)]);
    return key;
  }

  it('deletes an expired code', async () => {
    await owner.sendRequest('POST', '/auth/code/request', { mobile: owner.mobile });
    await expectRetention(DAY_MS, () => database.verificationCodes.findCode('mobile', owner.mobile));
  });

  it('deletes an expired counter', async () => {
    const counter = await database.attempts.lockCounter('expired');
    await database.attempts.updateCounter({ ...counter, attemptCount: 3, expiresAt: server.clock.getTime() });
    await runCleanupAfter(1);
    expect((await database.attempts.lockCounter('expired')).attemptCount).toBe(0);
  });

  it('keeps a lock that has not expired', async () => {
    for (let index = 0; index < 5; index++) await postPasswordSignIn(server, owner.mobile, 'wrong password');
    await runCleanupAfter(0);
    expect((await postPasswordSignIn(server, owner.mobile)).status).toBe(423);
  });

  it("deletes a client's idle session", async () => {
    const sessionId = getSessionId(await signInClient(owner));
    await expectRetention(SESSION_IDLE_TIMEOUT_MS, () => database.portalAccess.findSession(sessionId));
  });

  it("deletes a member's session after a year", async () => {
    await expectRetention(SESSION_RETENTION_MS, () => database.sessions.findCaller(getSessionId(owner)));
  });

  it('keeps an erase order for five years', async () => {
    await database.sessions.orderErasure(getSessionId(owner), 'device_erased');
    await expectRetention(ERASE_ORDER_RETENTION_MS, () => database.sessions.findCaller(getSessionId(owner)));
  });

  it('deletes an orphaned document file after its retention, and keeps the referenced one', async () => {
    const prefix = `offices/${owner.officeId}/documents/`;
    await uploadDocument(owner, { clientId: (await owner.createCase()).clientId });
    const expectedKeys = await fileStorage.blobStore.listKeys(prefix);
    await writeOrphan(prefix);
    await runCleanupAfter(2 * DAY_MS);
    await expectRetention(ORPHAN_RETENTION_MS, async () => (await fileStorage.blobStore.listKeys(prefix))[1]);
    expect(await fileStorage.blobStore.listKeys(prefix)).toEqual(expectedKeys);
  });

  it('deletes an orphaned photo, and keeps the current one', async () => {
    const prefix = `profiles/${owner.uid}/`;
    const [photoKey] = [await writeOrphan(prefix), await writeOrphan(prefix)];
    const fields = { enabled: false, displayName: 'هالة', bio: '', specialties: [], courts: [] };
    await database.profiles.savePhotoId(owner.uid, photoKey.slice(prefix.length), fields);
    await runCleanupAfter(2 * DAY_MS);
    await runCleanupAfter(ORPHAN_RETENTION_MS);
    expect(await fileStorage.blobStore.listKeys(prefix)).toEqual([photoKey]);
  });

  it('keeps the files of an office that the database does not know', async () => {
    const key = await writeOrphan(`offices/${randomUUID()}/documents/`);
    await runCleanupAfter(2 * DAY_MS);
    await runCleanupAfter(ORPHAN_RETENTION_MS);
    expect(await fileStorage.isFileIntact(key)).toBe(true);
  });
});

import { HOUR_MS } from '@dosseh/domain';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import {
  PASSWORD_CONFIRMATION,
  postInvitation,
  postPasswordSignIn,
  signInWithCode,
  signUpUser,
} from '../../../tests/support/accountFixtures';
import { uploadDocument } from '../../../tests/support/documents';
import { signInClient } from '../../../tests/support/portalFixtures';
import { startTestServer } from '../../../tests/support/testServer';
import { listTableNames } from '../database/migrations';
import { runWithConnection } from '../database/mysqlDatabase';
import { SqlClient } from '../database/sqlClient';
import { ROUTES } from '../routes';
import { REQUEST_ACTIONS } from './revocationActions';
import { readRevocationLog, repeatRevocations } from './revocationReplay';

const server = await startTestServer();
const directory = mkdtempSync(path.join(tmpdir(), 'dosseh-log-'));
const logPath = path.join(directory, 'server.log');
let owner;

beforeEach(async () => {
  owner = await server.createOwner();
});
afterAll(async () => {
  rmSync(directory, { recursive: true });
  await server.close();
});

async function readLoggedRevocations(work, since = Date.now()) {
  server.logLines.length = 0;
  await work();
  // The line of an earlier request is written before this one is answered.
  await owner.sendRequest('GET', '/health');
  writeFileSync(logPath, ['> npm start\n', ...server.logLines, '{"time":17'].join(''));
  return (await readRevocationLog([logPath], since)).revocations;
}

/** Runs `revokeAccess`, puts every row back as it was before, and repeats what the log holds. */
function revokeAndRestore(revokeAccess) {
  return runWithConnection(server.databaseUrl, async (connection) => {
    const rowsByTable = new Map();
    for (const name of await listTableNames(connection))
      rowsByTable.set(name, (await connection.query('SELECT * FROM ??', [name]))[0]);
    const revocations = await readLoggedRevocations(revokeAccess);
    for (const [name, rows] of rowsByTable) {
      await connection.query('SET foreign_key_checks = 0; DELETE FROM ??', [name]);
      await new SqlClient(connection).insertRows(name, rows);
    }
    await repeatRevocations(server.context, revocations);
  });
}

const getAccountProblem = async (caller) => (await caller.sendRequest('GET', '/account')).body.code;

it('has an action only for routes that exist', () => {
  expect(ROUTES.map((route) => `${route.method.toUpperCase()} ${route.path}`)).toEqual(
    expect.arrayContaining(Object.keys(REQUEST_ACTIONS)),
  );
});

describe('the log reader', () => {
  it('ignores a refused request', async () => {
    expect(await readLoggedRevocations(() => owner.sendRequest('DELETE', `/members/${owner.uid}`))).toEqual(
      [],
    );
  });

  it('ignores a revocation from before the backup', async () => {
    const signOut = () => owner.sendRequest('POST', '/auth/logout');
    expect(await readLoggedRevocations(signOut, Date.now() + HOUR_MS)).toEqual([]);
  });

  it('names the office of a deletion, which it leaves to the owner', async () => {
    expect(
      await readLoggedRevocations(() => owner.sendRequest('DELETE', '/office', PASSWORD_CONFIRMATION)),
    ).toMatchObject([
      { ids: { officeId: owner.officeId }, action: { followUp: expect.stringContaining('NOT REPEATED') } },
    ]);
  });

  it('reports an aborted request without repeating it', async () => {
    const controller = new AbortController();
    vi.spyOn(server.context.database, 'runTransaction').mockImplementationOnce(
      () => new Promise(() => controller.abort()),
    );
    const [{ action }] = await readLoggedRevocations(async () => {
      const options = {
        method: 'DELETE',
        headers: { Authorization: `Bearer ${owner.token}` },
        signal: controller.signal,
      };
      await expect(fetch(`${server.url}/members/${owner.uid}`, options)).rejects.toThrow('aborted');
      await vi.waitUntil(() => server.logLines.join('').includes('request aborted'), { timeout: 30_000 });
    });
    expect(action).toEqual({ followUp: expect.stringContaining('was interrupted') });
  });

  it('refuses a file in another format', async () => {
    writeFileSync(logPath, 'Jan 07 10:00:00 host node[1]: {"time":1}\n');
    await expect(readRevocationLog([logPath], 0)).rejects.toThrow("none of the server's JSON log lines");
  });
});

describe('after a restore, a member', () => {
  let lawyer;
  beforeEach(async () => {
    lawyer = await server.addMember(owner, 'lawyer', { canSeeFees: true });
  });

  it('stays removed', async () => {
    await revokeAndRestore(() => owner.sendRequest('DELETE', `/members/${lawyer.uid}`));
    expect(await getAccountProblem(lawyer)).toBe('member_removed');
    expect((await (await signInWithCode(server, lawyer.mobile)).sendRequest('GET', '/clients')).status).toBe(
      403,
    );
  });

  it('who deleted their account stays out of the office', async () => {
    await revokeAndRestore(() => lawyer.sendRequest('DELETE', '/account', PASSWORD_CONFIRMATION));
    expect(await getAccountProblem(lawyer)).toBe('member_removed');
  });

  it('who joined and was removed since the backup cannot accept the invitation again', async () => {
    const user = await signUpUser(server);
    const acceptancePath = `/invitations/${(await postInvitation(owner, { mobile: user.mobile })).body.uid}/accept`;
    await revokeAndRestore(async () => {
      await user.sendRequest('POST', acceptancePath);
      await owner.sendRequest('DELETE', `/members/${user.uid}`);
    });
    expect((await user.sendRequest('POST', acceptancePath)).status).toBe(404);
  });

  it('does not regain a permission', async () => {
    await revokeAndRestore(() => owner.sendRequest('PATCH', `/members/${lawyer.uid}`, { canSeeFees: false }));
    expect((await lawyer.sendRequest('GET', '/payments')).status).toBe(403);
  });

  it('does not regain a case', async () => {
    const { id } = await owner.createCase({ assignedUids: [lawyer.uid] });
    await revokeAndRestore(() => owner.patchRecord('cases', id, { assignedUids: [owner.uid] }));
    expect((await lawyer.getRecord('cases', id)).status).toBe(403);
  });

  it('stays signed out', async () => {
    await revokeAndRestore(() => lawyer.sendRequest('POST', '/auth/logout'));
    expect(await getAccountProblem(lawyer)).toBe('session_invalid');
  });

  it('still has their lost phone erased', async () => {
    const [{ id }] = await server.context.database.sessions.listSessions(lawyer.uid);
    const newPhone = await signInWithCode(server, lawyer.mobile);
    await revokeAndRestore(() =>
      newPhone.sendRequest('DELETE', `/account/sessions/${id}`, PASSWORD_CONFIRMATION),
    );
    expect(await getAccountProblem(lawyer)).toBe('device_erased');
  });

  it('gets neither a replaced password back, nor the sessions that it ended', async () => {
    const newPhone = await signInWithCode(server, lawyer.mobile);
    await revokeAndRestore(() =>
      newPhone.sendRequest('PUT', '/account/password', { newPassword: 'another long passphrase' }),
    );
    expect((await postPasswordSignIn(server, lawyer.mobile, TEST_PASSWORD)).status).toBe(401);
    expect(await getAccountProblem(lawyer)).toBe('password_changed');
  });
});

describe('after a restore, a client', () => {
  let client, courtCase;
  beforeEach(async () => {
    client = await signInClient(owner);
    courtCase = await owner.createCase({ clientId: client.id, feesShared: true });
  });

  it.each([
    ['code was revoked', () => owner.sendRequest('DELETE', `/clients/${client.id}/portal-code`)],
    ['code was replaced', () => owner.sendRequest('POST', `/clients/${client.id}/portal-code`)],
    ['mobile number was changed', () => owner.patchRecord('clients', client.id, { mobile: '01000000009' })],
    ['session was ended', () => client.sendRequest('POST', '/auth/logout')],
    [
      'case was moved to another client',
      async () => owner.patchRecord('cases', courtCase.id, { clientId: (await owner.createCase()).clientId }),
    ],
  ])('whose %s cannot read the portal', async (_title, revokeAccess) => {
    await revokeAndRestore(revokeAccess);
    expect((await client.getSnapshot()).status).toBe(401);
  });

  it.each([
    ['unshared', (id) => owner.patchRecord('documents', id, { sharedWithClient: false })],
    ['deleted', (id) => owner.deleteRecord('documents', id)],
  ])('does not see a document that was %s', async (_title, revokeAccess) => {
    const { id } = (await uploadDocument(owner, { clientId: client.id, sharedWithClient: true })).body;
    await revokeAndRestore(() => revokeAccess(id));
    expect(await client.getSnapshot()).toMatchObject({ status: 200, text: expect.not.stringContaining(id) });
  });

  it('does not regain the fees of a case', async () => {
    await revokeAndRestore(() => owner.patchRecord('cases', courtCase.id, { feesShared: false }));
    expect((await owner.getRecord('cases', courtCase.id)).body.feesShared).toBe(false);
  });
});

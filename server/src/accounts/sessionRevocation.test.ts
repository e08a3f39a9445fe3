import { toLocalMobile } from '@dosseh/domain';
import { afterAll, expect, it } from 'vitest';
import { getAccount } from '../../../tests/support/accountFixtures';
import { spawnEntryPoint, waitForExit } from '../../../tests/support/serverProcess';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
afterAll(server.close);

function runEndSessions(mobile) {
  const args = ['end-sessions', '--mobile', mobile];
  return waitForExit(spawnEntryPoint('server/src/admin.ts', args, { DATABASE_URL: server.databaseUrl }));
}

it('end-sessions signs out that user alone', async () => {
  const owner = await server.createOwner();
  const lawyer = await server.addMember(owner, 'lawyer');
  await runEndSessions(toLocalMobile(owner.mobile));
  expect(await getAccount(owner)).toMatchObject({ status: 401, code: 'session_expired' });
  expect(await getAccount(lawyer)).toMatchObject({ uid: lawyer.uid });
});

it('end-sessions names an unknown mobile number', async () => {
  expect((await runEndSessions('01000000123')).stderr).toContain(
    'No user has the mobile number +201000000123',
  );
});

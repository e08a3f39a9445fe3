import { MINUTE_MS } from '@dosseh/domain';
import { afterAll, expect, it } from 'vitest';
import { createAccessOffice } from '../access/accessOffice';
import { createRequest, ROWS } from '../access/routeRows';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const office = await createAccessOffice(server);
afterAll(server.close);

it.each([
  ['ipAddress', 60, 'POST /auth/portal', 'visitor', 429],
  ['password', 15, 'POST /auth/password', 'visitor', 423],
  ['codeSend', 60, 'POST /auth/code/request', 'visitor', 429],
  ['contactMobile', 60, 'POST /profiles/:uid/contact-requests', 'visitor', 429],
  ['contactAddress', 60, 'POST /profiles/:uid/contact-requests', 'visitor', 429],
  ['contactLawyer', 24 * 60, 'POST /profiles/:uid/contact-requests', 'visitor', 429],
  ['clientMessage', 60, 'POST /portal/messages', 'client', 429],
  ['upload', 60, 'POST /documents', 'owner', 429],
  ['heavyRequest', 60, 'POST /imports/preview', 'owner', 429],
])('the %s limit ends after %i minutes', async (limitName, minuteCount, route, callerName, refusalStatus) => {
  const [method, path, body] = await createRequest(route, ROWS[route], office);
  // A correct password would reset its counter.
  if (limitName === 'password') body.password = 'wrong';
  const getStatus = async () => (await office.callers[callerName].sendRequest(method, path, body)).status;
  await server.runSql('DELETE FROM attemptCounters');
  await getStatus();
  await server.runSql('UPDATE attemptCounters SET attemptCount = 10000 WHERE counterKey LIKE ?', [
    `${limitName}:%`,
  ]);

  server.clock.advanceTime((minuteCount - 1) * MINUTE_MS);
  expect(await getStatus()).toBe(refusalStatus);
  server.clock.advanceTime(MINUTE_MS);
  expect(await getStatus()).not.toBe(refusalStatus);
});

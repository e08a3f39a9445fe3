import { fromCairoTime, HOUR_MS } from '@dosseh/domain';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { postPasswordSignIn } from '../../../tests/support/accountFixtures';
import { signInClient } from '../../../tests/support/portalFixtures';
import { TestReplica } from '../../../tests/support/TestReplica';
import { startTestServer } from '../../../tests/support/testServer';

const REQUEST_LIMIT = 5;

const server = await startTestServer('memory');
server.context.settings.hourlyRequestLimit = REQUEST_LIMIT;
let owner;

beforeEach(async () => {
  server.clock.setTime(fromCairoTime('2027-01-14', '08:30'));
  owner = await server.createOwner();
});
afterAll(server.close);

async function exhaustLimit(caller, path = '/sync/pull') {
  const statuses = [];
  for (let index = 0; index <= REQUEST_LIMIT; index++)
    statuses.push((await caller.sendRequest('GET', path)).status);
  return statuses;
}

async function signInAgain({ mobile }) {
  return server.createCaller((await postPasswordSignIn(server, mobile)).body.token);
}

it.each(['/sync/pull', '/account'])('refuses GET %s past the limit', async (path) => {
  expect(await exhaustLimit(owner, path)).toEqual([200, 200, 200, 200, 200, 429]);
});

it("refuses a client's request past the limit", async () => {
  expect(await exhaustLimit(await signInClient(owner), '/portal/snapshot')).toEqual([
    200, 200, 200, 200, 200, 429,
  ]);
});

it('gives the time until the next hour', async () => {
  await exhaustLimit(owner);
  const { body } = await owner.sendRequest('GET', '/sync/pull');
  expect(body).toMatchObject({ code: 'rate_limited', retryAfterSeconds: expect.closeTo(1800, -2) });
});

it("counts a member's sessions together", async () => {
  await exhaustLimit(owner);
  expect((await (await signInAgain(owner)).sendRequest('GET', '/sync/pull')).status).toBe(429);
});

it("leaves account security open to the member's other sessions", async () => {
  await exhaustLimit(owner);
  expect((await (await signInAgain(owner)).sendRequest('GET', '/account/sessions')).status).toBe(200);
});

it('does not affect a colleague', async () => {
  await exhaustLimit(owner);
  expect((await (await server.addMember(owner, 'lawyer')).sendRequest('GET', '/sync/pull')).status).toBe(200);
});

it('a phone keeps its queue, and sends it in the next hour', async () => {
  const device = await TestReplica.open(owner);
  const id = await device.saveRecord('clients', { name: 'طارق' });
  await exhaustLimit(owner);
  await expect(device.runSync()).rejects.toMatchObject({ problem: { status: 429 } });
  server.clock.advanceTime(HOUR_MS);
  await device.runSync();
  expect((await owner.getRecord('clients', id)).body.name).toBe('طارق');
});

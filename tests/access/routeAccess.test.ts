import { afterAll, describe, expect, it } from 'vitest';
import { ROUTES } from '../../server/src/routes';
import { startTestServer } from '../support/testServer';
import { createAccessOffice } from './accessOffice';
import { createRecord, RESOURCES } from './recordRows';
import { MEMBERS } from './refusals';
import { createRequest, ROWS } from './routeRows';

const server = await startTestServer();
const sharedOffice = await createAccessOffice(server);
afterAll(server.close);

async function sendWhileExpired({ owner }, request) {
  const setEndDate = (date) =>
    server.runSql('UPDATE offices SET subscriptionUntil = ? WHERE officeId = ?', [date, owner.officeId]);
  await setEndDate('2000-01-01');
  return owner.sendRequest(...request).finally(() => setEndDate('2199-01-01'));
}

async function mapCallers({ callers }, getValue) {
  const valuesByName = {};
  for (const [name, caller] of Object.entries(callers)) valuesByName[name] = await getValue(caller, name);
  return valuesByName;
}

it('every route has a row, and every row a route', () => {
  const routes = ROUTES.map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  expect(new Set(Object.keys(ROWS))).toEqual(new Set(routes));
});

it.each(Object.entries(ROWS))(
  '%s answers each caller as its row says',
  async (route, { status, refusals, ...row }) => {
    const getOffice = () => (row.isDestructive ? createAccessOffice(server) : sharedOffice);
    const [office, expiringOffice] = [await getOffice(), await getOffice()];
    if (row.resource) row.id = await createRecord(office, row.resource);

    const statuses = await mapCallers(
      office,
      async (caller) => (await caller.sendRequest(...(await createRequest(route, row, office)))).status,
    );
    const expiredResponse = await sendWhileExpired(
      expiringOffice,
      await createRequest(route, row, expiringOffice),
    );

    expect({ ...statuses, expiredOwner: expiredResponse.status }).toEqual({
      ...(await mapCallers(office, (_caller, name) => refusals[name] ?? status)),
      expiredOwner: refusals.expiredOwner ?? status,
    });
  },
);

describe('a record', async () => {
  const office = await createAccessOffice(server);

  async function getAccess(caller, resource, id) {
    const { items = [] } = (await caller.sendRequest('GET', `/${resource}`)).body;
    const { tables = [] } = (await caller.sendRequest('GET', '/sync/pull')).body;
    const change = caller.createChange(resource, id, { deletedAt: null });
    await caller.pushChanges([change]);
    const loggedIds = await server.context.database.changeLog.listLoggedChangeIds(office.owner.officeId, [
      change.changeId,
    ]);
    return {
      isListed: items.some((item) => item.id === id),
      isPulled: tables.some((table) => table.resource === resource && table.columns.id.includes(id)),
      isPushed: loggedIds.length === 1,
    };
  }

  it.each(Object.entries(RESOURCES))(
    'of %s is listed, pulled and pushed by exactly its readers',
    async (resource, [dataRefusals]) => {
      const refusals = { ...MEMBERS, ...dataRefusals, otherOwner: 404 };
      const id = await createRecord(office, resource);
      expect(await mapCallers(office, (caller) => getAccess(caller, resource, id))).toEqual(
        await mapCallers(office, (_caller, name) => {
          const isReader = !(name in refusals);
          return { isListed: isReader, isPulled: isReader, isPushed: isReader };
        }),
      );
    },
  );
});

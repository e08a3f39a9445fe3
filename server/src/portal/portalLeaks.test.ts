import { CHANGES_EVENT, listColumns, RESOURCE_NAMES } from '@dosseh/domain';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { MarkedOffice } from '../../../tests/support/MarkedOffice';
import { collectSocketEvents, signInClient } from '../../../tests/support/portalFixtures';
import { startTestServer } from '../../../tests/support/testServer';
import { ROUTES } from '../routes';

const PROPERTY_OPTIONS = { seed: 71, numRuns: 5, endOnFailure: true };
const TEST_TIMEOUT_MS = 240_000;
const CHANGE_COUNT = 12;

// Written apart from the portal's schemas, so that exposing another field fails this test.
const PUBLIC_FIELDS = {
  clients: ['name'],
  cases: [
    'id',
    'court',
    'level',
    'circuit',
    'caseNumber',
    'caseYear',
    'yearKind',
    'classification',
    'status',
  ],
  litigants: ['id', 'caseId', 'name', 'capacity'],
  hearings: ['id', 'dateTime', 'result', 'nextDate'],
  fees: ['agreed'],
  payments: ['id', 'date', 'amount'],
  expenses: ['id', 'date', 'amount', 'label'],
  documents: ['id', 'title', 'pages', 'mime', 'byteCount', 'createdAt', 'sharedWithClient', 'containsFees'],
  messages: ['id', 'text', 'senderRole', 'sentAt', 'readAt'],
};

const server = await startTestServer();
afterAll(server.close);

/** Applies the access table to the owner's view of the office. */
async function listPublicMarkers({ owner, markers }, clientId) {
  const cases = await owner.listRecords('cases', { clientId });
  const feeCases = cases.filter(({ feesShared }) => feesShared);
  const isUnder = (parents, { caseId }) => parents.some(({ id }) => id === caseId);
  const areAllFeesShared = cases.length > 0 && feeCases.length === cases.length;
  const filters = {
    clients: ({ id }) => id === clientId,
    cases: (record) => record.clientId === clientId,
    messages: (record) => record.clientId === clientId,
    litigants: (record) => isUnder(cases, record),
    hearings: (record) => isUnder(cases, record),
    fees: (record) => isUnder(feeCases, record),
    payments: (record) => isUnder(feeCases, record),
    expenses: (record) => isUnder(feeCases, record),
    documents: (record) =>
      record.clientId === clientId &&
      record.sharedWithClient &&
      !record.containsNotes &&
      (!record.containsFees || (record.caseId === null ? areAllFeesShared : isUnder(feeCases, record))),
  };
  const values = [];
  for (const [resource, fields] of Object.entries(PUBLIC_FIELDS)) {
    for (const record of (await owner.listRecords(resource)).filter(filters[resource]))
      values.push(...fields.map((field) => String(record[field])));
  }
  return [...markers].filter((marker) => values.includes(marker));
}

function findMarkers({ markers }, text) {
  return [...markers].filter((marker) => text.includes(marker));
}

function assertForRandomOffices(checkOffice) {
  const property = fc.asyncProperty(fc.gen(), async (generate) => {
    const office = new MarkedOffice(await server.createOwner(), generate);
    await office.createRecords();
    const { body: record } = await office.owner.getRecord('clients', office.idsByResource.clients[0]);
    await checkOffice(office, await signInClient(office.owner, record));
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

/** Returns a request to every route, for each record that the route's path or body can name. */
function listRequests({ owner, idsByResource }) {
  const routeRequests = ROUTES.filter(({ path }) => path !== '/auth/logout').flatMap(({ method, path }) => {
    const ids = path.includes(':id') ? idsByResource[path.split('/')[1]] : undefined;
    const body = method === 'get' ? undefined : {};
    return (ids ?? [owner.uid])
      .slice(0, method === 'get' ? undefined : 1)
      .map((id) => [method.toUpperCase(), path.replace(/:\w+/g, id), body]);
  });
  return [
    ...routeRequests,
    ...idsByResource.messages.map((id) => ['POST', '/portal/messages', { id, text: 'مرحبًا' }]),
    ['POST', '/portal/messages/read', { ids: idsByResource.messages }],
  ];
}

it(
  'shows exactly the public markers in the snapshot after each change',
  () =>
    assertForRandomOffices(async (office, client) => {
      for (let index = 0; index < CHANGE_COUNT; index += 1) {
        await office.writeRandomChange();
        expect(findMarkers(office, (await client.getSnapshot()).text)).toEqual(
          await listPublicMarkers(office, client.id),
        );
      }
    }),
  TEST_TIMEOUT_MS,
);

it(
  'puts no private marker in the response or the error of any route',
  () =>
    assertForRandomOffices(async (office, client) => {
      const publicMarkers = await listPublicMarkers(office, client.id);
      for (const request of listRequests(office)) {
        const { headers, text } = await client.sendRequest(...request);
        const leakedMarkers = findMarkers(office, [...headers, text].join()).filter(
          (marker) => !publicMarkers.includes(marker),
        );
        expect(leakedMarkers, request.join(' ')).toEqual([]);
      }
    }),
  TEST_TIMEOUT_MS,
);

it(
  "sends a signal without data exactly when the client's snapshot changes",
  () =>
    assertForRandomOffices(async (office, client) => {
      for (let index = 0; index < CHANGE_COUNT * 2; index += 1) {
        const previousText = (await client.getSnapshot()).text;
        const events = await collectSocketEvents(client, () => office.writeRandomChange());
        const hasChanged = (await client.getSnapshot()).text !== previousText;
        expect([...new Set(events.flat())]).toEqual(hasChanged ? [CHANGES_EVENT] : []);
      }
    }),
  TEST_TIMEOUT_MS,
);

it('omits the private fields that are too small for a marker', async () => {
  const owner = await server.createOwner();
  const client = await signInClient(owner);
  const { id: caseId } = await owner.createCase({ clientId: client.id });
  await owner.createRecord('hearings', { caseId, dateTime: 1, rollNumber: 17 });
  const publicFields = Object.values(PUBLIC_FIELDS).flat();
  const privateFields = RESOURCE_NAMES.flatMap(listColumns).filter((field) => !publicFields.includes(field));

  const { text } = await client.getSnapshot();
  expect(privateFields.filter((field) => text.includes(`"${field}":`))).toEqual([]);
});

import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
const { records } = server.context.database;
afterAll(server.close);
afterEach(() => vi.restoreAllMocks());

/** Runs `write` once, after the next pull has chosen its version range and before it reads any row. */
function writeDuringNextPull(write) {
  const { listChangedResources } = records;
  vi.spyOn(records, 'listChangedResources').mockImplementationOnce(async (...args) => {
    const resources = await listChangedResources(...args);
    await write();
    return resources;
  });
}

it('a pull of one change reads only the table of that change', async () => {
  const owner = await server.createOwner();
  const { id: caseId } = await owner.createCase();
  const { cursor } = await owner.pullPage();
  await owner.createRecord('notes', { caseId, text: 'س' });

  const listChangedRecords = vi.spyOn(records, 'listChangedRecords');
  expect((await owner.pullPage(cursor)).records).toMatchObject({ notes: [{ text: 'س' }] });
  expect(listChangedRecords.mock.calls.map(([, resource]) => resource)).toEqual(['notes']);
});

it('a record that is edited during a pull arrives in a further page', async () => {
  const owner = await server.createOwner();
  const { id } = await owner.createRecord('clients', { name: 'first' });
  writeDuringNextPull(() => owner.patchRecord('clients', id, { name: 'second' }));

  const { hasMore, cursor } = await owner.pullPage();
  expect(hasMore).toBe(true);
  expect((await owner.pullPage(cursor)).records.clients).toMatchObject([{ name: 'second' }]);
});

it('a lawyer who loses a case during a pull gets none of its records', async () => {
  const owner = await server.createOwner();
  const lawyer = await server.addMember(owner, 'lawyer');
  const { id: caseId } = await owner.createCase({ assignedUids: [lawyer.uid] });
  await owner.createRecord('notes', { caseId, text: 'س' });
  writeDuringNextPull(() => owner.patchRecord('cases', caseId, { assignedUids: [owner.uid] }));

  expect(Object.keys((await lawyer.pullPage()).records)).toEqual(['clients']);
});

it('a restore is reported even when the access of the member changed too', async () => {
  const owner = await server.createOwner();
  const lawyer = await server.addMember(owner, 'lawyer');
  const { cursor } = await lawyer.pullPage();
  await owner.sendRequest('PATCH', `/members/${lawyer.uid}`, { canSeeFees: false });
  await server.updateOffice(owner, { epoch: crypto.randomUUID() });

  expect((await lawyer.pullPage(cursor)).reset).toBe('backup_restored');
});

import { HOUR_MS } from '@dosseh/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { uploadDocument } from '../../../tests/support/documents';
import { createCsv, importFile } from '../../../tests/support/imports';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { startTestServer } from '../../../tests/support/testServer';

describe.each(DATABASE_KINDS)('the history on %s', async (kind) => {
  const server = await startTestServer(kind);
  let owner;
  let caseId;
  let clientId;

  beforeEach(async () => {
    owner = await server.createOwner();
    ({ id: caseId, clientId } = await owner.createCase({ circuit: '1' }));
  });
  afterAll(server.close);

  const getCaseHistory = (caller, query = '') =>
    caller.sendRequest('GET', `/cases/${caseId}/history?${query}`);
  const listEntries = async () => (await getCaseHistory(owner)).body.items;

  it('names who changed which field, and when they did it offline', async () => {
    const secretary = await server.addMember(owner, 'secretary');
    const changedAt = server.clock.getTime();
    server.clock.advanceTime(HOUR_MS);
    await secretary.patchRecord('cases', caseId, { circuit: '2', caseNumber: '1245' }, changedAt);
    expect((await listEntries())[0]).toMatchObject({
      kind: 'edit',
      uid: secretary.uid,
      changedAt,
      changes: [
        { field: 'circuit', previousValues: { circuit: '1' }, values: { circuit: '2' }, isLost: false },
      ],
    });
  });

  it('shows a value that lost a merge, and never as a previous value', async () => {
    await owner.patchRecord('cases', caseId, { circuit: '2' }, 1);
    await owner.patchRecord('cases', caseId, { circuit: '3' });
    const [latestEntry, lostEntry] = await listEntries();
    expect(lostEntry.changes).toMatchObject([{ values: { circuit: '2' }, isLost: true }]);
    expect(latestEntry.changes[0].previousValues).toEqual({ circuit: '1' });
  });

  it("includes a child's deletion and restoration", async () => {
    const { id } = await owner.createRecord('hearings', { caseId, dateTime: 1 });
    await owner.deleteRecord('hearings', id);
    await owner.patchRecord('hearings', id, { deletedAt: null });
    const entries = (await listEntries()).filter(({ recordId }) => recordId === id);
    expect(entries.map((entry) => entry.kind)).toEqual(['restoration', 'deletion', 'creation']);
  });

  it('holds no fee or note value for a member without the flags', async () => {
    await owner.createRecord('fees', { caseId, agreed: 9000 }, caseId);
    await owner.createRecord('payments', { caseId, date: '2027-01-05', amount: 100 });
    await owner.createRecord('notes', { caseId, text: 'سري' });
    await owner.createRecord('templates', {
      caseId,
      title: 'س',
      kind: 'other',
      body: 'س',
      containsNotes: true,
    });
    await uploadDocument(owner, { clientId, caseId, containsFees: true });
    const { body } = await getCaseHistory(await server.addMember(owner, 'secretary'));
    expect(await listEntries()).toHaveLength(6);
    expect(body.items).toEqual((await listEntries()).slice(-1));
  });

  it('is refused to an unassigned lawyer and to another office', async () => {
    expect((await getCaseHistory(await server.addMember(owner, 'lawyer'))).status).toBe(403);
    expect((await getCaseHistory(await server.createOwner())).status).toBe(404);
  });

  it('of a client holds nothing of their cases', async () => {
    const lawyer = await server.addMember(owner, 'lawyer');
    const { body } = await lawyer.sendRequest('GET', `/clients/${clientId}/history`);
    expect(body.items).toMatchObject([{ resource: 'clients', kind: 'creation' }]);
  });

  it('shows the same import entry before and after the first edit', async () => {
    await importFile(owner, createCsv({ الموكل: 'هدى سمير', الموبايل: '01199900106' }));
    const { id } = (await owner.listRecords('clients')).find(({ name }) => name === 'هدى سمير');
    const listClientEntries = async () =>
      (await owner.sendRequest('GET', `/clients/${id}/history`)).body.items;
    const [importEntry] = await listClientEntries();
    await owner.patchRecord('clients', id, { name: 'هدى' });
    expect(importEntry.kind).toBe('import');
    expect(await listClientEntries()).toMatchObject([
      { changes: [{ previousValues: { name: 'هدى سمير' } }] },
      importEntry,
    ]);
  });

  it('pages without a gap', async () => {
    for (const circuit of ['2', '3', '4']) await owner.patchRecord('cases', caseId, { circuit });
    const firstPage = (await getCaseHistory(owner, 'limit=2&cursor=')).body;
    const lastPage = (await getCaseHistory(owner, `limit=2&cursor=${firstPage.nextCursor}`)).body;
    expect([...firstPage.items, ...lastPage.items]).toEqual(await listEntries());
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each(['cursor=x', 'limit=201'])('refuses %s', async (query) => {
    expect((await getCaseHistory(owner, query)).status).toBe(422);
  });
});

import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
let owner;
let lawyer;

beforeEach(async () => {
  owner = await server.createOwner();
  lawyer = await server.addMember(owner, 'lawyer');
});
afterAll(server.close);

describe('a lawyer', () => {
  it('is assigned to a case that they create', async () => {
    expect((await lawyer.createCase()).assignedUids).toEqual([lawyer.uid]);
  });

  it('cannot read an unassigned case', async () => {
    const { id } = await owner.createCase();
    expect((await lawyer.getRecord('cases', id)).status).toBe(403);
    expect(await lawyer.listRecords('cases')).toEqual([]);
    expect((await lawyer.pullPage()).text).not.toContain(id);
  });

  it('cannot add to an unassigned case', async () => {
    const { id } = await owner.createCase();
    expect((await lawyer.postRecord('hearings', { caseId: id, dateTime: 1 })).status).toBe(403);
  });

  it('cannot reassign their case', async () => {
    const { id } = await lawyer.createCase();
    expect((await lawyer.patchRecord('cases', id, { assignedUids: [owner.uid] })).status).toBe(409);
  });

  it('receives the old hearings of a case once it is assigned', async () => {
    const { id } = await owner.createCase();
    const hearing = await owner.createRecord('hearings', { caseId: id, dateTime: Date.UTC(2025, 0, 5) });
    const { cursor } = await lawyer.pullPage();
    await owner.patchRecord('cases', id, { assignedUids: [lawyer.uid] });
    expect((await lawyer.pullPage(cursor)).records.hearings).toMatchObject([{ id: hearing.id }]);
  });

  it('receives a removal when a case is taken away', async () => {
    const { id } = await lawyer.createCase();
    const { cursor } = await lawyer.pullPage();
    await owner.patchRecord('cases', id, { assignedUids: [] });
    expect(await lawyer.pullPage(cursor)).toMatchObject({
      removals: [{ resource: 'cases', id }],
      tables: [],
    });
  });
});

describe('a secretary without flags', () => {
  it('neither reads nor writes notes', async () => {
    const secretary = await server.addMember(owner, 'secretary');
    const { id: caseId } = await owner.createCase();
    await owner.createRecord('notes', { caseId, text: 'MARKER' });
    expect((await secretary.pullPage()).text).not.toContain('MARKER');
    expect((await secretary.postRecord('notes', { caseId, text: 'س' })).status).toBe(403);
  });

  it('cannot share the fees with the client', async () => {
    const secretary = await server.addMember(owner, 'secretary');
    const { id } = await owner.createCase();
    expect((await secretary.patchRecord('cases', id, { feesShared: true })).status).toBe(409);
  });
});

it('stops sharing fees when a case moves to another client', async () => {
  const { id } = await owner.createCase({ feesShared: true });
  const otherClient = await owner.createRecord('clients', { name: 'آخر' });
  expect((await owner.patchRecord('cases', id, { clientId: otherClient.id })).body.feesShared).toBe(false);
});

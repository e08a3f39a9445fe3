import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createPdfBytes, uploadDocument } from '../../../tests/support/documents';
import { collectSocketEvents, signInClient } from '../../../tests/support/portalFixtures';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { startTestServer } from '../../../tests/support/testServer';

describe.each(DATABASE_KINDS)('the portal on %s', async (kind) => {
  const server = await startTestServer(kind);
  let owner;
  let client;
  let caseId;

  beforeEach(async () => {
    owner = await server.createOwner();
    client = await signInClient(owner);
    caseId = (await owner.createCase({ clientId: client.id, feesShared: true })).id;
    await owner.createRecord('fees', { caseId, agreed: 10_000 }, caseId);
  });
  afterAll(server.close);

  async function shareDocument(fields = {}) {
    return (await uploadDocument(owner, { clientId: client.id, caseId, sharedWithClient: true, ...fields }))
      .body.id;
  }

  const getPreview = (member) => member.sendRequest('GET', `/clients/${client.id}/portal-preview`);

  it('gives the totals of shared fees', async () => {
    await owner.createRecord('payments', { caseId, date: '2027-01-05', amount: 3000.1 });
    await owner.createRecord('payments', { caseId, date: '2027-01-06', amount: 1999.9 });
    expect((await client.getSnapshot()).body.cases[0].fees).toMatchObject({
      agreed: 10_000,
      paid: 5000,
      remaining: 5000,
    });
  });

  it('serves the file of a shared document', async () => {
    expect((await client.getRecord('documents', await shareDocument())).bytes).toEqual(createPdfBytes());
  });

  it('answers an unshared document as it answers a missing one', async () => {
    const unshared = await client.getRecord('documents', await shareDocument({ sharedWithClient: false }));
    expect(unshared.body).toEqual({
      ...(await client.getRecord('documents', randomUUID())).body,
      status: 403,
    });
  });

  it('refuses a document that is shared with another client', async () => {
    const id = await shareDocument({ caseId: null });
    const otherClient = await signInClient(owner);
    expect((await client.getRecord('documents', id)).status).toBe(200);
    expect((await otherClient.getRecord('documents', id)).status).toBe(403);
  });

  it("omits the cases of another office's client with the same id", async () => {
    const otherOwner = await server.createOwner();
    await otherOwner.createRecord('clients', { name: 'هدى' }, client.id);
    await otherOwner.createCase({ clientId: client.id });
    expect((await client.getSnapshot()).body.cases.map(({ id }) => id)).toEqual([caseId]);
  });

  it.each([
    ['it is deleted', {}, (id) => owner.deleteRecord('documents', id)],
    ['its case is deleted', {}, () => owner.deleteRecord('cases', caseId)],
    [
      'it holds fees that are no longer shared',
      { containsFees: true },
      () => owner.patchRecord('cases', caseId, { feesShared: false }),
    ],
    [
      "it is the client's statement and one case has unshared fees",
      { containsFees: true, caseId: null },
      () => owner.createCase({ clientId: client.id }),
    ],
    [
      "it is the client's statement and a case moves to another client",
      { containsFees: true, caseId: null },
      async () => {
        await owner.createCase({ clientId: client.id, feesShared: true });
        await owner.patchRecord('cases', caseId, { clientId: (await signInClient(owner)).id });
      },
    ],
  ])('withdraws a document when %s', async (_name, fields, change) => {
    const id = await shareDocument(fields);
    expect((await client.getSnapshot()).text).toContain(id);
    await change(id);
    expect((await client.getSnapshot()).text).not.toContain(id);
    expect((await client.getRecord('documents', id)).status).toBe(403);
  });

  it('moves a case to another client without its fees and documents', async () => {
    const other = await signInClient(owner);
    await shareDocument();
    await owner.patchRecord('cases', caseId, { clientId: other.id });
    expect((await client.getSnapshot()).body).toMatchObject({ cases: [], documents: [] });
    expect((await other.getSnapshot()).body).toMatchObject({
      cases: [{ id: caseId, fees: null }],
      documents: [],
    });
  });

  it("sends no signal for private work on the client's case or for another client's activity", async () => {
    const other = await signInClient(owner);
    const hearing = await owner.createRecord('hearings', { caseId, dateTime: 1 });
    const events = await collectSocketEvents(client, async () => {
      await owner.createRecord('notes', { caseId, text: 'سري' });
      await owner.patchRecord('hearings', hearing.id, { requiredAction: 'سري' });
      await shareDocument({ sharedWithClient: false });
      await owner.createCase({ clientId: other.id });
      await other.sendMessage('مرحبًا');
    });
    expect(events).toEqual([]);
  });

  it("previews for the owner exactly the client's snapshot", async () => {
    await owner.createRecord('messages', {
      clientId: client.id,
      text: '',
      documentId: await shareDocument(),
    });
    expect((await getPreview(owner)).body).toEqual((await client.getSnapshot()).body);
  });

  it('previews no unassigned case for a lawyer', async () => {
    await owner.createRecord('messages', {
      clientId: client.id,
      text: '',
      documentId: await shareDocument(),
    });
    const { body } = await getPreview(await server.addMember(owner, 'lawyer'));
    expect(body).toMatchObject({
      cases: [],
      documents: [],
      messages: [{ documentId: null, hasDocument: true }],
    });
  });

  it('previews no fees for a member without canSeeFees', async () => {
    await shareDocument({ containsFees: true });
    const { body } = await getPreview(await server.addMember(owner, 'secretary'));
    expect(body).toMatchObject({ cases: [{ id: caseId, fees: null }], documents: [] });
  });
});

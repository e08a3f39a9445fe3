import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { uploadDocument } from '../../../tests/support/documents';
import { signInClient } from '../../../tests/support/portalFixtures';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
let owner;
let client;
let filing;

beforeEach(async () => {
  owner = await server.createOwner();
  client = await signInClient(owner);
  filing = { clientId: client.id, caseId: (await owner.createCase({ clientId: client.id })).id };
});
afterAll(server.close);

const createDocument = async (fields = {}) => (await uploadDocument(owner, { ...filing, ...fields })).body;
const getDownloadStatus = async (caller, { id }) => (await caller.getRecord('documents', id)).status;

describe('a member', () => {
  it('downloads a document only while assigned to its case', async () => {
    const lawyer = await server.addMember(owner, 'lawyer');
    const document = await createDocument();
    await owner.patchRecord('cases', filing.caseId, { assignedUids: [lawyer.uid] });
    expect(await getDownloadStatus(lawyer, document)).toBe(200);
    await owner.patchRecord('cases', filing.caseId, { assignedUids: [] });
    expect(await getDownloadStatus(lawyer, document)).toBe(403);
  });

  it('receives the old documents of a case on being assigned to it', async () => {
    const lawyer = await server.addMember(owner, 'lawyer');
    const { id } = await createDocument();
    const { cursor } = await lawyer.pullPage();
    await owner.patchRecord('cases', filing.caseId, { assignedUids: [lawyer.uid] });
    expect((await lawyer.pullPage(cursor)).records.documents).toMatchObject([{ id }]);
  });

  it('needs no assignment for a document under no case', async () => {
    const lawyer = await server.addMember(owner, 'lawyer');
    expect(await getDownloadStatus(lawyer, await createDocument({ caseId: null }))).toBe(200);
  });

  it('cannot upload to an unassigned case', async () => {
    expect((await uploadDocument(await server.addMember(owner, 'lawyer'), filing)).status).toBe(403);
  });

  it.each([
    ['containsFees', 'canSeeFees'],
    ['containsNotes', 'canSeeNotes'],
  ])('gets a document with %s only with %s', async (field, flag) => {
    const document = await createDocument({ [field]: true });
    const secretary = await server.addMember(owner, 'secretary', { [flag]: false });
    expect(await getDownloadStatus(secretary, document)).toBe(403);
    expect((await secretary.pullPage()).text).not.toContain(document.id);
    expect(
      await getDownloadStatus(await server.addMember(owner, 'secretary', { [flag]: true }), document),
    ).toBe(200);
  });

  it('cannot download from another office', async () => {
    expect(await getDownloadStatus(await server.createOwner(), await createDocument())).toBe(404);
  });

  it('cannot download a deleted document until it is restored', async () => {
    const document = await createDocument();
    await owner.deleteRecord('documents', document.id);
    expect(await getDownloadStatus(owner, document)).toBe(404);
    await owner.patchRecord('documents', document.id, { deletedAt: null });
    expect(await getDownloadStatus(owner, document)).toBe(200);
  });

  it('cannot give a document under no case to another client', async () => {
    const { id } = await createDocument({ caseId: null });
    const { body } = await owner.patchRecord('documents', id, { clientId: (await signInClient(owner)).id });
    expect(body.errors).toEqual([{ field: 'clientId', code: 'immutable' }]);
  });
});

describe('a client', () => {
  it('downloads a document only while it is shared', async () => {
    const document = await createDocument({ sharedWithClient: true });
    expect((await client.getRecord('documents', document.id)).text).toContain('confidential memorandum');
    await owner.patchRecord('documents', document.id, { sharedWithClient: false });
    expect(await getDownloadStatus(client, document)).toBe(403);
  });

  it("cannot download another client's shared document", async () => {
    const document = await createDocument({ sharedWithClient: true });
    expect(await getDownloadStatus(await signInClient(owner), document)).toBe(403);
  });

  it('never gets a document made from internal notes', async () => {
    const document = await createDocument({ containsNotes: true, sharedWithClient: true });
    expect(await getDownloadStatus(client, document)).toBe(403);
    await owner.patchRecord('documents', document.id, { sharedWithClient: true });
    expect(await getDownloadStatus(client, document)).toBe(403);
  });
});

describe('when a case changes client', () => {
  async function moveCase() {
    const { id: clientId } = await owner.createRecord('clients', { name: 'هدى سمير' });
    await owner.patchRecord('cases', filing.caseId, { clientId });
    return clientId;
  }

  it('its documents move and stop being shared', async () => {
    const document = await createDocument({ sharedWithClient: true });
    const { cursor } = await owner.pullPage();
    const clientId = await moveCase();
    expect((await owner.pullPage(cursor)).records.documents).toMatchObject([
      { clientId, sharedWithClient: false },
    ]);
    expect(await getDownloadStatus(client, document)).toBe(403);
  });

  it('a deleted document is restored under the new client, unshared', async () => {
    const { id } = await createDocument({ sharedWithClient: true });
    await owner.deleteRecord('documents', id);
    const clientId = await moveCase();
    const { body } = await owner.patchRecord('documents', id, { deletedAt: null });
    expect(body).toMatchObject({ clientId, sharedWithClient: false });
  });

  it('an upload queued before the move goes to the new client, unshared', async () => {
    const clientId = await moveCase();
    expect(await createDocument({ sharedWithClient: true })).toMatchObject({
      clientId,
      sharedWithClient: false,
    });
  });

  it('sharing takes effect only when it names the new client', async () => {
    const { id } = await createDocument();
    const clientId = await moveCase();
    const shareWith = async (clientId) =>
      (await owner.patchRecord('documents', id, { clientId, sharedWithClient: true })).body;
    expect(await shareWith(client.id)).toMatchObject({ clientId, sharedWithClient: false });
    expect(await shareWith(clientId)).toMatchObject({ clientId, sharedWithClient: true });
  });
});

import { MAX_MESSAGE_LENGTH } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { uploadDocument } from '../../../tests/support/documents';
import { signInClient } from '../../../tests/support/portalFixtures';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
let owner;
let client;

beforeEach(async () => {
  owner = await server.createOwner();
  client = await signInClient(owner);
});
afterAll(server.close);

const postMessage = (fields = {}) =>
  owner.postRecord('messages', { clientId: client.id, text: 'تأجلت الجلسة', ...fields });
const listThread = async () => (await client.getSnapshot()).body.messages;

describe("a client's message", () => {
  it('is stored once when it is sent twice', async () => {
    const id = randomUUID();
    await client.sendMessage('مرحبًا', id);
    expect((await client.sendMessage('مرحبًا', id)).status).toBe(201);
    expect(await owner.listRecords('messages')).toMatchObject([{ id, senderRole: 'client', readAt: null }]);
  });

  it("cannot replace another client's message", async () => {
    const { id } = (await (await signInClient(owner)).sendMessage('الأصل')).body;
    expect((await client.sendMessage('بديل', id)).status).toBe(409);
    expect((await owner.getRecord('messages', id)).body.text).toBe('الأصل');
  });

  it('cannot be reworded by the office', async () => {
    const { id } = (await client.sendMessage('أرفض التسوية')).body;
    expect((await owner.patchRecord('messages', id, { text: 'أقبل التسوية' })).status).toBe(422);
  });

  it("notifies the owner, the secretaries and the lawyers of the client's cases", async () => {
    const lawyer = await server.addMember(owner, 'lawyer');
    const secretary = await server.addMember(owner, 'secretary');
    await server.addMember(owner, 'lawyer');
    await lawyer.createCase({ clientId: client.id });
    await client.sendMessage('مرحبًا');
    expect(server.push.sends.at(-1)).toEqual({
      uids: [owner.uid, lawyer.uid, secretary.uid],
      payload: { kind: 'message', officeId: owner.officeId, clientId: client.id },
    });
  });

  it.each([
    ['required', ' '],
    ['too_long', 'م'.repeat(MAX_MESSAGE_LENGTH + 1)],
  ])('is refused with the code %s', async (code, text) => {
    expect((await client.sendMessage(text)).body.errors).toEqual([{ field: 'text', code }]);
  });

  it('is refused past 120 in an hour', async () => {
    for (let index = 0; index < 120; index += 1) await client.sendMessage('مرحبًا');
    expect((await client.sendMessage('مرحبًا')).status).toBe(429);
    expect(await listThread()).toHaveLength(120);
  });
});

describe("the office's message", () => {
  it('cannot set its own senderRole or readAt', async () => {
    const { id } = (await postMessage({ senderRole: 'client', readAt: 1 })).body;
    await owner.patchRecord('messages', id, { senderRole: 'client', readAt: 1 });
    expect(await listThread()).toMatchObject([{ senderRole: 'office', readAt: null }]);
  });

  it('keeps its order among the messages of one push', async () => {
    const texts = ['1', '2', '3', '4', '5', '6'];
    await owner.pushChanges(
      texts.map((text) => owner.createChange('messages', randomUUID(), { clientId: client.id, text })),
    );
    expect((await listThread()).map(({ text }) => text)).toEqual(texts);
  });

  it('is marked as read by its own client only', async () => {
    const ids = [(await postMessage()).body.id];
    await (await signInClient(owner)).sendRequest('POST', '/portal/messages/read', { ids });
    expect(await listThread()).toMatchObject([{ readAt: null }]);
    await client.sendRequest('POST', '/portal/messages/read', { ids });
    expect(await listThread()).toMatchObject([{ readAt: expect.any(Number) }]);
  });

  it('is unread again after an edit', async () => {
    const { id } = (await postMessage()).body;
    await client.sendRequest('POST', '/portal/messages/read', { ids: [id] });
    await owner.patchRecord('messages', id, { text: 'يلزم حضورك' });
    expect(await listThread()).toMatchObject([{ text: 'يلزم حضورك', readAt: null }]);
  });

  it('needs text or a document', async () => {
    expect((await postMessage({ text: ' ' })).body.errors).toEqual([{ field: 'text', code: 'required' }]);
  });
});

describe('a document link', () => {
  it('is refused for an unshared document', async () => {
    const documentId = (await uploadDocument(owner, { clientId: client.id })).body.id;
    expect((await postMessage({ documentId })).body.code).toBe('document_not_shared');
  });

  it("is refused for another client's document", async () => {
    const other = await signInClient(owner);
    const documentId = (await uploadDocument(owner, { clientId: other.id, sharedWithClient: true })).body.id;
    expect((await postMessage({ documentId })).body.code).toBe('document_not_shared');
  });

  it('stops working when sharing ends', async () => {
    const documentId = (await uploadDocument(owner, { clientId: client.id, sharedWithClient: true })).body.id;
    await postMessage({ documentId });
    expect(await listThread()).toMatchObject([{ documentId }]);
    await owner.patchRecord('documents', documentId, { sharedWithClient: false });
    expect(await listThread()).toMatchObject([{ documentId: null, hasDocument: true }]);
  });
});

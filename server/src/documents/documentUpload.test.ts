import { MAX_DOCUMENT_BYTES, MIME_TYPES } from '@dosseh/domain';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createPdfBytes, uploadDocument } from '../../../tests/support/documents';
import { startTestServer } from '../../../tests/support/testServer';
import { createDocument } from './documentService';

const server = await startTestServer();
const { blobStore } = server.fileStorage;
let owner;
let clientId;

beforeEach(async () => {
  owner = await server.createOwner();
  clientId = (await owner.createRecord('clients', { name: 'هدى سمير' })).id;
});
afterAll(server.close);

const listStoredKeys = () => blobStore.listKeys(`offices/${owner.officeId}/`);

/** Sends the parts in the given order and without a Content-Length. `droppedByteCount` cuts the body short. */
async function postParts(parts, droppedByteCount = 0) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), clientId, title: 'عقد', ...parts }))
    form.append(name, value);
  const encoded = new Response(form);
  const body = await encoded.blob();
  const response = await fetch(`${server.url}/documents`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${owner.token}`, 'Content-Type': encoded.headers.get('Content-Type') },
    body: body.slice(0, body.size - droppedByteCount).stream(),
    duplex: 'half',
  });
  return response.json();
}

describe('an uploaded file', () => {
  it('downloads with the same bytes', async () => {
    const bytes = Buffer.concat([createPdfBytes(), randomBytes(300_000)]);
    const { status, body } = await uploadDocument(owner, { clientId, caseId: '', pages: 3 }, bytes);
    expect(status).toBe(201);
    expect(body).toMatchObject({ title: 'صحيفة الدعوى', caseId: null, pages: 3, sharedWithClient: false });
    expect((await owner.getRecord('documents', body.id)).bytes.equals(bytes)).toBe(true);
  });

  it('is stored without any of its plaintext', async () => {
    const { body } = await uploadDocument(owner, { clientId }, createPdfBytes('settlement '.repeat(20_000)));
    const storedBytes = await buffer(await blobStore.readBlob(body.storagePath));
    expect(storedBytes.length).toBeGreaterThan(body.byteCount);
    expect(storedBytes.includes('settlement') || storedBytes.includes('%PDF-1.7')).toBe(false);
  });

  it('takes its type from its content, not from what the sender declares', async () => {
    const { body } = await uploadDocument(owner, { clientId }, readFileSync('assets/images/icon.png'));
    expect((await owner.getRecord('documents', body.id)).headers.get('Content-Type')).toBe(MIME_TYPES.png);
  });

  it('downloads under its whole title, slash included', async () => {
    const { body } = await uploadDocument(owner, { clientId, title: 'حكم 1245/2026' });
    const disposition = (await owner.getRecord('documents', body.id)).headers.get('Content-Disposition');
    expect(disposition).toContain(encodeURIComponent('حكم 1245-2026.pdf'));
  });

  it('may have exactly the maximum size', async () => {
    const { body } = await uploadDocument(owner, { clientId }, createPdfBytes('', MAX_DOCUMENT_BYTES));
    expect(body.byteCount).toBe(MAX_DOCUMENT_BYTES);
  });
});

describe('an upload with the id of an existing document', () => {
  it('changes neither the file nor later edits', async () => {
    const { id } = (await uploadDocument(owner, { clientId }, createPdfBytes('first'))).body;
    await owner.patchRecord('documents', id, { title: 'اسم جديد' });
    const retry = await uploadDocument(owner, { id, clientId }, createPdfBytes('second', 2_000_000));
    expect(retry).toMatchObject({ status: 201, body: { title: 'اسم جديد' } });
    expect((await owner.getRecord('documents', id)).text).toContain('first');
  });

  it('stores one file when the attempts overlap', async () => {
    const fields = { id: randomUUID(), clientId };
    const responses = await Promise.all([1, 2, 3].map(() => uploadDocument(owner, fields)));
    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await listStoredKeys()).toEqual([responses[0].body.storagePath]);
  });
});

describe('a refused upload stores nothing', () => {
  const file = new Blob([createPdfBytes()]);
  const uploadBytes = async (bytes) => (await uploadDocument(owner, { clientId }, bytes)).body;

  it.each([
    ['an empty file', () => uploadBytes(Buffer.alloc(0)), 422, 'file_empty'],
    [
      'a web page named as a PDF',
      () => uploadBytes(Buffer.from('<html></html>')),
      422,
      'file_type_unsupported',
    ],
    [
      'a damaged zip',
      () => uploadBytes(Buffer.from('PK\x03\x04'.padEnd(99, 'x'))),
      422,
      'file_type_unsupported',
    ],
    [
      'a Content-Length past the limit',
      () => uploadBytes(createPdfBytes('', 60_000_000)),
      413,
      'document_too_large',
    ],
    [
      'a streamed file one byte past the limit',
      () => postParts({ file: new Blob([createPdfBytes('', MAX_DOCUMENT_BYTES + 1)]) }),
      413,
      'document_too_large',
    ],
    ['a body that is cut off', () => postParts({ file }, 50), 400, 'malformed_request'],
    ['a field after the file', () => postParts({ file, containsFees: 'true' }), 400, 'malformed_request'],
    ['no file', () => postParts({}), 422, 'validation_failed'],
    ['a blank title', () => postParts({ title: ' ', file }), 422, 'validation_failed'],
    ['an unknown client', () => postParts({ clientId: randomUUID(), file }), 422, 'validation_failed'],
  ])('%s', async (_input, sendUpload, status, code) => {
    expect(await sendUpload()).toMatchObject({ status, code });
    expect(await listStoredKeys()).toEqual([]);
    expect(await owner.listRecords('documents')).toEqual([]);
  });

  it('a member who is removed while the file arrives', async () => {
    const member = await server.addMember(owner, 'secretary');
    const office = await server.context.database.offices.findOffice(owner.officeId);
    async function* generateContent() {
      yield createPdfBytes();
      await owner.sendRequest('DELETE', `/members/${member.uid}`);
    }
    const upload = { id: randomUUID(), clientId, title: 'عقد' };
    await expect(
      createDocument(server.context, { office, member }, upload, generateContent()),
    ).rejects.toThrow('forbidden');
    expect(await listStoredKeys()).toEqual([]);
  });

  it('an expired subscription', async () => {
    await server.updateOffice(owner, { subscriptionUntil: '2020-01-01' });
    expect((await uploadDocument(owner, { clientId })).status).toBe(402);
    expect(await listStoredKeys()).toEqual([]);
  });
});

describe('a document row', () => {
  const fileFields = { mime: MIME_TYPES.png, byteCount: 1, storagePath: 'offices/other/documents/file' };

  it('cannot be created through JSON', async () => {
    const { body } = await owner.postRecord('documents', { clientId, title: 'عقد', ...fileFields });
    expect(body.errors).toEqual([{ field: 'file', code: 'required' }]);
  });

  it('cannot be created through sync', async () => {
    const change = owner.createChange('documents', randomUUID(), { clientId, title: 'عقد', ...fileFields });
    const [result] = await owner.pushChanges([change]);
    expect(result.errors).toEqual([{ field: 'file', code: 'required' }]);
  });

  it('cannot be pointed at another file', async () => {
    const { id, mime, byteCount, storagePath } = (await uploadDocument(owner, { clientId })).body;
    expect((await owner.patchRecord('documents', id, fileFields)).body).toMatchObject({
      mime,
      byteCount,
      storagePath,
    });
  });
});

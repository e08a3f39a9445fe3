import { readFileSync } from 'node:fs';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createPdfBytes, uploadDocument } from '../../../tests/support/documents';
import { TestDocumentDevice } from '../../../tests/support/TestDocumentDevice';
import { startTestServer } from '../../../tests/support/testServer';
import { deleteAndPurge } from '../../../tests/support/trash';

const QUOTA_BYTES = 1000;

const server = await startTestServer();
const { database, settings, fileStorage } = server.context;
let owner;
let filing;

beforeEach(async () => {
  settings.storageQuotaBytes = QUOTA_BYTES;
  owner = await server.createOwner();
  const { id: caseId, clientId } = await owner.createCase();
  filing = { clientId, caseId };
});
afterAll(server.close);

const uploadBytes = (byteCount, fields = {}) =>
  uploadDocument(owner, { ...filing, ...fields }, createPdfBytes('', byteCount));
const getStoredByteCount = async () => (await database.offices.findOffice(owner.officeId)).storedByteCount;

it('accepts documents up to the quota', async () => {
  await uploadBytes(600);
  expect((await uploadBytes(400)).status).toBe(201);
});

it('refuses a document past the quota, and deletes its file', async () => {
  await uploadBytes(600);
  expect((await uploadBytes(401)).body).toMatchObject({ status: 409, code: 'storage_quota_reached' });
  expect(await fileStorage.blobStore.listKeys(`offices/${owner.officeId}/`)).toHaveLength(1);
});

it('holds for concurrent uploads', async () => {
  const responses = await Promise.all([uploadBytes(600), uploadBytes(600)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it('accepts the retry of an upload that filled the quota', async () => {
  const { id } = (await uploadBytes(QUOTA_BYTES)).body;
  expect((await uploadBytes(QUOTA_BYTES, { id })).status).toBe(201);
});

it('counts a document once, also after an edit and in the trash', async () => {
  const { id } = (await uploadBytes(600)).body;
  await owner.patchRecord('documents', id, { title: 'حافظة' });
  await owner.deleteRecord('documents', id);
  expect(await getStoredByteCount()).toBe(600);
});

it.each([
  ['documents', 'id'],
  ['cases', 'caseId'],
  ['clients', 'clientId'],
])('releases the size of a document at the purge of %s', async (resource, field) => {
  const document = (await uploadBytes(600)).body;
  await uploadBytes(100, { clientId: (await owner.createCase()).clientId, caseId: null });
  await deleteAndPurge(owner, resource, document[field]);
  expect(await getStoredByteCount()).toBe(100);
});

it('the migration counts the documents that an office already has', async () => {
  await uploadBytes(600);
  await server.runSql('UPDATE offices SET storedByteCount = 0');
  await server.runSql(readFileSync('server/migrations/020.do.office-storage-totals.sql', 'utf8'));
  expect(await getStoredByteCount()).toBe(600);
});

it('a phone keeps a refused document, and sends it once the quota is raised', async () => {
  const device = await TestDocumentDevice.open(owner);
  const bytes = createPdfBytes('', QUOTA_BYTES + 1);
  const { id } = await device.addPdf(filing, bytes);
  await device.runSync();
  await device.restartApp();
  expect(device.documents.pendingDocuments).toMatchObject([
    { upload: { problem: { code: 'storage_quota_reached' } } },
  ]);

  settings.storageQuotaBytes = 2 * QUOTA_BYTES;
  await device.documents.retryUpload(id);
  await device.runSync();
  expect((await owner.getRecord('documents', id)).bytes).toEqual(bytes);
});

import { afterAll, beforeEach, expect, it } from 'vitest';
import { FakeFileServices } from '../../../dev/standIns/app/FakeFileServices';
import { createPdfBytes, uploadDocument } from '../../../tests/support/documents';
import { NODE_TRANSPORTS } from '../../../tests/support/nodeTransports';
import { startTestServer } from '../../../tests/support/testServer';
import { ApiClient, ConnectionError } from '../api/apiClient';
import { openLocalCopy } from '../storage/localCopy';
import { DocumentCache } from './documentCache';

const FILE_BYTES = createPdfBytes('claim', 1000);
const MAX_CACHE_BYTES = 2500;

const server = await startTestServer('memory');
const owner = await server.createOwner();
const { clientId } = await owner.createCase();
const documents = await Promise.all(
  [1, 2, 3].map(async () => (await uploadDocument(owner, { clientId }, FILE_BYTES)).body),
);
const [first, second, third] = documents;
let services;
let cache;

beforeEach(async () => {
  services = new FakeFileServices(server.url, NODE_TRANSPORTS);
  const api = new ApiClient(services, { token: owner.token });
  cache = new DocumentCache({ services, api }, await openLocalCopy(services, 'test'), MAX_CACHE_BYTES);
});
afterAll(server.close);

const listCachedDocuments = () => documents.filter(({ id }) => cache.hasDocument(id));

it('evicts the least recently opened document past its cap', async () => {
  for (const document of [first, second, first, third]) await cache.readDocument(document);
  expect(listCachedDocuments()).toEqual([first, third]);
  expect(services.fileStore.files.size).toBe(2);
});

it('never evicts a pinned document', async () => {
  cache.pinDocuments([first]);
  for (const document of documents) await cache.readDocument(document);
  expect(listCachedDocuments()).toEqual([first, third]);
});

it('pins no more than fits', () => {
  expect(cache.pinDocuments(documents)).toEqual([first, second]);
});

it('downloads a damaged copy again', async () => {
  await cache.readDocument(first);
  for (const bytes of services.fileStore.files.values()) bytes[20] ^= 1;
  expect(Buffer.from(await cache.readDocument(first))).toEqual(FILE_BYTES);
});

it('does not keep a download of the wrong length', async () => {
  services.deviceStatus.interceptRequest = async (_config, sendRequest) => ({
    ...(await sendRequest()),
    data: Buffer.from('<html>Wi-Fi sign-in</html>'),
  });
  await expect(cache.readDocument(first)).rejects.toThrow(ConnectionError);
  expect(listCachedDocuments()).toEqual([]);
});

it("rejects with the server's problem", async () => {
  const read = cache.readDocument({ id: crypto.randomUUID(), byteCount: 1 });
  await expect(read).rejects.toMatchObject({ problem: { status: 404, code: 'not_found' } });
});

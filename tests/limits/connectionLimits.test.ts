// Fake timers do not reach Node's HTTP timeouts, so each test asserts the configured value and then shortens it.
import { HOUR_MS, MINUTE_MS } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { Readable } from 'node:stream';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { createPdfBytes, uploadDocument } from '../support/documents';
import { startTestServer } from '../support/testServer';

const SHORT_TIMEOUT_MS = 20;

let httpServer;
vi.spyOn(http, 'createServer').mockImplementationOnce((options) => {
  httpServer = new http.Server({ ...options, connectionsCheckingInterval: SHORT_TIMEOUT_MS });
  return httpServer;
});
const server = await startTestServer('memory');
const owner = await server.createOwner();
const { clientId } = await owner.createCase();
const Authorization = `Bearer ${owner.token}`;
afterAll(server.close);

it('an upload that is incomplete after an hour gets 408 and stores nothing', async () => {
  const { requestTimeout, headersTimeout } = httpServer;
  expect(requestTimeout).toBe(HOUR_MS);
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), clientId, title: 'حكم' }))
    form.append(name, value);
  form.append('file', new Blob([createPdfBytes('', 10_000)]));
  const body = new Response(form);
  const headers = { Authorization, 'Content-Type': body.headers.get('Content-Type') };
  const writeFile = vi.spyOn(server.fileStorage, 'writeFile');
  const request = http.request(`${server.url}/documents`, { method: 'POST', headers });
  request.write(Buffer.from(await body.arrayBuffer(), 0, 5000));
  await vi.waitUntil(() => writeFile.mock.calls.length > 0, { timeout: 30_000 });

  Object.assign(httpServer, { requestTimeout: SHORT_TIMEOUT_MS, headersTimeout: SHORT_TIMEOUT_MS });
  const [response] = await once(request, 'response');
  Object.assign(httpServer, { requestTimeout, headersTimeout });
  expect(response.resume().statusCode).toBe(408);
  await expect(writeFile.mock.results[0].value).rejects.toThrow();
  expect(await server.fileStorage.blobStore.listKeys('')).toEqual([]);
});

it('an export that is not read for five minutes ends and closes its document', async () => {
  await uploadDocument(owner, { clientId });
  const endlessDocument = new Readable({
    read: (byteCount) => endlessDocument.push(Buffer.alloc(byteCount)),
  });
  vi.spyOn(server.fileStorage, 'readFile').mockResolvedValueOnce(endlessDocument);
  const request = http.get(`${server.url}/exports/archive`, { headers: { Authorization } });
  onTestFinished(() => void request.destroy());
  const [[{ socket }]] = await Promise.all([
    once(httpServer, 'request'),
    once(request, 'response'),
    once(endlessDocument, 'pause'),
  ]);
  expect(socket.timeout).toBe(5 * MINUTE_MS);

  socket.setTimeout(SHORT_TIMEOUT_MS);
  await expect.poll(() => [socket.destroyed, endlessDocument.destroyed]).toEqual([true, true]);
});

it.each([
  [15, 200],
  [16, 431],
])('a request with a header of %i KiB gets %i', async (kibibytes, expectedStatus) => {
  const headers = { 'X-Padding': 'a'.repeat(kibibytes * 1024) };
  expect((await owner.sendRequest('GET', '/health', undefined, headers)).status).toBe(expectedStatus);
});

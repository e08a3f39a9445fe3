import { afterAll, expect, it, vi } from 'vitest';
import { startTestServer } from '../../tests/support/testServer';

const server = await startTestServer('memory');
afterAll(server.close);

it("returns the request id that it logs, and ignores the caller's", async () => {
  const { headers } = await server
    .createCaller()
    .sendRequest('GET', '/health', undefined, { 'X-Request-Id': 'MARKER' });
  await expect.poll(() => server.logLines.join('')).toContain(`"id":"${headers.get('X-Request-Id')}"`);
  expect(server.logLines.join('')).not.toContain('MARKER');
});

it('acknowledges a committed write whose side effect fails', async () => {
  const owner = await server.createOwner();
  vi.spyOn(server.context.liveUpdates, 'signalOffice').mockImplementationOnce(() => {
    throw new Error('Signal failed');
  });
  expect((await owner.postRecord('clients', { name: 'طارق' })).status).toBe(201);
  expect(server.logLines.join('')).toContain('Commit callback failed');
});

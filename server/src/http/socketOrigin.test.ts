import { once } from 'node:events';
import { afterAll, expect, it } from 'vitest';
import { createSocket } from '../../../tests/support/accountFixtures';
import { startTestServer } from '../../../tests/support/testServer';
import { createServer } from '../createServer';
import { createHttpsTransport } from './httpsTransport';

const devServer = await startTestServer('memory');
const { token } = await devServer.createOwner();
const transport = createHttpsTransport({ PUBLIC_URL: 'https://dosseh.invalid/', TRUST_PROXY: 'loopback' });
const productionServer = createServer(devServer.context, transport);
await once(transport.httpServer.listen(0, '127.0.0.1'), 'listening');
const productionUrl = `http://127.0.0.1:${transport.httpServer.address().port}`;
afterAll(() => Promise.all([productionServer.close(), devServer.close()]));

function canConnect(url, headers) {
  const socket = createSocket({ server: { url }, token }, headers);
  return new Promise((resolve) => {
    socket.once('connect', () => resolve(true)).once('connect_error', () => resolve(false));
  });
}

it.each(['https://dosseh.invalid', 'https://Dosseh.invalid:443'])(
  'accepts a socket with the origin %s',
  async (origin) => {
    expect(await canConnect(productionUrl, { origin })).toBe(true);
  },
);

it('accepts a socket without an origin', async () => {
  expect(await canConnect(productionUrl, {})).toBe(true);
});

it.each(['https://dosseh.invalid.example', 'http://dosseh.invalid', 'https://dosseh.invalid:8443', 'null'])(
  'refuses a socket with the origin %s',
  async (origin) => {
    expect(await canConnect(productionUrl, { origin })).toBe(false);
  },
);

it("the development server accepts the preview's origin", async () => {
  expect(await canConnect(devServer.url, { origin: 'http://localhost:8082' })).toBe(true);
});

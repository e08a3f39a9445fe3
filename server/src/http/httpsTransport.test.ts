import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import tls from 'node:tls';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createHttpsTransport } from './httpsTransport';

const directory = mkdtempSync(join(tmpdir(), 'dosseh-tls-'));
const opensslArguments = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout key -out certificate';
execFileSync('openssl', opensslArguments.split(' '), { cwd: directory, stdio: 'ignore' });
const settings = { TLS_CERT_PATH: join(directory, 'certificate'), TLS_KEY_PATH: join(directory, 'key') };
const { httpServer } = createHttpsTransport(settings);
await once(httpServer.listen(0, '127.0.0.1'), 'listening');

afterAll(() => {
  httpServer.close();
  rmSync(directory, { recursive: true });
});

async function negotiateProtocol(options) {
  const trust = { ca: readFileSync(settings.TLS_CERT_PATH), servername: 'localhost' };
  const socket = tls.connect(httpServer.address().port, '127.0.0.1', { ...trust, ...options });
  onTestFinished(() => socket.destroy());
  await once(socket, 'secureConnect');
  return socket.getProtocol();
}

it.each(['TLSv1.2', 'TLSv1.3'])('accepts %s', async (maxVersion) => {
  expect(await negotiateProtocol({ maxVersion })).toBe(maxVersion);
});

it.each(['AES128-GCM-SHA256', 'ECDHE-RSA-AES128-SHA'])('refuses the cipher suite %s', async (ciphers) => {
  await expect(negotiateProtocol({ maxVersion: 'TLSv1.2', ciphers })).rejects.toThrow('handshake failure');
});

it.each([
  ['TLS_CERT_PATH', join(directory, 'missing')],
  ['TLS_KEY_PATH', settings.TLS_CERT_PATH],
  ['TRUST_PROXY', 'nginx'],
])('names the setting %s when its value is unusable', (name, value) => {
  expect(() => createHttpsTransport({ ...settings, [name]: value })).toThrow(`${name}: `);
});

import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import https from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { findFreePort } from '../../dev/freePort';
import { spawnEntryPoint, waitForExit } from '../../tests/support/serverProcess';
import { openTestDatabase } from '../../tests/support/testDatabase';
import { readEnvironment, serverEnvironmentSchema } from './environment';

const database = await openTestDatabase();
const directory = mkdtempSync(path.join(tmpdir(), 'dosseh-main-'));
afterAll(async () => {
  rmSync(directory, { recursive: true });
  await database.close();
});

// No test here sends a code or runs the assistant, so the server never contacts the two API URLs.
const REQUIRED_SETTINGS = {
  DATABASE_URL: database.databaseUrl,
  PUBLIC_URL: 'https://dosseh.invalid',
  TOKEN_SECRET: randomBytes(32).toString('hex'),
  FILE_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
  FILE_STORAGE_URL: pathToFileURL(directory).href,
  WHATSAPP_API_URL: 'https://whatsapp.invalid',
  WHATSAPP_PHONE_NUMBER_ID: '1',
  WHATSAPP_ACCESS_TOKEN: 'access-token',
  WHATSAPP_TEMPLATE_NAME: 'template',
  WHATSAPP_APP_SECRET: 'app-secret',
  WHATSAPP_VERIFY_TOKEN: 'verify-token',
  ASSISTANT_API_URL: 'https://assistant.invalid',
  ASSISTANT_API_KEY: 'api-key',
  ASSISTANT_MODEL: 'model',
};

function spawnServer(settings) {
  return spawnEntryPoint('server/src/main.ts', [], { ...REQUIRED_SETTINGS, ...settings });
}

/** Runs the production server during the enclosing `describe`, and returns an object that holds its `host`. */
function setUpProductionServer(settings) {
  const server = {};
  beforeAll(async () => {
    const port = await findFreePort();
    const child = spawnServer({ ...settings, PORT: String(port) });
    child.stderr.pipe(process.stderr);
    // The first log line says that the server is listening.
    await once(child.stdout, 'data');
    server.host = `127.0.0.1:${port}`;
    return () => child.kill();
  });
  return server;
}

describe('the settings', () => {
  function readSettings(settings) {
    for (const [name, value] of Object.entries({ ...REQUIRED_SETTINGS, ...settings }))
      vi.stubEnv(name, value);
    return readEnvironment(serverEnvironmentSchema);
  }
  afterEach(() => vi.unstubAllEnvs());

  it.each(Object.keys(REQUIRED_SETTINGS))('have no default for an empty %s', (name) => {
    expect(() => readSettings({ [name]: '' })).toThrow(new RegExp(`^${name}: .+$`));
  });

  it.each([
    ['PUBLIC_URL', 'http://dosseh.invalid'],
    ['DATABASE_URL', 'postgres://database.invalid/dosseh'],
    ['FILE_ENCRYPTION_KEY', 'c2hvcnQ='],
    ['PORT', '70000'],
    ['TRIAL_DAYS', 'thirty'],
    ['CLAMD_URL', 'tcp://clamd.invalid'],
    ['STORAGE_QUOTA_GIB', '0'],
    ['HOURLY_REQUEST_LIMIT', '0'],
  ])('refuse %s=%s', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: .+$`));
  });
});

describe('the server does not start', () => {
  it('with invalid settings, and names each without its value', async () => {
    expect(
      await waitForExit(spawnServer({ TRUST_PROXY: '1', TOKEN_SECRET: 'short', ASSISTANT_API_KEY: '' })),
    ).toMatchObject({
      exitCode: 1,
      stderr: 'TOKEN_SECRET: must have at least 32 characters\nASSISTANT_API_KEY: is required\n',
    });
  });

  it('without TLS or a trusted proxy', async () => {
    expect(await waitForExit(spawnServer({ TRUST_PROXY: 'false' }))).toMatchObject({
      exitCode: 1,
      stderr: 'Set TLS_CERT_PATH and TLS_KEY_PATH, or else TRUST_PROXY\n',
    });
  });
});

describe('behind a trusted proxy, the server', () => {
  const server = setUpProductionServer({ TRUST_PROXY: 'loopback' });

  it.each([
    [{}, 'https_required'],
    [{ 'X-Forwarded-Proto': 'http' }, 'https_required'],
    [{ 'X-Forwarded-Proto': 'https' }, 'session_invalid'],
  ])('answers the headers %j with %s', async (headers, expectedCode) => {
    const response = await fetch(`http://${server.host}/account`, { headers });
    expect((await response.json()).code).toBe(expectedCode);
  });

  it('answers a health probe over plain HTTP', async () => {
    expect((await fetch(`http://${server.host}/health`)).status).toBe(200);
  });
});

describe('behind a proxy at another address, the server', () => {
  const server = setUpProductionServer({ TRUST_PROXY: '192.0.2.1' });

  it("ignores a direct caller's X-Forwarded-Proto", async () => {
    const response = await fetch(`http://${server.host}/account`, {
      headers: { 'X-Forwarded-Proto': 'https' },
    });
    expect((await response.json()).code).toBe('https_required');
  });
});

describe('with a certificate, the server', () => {
  const certificatePath = path.join(directory, 'certificate.pem');
  const keyPath = path.join(directory, 'key.pem');
  beforeAll(() => {
    const options = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...options.split(' '), '-keyout', keyPath, '-out', certificatePath], {
      stdio: 'pipe',
    });
  });
  const server = setUpProductionServer({ TLS_CERT_PATH: certificatePath, TLS_KEY_PATH: keyPath });

  it('answers over TLS, with HSTS', async () => {
    const [response] = await once(
      https.get(`https://${server.host}/account`, { ca: readFileSync(certificatePath) }),
      'response',
    );
    expect(response.resume().statusCode).toBe(401);
    expect(response.headers['strict-transport-security']).toContain('max-age');
  });

  it('does not answer plain HTTP', async () => {
    await expect(fetch(`http://${server.host}/health`)).rejects.toThrow('fetch failed');
  });
});

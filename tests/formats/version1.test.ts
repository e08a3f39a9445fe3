// Release 1.0 wrote the files under version1/. Never regenerate them: they stand for data that users hold.
import { randomBytes } from 'node:crypto';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { dropDatabase, getDatabaseUrl } from '../../dev/server/databaseSetup';
import { FakeFileServices } from '../../dev/standIns/app/FakeFileServices';
import { migrateDatabase } from '../../server/src/database/migrations';
import { connectMysqlDatabase, runWithConnection } from '../../server/src/database/mysqlDatabase';
import { openDirectoryStorage } from '../../server/src/gateways/fileStorageSettings';
import { createAppStores } from '../../src/stores/appStores';
import { createPdfBytes } from '../support/documents';
import { NODE_TRANSPORTS } from '../support/nodeTransports';
import { startTestServer } from '../support/testServer';
import manifest from './version1/manifest.json';
import pushBody from './version1/push.json';

const FIXTURE_DIRECTORY = join(import.meta.dirname, 'version1');

const databaseName = `dosseh_test_${randomBytes(6).toString('hex')}`;
const databaseUrl = new URL(`/${databaseName}`, getDatabaseUrl()).href;
const fileDirectory = mkdtempSync(join(tmpdir(), 'dosseh-formats-'));
let server;
let owner;

beforeAll(async () => {
  const dump = readFileSync(join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8');
  await runWithConnection(new URL('/', databaseUrl).href, (connection) =>
    connection.query(`CREATE DATABASE ${databaseName}; USE ${databaseName}; ${dump}`),
  );
  await migrateDatabase(databaseUrl);
  cpSync(join(FIXTURE_DIRECTORY, 'files'), fileDirectory, { recursive: true });
  server = await startTestServer('memory', {
    database: await connectMysqlDatabase(databaseUrl),
    fileStorage: openDirectoryStorage(fileDirectory, manifest.fileKey),
  });
  server.clock.setTime(manifest.time);
  owner = server.createCaller(JSON.parse(manifest.keychain.session).token);
});

afterAll(async () => {
  await server?.close();
  await server?.context.database.close();
  await dropDatabase(databaseUrl);
  rmSync(fileDirectory, { recursive: true });
});

/** Starts the app on a phone that holds the fixture's keychain and files, and returns the office's stores. */
async function openDeviceCopy({ isConnected }) {
  const services = new FakeFileServices(server.url, NODE_TRANSPORTS);
  services.clock.setTime(manifest.time);
  services.deviceStatus.setConnected(isConnected);
  for (const [key, value] of Object.entries(manifest.keychain))
    await services.secureStore.setItem(key, value);
  for (const path of readdirSync(join(FIXTURE_DIRECTORY, 'device'), { recursive: true })) {
    const sourcePath = join(FIXTURE_DIRECTORY, 'device', path);
    if (statSync(sourcePath).isFile())
      services.fileStore.writeFile(path, new Uint8Array(readFileSync(sourcePath)));
  }
  const { sessionStore } = createAppStores(services);
  await sessionStore.getState().retainSession();
  onTestFinished(sessionStore.getState().releaseSession);
  const { officeStores } = sessionStore.getState().session;
  await expect.poll(() => officeStores.recordStore.getState().isLoaded, { timeout: 30_000 }).toBe(true);
  return officeStores;
}

/** A later version may add fields, so a record may have more than the fixture has. */
function expectFixtureRecords(findRecord) {
  for (const [resource, records] of Object.entries(manifest.records)) {
    expect(
      records.map(({ id }) => findRecord(resource, id)),
      resource,
    ).toMatchObject(records);
  }
}

async function expectDocumentFile({ id, text, byteCount }) {
  const { bytes } = await owner.sendRequest('GET', `/documents/${id}`);
  expect(bytes.equals(createPdfBytes(text, byteCount))).toBe(true);
}

describe('the database', () => {
  it('migrates and keeps every record', async () => {
    const { records } = await owner.pullPage();
    expectFixtureRecords((resource, id) => records[resource].find((record) => record.id === id));
  });

  it.each([
    ['/auth/password', manifest.passwordSignIn],
    ['/auth/portal', manifest.portalSignIn],
  ])('keeps the credentials for %s', async (path, credentials) => {
    expect((await server.createCaller().sendRequest('POST', path, credentials)).status).toBe(200);
  });
});

it('a stored file of two segments decrypts', () => expectDocumentFile(manifest.storedFile));

it('a queued change with every field of its resource is accepted', async () => {
  expect(await owner.pushChanges(pushBody.changes)).toEqual(
    pushBody.changes.map(({ changeId }) => ({ changeId, status: 200 })),
  );
});

describe('the device copy', () => {
  const { queuedEdit, queuedFile } = manifest;

  it('opens offline with its records and its queue', async () => {
    const { records } = (await openDeviceCopy({ isConnected: false })).recordStore.getState();
    const findRecord = (resource, id) => records.getStoredRecords(resource).get(id);
    expectFixtureRecords(findRecord);
    expect(findRecord(queuedEdit.resource, queuedEdit.id)).toMatchObject(queuedEdit.fields);
  });

  it('sends its queued change and its queued upload', async () => {
    const { syncStore, documentStore } = await openDeviceCopy({ isConnected: true });
    await syncStore.getState().requestSync();
    await documentStore.getState().runTransfers();
    expect((await owner.getRecord(queuedEdit.resource, queuedEdit.id)).body).toMatchObject(queuedEdit.fields);
    await expectDocumentFile(queuedFile);
  });
});

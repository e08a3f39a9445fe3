import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { beforeEach, describe, expect, it } from 'vitest';
import which from 'which';
import { PASSWORD_CONFIRMATION } from '../support/accountFixtures';
import { createPdfBytes, uploadDocument } from '../support/documents';
import { signInClient } from '../support/portalFixtures';
import { TestReplica } from '../support/TestReplica';
import { ApiInstance, setUpService } from './ApiInstance';
import {
  destroyAndRestore,
  destroyData,
  getBackupDirectory,
  readTables,
  runBackup,
  runRestore,
} from './backupFixtures';
import { DatabaseService, runSql } from './services';

const PHOTO_BYTES = readFileSync('dev/seed/documents/receipt.jpeg');
const mysql = setUpService(new DatabaseService('MySQL'));
const mariadb = setUpService(new DatabaseService('MariaDB'));
let api, owner, courtCase, document;

async function installOffice(databaseService) {
  api = await ApiInstance.install(databaseService);
  owner = await api.createOwner();
  courtCase = await owner.createCase({ court: "محكمة O'Neil \\ 📁" });
  await uploadDocument(owner, { clientId: courtCase.clientId });
  [document] = await runSql(api.settings.DATABASE_URL, 'SELECT id, storagePath FROM documents');
  const form = new FormData();
  form.append('file', new Blob([PHOTO_BYTES]), 'photo.jpeg');
  await owner.sendRequest('PUT', `/profiles/${owner.uid}/photo`, form);
}

async function expectOriginalFiles() {
  expect((await owner.sendRequest('GET', `/documents/${document.id}`)).bytes).toEqual(createPdfBytes());
  expect((await owner.sendRequest('GET', '/account/profile/photo')).bytes.equals(PHOTO_BYTES)).toBe(true);
}

it.each([mysql, mariadb])(
  'backup, destruction and restore give equal rows and files on $product',
  async (service) => {
    await installOffice(service);
    await runBackup(api);
    const expectedTables = await readTables(api);
    await destroyAndRestore(api);
    expect(await readTables(api)).toEqual(expectedTables);
    await expectOriginalFiles();
  },
);

describe('create-backup', () => {
  beforeEach(() => installOffice(mysql));

  /** Runs a backup whose mysqldump creates `pausePath` after the dump, and exits only after `work`. */
  async function runPausedBackup(work) {
    const pausePath = `${api.directory}/paused`;
    const script = `#!/bin/sh
      '${which.sync('mysqldump')}' "$@" && touch '${pausePath}' || exit 1
      while [ -e '${pausePath}' ]; do sleep 0.1; done`;
    writeFileSync(`${api.directory}/mysqldump`, script, { mode: 0o700 });
    api.settings.PATH = `${api.directory}:${process.env.PATH}`;

    const backup = runBackup(api);
    await expect.poll(() => existsSync(pausePath)).toBe(true);
    await work();
    rmSync(pausePath);
    await backup;
  }

  it('keeps the files of an office that is deleted between the dump and the copy', async () => {
    await runPausedBackup(async () => {
      expect((await owner.sendRequest('DELETE', '/office', PASSWORD_CONFIRMATION)).status).toBe(204);
    });
    await destroyAndRestore(api);
    await expectOriginalFiles();
  });

  it('leaves nothing restorable when a restart of MySQL releases its lock', async () => {
    const restartMysql = () => mysql.stopProcess().then(() => mysql.start());
    await expect(runPausedBackup(restartMysql)).rejects.toThrow('Lost the connection to the database');
    expect((await runRestore(api)).stderr).toContain('is not a complete backup');
  });

  it('hard-links the files of an earlier backup', async () => {
    await runBackup(api);
    const directory = `${api.directory}/next`;
    await api.runAdmin('create-backup', '--directory', directory, '--link-from', getBackupDirectory(api));
    expect(statSync(`${directory}/${document.storagePath}`).nlink).toBe(2);
  });

  it('names a file that the storage has lost', async () => {
    rmSync(new URL(`${api.settings.FILE_STORAGE_URL}/${document.storagePath}`));
    await expect(runBackup(api)).rejects.toThrow(`with 2: Missing or damaged file: ${document.storagePath}`);
  });

  it('refuses a key that does not decrypt the stored files', async () => {
    api.settings.FILE_ENCRYPTION_KEY = randomBytes(32).toString('base64');
    await expect(runBackup(api)).rejects.toThrow('with 1: FILE_ENCRYPTION_KEY does not decrypt');
  });

  it('names a directory that it cannot create', async () => {
    writeFileSync(getBackupDirectory(api), 'not a directory');
    await expect(runBackup(api)).rejects.toThrow('with 1: Cannot create the directory');
  });

  it('leaves nothing restorable when the dump program fails', async () => {
    writeFileSync(`${api.directory}/mysqldump`, '#!/bin/sh\necho "-- partial"; exit 3', { mode: 0o700 });
    api.settings.PATH = api.directory;
    await expect(runBackup(api)).rejects.toThrow('mysqldump ended with status 3');
    expect((await runRestore(api)).stderr).toContain('is not a complete backup');
  });
});

describe('restore-backup', () => {
  beforeEach(() => installOffice(mysql));

  it('lets a phone with queued changes converge', async () => {
    await runBackup(api);
    await owner.patchRecord('cases', courtCase.id, { circuit: 'الدائرة 7' });
    const phone = await TestReplica.open(owner);
    await phone.saveRecord('clients', { name: 'queued' });
    await destroyAndRestore(api);
    // This record takes a version that the phone's cursor has already passed.
    await owner.createRecord('clients', { name: 'after the restore' });

    await phone.runSync();
    const clients = await owner.listRecords('clients');
    expect(clients).toHaveLength(3);
    expect(clients.map(({ id }) => phone.records.getRecord('clients', id)?.name)).toEqual(
      clients.map(({ name }) => name),
    );
  });

  it('does not give back access that was revoked after the backup', async () => {
    const client = await signInClient(owner);
    await runBackup(api);
    await owner.sendRequest('DELETE', `/clients/${client.id}/portal-code`);
    await destroyAndRestore(api);
    expect((await client.getSnapshot()).status).toBe(401);
  });

  it('tells the operator about revoked access, and stops, when it is given no log', async () => {
    await runBackup(api);
    await destroyData(api);
    const { stderr } = await api.runAdmin('restore-backup', '--directory', getBackupDirectory(api));
    expect(stderr).toContain('gives back all access that was revoked after');
    expect(await readTables(api)).toEqual({});
  });

  it('refuses a database that holds data', async () => {
    await runBackup(api);
    const { stderr } = await api.runAdmin(
      'restore-backup',
      '--directory',
      getBackupDirectory(api),
      '--without-log',
    );
    expect(stderr).toContain('restore into an empty one');
  });

  it('refuses a damaged dump before it changes anything', async () => {
    await runBackup(api);
    await destroyData(api);
    truncateSync(`${getBackupDirectory(api)}/database.sql.gz.enc`, 1000);
    expect(await runRestore(api)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('is damaged'),
    });
    expect(await readTables(api)).toEqual({});
  });

  it('names a damaged file and restores the rest', async () => {
    await runBackup(api);
    truncateSync(`${getBackupDirectory(api)}/${document.storagePath}`, 60);
    await expect(destroyAndRestore(api)).rejects.toThrow(
      `with 2: Missing or damaged file: ${document.storagePath}`,
    );
    await api.start();
    expect((await owner.getRecord('cases', courtCase.id)).status).toBe(200);
  });

  it('refuses the server and other commands until an interrupted restore is repeated', async () => {
    await runBackup(api);
    await destroyData(api);
    mkdirSync(`${api.directory}/files`);
    writeFileSync(`${api.directory}/files/offices`, 'not a directory');
    expect((await runRestore(api)).exitCode).toBe(1);
    await expect(api.start()).rejects.toThrow('run restore-backup again');
    expect((await api.runAdmin('list-offices')).stderr).toContain('run restore-backup again');

    rmSync(`${api.directory}/files/offices`);
    await runRestore(api);
    await api.start();
    await expectOriginalFiles();
  });

  it('names a PREVIOUS_FILE_ENCRYPTION_KEY that does not decrypt the backup', async () => {
    await runBackup(api);
    await destroyData(api);
    api.settings.PREVIOUS_FILE_ENCRYPTION_KEY = randomBytes(32).toString('base64');
    expect((await runRestore(api)).stderr).toContain('was not written with PREVIOUS_FILE_ENCRYPTION_KEY');
  });

  it('encrypts the files under a new key', async () => {
    await runBackup(api);
    api.settings.PREVIOUS_FILE_ENCRYPTION_KEY = api.settings.FILE_ENCRYPTION_KEY;
    api.settings.FILE_ENCRYPTION_KEY = randomBytes(32).toString('base64');
    await destroyAndRestore(api);
    await expectOriginalFiles();
  });
});

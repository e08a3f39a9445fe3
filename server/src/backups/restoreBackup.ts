import type { Clock } from '@dosseh/domain';
import type { Connection } from 'mysql2/promise';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../command';
import {
  applyMigrations,
  listTableNames,
  refuseNewerSchema,
  RESTORE_MARKER_TABLE,
} from '../database/migrations';
import { connectMysqlDatabase } from '../database/mysqlDatabase';
import { SqlClient } from '../database/sqlClient';
import type { BackupEnvironment } from '../environment';
import { listOwnerPrefixes, listReferencedKeys } from '../files/fileReferences';
import type { FileRepository } from '../files/fileRepository';
import type { FileStorage } from '../gateways/fileStorage';
import { openDirectoryStorage, openFileStorage } from '../gateways/fileStorageSettings';
import { DUMP_KEY, readManifest, type BackupReport, type FileReport } from './backupDirectory';
import { runWithBackupLock } from './backupLock';
import { runDatabaseTool, selectTools } from './databaseTools';
import { copyConcurrently } from './fileCopies';
import { repeatRevocations, type Revocation } from './revocationReplay';

/** Accepts a new database, a migrated one without data, and one whose restore was interrupted. */
async function requireEmptyDatabase(connection: Connection): Promise<void> {
  const tableNames = await listTableNames(connection);
  if (tableNames.includes(RESTORE_MARKER_TABLE)) return;
  for (const name of tableNames.filter((tableName) => tableName !== 'schemaversion')) {
    if (await new SqlClient(connection).selectRow('SELECT 1 FROM ?? LIMIT 1', [name]))
      throw new OperatorError(`The database at DATABASE_URL has rows in ${name}: restore into an empty one`);
  }
}

/** Resolves with false when `key` is intact in neither storage. */
async function restoreFile(source: FileStorage, target: FileStorage, key: string): Promise<boolean> {
  if (await target.isFileIntact(key)) return true;
  try {
    await target.writeFile(key, await source.readFile(key));
    return true;
  } catch (error) {
    if (await source.isFileIntact(key)) throw error;
    return false;
  }
}

/** Holds the keys of one owner at a time. */
async function restoreFiles(
  source: FileStorage,
  target: FileStorage,
  files: FileRepository,
): Promise<FileReport> {
  const report: FileReport = { fileCount: 0, missingKeys: [] };
  for (const prefix of await listOwnerPrefixes(files)) {
    await copyConcurrently(await listReferencedKeys(files, prefix), async (key) => {
      if (await restoreFile(source, target, key)) report.fileCount += 1;
      else report.missingKeys.push(key);
    });
  }
  return report;
}

/**
 * Loads the backup in `directory` into an empty database and the file storage, and repeats `revocations`. The
 * server refuses to start until it has finished, and it can be run again after a failure.
 */
export async function restoreBackup(
  environment: BackupEnvironment,
  clock: Clock,
  directory: string,
  revocations: readonly Revocation[],
): Promise<BackupReport> {
  const { DATABASE_URL, FILE_ENCRYPTION_KEY, PREVIOUS_FILE_ENCRYPTION_KEY } = environment;
  const fileStorage = openFileStorage(environment);
  const backupStorage = openDirectoryStorage(directory, PREVIOUS_FILE_ENCRYPTION_KEY ?? FILE_ENCRYPTION_KEY);
  const manifest = await readManifest(directory);
  if (!(await backupStorage.isFileIntact(DUMP_KEY))) {
    const keyName = PREVIOUS_FILE_ENCRYPTION_KEY ? 'PREVIOUS_FILE_ENCRYPTION_KEY' : 'FILE_ENCRYPTION_KEY';
    throw new OperatorError(`${DUMP_KEY} is damaged, or was not written with ${keyName}`);
  }

  return runWithBackupLock(DATABASE_URL, async (connection) => {
    await refuseNewerSchema(connection, manifest.schemaVersion);
    await requireEmptyDatabase(connection);
    await connection.query('CREATE TABLE IF NOT EXISTS ?? (id INT PRIMARY KEY)', [RESTORE_MARKER_TABLE]);
    await runDatabaseTool((await selectTools(connection)).client, DATABASE_URL, async ({ stdin }) =>
      pipeline(await backupStorage.readFile(DUMP_KEY), createGunzip(), stdin),
    );
    await applyMigrations(connection);
    await connection.query('UPDATE offices SET epoch = UUID()');
    // A code that was pending in the snapshot may have been used since.
    await connection.query('DELETE FROM verificationCodes');

    const database = await connectMysqlDatabase(DATABASE_URL);
    const fileReport = await repeatRevocations({ database, clock }, revocations)
      .then(() => restoreFiles(backupStorage, fileStorage, database.files))
      .finally(database.close);
    await connection.query('DROP TABLE ??', [RESTORE_MARKER_TABLE]);
    return { manifest, ...fileReport };
  });
}

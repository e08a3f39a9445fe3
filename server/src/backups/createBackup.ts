import type { Clock } from '@dosseh/domain';
import { existsSync } from 'node:fs';
import { link, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { OperatorError } from '../command';
import { getSchemaVersion } from '../database/migrations';
import { SqlClient } from '../database/sqlClient';
import type { BackupEnvironment } from '../environment';
import { getOwnerPrefix, listOwnerPrefixes, listReferencedKeys } from '../files/fileReferences';
import { createFileRepository, type FileRepository } from '../files/fileRepository';
import { requireMatchingKey } from '../files/storageCheck';
import type { BlobStore } from '../gateways/blobStore';
import { DirectoryBlobStore } from '../gateways/directoryBlobStore';
import { openDirectoryStorage, openFileStorage } from '../gateways/fileStorageSettings';
import { DUMP_KEY, readManifest, writeManifest, type BackupReport, type FileReport } from './backupDirectory';
import { runWithBackupLock } from './backupLock';
import { runDatabaseTool, selectTools } from './databaseTools';
import { copyConcurrently } from './fileCopies';

export interface BackupOptions {
  directory: string;
  /** An earlier backup on the same file system. A stored file never changes, so its copy there is hard-linked. */
  linkFrom?: string;
}

async function copyBlob(
  source: BlobStore,
  key: string,
  { directory, linkFrom }: BackupOptions,
): Promise<void> {
  if (linkFrom !== undefined && existsSync(path.join(linkFrom, key))) {
    await mkdir(path.join(directory, path.dirname(key)), { recursive: true, mode: 0o700 });
    return link(path.join(linkFrom, key), path.join(directory, key));
  }
  try {
    await new DirectoryBlobStore(directory).writeBlob(key, await source.readBlob(key));
  } catch (error) {
    // Under the lock, only a file that the snapshot does not refer to can vanish, such as a refused upload.
    if ((await source.listKeys(getOwnerPrefix(key))).includes(key)) throw error;
  }
}

/** Holds the keys of one owner at a time. */
async function copyFiles(
  source: BlobStore,
  files: FileRepository,
  options: BackupOptions,
): Promise<FileReport> {
  // In this order, an owner that is deleted after the snapshot is found by its row or by its deferred deletions.
  const ownerPrefixes = new Set([
    ...(await listOwnerPrefixes(files)),
    ...(await files.listDueKeys(Number.MAX_SAFE_INTEGER)).map(getOwnerPrefix),
  ]);
  const report: FileReport = { fileCount: 0, missingKeys: [] };
  for (const prefix of ownerPrefixes) {
    const referencedKeys = await listReferencedKeys(files, prefix);
    const keys = new Set(await source.listKeys(prefix));
    await copyConcurrently(keys, (key) => copyBlob(source, key, options));
    report.fileCount += keys.size;
    for (const key of referencedKeys) if (!keys.has(key)) report.missingKeys.push(key);
  }
  return report;
}

async function prepareDirectory(
  { directory, linkFrom }: BackupOptions,
  encryptionKey: string,
): Promise<void> {
  if (linkFrom !== undefined) {
    await readManifest(linkFrom);
    if (!(await openDirectoryStorage(linkFrom, encryptionKey).isFileIntact(DUMP_KEY)))
      throw new OperatorError(`${linkFrom} is damaged or has another FILE_ENCRYPTION_KEY: omit --link-from`);
  }
  await mkdir(directory, { recursive: true, mode: 0o700 }).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot create the directory ${directory}: ${error.code}`);
  });
  if ((await readdir(directory)).length > 0) throw new OperatorError(`${directory} is not empty`);
}

/**
 * Dumps one snapshot of the database and then copies the files. A file is stored before its row commits, and the
 * lock defers deletions, so the copy has every file that the snapshot refers to.
 */
export async function createBackup(
  environment: BackupEnvironment,
  clock: Clock,
  options: BackupOptions,
): Promise<BackupReport> {
  const { DATABASE_URL, FILE_ENCRYPTION_KEY } = environment;
  const fileStorage = openFileStorage(environment);
  const backupStorage = openDirectoryStorage(options.directory, FILE_ENCRYPTION_KEY);
  await prepareDirectory(options, FILE_ENCRYPTION_KEY);

  const report = await runWithBackupLock(DATABASE_URL, async (connection): Promise<BackupReport> => {
    const startedAt = new Date(clock.getTime()).toISOString();
    const schemaVersion = await getSchemaVersion(connection);
    if (schemaVersion === 0) throw new OperatorError('The database at DATABASE_URL has no Dosseh schema');
    const files = createFileRepository(new SqlClient(connection));
    // The files are copied as they are, so no single key would restore a dump that has another one.
    await requireMatchingKey(fileStorage, files);
    await runDatabaseTool((await selectTools(connection)).dump, DATABASE_URL, ({ stdout }) =>
      pipeline(stdout, createGzip(), (dump: AsyncIterable<Buffer>) =>
        backupStorage.writeFile(DUMP_KEY, dump),
      ),
    );
    const fileReport = await copyFiles(fileStorage.blobStore, files, options);
    return { manifest: { formatVersion: 1, startedAt, schemaVersion }, ...fileReport };
  });
  await writeManifest(options.directory, report.manifest);
  return report;
}

import { rmSync, writeFileSync } from 'node:fs';
import { runSql } from './services';

export const getBackupDirectory = (api) => `${api.directory}/backup`;
const getLogPath = (api) => `${api.directory}/server.log`;

export async function runBackup(api) {
  const { exitCode, stderr } = await api.runAdmin('create-backup', '--directory', getBackupDirectory(api));
  if (exitCode !== 0) throw new Error(`create-backup exited with ${exitCode}: ${stderr}`);
}

/** Stops `api`, saves its log, and deletes its tables. */
export async function destroyDatabase(api) {
  await api.stopProcess('SIGTERM');
  writeFileSync(getLogPath(api), api.output);
  const name = new URL(api.settings.DATABASE_URL).pathname.slice(1);
  await runSql(api.settings.DATABASE_URL, 'DROP DATABASE ??; CREATE DATABASE ??', [name, name]);
}

/** Like `destroyDatabase`, and also deletes the storage directory. */
export async function destroyData(api) {
  await destroyDatabase(api);
  rmSync(new URL(api.settings.FILE_STORAGE_URL), { recursive: true });
}

export function runRestore(api) {
  return api.runAdmin('restore-backup', '--directory', getBackupDirectory(api), '--log', getLogPath(api));
}

/** Returns what restore-backup printed. */
export async function destroyAndRestore(api) {
  await destroyData(api);
  const { exitCode, stdout, stderr } = await runRestore(api);
  if (exitCode !== 0) throw new Error(`restore-backup exited with ${exitCode}: ${stderr}`);
  await api.start();
  return stdout;
}

/** Returns every table's rows without `epoch`, apart from the two tables whose rows last minutes. */
export async function readTables({ settings: { DATABASE_URL } }) {
  const rowsByTable = {};
  for (const [name] of (await runSql(DATABASE_URL, 'SHOW TABLES')).map(Object.values))
    rowsByTable[name] = (await runSql(DATABASE_URL, 'SELECT * FROM ??', [name])).map(
      ({ epoch, ...row }) => row,
    );
  const { verificationCodes, attemptCounters, ...lastingTables } = rowsByTable;
  return lastingTables;
}

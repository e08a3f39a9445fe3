import type { Connection, RowDataPacket } from 'mysql2/promise';
import { OperatorError } from '../command';
import { runWithConnection } from '../database/mysqlDatabase';
import { BACKUP_LOCK_SQL } from '../files/fileRepository';

const MAX_IDLE_SECONDS = 31_536_000;

/** Rejects when the connection was lost, because the lock ended with it. */
async function releaseLock(connection: Connection): Promise<void> {
  await connection.query(`DO RELEASE_LOCK(${BACKUP_LOCK_SQL})`).catch((cause: unknown) => {
    throw new OperatorError('Lost the connection to the database: run the command again', { cause });
  });
}

/** While `work` runs, no instance deletes a file, and no other backup, restore or migration starts. */
export function runWithBackupLock<Result>(
  databaseUrl: string,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  return runWithConnection(databaseUrl, async (connection) => {
    await connection.query('SET SESSION wait_timeout = ?', [MAX_IDLE_SECONDS]);
    const [[row]] = await connection.query<RowDataPacket[]>(
      `SELECT GET_LOCK(${BACKUP_LOCK_SQL}, 0) AS isLocked`,
    );
    if (row?.isLocked !== 1) throw new OperatorError('Another backup, restore or migration is running');
    return work(connection).finally(() => releaseLock(connection));
  });
}

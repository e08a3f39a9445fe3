import type { SqlClient } from '../database/sqlClient';

/** The name of the lock that a running backup holds. Named locks are server-wide, so it covers the database. */
export const BACKUP_LOCK_SQL = "SHA2(CONCAT('backup:', DATABASE()), 256)";

export interface FileRepository {
  listOfficeIds: () => Promise<string[]>;
  listProfileUids: () => Promise<string[]>;
  /** Includes the documents in the trash. */
  listStoragePaths: (officeId: string) => Promise<string[]>;
  listPhotoIds: (uid: string) => Promise<string[]>;
  /** A key that is already scheduled keeps the earlier `dueAt`. */
  scheduleDeletions: (keys: readonly string[], dueAt: number) => Promise<void>;
  /** Returns the keys in ascending order. */
  listDueKeys: (now: number) => Promise<string[]>;
  unscheduleDeletion: (key: string) => Promise<void>;
  isBackupRunning: () => Promise<boolean>;
}

export function createFileRepository(sql: SqlClient): FileRepository {
  async function selectValues(query: string, values: (string | number)[] = []): Promise<string[]> {
    return (await sql.selectRows<{ value: string }>(query, values)).map(({ value }) => value);
  }

  return {
    listOfficeIds: () => selectValues('SELECT officeId AS value FROM offices'),
    listProfileUids: () => selectValues('SELECT uid AS value FROM profiles'),
    listStoragePaths: (officeId) =>
      selectValues('SELECT storagePath AS value FROM documents WHERE officeId = ?', [officeId]),
    listPhotoIds: (uid) =>
      selectValues('SELECT photoId AS value FROM profiles WHERE uid = ? AND photoId IS NOT NULL', [uid]),
    scheduleDeletions: (keys, dueAt) =>
      sql.insertRows(
        'fileDeletions',
        keys.map((storageKey) => ({ storageKey, dueAt })),
        'ON DUPLICATE KEY UPDATE dueAt = LEAST(dueAt, VALUES(dueAt))',
      ),
    listDueKeys: (now) =>
      selectValues('SELECT storageKey AS value FROM fileDeletions WHERE dueAt <= ? ORDER BY storageKey', [
        now,
      ]),
    unscheduleDeletion: async (key) => {
      await sql.runStatement('DELETE FROM fileDeletions WHERE storageKey = ?', [key]);
    },
    isBackupRunning: async () => {
      const row = await sql.selectRow<{ isFree: number }>(
        `SELECT IS_FREE_LOCK(${BACKUP_LOCK_SQL}) AS isFree`,
      );
      return row?.isFree !== 1;
    },
  };
}

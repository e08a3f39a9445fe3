import type { RecordKey, ResourceName } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';

/** A record that was deleted at `deletedAt`. It may have been restored or purged since. */
export interface Deletion extends RecordKey {
  deletedAt: number;
}

/** All that remains of a purged record. It holds no field value. */
export interface Tombstone extends RecordKey {
  /** The field timestamp of `deletedAt`, or 0 when the record was purged with a parent. */
  deletionTimestamp: number;
  /** The changes that the record's log held. */
  changeIds: string[];
}

export interface TrashRepository {
  saveDeletions: (officeId: string, deletions: readonly Deletion[]) => Promise<void>;
  /** Returns the offices with a deletion at or before `deletedThrough`. */
  listDueOfficeIds: (deletedThrough: number) => Promise<string[]>;
  /** Removes and returns up to `limit` deletions at or before `deletedThrough`. Needs the office's lock. */
  takeDeletions: (officeId: string, deletedThrough: number, limit: number) => Promise<RecordKey[]>;
  /** Deletes rows and their log entries, and returns the keys of those entries. */
  deleteRecords: (
    officeId: string,
    resource: ResourceName,
    ids: readonly string[],
  ) => Promise<{ recordId: string; changeId: string }[]>;
  deleteNotifications: (
    officeId: string,
    payloadField: 'hearingId' | 'clientId',
    ids: readonly string[],
  ) => Promise<void>;
  listTombstones: (officeId: string, ids: readonly string[]) => Promise<Tombstone[]>;
  saveTombstones: (officeId: string, tombstones: readonly Tombstone[]) => Promise<void>;
}

export function createTrashRepository(sql: SqlClient): TrashRepository {
  return {
    saveDeletions: (officeId, deletions) =>
      sql.upsertRows(
        'deletions',
        deletions.map((deletion) => ({ officeId, ...deletion })),
      ),
    listDueOfficeIds: async (deletedThrough) => {
      const rows = await sql.selectRows<{ officeId: string }>(
        'SELECT DISTINCT officeId FROM deletions FORCE INDEX (deletionsByTime) WHERE deletedAt <= ?',
        [deletedThrough],
      );
      return rows.map((row) => row.officeId);
    },
    takeDeletions: async (officeId, deletedThrough, limit) => {
      const selection = 'FROM deletions WHERE officeId = ? AND deletedAt <= ? ORDER BY resource, id LIMIT ?';
      const values = [officeId, deletedThrough, limit];
      const keys = await sql.selectRows<RecordKey>(`SELECT resource, id ${selection}`, values);
      if (keys.length > 0) await sql.runStatement(`DELETE ${selection}`, values);
      return keys;
    },
    deleteRecords: async (officeId, resource, ids) => {
      // Given many ids, the optimizer would read and lock the office's whole log, so the entries are looked up first.
      const entryKeys = await sql.selectRows<{ recordId: string; changeId: string; version: number }>(
        `SELECT recordId, changeId, version FROM changeLog FORCE INDEX (changeLogByRecord)
         WHERE officeId = ? AND recordId IN (?) AND resource = ?`,
        [officeId, ids, resource],
      );
      const versions = entryKeys.map(({ version }) => version);
      if (versions.length > 0)
        await sql.runStatement('DELETE FROM changeLog WHERE officeId = ? AND version IN (?)', [
          officeId,
          versions,
        ]);
      await sql.runStatement('DELETE FROM ?? WHERE officeId = ? AND id IN (?)', [resource, officeId, ids]);
      return entryKeys;
    },
    deleteNotifications: async (officeId, payloadField, ids) => {
      await sql.runStatement(
        'DELETE FROM notifications WHERE officeId = ? AND JSON_UNQUOTE(JSON_EXTRACT(payload, ?)) IN (?)',
        [officeId, `$.${payloadField}`, ids],
      );
    },
    listTombstones: async (officeId, ids) => {
      const rows = await sql.selectRows<Omit<Tombstone, 'changeIds'> & { changeIds: string }>(
        'SELECT resource, id, deletionTimestamp, changeIds FROM tombstones WHERE officeId = ? AND id IN (?)',
        [officeId, ids],
      );
      return rows.map((row) => ({ ...row, changeIds: JSON.parse(row.changeIds) as string[] }));
    },
    saveTombstones: (officeId, tombstones) =>
      sql.upsertRows(
        'tombstones',
        tombstones.map((row) => ({ ...row, officeId, changeIds: JSON.stringify(row.changeIds) })),
      ),
  };
}

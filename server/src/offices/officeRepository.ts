import { RESOURCE_NAMES, type CalendarDate } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';

const ROWS_PER_STATEMENT = 500;

/** The tables that grow with an office, children first, each with the key column that follows `officeId`. */
const GROWING_TABLES = [
  ...[...RESOURCE_NAMES, 'tombstones', 'assistantRuns']
    .reverse()
    .map((table) => ({ table, keyColumn: 'id' })),
  ...['changeLog', 'removals'].map((table) => ({ table, keyColumn: 'version' })),
];

export interface Office {
  officeId: string;
  name: string;
  subscriptionUntil: CalendarDate;
  createdAt: number;
  /** Changes on a restore from backup, which makes every cursor obsolete. */
  epoch: string;
  /** The last version given to a write in this office. */
  version: number;
  /** The version of the last change to the name, the subscription or a member. */
  detailsVersion: number;
  /** The total size of the documents, those in the trash included. */
  storedByteCount: number;
  /** Set from the owner's deletion until the purge deletes this row. */
  deletedAt?: number | null;
}

export interface OfficeSummary extends Pick<Office, 'officeId' | 'name' | 'subscriptionUntil'> {
  ownerMobile: string;
}

export interface OfficeRepository {
  findOffice: (officeId: string) => Promise<Office | undefined>;
  /** Locks the office's row until the transaction ends. */
  lockOffice: (officeId: string) => Promise<Office | undefined>;
  saveOffice: (office: Office) => Promise<void>;
  /** Returns every office, earliest `subscriptionUntil` first. */
  listSummaries: () => Promise<OfficeSummary[]>;
  /** Deletes the office's members and portal access, and hides it from `findOffice` and `lockOffice`. */
  markDeleted: (officeId: string, deletedAt: number) => Promise<void>;
  listDeletedOfficeIds: () => Promise<string[]>;
  /** Leaves few rows for `deleteOffice`. Call it outside a transaction. It returns early once `signal` is aborted. */
  deleteRowsInBatches: (officeId: string, signal?: AbortSignal) => Promise<void>;
  /** Also deletes every row that belongs to the office. Its users remain, without an office. */
  deleteOffice: (officeId: string) => Promise<void>;
}

export function createOfficeRepository(sql: SqlClient): OfficeRepository {
  return {
    findOffice: (officeId) =>
      sql.selectRow('SELECT * FROM offices WHERE officeId = ? AND deletedAt IS NULL', [officeId]),
    lockOffice: (officeId) =>
      sql.selectRow('SELECT * FROM offices WHERE officeId = ? AND deletedAt IS NULL FOR UPDATE', [officeId]),
    saveOffice: (office) => sql.upsertRows('offices', [office]),
    listSummaries: () =>
      sql.selectRows(
        `SELECT offices.officeId, offices.name, offices.subscriptionUntil, members.mobile AS ownerMobile
         FROM offices JOIN members ON members.officeId = offices.officeId AND members.role = 'owner'
         ORDER BY offices.subscriptionUntil`,
      ),
    markDeleted: async (officeId, deletedAt) => {
      await sql.runStatement('UPDATE offices SET deletedAt = ? WHERE officeId = ?', [deletedAt, officeId]);
      await sql.runStatement('DELETE FROM members WHERE officeId = ?', [officeId]);
      await sql.runStatement('DELETE FROM portalCodes WHERE officeId = ?', [officeId]);
    },
    listDeletedOfficeIds: async () => {
      const rows = await sql.selectRows<Pick<Office, 'officeId'>>(
        'SELECT officeId FROM offices WHERE deletedAt IS NOT NULL',
      );
      return rows.map(({ officeId }) => officeId);
    },
    deleteRowsInBatches: async (officeId, signal) => {
      for (const { table, keyColumn } of GROWING_TABLES) {
        // InnoDB removes deleted rows later, so a scan without `afterKey` would read them again for every batch.
        let afterKey: string | number | undefined = keyColumn === 'id' ? '' : 0;
        while (afterKey !== undefined && !signal?.aborted) {
          const rows: { rowKey: string | number }[] = await sql.selectRows(
            'SELECT ?? AS rowKey FROM ?? FORCE INDEX (PRIMARY) WHERE officeId = ? AND ?? > ? ORDER BY rowKey LIMIT ?',
            [keyColumn, table, officeId, keyColumn, afterKey, ROWS_PER_STATEMENT],
          );
          const keys = rows.map(({ rowKey }) => rowKey);
          if (keys.length > 0)
            await sql.runStatement('DELETE FROM ?? WHERE officeId = ? AND ?? IN (?)', [
              table,
              officeId,
              keyColumn,
              keys,
            ]);
          afterKey = keys.at(-1);
        }
      }
    },
    deleteOffice: async (officeId) => {
      await sql.runStatement('DELETE FROM offices WHERE officeId = ?', [officeId]);
    },
  };
}

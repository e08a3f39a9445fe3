import { ERASURE_CODES } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';

const ROWS_PER_STATEMENT = 500;

export interface ExpiryRepository {
  deleteCodes: (expiredBefore: number) => Promise<void>;
  deleteCounters: (expiredBefore: number) => Promise<void>;
  deletePortalSessions: (lastUsedBefore: number) => Promise<void>;
  /** `erasureLastUsedBefore` replaces `lastUsedBefore` for a session that carries an erase order. */
  deleteSessions: (lastUsedBefore: number, erasureLastUsedBefore: number) => Promise<void>;
}

export function createExpiryRepository(sql: SqlClient): ExpiryRepository {
  /** Selects without locks and deletes by key, because a DELETE locks every row that it scans. */
  async function deleteRows(
    table: string,
    keyColumn: string,
    condition: string,
    values: (number | string[])[],
  ): Promise<void> {
    for (;;) {
      const rows = await sql.selectRows<{ rowKey: string }>(
        `SELECT ?? AS rowKey FROM ?? WHERE ${condition} LIMIT ${ROWS_PER_STATEMENT}`,
        [keyColumn, table, ...values],
      );
      if (rows.length === 0) return;
      const keys = rows.map(({ rowKey }) => rowKey);
      await sql.runStatement(`DELETE FROM ?? WHERE ?? IN (?) AND ${condition}`, [
        table,
        keyColumn,
        keys,
        ...values,
      ]);
    }
  }

  return {
    deleteCodes: (expiredBefore) =>
      deleteRows('verificationCodes', 'mobile', 'expiresAt < ?', [expiredBefore]),
    deleteCounters: (expiredBefore) =>
      deleteRows('attemptCounters', 'counterKey', 'expiresAt < ?', [expiredBefore]),
    deletePortalSessions: (lastUsedBefore) =>
      deleteRows('portalSessions', 'id', 'lastUsedAt < ?', [lastUsedBefore]),
    deleteSessions: (lastUsedBefore, erasureLastUsedBefore) =>
      deleteRows('sessions', 'id', 'lastUsedAt < IF(revocationCode IN (?), ?, ?)', [
        [...ERASURE_CODES],
        erasureLastUsedBefore,
        lastUsedBefore,
      ]),
  };
}

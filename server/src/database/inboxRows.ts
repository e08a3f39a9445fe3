import { DAY_MS } from '@dosseh/domain';
import type { SqlClient } from './sqlClient';

/** An inbox lists its `newestCount` newest rows, and every older one that is unread or was read after `readAfter`. */
export interface InboxWindow {
  newestCount: number;
  readAfter: number;
}

interface InboxQuery {
  table: string;
  columns: string;
  /** Selects one recipient's rows, with a placeholder for each of `values`. */
  condition: string;
  values: readonly string[];
}

/** Opening an inbox marks all of it as read, so a row stays listed for a day after its read mark. */
export function createInboxWindow(newestCount: number, now: number): InboxWindow {
  return { newestCount, readAfter: now - DAY_MS };
}

/** Returns the rows newest first. */
export function selectInboxRows<Row>(
  sql: SqlClient,
  { table, columns, condition, values }: InboxQuery,
  { newestCount, readAfter }: InboxWindow,
): Promise<Row[]> {
  return sql.selectRows<Row>(
    `SELECT ${columns} FROM ${table} WHERE ${condition} AND (readAt IS NULL OR readAt > ? OR createdAt >= COALESCE(
       (SELECT createdAt FROM ${table} WHERE ${condition} ORDER BY createdAt DESC LIMIT 1 OFFSET ?), 0))
     ORDER BY createdAt DESC, id DESC`,
    [...values, readAfter, ...values, newestCount - 1],
  );
}

import type { InboxWindow } from '../../../server/src/database/inboxRows';

export function selectInboxRows<Row extends { id: string; createdAt: number; readAt: number | null }>(
  rows: Row[],
  { newestCount, readAfter }: InboxWindow,
): Row[] {
  rows.sort((first, second) => second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1));
  const minCreatedAt = rows[newestCount - 1]?.createdAt ?? 0;
  return rows.filter(
    ({ createdAt, readAt }) => readAt === null || readAt > readAfter || createdAt >= minCreatedAt,
  );
}

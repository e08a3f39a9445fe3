import type { ContactRequest } from '@dosseh/domain';
import { selectInboxRows, type InboxWindow } from '../database/inboxRows';
import type { SqlClient } from '../database/sqlClient';

/** `uid` is always the lawyer who receives the request. */
export interface ContactRequestRepository {
  /** Returns false, and stores nothing, when `request.id` exists. */
  insertRequest: (uid: string, request: ContactRequest) => Promise<boolean>;
  /** Newest first. */
  listRequests: (uid: string, inboxWindow: InboxWindow) => Promise<ContactRequest[]>;
  markRead: (uid: string, ids: readonly string[], readAt: number) => Promise<void>;
  deleteRequest: (uid: string, id: string) => Promise<void>;
}

export function createContactRequestRepository(sql: SqlClient): ContactRequestRepository {
  return {
    insertRequest: async (uid, { id, name, mobile, text, createdAt, readAt }) =>
      (await sql.runStatement(
        'INSERT IGNORE INTO contactRequests (uid, id, name, mobile, text, createdAt, readAt) VALUES (?)',
        [[uid, id, name, mobile, text, createdAt, readAt]],
      )) === 1,
    listRequests: (uid, inboxWindow) => {
      const query = {
        table: 'contactRequests',
        columns: 'id, name, mobile, text, createdAt, readAt',
        condition: 'uid = ?',
        values: [uid],
      };
      return selectInboxRows(sql, query, inboxWindow);
    },
    markRead: async (uid, ids, readAt) => {
      if (ids.length === 0) return;
      await sql.runStatement('UPDATE contactRequests SET readAt = ? WHERE uid = ? AND id IN (?)', [
        readAt,
        uid,
        ids,
      ]);
    },
    deleteRequest: async (uid, id) => {
      await sql.runStatement('DELETE FROM contactRequests WHERE uid = ? AND id = ?', [uid, id]);
    },
  };
}

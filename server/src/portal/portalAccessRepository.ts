import type { ClientKey } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';

export interface PortalCode extends ClientKey {
  codeHash: string;
}

export interface PortalSession extends ClientKey {
  id: string;
  lastUsedAt: number;
}

export interface PortalAccessRepository {
  insertCode: (code: PortalCode) => Promise<void>;
  replaceCodeHash: (previousHash: string, codeHash: string) => Promise<void>;
  /** Also deletes the client's sessions. */
  deleteCode: (client: ClientKey) => Promise<void>;
  /** Inserts a session for the client whose code has `codeHash`, or nothing when no code has it. */
  insertSession: (codeHash: string, sessionId: string, lastUsedAt: number) => Promise<void>;
  findSession: (sessionId: string) => Promise<PortalSession | undefined>;
  /** Most recently used first. */
  listSessions: (client: ClientKey) => Promise<PortalSession[]>;
  setLastUsedAt: (sessionId: string, lastUsedAt: number) => Promise<void>;
  deleteSession: (sessionId: string) => Promise<void>;
}

export function createPortalAccessRepository(sql: SqlClient): PortalAccessRepository {
  return {
    insertCode: (code) => sql.insertRows('portalCodes', [code]),
    replaceCodeHash: async (previousHash, codeHash) => {
      await sql.runStatement('UPDATE portalCodes SET codeHash = ? WHERE codeHash = ?', [
        codeHash,
        previousHash,
      ]);
    },
    deleteCode: async ({ officeId, clientId }) => {
      await sql.runStatement('DELETE FROM portalCodes WHERE officeId = ? AND clientId = ?', [
        officeId,
        clientId,
      ]);
    },
    // One statement, so that a code revoked during sign-in leaves no session.
    insertSession: async (codeHash, sessionId, lastUsedAt) => {
      await sql.runStatement(
        `INSERT INTO portalSessions (officeId, clientId, id, lastUsedAt)
         SELECT officeId, clientId, ?, ? FROM portalCodes WHERE codeHash = ?`,
        [sessionId, lastUsedAt, codeHash],
      );
    },
    findSession: (sessionId) => sql.selectRow('SELECT * FROM portalSessions WHERE id = ?', [sessionId]),
    listSessions: ({ officeId, clientId }) =>
      sql.selectRows(
        'SELECT * FROM portalSessions WHERE officeId = ? AND clientId = ? ORDER BY lastUsedAt DESC',
        [officeId, clientId],
      ),
    setLastUsedAt: async (sessionId, lastUsedAt) => {
      await sql.runStatement('UPDATE portalSessions SET lastUsedAt = ? WHERE id = ?', [
        lastUsedAt,
        sessionId,
      ]);
    },
    deleteSession: async (sessionId) => {
      await sql.runStatement('DELETE FROM portalSessions WHERE id = ?', [sessionId]);
    },
  };
}

import type { ErasureCode, Member } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';
import { toMember, type MemberRow } from '../members/memberRepository';
import type { Office } from '../offices/officeRepository';

export interface Session {
  id: string;
  mobile: string;
  /** Null until the holder of a new mobile number completes sign-up. */
  uid: string | null;
  signInMethod: 'code' | 'password';
  deviceName: string;
  createdAt: number;
  lastUsedAt: number;
  /** The code of the 401 that a revoked session receives. */
  revocationCode: string | null;
}

export interface Membership {
  office: Office;
  member: Member;
}

export interface Caller {
  session: Session;
  membership: Membership | null;
}

export interface SessionRepository {
  /** Returns the session with its user's active membership. */
  findCaller: (sessionId: string) => Promise<Caller | undefined>;
  insertSession: (session: Session) => Promise<void>;
  setUid: (sessionId: string, uid: string) => Promise<void>;
  setLastUsedAt: (sessionId: string, lastUsedAt: number) => Promise<void>;
  /** A session that is already revoked keeps its code. */
  revokeSession: (sessionId: string, revocationCode: string) => Promise<void>;
  /** A session that is already revoked keeps its code. */
  revokeOtherSessions: (uid: string, keptSessionId: string, revocationCode: string) => Promise<void>;
  /** Returns revoked sessions too, most recently used first. */
  listSessions: (uid: string) => Promise<Session[]>;
  /** Replaces any earlier `revocationCode`. */
  orderErasure: (sessionId: string, revocationCode: ErasureCode) => Promise<void>;
  /** Revokes the sessions of `mobile` and clears their personal data, so that they outlive their user's row. */
  anonymizeSessions: (mobile: string, revocationCode: ErasureCode) => Promise<void>;
  deleteSession: (sessionId: string) => Promise<void>;
}

interface CallerRow {
  sessions: Session;
  members: MemberRow | { uid: null };
  offices: Office;
}

export function createSessionRepository(sql: SqlClient): SessionRepository {
  return {
    findCaller: async (sessionId) => {
      const [row] = await sql.selectRowsByTable<CallerRow>(
        `SELECT sessions.*, members.*, offices.* FROM sessions
         LEFT JOIN users ON users.uid = sessions.uid
         LEFT JOIN members ON members.officeId = users.officeId AND members.uid = users.uid
           AND members.status = 'active'
         LEFT JOIN offices ON offices.officeId = members.officeId
         WHERE sessions.id = ?`,
        [sessionId],
      );
      if (row === undefined) return undefined;
      const membership =
        row.members.uid === null ? null : { office: row.offices, member: toMember(row.members) };
      return { session: row.sessions, membership };
    },
    insertSession: (session) => sql.insertRows('sessions', [session]),
    setUid: async (sessionId, uid) => {
      await sql.runStatement('UPDATE sessions SET uid = ? WHERE id = ?', [uid, sessionId]);
    },
    setLastUsedAt: async (sessionId, lastUsedAt) => {
      await sql.runStatement('UPDATE sessions SET lastUsedAt = ? WHERE id = ?', [lastUsedAt, sessionId]);
    },
    revokeSession: async (sessionId, revocationCode) => {
      await sql.runStatement(
        'UPDATE sessions SET revocationCode = ? WHERE id = ? AND revocationCode IS NULL',
        [revocationCode, sessionId],
      );
    },
    revokeOtherSessions: async (uid, keptSessionId, revocationCode) => {
      await sql.runStatement(
        'UPDATE sessions SET revocationCode = ? WHERE uid = ? AND id <> ? AND revocationCode IS NULL',
        [revocationCode, uid, keptSessionId],
      );
    },
    listSessions: (uid) =>
      sql.selectRows('SELECT * FROM sessions WHERE uid = ? ORDER BY lastUsedAt DESC', [uid]),
    orderErasure: async (sessionId, revocationCode) => {
      await sql.runStatement('UPDATE sessions SET revocationCode = ? WHERE id = ?', [
        revocationCode,
        sessionId,
      ]);
    },
    anonymizeSessions: async (mobile, revocationCode) => {
      await sql.runStatement(
        "UPDATE sessions SET uid = NULL, mobile = '', deviceName = '', revocationCode = ? WHERE mobile = ?",
        [revocationCode, mobile],
      );
    },
    deleteSession: async (sessionId) => {
      await sql.runStatement('DELETE FROM sessions WHERE id = ?', [sessionId]);
    },
  };
}

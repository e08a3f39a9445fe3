import type { SqlClient } from '../database/sqlClient';

export interface User {
  uid: string;
  mobile: string;
  name: string;
  passwordHash: string;
  privacyConsentAt: number;
  /** A user is an active member of at most one office. */
  officeId: string | null;
}

export interface UserRepository {
  findByMobile: (mobile: string) => Promise<User | undefined>;
  /** Returns false, and stores nothing, when `user.mobile` is taken. */
  insertUser: (user: User) => Promise<boolean>;
  setPasswordHash: (uid: string, passwordHash: string) => Promise<void>;
  /** Returns false, and changes nothing, when the user already has an office. */
  joinOffice: (uid: string, officeId: string) => Promise<boolean>;
  leaveOffice: (uid: string) => Promise<void>;
  setName: (uid: string, name: string) => Promise<void>;
  /** Returns false, and deletes nothing, while the user has an office. */
  deleteUser: (uid: string) => Promise<boolean>;
}

export function createUserRepository(sql: SqlClient): UserRepository {
  return {
    findByMobile: (mobile) => sql.selectRow('SELECT * FROM users WHERE mobile = ?', [mobile]),
    insertUser: async (user) => {
      await sql.insertRows('users', [user], 'ON DUPLICATE KEY UPDATE mobile = mobile');
      return (await sql.selectRow('SELECT uid FROM users WHERE uid = ?', [user.uid])) !== undefined;
    },
    setPasswordHash: async (uid, passwordHash) => {
      await sql.runStatement('UPDATE users SET passwordHash = ? WHERE uid = ?', [passwordHash, uid]);
    },
    joinOffice: async (uid, officeId) =>
      (await sql.runStatement('UPDATE users SET officeId = ? WHERE uid = ? AND officeId IS NULL', [
        officeId,
        uid,
      ])) === 1,
    leaveOffice: async (uid) => {
      await sql.runStatement('UPDATE users SET officeId = NULL WHERE uid = ?', [uid]);
    },
    setName: async (uid, name) => {
      await sql.runStatement('UPDATE users SET name = ? WHERE uid = ?', [name, uid]);
    },
    deleteUser: async (uid) =>
      (await sql.runStatement('DELETE FROM users WHERE uid = ? AND officeId IS NULL', [uid])) === 1,
  };
}

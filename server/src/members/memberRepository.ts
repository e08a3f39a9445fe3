import type { Member, MemberFlag } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';

export interface MemberRepository {
  /** Returns every member, removed ones included, oldest first. */
  listMembers: (officeId: string) => Promise<Member[]>;
  /** Returns the invitations and the present and past memberships of `mobile` in every office, oldest first. */
  listByMobile: (mobile: string) => Promise<{ officeId: string; member: Member }[]>;
  saveMember: (officeId: string, member: Member) => Promise<void>;
  deleteMember: (officeId: string, uid: string) => Promise<void>;
}

export type MemberRow = Omit<Member, MemberFlag> & Record<MemberFlag, number> & { officeId: string };

export function toMember({ officeId, canSeeFees, canSeeNotes, ...member }: MemberRow): Member {
  return { ...member, canSeeFees: canSeeFees === 1, canSeeNotes: canSeeNotes === 1 };
}

export function createMemberRepository(sql: SqlClient): MemberRepository {
  return {
    listMembers: async (officeId) => {
      const rows = await sql.selectRows<MemberRow>(
        'SELECT * FROM members WHERE officeId = ? ORDER BY createdAt, uid',
        [officeId],
      );
      return rows.map(toMember);
    },
    listByMobile: async (mobile) => {
      const rows = await sql.selectRows<MemberRow>(
        'SELECT * FROM members WHERE mobile = ? ORDER BY createdAt, uid',
        [mobile],
      );
      return rows.map((row) => ({ officeId: row.officeId, member: toMember(row) }));
    },
    saveMember: (officeId, member) => sql.upsertRows('members', [{ officeId, ...member }]),
    deleteMember: async (officeId, uid) => {
      await sql.runStatement('DELETE FROM members WHERE officeId = ? AND uid = ?', [officeId, uid]);
    },
  };
}

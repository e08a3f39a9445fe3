import type { Member, MemberFlag } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';

export interface MemberRepository {
  /** Returns every member, removed ones included, oldest first. */
  listMembers: (officeId: string) => Promise<Member[]>;
  saveMember: (officeId: string, member: Member) => Promise<void>;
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
    saveMember: (officeId, member) => sql.upsertRows('members', [{ officeId, ...member }]),
  };
}

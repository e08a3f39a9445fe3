import type { Member } from '@dosseh/domain';
import type { UserRepository } from '../../../server/src/accounts/userRepository';
import type { SessionRepository } from '../../../server/src/auth/sessionRepository';
import type { VerificationCodeRepository } from '../../../server/src/auth/verificationCodeRepository';
import type { AttemptRepository } from '../../../server/src/limits/attemptRepository';
import type { MemberRepository } from '../../../server/src/members/memberRepository';
import type { Office, OfficeRepository } from '../../../server/src/offices/officeRepository';
import type { MemoryTable } from './MemoryTable';
import type { InOffice, MemoryTables, Synchronous } from './memoryTables';

function toMember({ officeId, ...member }: InOffice<Member>): Member {
  return member;
}

/** Stands in for `ON DELETE CASCADE`. */
function deleteRowsFromTables(
  tables: Partial<MemoryTables>,
  where: { officeId?: string; uid?: string },
): void {
  for (const table of Object.values(tables) as MemoryTable<object>[]) table.deleteRows(where);
}

export function createAttemptRepository({ attemptCounters }: MemoryTables): Synchronous<AttemptRepository> {
  return {
    lockCounter: (counterKey) =>
      attemptCounters.findRow({ counterKey }) ?? { counterKey, attemptCount: 0, expiresAt: 0 },
    updateCounter: (counter) => attemptCounters.saveRow(counter),
    deleteCounter: (counterKey) => attemptCounters.deleteRows({ counterKey }),
  };
}

export function createUserRepository(tables: MemoryTables): Synchronous<UserRepository> {
  const { users } = tables;
  return {
    findByMobile: (mobile) => users.findRow({ mobile }),
    insertUser: (user) => {
      if (users.findRow({ mobile: user.mobile })) return false;
      users.saveRow(user);
      return true;
    },
    setPasswordHash: (uid, passwordHash) => users.updateRows({ uid }, { passwordHash }),
    joinOffice: (uid, officeId) => users.updateRows({ uid, officeId: null }, { officeId }) === 1,
    leaveOffice: (uid) => users.updateRows({ uid }, { officeId: null }),
    setName: (uid, name) => users.updateRows({ uid }, { name }),
    deleteUser: (uid) => {
      if (!users.findRow({ uid, officeId: null })) return false;
      users.deleteRows({ uid });
      // A row that belongs to an office has no foreign key to `users`.
      deleteRowsFromTables(tables, { uid, officeId: undefined });
      return true;
    },
  };
}

export function createSessionRepository({
  sessions,
  users,
  members,
  offices,
}: MemoryTables): Synchronous<SessionRepository> {
  return {
    findCaller: (id) => {
      const session = sessions.findRow({ id });
      const uid = session?.uid ?? '';
      const officeId = users.findRow({ uid })?.officeId ?? '';
      const member = members.findRow({ officeId, uid, status: 'active' });
      const office = offices.findRow({ officeId });
      return (
        session && { session, membership: member && office ? { office, member: toMember(member) } : null }
      );
    },
    insertSession: (session) => sessions.saveRow(session),
    setUid: (id, uid) => sessions.updateRows({ id }, { uid }),
    setLastUsedAt: (id, lastUsedAt) => sessions.updateRows({ id }, { lastUsedAt }),
    revokeSession: (id, revocationCode) =>
      sessions.updateRows({ id, revocationCode: null }, { revocationCode }),
    revokeOtherSessions: (uid, keptSessionId, revocationCode) => {
      for (const { id } of sessions.listRows({ uid, revocationCode: null })) {
        if (id !== keptSessionId) sessions.updateRows({ id }, { revocationCode });
      }
    },
    listSessions: (uid) =>
      sessions.listRows({ uid }).sort((first, second) => second.lastUsedAt - first.lastUsedAt),
    orderErasure: (id, revocationCode) => sessions.updateRows({ id }, { revocationCode }),
    anonymizeSessions: (mobile, revocationCode) =>
      sessions.updateRows({ mobile }, { uid: null, mobile: '', deviceName: '', revocationCode }),
    deleteSession: (id) => sessions.deleteRows({ id }),
  };
}

export function createVerificationCodeRepository({
  verificationCodes,
}: MemoryTables): Synchronous<VerificationCodeRepository> {
  return {
    findCode: (column, value) => verificationCodes.findRow({ [column]: value }),
    replaceCode: (code) => verificationCodes.saveRow(code),
    closeCode: ({ id }, status) => verificationCodes.updateRows({ id, status: 'pending' }, { status }) === 1,
    deleteCode: (mobile) => verificationCodes.deleteRows({ mobile }),
  };
}

export function createMemberRepository({ members }: MemoryTables): Synchronous<MemberRepository> {
  function listOldestFirst(where: Partial<InOffice<Member>>): InOffice<Member>[] {
    return members
      .listRows(where)
      .sort((first, second) => first.createdAt - second.createdAt || first.uid.localeCompare(second.uid));
  }

  return {
    listMembers: (officeId) => listOldestFirst({ officeId }).map(toMember),
    listByMobile: (mobile) =>
      listOldestFirst({ mobile }).map((row) => ({ officeId: row.officeId, member: toMember(row) })),
    saveMember: (officeId, member) => members.saveRow({ officeId, ...member }),
    deleteMember: (officeId, uid) => members.deleteRows({ officeId, uid }),
  };
}

export function createOfficeRepository({
  users,
  ...officeTables
}: MemoryTables): Synchronous<OfficeRepository> {
  const { offices, members, notifications, portalCodes, portalSessions, records, changeLog } = officeTables;
  const findOffice = (officeId: string): Office | undefined =>
    offices.listRows({ officeId }).find(({ deletedAt }) => !deletedAt);
  return {
    findOffice,
    lockOffice: findOffice,
    saveOffice: (office) => offices.saveRow(office),
    listSummaries: () =>
      offices
        .listRows()
        .sort((first, second) => first.subscriptionUntil.localeCompare(second.subscriptionUntil))
        .flatMap(({ officeId, name, subscriptionUntil }) =>
          members
            .listRows({ officeId, role: 'owner' })
            .map((owner) => ({ officeId, name, subscriptionUntil, ownerMobile: owner.mobile })),
        ),
    markDeleted: (officeId, deletedAt) => {
      offices.updateRows({ officeId }, { deletedAt });
      deleteRowsFromTables({ members, notifications, portalCodes, portalSessions }, { officeId });
    },
    listDeletedOfficeIds: () =>
      offices.listRows().flatMap(({ officeId, deletedAt }) => (deletedAt ? officeId : [])),
    deleteRowsInBatches: (officeId, signal) => {
      if (!signal?.aborted) deleteRowsFromTables({ records, changeLog }, { officeId });
    },
    deleteOffice: (officeId) => {
      users.updateRows({ officeId }, { officeId: null });
      deleteRowsFromTables(officeTables, { officeId });
    },
  };
}

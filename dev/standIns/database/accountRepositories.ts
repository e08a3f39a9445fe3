import type { Member } from '@dosseh/domain';
import type { UserRepository } from '../../../server/src/accounts/userRepository';
import type { SessionRepository } from '../../../server/src/auth/sessionRepository';
import type { VerificationCodeRepository } from '../../../server/src/auth/verificationCodeRepository';
import type { AttemptRepository } from '../../../server/src/limits/attemptRepository';
import type { MemberRepository } from '../../../server/src/members/memberRepository';
import type { OfficeRepository } from '../../../server/src/offices/officeRepository';
import type { InOffice, MemoryTables, Synchronous } from './memoryTables';

function toMember({ officeId, ...member }: InOffice<Member>): Member {
  return member;
}

export function createAttemptRepository({ attemptCounters }: MemoryTables): Synchronous<AttemptRepository> {
  return {
    lockCounter: (counterKey) =>
      attemptCounters.findRow({ counterKey }) ?? { counterKey, attemptCount: 0, expiresAt: 0 },
    updateCounter: (counter) => attemptCounters.saveRow(counter),
    deleteCounter: (counterKey) => attemptCounters.deleteRows({ counterKey }),
  };
}

export function createUserRepository({ users }: MemoryTables): Synchronous<UserRepository> {
  return {
    findByMobile: (mobile) => users.findRow({ mobile }),
    insertUser: (user) => {
      if (users.findRow({ mobile: user.mobile })) return false;
      users.saveRow(user);
      return true;
    },
    setPasswordHash: (uid, passwordHash) => users.updateRows({ uid }, { passwordHash }),
    joinOffice: (uid, officeId) => users.updateRows({ uid, officeId: null }, { officeId }) === 1,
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
    revokeOtherSessions: (uid, keptSessionId, revocationCode) => {
      for (const { id } of sessions.listRows({ uid, revocationCode: null })) {
        if (id !== keptSessionId) sessions.updateRows({ id }, { revocationCode });
      }
    },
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
  };
}

export function createMemberRepository({ members }: MemoryTables): Synchronous<MemberRepository> {
  return {
    listMembers: (officeId) =>
      members
        .listRows({ officeId })
        .sort((first, second) => first.createdAt - second.createdAt || first.uid.localeCompare(second.uid))
        .map(toMember),
    saveMember: (officeId, member) => members.saveRow({ officeId, ...member }),
  };
}

export function createOfficeRepository({ offices }: MemoryTables): Synchronous<OfficeRepository> {
  return {
    findOffice: (officeId) => offices.findRow({ officeId }),
    lockOffice: (officeId) => offices.findRow({ officeId }),
    saveOffice: (office) => offices.saveRow(office),
  };
}

import type { Member, ResourceName } from '@dosseh/domain';
import type { MemberNotification } from '@dosseh/domain';
import type { ContactRequest } from '@dosseh/domain';
import type { User } from '../../../server/src/accounts/userRepository';
import type { AssistantRun } from '../../../server/src/assistant/assistantRunRepository';
import type { Session } from '../../../server/src/auth/sessionRepository';
import type { VerificationCode } from '../../../server/src/auth/verificationCodeRepository';
import type { StoredImport } from '../../../server/src/imports/importRepository';
import type { AttemptCounter } from '../../../server/src/limits/attemptRepository';
import type { PushDevice, Recipient } from '../../../server/src/notifications/notificationRepository';
import type { Office } from '../../../server/src/offices/officeRepository';
import type { PortalCode, PortalSession } from '../../../server/src/portal/portalAccessRepository';
import type { Profile } from '../../../server/src/profiles/profileRepository';
import type { ChangeLogEntry } from '../../../server/src/records/changeLogRepository';
import type { StoredRecord } from '../../../server/src/records/recordRepository';
import type { Removal } from '../../../server/src/records/removalRepository';
import type { Deletion, Tombstone } from '../../../server/src/trash/trashRepository';
import { MemoryTable } from './MemoryTable';

export type InOffice<Row> = Row & { officeId: string };

/** A repository whose methods return their results directly. The database wraps them in promises. */
export type Synchronous<Repository> = {
  [Method in keyof Repository]: Repository[Method] extends (...args: infer Arguments) => Promise<infer Result>
    ? (...args: Arguments) => Result
    : never;
};

export class MemoryTables {
  readonly assistantRuns = new MemoryTable<AssistantRun>(['officeId', 'id']);
  readonly attemptCounters = new MemoryTable<AttemptCounter>(['counterKey']);
  readonly changeLog = new MemoryTable<InOffice<ChangeLogEntry>>(['officeId', 'changeId']);
  readonly contactRequests = new MemoryTable<ContactRequest & { uid: string }>(['uid', 'id']);
  readonly deletions = new MemoryTable<InOffice<Deletion>>(['officeId', 'resource', 'id']);
  readonly fileDeletions = new MemoryTable<{ storageKey: string; dueAt: number }>(['storageKey']);
  readonly imports = new MemoryTable<StoredImport>(['officeId', 'id']);
  readonly members = new MemoryTable<InOffice<Member>>(['officeId', 'uid']);
  readonly notifications = new MemoryTable<Recipient & MemberNotification>(['officeId', 'uid', 'id']);
  readonly offices = new MemoryTable<Office>(['officeId']);
  readonly portalCodes = new MemoryTable<PortalCode>(['officeId', 'clientId']);
  readonly portalSessions = new MemoryTable<PortalSession>(['id']);
  readonly profiles = new MemoryTable<Omit<Profile, 'officeId' | 'role'>>(['uid']);
  readonly pushDevices = new MemoryTable<PushDevice>(['deviceId']);
  readonly records = new MemoryTable<InOffice<StoredRecord & { resource: ResourceName }>>([
    'officeId',
    'resource',
    'id',
  ]);
  readonly removals = new MemoryTable<InOffice<Removal>>(['officeId', 'version']);
  readonly sessions = new MemoryTable<Session>(['id']);
  readonly tombstones = new MemoryTable<InOffice<Tombstone>>(['officeId', 'resource', 'id']);
  readonly users = new MemoryTable<User>(['uid']);
  readonly verificationCodes = new MemoryTable<VerificationCode>(['mobile']);
}

import type { UserRepository } from '../accounts/userRepository';
import type { AssistantRunRepository } from '../assistant/assistantRunRepository';
import type { SessionRepository } from '../auth/sessionRepository';
import type { VerificationCodeRepository } from '../auth/verificationCodeRepository';
import type { ExpiryRepository } from '../cleanup/expiryRepository';
import type { FileRepository } from '../files/fileRepository';
import type { ImportRepository } from '../imports/importRepository';
import type { AttemptRepository } from '../limits/attemptRepository';
import type { MemberRepository } from '../members/memberRepository';
import type { NotificationRepository } from '../notifications/notificationRepository';
import type { OfficeRepository } from '../offices/officeRepository';
import type { PortalAccessRepository } from '../portal/portalAccessRepository';
import type { PortalRowRepository } from '../portal/portalRowRepository';
import type { ContactRequestRepository } from '../profiles/contactRequestRepository';
import type { ProfileRepository } from '../profiles/profileRepository';
import type { ChangeLogRepository } from '../records/changeLogRepository';
import type { RecordRepository } from '../records/recordRepository';
import type { RemovalRepository } from '../records/removalRepository';
import type { TrashRepository } from '../trash/trashRepository';

/** A repository only stores and fetches. Rules belong to the services. */
export interface Repositories {
  assistantRuns: AssistantRunRepository;
  attempts: AttemptRepository;
  changeLog: ChangeLogRepository;
  contactRequests: ContactRequestRepository;
  expiry: ExpiryRepository;
  files: FileRepository;
  imports: ImportRepository;
  members: MemberRepository;
  notifications: NotificationRepository;
  offices: OfficeRepository;
  portalAccess: PortalAccessRepository;
  portalRows: PortalRowRepository;
  profiles: ProfileRepository;
  records: RecordRepository;
  removals: RemovalRepository;
  sessions: SessionRepository;
  trash: TrashRepository;
  users: UserRepository;
  verificationCodes: VerificationCodeRepository;
}

export interface TransactionOptions {
  /** Replaces REPEATABLE READ, whose gap locks at the ends of an office's rows block other offices' inserts. */
  isolationLevel?: 'READ COMMITTED';
}

export interface Database extends Repositories {
  /** Commits when `work` resolves and rolls back when it rejects. `work` must use only its argument. */
  runTransaction: <Result>(
    work: (repositories: Repositories) => Promise<Result>,
    options?: TransactionOptions,
  ) => Promise<Result>;
  checkConnection: () => Promise<void>;
  close: () => Promise<void>;
}

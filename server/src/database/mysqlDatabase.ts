import { createConnection, createPool, type Connection, type ConnectionOptions } from 'mysql2/promise';
import { createUserRepository } from '../accounts/userRepository';
import { createAssistantRunRepository } from '../assistant/assistantRunRepository';
import { createSessionRepository } from '../auth/sessionRepository';
import { createVerificationCodeRepository } from '../auth/verificationCodeRepository';
import { createExpiryRepository } from '../cleanup/expiryRepository';
import { OperatorError } from '../command';
import { createFileRepository } from '../files/fileRepository';
import { createImportRepository } from '../imports/importRepository';
import { createAttemptRepository } from '../limits/attemptRepository';
import { createMemberRepository } from '../members/memberRepository';
import { createNotificationRepository } from '../notifications/notificationRepository';
import { createOfficeRepository } from '../offices/officeRepository';
import { createPortalAccessRepository } from '../portal/portalAccessRepository';
import { createPortalRowRepository } from '../portal/portalRowRepository';
import { createContactRequestRepository } from '../profiles/contactRequestRepository';
import { createProfileRepository } from '../profiles/profileRepository';
import { createChangeLogRepository } from '../records/changeLogRepository';
import { createRecordRepository } from '../records/recordRepository';
import { createRemovalRepository } from '../records/removalRepository';
import { createTrashRepository } from '../trash/trashRepository';
import type { Database, Repositories } from './database';
import { SqlClient } from './sqlClient';
import { enforceSqlMode } from './sqlMode';

const CONNECTION_OPTIONS: ConnectionOptions = {
  charset: 'utf8mb4_unicode_ci',
  dateStrings: true,
  decimalNumbers: true,
  // MySQL parses JSON columns and MariaDB does not; this makes both return strings.
  jsonStrings: true,
  // Without this, an object passed as a value is expanded into SQL.
  stringifyObjects: true,
};

function getConnectionOptions(databaseUrl: string): ConnectionOptions {
  // Without TLS, MySQL's password exchange needs its RSA key, which is safe to fetch only over loopback.
  const isLoopback = ['127.0.0.1', 'localhost', '[::1]'].includes(new URL(databaseUrl).hostname);
  return { ...CONNECTION_OPTIONS, uri: databaseUrl, allowPublicKeyRetrieval: isLoopback };
}
function createRepositories(sql: SqlClient): Repositories {
  return {
    assistantRuns: createAssistantRunRepository(sql),
    attempts: createAttemptRepository(sql),
    changeLog: createChangeLogRepository(sql),
    contactRequests: createContactRequestRepository(sql),
    expiry: createExpiryRepository(sql),
    files: createFileRepository(sql),
    imports: createImportRepository(sql),
    members: createMemberRepository(sql),
    notifications: createNotificationRepository(sql),
    offices: createOfficeRepository(sql),
    portalAccess: createPortalAccessRepository(sql),
    portalRows: createPortalRowRepository(sql),
    profiles: createProfileRepository(sql),
    records: createRecordRepository(sql),
    removals: createRemovalRepository(sql),
    sessions: createSessionRepository(sql),
    trash: createTrashRepository(sql),
    users: createUserRepository(sql),
    verificationCodes: createVerificationCodeRepository(sql),
  };
}

/** Runs `work` on a connection of its own, on which one query may hold several statements. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const connection = await createConnection({
    ...getConnectionOptions(databaseUrl),
    multipleStatements: true,
  }).catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(databaseUrl);
    throw new OperatorError(`Cannot connect to the database at DATABASE_URL (${host}): ${error.code}`);
  });
  try {
    return await work(connection);
  } finally {
    await connection.end();
  }
}

export async function connectMysqlDatabase(databaseUrl: string): Promise<Database> {
  await runWithConnection(databaseUrl, (connection) => connection.ping());
  const pool = createPool(getConnectionOptions(databaseUrl));
  enforceSqlMode(pool);
  return {
    ...createRepositories(new SqlClient(pool)),
    runTransaction: async (work, { isolationLevel } = {}) => {
      const connection = await pool.getConnection();
      try {
        if (isolationLevel) await connection.query(`SET TRANSACTION ISOLATION LEVEL ${isolationLevel}`);
        await connection.beginTransaction();
        const result = await work(createRepositories(new SqlClient(connection)));
        await connection.commit();
        return result;
      } catch (error) {
        await connection.rollback();
        throw error;
      } finally {
        connection.release();
      }
    },
    checkConnection: async () => {
      await pool.query('SELECT 1');
    },
    close: () => pool.end(),
  };
}

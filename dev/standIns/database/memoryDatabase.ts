import type { Database, Repositories } from '../../../server/src/database/database';
import {
  createAttemptRepository,
  createMemberRepository,
  createOfficeRepository,
  createSessionRepository,
  createUserRepository,
  createVerificationCodeRepository,
} from './accountRepositories';
import { createImportRepository } from './importRepository';
import { createExpiryRepository, createFileRepository } from './maintenanceRepositories';
import type { MemoryTable } from './MemoryTable';
import { MemoryTables, type Synchronous } from './memoryTables';
import { createNotificationRepository } from './notificationRepository';
import {
  createContactRequestRepository,
  createPortalAccessRepository,
  createPortalRowRepository,
  createProfileRepository,
} from './portalRepositories';
import {
  createChangeLogRepository,
  createRecordRepository,
  createRemovalRepository,
} from './recordRepositories';
import { createTrashRepository } from './trashRepository';

type SynchronousRepositories = { [Name in keyof Repositories]: Synchronous<Repositories[Name]> };
type Method = (...args: unknown[]) => unknown;

function createRepositories(tables: MemoryTables): SynchronousRepositories {
  return {
    assistantRuns: { insertRun: (run) => tables.assistantRuns.saveRow(run) },
    attempts: createAttemptRepository(tables),
    changeLog: createChangeLogRepository(tables),
    contactRequests: createContactRequestRepository(tables),
    expiry: createExpiryRepository(tables),
    files: createFileRepository(tables),
    imports: createImportRepository(tables),
    members: createMemberRepository(tables),
    notifications: createNotificationRepository(tables),
    offices: createOfficeRepository(tables),
    portalAccess: createPortalAccessRepository(tables),
    portalRows: createPortalRowRepository(tables),
    profiles: createProfileRepository(tables),
    records: createRecordRepository(tables),
    removals: createRemovalRepository(tables),
    sessions: createSessionRepository(tables),
    trash: createTrashRepository(tables),
    users: createUserRepository(tables),
    verificationCodes: createVerificationCodeRepository(tables),
  };
}

function mapValues<Value>(source: object, mapValue: (value: Value) => unknown): unknown {
  return Object.fromEntries(Object.entries(source).map(([key, value]) => [key, mapValue(value as Value)]));
}

/** Returns repositories whose every call goes through `runCall`. */
function wrapCalls(
  repositories: SynchronousRepositories,
  runCall: (call: () => unknown) => Promise<unknown>,
): Repositories {
  return mapValues(repositories, (repository: object) =>
    mapValues(
      repository,
      (method: Method) =>
        (...args: unknown[]) =>
          runCall(() => method(...args)),
    ),
  ) as Repositories;
}

/** Runs one call or one transaction at a time, which makes every transaction serializable. */
export function createMemoryDatabase(): Database {
  const tables = new MemoryTables();
  const repositories = createRepositories(tables);
  const transactionRepositories = wrapCalls(repositories, (call) => Promise.resolve().then(call));
  let lastWork: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    const result = lastWork.then(work, work);
    lastWork = result;
    return result;
  }

  return {
    ...wrapCalls(repositories, runExclusively),
    runTransaction: (work) =>
      runExclusively(async () => {
        const snapshots = (Object.values(tables) as MemoryTable<object>[]).map((table) => ({
          table,
          rows: new Map(table.rowsByKey),
        }));
        try {
          return await work(transactionRepositories);
        } catch (error) {
          for (const { table, rows } of snapshots) table.rowsByKey = rows;
          throw error;
        }
      }),
    checkConnection: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}

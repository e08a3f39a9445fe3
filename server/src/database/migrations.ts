import type { Connection, RowDataPacket } from 'mysql2/promise';
import Postgrator from 'postgrator';
import { runWithBackupLock } from '../backups/backupLock';
import { OperatorError } from '../command';
import { runWithConnection } from './mysqlDatabase';

// Relative to the project root, which is the working directory of every npm script.
const MIGRATION_PATTERN = 'server/migrations/*.sql';

/** Exists from the start of a restore until its end. */
export const RESTORE_MARKER_TABLE = 'restoring';

function createMigrator(connection: Connection): Postgrator {
  return new Postgrator({
    driver: 'mysql',
    database: connection.config.database,
    migrationPattern: MIGRATION_PATTERN,
    newline: 'LF',
    execQuery: async (sql) => {
      const [rows] = await connection.query<RowDataPacket[]>(sql);
      return { rows };
    },
  });
}

export function getSchemaVersion(connection: Connection): Promise<number> {
  return createMigrator(connection).getDatabaseVersion();
}

async function getExpectedSchemaVersion(connection: Connection): Promise<number> {
  const version = await createMigrator(connection).getMaxVersion();
  if (version > 0) return version;
  throw new OperatorError(`No file matches ${MIGRATION_PATTERN}: run from the project's root directory`);
}

export async function listTableNames(connection: Connection): Promise<string[]> {
  const [rows] = await connection.query<RowDataPacket[]>(
    'SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE()',
  );
  return rows.map(({ name }) => String(name));
}

export async function refuseNewerSchema(connection: Connection, version: number): Promise<void> {
  const expectedVersion = await getExpectedSchemaVersion(connection);
  if (version > expectedVersion)
    throw new OperatorError(
      `Schema version ${version} needs a newer release: this one has ${expectedVersion}`,
    );
}

/** DDL commits at once, so each migration holds one statement or only idempotent ones. */
export async function applyMigrations(connection: Connection): Promise<number> {
  await refuseNewerSchema(connection, await getSchemaVersion(connection));
  return (await createMigrator(connection).migrate()).length;
}

/** Applies the pending migrations and returns their count. */
export function migrateDatabase(databaseUrl: string): Promise<number> {
  return runWithBackupLock(databaseUrl, applyMigrations);
}

export function requireCurrentSchema(databaseUrl: string): Promise<void> {
  return runWithConnection(databaseUrl, async (connection) => {
    if ((await listTableNames(connection)).includes(RESTORE_MARKER_TABLE))
      throw new OperatorError('A restore of this database has not finished: run restore-backup again');
    const version = await getSchemaVersion(connection);
    await refuseNewerSchema(connection, version);
    if (version < (await getExpectedSchemaVersion(connection)))
      throw new OperatorError(`Schema version ${version} is out of date: run npm run admin -- migrate`);
  });
}

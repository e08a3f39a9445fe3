import type { Connection, RowDataPacket } from 'mysql2/promise';
import Postgrator from 'postgrator';
import { runWithConnection } from './mysqlDatabase';

// Relative to the project root, which is the working directory of every npm script.
const MIGRATION_PATTERN = 'server/migrations/*.sql';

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

/**
 * Applies the pending migrations and returns their count. DDL commits at once, so each migration holds one
 * statement or only idempotent ones.
 */
export function migrateDatabase(databaseUrl: string): Promise<number> {
  return runWithConnection(
    databaseUrl,
    async (connection) => (await createMigrator(connection).migrate()).length,
  );
}

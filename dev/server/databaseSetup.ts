import { migrateDatabase } from '../../server/src/database/migrations';
import { runWithConnection } from '../../server/src/database/mysqlDatabase';
import { databaseEnvironmentSchema, readEnvironment } from '../../server/src/environment';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/dosseh_dev';

export function getDatabaseUrl(): string {
  return readEnvironment(databaseEnvironmentSchema.partial()).DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Runs `statement`, whose `??` stands for the database that `databaseUrl` names, on that database's server. */
async function runOnServer(databaseUrl: string, statement: string): Promise<void> {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await runWithConnection(new URL('/', databaseUrl).href, (connection) =>
    connection.query(statement, [databaseName]),
  );
}

export async function createMigratedDatabase(databaseUrl: string): Promise<void> {
  await runOnServer(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ??');
  await migrateDatabase(databaseUrl);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}

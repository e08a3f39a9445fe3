import { randomBytes } from 'node:crypto';
import { createMigratedDatabase, dropDatabase, getDatabaseUrl } from '../../dev/server/databaseSetup';
import { createMemoryDatabase } from '../../dev/standIns/database/memoryDatabase';
import { connectMysqlDatabase } from '../../server/src/database/mysqlDatabase';

export const DATABASE_KINDS = ['mysql', 'memory'];

/** Opens an empty database. A MySQL one is a throwaway schema, which `close` drops. */
export async function openTestDatabase(kind = 'mysql') {
  if (kind === 'memory') {
    const database = createMemoryDatabase();
    return { database, close: database.close };
  }
  const databaseUrl = new URL(`/dosseh_test_${randomBytes(6).toString('hex')}`, getDatabaseUrl()).href;
  await createMigratedDatabase(databaseUrl);
  const database = await connectMysqlDatabase(databaseUrl);
  return { database, databaseUrl, close: () => database.close().then(() => dropDatabase(databaseUrl)) };
}

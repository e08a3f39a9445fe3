import { createPool } from 'mysql2/promise';
import { expect, it, onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../../../dev/server/databaseSetup';
import { enforceSqlMode } from './sqlMode';

it('keeps a quote inside its value on a connection that starts with NO_BACKSLASH_ESCAPES', async () => {
  const pool = createPool(new URL('/', getDatabaseUrl()).href);
  onTestFinished(() => pool.end());
  pool.pool.on('connection', (connection) =>
    connection.query("SET SESSION sql_mode = 'NO_BACKSLASH_ESCAPES'"),
  );
  enforceSqlMode(pool);
  const [rows] = await pool.query('SELECT ? AS name', ["O'Brien"]);
  expect(rows).toEqual([{ name: "O'Brien" }]);
});

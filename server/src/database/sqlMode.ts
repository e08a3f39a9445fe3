import type { Pool } from 'mysql2/promise';

const SQL_MODE = 'STRICT_ALL_TABLES,ONLY_FULL_GROUP_BY,NO_ENGINE_SUBSTITUTION';

/**
 * Overrides the server's `sql_mode` on each connection of `pool`. mysql2 escapes values with backslashes, so
 * NO_BACKSLASH_ESCAPES would allow SQL injection, and a mode that is not strict would truncate values silently.
 */
export function enforceSqlMode({ pool }: Pool): void {
  pool.on('connection', (connection) => {
    // A connection runs its statements in order, so this one precedes the first caller's.
    connection.query(`SET SESSION sql_mode = '${SQL_MODE}'`, (error) => {
      if (error) connection.destroy();
    });
  });
}

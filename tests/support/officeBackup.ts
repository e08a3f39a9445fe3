import { RESOURCE_NAMES } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { runWithConnection } from '../../server/src/database/mysqlDatabase';

const TABLE_NAMES = [...RESOURCE_NAMES, 'changeLog', 'removals'];

/** Copies one office's records. The returned function puts them back under a new epoch, as a restore does. */
export async function backUpOffice({ server, officeId }) {
  const selectRows = (table) => server.runSql('SELECT * FROM ?? WHERE officeId = ?', [table, officeId]);
  const [{ version }] = await selectRows('offices');
  const rowsByTable = [];
  for (const table of TABLE_NAMES) rowsByTable.push([table, await selectRows(table)]);

  return () =>
    runWithConnection(server.databaseUrl, async (connection) => {
      await connection.query('SET foreign_key_checks = 0');
      for (const [table, rows] of rowsByTable) {
        await connection.query('DELETE FROM ?? WHERE officeId = ?', [table, officeId]);
        for (const row of rows)
          await connection.query('INSERT INTO ?? (??) VALUES (?)', [
            table,
            Object.keys(row),
            listSqlValues(row),
          ]);
      }
      await connection.query(
        'UPDATE offices SET epoch = ?, version = ?, detailsVersion = version WHERE officeId = ?',
        [randomUUID(), version, officeId],
      );
    });
}

function listSqlValues(row) {
  return Object.values(row).map((value) => (value instanceof Object ? JSON.stringify(value) : value));
}

import { randomUUID } from 'node:crypto';

const ROWS_PER_TABLE = 1000;

/** Later than any timestamp of the test, so that no filler row is due for a maintenance job. */
const FIRST_BIGINT = Date.parse('2200-01-01');

function createValue({ dataType, maxLength }, rowIndex) {
  if (dataType.endsWith('char')) return randomUUID().slice(0, maxLength);
  if (dataType === 'bigint') return FIRST_BIGINT + rowIndex;
  return ['date', 'timestamp'].includes(dataType) ? '2030-01-01' : '0';
}

/** Fills every table with rows of other offices, because the optimizer rightly scans a table of a few rows. */
export async function insertFillerRows(sql) {
  const allColumns = await sql.selectRows(
    `SELECT table_name AS tableName, column_name AS name, data_type AS dataType,
     character_maximum_length AS maxLength FROM information_schema.columns WHERE table_schema = DATABASE()`,
  );
  await sql.runStatement('SET SESSION foreign_key_checks = 0');
  for (const table of new Set(allColumns.map(({ tableName }) => tableName))) {
    const columns = allColumns.filter(({ tableName }) => tableName === table);
    const rows = Array.from({ length: ROWS_PER_TABLE }, (_, rowIndex) =>
      Object.fromEntries(columns.map((column) => [column.name, createValue(column, rowIndex)])),
    );
    await sql.insertRows(table, rows);
    await sql.selectRows('ANALYZE TABLE ??', [table]);
  }
}

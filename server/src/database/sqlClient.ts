import { escapeId, type Connection, type ResultSetHeader, type RowDataPacket } from 'mysql2/promise';

type SqlValues = Parameters<Connection['query']>[1];
type PreparedValues = (string | number)[];

/** In UTF-16 code units, each at most 3 bytes once escaped: well below `max_allowed_packet`, 16 MiB on MariaDB. */
const MAX_INSERT_TEXT_LENGTH = 2_000_000;
const MAX_NUMBER_TEXT_LENGTH = 24;

/** Yields batches of `rows` whose text exceeds `MAX_INSERT_TEXT_LENGTH` by less than one row. */
function* splitByTextLength(rows: readonly unknown[][]): Generator<unknown[][]> {
  const batch: unknown[][] = [];
  let textLength = 0;
  for (const row of rows) {
    batch.push(row);
    for (const value of row) textLength += typeof value === 'string' ? value.length : MAX_NUMBER_TEXT_LENGTH;
    if (textLength < MAX_INSERT_TEXT_LENGTH) continue;
    yield batch.splice(0);
    textLength = 0;
  }
  if (batch.length > 0) yield batch;
}

/** Runs plain SQL on a pool or on one connection. `?` stands for a value and `??` for an identifier. */
export class SqlClient {
  constructor(private readonly connection: Pick<Connection, 'query' | 'execute'>) {}

  async selectRows<Row>(sql: string, values: SqlValues = []): Promise<Row[]> {
    const [rows] = await this.connection.query<RowDataPacket[]>(sql, values);
    return rows as Row[];
  }

  async selectRow<Row>(sql: string, values: SqlValues = []): Promise<Row | undefined> {
    return (await this.selectRows<Row>(sql, values))[0];
  }

  /**
   * Like `selectRows`, as a prepared statement, which is cheaper to plan and to decode. Each connection keeps
   * it, so `sql` must be one of a fixed set of texts. It cannot contain `??`.
   */
  async selectPreparedRows<Row>(sql: string, values: PreparedValues): Promise<Row[]> {
    const [rows] = await this.connection.execute<RowDataPacket[]>(sql, values);
    return rows as Row[];
  }

  /** Like `selectPreparedRows`, for a join: each table's columns are under the table's name. */
  async selectRowsByTable<Row>(sql: string, values: PreparedValues): Promise<Row[]> {
    const [rows] = await this.connection.execute<RowDataPacket[]>({ sql, nestTables: true }, values);
    return rows as Row[];
  }

  /** Returns the number of rows that the statement matched. */
  async runStatement(sql: string, values: SqlValues = []): Promise<number> {
    const [result] = await this.connection.query<ResultSetHeader>(sql, values);
    return result.affectedRows;
  }

  /**
   * Inserts objects whose properties are the table's columns. `suffix` follows the VALUES clause. Large `rows`
   * take several statements, so they are atomic only in a transaction.
   */
  async insertRows<Row extends object>(table: string, rows: readonly Row[], suffix = ''): Promise<void> {
    if (rows[0] === undefined) return;
    const columns = Object.keys(rows[0]) as (keyof Row & string)[];
    const values = rows.map((row) => columns.map((column) => row[column]));
    for (const batch of splitByTextLength(values)) {
      await this.runStatement(`INSERT INTO ?? (??) VALUES ? ${suffix}`, [table, columns, batch]);
    }
  }

  /** Like `insertRows`, but a row whose primary key exists replaces that row's values. */
  upsertRows<Row extends object>(table: string, rows: readonly Row[]): Promise<void> {
    const assignments = Object.keys(rows[0] ?? {}).map(
      (column) => `${escapeId(column)} = VALUES(${escapeId(column)})`,
    );
    return this.insertRows(table, rows, `ON DUPLICATE KEY UPDATE ${assignments.join(', ')}`);
  }
}

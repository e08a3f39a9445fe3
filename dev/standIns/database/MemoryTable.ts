/** Rows are copied on the way in and out, as they are with a real database. */
export class MemoryTable<Row extends object> {
  rowsByKey = new Map<string, Row>();

  constructor(private readonly keyColumns: readonly (keyof Row)[]) {}

  /** Returns the rows that have every value of `where`. */
  listRows(where: Partial<Row> = {}): Row[] {
    const conditions = Object.entries(where) as [keyof Row, unknown][];
    return structuredClone(
      [...this.rowsByKey.values()].filter((row) =>
        conditions.every(([column, value]) => row[column] === value),
      ),
    );
  }

  findRow(where: Partial<Row>): Row | undefined {
    return this.listRows(where)[0];
  }

  saveRow(row: Row): void {
    this.rowsByKey.set(this.formatKey(row), structuredClone(row));
  }

  /** Returns the number of matching rows. */
  updateRows(where: Partial<Row>, values: Partial<Row>): number {
    const rows = this.listRows(where);
    for (const row of rows) this.saveRow({ ...row, ...values });
    return rows.length;
  }

  deleteRows(where: Partial<Row>): void {
    for (const row of this.listRows(where)) this.rowsByKey.delete(this.formatKey(row));
  }

  private formatKey(row: Row): string {
    return JSON.stringify(this.keyColumns.map((column) => row[column]));
  }
}

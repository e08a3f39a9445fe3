import { z } from 'zod';
import {
  getDefinition,
  listColumns,
  RESOURCE_NAMES,
  type AnyRecord,
  type Fields,
  type ResourceName,
} from '../records';

// The server validated each value when it was written, so the arrays are not traversed again.
const valuesSchema = z.custom<unknown[]>(Array.isArray);

/** One value per row, or a dictionary: the distinct values, and each row's index into them. */
const columnSchema = z.union([
  valuesSchema,
  z.object({ dictionary: valuesSchema, indexes: z.custom<number[]>(Array.isArray) }),
]);
type Column = z.infer<typeof columnSchema>;

/** Records of one resource by column, which is smaller and parses faster than objects. */
export const recordTableSchema = z.object({
  resource: z.string(),
  columns: z.record(z.string(), columnSchema),
});
export type RecordTable = z.infer<typeof recordTableSchema>;

export function isResourceName(name: string): name is ResourceName {
  return RESOURCE_NAMES.some((resource) => resource === name);
}

/** A dictionary also makes the decoded records share one string for each repeated value. */
function encodeColumn(values: unknown[]): Column {
  const indexesByValue = new Map<unknown, number>();
  const indexes: number[] = [];
  for (const value of values) {
    const index = indexesByValue.get(value) ?? indexesByValue.size;
    if (index === indexesByValue.size) indexesByValue.set(value, index);
    if (indexesByValue.size > values.length / 2) return values;
    indexes.push(index);
  }
  return { dictionary: [...indexesByValue.keys()], indexes };
}

function decodeColumn(column: Column): unknown[] {
  return Array.isArray(column) ? column : column.indexes.map((index) => column.dictionary[index]);
}

export function countTableRows({ columns }: RecordTable): number {
  return decodeColumn(columns.id ?? []).length;
}

export function encodeTable(resource: ResourceName, records: readonly AnyRecord[]): RecordTable {
  const entries = listColumns(resource).map(
    (name) => [name, encodeColumn(records.map((record) => record[name]))] as const,
  );
  return { resource, columns: Object.fromEntries(entries) };
}

/** A field that `columns` lacks, because an earlier release wrote the table, takes its default. */
export function decodeTable(resource: ResourceName, columns: RecordTable['columns']): AnyRecord[] {
  const fieldSchemas: Record<string, z.ZodType | undefined> = getDefinition(resource).schema.shape;
  const names = listColumns(resource);
  // A copy of a template is allocated at its final size, unlike an object that gains one field at a time.
  const template: Fields = Object.fromEntries(names.map((name) => [name, null]));
  const records = decodeColumn(columns.id ?? []).map(() => ({ ...template }));
  for (const name of names) {
    const values = decodeColumn(columns[name] ?? records.map(() => fieldSchemas[name]?.parse(undefined)));
    records.forEach((record, rowIndex) => {
      record[name] = values[rowIndex];
    });
  }
  return records as AnyRecord[];
}

import { z } from 'zod';
import {
  getDefinition,
  listColumns,
  RESOURCE_NAMES,
  type AnyRecord,
  type Fields,
  type ResourceName,
} from '../records';

/** One value per row, or a dictionary: the distinct values, and each row's index into them. */
type Column = unknown[] | { dictionary: unknown[]; indexes: number[] };

/** The server validated each value when it was written, so the arrays are not traversed again. */
function isColumn(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const arrays = 'dictionary' in value && 'indexes' in value ? [value.dictionary, value.indexes] : [value];
  return arrays.every(Array.isArray);
}

/** Records of one resource by column, which is smaller and parses faster than objects. */
export const recordTableSchema = z.object({
  resource: z.string(),
  columns: z.custom<Record<string, Column>>(
    (value) => typeof value === 'object' && value !== null && Object.values(value).every(isColumn),
  ),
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
  // A copy of the template is allocated at its final size, and already has every column that is constant.
  const template: Fields = Object.fromEntries(names.map((name) => [name, null]));
  const varyingColumns = new Map<string, unknown[]>();
  for (const name of names) {
    const column = columns[name] ?? { dictionary: [fieldSchemas[name]?.parse(undefined)], indexes: [] };
    if (!Array.isArray(column) && column.dictionary.length === 1) template[name] = column.dictionary[0];
    else varyingColumns.set(name, decodeColumn(column));
  }
  const records = decodeColumn(columns.id ?? []).map(() => ({ ...template }));
  varyingColumns.forEach((values, name) => {
    for (let rowIndex = 0; rowIndex < records.length; rowIndex += 1)
      (records[rowIndex] as Fields)[name] = values[rowIndex];
  });
  return records as AnyRecord[];
}

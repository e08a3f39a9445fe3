import { z } from 'zod';
import {
  getDefinition,
  listColumns,
  RESOURCE_NAMES,
  type AnyRecord,
  type Fields,
  type ResourceName,
} from '../records';

/** Records of one resource as one array per column, which is smaller and parses faster than objects. */
export const recordTableSchema = z.object({
  resource: z.string(),
  // The server validated each value when it was written, so the arrays are not traversed again.
  columns: z.record(z.string(), z.custom<unknown[]>(Array.isArray)),
});
export type RecordTable = z.infer<typeof recordTableSchema>;

export function isResourceName(name: string): name is ResourceName {
  return RESOURCE_NAMES.some((resource) => resource === name);
}

export function encodeTable(resource: ResourceName, records: readonly AnyRecord[]): RecordTable {
  const entries = listColumns(resource).map(
    (column) => [column, records.map((record) => record[column])] as const,
  );
  return { resource, columns: Object.fromEntries(entries) };
}

/** A field that `columns` lacks, because an earlier release wrote the table, takes its default. */
export function decodeTable(resource: ResourceName, columns: RecordTable['columns']): AnyRecord[] {
  const fieldSchemas: Record<string, z.ZodType | undefined> = getDefinition(resource).schema.shape;
  const records = (columns.id ?? []).map((): Fields => ({}));
  for (const column of listColumns(resource)) {
    const values = columns[column] ?? records.map(() => fieldSchemas[column]?.parse(undefined));
    records.forEach((record, rowIndex) => {
      record[column] = values[rowIndex];
    });
  }
  return records as AnyRecord[];
}

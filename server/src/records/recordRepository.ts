import {
  getDefinition,
  listColumns,
  RESOURCE_NAMES,
  type AnyRecord,
  type Fields,
  type FieldTimestamps,
  type RecordOf,
  type ResourceName,
} from '@dosseh/domain';
import { escapeId } from 'mysql2/promise';
import { z } from 'zod';
import type { SqlClient } from '../database/sqlClient';

export type SyncMetadata = { fieldTimestamps: FieldTimestamps; version: number };
export type StoredRecord = AnyRecord & SyncMetadata;
export type StoredRecordOf<Name extends ResourceName> = RecordOf<Name> & SyncMetadata;

/** The versions above `after`, up to and including `through`. */
export interface VersionRange {
  after: number;
  through: number;
}

export interface RecordQuery {
  /** Maps a field to the value that it must have, or to a non-empty list of accepted values. */
  where?: Record<string, string | readonly string[]>;
  /** Maps an array field to an element that it must contain. */
  whereContains?: Record<string, string>;
  /** Maps a text field to a regular expression that it must match. */
  whereMatches?: Record<string, string>;
  afterId?: string;
  limit?: number;
}

/** Stores every resource. Results include deleted records. */
export interface RecordRepository {
  /** Returns the matching records in `id` order. */
  listRecords: <Name extends ResourceName>(
    officeId: string,
    resource: Name,
    query?: RecordQuery,
  ) => Promise<StoredRecordOf<Name>[]>;
  /** Like `listRecords`, with `columns` alone. */
  listPartialRecords: <Name extends ResourceName, Column extends keyof RecordOf<Name> & string>(
    officeId: string,
    resource: Name,
    columns: readonly Column[],
    query?: RecordQuery,
  ) => Promise<Pick<RecordOf<Name>, Column>[]>;
  /** Returns the resources that have a record above `afterVersion`, parents first. */
  listChangedResources: (officeId: string, afterVersion: number) => Promise<ResourceName[]>;
  listChangedRecords: (officeId: string, resource: ResourceName, range: VersionRange) => Promise<AnyRecord[]>;
  saveRecords: (officeId: string, resource: ResourceName, records: readonly StoredRecord[]) => Promise<void>;
}

/** Converts rows in place: a boolean column holds 0 or 1, and an array column holds JSON. */
export function decodeRows<Row extends Fields>(schema: z.ZodObject, rows: Fields[]): Row[] {
  for (const [column, field] of Object.entries<unknown>(schema.shape)) {
    if (rows[0]?.[column] === undefined) continue;
    const type = field instanceof z.ZodDefault ? field.unwrap() : field;
    if (type instanceof z.ZodBoolean) for (const row of rows) row[column] = row[column] === 1;
    if (type instanceof z.ZodArray) for (const row of rows) row[column] = JSON.parse(row[column] as string);
  }
  return rows as Row[];
}

function encodeValue(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

function listStoredColumns(resource: ResourceName): string[] {
  return [...listColumns(resource), 'fieldTimestamps', 'version'];
}

/** Returns one condition for each field. `text` has a placeholder for the field and one for its value. */
function listConditions<Value>(
  text: string,
  valuesByField: Record<string, Value>,
): { text: string; values: [string, Value] }[] {
  return Object.entries(valuesByField).map((values) => ({ text, values }));
}

/**
 * An index returns the rows of several values out of `id` order. To avoid sorting them, the optimizer may read the
 * whole office through the primary key, which it cannot use for an expression.
 */
function getSortKey({ id, ...otherFields }: NonNullable<RecordQuery['where']>): string {
  const hasSeveralValues = Object.values(otherFields).some((values) => [values].flat().length > 1);
  return hasSeveralValues ? 'CONCAT(id)' : 'id';
}

/** Each subquery reads one entry of the table's version index. */
const LATEST_VERSIONS_SQL = `SELECT ${RESOURCE_NAMES.map(
  (resource) =>
    `(SELECT MAX(version) FROM ${escapeId(resource)} WHERE officeId = ?) AS ${escapeId(resource)}`,
).join(', ')}`;

export function createRecordRepository(sql: SqlClient): RecordRepository {
  function selectColumns(
    officeId: string,
    resource: ResourceName,
    columns: readonly string[],
    {
      where = {},
      whereContains = {},
      whereMatches = {},
      afterId = '',
      limit = Number.MAX_SAFE_INTEGER,
    }: RecordQuery = {},
  ): Promise<Fields[]> {
    const sortKey = getSortKey(where);
    const conditions = [
      { text: 'officeId = ?', values: [officeId] },
      ...(afterId === '' ? [] : [{ text: `${sortKey} > ?`, values: [afterId] }]),
      ...listConditions('?? IN (?)', where),
      ...listConditions('JSON_CONTAINS(??, JSON_QUOTE(?))', whereContains),
      ...listConditions('?? REGEXP (? COLLATE utf8mb4_bin)', whereMatches),
    ];
    return sql.selectRows(
      `SELECT ?? FROM ?? WHERE ${conditions.map(({ text }) => text).join(' AND ')} ORDER BY ${sortKey} LIMIT ?`,
      [columns, resource, ...conditions.flatMap(({ values }) => values), limit],
    );
  }

  return {
    listRecords: async (officeId, resource, query) => {
      const rows = await selectColumns(officeId, resource, listStoredColumns(resource), query);
      for (const row of rows) row.fieldTimestamps = JSON.parse(row.fieldTimestamps as string);
      return decodeRows(getDefinition(resource).schema, rows);
    },
    listPartialRecords: async (officeId, resource, columns, query) =>
      decodeRows(getDefinition(resource).schema, await selectColumns(officeId, resource, columns, query)),
    listChangedResources: async (officeId, afterVersion) => {
      const [latestVersions] = await sql.selectPreparedRows<Record<ResourceName, number | null>>(
        LATEST_VERSIONS_SQL,
        RESOURCE_NAMES.map(() => officeId),
      );
      return RESOURCE_NAMES.filter((resource) => (latestVersions?.[resource] ?? 0) > afterVersion);
    },
    listChangedRecords: async (officeId, resource, { after, through }) => {
      const rows = await sql.selectPreparedRows<Fields>(
        `SELECT ${escapeId(listColumns(resource))} FROM ${escapeId(resource)}
         WHERE officeId = ? AND version > ? AND version <= ? ORDER BY version`,
        [officeId, after, through],
      );
      return decodeRows(getDefinition(resource).schema, rows);
    },
    saveRecords: (officeId, resource, records) => {
      const columns = listStoredColumns(resource);
      const rows = records.map((record) => {
        const row: Fields = { officeId };
        for (const column of columns) row[column] = encodeValue(record[column]);
        return row;
      });
      return sql.upsertRows(resource, rows);
    },
  };
}

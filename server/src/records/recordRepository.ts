import {
  getDefinition,
  listColumns,
  type AnyRecord,
  type Fields,
  type FieldTimestamps,
  type RecordOf,
  type ResourceName,
} from '@dosseh/domain';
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
  listChangedRecords: (officeId: string, resource: ResourceName, range: VersionRange) => Promise<AnyRecord[]>;
  saveRecords: (officeId: string, resource: ResourceName, records: readonly StoredRecord[]) => Promise<void>;
}

/** Converts rows in place: a boolean column holds 0 or 1, and an array column holds JSON. */
export function decodeRows<Row extends Fields>(schema: z.ZodObject, rows: Fields[]): Row[] {
  for (const [column, field] of Object.entries<unknown>(schema.shape)) {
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

export function createRecordRepository(sql: SqlClient): RecordRepository {
  return {
    listRecords: async (
      officeId,
      resource,
      { where = {}, afterId = '', limit = Number.MAX_SAFE_INTEGER } = {},
    ) => {
      const conditions = Object.entries(where);
      const rows = await sql.selectRows<Fields>(
        `SELECT ?? FROM ?? WHERE officeId = ? AND id > ? ${'AND ?? IN (?) '.repeat(conditions.length)}
         ORDER BY id LIMIT ?`,
        [listStoredColumns(resource), resource, officeId, afterId, ...conditions.flat(), limit],
      );
      for (const row of rows) row.fieldTimestamps = JSON.parse(row.fieldTimestamps as string);
      return decodeRows(getDefinition(resource).schema, rows);
    },
    listChangedRecords: async (officeId, resource, { after, through }) => {
      const rows = await sql.selectRows<Fields>(
        'SELECT ?? FROM ?? WHERE officeId = ? AND version > ? AND version <= ? ORDER BY version',
        [listColumns(resource), resource, officeId, after, through],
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

import type { Fields, FieldTimestamps, ResourceName } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';

export interface ChangeLogEntry {
  changeId: string;
  version: number;
  resource: ResourceName;
  recordId: string;
  uid: string;
  receivedAt: number;
  /** Every value that the change carried, those that lost the merge included. */
  fields: Fields;
  fieldTimestamps: FieldTimestamps;
  /** The names of the fields that lost the merge. */
  lostFields: string[];
}

export interface ChangeLogRepository {
  /** Returns those of `changeIds` that are in the log. */
  listLoggedChangeIds: (officeId: string, changeIds: readonly string[]) => Promise<string[]>;
  /** Returns the entries of the records of any resource whose id is in `recordIds`, in version order. */
  listEntries: (officeId: string, recordIds: readonly string[]) => Promise<ChangeLogEntry[]>;
  insertEntries: (officeId: string, entries: readonly ChangeLogEntry[]) => Promise<void>;
}

type JsonColumn = 'fields' | 'fieldTimestamps' | 'lostFields';
type ChangeLogRow = Omit<ChangeLogEntry, JsonColumn> & Record<JsonColumn, string>;
export function createChangeLogRepository(sql: SqlClient): ChangeLogRepository {
  return {
    listLoggedChangeIds: async (officeId, changeIds) => {
      if (changeIds.length === 0) return [];
      const rows = await sql.selectRows<{ changeId: string }>(
        'SELECT changeId FROM changeLog WHERE officeId = ? AND changeId IN (?)',
        [officeId, changeIds],
      );
      return rows.map((row) => row.changeId);
    },
    listEntries: async (officeId, recordIds) => {
      // Without the index hint, ORDER BY can make the optimizer read the office's whole log by its primary key.
      const rows = await sql.selectRows<ChangeLogRow>(
        `SELECT changeId, version, resource, recordId, uid, receivedAt, fields, fieldTimestamps, lostFields
         FROM changeLog FORCE INDEX (changeLogByRecord) WHERE officeId = ? AND recordId IN (?) ORDER BY version`,
        [officeId, recordIds],
      );
      return rows.map((row) => ({
        ...row,
        fields: JSON.parse(row.fields) as Fields,
        fieldTimestamps: JSON.parse(row.fieldTimestamps) as FieldTimestamps,
        lostFields: JSON.parse(row.lostFields) as string[],
      }));
    },
    insertEntries: (officeId, entries) =>
      sql.insertRows(
        'changeLog',
        entries.map((entry) => ({
          ...entry,
          officeId,
          fields: JSON.stringify(entry.fields),
          fieldTimestamps: JSON.stringify(entry.fieldTimestamps),
          lostFields: JSON.stringify(entry.lostFields),
        })),
      ),
  };
}

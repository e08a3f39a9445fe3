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
  insertEntries: (officeId: string, entries: readonly ChangeLogEntry[]) => Promise<void>;
}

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

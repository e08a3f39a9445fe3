import type { Fields, ImportedResource, ImportSummary, RecordCounts } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';
import type { VersionRange } from '../records/recordRepository';

export interface StoredImport extends ImportSummary {
  officeId: string;
  /** The change log entries above `afterVersion`, up to `throughVersion`, created the imported records. */
  afterVersion: number;
  throughVersion: number;
  updatedAt: number;
}

export type ImportProgress = Pick<StoredImport, 'officeId' | 'id' | 'progress' | 'updatedAt'>;

/** A record with the values that an import gave it. */
export interface ImportedRecord {
  resource: ImportedResource;
  id: string;
  fields: Fields;
}

export interface ImportRepository {
  /** Newest first. */
  listImports: (officeId: string) => Promise<StoredImport[]>;
  saveImport: (storedImport: StoredImport) => Promise<void>;
  /** Changes an import only while it is running. */
  saveProgress: (progress: ImportProgress) => Promise<void>;
  deleteRunningImport: (officeId: string, id: string) => Promise<void>;
  listImportedRecords: (officeId: string, range: VersionRange) => Promise<ImportedRecord[]>;
}

export function createImportRepository(sql: SqlClient): ImportRepository {
  return {
    listImports: async (officeId) => {
      const rows = await sql.selectRows<Omit<StoredImport, 'counts'> & { counts: string }>(
        'SELECT * FROM imports WHERE officeId = ? ORDER BY createdAt DESC',
        [officeId],
      );
      return rows.map((row) => ({ ...row, counts: JSON.parse(row.counts) as RecordCounts }));
    },
    saveImport: (storedImport) =>
      sql.upsertRows('imports', [{ ...storedImport, counts: JSON.stringify(storedImport.counts) }]),
    saveProgress: async ({ officeId, id, progress, updatedAt }) => {
      await sql.runStatement(
        "UPDATE imports SET progress = ?, updatedAt = ? WHERE officeId = ? AND id = ? AND status = 'running'",
        [progress, updatedAt, officeId, id],
      );
    },
    deleteRunningImport: async (officeId, id) => {
      await sql.runStatement("DELETE FROM imports WHERE officeId = ? AND id = ? AND status = 'running'", [
        officeId,
        id,
      ]);
    },
    listImportedRecords: async (officeId, { after, through }) => {
      const rows = await sql.selectRows<Omit<ImportedRecord, 'fields'> & { fields: string }>(
        `SELECT resource, recordId AS id, fields FROM changeLog
         WHERE officeId = ? AND version > ? AND version <= ? ORDER BY version`,
        [officeId, after, through],
      );
      return rows.map((row) => ({ ...row, fields: JSON.parse(row.fields) as Fields }));
    },
  };
}

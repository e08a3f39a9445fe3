import type { FieldsOf, ImportedResource, ImportSummary, RecordCounts } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';

export interface StoredImport extends ImportSummary {
  officeId: string;
  /** The office's version when the import completed. */
  version: number;
  updatedAt: number;
}

export type ImportProgress = Pick<StoredImport, 'officeId' | 'id' | 'progress' | 'updatedAt'>;

export type OfficeRecord<Name extends ImportedResource> = FieldsOf<Name> & { id: string };

export interface ImportRepository {
  /** Newest first. */
  listImports: (officeId: string) => Promise<StoredImport[]>;
  saveImport: (storedImport: StoredImport) => Promise<void>;
  /** Changes an import only while it is running. */
  saveProgress: (progress: ImportProgress) => Promise<void>;
  deleteRunningImport: (officeId: string, id: string) => Promise<void>;
  /** Returns what `logImportedValues` logged for the records of `query`, in `id` order. `ids` must not be empty. */
  listOriginalValues: <Name extends ImportedResource>(
    officeId: string,
    resource: Name,
    query: { idPrefix: string } | { ids: readonly string[] },
  ) => Promise<OfficeRecord<Name>[]>;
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
    listOriginalValues: async (officeId, resource, query) => {
      const rows = await sql.selectRows<{ id: string; fields: string }>(
        `SELECT recordId AS id, fields FROM changeLog
         WHERE officeId = ? AND changeId ${'ids' in query ? 'IN (?)' : 'LIKE ?'}
         AND recordId = changeId AND resource = ? ORDER BY changeId`,
        [officeId, 'ids' in query ? query.ids : `${query.idPrefix}%`, resource],
      );
      return rows.map(({ id, fields }) => ({ ...(JSON.parse(fields) as FieldsOf<typeof resource>), id }));
    },
  };
}

import type { ImportedResource } from '@dosseh/domain';
import type { ImportRepository } from '../../../server/src/imports/importRepository';
import type { MemoryTables, Synchronous } from './memoryTables';
import { selectRange } from './recordRepositories';

export function createImportRepository({ imports, changeLog }: MemoryTables): Synchronous<ImportRepository> {
  return {
    listImports: (officeId) =>
      imports.listRows({ officeId }).sort((first, second) => second.createdAt - first.createdAt),
    saveImport: (storedImport) => imports.saveRow(storedImport),
    saveProgress: ({ officeId, id, progress, updatedAt }) => {
      imports.updateRows({ officeId, id, status: 'running' }, { progress, updatedAt });
    },
    deleteRunningImport: (officeId, id) => imports.deleteRows({ officeId, id, status: 'running' }),
    listImportedRecords: (officeId, range) =>
      selectRange(changeLog.listRows({ officeId }), range).map(({ resource, recordId, fields }) => ({
        resource: resource as ImportedResource,
        id: recordId,
        fields,
      })),
  };
}

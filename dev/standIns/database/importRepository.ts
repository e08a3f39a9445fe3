import type { ImportRepository } from '../../../server/src/imports/importRepository';
import type { MemoryTables, Synchronous } from './memoryTables';

export function createImportRepository({ imports, changeLog }: MemoryTables): Synchronous<ImportRepository> {
  return {
    listImports: (officeId) =>
      imports.listRows({ officeId }).sort((first, second) => second.createdAt - first.createdAt),
    saveImport: (storedImport) => imports.saveRow(storedImport),
    saveProgress: ({ officeId, id, progress, updatedAt }) => {
      imports.updateRows({ officeId, id, status: 'running' }, { progress, updatedAt });
    },
    deleteRunningImport: (officeId, id) => imports.deleteRows({ officeId, id, status: 'running' }),
    listOriginalValues: (officeId, resource, idPrefix) =>
      changeLog
        .listRows({ officeId, resource })
        .filter(({ changeId, recordId }) => changeId === recordId && changeId.startsWith(idPrefix))
        .map(({ recordId, fields }) => ({ id: recordId, fields })),
  };
}

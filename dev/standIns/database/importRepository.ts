import type { ImportRepository, OfficeRecord } from '../../../server/src/imports/importRepository';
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
    listOriginalValues: (officeId, resource, query) =>
      changeLog
        .listRows({ officeId, resource })
        .filter(({ changeId, recordId }) => changeId === recordId)
        .filter(({ recordId }) =>
          'ids' in query ? query.ids.includes(recordId) : recordId.startsWith(query.idPrefix),
        )
        .map(({ recordId, fields }) => ({ ...fields, id: recordId }) as OfficeRecord<typeof resource>),
  };
}

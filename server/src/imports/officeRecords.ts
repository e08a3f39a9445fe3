import { IMPORTED_RESOURCES, type FieldsOf, type ImportedResource } from '@dosseh/domain';
import type { Repositories } from '../database/database';
import type { VersionRange } from '../records/recordRepository';
import { VisibleRecordReader } from '../records/visibleRecords';
import type { ImportedRecord, StoredImport } from './importRepository';

const VERSIONS_PER_QUERY = 5000;

/** The records that a file is compared with. An id may occur twice, with its current and its imported values. */
export type OfficeRecords = { [Name in ImportedResource]: (FieldsOf<Name> & { id: string })[] };

export function* splitVersionRange({ after, through }: VersionRange): Generator<VersionRange> {
  for (let version = after; version < through; version += VERSIONS_PER_QUERY) {
    yield { after: version, through: Math.min(version + VERSIONS_PER_QUERY, through) };
  }
}

/** Returns the records that an import created, each parent before its children. */
export async function listImportedRecords(
  { imports }: Repositories,
  { officeId, afterVersion, throughVersion }: StoredImport,
): Promise<ImportedRecord[]> {
  const records: ImportedRecord[] = [];
  for (const range of splitVersionRange({ after: afterVersion, through: throughVersion })) {
    records.push(...(await imports.listImportedRecords(officeId, range)));
  }
  return records;
}

/** Includes the values that earlier imports stored, so that a record edited since then still matches its row. */
export async function loadOfficeRecords(
  repositories: Repositories,
  officeId: string,
): Promise<OfficeRecords> {
  const reader = new VisibleRecordReader(repositories.records, officeId);
  const records = {
    clients: await reader.listRecords('clients'),
    cases: await reader.listRecords('cases'),
    litigants: await reader.listRecords('litigants'),
    hearings: await reader.listRecords('hearings'),
  };
  const versionsById = new Map<string, number>();
  for (const resource of IMPORTED_RESOURCES) {
    for (const { id, version } of records[resource]) versionsById.set(id, version);
  }

  const recordsByResource: Record<ImportedResource, { id: string }[]> = records;
  for (const storedImport of await repositories.imports.listImports(officeId)) {
    for (const { resource, id, fields } of await listImportedRecords(repositories, storedImport)) {
      const isEdited = (versionsById.get(id) ?? 0) > storedImport.throughVersion;
      if (isEdited) recordsByResource[resource].push({ ...fields, id });
    }
  }
  return records;
}

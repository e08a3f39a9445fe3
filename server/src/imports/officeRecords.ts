import { IMPORTED_RESOURCES, type FieldsOf, type ImportedResource } from '@dosseh/domain';
import type { Repositories } from '../database/database';
import { VisibleRecordReader } from '../records/visibleRecords';
import { getIdPrefix } from './importIds';

/** The records that a file is compared with. An id may occur twice, with its current and its imported values. */
export type OfficeRecords = { [Name in ImportedResource]: (FieldsOf<Name> & { id: string })[] };

/** Includes the values that earlier imports stored, so that a record edited since then still matches its row. */
export async function loadOfficeRecords(
  { records, imports }: Repositories,
  officeId: string,
): Promise<OfficeRecords> {
  const reader = new VisibleRecordReader(records, officeId);
  const officeRecords = {
    clients: await reader.listRecords('clients'),
    cases: await reader.listRecords('cases'),
    litigants: await reader.listRecords('litigants'),
    hearings: await reader.listRecords('hearings'),
  };

  const idPrefixes = (await imports.listImports(officeId)).map(({ id }) => getIdPrefix(id));
  for (const resource of IMPORTED_RESOURCES) {
    const knownRecords: { id: string }[] = officeRecords[resource];
    for (const idPrefix of idPrefixes) {
      for (const { id, fields } of await imports.listOriginalValues(officeId, resource, idPrefix)) {
        if (reader.isVisible({ resource, id })) knownRecords.push({ ...fields, id });
      }
    }
  }
  return officeRecords;
}

import { getDefinition, type ResourceName } from '@dosseh/domain';
import type { ChangeLogEntry } from '../records/changeLogRepository';
import type { OfficeTransaction } from '../records/officeTransaction';
import type { StoredRecord } from '../records/recordRepository';

/** Only an imported record that nobody has edited has no field timestamps. */
function isAsImported({ fieldTimestamps }: StoredRecord): boolean {
  return Object.keys(fieldTimestamps).length === 0;
}

/** Returns the entry that creating `record`, which must still be as imported, would have logged. */
export function createImportLogEntry(resource: ResourceName, record: StoredRecord): ChangeLogEntry {
  const { shape } = getDefinition(resource).schema;
  return {
    changeId: record.id,
    version: record.version,
    resource,
    recordId: record.id,
    uid: record.createdBy,
    receivedAt: record.createdAt,
    fields: Object.fromEntries(Object.entries(record).filter(([field]) => field in shape)),
    fieldTimestamps: {},
    lostFields: [],
  };
}

/**
 * An import writes no change log, which would double its cost. This logs a record's imported values when its first
 * edit is about to replace them, with the record's id as the `changeId`. Call it before staging `editedRecord`.
 */
export function logImportedValues(
  transaction: OfficeTransaction,
  resource: ResourceName,
  editedRecord: StoredRecord,
): void {
  const record = transaction.loader.getRecord(resource, editedRecord.id);
  if (record === undefined || !isAsImported(record) || isAsImported(editedRecord)) return;
  transaction.stageLogEntry(createImportLogEntry(resource, record));
}

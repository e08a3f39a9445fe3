import { getDefinition, listChildResources, RESOURCE_NAMES, type ResourceName } from '@dosseh/domain';
import { splitIntoBatches } from '../iteration';
import type { OfficeTransaction } from '../records/officeTransaction';
import type { StoredRecord } from '../records/recordRepository';

const RECORDS_PER_STATEMENT = 500;

function listReferrers(target: ResourceName): { resource: ResourceName; field: string }[] {
  return RESOURCE_NAMES.flatMap((resource) => {
    const { references = {} } = getDefinition(resource);
    return Object.keys(references).flatMap((field) =>
      references[field] === target ? { resource, field } : [],
    );
  });
}

/** A stage link, or a message without text, consists of nothing but its reference. */
function isOnlyReference(resource: ResourceName, record: StoredRecord): boolean {
  return resource === 'stageLinks' || (resource === 'messages' && record.text === '');
}

async function clearReferences(
  transaction: OfficeTransaction,
  target: ResourceName,
  ids: readonly string[],
): Promise<void> {
  for (const { resource, field } of listReferrers(target)) {
    const emptyRecords: StoredRecord[] = [];
    for (const record of await transaction.listRecordsByField(resource, field, ids)) {
      if (isOnlyReference(resource, record)) emptyRecords.push(record);
      else transaction.stageRecord(resource, { ...record, [field]: null });
    }
    // Stored now, or a foreign key would delete the referring rows along with their target.
    await transaction.flushWrites();
    await purgeRecords(transaction, resource, emptyRecords);
  }
}

async function replaceWithTombstones(
  { repositories: { trash }, office: { officeId } }: OfficeTransaction,
  resource: ResourceName,
  records: readonly StoredRecord[],
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const changeIdsByRecord = new Map(ids.map((id): [string, string[]] => [id, []]));
  // A record that was created again after an earlier purge already has a tombstone.
  for (const tombstone of await trash.listTombstones(officeId, ids)) {
    if (tombstone.resource === resource) changeIdsByRecord.set(tombstone.id, tombstone.changeIds);
  }
  for (const { recordId, changeId } of await trash.deleteRecords(officeId, resource, ids))
    changeIdsByRecord.get(recordId)?.push(changeId);
  await trash.saveTombstones(
    officeId,
    records.map(({ id, fieldTimestamps }) => ({
      resource,
      id,
      deletionTimestamp: fieldTimestamps.deletedAt ?? 0,
      changeIds: changeIdsByRecord.get(id) ?? [],
    })),
  );
}

async function deleteWithDescendants(
  transaction: OfficeTransaction,
  resource: ResourceName,
  records: readonly StoredRecord[],
): Promise<void> {
  const { files, trash } = transaction.repositories;
  const { officeId } = transaction.office;
  // A device drops a removed record's descendants by itself, except a client's: it may not yet know that a case
  // has moved to another client.
  const deleteChildren = resource === 'clients' ? purgeRecords : deleteWithDescendants;
  for (const batch of splitIntoBatches(records, RECORDS_PER_STATEMENT)) {
    const ids = batch.map(({ id }) => id);
    for (const child of listChildResources(resource)) {
      const children = await transaction.listRecordsByField(child.resource, child.field, ids);
      await deleteChildren(transaction, child.resource, children);
    }
    await clearReferences(transaction, resource, ids);
    await replaceWithTombstones(transaction, resource, batch);
    if (resource === 'clients') await trash.deleteNotifications(officeId, 'clientId', ids);
    if (resource === 'hearings') await trash.deleteNotifications(officeId, 'hearingId', ids);
    if (resource === 'documents') {
      const storagePaths = batch.map(({ storagePath }) => String(storagePath));
      await files.scheduleDeletions(storagePaths, transaction.now);
      for (const { byteCount } of batch) transaction.office.storedByteCount -= Number(byteCount);
    }
  }
}

/**
 * Deletes `records` with their descendants, history and notifications, removes them from every device, and schedules
 * the deletion of their files.
 */
export async function purgeRecords(
  transaction: OfficeTransaction,
  resource: ResourceName,
  records: readonly StoredRecord[],
): Promise<void> {
  for (const { id } of records) transaction.stageRemoval({ resource, id }, null);
  await deleteWithDescendants(transaction, resource, records);
}

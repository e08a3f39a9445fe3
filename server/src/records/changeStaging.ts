import { createChange, mergeFields, parseNewFields, type Change, type Edit } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { findRecordRevocation } from '../backups/recordRevocation';
import { logImportedValues } from '../imports/importHistory';
import type { OfficeTransaction } from './officeTransaction';
import type { StoredRecord } from './recordRepository';

interface MergedChange {
  change: Change;
  record: StoredRecord;
  lostFields: string[];
}

/** Merges `change` into its loaded record, or into a new one. */
export function mergeChange({ loader, now }: OfficeTransaction, uid: string, change: Change): MergedChange {
  const { resource, id, fields } = change;
  const base: StoredRecord = loader.getRecord(resource, id) ?? {
    ...parseNewFields(resource, fields),
    id,
    createdAt: now,
    createdBy: uid,
    deletedAt: null,
    fieldTimestamps: {},
    version: 0,
  };
  const { appliedFields, fieldTimestamps } = mergeFields(base.fieldTimestamps, change, now);
  const record = { ...base, ...appliedFields, fieldTimestamps };
  // The server's clock dates a deletion, because a device's clock may be years off.
  if (record.deletedAt !== null) record.deletedAt = base.deletedAt ?? now;
  return { change, record, lostFields: Object.keys(fields).filter((field) => !(field in appliedFields)) };
}

export function stageChange(
  transaction: OfficeTransaction,
  uid: string,
  { change, record, lostFields }: MergedChange,
): void {
  const { changeId, resource, id: recordId, fields, fieldTimestamps } = change;
  logImportedValues(transaction, resource, record);
  const revocation = findRecordRevocation(resource, transaction.loader.getRecord(resource, recordId), record);
  if (revocation !== undefined) {
    // A restore repeats the revocation from this line.
    transaction.commitCallbacks.push(({ logger }) =>
      logger.info({ revocation: { ...revocation, officeId: transaction.office.officeId } }, 'Access revoked'),
    );
  }
  const version = transaction.stageRecord(resource, record);
  const receivedAt = transaction.now;
  transaction.stageLogEntry({
    changeId,
    version,
    resource,
    recordId,
    uid,
    receivedAt,
    fields,
    fieldTimestamps,
    lostFields,
  });
}

/**
 * Stages an edit that the server itself decided on, such as a server-set field, and logs it under `uid`.
 * It skips the subscription gate, the access checks and the write rules.
 */
export async function writeServerEdit(
  transaction: OfficeTransaction,
  uid: string,
  edit: Edit,
): Promise<void> {
  await transaction.loader.loadRecords([edit]);
  stageChange(
    transaction,
    uid,
    mergeChange(transaction, uid, createChange(edit, randomUUID(), transaction.now)),
  );
}

import {
  decodeTable,
  getDefinition,
  isResourceName,
  type AnyRecord,
  type Change,
  type RecordKey,
  type RecordPage,
  type ResourceName,
} from '@dosseh/domain';
import { visitInSteps, type Steps } from '../../utils/scan';
import { RecordCache } from './recordCache';
import { RecordKeyMap } from './recordKeyMap';

/** A record that has queued changes, with the server's version of it. */
interface PendingRecord extends RecordKey {
  confirmedRecord: AnyRecord | undefined;
  changes: Change[];
}

export function getChangeTime(change: Pick<Change, 'fieldTimestamps'>): number {
  return Math.max(0, ...Object.values(change.fieldTimestamps));
}

/** Keeps the identity of a record that already has `fields`, so that removing a confirmed change updates nothing. */
function applyFields(record: AnyRecord, fields: Change['fields']): AnyRecord {
  return Object.keys(fields).every((field) => record[field] === fields[field])
    ? record
    : { ...record, ...fields };
}

/** Keeps `cache` equal to the confirmed records with the queued changes applied on top. */
export class QueueOverlay {
  readonly cache = new RecordCache();
  private readonly pendingRecords = new RecordKeyMap<PendingRecord>();

  constructor(private readonly uid: string) {}

  isPending({ resource, id }: RecordKey): boolean {
    return this.pendingRecords.getValue(resource, id) !== undefined;
  }

  isFieldPending({ resource, id }: RecordKey, field: string): boolean {
    return this.pendingRecords.getValue(resource, id)?.changes.some(({ fields }) => field in fields) ?? false;
  }

  addChange(change: Change): void {
    const { resource, id } = change;
    let pending = this.pendingRecords.getValue(resource, id);
    if (pending === undefined) {
      pending = { resource, id, confirmedRecord: this.cache.getStoredRecord(resource, id), changes: [] };
      this.pendingRecords.setValue(resource, id, pending);
    }
    pending.changes.push(change);
    this.refreshRecord(pending);
  }

  removeChange(change: Change): void {
    const pending = this.pendingRecords.getValue(change.resource, change.id);
    if (pending === undefined) return;
    pending.changes = pending.changes.filter((other) => other !== change);
    if (pending.changes.length === 0) this.pendingRecords.deleteValue(change.resource, change.id);
    this.refreshRecord(pending);
  }

  *applyPageInSteps({ removals, tables }: RecordPage): Steps {
    for (const { resource, id } of removals) {
      if (isResourceName(resource)) this.dropWithDescendants({ resource, id });
      yield;
    }
    for (const { resource, columns } of tables) {
      if (!isResourceName(resource)) continue;
      yield* visitInSteps(decodeTable(resource, columns), (record) =>
        this.setConfirmedRecord(resource, record.id, record),
      );
    }
  }

  getConfirmedRecord(resource: ResourceName, id: string): AnyRecord | undefined {
    const pending = this.pendingRecords.getValue(resource, id);
    return pending === undefined ? this.cache.getStoredRecord(resource, id) : pending.confirmedRecord;
  }

  setConfirmedRecord(resource: ResourceName, id: string, confirmedRecord: AnyRecord | undefined): void {
    const pending = this.pendingRecords.getValue(resource, id);
    if (pending === undefined) return this.cache.setRecord(resource, id, confirmedRecord);
    // The server usually returns what the device already shows, and then nothing has to be updated.
    const shownRecord = this.cache.getStoredRecord(resource, id);
    pending.confirmedRecord =
      shownRecord && confirmedRecord ? applyFields(shownRecord, confirmedRecord) : confirmedRecord;
    this.refreshRecord(pending);
  }

  /** Yields the confirmed records in batches of at most `batchSize`. Saves may happen between batches. */
  *readConfirmedBatches(resource: ResourceName, batchSize: number): Generator<AnyRecord[]> {
    const batch: AnyRecord[] = [];
    for (const { id } of this.cache.getStoredRecords(resource).values()) {
      const record = this.getConfirmedRecord(resource, id);
      if (record !== undefined && batch.push(record) === batchSize) yield batch.splice(0);
    }
    if (batch.length > 0) yield batch;
  }

  private dropWithDescendants(key: RecordKey): void {
    this.setConfirmedRecord(key.resource, key.id, undefined);
    // The server names each removed child of a client, because a case may have moved to another client.
    if (key.resource === 'clients') return;
    for (const childKey of this.cache.listChildKeys(key)) this.dropWithDescendants(childKey);
  }

  private refreshRecord({ resource, id, confirmedRecord, changes }: PendingRecord): void {
    let record = confirmedRecord;
    for (const change of changes) {
      record ??= this.createRecord(change);
      record &&= applyFields(record, change.fields);
    }
    this.cache.setRecord(resource, id, record);
  }

  /** Returns undefined when `change` only edits a record that the device does not have. */
  private createRecord(change: Change): AnyRecord | undefined {
    const fields = getDefinition(change.resource).schema.safeParse(change.fields).data;
    return (
      fields && {
        ...fields,
        id: change.id,
        createdAt: getChangeTime(change),
        createdBy: this.uid,
        deletedAt: null,
      }
    );
  }
}

import {
  decodeTable,
  formatRecordKey,
  getDefinition,
  isResourceName,
  type AnyRecord,
  type Change,
  type RecordKey,
  type RecordPage,
  type ResourceName,
} from '@dosseh/domain';
import { RecordCache } from './recordCache';

/** A record that has queued changes, with the server's version of it. */
interface PendingRecord extends RecordKey {
  confirmedRecord: AnyRecord | undefined;
  changes: Change[];
}

export function getChangeTime(change: Change): number {
  return Math.max(0, ...Object.values(change.fieldTimestamps));
}

/** Keeps `cache` equal to the confirmed records with the queued changes applied on top. */
export class QueueOverlay {
  readonly cache = new RecordCache();
  private readonly pendingRecords = new Map<string, PendingRecord>();

  constructor(private readonly uid: string) {}

  isPending(key: RecordKey): boolean {
    return this.findPendingRecord(key) !== undefined;
  }

  addChange(change: Change): void {
    const { resource, id } = change;
    const pending = this.findPendingRecord(change) ?? {
      resource,
      id,
      confirmedRecord: this.cache.getStoredRecord(resource, id),
      changes: [],
    };
    this.refreshRecord({ ...pending, changes: [...pending.changes, change] });
  }

  removeChange(change: Change): void {
    const pending = this.findPendingRecord(change);
    if (pending !== undefined)
      this.refreshRecord({ ...pending, changes: pending.changes.filter((other) => other !== change) });
  }

  applyPage({ removals, tables }: RecordPage): void {
    for (const { resource, id } of removals) {
      if (isResourceName(resource)) this.dropWithDescendants({ resource, id });
    }
    for (const { resource, columns } of tables) {
      if (!isResourceName(resource)) continue;
      for (const record of decodeTable(resource, columns))
        this.setConfirmedRecord({ resource, id: record.id }, record);
    }
  }

  setConfirmedRecord(key: RecordKey, confirmedRecord: AnyRecord | undefined): void {
    const pending = this.findPendingRecord(key);
    if (pending === undefined) this.cache.setRecord(key.resource, key.id, confirmedRecord);
    else this.refreshRecord({ ...pending, confirmedRecord });
  }

  listConfirmedRecords(resource: ResourceName): AnyRecord[] {
    return [...this.cache.getStoredRecords(resource).values()].flatMap((record) => {
      const pending = this.findPendingRecord({ resource, id: record.id });
      return pending === undefined ? record : (pending.confirmedRecord ?? []);
    });
  }

  private findPendingRecord(key: RecordKey): PendingRecord | undefined {
    return this.pendingRecords.size === 0 ? undefined : this.pendingRecords.get(formatRecordKey(key));
  }

  private dropWithDescendants(key: RecordKey): void {
    this.setConfirmedRecord(key, undefined);
    for (const childKey of this.cache.listChildKeys(key)) this.dropWithDescendants(childKey);
  }

  private refreshRecord(pending: PendingRecord): void {
    if (pending.changes.length === 0) this.pendingRecords.delete(formatRecordKey(pending));
    else this.pendingRecords.set(formatRecordKey(pending), pending);

    let record = pending.confirmedRecord;
    for (const change of pending.changes) {
      record ??= this.createRecord(change);
      record &&= { ...record, ...change.fields };
    }
    this.cache.setRecord(pending.resource, pending.id, record);
  }

  /** Returns undefined when `change` only edits a record that the device no longer has. */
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

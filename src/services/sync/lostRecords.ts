import {
  canManageOffice,
  canReadResource,
  changeSchema,
  getDefinition,
  hasFlag,
  pickChangedFields,
  type AnyRecord,
  type Fields,
  type MemberAccess,
  type ResourceName,
} from '@dosseh/domain';
import { z } from 'zod';
import { RecordKeyMap } from '../records/recordKeyMap';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import { StoredList } from '../storage/storedList';

const lostRecordSchema = changeSchema.omit({ changeId: true }).extend({
  /** False for a record that a member cannot create through a push. */
  canResend: z.boolean(),
});

/** The fields of one record that this device held and that a server restored from backup lacks. */
export type LostRecord = z.infer<typeof lostRecordSchema>;

const batchSchema = z.object({ records: z.array(lostRecordSchema) });
type Batch = z.infer<typeof batchSchema>;

/** The server refuses a whole change for one field that `member` may not set. */
function canSendField(member: MemberAccess, resource: ResourceName, field: string, isNew: boolean): boolean {
  const { schema, serverFields = [] } = getDefinition(resource);
  if (resource === 'cases' && field === 'assignedUids') return isNew || canManageOffice(member);
  if (resource === 'cases' && field === 'feesShared') return hasFlag(member, 'canSeeFees');
  return field === 'deletedAt' || (field in schema.shape && !serverFields.includes(field));
}

/** Returns the fields that `member` must send to turn `restored` back into `held`. */
export function listLostFields(
  member: MemberAccess,
  resource: ResourceName,
  held: AnyRecord,
  restored: AnyRecord | undefined,
): string[] {
  if (!canReadResource(member, resource) || getDefinition(resource).canRead?.(member, held) === false)
    return [];
  return Object.keys(pickChangedFields(restored, held)).filter((field) =>
    canSendField(member, resource, field, restored === undefined),
  );
}

/** A document needs its file, and a member's push would turn a client's message into the office's. */
export function canCreateByPush(resource: ResourceName, record: Fields): boolean {
  return resource !== 'documents' && !(resource === 'messages' && record.senderRole === 'client');
}

/** Holds lost records on disk until the user sends them again or discards them. */
export class LostRecordList {
  private mergedRecords: readonly LostRecord[] | null = null;

  private constructor(private readonly batches: StoredList<Batch>) {}

  static async load(directory: EncryptedDirectory): Promise<LostRecordList> {
    return new LostRecordList(await StoredList.load(directory.openSubdirectory('lost'), batchSchema));
  }

  get damagedFileCount(): number {
    return this.batches.damagedFileCount;
  }

  /** Returns one entry per record, parents first. An interrupted pull or a second restore repeats a record. */
  listRecords(): readonly LostRecord[] {
    return (this.mergedRecords ??= this.mergeBatches());
  }

  /** Resolves once `records` are on disk. */
  async addRecords(records: readonly LostRecord[]): Promise<void> {
    for (const canResend of [true, false]) {
      const batch = { records: records.filter((record) => record.canResend === canResend) };
      if (batch.records.length === 0) continue;
      await this.batches.appendItem(batch);
      this.mergedRecords = null;
    }
  }

  /** Removes the records that can be resent, once `queueRecords` has stored them. */
  async takeResendableRecords(queueRecords: (records: LostRecord[]) => Promise<void>): Promise<void> {
    const batches = this.batches.listItems().filter(({ records }) => records[0]?.canResend);
    await queueRecords(this.mergeBatches(batches));
    this.removeBatches(batches);
  }

  discardRecords(): void {
    this.removeBatches(this.batches.listItems());
  }

  private removeBatches(batches: readonly Batch[]): void {
    this.mergedRecords = null;
    for (const batch of batches) this.batches.removeItem(batch);
  }

  private mergeBatches(batches = this.batches.listItems()): LostRecord[] {
    const mergedRecords = new RecordKeyMap<LostRecord>();
    for (const record of batches.flatMap(({ records }) => records)) {
      const earlier = mergedRecords.getValue(record.resource, record.id);
      mergedRecords.setValue(record.resource, record.id, {
        ...record,
        fields: { ...earlier?.fields, ...record.fields },
        fieldTimestamps: { ...earlier?.fieldTimestamps, ...record.fieldTimestamps },
      });
    }
    return mergedRecords.listValues();
  }
}

import {
  decodeTable,
  isResourceName,
  RESOURCE_NAMES,
  type AnyRecord,
  type MemberAccess,
  type RecordPage,
  type ResourceName,
} from '@dosseh/domain';
import type { QueueOverlay } from '../records/queueOverlay';
import { RecordKeyMap } from '../records/recordKeyMap';
import { canCreateByPush, listLostFields, type LostRecord, type LostRecordList } from './lostRecords';

const RECORDS_PER_STEP = 5000;

/** What a replacement needs to keep the records that a restore from backup has lost. */
export interface RestoreContext {
  member: MemberAccess;
  lostRecords: LostRecordList;
  /** When the device last pulled before the restore. A resent value loses to any edit made after that. */
  cursorTime: number;
}

/** A full pull in progress. The old records and the old stored cursor stay until its last page. */
export class Replacement {
  cursor = '';
  private readonly receivedKeys = new RecordKeyMap<true>();
  private readonly deferredRemovals: RecordPage['removals'] = [];

  constructor(
    private readonly overlay: QueueOverlay,
    /** The segment that holds the first page. */
    readonly firstSequence: number,
    readonly restore: RestoreContext | null,
  ) {}

  /** Call before the page overwrites the confirmed records. Resolves with the part of it to store now. */
  async receivePage({ removals, tables }: RecordPage): Promise<RecordPage> {
    // A full pull repeats old removals. One that was later undone would drop lost records before they are seen.
    const isDeferred = ({ resource, id }: RecordPage['removals'][number]): boolean =>
      this.restore !== null && !this.isReceived(resource, id);
    const immediateRemovals = removals.filter((removal) => !isDeferred(removal));
    this.deferredRemovals.push(...removals.filter(isDeferred));

    for (const { resource, columns } of tables) {
      if (!isResourceName(resource)) continue;
      const records = decodeTable(resource, columns).filter(({ id }) => !this.isReceived(resource, id));
      await this.restore?.lostRecords.addRecords(
        records.flatMap((record) => this.findLostRecord(resource, record.id, record) ?? []),
      );
      for (const { id } of records) this.receivedKeys.setValue(resource, id, true);
    }
    return { removals: immediateRemovals, tables };
  }

  /** Call after the last page. Returns the deferred removals that no later page has undone. */
  listStandingRemovals(): RecordPage['removals'] {
    return this.deferredRemovals.filter(({ resource, id }) => !this.isReceived(resource, id));
  }

  /** Call after the last page, and before the old segments are deleted. */
  async saveMissingRecords(): Promise<void> {
    const { restore } = this;
    if (restore === null) return;
    await this.visitMissingIds((resource, ids) =>
      restore.lostRecords.addRecords(ids.flatMap((id) => this.findLostRecord(resource, id) ?? [])),
    );
  }

  dropMissingRecords(): Promise<void> {
    return this.visitMissingIds((resource, ids) => {
      for (const id of ids) this.overlay.setConfirmedRecord(resource, id, undefined);
    });
  }

  private isReceived(resource: string, id: string): boolean {
    return isResourceName(resource) && this.receivedKeys.getValue(resource, id) === true;
  }

  /** Visits the confirmed records that no page has brought, and yields the thread after each full step. */
  private async visitMissingIds(
    visitIds: (resource: ResourceName, ids: string[]) => Promise<void> | void,
  ): Promise<void> {
    // Children go first, so that dropping a parent has no descendants left to hide.
    for (const resource of [...RESOURCE_NAMES].reverse()) {
      for (const batch of this.overlay.readConfirmedBatches(resource, RECORDS_PER_STEP)) {
        await visitIds(
          resource,
          batch.map(({ id }) => id).filter((id) => !this.isReceived(resource, id)),
        );
        if (batch.length === RECORDS_PER_STEP) await new Promise((resolve) => setTimeout(resolve, 0));
      }
    }
  }

  private findLostRecord(resource: ResourceName, id: string, restored?: AnyRecord): LostRecord | undefined {
    const held = this.overlay.getConfirmedRecord(resource, id);
    if (held === undefined || this.restore === null) return undefined;
    const { member, cursorTime } = this.restore;
    // A queued field differs because it has just been pushed, or is about to be.
    const lostFields = listLostFields(member, resource, held, restored).filter(
      (field) => restored === undefined || !this.overlay.isFieldPending({ resource, id }, field),
    );
    if (lostFields.length === 0) return undefined;
    return {
      resource,
      id,
      fields: Object.fromEntries(lostFields.map((field) => [field, held[field]])),
      fieldTimestamps: Object.fromEntries(lostFields.map((field) => [field, cursorTime])),
      canResend: restored !== undefined || canCreateByPush(resource, held),
    };
  }
}

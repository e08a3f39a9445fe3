import {
  decodeTable,
  isResourceName,
  RESOURCE_NAMES,
  type AnyRecord,
  type MemberAccess,
  type RecordPage,
  type ResourceName,
} from '@dosseh/domain';
import { ITEMS_PER_STEP, type Steps } from '../../utils/scan';
import type { QueueOverlay } from '../records/queueOverlay';
import { RecordKeyMap } from '../records/recordKeyMap';
import type { RunSteps } from '../timeSlices';
import { canCreateByPush, listLostFields, type LostRecord, type LostRecordList } from './lostRecords';

const LOST_RECORDS_PER_FILE = 5000;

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
    private readonly runSteps: RunSteps,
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
    const lostRecords: LostRecord[] = [];
    await this.runSteps(
      this.visitMissingRecords((resource, id) => {
        const lostRecord = this.findLostRecord(resource, id);
        if (lostRecord !== undefined) lostRecords.push(lostRecord);
      }),
    );
    for (let index = 0; index < lostRecords.length; index += LOST_RECORDS_PER_FILE)
      await restore.lostRecords.addRecords(lostRecords.slice(index, index + LOST_RECORDS_PER_FILE));
  }

  dropMissingRecords(): Promise<void> {
    return this.runSteps(
      this.visitMissingRecords((resource, id) => this.overlay.setConfirmedRecord(resource, id, undefined)),
    );
  }

  private isReceived(resource: string, id: string): boolean {
    return isResourceName(resource) && this.receivedKeys.getValue(resource, id) === true;
  }

  /** Visits the confirmed records that no page has brought. */
  private *visitMissingRecords(visitRecord: (resource: ResourceName, id: string) => void): Steps {
    // Children go first, so that dropping a parent has no descendants left to hide.
    for (const resource of [...RESOURCE_NAMES].reverse()) {
      for (const batch of this.overlay.readConfirmedBatches(resource, ITEMS_PER_STEP)) {
        for (const { id } of batch) if (!this.isReceived(resource, id)) visitRecord(resource, id);
        yield;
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

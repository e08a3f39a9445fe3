import {
  deriveId,
  encodeTable,
  formatRecordKey,
  listColumns,
  RESOURCE_NAMES,
  type PullResponse,
  type RecordKey,
} from '@dosseh/domain';
import { QueueOverlay } from '../records/queueOverlay';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import { SegmentLog, type Checkpoint } from '../storage/segmentLog';

const ROWS_PER_SEGMENT = 5000;
const MAX_EXTRA_SEGMENT_COUNT = 100;
const MAX_CHECKPOINT_AGE_MS = 5 * 60_000;
const MAX_CLOCK_DRIFT_MS = 10_000;

const SCHEMA_KEY = deriveId(
  JSON.stringify(RESOURCE_NAMES.map((name) => [name, listColumns(name)])),
  'schemaKey',
);

const EMPTY_CHECKPOINT: Checkpoint = {
  cursor: '',
  schemaKey: SCHEMA_KEY,
  isComplete: false,
  office: null,
  serverTime: 0,
  clockOffsetMs: 0,
};

/** A full pull in progress. The old records and the old stored cursor stay until its last page. */
interface Replacement {
  cursor: string;
  firstSequence: number;
  receivedKeys: Set<string>;
}

/** What the server has confirmed, on disk and in the overlay. Only one call may run at a time. */
export class ConfirmedRecords {
  private replacement: Replacement | null = null;

  private constructor(
    private readonly log: SegmentLog,
    readonly overlay: QueueOverlay,
    public checkpoint: Checkpoint,
  ) {}

  /** A damaged segment gives an empty copy, which the next pull fills. */
  static async load(directory: EncryptedDirectory, uid: string): Promise<ConfirmedRecords> {
    const log = new SegmentLog(directory.openSubdirectory('segments'));
    const overlay = new QueueOverlay(uid);
    const checkpoint = await log.replayPages((page) => overlay.applyPage(page));
    return checkpoint === null
      ? new ConfirmedRecords(log, new QueueOverlay(uid), EMPTY_CHECKPOINT)
      : new ConfirmedRecords(log, overlay, checkpoint);
  }

  /** A copy that an earlier release pulled lacks the newer resources and fields, so it is pulled afresh. */
  get cursor(): string {
    return this.replacement?.cursor ?? (this.isOutdated ? '' : this.checkpoint.cursor);
  }

  private get isOutdated(): boolean {
    return this.checkpoint.schemaKey !== SCHEMA_KEY;
  }

  async applyPullResponse(response: PullResponse, clockOffsetMs: number): Promise<void> {
    const { cursor, hasMore, serverTime, removals, tables } = response;
    if (response.reset !== null || (this.isOutdated && this.replacement === null)) {
      this.replacement = { cursor: '', firstSequence: this.log.nextSequence, receivedKeys: new Set() };
    }
    const details = { office: response.office ?? this.checkpoint.office, serverTime, clockOffsetMs };
    const isComplete = this.checkpoint.isComplete || !hasMore;
    const checkpoint = { ...details, cursor, schemaKey: SCHEMA_KEY, isComplete };

    if (this.replacement === null) {
      if (this.differsFromStored(checkpoint)) await this.storePage({ removals, tables }, checkpoint);
      return;
    }
    await this.storePage({ removals, tables }, { ...this.checkpoint, ...details });
    this.replacement.cursor = cursor;
    for (const { resource, columns } of tables) {
      for (const id of columns.id ?? []) this.replacement.receivedKeys.add(`${resource}/${String(id)}`);
    }
    if (!hasMore) await this.finishReplacement(this.replacement, checkpoint);
  }

  /** Drops a record that the member may no longer read, with its descendants. */
  dropRecord({ resource, id }: RecordKey): Promise<void> {
    return this.storePage({ removals: [{ resource, id }], tables: [] }, this.checkpoint);
  }

  /** Rewrites the log once it has far more segments or rows than the records need. */
  async compactIfNeeded(): Promise<void> {
    const rowCount = RESOURCE_NAMES.reduce(
      (sum, name) => sum + this.overlay.cache.getStoredRecords(name).size,
      0,
    );
    const maxSegmentCount = MAX_EXTRA_SEGMENT_COUNT + (2 * rowCount) / ROWS_PER_SEGMENT;
    if (this.log.segmentCount <= maxSegmentCount && this.log.rowCount <= 2 * rowCount + ROWS_PER_SEGMENT)
      return;

    const firstSequence = this.log.nextSequence;
    for (const resource of RESOURCE_NAMES) {
      const records = this.overlay.listConfirmedRecords(resource);
      for (let start = 0; start < records.length; start += ROWS_PER_SEGMENT) {
        const table = encodeTable(resource, records.slice(start, start + ROWS_PER_SEGMENT));
        await this.log.appendPage({ removals: [], tables: [table] }, this.checkpoint);
      }
    }
    await this.log.appendPage({ removals: [], tables: [] }, this.checkpoint, firstSequence);
  }

  /** Most pulls are empty, and are worth a segment only when the stored times have become inaccurate. */
  private differsFromStored({ cursor, isComplete, serverTime, clockOffsetMs }: Checkpoint): boolean {
    return (
      cursor !== this.checkpoint.cursor ||
      isComplete !== this.checkpoint.isComplete ||
      serverTime - this.checkpoint.serverTime > MAX_CHECKPOINT_AGE_MS ||
      Math.abs(clockOffsetMs - this.checkpoint.clockOffsetMs) > MAX_CLOCK_DRIFT_MS
    );
  }

  private async storePage(
    page: Pick<PullResponse, 'removals' | 'tables'>,
    checkpoint: Checkpoint,
  ): Promise<void> {
    await this.log.appendPage(page, checkpoint);
    this.overlay.applyPage(page);
    this.checkpoint = checkpoint;
  }

  private async finishReplacement(
    { firstSequence, receivedKeys }: Replacement,
    checkpoint: Checkpoint,
  ): Promise<void> {
    await this.log.appendPage({ removals: [], tables: [] }, checkpoint, firstSequence);
    for (const resource of RESOURCE_NAMES) {
      for (const { id } of this.overlay.listConfirmedRecords(resource)) {
        if (!receivedKeys.has(formatRecordKey({ resource, id })))
          this.overlay.setConfirmedRecord({ resource, id }, undefined);
      }
    }
    this.checkpoint = checkpoint;
    this.replacement = null;
  }
}

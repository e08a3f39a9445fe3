import {
  deriveId,
  encodeTable,
  listColumns,
  RESOURCE_NAMES,
  type PullResponse,
  type RecordKey,
  type RecordPage,
} from '@dosseh/domain';
import { QueueOverlay } from '../records/queueOverlay';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import { DamagedFileError } from '../storage/sealing';
import { SegmentLog, type Checkpoint } from '../storage/segmentLog';
import type { RunSteps } from '../timeSlices';
import type { LostRecordList } from './lostRecords';
import { Replacement, type RestoreContext } from './replacement';

/** Encoding this many rows takes about one time slice. */
const ROWS_PER_SEGMENT = 2000;
const MAX_EXTRA_SEGMENT_COUNT = 100;
const MAX_CHECKPOINT_AGE_MS = 5 * 60_000;
const MAX_CLOCK_DRIFT_MS = 10_000;

const SCHEMA_KEY = deriveId(
  JSON.stringify(RESOURCE_NAMES.map((name) => [name, listColumns(name)])),
  'schemaKey',
);

const EMPTY_PAGE: RecordPage = { removals: [], tables: [] };

const EMPTY_CHECKPOINT: Checkpoint = {
  cursor: '',
  cursorTime: 0,
  schemaKey: SCHEMA_KEY,
  isComplete: false,
  office: null,
  serverTime: 0,
  clockOffsetMs: 0,
};

/** What the server has confirmed, on disk and in the overlay. Only one call may run at a time. */
export class ConfirmedRecords {
  readonly overlay: QueueOverlay;
  /** Incomplete until `loadSegments` has finished, so that a partial load never looks like a whole copy. */
  checkpoint = EMPTY_CHECKPOINT;
  isLoaded = false;
  private readonly log: SegmentLog;
  private replacement: Replacement | null = null;

  constructor(
    directory: EncryptedDirectory,
    private readonly uid: string,
    private readonly lostRecords: LostRecordList,
    private readonly runSteps: RunSteps,
    /** Runs before each write that changes the stored records or their checkpoint. */
    private readonly onBeforeChange: () => void,
  ) {
    this.overlay = new QueueOverlay(uid);
    this.log = new SegmentLog(directory.openSubdirectory('segments'), runSteps);
  }

  get cursor(): string {
    return this.replacement?.cursor ?? this.checkpoint.cursor;
  }

  /**
   * Call before any other method. A damaged segment gives an empty copy, which the next pull fills.
   * `onLoad` runs in the same step that makes the copy complete.
   */
  async loadSegments(signal: AbortSignal, onLoad: () => void): Promise<void> {
    let checkpoint = EMPTY_CHECKPOINT;
    try {
      await this.log.replaySegments((segment) => {
        checkpoint = segment.checkpoint;
        return this.runSteps(this.overlay.applyPageInSteps(segment.page));
      }, signal);
    } catch (error) {
      await this.createReplacement(null).dropMissingRecords();
      if (!(error instanceof DamagedFileError)) throw error;
      this.onBeforeChange();
      await this.log.deleteAllSegments();
      checkpoint = EMPTY_CHECKPOINT;
    }
    if (signal.aborted) return;
    this.checkpoint = checkpoint;
    this.isLoaded = true;
    onLoad();
  }

  /** Resolves with whether another page must be pulled. */
  async applyPullResponse(response: PullResponse, clockOffsetMs: number): Promise<boolean> {
    const { cursor, hasMore, serverTime, removals, tables, reset } = response;
    if (reset !== null) this.startReplacement(response);
    if (this.replacement === null && this.checkpoint.schemaKey !== SCHEMA_KEY) {
      // An earlier release pulled without the newer resources and fields. Its cursor was sent to detect a restore.
      this.startReplacement(response);
      return true;
    }
    const details = { office: response.office ?? this.checkpoint.office, serverTime, clockOffsetMs };
    const isComplete = this.checkpoint.isComplete || !hasMore;
    const checkpoint = { ...details, cursor, cursorTime: serverTime, schemaKey: SCHEMA_KEY, isComplete };

    if (this.replacement === null) {
      if (this.differsFromStored(checkpoint)) await this.storePage({ removals, tables }, checkpoint);
      return hasMore;
    }
    await this.storePage(await this.replacement.receivePage(response), { ...this.checkpoint, ...details });
    if (hasMore) this.replacement.cursor = cursor;
    else await this.finishReplacement(this.replacement, checkpoint);
    return hasMore;
  }

  /** Drops a record that the member may no longer read, with its descendants. */
  dropRecord({ resource, id }: RecordKey): Promise<void> {
    return this.storePage({ removals: [{ resource, id }], tables: [] }, this.checkpoint);
  }

  /** Whether the log has far more segments or rows than the records need. */
  needsCompaction(): boolean {
    const { cache } = this.overlay;
    const rowCount = RESOURCE_NAMES.reduce((sum, name) => sum + cache.getStoredRecords(name).size, 0);
    const maxSegmentCount = MAX_EXTRA_SEGMENT_COUNT + (2 * rowCount) / ROWS_PER_SEGMENT;
    return this.log.segmentCount > maxSegmentCount || this.log.rowCount > 2 * rowCount + ROWS_PER_SEGMENT;
  }

  /** Rewrites the log one segment at a time. The old segments stay until the last new one is on disk. */
  async compactSegments(): Promise<void> {
    const firstSequence = this.log.nextSequence;
    for (const resource of RESOURCE_NAMES) {
      for (const records of this.overlay.readConfirmedBatches(resource, ROWS_PER_SEGMENT))
        await this.log.appendPage(
          { removals: [], tables: [encodeTable(resource, records)] },
          this.checkpoint,
        );
    }
    await this.log.appendPage(EMPTY_PAGE, this.checkpoint, firstSequence);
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

  private async storePage(page: RecordPage, checkpoint: Checkpoint): Promise<void> {
    this.onBeforeChange();
    await this.log.appendPage(page, checkpoint);
    await this.runSteps(this.overlay.applyPageInSteps(page));
    this.checkpoint = checkpoint;
  }

  private startReplacement({ reset, office }: PullResponse): void {
    const isRestore = reset === 'backup_restored' || Boolean(this.replacement?.restore);
    const member = (office ?? this.checkpoint.office)?.members.find(({ uid }) => uid === this.uid);
    const { lostRecords, checkpoint } = this;
    const restore = isRestore && member ? { member, lostRecords, cursorTime: checkpoint.cursorTime } : null;
    this.replacement = this.createReplacement(restore);
  }

  private createReplacement(restore: RestoreContext | null): Replacement {
    return new Replacement(this.overlay, this.runSteps, this.log.nextSequence, restore);
  }

  private async finishReplacement(replacement: Replacement, checkpoint: Checkpoint): Promise<void> {
    const removals = replacement.listStandingRemovals();
    if (removals.length > 0) await this.storePage({ removals, tables: [] }, this.checkpoint);
    await replacement.saveMissingRecords();
    await this.log.appendPage(EMPTY_PAGE, checkpoint, replacement.firstSequence);
    await replacement.dropMissingRecords();
    this.checkpoint = checkpoint;
    this.replacement = null;
  }
}

import type { RecordCache } from '../../services/records/recordCache';
import { runTimeSlice, TIME_SLICE_MS, type Scan, type ScanState } from '../../utils/scan';
import { areSlicesEqual } from '../../utils/slices';

/** The first slices of all the scans of a screen run in one render. */
export const FIRST_SLICE_MS = 4;
/** A partial result replaces an earlier result only after this many slices, so that a short scan does not flicker. */
const PARTIAL_RESULT_DELAY_SLICE_COUNT = 8;

export type ScanFactory<Result> = (records: RecordCache) => Scan<Result>;

interface ScanRun<Result> {
  createScan: ScanFactory<Result>;
  records: RecordCache;
  revision: number;
  scan: Scan<Result>;
  progress: ScanState<Result>;
  sliceCount: number;
}

const INITIAL_STATE = { result: undefined, isComplete: false };

/** Runs one scan at a time, in time slices. The first slice is synchronous, so a short scan has no loading state. */
export class ScanRunner<Result> {
  private state: ScanState<Result> = INITIAL_STATE;
  private run: ScanRun<Result> | null = null;
  private listener: (() => void) | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /**
   * Starts a new scan when `createScan` or a record has changed. After a change to the records alone, a complete
   * result stays until the next one replaces it.
   */
  readState(createScan: ScanFactory<Result>, records: RecordCache): ScanState<Result> {
    const { run } = this;
    const isSameScan = run?.createScan === createScan && run.records === records;
    if (!isSameScan) this.setState({ result: this.state.result, isComplete: false });
    if (!isSameScan || run.revision !== records.revision) this.startScan(createScan, records);
    return this.state;
  }

  /** A scan continues beyond its first slice only while there is a `listener`. */
  subscribe(listener: () => void): () => void {
    this.listener = listener;
    this.scheduleSlice();
    return () => {
      this.listener = null;
      clearTimeout(this.timer);
    };
  }

  private startScan(createScan: ScanFactory<Result>, records: RecordCache): void {
    const { revision } = records;
    const scan = createScan(records);
    this.runSlice({ createScan, records, revision, scan, progress: INITIAL_STATE, sliceCount: 0 });
  }

  private runSlice(run: ScanRun<Result>): void {
    const progress = runTimeSlice(run.scan, run.sliceCount === 0 ? FIRST_SLICE_MS : TIME_SLICE_MS);
    if (progress.isComplete || progress.result !== undefined) run.progress = progress;
    run.sliceCount += 1;
    // After the slice, so that the next read repeats a scan that threw.
    this.run = run;
    const showsPartialResult =
      run.progress.result !== undefined &&
      !this.state.isComplete &&
      (this.state.result === undefined || run.sliceCount > PARTIAL_RESULT_DELAY_SLICE_COUNT);
    if (run.progress.isComplete || showsPartialResult) this.setState(run.progress);
    this.scheduleSlice();
  }

  private scheduleSlice(): void {
    const { run, listener } = this;
    clearTimeout(this.timer);
    if (run === null || run.progress.isComplete || listener === null) return;
    this.timer = setTimeout(() => {
      // Sync changes the records before it notifies the store's subscribers.
      if (run.revision === run.records.revision) this.runSlice(run);
      else this.startScan(run.createScan, run.records);
      listener();
    }, 0);
  }

  /** Keeps the identity of an equal state or result, so that it renders nothing. */
  private setState({ result, isComplete }: ScanState<Result>): void {
    if (!areSlicesEqual(result, this.state.result)) this.state = { result, isComplete };
    else if (isComplete !== this.state.isComplete) this.state = { ...this.state, isComplete };
  }
}

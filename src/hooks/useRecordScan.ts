import { useEffect, useState } from 'react';
import type { RecordCache } from '../services/records/recordCache';
import type { Scan } from '../utils/rankedScan';
import { useOfficeStores } from './useOfficeStores';

/** Shorter than a frame, so that a keystroke never waits for a scan. */
const TIME_SLICE_MS = 12;

export type ScanFactory<Result> = (records: RecordCache) => Scan<Result>;

interface ScanState<Result> {
  /** While `isComplete` is false, this is a partial result or the result of an earlier scan. */
  result: Result | undefined;
  isComplete: boolean;
}

/** Reports the latest result after each time slice. The returned function cancels the scan. */
export function runInTimeSlices<Result>(
  scan: Scan<Result>,
  onProgress: (state: ScanState<Result>) => void,
): () => void {
  let result: Result | undefined;
  let timer = setTimeout(runSlice, 0);

  function runSlice(): void {
    const deadline = performance.now() + TIME_SLICE_MS;
    let isComplete = false;
    while (!isComplete && performance.now() < deadline) {
      const step = scan.next();
      if (step.done) isComplete = true;
      else result = step.value ?? result;
    }
    if (!isComplete) timer = setTimeout(runSlice, 0);
    onProgress({ result, isComplete });
  }

  return () => clearTimeout(timer);
}

/** Runs a scan of the whole office without blocking input, and again after each change. Memoize `createScan`. */
export function useRecordScan<Result>(createScan: ScanFactory<Result>): ScanState<Result> {
  const { recordStore } = useOfficeStores();
  const [result, setResult] = useState<Result>();
  const [completedFactory, setCompletedFactory] = useState<ScanFactory<Result>>();

  useEffect(() => {
    let hasCompleted = false;
    function startScan(): () => void {
      return runInTimeSlices(createScan(recordStore.getState().records), (state) => {
        // After a change to the records, the complete result stays until the next one replaces it.
        if (state.isComplete || (!hasCompleted && state.result !== undefined)) setResult(state.result);
        if (state.isComplete) setCompletedFactory(() => createScan);
        hasCompleted ||= state.isComplete;
      });
    }

    let cancelScan = startScan();
    const unsubscribe = recordStore.subscribe(() => {
      cancelScan();
      cancelScan = startScan();
    });
    return () => {
      unsubscribe();
      cancelScan();
    };
  }, [recordStore, createScan]);

  return { result, isComplete: completedFactory === createScan };
}

/** A computation that yields wherever it may be paused or abandoned. It may yield a partial result. */
export type Scan<Result> = Generator<Result | undefined, Result>;

/** A `Scan` without partial results, which any other scan can delegate to with `yield*`. */
export type Steps<Result = void> = Generator<undefined, Result>;

export interface ScanState<Result> {
  /** While `isComplete` is false, this is a partial result or the result of an earlier scan. */
  result: Result | undefined;
  isComplete: boolean;
}

/** Shorter than a frame, so that a keystroke never waits for a scan. */
export const TIME_SLICE_MS = 12;
export const ITEMS_PER_STEP = 100;

export function* visitInSteps<Item>(items: Iterable<Item>, visitItem: (item: Item) => void): Steps {
  let visitedCount = 0;
  for (const item of items) {
    visitItem(item);
    visitedCount += 1;
    if (visitedCount % ITEMS_PER_STEP === 0) yield;
  }
}

export function* filterInSteps<Item>(items: Iterable<Item>, isMatch: (item: Item) => boolean): Steps<Item[]> {
  const matches: Item[] = [];
  yield* visitInSteps(items, (item) => {
    if (isMatch(item)) matches.push(item);
  });
  return matches;
}

/** An incomplete state has the last partial result of this slice, if any. */
export function runTimeSlice<Result>(scan: Scan<Result>, durationMs: number): ScanState<Result> {
  const deadline = performance.now() + durationMs;
  let result: Result | undefined;
  do {
    const step = scan.next();
    if (step.done) return { result: step.value, isComplete: true };
    result = step.value ?? result;
  } while (performance.now() < deadline);
  return { result, isComplete: false };
}

/** Runs `scan` to its end without pausing. */
export function completeScan<Result>(scan: Scan<Result>): Result {
  let step = scan.next();
  while (!step.done) step = scan.next();
  return step.value;
}

/** Like `memoizeByIdentity`, for a computation in steps. The first of concurrent calls to finish ends the others. */
export function memoizeSteps<Input extends object, Output extends object>(
  computeOutput: (input: Input) => Steps<Output>,
): (input: Input) => Steps<Output> {
  const outputs = new WeakMap<Input, Output>();
  return function* (input) {
    const steps = computeOutput(input);
    let output = outputs.get(input);
    while (output === undefined) {
      const step = steps.next();
      if (step.done) outputs.set(input, step.value);
      else yield;
      output = outputs.get(input);
    }
    return output;
  };
}

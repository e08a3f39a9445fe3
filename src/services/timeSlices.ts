const SLICE_MS = 12;
export const RECORDS_PER_STEP = 200;

/** Work that yields wherever it may be paused. Each step must be short at any office size. */
export type Steps = Iterator<void, void>;

/** Runs `steps` to their end. Work that fits in one slice has finished when this returns. */
export type RunSteps = (steps: Steps) => Promise<void>;

/** The returned function lets touches and rendering run after each `SLICE_MS` of work. */
export function createStepRunner(waitForIdle: () => Promise<void>): RunSteps {
  return async (steps) => {
    let sliceEnd = performance.now() + SLICE_MS;
    while (!steps.next().done) {
      if (performance.now() < sliceEnd) continue;
      await waitForIdle();
      sliceEnd = performance.now() + SLICE_MS;
    }
  };
}

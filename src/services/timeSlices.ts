import { runTimeSlice, TIME_SLICE_MS, type Steps } from '../utils/scan';

/** Runs `steps` to their end. Work that fits in one slice has finished when this returns. */
export type RunSteps = (steps: Steps) => Promise<void>;

/** The returned function lets touches and rendering run after each `TIME_SLICE_MS` of work. */
export function createStepRunner(waitForIdle: () => Promise<void>): RunSteps {
  return async (steps) => {
    while (!runTimeSlice(steps, TIME_SLICE_MS).isComplete) await waitForIdle();
  };
}

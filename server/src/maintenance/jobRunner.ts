import { HOUR_MS } from '@dosseh/domain';
import type { ServerContext } from '../context';

/** Every server instance runs every job, so a job must be idempotent and safe to run concurrently. */
export interface MaintenanceJob {
  name: string;
  /** A long job returns early once `signal` is aborted. */
  run: (context: ServerContext, signal?: AbortSignal) => Promise<void>;
}

export interface JobRunner {
  /** Resolves once the running job, if any, has returned. */
  stop: () => Promise<void>;
}

/** Runs `jobs` in order. A failure is logged and does not affect the other jobs. */
export async function runJobs(
  context: ServerContext,
  jobs: readonly MaintenanceJob[],
  signal?: AbortSignal,
): Promise<void> {
  for (const { name, run } of jobs) {
    if (signal?.aborted) return;
    try {
      await run(context, signal);
    } catch (error) {
      context.logger.error({ err: error, job: name }, 'Maintenance job failed');
    }
  }
}

/** Runs `jobs` now, and again `intervalMs` after each round ends. */
export function startJobRunner(
  context: ServerContext,
  jobs: readonly MaintenanceJob[],
  intervalMs = HOUR_MS,
): JobRunner {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let round = runRound();

  async function runRound(): Promise<void> {
    await runJobs(context, jobs, controller.signal);
    timer = setTimeout(() => {
      round = runRound();
    }, intervalMs);
  }

  return {
    stop: async () => {
      controller.abort();
      await round;
      clearTimeout(timer);
    },
  };
}

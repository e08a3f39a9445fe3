import { MINUTE_MS, SECOND_MS } from '@dosseh/domain';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

/** Resolves with whether it is done; otherwise it is retried. It handles its own errors and never rejects. */
export type ScheduledTask = (signal: AbortSignal) => Promise<boolean>;

/** Runs a task on request, one run at a time, and retries it with exponential backoff. */
export class TaskScheduler {
  private readonly abortController = new AbortController();
  private activeRun: Promise<void> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(private readonly task: ScheduledTask) {}

  /** Resolves when a run that started after this call has ended. Requests during a run share the next run. */
  requestRun(): Promise<void> {
    this.queuedRun ??= this.activeRun.then(() => {
      this.queuedRun = null;
      return this.runTask();
    });
    this.activeRun = this.queuedRun;
    return this.queuedRun;
  }

  /** Aborts the current run, and resolves when it has ended. No run starts afterwards. */
  async stop(): Promise<void> {
    this.abortController.abort();
    await this.activeRun;
    clearTimeout(this.retryTimer);
  }

  private async runTask(): Promise<void> {
    const { signal } = this.abortController;
    clearTimeout(this.retryTimer);
    if (signal.aborted || (await this.task(signal))) {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    // The jitter keeps devices from retrying together after an outage.
    this.retryTimer = setTimeout(() => void this.requestRun(), this.retryDelayMs * (0.5 + Math.random() / 2));
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}

import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { runJobs, startJobRunner } from './jobRunner';

const context = { logger: { error: vi.fn() } };

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

it('logs a failed job and runs the next one', async () => {
  const run = vi.fn();
  await runJobs(context, [
    { name: 'failing', run: () => Promise.reject(new Error('Failed')) },
    { name: 'next', run },
  ]);
  expect(context.logger.error.mock.lastCall[0].job).toBe('failing');
  expect(run).toHaveBeenCalledOnce();
});

it('runs at once and after each interval until it is stopped', async () => {
  const run = vi.fn();
  const runner = startJobRunner(context, [{ name: 'job', run }], 1000);
  await vi.advanceTimersByTimeAsync(2000);
  await runner.stop();
  expect(run).toHaveBeenCalledTimes(3);
  expect(vi.getTimerCount()).toBe(0);
});

it('aborts the running job on stop and starts no other', async () => {
  const run = vi.fn();
  const waitForAbort = (_context, signal) =>
    new Promise((resolve) => signal.addEventListener('abort', resolve));
  await startJobRunner(context, [
    { name: 'long', run: waitForAbort },
    { name: 'next', run },
  ]).stop();
  expect(run).not.toHaveBeenCalled();
});

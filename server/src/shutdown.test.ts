import { SECOND_MS } from '@dosseh/domain';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from './logging';
import { shutDownProcess } from './shutdown';

it('exits with 0 when requests are still open after 25 seconds', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers().restoreAllMocks());
  const exitProcess = vi.spyOn(process, 'exit').mockReturnValue(undefined as never);
  void shutDownProcess(createLogger({ write: () => {} }), () => new Promise(() => {}));

  vi.advanceTimersByTime(25 * SECOND_MS - 1);
  expect(exitProcess).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  expect(exitProcess).toHaveBeenCalledWith(0);
});

import { getEventListeners } from 'node:events';
import { expect, it } from 'vitest';
import { rejectOnAbort } from './rejectOnAbort';

const createPendingPromise = () => new Promise(() => undefined);

it('rejects a promise that never settles when the signal aborts', async () => {
  const controller = new AbortController();
  const result = rejectOnAbort(createPendingPromise(), controller.signal);
  controller.abort();
  await expect(result).rejects.toThrow('signal was aborted');
});

it('rejects when the signal has already aborted', async () => {
  await expect(rejectOnAbort(createPendingPromise(), AbortSignal.abort())).rejects.toThrow(
    'signal was aborted',
  );
});

it('resolves with the value and removes its listener', async () => {
  const { signal } = new AbortController();
  expect(await rejectOnAbort(Promise.resolve(7), signal)).toBe(7);
  expect(getEventListeners(signal, 'abort')).toEqual([]);
});

it("rejects with the promise's own error", async () => {
  await expect(rejectOnAbort(Promise.reject(new Error('HTTP 404')), undefined)).rejects.toThrow('HTTP 404');
});

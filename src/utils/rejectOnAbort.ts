/** Settles as `promise` does, or rejects as soon as `signal` aborts. */
export function rejectOnAbort<Value>(
  promise: Promise<Value>,
  signal: AbortSignal | undefined,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('signal was aborted'));
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    promise.finally(() => signal?.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}

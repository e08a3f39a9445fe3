import createLimiter from 'p-limit';

/** A copy mostly waits for a flush or for the object store, so several overlap. */
const CONCURRENT_COPY_COUNT = 4;

export async function copyConcurrently(
  keys: Iterable<string>,
  copyFile: (key: string) => Promise<void>,
): Promise<void> {
  const limiter = createLimiter(CONCURRENT_COPY_COUNT);
  await limiter.map(keys, copyFile).finally(limiter.clearQueue);
}

import { setImmediate } from 'node:timers/promises';

const MAX_BLOCKING_MS = 10;

/** Calls `visitItem` for each item, and lets the event loop serve other requests in between. */
export async function forEachYielding<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
): Promise<void> {
  let lastYieldTime = performance.now();
  for (const item of items) {
    visitItem(item);
    if (performance.now() - lastYieldTime > MAX_BLOCKING_MS) {
      await setImmediate();
      lastYieldTime = performance.now();
    }
  }
}

export function* splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Generator<Item[]> {
  for (let offset = 0; offset < items.length; offset += batchSize)
    yield items.slice(offset, offset + batchSize);
}

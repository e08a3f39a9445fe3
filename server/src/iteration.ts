import { setImmediate } from 'node:timers/promises';

const MAX_BLOCKING_MS = 10;
const ITEMS_PER_CLOCK_READ = 64;

/** Calls `visitItem` for each item, and lets the event loop serve other requests in between. */
export async function forEachYielding<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
): Promise<void> {
  let lastYieldTime = performance.now();
  let itemCount = 0;
  for (const item of items) {
    visitItem(item);
    itemCount += 1;
    if (itemCount % ITEMS_PER_CLOCK_READ === 0 && performance.now() - lastYieldTime > MAX_BLOCKING_MS) {
      await setImmediate();
      lastYieldTime = performance.now();
    }
  }
}

export function* splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Generator<Item[]> {
  for (let offset = 0; offset < items.length; offset += batchSize)
    yield items.slice(offset, offset + batchSize);
}

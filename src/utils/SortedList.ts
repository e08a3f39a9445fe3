import { completeScan, type Steps } from './scan';

/** Must return 0 only for two versions of the same item. */
export type Comparator<Item> = (first: Item, second: Item) => number;

/** The changes that one step applies. Each step copies the array. */
const BATCH_SIZE = 500;

/** Immutable items in order. A change is O(1), and takes effect at the next read. */
export class SortedList<Item> {
  private readonly addedItems = new Set<Item>();
  private readonly removedItems = new Set<Item>();

  /** `items` must be in order. */
  constructor(
    private readonly compareItems: Comparator<Item>,
    private items: readonly Item[] = [],
  ) {}

  /** `previous` must be in the list. Without `previous` this adds an item, and without `next` it removes one. */
  replaceItem(previous: Item | undefined, next: Item | undefined): void {
    if (previous !== undefined && !this.addedItems.delete(previous)) this.removedItems.add(previous);
    if (next !== undefined) this.addedItems.add(next);
  }

  /** Returns the same array until an item changes. Continues where an abandoned call stopped. */
  *scanItems(): Steps<readonly Item[]> {
    while (this.hasChanges) {
      this.spliceBatch(this.removedItems, 1, () => []);
      // Two versions of one item are never in `items` together.
      if (this.removedItems.size === 0) this.spliceBatch(this.addedItems, 0, (item) => [item]);
      if (this.hasChanges) yield;
    }
    return this.items;
  }

  /** Like `scanItems`, in one step. */
  listItems(): readonly Item[] {
    return completeScan(this.scanItems());
  }

  private get hasChanges(): boolean {
    return this.addedItems.size + this.removedItems.size > 0;
  }

  /** Takes a batch from `pendingItems`, and replaces `deleteCount` items at the sorted index of each. */
  private spliceBatch(
    pendingItems: Set<Item>,
    deleteCount: number,
    listReplacements: (item: Item) => Item[],
  ): void {
    if (pendingItems.size === 0) return;
    const { items, compareItems } = this;
    const parts: Item[][] = [];
    let startIndex = 0;
    for (const item of takeBatch(pendingItems).sort(compareItems)) {
      const index = findSortedIndex(items, item, compareItems);
      parts.push(items.slice(startIndex, index), listReplacements(item));
      startIndex = index + deleteCount;
    }
    this.items = new Array<Item>().concat(...parts, items.slice(startIndex));
  }
}

function takeBatch<Item>(pendingItems: Set<Item>): Item[] {
  const batch: Item[] = [];
  for (const item of pendingItems) {
    pendingItems.delete(item);
    if (batch.push(item) === BATCH_SIZE) break;
  }
  return batch;
}

/** Returns the index of the first of the sorted `items` that does not come before `item`. */
export function findSortedIndex<Item>(
  items: readonly Item[],
  item: Item,
  compareItems: Comparator<Item>,
): number {
  let startIndex = 0;
  let endIndex = items.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compareItems(items[middleIndex] as Item, item) < 0) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}

/** Must return 0 only for two versions of the same item. */
export type Comparator<Item> = (first: Item, second: Item) => number;

/** Each insertion moves the items after it, so beyond this count one sort is cheaper. */
const MAX_PATCH_COUNT = 64;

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

  /** Returns the same array until an item changes. */
  listItems(): readonly Item[] {
    const changeCount = this.addedItems.size + this.removedItems.size;
    if (changeCount === 0) return this.items;
    this.items = changeCount > MAX_PATCH_COUNT ? this.sortItems() : this.patchItems();
    this.addedItems.clear();
    this.removedItems.clear();
    return this.items;
  }

  private sortItems(): Item[] {
    const keptItems = this.items.filter((item) => !this.removedItems.has(item));
    return [...keptItems, ...this.addedItems].sort(this.compareItems);
  }

  private patchItems(): Item[] {
    const items = this.items.slice();
    for (const item of this.removedItems) items.splice(findSortedIndex(items, item, this.compareItems), 1);
    for (const item of this.addedItems)
      items.splice(findSortedIndex(items, item, this.compareItems), 0, item);
    return items;
  }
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

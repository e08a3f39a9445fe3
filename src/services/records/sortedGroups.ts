/** Items grouped by a key. A group is sorted when it is first read after an addition, so loading sorts nothing. */
export class SortedGroups<Key, Item> {
  private readonly groups = new Map<Key, { items: Item[]; isSorted: boolean }>();

  constructor(private readonly compareItems: (first: Item, second: Item) => number) {}

  /** The array changes in place, so copy it before keeping it. */
  listItems(key: Key): readonly Item[] {
    const group = this.groups.get(key);
    if (group === undefined) return [];
    if (!group.isSorted) group.items.sort(this.compareItems);
    group.isSorted = true;
    return group.items;
  }

  addItem(key: Key, item: Item): void {
    const group = this.groups.get(key);
    if (group === undefined) {
      this.groups.set(key, { items: [item], isSorted: true });
    } else {
      group.items.push(item);
      group.isSorted = false;
    }
  }

  /** `item` must be in the group of `key`. */
  removeItem(key: Key, item: Item): void {
    const items = this.groups.get(key)?.items;
    items?.splice(items.indexOf(item), 1);
  }
}

/** The values that distinguish one client, case or hearing from another. */
export interface Identity {
  /** Two identities are compatible when, at each position, their identifiers are equal or one is empty. */
  identifiers: readonly string[];
  /** The keys under which others find this identity. */
  indexKeys: readonly string[];
  /** The keys under which this identity looks for others. */
  lookupKeys: readonly string[];
}

interface Entry<Item> {
  identifiers: readonly string[];
  item: Item;
}

function areCompatible(first: readonly string[], second: readonly string[]): boolean {
  return first.every((value, index) => value === '' || second[index] === '' || value === second[index]);
}

function appendEntry<Item>(entriesByKey: Map<string, Entry<Item>[]>, key: string, entry: Entry<Item>): void {
  const entries = entriesByKey.get(key);
  if (entries === undefined) entriesByKey.set(key, [entry]);
  else entries.push(entry);
}

export function joinKey(...parts: readonly string[]): string {
  return parts.join('\n');
}

export class IdentityIndex<Item> {
  private readonly entriesByIdentifiers = new Map<string, Entry<Item>[]>();
  private readonly entriesByKey = new Map<string, Entry<Item>[]>();

  constructor(private readonly isAvailable: (item: Item) => boolean = () => true) {}

  addItem({ identifiers, indexKeys }: Identity, item: Item): void {
    const entry = { identifiers, item };
    appendEntry(this.entriesByIdentifiers, joinKey(...identifiers), entry);
    for (const key of indexKeys) appendEntry(this.entriesByKey, key, entry);
  }

  /** Returns the first available item whose identifiers are all equal. */
  findEqualItem({ identifiers }: Identity): Item | undefined {
    return this.entriesByIdentifiers.get(joinKey(...identifiers))?.find(({ item }) => this.isAvailable(item))
      ?.item;
  }

  /** Returns at most two available items, which is enough to tell that a match is ambiguous. */
  listCompatibleItems({ identifiers, lookupKeys }: Identity): Item[] {
    const items: Item[] = [];
    for (const key of lookupKeys) {
      for (const { identifiers: otherIdentifiers, item } of this.entriesByKey.get(key) ?? []) {
        if (!areCompatible(identifiers, otherIdentifiers) || !this.isAvailable(item) || items.includes(item))
          continue;
        if (items.push(item) === 2) return items;
      }
    }
    return items;
  }
}

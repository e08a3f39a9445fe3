/** Finds items by substrings of their keys. The keys form one string, so the engine scans it natively. */
export class SearchIndex<Item> {
  private readonly text: string;
  private readonly entries: { item: Item; key: string; endOffset: number }[];
  private readonly entryIndexesByOffset: Uint32Array;

  constructor(items: readonly Item[], getKey: (item: Item) => string) {
    let endOffset = 0;
    this.entries = items.map((item) => {
      const key = `${getKey(item)}\n`;
      endOffset += key.length;
      return { item, key, endOffset };
    });
    this.text = this.entries.map(({ key }) => key).join('');
    this.entryIndexesByOffset = new Uint32Array(endOffset);
    this.entries.forEach((entry, index) =>
      this.entryIndexesByOffset.fill(index, entry.endOffset - entry.key.length, entry.endOffset),
    );
  }

  /** Returns, in their original order, the items whose key contains every token. A token has no line break. */
  findItems(tokens: readonly string[]): Item[] {
    const { text, entries, entryIndexesByOffset } = this;
    const [longestToken = '', ...otherTokens] = [...tokens].sort(
      (first, second) => second.length - first.length,
    );
    let matches: typeof entries = [];
    let offset = text.indexOf(longestToken);
    while (offset !== -1) {
      const entry = entries[entryIndexesByOffset[offset] ?? entries.length];
      if (entry === undefined) break;
      matches.push(entry);
      offset = text.indexOf(longestToken, entry.endOffset);
    }
    for (const token of otherTokens) matches = matches.filter(({ key }) => key.includes(token));
    return matches.map(({ item }) => item);
  }
}

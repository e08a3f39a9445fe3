export interface Ranking<Item> {
  /** The highest ranked items first. */
  items: Item[];
  /** The number of all ranked items, those beyond the limit included. */
  totalCount: number;
}

/**
 * Collects the `limit` highest ranked items. It holds at most twice that many, so that no step of a scan sorts every
 * match.
 */
export class TopItems<Item> {
  private entries: { item: Item; rank: number }[] = [];
  private minRank = -Infinity;
  private totalCount = 0;

  constructor(private readonly limit: number) {}

  addItem(item: Item, rank: number): void {
    this.totalCount += 1;
    if (rank <= this.minRank) return;
    this.entries.push({ item, rank });
    if (this.entries.length === 2 * this.limit) this.truncateEntries();
  }

  getRanking(): Ranking<Item> {
    this.truncateEntries();
    return { items: this.entries.map(({ item }) => item), totalCount: this.totalCount };
  }

  private truncateEntries(): void {
    this.entries = this.entries.sort((first, second) => second.rank - first.rank).slice(0, this.limit);
    this.minRank = this.entries[this.limit - 1]?.rank ?? -Infinity;
  }
}

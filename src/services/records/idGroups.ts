const NO_IDS: readonly string[] = [];

/** Record ids grouped by a key. Groups are small, so an array takes less memory than a set. */
export class IdGroups {
  private readonly idsByKey = new Map<string, string[]>();

  listIds(key: string): readonly string[] {
    return this.idsByKey.get(key) ?? NO_IDS;
  }

  /** A key that is not a string means no group. */
  moveId(id: string, previousKey: unknown, nextKey: unknown): void {
    if (previousKey === nextKey) return;
    if (typeof previousKey === 'string') {
      const remainingIds = this.listIds(previousKey).filter((otherId) => otherId !== id);
      if (remainingIds.length === 0) this.idsByKey.delete(previousKey);
      else this.idsByKey.set(previousKey, remainingIds);
    }
    if (typeof nextKey === 'string') {
      const ids = this.idsByKey.get(nextKey);
      if (ids === undefined) this.idsByKey.set(nextKey, [id]);
      else ids.push(id);
    }
  }
}

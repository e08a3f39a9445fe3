import { formatRecordKey, type RecordKey } from '@dosseh/domain';
import type { Tombstone, TrashRepository } from './trashRepository';

/** Caches one office's tombstones for the length of a transaction, so that a push needs one query for them. */
export class TombstoneLoader {
  private readonly loadedIds = new Set<string>();
  private readonly tombstonesByKey = new Map<string, Tombstone>();

  constructor(
    private readonly repository: TrashRepository,
    private readonly officeId: string,
  ) {}

  /** Returns the tombstones of those of `keys` that have one. */
  async loadTombstones(keys: readonly RecordKey[]): Promise<Tombstone[]> {
    const ids = keys.map(({ id }) => id).filter((id) => !this.loadedIds.has(id));
    if (ids.length > 0) {
      for (const tombstone of await this.repository.listTombstones(this.officeId, ids))
        this.tombstonesByKey.set(formatRecordKey(tombstone), tombstone);
      for (const id of ids) this.loadedIds.add(id);
    }
    return keys.flatMap((key) => this.tombstonesByKey.get(formatRecordKey(key)) ?? []);
  }
}

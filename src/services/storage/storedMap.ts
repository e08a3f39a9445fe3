import type { z } from 'zod';
import type { EncryptedDirectory } from './encryptedDirectory';
import { DamagedFileError } from './sealing';

/** Receives undefined for a new id, and returns undefined to delete the item. */
export type ItemUpdate<Item> = (item: Item | undefined) => Item | undefined | Promise<Item | undefined>;

/** Items by id, held in memory, with one file per item. */
export class StoredMap<Item extends { id: string }> {
  /** The ids of files that could not be decrypted. They stay on disk. */
  readonly damagedIds: string[] = [];
  onChange: (() => void) | undefined;
  private readonly itemsById = new Map<string, Item>();
  private lastUpdate: Promise<void> = Promise.resolve();

  private constructor(private readonly directory: EncryptedDirectory) {}

  static async load<Item extends { id: string }>(
    directory: EncryptedDirectory,
    schema: z.ZodType<Item>,
  ): Promise<StoredMap<Item>> {
    const map = new StoredMap<Item>(directory);
    for (const id of directory.listNames()) {
      try {
        map.itemsById.set(id, await directory.readJson(id, schema));
      } catch (error) {
        if (!(error instanceof DamagedFileError)) throw error;
        map.damagedIds.push(id);
      }
    }
    return map;
  }

  getItem(id: string): Item | undefined {
    return this.itemsById.get(id);
  }

  listItems(): Item[] {
    return [...this.itemsById.values()];
  }

  /** Resolves once the result is on disk. Updates run one at a time, so each sees the result of the last. */
  updateItem(id: string, computeItem: ItemUpdate<Item>): Promise<void> {
    this.lastUpdate = this.waitForUpdates().then(async () => {
      const item = await computeItem(this.itemsById.get(id));
      if (item === undefined) {
        this.directory.deleteFile(id);
        this.itemsById.delete(id);
      } else {
        await this.directory.writeJson(id, item);
        this.itemsById.set(id, item);
      }
      this.onChange?.();
    });
    return this.lastUpdate;
  }

  /** A failed update rejects for its own caller, not here. */
  async waitForUpdates(): Promise<void> {
    await Promise.allSettled([this.lastUpdate]);
  }
}

import type { z } from 'zod';
import { formatSequence, type EncryptedDirectory } from './encryptedDirectory';
import { DamagedFileError } from './sealing';

/** An ordered list held in memory, with one file per item. */
export class StoredList<Item extends object> {
  /** Files that could not be decrypted. They stay on disk. */
  damagedFileCount = 0;
  private readonly fileNamesByItem = new Map<Item, string>();
  private lastSequence = 0;

  private constructor(private readonly directory: EncryptedDirectory) {}

  static async load<Item extends object>(
    directory: EncryptedDirectory,
    schema: z.ZodType<Item>,
  ): Promise<StoredList<Item>> {
    const list = new StoredList<Item>(directory);
    for (const name of directory.listNames()) {
      list.lastSequence = Number(name);
      try {
        list.fileNamesByItem.set(await directory.readJson(name, schema), name);
      } catch (error) {
        if (!(error instanceof DamagedFileError)) throw error;
        list.damagedFileCount += 1;
      }
    }
    return list;
  }

  get size(): number {
    return this.fileNamesByItem.size;
  }

  listItems(): Item[] {
    return [...this.fileNamesByItem.keys()];
  }

  /** Resolves once `item` is on disk. */
  async appendItem(item: Item): Promise<void> {
    this.lastSequence += 1;
    const name = formatSequence(this.lastSequence);
    await this.directory.createJson(name, item);
    this.fileNamesByItem.set(item, name);
  }

  removeItem(item: Item): void {
    const name = this.fileNamesByItem.get(item);
    if (name !== undefined) this.directory.deleteFile(name);
    this.fileNamesByItem.delete(item);
  }
}

import type { z } from 'zod';
import type { FileWriter } from '../native/fileStore';
import { formatSequence, type EncryptedDirectory } from './encryptedDirectory';
import { createFrame, readEntries } from './journalFrames';
import { DamagedFileError, sealJson, unsealJson } from './sealing';

interface JournalFile<Item> {
  /** `<sequence>`, or `<sequence>-<offset>` once the entries before that byte offset are removed. */
  name: string;
  sequence: number;
  /** The entries that are intact and not removed, by their byte offset. */
  itemsByOffset: Map<number, Item>;
  byteCount: number;
  damagedEntryCount: number;
}

function createEmptyFile<Item>(name: string): JournalFile<Item> {
  return { name, sequence: parseInt(name, 10), itemsByOffset: new Map(), byteCount: 0, damagedEntryCount: 0 };
}

async function readFile<Item>(
  directory: EncryptedDirectory,
  name: string,
  schema: z.ZodType<Item>,
): Promise<JournalFile<Item>> {
  const bytes = await directory.readSealedBytes(name);
  const file = { ...createEmptyFile<Item>(name), byteCount: bytes.length };
  const startOffset = Number(name.split('-')[1] ?? 0);
  for (const { offset, entry } of readEntries(bytes)) {
    try {
      const item = await unsealJson(directory.key, entry, schema);
      if (offset >= startOffset) file.itemsByOffset.set(offset, item);
    } catch (error) {
      if (!(error instanceof DamagedFileError)) throw error;
      file.damagedEntryCount += 1;
    }
  }
  return file;
}

/**
 * A first-in, first-out list held in memory, and on disk in append-only files. Each entry is sealed on its own, so
 * damage costs only the entries that it hits. Written bytes never change, and a closed file is never appended to.
 */
export class Journal<Item> {
  private openFile: { file: JournalFile<Item>; writer: FileWriter } | null = null;

  private constructor(
    private readonly directory: EncryptedDirectory,
    private files: JournalFile<Item>[],
  ) {}

  static async load<Item>(directory: EncryptedDirectory, schema: z.ZodType<Item>): Promise<Journal<Item>> {
    const files: JournalFile<Item>[] = [];
    for (const name of directory.listNames()) files.push(await readFile(directory, name, schema));
    return new Journal(directory, files);
  }

  get size(): number {
    return this.files.reduce((sum, file) => sum + file.itemsByOffset.size, 0);
  }

  /** Entries that could not be decrypted. Their files stay on disk. */
  get damagedEntryCount(): number {
    return this.files.reduce((sum, file) => sum + file.damagedEntryCount, 0);
  }

  listItems(): Item[] {
    return this.files.flatMap((file) => [...file.itemsByOffset.values()]);
  }

  /** Resolves once `item` is on disk. */
  async appendItem(item: Item): Promise<void> {
    const frame = createFrame(await sealJson(this.directory.key, item));
    const { file, writer } = (this.openFile ??= this.startFile());
    try {
      writer.writeBytes(frame);
    } catch (error) {
      // The write may have left an incomplete frame, which must stay the file's last.
      this.closeFile();
      throw error;
    }
    file.itemsByOffset.set(file.byteCount, item);
    file.byteCount += frame.length;
  }

  /** Removes the oldest items, up to the first that fails `isRemovable`. Calls `onRemove` once each is off the disk. */
  removeItemsWhile(isRemovable: (item: Item) => boolean, onRemove: (item: Item) => void): void {
    for (const file of this.files) {
      const entries = [...file.itemsByOffset];
      const startOffset = entries.find(([, item]) => !isRemovable(item))?.[0] ?? file.byteCount;
      const removedEntries = entries.filter(([offset]) => offset < startOffset);
      if (startOffset === file.byteCount && file.damagedEntryCount === 0) this.deleteFile(file);
      else if (removedEntries.length > 0) this.storeStartOffset(file, startOffset);
      for (const [offset, item] of removedEntries) {
        file.itemsByOffset.delete(offset);
        onRemove(item);
      }
      if (file.itemsByOffset.size > 0) return;
    }
  }

  /** A later append starts a new file. */
  closeFile(): void {
    const writer = this.openFile?.writer;
    this.openFile = null;
    writer?.close();
  }

  private startFile(): { file: JournalFile<Item>; writer: FileWriter } {
    const file = createEmptyFile<Item>(formatSequence((this.files.at(-1)?.sequence ?? 0) + 1));
    const writer = this.directory.fileStore.createFile(this.directory.getPath(file.name));
    this.files.push(file);
    return { file, writer };
  }

  private deleteFile(file: JournalFile<Item>): void {
    this.closeFile();
    this.directory.deleteFile(file.name);
    this.files = this.files.filter((other) => other !== file);
  }

  private storeStartOffset(file: JournalFile<Item>, startOffset: number): void {
    const name = `${formatSequence(file.sequence)}-${startOffset}`;
    this.closeFile();
    this.directory.fileStore.moveFile(this.directory.getPath(file.name), this.directory.getPath(name));
    file.name = name;
  }
}

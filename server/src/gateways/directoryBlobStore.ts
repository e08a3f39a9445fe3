import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { BlobStore } from './blobStore';

const PARTIAL_SUFFIX = '.partial';

/** Keeps each blob as the file that its key names under `rootDirectory`. */
export class DirectoryBlobStore implements BlobStore {
  constructor(private readonly rootDirectory: string) {}

  async writeBlob(key: string, content: Readable): Promise<void> {
    const filePath = this.resolveKey(key);
    const partialPath = `${filePath}.${randomUUID()}${PARTIAL_SUFFIX}`;
    await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
    try {
      await writeFile(partialPath, content, { mode: 0o600, flush: true });
      await rename(partialPath, filePath);
    } finally {
      await rm(partialPath, { force: true });
    }
  }

  async readBlob(key: string): Promise<Readable> {
    return (await open(this.resolveKey(key))).createReadStream();
  }

  async listKeys(prefix: string): Promise<string[]> {
    const directory = this.resolveKey(prefix);
    if (!existsSync(directory)) return [];
    return (await readdir(directory, { recursive: true, withFileTypes: true }))
      .filter((entry) => entry.isFile() && !entry.name.endsWith(PARTIAL_SUFFIX))
      .map((entry) => path.relative(this.rootDirectory, path.join(entry.parentPath, entry.name)))
      .map((relativePath) => relativePath.replaceAll(path.sep, '/'));
  }

  async deleteBlob(key: string): Promise<void> {
    await rm(this.resolveKey(key), { force: true });
  }

  private resolveKey(key: string): string {
    if (key.split(/[/\\]/).includes('..')) throw new Error(`Blob key ${key} leaves rootDirectory`);
    return path.join(this.rootDirectory, key);
  }
}

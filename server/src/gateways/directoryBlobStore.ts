import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { BlobStore } from './blobStore';

const PARTIAL_SUFFIX = '.partial';

async function listFilePaths(directory: string): Promise<string[]> {
  if (!existsSync(directory)) return [];
  return (await readdir(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** A rename survives a power failure only once its directory is flushed. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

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
      await flushDirectory(path.dirname(filePath));
    } finally {
      await rm(partialPath, { force: true });
    }
  }

  async readBlob(key: string): Promise<Readable> {
    return (await open(this.resolveKey(key))).createReadStream();
  }

  async listKeys(prefix: string): Promise<string[]> {
    return (await listFilePaths(this.resolveKey(prefix)))
      .filter((filePath) => !filePath.endsWith(PARTIAL_SUFFIX))
      .map((filePath) => path.relative(this.rootDirectory, filePath).replaceAll(path.sep, '/'));
  }

  async deleteBlob(key: string): Promise<void> {
    await rm(this.resolveKey(key), { force: true });
  }

  async deletePartialBlobs(startedBefore: number): Promise<void> {
    const filePaths = await listFilePaths(this.rootDirectory);
    for (const partialPath of filePaths.filter((filePath) => filePath.endsWith(PARTIAL_SUFFIX))) {
      const stats = statSync(partialPath, { throwIfNoEntry: false });
      if (stats !== undefined && stats.mtimeMs < startedBefore) await rm(partialPath, { force: true });
    }
  }

  private resolveKey(key: string): string {
    if (key.split(/[/\\]/).includes('..')) throw new Error(`Blob key ${key} leaves rootDirectory`);
    return path.join(this.rootDirectory, key);
  }
}

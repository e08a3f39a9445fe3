import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { BlobStore } from '../../../server/src/gateways/blobStore';

export class MemoryBlobStore implements BlobStore {
  private readonly blobs = new Map<string, Buffer>();

  async writeBlob(key: string, content: Readable): Promise<void> {
    this.blobs.set(key, await buffer(content));
  }

  readBlob(key: string): Promise<Readable> {
    const bytes = this.blobs.get(key);
    if (bytes === undefined) return Promise.reject(new Error(`No blob has key ${key}`));
    return Promise.resolve(Readable.from([bytes], { objectMode: false }));
  }

  listKeys(prefix: string): Promise<string[]> {
    return Promise.resolve([...this.blobs.keys()].filter((key) => key.startsWith(prefix)));
  }

  deleteBlob(key: string): Promise<void> {
    this.blobs.delete(key);
    return Promise.resolve();
  }

  /** An interrupted write leaves nothing in memory. */
  deletePartialBlobs(): Promise<void> {
    return Promise.resolve();
  }
}

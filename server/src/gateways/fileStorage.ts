import { fileTypeFromStream } from 'file-type/node';
import type { KeyObject } from 'node:crypto';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { BlobStore } from './blobStore';
import { decryptChunks, encryptChunks, type Chunks } from './fileEncryption';

export function formatOfficePrefix(officeId: string): string {
  return `offices/${officeId}/`;
}

export function formatProfilePrefix(uid: string): string {
  return `profiles/${uid}/`;
}

/** Streams files to and from a blob store, which only ever sees ciphertext. */
export class FileStorage {
  constructor(
    readonly blobStore: BlobStore,
    private readonly encryptionKey: KeyObject,
  ) {}

  /** Resolves with the number of plaintext bytes. Nothing is stored when `content` throws. */
  async writeFile(key: string, content: Chunks): Promise<number> {
    let byteCount = 0;
    async function* countBytes(): AsyncGenerator<Uint8Array> {
      for await (const chunk of content) {
        byteCount += chunk.length;
        yield chunk;
      }
    }
    const ciphertext = encryptChunks(this.encryptionKey, key, countBytes());
    await this.blobStore.writeBlob(key, Readable.from(ciphertext, { objectMode: false }));
    return byteCount;
  }

  /** Rejects when no file has `key`. The caller reads the stream to its end, or destroys it. */
  async readFile(key: string): Promise<Readable> {
    const ciphertext = await this.blobStore.readBlob(key);
    const plaintext = Readable.from(decryptChunks(this.encryptionKey, key, ciphertext), {
      objectMode: false,
    });
    return plaintext.once('close', () => ciphertext.destroy());
  }

  /** Resolves with false when the file is missing, unreadable, damaged or encrypted under another key. */
  isFileIntact(key: string): Promise<boolean> {
    return this.readFile(key)
      .then((content) => finished(content.resume()))
      .then(
        () => true,
        () => false,
      );
  }

  /** Reads as much of the file as its type needs. Resolves with undefined for an unknown type. */
  async detectMimeType(key: string): Promise<string | undefined> {
    const content = await this.readFile(key);
    try {
      return (await fileTypeFromStream(content))?.mime;
    } finally {
      content.destroy();
    }
  }

  deleteFile(key: string): Promise<void> {
    return this.blobStore.deleteBlob(key);
  }
}

import type { z } from 'zod';
import type { CipherKey } from '../native/cipher';
import type { FileStore } from '../native/fileStore';
import { createFileAtomically, listCompleteFiles, readCompleteFile, writeFileAtomically } from './atomicFile';
import { DamagedFileError, sealBytes, sealJson, unsealBytes, unsealJson } from './sealing';

const SEQUENCE_DIGIT_COUNT = 10;

/** Names a file so that names sort by `sequence`. */
export function formatSequence(sequence: number): string {
  return String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
}

/** A directory whose files are sealed under `key`. */
export class EncryptedDirectory {
  constructor(
    readonly fileStore: FileStore,
    readonly key: CipherKey,
    private readonly path: string,
  ) {}

  getPath(name: string): string {
    return `${this.path}/${name}`;
  }

  openSubdirectory(name: string): EncryptedDirectory {
    return new EncryptedDirectory(this.fileStore, this.key, this.getPath(name));
  }

  listNames(): string[] {
    return listCompleteFiles(this.fileStore, this.path);
  }

  async writeBytes(name: string, plaintext: Uint8Array): Promise<void> {
    writeFileAtomically(this.fileStore, this.getPath(name), await sealBytes(this.key, plaintext));
  }

  async readBytes(name: string): Promise<Uint8Array> {
    return unsealBytes(this.key, await this.readSealedBytes(name));
  }

  async writeJson(name: string, value: unknown): Promise<void> {
    writeFileAtomically(this.fileStore, this.getPath(name), await sealJson(this.key, value));
  }

  /** Like `writeJson` with one file operation fewer, for a `name` that does not exist yet. */
  async createJson(name: string, value: unknown): Promise<void> {
    createFileAtomically(this.fileStore, this.getPath(name), await sealJson(this.key, value));
  }

  async readJson<Value>(name: string, schema: z.ZodType<Value>): Promise<Value> {
    return unsealJson(this.key, await this.readSealedBytes(name), schema);
  }

  async readSealedBytes(name: string): Promise<Uint8Array> {
    const bytes = await readCompleteFile(this.fileStore, this.getPath(name));
    if (bytes === null) throw new DamagedFileError(`File ${name} is missing`);
    return bytes;
  }

  deleteFile(name: string): void {
    this.fileStore.deleteFile(this.getPath(name));
  }

  deleteAllFiles(): void {
    this.fileStore.deleteDirectory(this.path);
  }
}

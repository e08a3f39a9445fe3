import type { z } from 'zod';
import type { CipherKey } from '../native/cipher';
import type { FileStore } from '../native/fileStore';
import { createFileAtomically, listCompleteFiles, readCompleteFile, writeFileAtomically } from './atomicFile';

const FORMAT_VERSION = 1;
const SEQUENCE_DIGIT_COUNT = 10;

/** A file is missing, fails authentication, or has an unknown format. A failed read is a different error. */
export class DamagedFileError extends Error {
  override readonly name = 'DamagedFileError';
}

/** Names a file so that names sort by `sequence`. */
export function formatSequence(sequence: number): string {
  return String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
}

function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** A directory whose files each hold one format version byte followed by sealed bytes. */
export class EncryptedDirectory {
  constructor(
    private readonly fileStore: FileStore,
    private readonly key: CipherKey,
    private readonly path: string,
  ) {}

  openSubdirectory(name: string): EncryptedDirectory {
    return new EncryptedDirectory(this.fileStore, this.key, `${this.path}/${name}`);
  }

  listNames(): string[] {
    return listCompleteFiles(this.fileStore, this.path);
  }

  async writeBytes(name: string, plaintext: Uint8Array): Promise<void> {
    writeFileAtomically(this.fileStore, `${this.path}/${name}`, await this.sealBytes(plaintext));
  }

  async readBytes(name: string): Promise<Uint8Array> {
    const bytes = await readCompleteFile(this.fileStore, `${this.path}/${name}`);
    if (bytes?.[0] !== FORMAT_VERSION)
      throw new DamagedFileError(`File ${name} is missing or has an unknown format version`);
    try {
      return await this.key.decryptBytes(bytes.slice(1));
    } catch (cause) {
      throw new DamagedFileError(`File ${name} fails authentication`, { cause });
    }
  }

  writeJson(name: string, value: unknown): Promise<void> {
    return this.writeBytes(name, encodeJson(value));
  }

  /** Like `writeJson` with one file operation fewer, for a `name` that does not exist yet. */
  async createJson(name: string, value: unknown): Promise<void> {
    createFileAtomically(this.fileStore, `${this.path}/${name}`, await this.sealBytes(encodeJson(value)));
  }

  async readJson<Value>(name: string, schema: z.ZodType<Value>): Promise<Value> {
    const result = schema.safeParse(JSON.parse(new TextDecoder().decode(await this.readBytes(name))));
    if (!result.success) throw new DamagedFileError(`File ${name} does not match its schema`);
    return result.data;
  }

  deleteFile(name: string): void {
    this.fileStore.deleteFile(`${this.path}/${name}`);
  }

  deleteAllFiles(): void {
    this.fileStore.deleteDirectory(this.path);
  }

  private async sealBytes(plaintext: Uint8Array): Promise<Uint8Array> {
    const sealedBytes = await this.key.encryptBytes(plaintext);
    const bytes = new Uint8Array(1 + sealedBytes.length);
    bytes[0] = FORMAT_VERSION;
    bytes.set(sealedBytes, 1);
    return bytes;
  }
}

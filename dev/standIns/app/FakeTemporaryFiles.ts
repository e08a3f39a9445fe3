import { fromByteArray } from 'base64-js';
import type { TemporaryFiles } from '../../../src/services/native/temporaryFiles';

export interface FakeFile {
  name: string;
  bytes: Uint8Array;
  mimeType?: string;
}

export class FakeTemporaryFiles implements TemporaryFiles {
  readonly filesByUri = new Map<string, FakeFile>();
  /** The preview replaces this with a function whose URIs a browser can load. */
  createUri = ({ name }: FakeFile): string => `file:///cache/${crypto.randomUUID()}/${name}`;

  getFile(uri: string): FakeFile {
    const file = this.filesByUri.get(uri);
    if (file === undefined) throw new Error(`ENOENT: no temporary file has uri ${uri}`);
    return file;
  }

  writeFile(name: string, bytes: Uint8Array): string {
    const file = { name, bytes: new Uint8Array(bytes) };
    const uri = this.createUri(file);
    this.filesByUri.set(uri, file);
    return uri;
  }

  readFile(uri: string): Promise<Uint8Array> {
    return Promise.resolve(this.getFile(uri).bytes);
  }

  async readBase64(uri: string): Promise<string> {
    return fromByteArray(await this.readFile(uri));
  }

  deleteFile(uri: string): void {
    this.filesByUri.delete(uri);
  }

  deleteAllFiles(): void {
    this.filesByUri.clear();
  }
}

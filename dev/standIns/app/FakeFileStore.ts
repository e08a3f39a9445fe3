import type { FileStore, FileWriter } from '../../../src/services/native/fileStore';

export class FakeFileStore implements FileStore {
  /** While true, a write stores half of its bytes and throws. */
  isDiskFull = false;
  /** Called with each write, and with null for each deletion. */
  onChange: ((path: string, bytes: Uint8Array | null) => void) | undefined;
  private suspension: { pathPart: string; end: Promise<void> } | undefined;

  constructor(readonly files = new Map<string, Uint8Array>()) {}

  listNames(directoryPath: string): string[] {
    const names = this.listPaths(directoryPath).map((path) =>
      path.slice(directoryPath.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  }

  /** Makes every read of a path that contains `pathPart` wait until the returned function is called. */
  suspendReads(pathPart: string): () => void {
    let resumeReads = (): void => undefined;
    this.suspension = { pathPart, end: new Promise((resolve) => (resumeReads = resolve)) };
    return resumeReads;
  }

  async readFile(path: string): Promise<Uint8Array | null> {
    if (this.suspension && path.includes(this.suspension.pathPart)) await this.suspension.end;
    return this.files.get(path) ?? null;
  }

  writeFile(path: string, bytes: Uint8Array): void {
    this.files.set(path, new Uint8Array());
    this.appendBytes(path, bytes);
  }

  createFile(path: string): FileWriter {
    this.setFile(path, new Uint8Array());
    let isOpen = true;
    return {
      writeBytes: (bytes) => {
        if (!isOpen) throw new Error(`EBADF: ${path} is closed`);
        this.appendBytes(path, bytes);
      },
      close: () => void (isOpen = false),
    };
  }

  moveFile(sourcePath: string, targetPath: string): void {
    const bytes = this.files.get(sourcePath);
    if (bytes === undefined) throw new Error(`ENOENT: sourcePath ${sourcePath} does not exist`);
    this.setFile(targetPath, bytes);
    this.setFile(sourcePath, null);
  }

  deleteFile(path: string): void {
    this.setFile(path, null);
  }

  deleteDirectory(directoryPath: string): void {
    for (const path of this.listPaths(directoryPath)) this.deleteFile(path);
  }

  protected appendBytes(path: string, bytes: Uint8Array): void {
    const previousBytes = this.files.get(path);
    if (previousBytes === undefined) throw new Error(`ENOENT: path ${path} does not exist`);
    const addedBytes = bytes.subarray(0, this.isDiskFull ? bytes.length / 2 : undefined);
    const nextBytes = new Uint8Array(previousBytes.length + addedBytes.length);
    nextBytes.set(previousBytes);
    nextBytes.set(addedBytes, previousBytes.length);
    this.setFile(path, nextBytes);
    if (this.isDiskFull) throw new Error(`ENOSPC: no space left for ${path}`);
  }

  private listPaths(directoryPath: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  private setFile(path: string, bytes: Uint8Array | null): void {
    if (bytes === null) this.files.delete(path);
    else this.files.set(path, bytes);
    this.onChange?.(path, bytes);
  }
}

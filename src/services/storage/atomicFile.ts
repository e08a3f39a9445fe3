import type { FileStore } from '../native/fileStore';

const PARTIAL_SUFFIX = '.tmp';
const COMPLETE_SUFFIX = '.new';

/** Writes under a temporary name and then renames, so that `path` never holds a partial file. `path` must be new. */
export function createFileAtomically(fileStore: FileStore, path: string, bytes: Uint8Array): void {
  fileStore.writeFile(path + PARTIAL_SUFFIX, bytes);
  fileStore.moveFile(path + PARTIAL_SUFFIX, path);
}

/** Creates or replaces `path`. A move deletes its target first, so the new bytes are marked complete before that. */
export function writeFileAtomically(fileStore: FileStore, path: string, bytes: Uint8Array): void {
  createFileAtomically(fileStore, path + COMPLETE_SUFFIX, bytes);
  fileStore.moveFile(path + COMPLETE_SUFFIX, path);
}

/** Also finds the file when its replacement was interrupted. Resolves with null when there is none. */
export async function readCompleteFile(fileStore: FileStore, path: string): Promise<Uint8Array | null> {
  return (await fileStore.readFile(path)) ?? fileStore.readFile(path + COMPLETE_SUFFIX);
}

/** Returns the sorted names in a directory, after finishing or deleting what interrupted writes left there. */
export function listCompleteFiles(fileStore: FileStore, directoryPath: string): string[] {
  const completeNames = new Set<string>();
  for (const name of fileStore.listNames(directoryPath)) {
    if (name.endsWith(PARTIAL_SUFFIX)) {
      fileStore.deleteFile(`${directoryPath}/${name}`);
    } else if (name.endsWith(COMPLETE_SUFFIX)) {
      const finalName = name.slice(0, -COMPLETE_SUFFIX.length);
      fileStore.moveFile(`${directoryPath}/${name}`, `${directoryPath}/${finalName}`);
      completeNames.add(finalName);
    } else {
      completeNames.add(name);
    }
  }
  return [...completeNames].sort();
}

import type { FileStore } from '../native/fileStore';

const TEMPORARY_SUFFIX = '.tmp';

/** Writes under a temporary name and then renames, so that `path` never holds a partial file. */
export function writeFileAtomically(fileStore: FileStore, path: string, bytes: Uint8Array): void {
  fileStore.writeFile(path + TEMPORARY_SUFFIX, bytes);
  fileStore.moveFile(path + TEMPORARY_SUFFIX, path);
}

/** Returns the sorted names in a directory, after deleting what interrupted writes left there. */
export function listCompleteFiles(fileStore: FileStore, directoryPath: string): string[] {
  const names = fileStore.listNames(directoryPath);
  for (const name of names) {
    if (name.endsWith(TEMPORARY_SUFFIX)) fileStore.deleteFile(`${directoryPath}/${name}`);
  }
  return names.filter((name) => !name.endsWith(TEMPORARY_SUFFIX)).sort();
}

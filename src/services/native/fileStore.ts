import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { writeCompleteFile } from './writeCompleteFile';

/** An open file. Close it before it is moved or deleted. */
export interface FileWriter {
  /** Appends `bytes` without buffering them in the app. An interruption leaves a part of them. */
  writeBytes: (bytes: Uint8Array) => void;
  close: () => void;
}

/** The app's private files. Paths are relative, because the container's path changes on an iOS update. */
export interface FileStore {
  /** Returns the names in a directory, or none when it does not exist. */
  listNames: (directoryPath: string) => string[];
  /** Resolves with null when the file does not exist. */
  readFile: (path: string) => Promise<Uint8Array | null>;
  /** Creates the missing parent directories. An interruption leaves a partial file. */
  writeFile: (path: string, bytes: Uint8Array) => void;
  /** Creates an empty file, with its missing parent directories, and keeps it open. */
  createFile: (path: string) => FileWriter;
  /** Deletes an existing file at `targetPath` and then renames, so an interruption can leave only the source. */
  moveFile: (sourcePath: string, targetPath: string) => void;
  /** Does nothing when the file does not exist. */
  deleteFile: (path: string) => void;
  /** Deletes the contents too, and does nothing when the directory does not exist. */
  deleteDirectory: (path: string) => void;
}

export const nativeFileStore: FileStore = {
  listNames: (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readFile: async (path) => {
    const file = new File(Paths.document, path);
    return file.exists ? file.bytes() : null;
  },
  writeFile: (path, bytes) => writeCompleteFile(new File(Paths.document, path), bytes),
  createFile: (path) => {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    return file.open(FileMode.Append);
  },
  moveFile: (sourcePath, targetPath) => {
    new File(Paths.document, sourcePath).moveSync(new File(Paths.document, targetPath), { overwrite: true });
  },
  deleteFile: (path) => {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  deleteDirectory: (path) => {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};

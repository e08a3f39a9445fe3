import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { writeCompleteFile } from './writeCompleteFile';

/** Plaintext files in the cache directory, which is how native modules take and return content. */
export interface TemporaryFiles {
  /** Returns the URI of a new file named `name`. */
  writeFile: (name: string, bytes: Uint8Array) => string;
  readFile: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  /** Does nothing when the file does not exist. */
  deleteFile: (uri: string) => void;
  /** Also deletes what the camera, the pickers, the image manipulator, printing and uploads left. */
  deleteAllFiles: () => void;
}

const OWN_DIRECTORY = 'Temporary';
const MODULE_DIRECTORIES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  'uploads',
];

/** Returns a file that does not exist yet, in a directory of its own so that it can have any name. */
export function reserveTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, OWN_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, name);
}

export const nativeTemporaryFiles: TemporaryFiles = {
  writeFile: (name, bytes) => {
    const file = reserveTemporaryFile(name);
    writeCompleteFile(file, bytes);
    return file.uri;
  },
  readFile: (uri) => new File(uri).bytes(),
  readBase64: (uri) => new File(uri).base64(),
  deleteFile: (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  deleteAllFiles: () => {
    for (const name of [OWN_DIRECTORY, ...MODULE_DIRECTORIES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

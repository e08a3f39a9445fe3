import type { File } from 'expo-file-system';

/** Creates or replaces `file`. Android's `write` returns normally after a partial write to a nearly full disk. */
export function writeCompleteFile(file: File, bytes: Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  if (file.size !== bytes.length) throw new Error(`Wrote ${file.size} bytes, expected ${bytes.length}`);
}

import { randomUUID } from 'node:crypto';
import { OperatorError } from '../command';
import type { FileStorage } from '../gateways/fileStorage';
import { listOwnerPrefixes } from './fileReferences';
import type { FileRepository } from './fileRepository';

/** More than one, so that a single damaged file is not taken for a wrong key. */
const SAMPLE_SIZE = 3;

async function listSampleKeys({ blobStore }: FileStorage, files: FileRepository): Promise<string[]> {
  const keys: string[] = [];
  for (const prefix of await listOwnerPrefixes(files)) {
    keys.push(...(await blobStore.listKeys(prefix)).slice(0, SAMPLE_SIZE - keys.length));
    if (keys.length === SAMPLE_SIZE) break;
  }
  return keys;
}

export async function requireMatchingKey(fileStorage: FileStorage, files: FileRepository): Promise<void> {
  const keys = await listSampleKeys(fileStorage, files);
  const results = await Promise.all(keys.map((key) => fileStorage.isFileIntact(key)));
  if (keys.length > 0 && !results.includes(true))
    throw new OperatorError(`FILE_ENCRYPTION_KEY does not decrypt the stored files ${keys.join(', ')}`);
}

/** Refuses a storage that cannot be written, and a key that would leave the files encrypted under two keys. */
export async function requireUsableStorage(fileStorage: FileStorage, files: FileRepository): Promise<void> {
  const probeKey = `probe-${randomUUID()}`;
  await fileStorage.writeFile(probeKey, []).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot write to the storage at FILE_STORAGE_URL: ${error.code ?? error.name}`);
  });
  await fileStorage.deleteFile(probeKey);
  await requireMatchingKey(fileStorage, files);
}

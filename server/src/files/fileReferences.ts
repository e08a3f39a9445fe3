// A file's owner is an office or a profile, and the first two segments of its key are the owner's prefix.
import { formatOfficePrefix, formatProfilePrefix } from '../gateways/fileStorage';
import type { FileRepository } from './fileRepository';

export function getOwnerPrefix(key: string): string {
  return `${key.split('/', 2).join('/')}/`;
}

export async function listOwnerPrefixes(files: FileRepository): Promise<string[]> {
  return [
    ...(await files.listOfficeIds()).map(formatOfficePrefix),
    ...(await files.listProfileUids()).map(formatProfilePrefix),
  ];
}

/** Returns the keys under `ownerPrefix` that a row refers to. A file under any other key is an orphan. */
export async function listReferencedKeys(files: FileRepository, ownerPrefix: string): Promise<string[]> {
  const [, ownerId = ''] = ownerPrefix.split('/');
  if (ownerPrefix === formatOfficePrefix(ownerId)) return files.listStoragePaths(ownerId);
  return (await files.listPhotoIds(ownerId)).map((photoId) => ownerPrefix + photoId);
}

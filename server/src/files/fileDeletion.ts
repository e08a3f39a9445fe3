// A file that a row has referred to is deleted only here: after the row is gone, and never during a backup.
import { groupItems } from '@dosseh/domain';
import type { ServerContext } from '../context';
import { getOwnerPrefix, listReferencedKeys } from './fileReferences';
import type { FileRepository } from './fileRepository';

/** Call in the transaction that deletes the owners. Returns the keys to pass to `deleteScheduledFiles`. */
export async function scheduleOwnerFiles(
  { fileStorage, clock }: ServerContext,
  files: FileRepository,
  ownerPrefixes: readonly string[],
): Promise<string[]> {
  const keyLists = await Promise.all(ownerPrefixes.map((prefix) => fileStorage.blobStore.listKeys(prefix)));
  const keys = keyLists.flat();
  await files.scheduleDeletions(keys, clock.getTime());
  return keys;
}

async function deleteOwnerFiles(
  { database: { files }, fileStorage }: ServerContext,
  ownerPrefix: string,
  keys: readonly string[],
  signal?: AbortSignal,
): Promise<void> {
  const referencedKeys = new Set(await listReferencedKeys(files, ownerPrefix));
  // In this order, a backup that starts after the check takes a snapshot without the rows of these files.
  if (await files.isBackupRunning()) return;
  for (const key of keys) {
    if (signal?.aborted) return;
    if (!referencedKeys.has(key)) await fileStorage.deleteFile(key);
    await files.unscheduleDeletion(key);
  }
}

/** Never rejects: a file that cannot be deleted now stays scheduled, and `deleteDueFiles` retries it. */
export async function deleteScheduledFiles(
  context: ServerContext,
  keys: readonly string[],
  signal?: AbortSignal,
): Promise<void> {
  for (const [ownerPrefix, ownerKeys] of groupItems(keys, getOwnerPrefix)) {
    if (signal?.aborted) return;
    try {
      await deleteOwnerFiles(context, ownerPrefix, ownerKeys, signal);
    } catch (error) {
      context.logger.error({ err: error, ownerPrefix }, 'File deletion failed');
    }
  }
}

export async function deleteDueFiles(context: ServerContext, signal?: AbortSignal): Promise<void> {
  await deleteScheduledFiles(
    context,
    await context.database.files.listDueKeys(context.clock.getTime()),
    signal,
  );
}

import { DAY_MS } from '@dosseh/domain';
import type { ServerContext } from '../context';
import { listOwnerPrefixes, listReferencedKeys } from './fileReferences';

/** Outlasts an upload that has a file and no row yet, and leaves time to undo the restore of a wrong backup. */
export const ORPHAN_RETENTION_MS = 30 * DAY_MS;

/** Matches the keys of documents and photos. The scan ignores any other file. */
const KEY_PATTERN = /^(offices\/[\da-f-]{36}\/documents|profiles\/[\da-f-]{36})\/[\da-f-]{36}$/;

/** Resolves with true once a day, across all instances. */
function claimDailyScan({ database, clock }: ServerContext): Promise<boolean> {
  return database.runTransaction(async ({ attempts }) => {
    const counter = await attempts.lockCounter('orphanScan');
    const now = clock.getTime();
    if (counter.expiresAt > now) return false;
    await attempts.updateCounter({ ...counter, expiresAt: now + DAY_MS });
    return true;
  });
}

/**
 * Schedules the deletion of the files that no row refers to. It scans only the owners that the database knows,
 * so a server that starts on an empty or a wrong database deletes nothing.
 */
export async function scanForOrphanedFiles(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const { database, fileStorage, clock } = context;
  if (!(await claimDailyScan(context))) return;
  for (const prefix of await listOwnerPrefixes(database.files)) {
    if (signal?.aborted) return;
    const keys = await fileStorage.blobStore.listKeys(prefix);
    const referencedKeys = new Set(await listReferencedKeys(database.files, prefix));
    const orphanedKeys = keys.filter((key) => KEY_PATTERN.test(key) && !referencedKeys.has(key));
    await database.files.scheduleDeletions(orphanedKeys, clock.getTime() + ORPHAN_RETENTION_MS);
  }
  await fileStorage.blobStore.deletePartialBlobs(clock.getTime() - DAY_MS);
}

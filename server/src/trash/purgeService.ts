import { RESOURCE_NAMES, TRASH_RETENTION_MS } from '@dosseh/domain';
import type { ServerContext } from '../context';
import { runOfficeTransaction, type OfficeTransaction } from '../records/officeTransaction';
import { purgeRecords } from './purgeRecords';

/** Bounds how long the purge holds an office's lock. */
const DELETIONS_PER_TRANSACTION = 20;

/** Resolves with whether more deletions may be due. */
async function purgeBatch(transaction: OfficeTransaction): Promise<boolean> {
  const { repositories, office, now } = transaction;
  const deletedThrough = now - TRASH_RETENTION_MS;
  const keys = await repositories.trash.takeDeletions(
    office.officeId,
    deletedThrough,
    DELETIONS_PER_TRANSACTION,
  );
  for (const resource of RESOURCE_NAMES) {
    const ids = keys.filter((key) => key.resource === resource).map(({ id }) => id);
    if (ids.length === 0) continue;
    const records = await transaction.listRecordsByField(resource, 'id', ids);
    const expiredRecords = records.filter(
      ({ deletedAt }) => deletedAt !== null && deletedAt <= deletedThrough,
    );
    await purgeRecords(transaction, resource, expiredRecords);
  }
  return keys.length === DELETIONS_PER_TRANSACTION;
}

/** Purges the records deleted at least `TRASH_RETENTION_MS` ago. One office's failure does not affect the others. */
export async function purgeExpiredRecords(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const deletedThrough = context.clock.getTime() - TRASH_RETENTION_MS;
  for (const officeId of await context.database.trash.listDueOfficeIds(deletedThrough)) {
    try {
      let hasMore = true;
      while (hasMore && !signal?.aborted) hasMore = await runOfficeTransaction(context, officeId, purgeBatch);
    } catch (error) {
      context.logger.error({ err: error, officeId }, 'Purging an office failed');
    }
  }
}

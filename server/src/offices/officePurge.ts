import type { ServerContext } from '../context';
import { deleteScheduledFiles, scheduleOwnerFiles } from '../files/fileDeletion';
import { formatOfficePrefix } from '../gateways/fileStorage';

/** Deletes the rows and files of an office after `markDeleted`. A call that `signal` interrupts can be repeated. */
export async function purgeOffice(
  context: ServerContext,
  officeId: string,
  signal?: AbortSignal,
): Promise<void> {
  await context.database.offices.deleteRowsInBatches(officeId, signal);
  if (signal?.aborted) return;
  const keys = await context.database.runTransaction(
    async ({ offices, files }) => {
      await offices.deleteOffice(officeId);
      return scheduleOwnerFiles(context, files, [formatOfficePrefix(officeId)]);
    },
    { isolationLevel: 'READ COMMITTED' },
  );
  await deleteScheduledFiles(context, keys, signal);
}

/** Finishes the purges that their requests left unfinished. One office's failure does not affect the others. */
export async function purgeDeletedOffices(context: ServerContext, signal?: AbortSignal): Promise<void> {
  for (const officeId of await context.database.offices.listDeletedOfficeIds()) {
    try {
      await purgeOffice(context, officeId, signal);
    } catch (error) {
      context.logger.error({ err: error, officeId }, 'Purging a deleted office failed');
    }
  }
}

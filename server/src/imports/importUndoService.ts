import {
  createRecordCounts,
  listLinks,
  ProblemError,
  RESOURCE_NAMES,
  type AnyRecord,
  type ImportUndoResult,
  type ResourceName,
} from '@dosseh/domain';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import { splitIntoBatches } from '../iteration';
import { writeServerEdit } from '../records/changeStaging';
import { runOfficeTransaction, type OfficeTransaction } from '../records/officeTransaction';
import { requireSubscription } from '../records/writeService';
import { listImportedKeys } from './importIds';
import { RECORDS_PER_STATEMENT } from './importService';

const VERSIONS_PER_QUERY = 5000;

/** Returns the ids of the visible records written after `version`, and of all that they belong to or point at. */
async function listIdsInUse(
  { repositories, office, loader }: OfficeTransaction,
  version: number,
): Promise<Set<string>> {
  const ids = new Set<string>();

  function markInUse(resource: ResourceName, record: AnyRecord): void {
    ids.add(record.id);
    for (const link of listLinks(resource, record)) {
      const target = loader.getRecord(link.resource, link.id);
      if (target !== undefined) markInUse(link.resource, target);
    }
  }

  for (let after = version; after < office.version; after += VERSIONS_PER_QUERY) {
    const range = { after, through: after + VERSIONS_PER_QUERY };
    for (const resource of RESOURCE_NAMES) {
      const records = await repositories.records.listChangedRecords(office.officeId, resource, range);
      await loader.loadRecords(records.flatMap((record) => listLinks(resource, record)));
      for (const record of records) if (loader.isVisible(resource, record)) markInUse(resource, record);
    }
  }
  return ids;
}

/**
 * Deletes the records that an import added. A record stays when it was edited since, or when later work depends on
 * it, and an imported case that stays keeps its client, its opponents and its hearings.
 */
export function undoImport(
  context: ServerContext,
  { office, member }: Membership,
  importId: string,
): Promise<ImportUndoResult> {
  return runOfficeTransaction(context, office.officeId, async (transaction) => {
    const { repositories, loader, now } = transaction;
    requireSubscription(transaction);
    const storedImport = (await repositories.imports.listImports(office.officeId)).find(
      ({ id }) => id === importId,
    );
    if (storedImport === undefined) throw new ProblemError(404, 'not_found');
    if (storedImport.status !== 'completed') throw new ProblemError(409, 'import_not_undoable');

    const idsInUse = await listIdsInUse(transaction, storedImport.version);
    const keptCaseIds = new Set<string>();
    const keptCounts = createRecordCounts(() => 0);
    for (const batch of splitIntoBatches(listImportedKeys(storedImport), RECORDS_PER_STATEMENT)) {
      await loader.loadRecords(batch);
      for (const { resource, id } of batch) {
        const record = loader.getRecord(resource, id);
        // A record under a deleted parent is hidden with it, and comes back if that parent is restored.
        if (record === undefined || !loader.isVisible(resource, record)) continue;
        if (idsInUse.has(id) || ('caseId' in record && keptCaseIds.has(record.caseId))) {
          keptCounts[resource] += 1;
          if (resource === 'cases') keptCaseIds.add(id);
        } else {
          await writeServerEdit(transaction, member.uid, { resource, id, fields: { deletedAt: now } });
        }
      }
      await transaction.flushWrites();
    }
    await repositories.imports.saveImport({ ...storedImport, status: 'undone', updatedAt: now });
    return { keptCounts };
  });
}

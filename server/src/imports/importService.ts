import {
  createRecordCounts,
  IMPORTED_RESOURCES,
  importSummarySchema,
  MAX_NAME_LENGTH,
  MINUTE_MS,
  ProblemError,
  sumRecordCounts,
  type FieldsOf,
  type ImportedResource,
  type ImportPreview,
  type ImportSummary,
  type RecordCounts,
} from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import { splitIntoBatches } from '../iteration';
import { runOfficeTransaction, type OfficeTransaction } from '../records/officeTransaction';
import { requireSubscription } from '../records/writeService';
import { listFileErrors, readImportFile, type ImportFile, type ImportUpload } from './importFile';
import { planImport, type ImportPlan, type PlannedRecord } from './importPlan';
import type { StoredImport } from './importRepository';
import { loadOfficeRecords } from './officeRecords';
import { describeSheet } from './sheetMapping';

/** With every field at its longest, a statement of this many rows is under 8 MB, half of MariaDB's packet limit. */
export const RECORDS_PER_STATEMENT = 1000;
/** A running import that reports nothing for this long was rolled back when its server stopped. */
const PROGRESS_TIMEOUT_MS = 2 * MINUTE_MS;
const PREVIEW_BASE_ID = '00000000-0000-4000-8000-000000000000';
const ID_COUNTER_LENGTH = 5;

/** Returns ascending ids that share the prefix of `baseId`. They keep the file's order and append to each index. */
export function createIdSequence(baseId: string): () => string {
  const prefix = baseId.slice(0, -ID_COUNTER_LENGTH);
  let idCount = 0;
  return () => prefix + (++idCount).toString(16).padStart(ID_COUNTER_LENGTH, '0');
}

function countRecords(plan: ImportPlan, isNew: boolean): RecordCounts {
  return createRecordCounts((resource) => plan[resource].filter((record) => record.isNew === isNew).length);
}

/** Stores nothing. `limit` caps each list of the result, and no count. */
export async function previewImport(
  { database }: ServerContext,
  { office }: Membership,
  upload: ImportUpload,
  limit: number | undefined,
): Promise<ImportPreview> {
  const file = await readImportFile(upload);
  const officeRecords = await loadOfficeRecords(database, office.officeId);
  const plan = await planImport(file.rows, officeRecords, createIdSequence(PREVIEW_BASE_ID));
  const errors = listFileErrors(file);
  const listRecords = <Name extends ImportedResource>(
    resource: Name,
  ): (FieldsOf<Name> & { id: string; isNew: boolean })[] =>
    plan[resource].slice(0, limit).map(({ id, isNew, fields }) => ({ id, isNew, ...fields }));
  return {
    sheets: file.sheets.map(describeSheet),
    clients: listRecords('clients'),
    cases: listRecords('cases'),
    litigants: listRecords('litigants'),
    hearings: listRecords('hearings'),
    errors: errors.slice(0, limit),
    newCounts: countRecords(plan, true),
    existingCounts: countRecords(plan, false),
    errorCount: errors.length,
  };
}

/**
 * Skips the write rules, which would notify the lawyers of each hearing. The fields get no timestamps, so any
 * later edit wins the merge.
 */
function stageNewRecord(
  transaction: OfficeTransaction,
  uid: string,
  resource: ImportedResource,
  { id, fields }: PlannedRecord<ImportedResource>,
): void {
  const { now } = transaction;
  const record = {
    id,
    createdAt: now,
    createdBy: uid,
    deletedAt: null,
    fieldTimestamps: {},
    version: 0,
    ...fields,
  };
  transaction.stageLogEntry({
    changeId: id,
    version: transaction.stageRecord(resource, record),
    resource,
    recordId: id,
    uid,
    receivedAt: now,
    fields,
    fieldTimestamps: {},
    lostFields: [],
  });
}

/** Plans under the office's lock, so that two imports of one file cannot both find a record missing. */
async function storeFile(
  transaction: OfficeTransaction,
  uid: string,
  file: ImportFile,
  reportProgress: (progress: number) => void,
): Promise<RecordCounts> {
  const officeRecords = await loadOfficeRecords(transaction.repositories, transaction.office.officeId);
  const plan = await planImport(file.rows, officeRecords, createIdSequence(randomUUID()));
  const [error] = listFileErrors(file);
  if (error !== undefined) {
    throw new ProblemError(422, 'import_has_errors', {
      detail: `Row ${error.rowNumber} has the error ${error.code}`,
    });
  }

  const counts = countRecords(plan, true);
  let storedCount = 0;
  for (const resource of IMPORTED_RESOURCES) {
    const newRecords = plan[resource].filter((record) => record.isNew);
    for (const batch of splitIntoBatches(newRecords, RECORDS_PER_STATEMENT)) {
      for (const record of batch) stageNewRecord(transaction, uid, resource, record);
      await transaction.flushWrites();
      storedCount += batch.length;
      reportProgress(storedCount / sumRecordCounts(counts));
    }
  }
  return counts;
}

/** Stores every new record of the file in one transaction, or none. An import that adds nothing is not listed. */
export async function runImport(
  context: ServerContext,
  { office, member }: Membership,
  upload: ImportUpload,
): Promise<ImportSummary> {
  const { database, clock, logger } = context;
  const { officeId } = office;
  requireSubscription({ office, now: clock.getTime() });
  const file = await readImportFile(upload);

  const id = randomUUID();
  const runningImport: StoredImport = {
    officeId,
    id,
    fileName: upload.fileName.slice(0, MAX_NAME_LENGTH),
    status: 'running',
    counts: createRecordCounts(() => 0),
    progress: 0,
    afterVersion: 0,
    throughVersion: 0,
    createdAt: clock.getTime(),
    updatedAt: clock.getTime(),
  };
  await database.imports.saveImport(runningImport);

  // Progress needs a second connection. The transaction never waits for one, or a full pool would deadlock it.
  let progressWrites = Promise.resolve();
  function reportProgress(progress: number): void {
    progressWrites = progressWrites
      .then(() => database.imports.saveProgress({ officeId, id, progress, updatedAt: clock.getTime() }))
      .catch((error: unknown) => logger.error({ err: error }, 'Saving the progress of an import failed'));
  }

  try {
    return await runOfficeTransaction(context, officeId, async (transaction) => {
      const afterVersion = transaction.office.version;
      const counts = await storeFile(transaction, member.uid, file, reportProgress);
      const throughVersion = transaction.office.version;
      const result: StoredImport = {
        ...runningImport,
        status: 'completed',
        progress: 1,
        counts,
        afterVersion,
        throughVersion,
      };
      if (throughVersion > afterVersion) await transaction.repositories.imports.saveImport(result);
      return importSummarySchema.parse(result);
    });
  } finally {
    await progressWrites;
    await database.imports.deleteRunningImport(officeId, id);
  }
}

export async function listImports(
  { database, clock }: ServerContext,
  { office }: Membership,
): Promise<ImportSummary[]> {
  return (await database.imports.listImports(office.officeId))
    .filter(
      ({ status, updatedAt }) => status !== 'running' || clock.getTime() - updatedAt < PROGRESS_TIMEOUT_MS,
    )
    .map((storedImport) => importSummarySchema.parse(storedImport));
}

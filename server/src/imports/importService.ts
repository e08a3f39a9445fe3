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
import { scanCandidates, type CandidateScan } from './candidateScan';
import { listFileErrors, readImportFile, type ImportFile, type ImportUpload } from './importFile';
import { createIdSequence } from './importIds';
import { planImport, type ImportPlan } from './importPlan';
import type { StoredImport } from './importRepository';
import { OfficeRecordReader } from './officeRecords';
import { describeSheet } from './sheetMapping';

/** With every field at its longest, a statement of this many rows is under 4 MB, far below max_allowed_packet. */
export const RECORDS_PER_STATEMENT = 1000;
/** A running import that reports nothing for this long was rolled back when its server stopped. */
const PROGRESS_TIMEOUT_MS = 2 * MINUTE_MS;
const PREVIEW_IMPORT_ID = '00000000-0000-4000-8000-000000000000';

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
  const scan = await scanCandidates(database, office, file.rows);
  const reader = new OfficeRecordReader(database, office.officeId, scan);
  const plan = await planImport(file.rows, reader, createIdSequence(PREVIEW_IMPORT_ID));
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

interface ImportJob {
  importId: string;
  uid: string;
  file: ImportFile;
  scan: CandidateScan;
  reportProgress: (progress: number) => void;
}

/** Plans under the office's lock, so that two imports of one file cannot both find a record missing. */
async function storeFile(
  transaction: OfficeTransaction,
  { importId, uid, file, scan, reportProgress }: ImportJob,
): Promise<RecordCounts> {
  const reader = new OfficeRecordReader(transaction.repositories, transaction.office.officeId, scan);
  const plan = await planImport(file.rows, reader, createIdSequence(importId));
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
      // Staging directly skips the write rules, which would notify the lawyers of each hearing.
      for (const { id, fields } of batch) {
        transaction.stageRecord(resource, {
          id,
          createdAt: transaction.now,
          createdBy: uid,
          deletedAt: null,
          fieldTimestamps: {},
          version: 0,
          ...fields,
        });
      }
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
  const scan = await scanCandidates(database, office, file.rows);

  const id = randomUUID();
  const runningImport: StoredImport = {
    officeId,
    id,
    fileName: upload.fileName.slice(0, MAX_NAME_LENGTH),
    status: 'running',
    counts: createRecordCounts(() => 0),
    progress: 0,
    version: 0,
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
      const counts = await storeFile(transaction, {
        importId: id,
        uid: member.uid,
        file,
        scan,
        reportProgress,
      });
      const { version } = transaction.office;
      const result: StoredImport = { ...runningImport, status: 'completed', progress: 1, counts, version };
      if (sumRecordCounts(counts) > 0) await transaction.repositories.imports.saveImport(result);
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

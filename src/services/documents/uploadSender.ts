import {
  documentDetailsSchema,
  pickChangedFields,
  ProblemError,
  type Edit,
  type OfficeDocument,
  type Problem,
} from '@dosseh/domain';
import { z } from 'zod';
import { isRequestError } from '../api/apiClient';
import { uploadFile, type TransferContext } from '../api/fileApi';
import type { RecordCache } from '../records/recordCache';
import { DamagedFileError } from '../storage/sealing';
import { REJECTION_STATUSES } from '../sync/syncReplica';
import type { DocumentCache } from './documentCache';
import { processAndDeleteFile } from './plaintextFiles';
import { isUploadDeleted, type Upload, type UploadQueue } from './uploadQueue';

export interface UploadContext extends TransferContext {
  queue: UploadQueue;
  cache: DocumentCache;
  records: RecordCache;
  saveEdits: (edits: readonly Edit[]) => Promise<void>;
  /** Runs a new round of sync. Resolves with whether it succeeded and the office accepts writes. */
  syncRecords: () => Promise<boolean>;
}

function isSendable(upload: Upload | undefined): upload is Upload {
  return upload !== undefined && upload.problem === null && !isUploadDeleted(upload);
}

function hasUnfinishedUploads(queue: UploadQueue): boolean {
  return queue.listUploads().some((upload) => upload.problem === null || isUploadDeleted(upload));
}

/** Returns null for a failed request that is worth a retry, and rethrows a fault. */
function findRejection(error: unknown): Problem | null {
  if (error instanceof DamagedFileError) return { status: 422, code: 'file_damaged' };
  if (!isRequestError(error)) throw error;
  const isRejected = error instanceof ProblemError && REJECTION_STATUSES.includes(error.problem.status);
  return isRejected ? error.problem : null;
}

async function sendUpload(
  context: UploadContext,
  { id, fields, edits }: Upload,
  signal: AbortSignal,
): Promise<void> {
  const { services, queue, cache } = context;
  const formFields = { id, ...documentDetailsSchema.parse({ ...fields, ...edits }) };
  try {
    const bytes = await queue.readFile(id);
    await processAndDeleteFile(services, services.temporaryFiles.writeFile(id, bytes), (uri) =>
      uploadFile(context, z.object({ id: z.literal(id) }), {
        path: '/documents',
        uri,
        fields: formFields,
        signal,
      }),
    );
    await queue.setOutcome(id, { isAccepted: true, problem: null });
    await cache.storeDocument(id, bytes);
  } catch (error) {
    await queue.setOutcome(id, { isAccepted: false, problem: findRejection(error) });
  }
}

function saveRemainingEdits(
  { saveEdits }: UploadContext,
  record: OfficeDocument,
  { edits }: Upload,
): Promise<void> {
  const fields = pickChangedFields(record, edits);
  // The server shares a document only when `clientId` names its current client.
  const clientId = fields.sharedWithClient ? edits.clientId : undefined;
  return saveEdits([{ resource: 'documents', id: record.id, fields: { ...fields, clientId } }]);
}

/** Syncs, and then removes the uploads that the server has, and the deleted ones that it never received. */
async function reconcileUploads(context: UploadContext, signal: AbortSignal): Promise<boolean> {
  const { queue, records, syncRecords } = context;
  if (!(await syncRecords()) || signal.aborted) return false;
  for (const upload of queue.listUploads()) {
    const record = records.getStoredRecord('documents', upload.id);
    if (record !== undefined) {
      await queue.removeUpload(upload.id, (finalUpload) => saveRemainingEdits(context, record, finalUpload));
    } else if (isUploadDeleted(upload)) {
      await queue.removeUpload(upload.id);
    }
  }
  return true;
}

/** Sends the queue one file at a time, and resolves with whether nothing is left to retry. */
export async function sendUploads(context: UploadContext, signal: AbortSignal): Promise<boolean> {
  const { queue } = context;
  if (!hasUnfinishedUploads(queue)) return true;
  // Listed before the sync, which pushes any new client or case that these uploads are filed under.
  const ids = queue.listUploads().map(({ id }) => id);
  if (!(await reconcileUploads(context, signal))) return false;
  for (const id of ids) {
    const upload = queue.uploads.getItem(id);
    if (!isSendable(upload)) continue;
    await sendUpload(context, upload, signal);
    if (!(await reconcileUploads(context, signal))) return false;
  }
  return !hasUnfinishedUploads(queue);
}

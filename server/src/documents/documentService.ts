import {
  createChange,
  findFileExtension,
  ProblemError,
  type AnyRecord,
  type DocumentDetails,
} from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import { requireCleanFile } from '../files/malwareScan';
import type { Chunks } from '../gateways/fileEncryption';
import { formatOfficePrefix } from '../gateways/fileStorage';
import { runOfficeTransaction } from '../records/officeTransaction';
import { requireReadableRecord, toPublicRecord } from '../records/readService';
import { RecordLoader } from '../records/recordLoader';
import type { StoredRecordOf } from '../records/recordRepository';
import { requireSubscription, writeChange } from '../records/writeService';

export interface DocumentUpload extends DocumentDetails {
  id: string;
}

/** Returns the row as stored, which is that of a concurrent upload with the same id when that one came first. */
async function storeFileAndRow(
  context: ServerContext,
  { office, member: { uid } }: Membership,
  { id, ...details }: DocumentUpload,
  storagePath: string,
  content: Chunks,
): Promise<StoredRecordOf<'documents'>> {
  const byteCount = await context.fileStorage.writeFile(storagePath, content);
  const mime = (await context.fileStorage.detectMimeType(storagePath)) ?? '';
  if (findFileExtension(mime) === undefined) throw new ProblemError(422, 'file_type_unsupported');
  await requireCleanFile(context, storagePath);

  // The office is locked only now, so that a slow upload delays no other write.
  return runOfficeTransaction(context, office.officeId, async (transaction) => {
    // The member's access may have changed while the file was arriving.
    const member = await transaction.findMember(uid);
    if (member?.status !== 'active') throw new ProblemError(403, 'forbidden');
    if ((await transaction.loader.loadRecord('documents', id)) === undefined) {
      if (transaction.office.storedByteCount + byteCount > context.settings.storageQuotaBytes)
        throw new ProblemError(409, 'storage_quota_reached');
      const fields = { ...details, mime, byteCount, storagePath };
      const change = createChange({ resource: 'documents', id, fields }, randomUUID(), transaction.now);
      await writeChange(transaction, member, change);
    }
    return requireReadableRecord(transaction.loader, member, 'documents', id);
  });
}

/** Stores a file with its row. A retry with the same `id` changes nothing and returns the existing document. */
export async function createDocument(
  context: ServerContext,
  membership: Membership,
  upload: DocumentUpload,
  content: Chunks,
): Promise<AnyRecord> {
  const { database, fileStorage, clock } = context;
  const { office, member } = membership;
  const loader = new RecordLoader(database.records, office.officeId);
  if ((await loader.loadRecord('documents', upload.id)) !== undefined)
    return toPublicRecord(await requireReadableRecord(loader, member, 'documents', upload.id));
  requireSubscription({ office, now: clock.getTime() });

  // Each attempt has a key of its own, so no attempt can replace or delete the file of another.
  const storagePath = `${formatOfficePrefix(office.officeId)}documents/${randomUUID()}`;
  try {
    const document = await storeFileAndRow(context, membership, upload, storagePath, content);
    if (document.storagePath !== storagePath) await fileStorage.deleteFile(storagePath);
    return toPublicRecord(document);
  } catch (error) {
    // After any other error the row may have been committed, so its file has to stay.
    if (error instanceof ProblemError) await fileStorage.deleteFile(storagePath);
    throw error;
  }
}

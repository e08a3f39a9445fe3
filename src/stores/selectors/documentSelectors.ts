import type { CalendarDate, OfficeDocument } from '@dosseh/domain';
import type { Upload } from '../../services/documents/uploadQueue';
import type { RecordCache } from '../../services/records/recordCache';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import { listHearingsInDays } from './hearingSelectors';

/** Today and the next two days. */
const PREFETCH_DAY_COUNT = 3;

/** A document's record, or a document that still has an `upload` in the queue. */
export type DocumentItem = Omit<OfficeDocument, 'storagePath' | 'createdBy' | 'deletedAt'> & {
  upload?: Upload;
};
export type PendingDocument = DocumentItem & { upload: Upload };

/** One case's documents, or else all of a client's, with those of the client's cases. */
export type DocumentScope =
  { caseId: string; clientId?: string } | { caseId?: string | null; clientId: string };

export const toPendingDocument = memoizeByIdentity((upload: Upload): PendingDocument => ({
  id: upload.id,
  createdAt: upload.createdAt,
  ...upload.fields,
  ...upload.edits,
  upload,
}));

/** A case that changed client on this device has not moved its documents until the next pull. */
export function getCurrentClientId(
  records: RecordCache,
  { clientId, caseId }: Pick<DocumentItem, 'clientId' | 'caseId'>,
): string {
  return records.getRecord('cases', caseId)?.clientId ?? clientId;
}

function listStoredDocuments(
  records: RecordCache,
  { clientId = '', caseId }: DocumentScope,
): OfficeDocument[] {
  if (caseId) return records.listChildren('documents', 'caseId', caseId);
  return [
    ...records.listChildren('documents', 'clientId', clientId).filter((document) => document.caseId === null),
    ...records
      .listChildren('cases', 'clientId', clientId)
      .flatMap(({ id }) => records.listChildren('documents', 'caseId', id)),
  ];
}

/** Newest first. A pending document hides its record, because it may have later edits. */
export function listDocuments(
  records: RecordCache,
  pendingDocuments: readonly PendingDocument[],
  scope: DocumentScope,
): DocumentItem[] {
  const pendingInScope = pendingDocuments.filter((document) =>
    scope.caseId
      ? document.caseId === scope.caseId
      : getCurrentClientId(records, document) === scope.clientId,
  );
  const documents: DocumentItem[] = [...listStoredDocuments(records, scope), ...pendingInScope];
  return [...new Map(documents.map((document) => [document.id, document])).values()].sort(
    (first, second) => second.createdAt - first.createdAt || compareText(first.id, second.id),
  );
}

/**
 * Returns the documents of the cases that have a hearing soon, by hearing time. The cases assigned to `uid` come
 * first, because the documents of a whole office may not fit in the cache.
 */
export function listUpcomingHearingDocuments(
  records: RecordCache,
  uid: string,
  today: CalendarDate,
): DocumentItem[] {
  const caseIds = listHearingsInDays(records, today, PREFETCH_DAY_COUNT).map(({ caseId }) => caseId);
  const assignedCaseIds = caseIds.filter((id) => records.getRecord('cases', id)?.assignedUids.includes(uid));
  return [...new Set([...assignedCaseIds, ...caseIds])].flatMap((caseId) =>
    listDocuments(records, [], { caseId }),
  );
}

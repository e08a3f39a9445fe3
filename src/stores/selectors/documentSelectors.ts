import { listCaseLawyerUids, type CalendarDate, type Member, type OfficeDocument } from '@dosseh/domain';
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

/** Newest first. */
export function compareDocuments(first: DocumentItem, second: DocumentItem): number {
  return second.createdAt - first.createdAt || compareText(first.id, second.id);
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
  return [...new Map(documents.map((document) => [document.id, document])).values()].sort(compareDocuments);
}

/** Returns the documents of the cases that have a hearing soon, by hearing time, split by whose hearing it is. */
export function listUpcomingHearingDocuments(
  records: RecordCache,
  members: readonly Member[],
  uid: string,
  today: CalendarDate,
): { ownDocuments: DocumentItem[]; otherDocuments: DocumentItem[] } {
  const caseIds = new Set(listHearingsInDays(records, today, PREFETCH_DAY_COUNT).map(({ caseId }) => caseId));
  const ownDocuments: DocumentItem[] = [];
  const otherDocuments: DocumentItem[] = [];
  for (const caseId of caseIds) {
    const courtCase = records.getRecord('cases', caseId);
    const isOwn = courtCase !== undefined && listCaseLawyerUids(courtCase, members).includes(uid);
    (isOwn ? ownDocuments : otherDocuments).push(...listDocuments(records, [], { caseId }));
  }
  return { ownDocuments, otherDocuments };
}

import type { Filing } from '@dosseh/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { describeCase } from '../i18n/recordDescriptions';
import type { CaptureDraft, CapturePage } from '../services/documents/capturePages';
import { getDraftId, type CaptureState } from '../stores/captureStore';
import type { DocumentState } from '../stores/documentStore';
import { listDocuments, type DocumentItem, type DocumentScope } from '../stores/selectors/documentSelectors';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useFormatter } from './useFormatter';
import { useOfficeStores } from './useOfficeStores';
import { useRecord, useRecords } from './useRecords';

/** Compares the slice one level deep. */
export function useDocumentStore<Slice>(selector: (state: DocumentState) => Slice): Slice {
  return useStore(useOfficeStores().documentStore, useShallow(selector));
}

export function useCaptureStore<Slice>(selector: (state: CaptureState) => Slice): Slice {
  return useStore(useOfficeStores().captureStore, selector);
}

/** Newest first, with the pending uploads. */
export function useDocuments(scope: DocumentScope): DocumentItem[] {
  const pendingDocuments = useDocumentStore((state) => state.pendingDocuments);
  return useRecords((records) => listDocuments(records, pendingDocuments, scope));
}

export function useDocument(id: string): DocumentItem | undefined {
  const record = useRecord('documents', id);
  return useDocumentStore((state) => state.pendingDocuments.find((document) => document.id === id)) ?? record;
}

export function useCaptureDraft(filing: Filing): CaptureDraft | undefined {
  return useCaptureStore((state) => state.drafts.find(({ id }) => id === getDraftId(filing)));
}

/** The returned function deletes pages of a draft, after a question with `title`. */
export function useRemovePages(): (title: string, draftId: string, pages: readonly CapturePage[]) => void {
  const { t } = useFormatter();
  const confirm = useConfirm();
  const removePages = useCaptureStore((state) => state.removePages);
  return useAction(async (title: string, draftId: string, pages: readonly CapturePage[]) => {
    const question = {
      title,
      message: t('documents.capture.removeMessage'),
      confirmLabel: t('common.delete'),
    };
    if (await confirm(question)) await removePages(draftId, pages);
  }).start;
}

/** Counts the uploads and the drafts that exist only on this phone. */
export function useUnsentDocumentCount(): number {
  const draftCount = useCaptureStore((state) => state.drafts.length);
  const uploadCount = useDocumentStore(
    (state) => state.pendingDocuments.filter(({ upload }) => !upload.isAccepted).length,
  );
  return draftCount + uploadCount;
}

/** Names the case, or else the client. Returns undefined when neither is on the device any more. */
export function useFilingName({ clientId, caseId }: Filing): string | undefined {
  const formatter = useFormatter();
  const courtCase = useRecord('cases', caseId);
  const client = useRecord('clients', clientId);
  return courtCase === undefined ? client?.name : describeCase(formatter, courtCase);
}

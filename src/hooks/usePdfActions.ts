import { MAX_NAME_LENGTH, MIME_TYPES } from '@dosseh/domain';
import type { NewDocument } from '../stores/documentStore';
import { showToast } from '../utils/toast';
import { useDocumentStore } from './useDocuments';
import { useFileActions } from './useFileActions';
import { useFormatter } from './useFormatter';

export interface PdfFile {
  title: string;
  bytes: Uint8Array;
  pageCount: number;
}

/** `containsFees` has no default here, so that no caller can forget it. */
export type PdfFiling = Omit<NewDocument, 'title' | 'pages'> & { containsFees: boolean };

export interface PdfActions {
  printPdf: (pdf: PdfFile) => Promise<void>;
  sharePdf: (pdf: PdfFile) => Promise<void>;
  /** Queues the PDF as a document, which works offline, and confirms with a toast. */
  savePdf: (pdf: PdfFile, filing: PdfFiling) => Promise<void>;
}

export function usePdfActions(): PdfActions {
  const { t } = useFormatter();
  const { printFile, shareFile } = useFileActions();
  const addDocument = useDocumentStore((state) => state.addDocument);
  const mime = MIME_TYPES.pdf;
  return {
    printPdf: (pdf) => printFile({ ...pdf, mime }),
    sharePdf: (pdf) => shareFile({ ...pdf, mime }),
    savePdf: async ({ title, bytes, pageCount }, filing) => {
      await addDocument(
        { ...filing, title: title.slice(0, MAX_NAME_LENGTH), pages: pageCount },
        { mime, bytes },
      );
      showToast(t('documents.saved'));
    },
  };
}

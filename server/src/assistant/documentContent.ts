import {
  isImageType,
  MAX_ASSISTANT_INPUT_LENGTH,
  MAX_ASSISTANT_PAGE_COUNT,
  MIME_TYPES,
  ProblemError,
  removeDirectionMarks,
  type DocumentContent,
} from '@dosseh/domain';
import { extractPageTexts, listScannedPageNumbers, renderPageJpeg } from './poppler';
import { isLegibleText } from './textQuality';
import { extractWordText } from './wordText';

export interface DocumentFile {
  mime: string;
  bytes: Buffer;
}

/** A scan with less text than this carries only a page number or a scanner's watermark. */
const MIN_SCANNED_PAGE_TEXT_LENGTH = 200;

export function checkInputLength(text: string): void {
  if (text.length > MAX_ASSISTANT_INPUT_LENGTH) throw new ProblemError(413, 'assistant_input_too_long');
}

function checkPageCount(pageCount: number): void {
  if (pageCount > MAX_ASSISTANT_PAGE_COUNT) throw new ProblemError(413, 'assistant_too_many_pages');
}

function createTextContent(text: string): DocumentContent {
  if (text === '') throw new ProblemError(422, 'document_unreadable');
  checkInputLength(text);
  return { kind: 'text', text };
}

async function readPdfContent(pdf: Buffer): Promise<DocumentContent> {
  const [pageTexts, scannedPageNumbers] = await Promise.all([
    extractPageTexts(pdf),
    listScannedPageNumbers(pdf),
  ]);
  const text = removeDirectionMarks(pageTexts.join('\n').normalize('NFKC')).trim();
  const hasUnreadScan = scannedPageNumbers.some(
    (pageNumber) => (pageTexts[pageNumber - 1] ?? '').length < MIN_SCANNED_PAGE_TEXT_LENGTH,
  );
  if (!hasUnreadScan && isLegibleText(text)) return createTextContent(text);
  checkPageCount(pageTexts.length);
  return { kind: 'pages', pageCount: pageTexts.length };
}

/** Returns the file's text when all of it can be read, or else its page count. Throws a 413 or 422 problem. */
export async function readDocumentContent({ mime, bytes }: DocumentFile): Promise<DocumentContent> {
  if (isImageType(mime)) return { kind: 'pages', pageCount: 1 };
  if (mime === MIME_TYPES.pdf) return readPdfContent(bytes);
  if (mime === MIME_TYPES.docx) return createTextContent(await extractWordText(bytes));
  throw new ProblemError(422, 'document_unreadable');
}

function toDataUrl({ mime, bytes }: DocumentFile): string {
  return `data:${mime};base64,${bytes.toString('base64')}`;
}

/** Returns one `data:` URL for each page of a PDF or an image. Throws a 413 or 422 problem. */
export async function renderPageImages(file: DocumentFile): Promise<string[]> {
  if (isImageType(file.mime)) return [toDataUrl(file)];
  if (file.mime !== MIME_TYPES.pdf) throw new ProblemError(422, 'document_unreadable');
  const pageCount = (await extractPageTexts(file.bytes)).length;
  checkPageCount(pageCount);
  const imageUrls: string[] = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    imageUrls.push(toDataUrl({ mime: MIME_TYPES.jpeg, bytes: await renderPageJpeg(file.bytes, pageNumber) }));
  }
  return imageUrls;
}

import { PDFDocument } from '@cantoo/pdf-lib';
import type { Formatter } from '../i18n/formatter';
import type { PrintSource } from '../services/native/printer';
import type { PrintFonts } from '../services/native/printFonts';
import { buildPageLabelsHtml, stampPageLabels } from './pageNumbers';
import { buildPageHtml, PAGE_MARGINS, type Letterhead, type PrintPage } from './printPage';

export interface PagePdf {
  bytes: Uint8Array;
  pageCount: number;
}

interface PrintContext {
  formatter: Formatter;
  letterhead: Letterhead;
  printFonts: PrintFonts;
  renderPdf: (source: PrintSource) => Promise<Uint8Array>;
}

/** Renders `page` on A4 in Amiri, with the letterhead on its first page and a number on each. */
export async function createPagePdf(
  { formatter, letterhead, printFonts, renderPdf }: PrintContext,
  page: PrintPage,
): Promise<PagePdf> {
  const { isLandscape = false } = page;
  const [regular, bold] = await Promise.all([
    printFonts.readFont('Amiri-Regular'),
    printFonts.readFont('Amiri-Bold'),
  ]);
  const pdf = await PDFDocument.load(
    await renderPdf({
      html: buildPageHtml(page, letterhead, { regular, bold }),
      margins: PAGE_MARGINS,
      isLandscape,
    }),
  );
  const pageCount = pdf.getPageCount();
  const labels = pdf
    .getPageIndices()
    .map((index) => formatter.t('templates.pageLabel', { pageNumber: index + 1, pageCount }));
  await stampPageLabels(
    pdf,
    await renderPdf({ html: buildPageLabelsHtml(labels, regular, isLandscape), isLandscape }),
  );
  return { bytes: await pdf.save(), pageCount };
}

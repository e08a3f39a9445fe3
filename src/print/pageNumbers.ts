// CSS cannot number pages on every phone: `@page` margin boxes need Android WebView 131, iOS prints through
// UIPrintPageRenderer, and expo-print runs no script on Android. So the labels are printed as a second PDF,
// one label a page, and each is drawn into the bottom margin of the page with the same index.
import { PDFDocument } from '@cantoo/pdf-lib';
import { html } from '@dosseh/domain';
import { buildFontFace, buildHtmlDocument } from './htmlDocument';

/** In points. The band is higher than a label, because each web view scales a page a little differently. */
const LABEL_BAND_HEIGHT = 32;
const LABEL_BAND_BOTTOM = 18;

export function buildPageLabelsHtml(
  labels: readonly string[],
  base64Font: string,
  isLandscape: boolean,
): string {
  const style = html`<style>
    @page {
      margin: 0;
    }
    div {
      font-size: 11pt;
      line-height: 22pt;
      text-align: center;
    }
    div + div {
      page-break-before: always;
    }
  </style>`;
  return buildHtmlDocument(
    html`${buildFontFace(base64Font, 'normal')}${style}`,
    html`${labels.map((label) => html`<div>${label}</div>`)}`,
    isLandscape,
  );
}

/** `labelPdfBytes` is the print of `buildPageLabelsHtml`, on paper of the same size as `pdf`. */
export async function stampPageLabels(pdf: PDFDocument, labelPdfBytes: Uint8Array): Promise<void> {
  const labelPages = (await PDFDocument.load(labelPdfBytes)).getPages();
  const labels = await pdf.embedPages(
    labelPages,
    labelPages.map((page) => {
      const { width, height } = page.getSize();
      return { left: 0, right: width, top: height, bottom: height - LABEL_BAND_HEIGHT };
    }),
  );
  pdf.getPages().forEach((page, index) => {
    const label = labels[index];
    if (label === undefined) throw new Error(`labelPdfBytes has no page at index ${index}`);
    page.drawPage(label, { x: 0, y: LABEL_BAND_BOTTOM });
  });
}

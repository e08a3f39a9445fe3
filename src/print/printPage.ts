import { html, type Html } from '@dosseh/domain';
import { buildFontFace, buildHtmlDocument } from './htmlDocument';

export interface PrintPage {
  /** The PDF's title. It is not printed, so `body` starts with its own `h1`. */
  title: string;
  /** `h1` to `h3`, `p` and `table` are styled, and so are the classes `centered`, `muted` and `signatures`. */
  body: Html;
  isLandscape?: boolean;
}

export interface Letterhead {
  officeName: string;
  details: string;
}

/** TrueType files in base64. */
export interface InlineFonts {
  regular: string;
  bold: string;
}

/** In points. The page number is drawn inside the bottom margin. */
export const PAGE_MARGINS = { top: 42, right: 50, bottom: 58, left: 50 };

const { top, right, bottom, left } = PAGE_MARGINS;

// iOS takes its margins as a print option. Only iOS knows `-webkit-touch-callout`, so they never apply twice.
const PAGE_STYLE = html`<style>
  @supports not (-webkit-touch-callout: none) {
    @page {
      margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
    }
  }
  body {
    font-size: 14pt;
    line-height: 1.85;
    overflow-wrap: break-word;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 16pt;
    margin-bottom: 8pt;
    border-bottom: 3pt double;
  }
  header strong {
    flex-shrink: 0;
    max-width: 60%;
    font-size: 16pt;
  }
  h1,
  h2,
  h3 {
    margin: 6pt 0 2pt;
    font-size: 15pt;
    page-break-after: avoid;
  }
  h1 {
    font-size: 19pt;
  }
  h1,
  h2,
  .centered {
    text-align: center;
  }
  p {
    margin: 0 0 4pt;
    text-align: justify;
  }
  table {
    width: calc(100% - 1pt);
    margin: 6pt auto;
    border-collapse: collapse;
    font-size: 12pt;
  }
  tr {
    page-break-inside: avoid;
  }
  th,
  td {
    height: 22pt;
    padding: 2pt 5pt;
    border: 0.75pt solid #444;
    text-align: start;
  }
  th {
    background: #eee;
    -webkit-print-color-adjust: exact;
  }
  .muted {
    color: #444;
    font-size: 11pt;
  }
  .signatures {
    display: flex;
    justify-content: flex-end;
    margin: 10pt 0 18pt;
    page-break-before: avoid;
    page-break-inside: avoid;
  }
  .signatures > * {
    flex: 0 1 50%;
    text-align: center;
  }
  .writing-line {
    height: 20pt;
    margin-bottom: 4pt;
    border-bottom: 1.5pt dotted;
  }
  .page-break {
    page-break-after: always;
  }
</style>`;

export function buildPageHtml(
  { title, body, isLandscape = false }: PrintPage,
  letterhead: Letterhead,
  fonts: InlineFonts,
): string {
  return buildHtmlDocument(
    html`<title>${title}</title
      >${[buildFontFace(fonts.regular, 'normal'), buildFontFace(fonts.bold, 'bold'), PAGE_STYLE]}`,
    html`<header>
        <strong>${letterhead.officeName}</strong><span class="muted">${letterhead.details}</span>
      </header>
      ${body}`,
    isLandscape,
  );
}

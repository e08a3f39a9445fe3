import {
  DOTTED_LINE,
  html,
  parseMarkup,
  type Block,
  type Html,
  type Span,
  type ValueLookup,
} from '@dosseh/domain';
import type { PrintPage } from './printPage';

const WRITING_LINE = html`<div class="writing-line"></div>`;
const WRITING_LINES = html`${[WRITING_LINE, WRITING_LINE, WRITING_LINE]}`;

function isMissingParagraph(spans: readonly Span[], getValue: ValueLookup): boolean {
  return spans.every(({ text, isPlaceholder }) => isPlaceholder && getValue(text) === undefined);
}

function renderSpan({ text, isBold, isPlaceholder }: Span, getValue: ValueLookup): Html {
  const lines = (isPlaceholder ? (getValue(text) ?? DOTTED_LINE) : text).split('\n');
  const content = lines.map((line, index) => [index > 0 && html`<br />`, line]);
  return isBold ? html`<strong>${content}</strong>` : html`${content}`;
}

function renderBlock(block: Block, getValue: ValueLookup): Html {
  const renderSpans = (spans: readonly Span[]): Html[] => spans.map((span) => renderSpan(span, getValue));
  switch (block.kind) {
    case 'title':
      return html`<h1>${renderSpans(block.spans)}</h1>`;
    case 'heading':
      return html`<h2>${renderSpans(block.spans)}</h2>`;
    case 'subheading':
      return html`<h3>${renderSpans(block.spans)}</h3>`;
    case 'paragraph':
      return isMissingParagraph(block.spans, getValue)
        ? WRITING_LINES
        : html`<p>${renderSpans(block.spans)}</p>`;
    case 'pageBreak':
      return html`<div class="page-break"></div>`;
    case 'signatures':
      return html`<div class="signatures">
        ${block.cells.map((cell) => html`<div>${renderSpans(cell)}</div>`)}
      </div>`;
    case 'table': {
      const [headerCells = [], ...rows] = block.rows;
      return html`<table>
        <thead>
          <tr>
            ${headerCells.map((cell) => html`<th>${renderSpans(cell)}</th>`)}
          </tr>
        </thead>
        ${rows.map(
          (cells) =>
            html`<tr>
              ${cells.map((cell) => html`<td>${renderSpans(cell)}</td>`)}
            </tr>`,
        )}
      </table>`;
    }
  }
}

/** Values are inserted after parsing, so none is read as markup. A missing value prints as a dotted line. */
export function buildFormPage(title: string, markup: string, getValue: ValueLookup): PrintPage {
  return { title, body: html`${parseMarkup(markup).map((block) => renderBlock(block, getValue))}` };
}

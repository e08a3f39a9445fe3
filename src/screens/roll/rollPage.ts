import { html, type Html } from '@dosseh/domain';
import type { Formatter } from '../../i18n/formatter';
import type { PrintPage } from '../../print/printPage';
import type { RollColumn, RollRow } from './rollRows';

// The result is written by hand in court, so its column is wide.
const COLUMNS: { name: RollColumn; widthPercent: number }[] = [
  { name: 'rollNumber', widthPercent: 5 },
  { name: 'citation', widthPercent: 13 },
  { name: 'client', widthPercent: 22 },
  { name: 'opponents', widthPercent: 14 },
  { name: 'previousHearing', widthPercent: 14 },
  { name: 'requiredAction', widthPercent: 13 },
  { name: 'result', widthPercent: 19 },
];

function buildRow({ heading, cells, powers }: RollRow): Html {
  const headingRow =
    heading !== null &&
    html`<tr style="page-break-after: avoid">
      <th colspan="${COLUMNS.length}">${heading}</th>
    </tr>`;
  const powerNote = html`<div class="muted">${powers}</div>`;
  return html`${headingRow}
    <tr>
      ${COLUMNS.map(({ name }) => html`<td>${cells[name]}${name === 'client' && powerNote}</td>`)}
    </tr>`;
}

export function buildRollPage({ t }: Formatter, title: string, rows: readonly RollRow[]): PrintPage {
  const headers = COLUMNS.map(
    ({ name, widthPercent }) => html`<th style="width: ${widthPercent}%">${t(`roll.columns.${name}`)}</th>`,
  );
  return {
    title,
    isLandscape: true,
    body: html`<h1>${title}</h1>
      <table style="table-layout: fixed">
        <thead>
          <tr>
            ${headers}
          </tr>
        </thead>
        <tbody>
          ${rows.map(buildRow)}
        </tbody>
      </table>`,
  };
}

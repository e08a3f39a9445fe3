import { html, type CalendarDate, type Case, type Client, type FeeSummary, type Html } from '@dosseh/domain';
import { describeAmountInWords, formatAmount } from '../../i18n/amounts';
import { joinValues, type Formatter } from '../../i18n/formatter';
import { describeCase } from '../../i18n/recordDescriptions';
import type { PrintPage } from '../../print/printPage';
import type { RecordCache } from '../../services/records/recordCache';
import {
  getCaseFeeSummary,
  getClientFeeSummary,
  listCasesWithFees,
  listFeeEntries,
} from '../../stores/selectors/feeSelectors';
import { compareText } from '../../utils/collections';

const TOTAL_NAMES = ['agreed', 'paid', 'remaining', 'overpaid', 'expenses'] as const;

function buildTable(headings: readonly string[], rows: readonly (readonly string[])[]): Html {
  return html`<table style="table-layout: fixed">
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function buildTotalsTable(formatter: Formatter, summary: FeeSummary): Html {
  const names = TOTAL_NAMES.filter((name) => name !== 'overpaid' || summary.overpaid > 0);
  return buildTable(
    names.map((name) => formatter.t(`fees.totals.${name}`)),
    [names.map((name) => formatAmount(formatter, summary[name]))],
  );
}

function buildCaseSection(formatter: Formatter, records: RecordCache, courtCase: Case): Html {
  const { t, formatDate } = formatter;
  const rows = [
    ...listFeeEntries(records, 'payments', courtCase.id),
    ...listFeeEntries(records, 'expenses', courtCase.id),
  ]
    .sort((first, second) => compareText(first.date, second.date))
    .map((entry) => {
      const date = formatDate(entry.date);
      const amount = formatAmount(formatter, entry.amount);
      return 'method' in entry
        ? [date, joinValues(t('resourceLabels.payments'), entry.method), amount, '']
        : [date, entry.label || t('resourceLabels.expenses'), '', amount];
    });
  const headings = [
    t('fieldLabels.date'),
    t('fieldLabels.label'),
    t('fees.totals.paid'),
    t('fees.totals.expenses'),
  ];
  const hasFee = records.getRecord('fees', courtCase.id) !== undefined;

  return html`<section style="page-break-inside: avoid">
    <h3>${joinValues(describeCase(formatter, courtCase), courtCase.court)}</h3>
    ${!hasFee && html`<p class="muted">${t('fees.statement.noAgreedAmount')}</p>`}
    ${rows.length > 0 && buildTable(headings, rows)}
    ${buildTotalsTable(formatter, getCaseFeeSummary(records, courtCase.id))}
  </section>`;
}

export function buildStatementPage(
  formatter: Formatter,
  records: RecordCache,
  client: Client,
  today: CalendarDate,
): PrintPage {
  const { t, formatDate } = formatter;
  const date = formatDate(today);
  const cases = listCasesWithFees(records, client.id);
  const total = getClientFeeSummary(records, client.id);
  const balance = t('fees.statement.balance', {
    amount: formatAmount(formatter, total.remaining),
    words: describeAmountInWords(formatter, total.remaining),
  });

  return {
    title: t('fees.statement.documentTitle', { date }),
    body: html`<h1>${t('fees.statement.title')}</h1>
      <p>${t('fees.statement.introduction', { name: client.name, date })}</p>
      ${cases.map((courtCase) => buildCaseSection(formatter, records, courtCase))}
      ${
        cases.length > 1 &&
        html`<h3>${t('fees.statement.total')}</h3>
          ${buildTotalsTable(formatter, total)}`
      }
      ${total.remaining > 0 && html`<p><strong>${balance}</strong></p>`}
      <p class="muted">${t('fees.statement.note')}</p>`,
  };
}

import {
  calculateFeeSummary,
  formatReceiptNumber,
  html,
  type Case,
  type Html,
  type HtmlValue,
  type Payment,
} from '@dosseh/domain';
import { describeAmountInWords, formatAmount } from '../../i18n/amounts';
import { joinValues, type Formatter } from '../../i18n/formatter';
import { describeCase, describeCourt } from '../../i18n/recordDescriptions';
import type { PrintPage } from '../../print/printPage';
import type { RecordCache } from '../../services/records/recordCache';

interface Receipt {
  courtCase: Case;
  payment: Payment;
  receiverName: string | undefined;
}

/** Omits later payments, so that a reprint shows the same balance. Undefined without an agreed amount. */
function calculateRemainingOnDate(records: RecordCache, { caseId, date }: Payment): number | undefined {
  const fee = records.getRecord('fees', caseId);
  const payments = records
    .listChildren('payments', 'caseId', caseId)
    .filter((payment) => payment.date <= date);
  return fee && calculateFeeSummary(fee.agreed, payments, []).remaining;
}

function buildRow(label: string, value: HtmlValue): Html {
  return html`<tr>
    <th style="width: 24%">${label}</th>
    <td>${value}</td>
  </tr>`;
}

export function buildReceiptPage(
  formatter: Formatter,
  records: RecordCache,
  { courtCase, payment, receiverName }: Receipt,
): PrintPage {
  const { t, formatDate } = formatter;
  const date = formatDate(payment.date);
  const caseText = joinValues(describeCase(formatter, courtCase), describeCourt(formatter, courtCase));
  const remaining = calculateRemainingOnDate(records, payment);
  const rows = [
    buildRow(t('fees.receipt.number'), html`<bdi dir="ltr">${formatReceiptNumber(payment.id)}</bdi>`),
    buildRow(t('fieldLabels.date'), date),
    buildRow(t('fees.receipt.payer'), records.getRecord('clients', courtCase.clientId)?.name),
    buildRow(
      t('fees.receipt.amount'),
      html`<strong>${formatAmount(formatter, payment.amount)}</strong
        ><br />${describeAmountInWords(formatter, payment.amount)}`,
    ),
    buildRow(t('fees.receipt.purpose'), t('fees.receipt.purposeText', { courtCase: caseText })),
    payment.method !== '' && buildRow(t('fieldLabels.method'), payment.method),
    remaining !== undefined && buildRow(t('fees.receipt.balance'), formatAmount(formatter, remaining)),
  ];

  return {
    title: t('fees.receipt.documentTitle', { date }),
    body: html`<h1>${t('fees.receipt.title')}</h1>
      <table>
        ${rows}
      </table>
      <div class="signatures">
        <div>
          <strong>${t('fees.receipt.receiver')}</strong
          ><br />${receiverName}<br />${t('fees.receipt.signature')}
        </div>
      </div>`,
  };
}

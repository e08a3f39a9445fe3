import { formatReceiptNumber, parseNewFields } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFormatter } from '../../i18n/formatter';
import { RecordCache } from '../../services/records/recordCache';
import { buildReceiptPage } from './receiptPage';
import { buildStatementPage } from './statementPage';

const formatter = createFormatter('western');
let records;
let client;
let courtCase;

function addRecord(resource, fields, id = randomUUID()) {
  const record = { ...parseNewFields(resource, fields), id, createdAt: 0, deletedAt: null };
  records.setRecord(resource, id, record);
  return record;
}

function addCase(clientId, agreed?) {
  const record = addRecord('cases', { clientId, court: 'محكمة حلوان الابتدائية', level: 'primary' });
  if (agreed !== undefined) addRecord('fees', { caseId: record.id, agreed }, record.id);
  return record;
}

function addPayment(amount, fields = {}) {
  return addRecord('payments', { caseId: courtCase.id, date: '2027-01-10', amount, ...fields });
}

const renderReceipt = (payment) =>
  buildReceiptPage(formatter, records, { courtCase, payment, receiverName: 'منى الشريف' }).body.markup;
const renderStatement = () => buildStatementPage(formatter, records, client, '2027-03-01').body.markup;

beforeEach(() => {
  records = new RecordCache();
  client = addRecord('clients', { name: 'أحمد <b>$& {{date}}' });
  courtCase = addCase(client.id, 10_000);
});

describe('a receipt', () => {
  it('states its number, the amount in digits and in words, and the receiver', () => {
    const payment = addPayment(2500);
    const expectedTexts = [
      formatReceiptNumber(payment.id),
      '2,500',
      'فقط ألفان وخمسمائة جنيه لا غير',
      'منى الشريف',
    ];
    for (const text of expectedTexts) expect(renderReceipt(payment)).toContain(text);
  });

  it('excludes later payments from its balance', () => {
    addPayment(1000, { date: '2027-01-01' });
    addPayment(4000, { date: '2027-02-01' });
    expect(renderReceipt(addPayment(2500))).toContain('6,500');
  });

  it('states no balance before an amount is agreed', () => {
    courtCase = addCase(client.id);
    expect(renderReceipt(addPayment(2500))).not.toContain('المتبقي');
  });
});

describe('a statement', () => {
  it("does not subtract one case's overpayment from the balance", () => {
    addCase(client.id, 3000);
    addPayment(10_500);
    expect(renderStatement()).toContain('فقط ثلاثة آلاف جنيه لا غير');
    expect(renderStatement()).toContain('مدفوع بالزيادة');
  });

  it('lists payments and expenses by date', () => {
    addPayment(100, { date: '2027-02-01', method: 'شيك' });
    addPayment(200, { date: '2027-01-01', method: 'إنستاباي' });
    addRecord('expenses', { caseId: courtCase.id, date: '2027-01-15', amount: 50, label: 'انتقالات' });
    expect(renderStatement()).toMatch(/إنستاباي.*انتقالات.*شيك/s);
  });

  it("omits another client's cases", () => {
    addCase(addRecord('clients', { name: 'هدى سمير' }).id, 7777);
    expect(renderStatement()).not.toContain('7,777');
  });
});

it("prints the client's name as text on both pages", () => {
  for (const markup of [renderReceipt(addPayment(1)), renderStatement()]) {
    expect(markup).toContain('أحمد &#60;b&#62;$&#38; {{date}}');
  }
});

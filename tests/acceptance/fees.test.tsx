import { fromCairoTime } from '@dosseh/domain';
import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../support/TestPhone';

const { readPdfPages } = requireInNode('./tests/support/documents');
const CASE_DETAIL = ['القضايا', '١٢٤٥ لسنة ٢٠٢٦ مدني كلي'];
const server = setUpServer('mysql');
let owner;
let caseId;

beforeEach(async () => {
  server.clock.setTime(fromCairoTime('2027-01-14', '08:00'));
  owner = await server.createOwner();
  caseId = (await owner.createCase()).id;
});

async function createFeeWithPayment() {
  await owner.createRecord('fees', { caseId, agreed: 10_000 }, caseId);
  await owner.createRecord('payments', { caseId, date: '2026-12-10', amount: 2500, method: 'إنستاباي' });
}

async function openFeesTab(member = owner) {
  const phone = await TestPhone.startAs(member);
  await phone.tapControls(...CASE_DETAIL, 'الأتعاب');
  return phone;
}

async function saveAmount(phone, buttonName, text, fieldLabel = 'المبلغ') {
  await phone.tapControls(buttonName);
  await phone.typeText(fieldLabel, text);
  await phone.tapControls('حفظ');
  await phone.waitForRemoval('حفظ');
}

function findTotal(phone, label, amount) {
  return phone.screen.findByLabelText(`${label} ${amount} ج.م`);
}

function waitForServerRecords(resource, expected) {
  return waitFor(async () => expect(await owner.listRecords(resource)).toMatchObject(expected));
}

test('check 3: payments of 3,000 and 2,000 against 10,000 leave 5,000, and earnings are 5,000', async () => {
  const phone = await openFeesTab();

  await saveAmount(phone, 'تحديد الأتعاب', '10,000', 'الأتعاب المتفق عليها');
  await saveAmount(phone, 'إضافة دفعة', '3000');
  await saveAmount(phone, 'إضافة دفعة', '٢٠٠٠');
  expect(await findTotal(phone, 'المتبقي', '٥٬٠٠٠')).toBeOnTheScreen();

  await phone.tapControls('رجوع', 'الرئيسية');
  await phone.findText('أتعاب المكتب');
  expect(await findTotal(phone, 'المدفوع', '٥٬٠٠٠')).toBeOnTheScreen();
});

test('check 11: a secretary without canSeeFees has no Fees tab and no earnings card', async () => {
  await createFeeWithPayment();
  const phone = await TestPhone.startAs(await server.addMember(owner, 'secretary', { canSeeFees: false }));
  await phone.findText('جلسات اليوم');
  expect(phone.queryText(/أتعاب/)).toBeNull();

  await phone.tapControls(...CASE_DETAIL);
  await phone.findControl('الجلسات');
  expect(phone.queryText(/أتعاب/)).toBeNull();
});

test('two payments entered offline on two phones both count', async () => {
  await owner.createRecord('fees', { caseId, agreed: 10_000 }, caseId);
  const phones = [
    await openFeesTab(),
    await openFeesTab(await server.addMember(owner, 'secretary', { canSeeFees: true })),
  ];

  for (const phone of phones) {
    phone.setConnected(false);
    await saveAmount(phone, 'إضافة دفعة', '٢٬٥٠٠٫٥٠');
  }
  for (const phone of phones) phone.setConnected(true);

  for (const phone of phones) expect(await findTotal(phone, 'المتبقي', '٤٬٩٩٩')).toBeOnTheScreen();
});

test('an invalid amount shows its error under the field and is not saved', async () => {
  const phone = await openFeesTab();
  await phone.tapControls('إضافة مصروف', 'البيان', 'أمانة خبير');

  await phone.typeText('المبلغ', '-50');
  await phone.tapControls('حفظ');
  expect(await phone.findText('المبلغ لا يمكن أن يكون سالبًا.')).toBeOnTheScreen();
  await phone.typeText('المبلغ', '50.125');
  expect(await phone.findText('اكتب رقمين على الأكثر بعد العلامة العشرية.')).toBeOnTheScreen();

  await phone.typeText('المبلغ', '50.25');
  await phone.tapControls('حفظ');
  await waitForServerRecords('expenses', [{ amount: 50.25, label: 'أمانة خبير', date: '2027-01-14' }]);
});

test('an edit that overpays warns and is saved', async () => {
  await createFeeWithPayment();
  const phone = await openFeesTab();

  await phone.tapControls('إنستاباي', 'تعديل الدفعة');
  await phone.typeText('المبلغ', '10500');
  expect(await phone.findText(/يزيد على المتفق عليه بمبلغ ٥٠٠/)).toBeOnTheScreen();
  await phone.tapControls('حفظ');

  expect(await findTotal(phone, 'المتبقي', '٠')).toBeOnTheScreen();
});

test('an agreed amount can be entered again after its deletion', async () => {
  await createFeeWithPayment();
  const phone = await openFeesTab();

  await phone.tapControls('تعديل المتفق عليه', 'حذف المبلغ المتفق عليه');
  await saveAmount(phone, 'تحديد الأتعاب', '8000', 'الأتعاب المتفق عليها');

  await waitForServerRecords('fees', [{ id: caseId, agreed: 8000 }]);
});

test('the switch shares the fees with the client', async () => {
  await (await openFeesTab()).tapControls('إظهار الأتعاب للموكل');
  await waitForServerRecords('cases', [{ feesShared: true }]);
});

test('a receipt saved offline is uploaded under the case with containsFees', async () => {
  await createFeeWithPayment();
  const phone = await openFeesTab();

  phone.setConnected(false);
  await phone.tapControls('إنستاباي', 'حفظ الإيصال في المستندات');
  await phone.waitForRemoval('حفظ الإيصال في المستندات');
  phone.setConnected(true);

  await waitForServerRecords('documents', [
    { caseId, containsFees: true, sharedWithClient: false, pages: 1 },
  ]);
});

test.each([
  ['printed', 'طباعة الإيصال', ({ printer }) => printer.printedFiles],
  ['shared', 'إرسال الإيصال', ({ fileSharing }) => fileSharing.sharedFiles],
])('a receipt is %s offline as a PDF with the payer and the method', async (_verb, buttonName, listFiles) => {
  await createFeeWithPayment();
  const phone = await openFeesTab();

  phone.setConnected(false);
  await phone.tapControls('إنستاباي', buttonName);

  await waitFor(() => expect(listFiles(phone.services)).toHaveLength(1), { timeout: 60_000 });
  const [page] = readPdfPages(listFiles(phone.services)[0].bytes);
  expect(page).toContain('منصور');
  expect(page).toContain('إنستاباي');
});

test('a statement saved from the earnings report is denied to an unassigned lawyer', async () => {
  await createFeeWithPayment();
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls('التفاصيل');
  await phone.findText('ديسمبر ٢٠٢٦');
  await phone.tapControls(
    'المتبقي على الموكلين',
    'أحمد عبد الله منصور',
    'كشف حساب',
    'حفظ الكشف في المستندات',
  );
  await waitForServerRecords('documents', [{ caseId: null, containsFees: true }]);

  const lawyer = await server.addMember(owner, 'lawyer', { canSeeFees: true });
  expect(await lawyer.listRecords('documents')).toHaveLength(0);
});

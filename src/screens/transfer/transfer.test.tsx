import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';

const server = setUpServer('memory');
let owner;

beforeEach(async () => {
  owner = await server.createOwner();
});

async function openTransfer() {
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls('المزيد', 'استيراد وتصدير');
  return phone;
}

async function pickFile(content) {
  const phone = await openTransfer();
  phone.services.pickers.queueFiles([{ name: 'قضايا.csv', bytes: Buffer.from(content) }]);
  await phone.tapControls('استيراد من ملف');
  return phone;
}

test('the owner maps an unknown column, previews, imports, and finds the client on the phone', async () => {
  const phone = await pickFile(
    'صاحب الشأن,المحكمة,رقم الدعوى,الجلسة\nهدى سمير,أسرة المعادي,318/2026,2/5/2037',
  );
  await phone.tapControls('صاحب الشأن', 'اسم الموكل', 'معاينة');
  await phone.findText(/جلسة السبت ٢ مايو ٢٠٣٧/);
  await phone.tapControls('استيراد');
  await phone.findText('تم الاستيراد');
  await phone.tapControls('إغلاق الصفحة', 'رجوع', 'الموكلون');

  expect(await phone.findText('هدى سمير')).toBeOnTheScreen();
  expect(phone.services.temporaryFiles.filesByUri.size).toBe(0);
});

test('a damaged ID is shown with its row, column and cause, and blocks the import', async () => {
  const phone = await pickFile('الموكل,البطاقة\nهدى سمير,2.9E+13');
  await phone.tapControls('معاينة');
  await phone.findText('الصف ٢، البطاقة');

  expect(phone.queryText(/اختصر Excel الرقم/)).toBeOnTheScreen();
  expect(phone.queryText('استيراد')).toBeNull();
});

test('a file that is not UTF-8 is read once the owner picks Windows-1256', async () => {
  const phone = await pickFile(Buffer.from('c7e1e3e6dfe10ae5cfec', 'hex'));
  await phone.tapControls('القراءة بترميز Windows-1256');

  expect(await phone.findText('هدى')).toBeOnTheScreen();
});

test('an import that fails offline says so and succeeds on a second try', async () => {
  const phone = await pickFile('الموكل\nهدى سمير');
  await phone.tapControls('معاينة');
  phone.setConnected(false);
  await phone.tapControls('استيراد');
  await phone.findText(/يحتاج إلى اتصال.*لا تكرر أي سجل/);
  phone.setConnected(true);
  await phone.tapControls('استيراد');
  await phone.findText('تم الاستيراد');

  expect(await owner.listRecords('clients')).toHaveLength(1);
});

test('the owner undoes an import from the list', async () => {
  await requireInNode('./tests/support/imports').importFile(owner, 'الموكل\nهدى سمير');
  const phone = await openTransfer();
  await phone.tapControls('التراجع عن استيراد قضايا.csv');
  await phone.answerDialog('تراجع واحذف');
  await phone.findText('تم التراجع');

  expect(await owner.listRecords('clients')).toEqual([]);
});

test('an expired office can export but not import', async () => {
  await server.updateOffice(owner, { subscriptionUntil: '2020-01-01' });
  const phone = await openTransfer();
  await phone.tapControls('تصدير السجلات والمستندات');

  await waitFor(() =>
    expect(phone.services.fileSharing.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]),
  );
  expect(phone.queryText('استيراد من ملف')).toBeNull();
});

test('a lawyer has no entry for import and export', async () => {
  const phone = await TestPhone.startAs(await server.addMember(owner, 'lawyer'));
  await phone.tapControls('المزيد');
  await phone.findText('تسجيل الخروج');

  expect(phone.queryText('استيراد وتصدير')).toBeNull();
});

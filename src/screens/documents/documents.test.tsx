import { MAX_DOCUMENT_BYTES, MIME_TYPES } from '@dosseh/domain';
import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';

const { createPdfBytes, createPhoto, listPdfImages, uploadDocument } =
  requireInNode('./tests/support/documents');
const server = setUpServer('memory');
let owner;
let filing;

beforeEach(async () => {
  owner = await server.createOwner();
  const { id: caseId, clientId } = await owner.createCase();
  filing = { clientId, caseId };
});

const createPdfFile = (name, byteCount?) => ({
  name,
  mimeType: MIME_TYPES.pdf,
  bytes: createPdfBytes('', byteCount),
});
const waitForDocuments = (expected) =>
  waitFor(async () => expect(await owner.listRecords('documents')).toMatchObject(expected));

async function openDocumentsTab() {
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls('القضايا', '١٢٤٥ لسنة ٢٠٢٦ مدني كلي', 'المستندات');
  return phone;
}

test('a file past the size limit is refused when picked, and the others are uploaded', async () => {
  const phone = await openDocumentsTab();
  phone.services.pickers.queueFiles([
    createPdfFile('تقرير.pdf', MAX_DOCUMENT_BYTES + 1),
    createPdfFile('عقد.pdf'),
  ]);
  await phone.tapControls('إضافة مستند', 'اختيار ملف');
  expect(await phone.findText(/«تقرير».*٥٠ ميجابايت/)).toBeOnTheScreen();
  await waitForDocuments([{ title: 'عقد', sharedWithClient: false, ...filing }]);
});

test('without the camera permission, the screen explains and files a picked file under the client', async () => {
  const phone = await TestPhone.startAs(owner);
  phone.services.camera.isPermissionGranted = false;
  phone.services.pickers.queueFiles([createPdfFile('توكيل.pdf')]);
  await phone.tapControls('الموكلون', 'أحمد عبد الله منصور', 'إضافة مستند', 'التصوير بالكاميرا');
  await phone.findText('الكاميرا غير مسموح بها');
  await phone.tapControls('اختيار ملف');
  expect(await phone.findText('توكيل')).toBeOnTheScreen();
  await waitForDocuments([{ clientId: filing.clientId, caseId: null }]);
});

test('unsaved pages and their title are offered on Home after a restart', async () => {
  const phone = await openDocumentsTab();
  phone.services.pickers.queueFiles(
    [301, 302].map((width) => ({ name: 'photo.jpeg', bytes: createPhoto(width) })),
  );
  await phone.tapControls('إضافة مستند', 'اختيار صور');
  await phone.findControl('حفظ صفحتين في ملف واحد');
  await phone.typeText('اسم المستند', 'محضر');
  const changedPaths = [];
  phone.services.fileStore.onChange = (path) => changedPaths.push(path);
  await phone.tapControls('رجوع');
  await waitFor(() => expect(changedPaths.join()).toContain('captureDrafts'));

  phone.startApp();
  await phone.findText('الرئيسية');
  await phone.tapControls(/^تصوير لم يُحفظ: صفحتان/);
  expect(await phone.screen.findByDisplayValue('محضر')).toBeOnTheScreen();
});

test('a PDF is shown from a file that is deleted when the viewer closes', async () => {
  await uploadDocument(owner, filing);
  const phone = await openDocumentsTab();
  const { temporaryFiles } = phone.services;
  await phone.tapControls('صحيفة الدعوى');
  const { id: uri } = (await phone.screen.findByTestId('pdfView')).props;
  expect([...temporaryFiles.getFile(uri).bytes]).toEqual([...createPdfBytes()]);
  await phone.tapControls('رجوع');
  await waitFor(() => expect(temporaryFiles.filesByUri.size).toBe(0));
});

test('an image prints as a PDF, and is sent under its title', async () => {
  await uploadDocument(owner, { ...filing, title: 'إيصال 12/2026' }, createPhoto(301));
  const phone = await openDocumentsTab();
  const { printer, fileSharing } = phone.services;
  await phone.tapControls('إيصال 12/2026', 'إرسال', 'طباعة');
  await waitFor(() => expect(printer.printedFiles).toHaveLength(1));
  expect(listPdfImages(printer.printedFiles[0].bytes)).toEqual([{ page: 1, width: 301 }]);
  expect(fileSharing.sharedFiles).toMatchObject([{ name: 'إيصال 12-2026.jpeg', mimeType: MIME_TYPES.jpeg }]);
});

test('a document that is not on the phone needs a connection, and opens on retry', async () => {
  await uploadDocument(owner, filing);
  const phone = await openDocumentsTab();
  phone.setConnected(false);
  await phone.tapControls('صحيفة الدعوى');
  await phone.findText(/^يحتاج إلى اتصال/);
  phone.setConnected(true);
  await phone.tapControls('إعادة المحاولة');
  expect(await phone.screen.findByTestId('pdfView')).toBeOnTheScreen();
});

test('a document is renamed, shared and then deleted', async () => {
  await uploadDocument(owner, filing);
  const phone = await openDocumentsTab();
  await phone.tapControls('تعديل صحيفة الدعوى');
  await phone.typeText('اسم المستند', 'صحيفة الاستئناف');
  await phone.tapControls('مشاركة مع الموكل', 'حفظ');
  await waitForDocuments([{ title: 'صحيفة الاستئناف', sharedWithClient: true }]);
  await phone.waitForRemoval('تعديل المستند');
  await phone.tapControls('صحيفة الاستئناف', 'تعديل المستند', 'حذف المستند');
  expect(await phone.findText('لا مستندات بعد')).toBeOnTheScreen();
  await waitForDocuments([]);
});

test('logout warns of an unsent document, and erases the file that was shared from it', async () => {
  const phone = await openDocumentsTab();
  phone.setConnected(false);
  phone.services.pickers.queueFiles([createPdfFile('عقد.pdf')]);
  await phone.tapControls('إضافة مستند', 'اختيار ملف');
  await phone.waitForRemoval('التصوير بالكاميرا');
  await phone.tapControls('عقد', 'إرسال', 'رجوع', 'رجوع', 'المزيد', 'تسجيل الخروج');
  await phone.findText(/^مستند واحد لم يُرفع\./);
  await phone.answerDialog('خروج ومسح النسخة');
  await phone.findControl('الدخول بكلمة المرور');
  expect(phone.services.temporaryFiles.filesByUri.size).toBe(0);
});

test('an expired subscription leaves no control that changes a document', async () => {
  await uploadDocument(owner, filing);
  await server.updateOffice(owner, { subscriptionUntil: '2020-01-01' });
  const phone = await openDocumentsTab();
  await phone.findText('صحيفة الدعوى');
  expect(phone.queryText('إضافة مستند')).toBeNull();
  expect(phone.screen.queryByLabelText('تعديل صحيفة الدعوى')).toBeNull();
});

import { fromCairoTime, toArabicDigits, toLocalMobile } from '@dosseh/domain';
import { setUpServer, TestPhone } from '../support/TestPhone';

const { uploadDocument } = requireInNode('./tests/support/documents');
const server = setUpServer('mysql');

test('check 7: a client signs in with the issued code and sees only their own and shared data', async () => {
  server.clock.setTime(fromCairoTime('2027-01-14', '08:00'));
  const owner = await server.createOwner();
  const { id: clientId, mobile } = await owner.createRecord('clients', {
    name: 'هدى سمير',
    mobile: '01000000123',
  });
  const { id: caseId } = await owner.createCase({ clientId });
  await owner.createCase({ caseNumber: '9876' });
  await owner.createRecord('hearings', {
    caseId,
    dateTime: fromCairoTime('2027-02-11', '09:00'),
    requiredAction: 'مطلوب داخلي',
  });
  await owner.createRecord('notes', { caseId, text: 'ملاحظة داخلية' });
  await uploadDocument(owner, { clientId, caseId, title: 'صحيفة الدعوى', sharedWithClient: true });
  await uploadDocument(owner, { clientId, caseId, title: 'مسودة داخلية' });

  const officePhone = await TestPhone.startAs(owner);
  await officePhone.tapControls('الموكلون', 'هدى سمير', 'بوابة الموكل', 'إصدار كود الدخول', 'نسخ');
  const phone = new TestPhone(server);
  phone.startApp();
  await phone.tapControls('أنا موكل');
  await phone.typeText('كود الدخول', officePhone.services.systemActions.calls.at(-1).text.toLowerCase());
  await phone.typeText('رقم الموبايل', toArabicDigits(toLocalMobile(mobile)));
  await phone.tapControls('دخول');

  expect(await phone.findText(/^الخميس ١١ فبراير، ٩:٠٠/)).toBeOnTheScreen();
  expect(phone.queryText(/داخلي|٩٨٧٦/)).toBeNull();
  await phone.tapControls('١٢٤٥ لسنة ٢٠٢٦ مدني كلي');
  await phone.findText('قادمة');
  expect(phone.queryText(/داخلي|الملاحظات|الأتعاب/)).toBeNull();
  await phone.tapControls('صحيفة الدعوى');
  expect(await phone.screen.findByTestId('pdfView')).toBeOnTheScreen();
});

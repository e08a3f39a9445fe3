import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../support/TestPhone';

const { uploadDocument } = requireInNode('./tests/support/documents');
const { renderPdf } = requireInNode('./dev/renderPdf');
const { LanguageModelError } = requireInNode('./server/src/gateways/languageModelGateway');
const CASE_TITLE = '١٢٤٥ لسنة ٢٠٢٦ مدني كلي';
const DRAFT_BANNER = 'مسودة — تلزم المراجعة';
const NEEDS_CONNECTION = /^يحتاج إلى اتصال/;
const server = setUpServer('mysql');

beforeEach(() => {
  server.languageModel.requests.length = 0;
});

async function openSummary(member) {
  const phone = await TestPhone.startAs(member);
  await phone.tapControls('المزيد', 'المساعد الذكي', 'تلخيص');
  return phone;
}

test('check 10: a summary needs a connection, and then shows the draft banner', async () => {
  const phone = await openSummary(await server.createOwner());
  await phone.typeText('المطلوب', 'لخّص الوقائع');

  phone.setConnected(false);
  await phone.tapControls('بدء التلخيص');
  expect(await phone.findText(NEEDS_CONNECTION)).toBeOnTheScreen();

  phone.setConnected(true);
  await phone.tapControls('بدء التلخيص');
  expect(await phone.findText(DRAFT_BANNER)).toBeOnTheScreen();
  expect(phone.queryText(/ليس استشارة قانونية/)).toBeOnTheScreen();
  expect(server.languageModel.requests).toMatchObject([{ text: 'لخّص الوقائع', imageUrls: [] }]);
});

test('a 5xx keeps the prompt, and a cut-off reply is marked incomplete', async () => {
  const phone = await openSummary(await server.createOwner());
  server.languageModel.queuedOutcomes.push(new LanguageModelError('unavailable', '500'), {
    text: 'أول الملخص',
    isComplete: false,
  });
  await phone.typeText('المطلوب', 'لخّص الوقائع');

  await phone.tapControls('بدء التلخيص');
  await phone.findText(NEEDS_CONNECTION);
  expect(phone.screen.getByLabelText('المطلوب')).toHaveDisplayValue('لخّص الوقائع');

  await phone.tapControls('بدء التلخيص');
  expect(await phone.findText(/^المسودة غير مكتملة/)).toBeOnTheScreen();
});

test('names and numbers are masked in the request and restored in the saved note', async () => {
  const owner = await server.createOwner();
  const { id: caseId } = await owner.createCase();
  await owner.createRecord('litigants', { caseId, name: 'طارق حسن', capacity: 'defendant' });
  await owner.createRecord('notes', { caseId, text: 'خطة الدفاع' });
  const phone = await openSummary(owner);

  await phone.tapControls('إضافة قضية', CASE_TITLE, 'إضافة نص');
  await phone.typeText('النص المرفق', 'اتصل طارق من ٠١٠٠٠٠٠٠١٢٣');
  await phone.tapControls('بدء التلخيص', 'حفظ كملاحظة', 'حفظ');

  const [{ text: sentText }] = server.languageModel.requests;
  expect(sentText).not.toMatch(/أحمد|منصور|طارق|٠١٢٣|خطة الدفاع/);
  await waitFor(async () => {
    const notes = await owner.listRecords('notes');
    expect(notes.map(({ text }) => text).join()).toMatch(/اتصل طارق من ٠١٠٠٠٠٠٠١٢٣.*أحمد عبد الله منصور/s);
  });
  await phone.tapControls('عرض النص');
  expect(await phone.findText(sentText)).toBeOnTheScreen();
});

test('page images are sent only after the user confirms', async () => {
  const owner = await server.createOwner();
  const { clientId } = await owner.createCase();
  await uploadDocument(owner, { clientId, title: 'محضر مصوَّر' }, await renderPdf('<p>1</p>'));
  const phone = await openSummary(owner);

  await phone.tapControls('إضافة مستند', 'محضر مصوَّر', 'بدء التلخيص');
  await phone.answerDialog('إلغاء');
  await phone.tapControls('بدء التلخيص');
  expect(server.languageModel.requests).toHaveLength(0);

  await phone.answerDialog('إرسال الصور');
  await phone.findText(DRAFT_BANNER);
  expect(server.languageModel.requests[0].imageUrls).toHaveLength(1);
});

test('a draft from notes and a fee document is saved only with their limits', async () => {
  const owner = await server.createOwner();
  const { id: caseId, clientId } = await owner.createCase();
  await owner.createRecord('notes', { caseId, text: 'خطة الدفاع' });
  await uploadDocument(
    owner,
    { clientId, caseId, title: 'عقد', containsFees: true },
    await renderPdf('<p>The fees are due in May.</p>'),
  );
  const phone = await openSummary(owner);

  await phone.tapControls(
    'إضافة قضية',
    CASE_TITLE,
    'الملاحظات الداخلية',
    'إضافة مستند',
    'عقد',
    'بدء التلخيص',
  );
  await phone.findText('The fees are due in May.');
  expect(phone.queryText('حفظ كملاحظة')).toBeNull();
  await phone.tapControls('حفظ كصيغة');
  await phone.typeText('اسم الصيغة', 'ملخص');
  await phone.tapControls('حفظ');

  await waitFor(async () =>
    expect(await owner.listRecords('templates')).toMatchObject([
      { caseId, containsFees: true, containsNotes: true },
    ]),
  );
});

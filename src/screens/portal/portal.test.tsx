import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';
import { writeSession } from '../../services/storage/storedSession';

const { uploadDocument } = requireInNode('./tests/support/documents');
const { postPortalSignIn, signInClient } = requireInNode('./tests/support/portalFixtures');
const server = setUpServer('memory');
let owner;
let client;

beforeEach(async () => {
  owner = await server.createOwner();
  client = await signInClient(owner);
});

async function startPortal() {
  const phone = new TestPhone(server);
  await writeSession(phone.services.secureStore, client.session);
  phone.startApp();
  await phone.findText('قضاياي');
  return phone;
}

async function sendMessage(phone, text) {
  await phone.typeText('اكتب رسالة', text);
  await phone.tapControls('إرسال');
}

test('a locked sign-in counts down', async () => {
  for (let index = 0; index < 5; index += 1) await postPortalSignIn(server, client.mobile, 'WRONG100');
  const phone = new TestPhone(server);
  phone.startApp();
  await phone.typeText('رقم الموبايل', client.mobile);
  await phone.tapControls('أنا موكل');
  await phone.typeText('كود الدخول', client.accessCode);
  await phone.tapControls('دخول');
  await phone.findText(/حاول بعد ١[٤٥]:/);

  phone.services.clock.advanceTime(10 * 60_000);
  expect(await phone.findText(/حاول بعد ٤:/)).toBeOnTheScreen();
});

test('a message typed offline reaches the inbox, and the client sees it read and answered', async () => {
  const phone = await startPortal();
  const officePhone = await TestPhone.startAs(owner);
  phone.setConnected(false);
  await phone.tapControls('الرسائل');
  await sendMessage(phone, 'ماذا تم في الجلسة؟');
  await phone.findText('في انتظار الاتصال');
  phone.setConnected(true);

  await officePhone.tapControls('المزيد', 'رسالة واحدة غير مقروءة', 'ماذا تم في الجلسة؟');
  expect(await phone.screen.findByLabelText('قُرئت')).toBeOnTheScreen();
  await sendMessage(officePhone, 'تأجلت للمذكرات');
  expect(await phone.findText('تأجلت للمذكرات')).toBeOnTheScreen();
  expect(await officePhone.screen.findByLabelText('قُرئت')).toBeOnTheScreen();
});

test('a message that cannot be stored stays in the composer', async () => {
  const phone = await startPortal();
  await phone.tapControls('الرسائل');
  phone.services.fileStore.isDiskFull = true;
  await sendMessage(phone, 'ماذا تم في الجلسة؟');

  await phone.findText(/^تعذّر إتمام العملية على الهاتف/);
  expect(phone.screen.getByDisplayValue('ماذا تم في الجلسة؟')).toBeOnTheScreen();
});

test('linking an unshared document asks to share it first', async () => {
  const documentId = (await uploadDocument(owner, { clientId: client.id, title: 'محضر الجلسة' })).body.id;
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls('الموكلون', client.name, 'الرسائل', 'إرفاق مستند', 'محضر الجلسة');
  await phone.answerDialog('مشاركة وإرسال');

  await phone.screen.findByLabelText('أُرسلت');
  expect((await client.getSnapshot()).body.messages).toMatchObject([{ documentId }]);
});

test('the owner previews the shared fees as the client sees them', async () => {
  const { id: caseId } = await owner.createCase({ clientId: client.id, feesShared: true });
  await owner.createRecord('fees', { caseId, agreed: 10_000 }, caseId);
  await owner.createRecord('payments', { caseId, date: '2027-01-05', amount: 3000 });
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls('الموكلون', client.name, 'ما يراه الموكل', /^المدفوع ٣٬٠٠٠ من ١٠٬٠٠٠/);
  expect(await phone.findText('دفعة من الأتعاب')).toBeOnTheScreen();
});

test('revoking the code signs the client out with the reason', async () => {
  const phone = await startPortal();
  const officePhone = await TestPhone.startAs(owner);
  await officePhone.tapControls('الموكلون', client.name, 'بوابة الموكل', 'إيقاف البوابة');
  await officePhone.answerDialog('إيقاف البوابة');

  expect(await phone.findText(/^انتهى دخولك إلى بوابة الموكل/)).toBeOnTheScreen();
  expect(await officePhone.findText('غير مفعّلة')).toBeOnTheScreen();
});

test("logout erases the client's copy", async () => {
  const phone = await startPortal();
  await phone.tapControls('المزيد', 'تسجيل الخروج');
  await phone.answerDialog('خروج ومسح النسخة');

  await phone.findText('أنا موكل');
  expect(phone.services.fileStore.listNames('copies')).toEqual([]);
  await waitFor(async () => expect((await client.getSnapshot()).status).toBe(401));
});

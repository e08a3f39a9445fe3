import { waitFor } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';

const server = setUpServer('memory');

afterEach(() => {
  server.whatsApp.isFailing = false;
});

async function startWithQueuedClient(member) {
  const phone = await TestPhone.startAs(member);
  phone.setConnected(false);
  await phone.addClient('طارق حسن');
  await phone.tapControls('رجوع');
  return phone;
}

function startSignedOut() {
  const phone = new TestPhone(server);
  phone.startApp();
  return phone;
}

test('a code that WhatsApp refuses shows "code not sent"', async () => {
  server.whatsApp.isFailing = true;
  const phone = startSignedOut();

  await phone.typeText('رقم الموبايل', '01000000123');
  await phone.tapControls('إرسال الكود على واتساب');

  expect(await phone.findText('لم يُرسَل الكود، حاول مرة أخرى.')).toBeOnTheScreen();
});

test('a forgotten password is reset by code', async () => {
  const { mobile } = await server.createOwner();
  const phone = startSignedOut();

  await phone.typeText('رقم الموبايل', mobile);
  await phone.tapControls('الدخول بكلمة المرور', 'نسيت كلمة المرور');
  await phone.typeText('كلمة المرور الجديدة', 'a new password');
  await phone.typeText('كود التحقق', server.whatsApp.lastMessagesByMobile.get(mobile).code);
  await phone.tapControls('تأكيد');
  await phone.findText('الرئيسية');

  const response = await server
    .createCaller()
    .sendRequest('POST', '/auth/password', { mobile, password: 'a new password' });
  expect(response.status).toBe(200);
});

test("an expired session's queued changes wait for the same user and are hidden from another", async () => {
  const owner = await server.createOwner();
  const secretary = await server.addMember(owner, 'secretary');
  const phone = await startWithQueuedClient(owner);
  await owner.sendRequest('POST', '/auth/logout');
  phone.setConnected(true);

  await phone.findText(/^انتهى تسجيل دخولك/);
  await phone.signInWithPassword(secretary.mobile, TEST_PASSWORD);
  await phone.findText('أضف أول موكل');
  await phone.tapControls('المزيد', 'تسجيل الخروج');
  await phone.answerDialog('خروج ومسح النسخة');
  expect(await secretary.listRecords('clients')).toHaveLength(0);

  await phone.signInWithPassword(owner.mobile, TEST_PASSWORD);
  await waitFor(async () => expect(await secretary.listRecords('clients')).toHaveLength(1));
});

test('logout warns about unsent changes, then erases the copy and its key', async () => {
  const phone = await startWithQueuedClient(await server.createOwner());

  await phone.tapControls('المزيد', 'تسجيل الخروج');
  await phone.findText(/^تعديل واحد في انتظار الإرسال/);
  await phone.answerDialog('خروج ومسح النسخة');
  await phone.findText('تسجيل الدخول');

  const { fileStore, secureStore } = phone.services;
  expect([...fileStore.files.keys(), ...secureStore.items.keys()]).toEqual([]);
});

test("no byte that the app writes holds a client's name", async () => {
  const owner = await server.createOwner();
  await owner.createRecord('clients', { name: 'هدى سمير' });
  const phone = new TestPhone(server);
  const writes = [];
  phone.services.fileStore.onChange = (path, bytes) =>
    writes.push(path, new TextDecoder().decode(bytes ?? undefined));

  await phone.startSignedIn(owner);
  await phone.addClient('طارق حسن');

  expect(writes.join()).toMatch(/segments.*queue/s);
  expect([...writes, ...phone.services.secureStore.items.values()].join()).not.toMatch(/هدى|طارق/);
});

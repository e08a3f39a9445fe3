import { fireEvent, waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';

const server = setUpServer('memory');
let owner;
let client;
let phone;

beforeEach(async () => {
  owner = await server.createOwner();
  client = await owner.createRecord('clients', { name: 'أحمد عبد الله', nationalId: '28503140101234' });
  phone = await TestPhone.startAs(owner);
});

async function typeNewClient() {
  await phone.tapControls('الموكلون', 'إضافة موكل');
  await phone.typeText('الاسم', 'طارق حسن');
}

test('a duplicate national ID warns and still saves', async () => {
  await typeNewClient();
  await phone.typeText('الرقم القومي', '٢٨٥٠٣١٤٠١٠١٢٣٤');
  await phone.findText('هذا الرقم القومي مسجَّل للموكل أحمد عبد الله.');
  await phone.tapControls('حفظ');

  await waitFor(async () => expect(await owner.listRecords('clients')).toHaveLength(2));
});

test('two taps on save queue one change, which the banner and the cloud badge show', async () => {
  phone.setConnected(false);
  await typeNewClient();
  const saveButton = await phone.findControl('حفظ');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await phone.findText('لا قضايا لهذا الموكل بعد.');

  expect(await phone.findText('بدون اتصال، تعديل واحد محفوظ على الهاتف')).toBeOnTheScreen();
  expect(phone.screen.getByLabelText('لم يُرسَل بعد')).toBeOnTheScreen();
});

test('a full disk is reported and the form keeps its text', async () => {
  await typeNewClient();
  phone.services.fileStore.isDiskFull = true;
  await phone.tapControls('حفظ');

  await phone.findText(/تأكد من وجود مساحة خالية/);
  expect(phone.screen.getByLabelText('الاسم')).toHaveDisplayValue('طارق حسن');
});

test('going back asks before discarding typed text', async () => {
  await typeNewClient();
  await phone.tapControls('رجوع');
  await phone.answerDialog('متابعة التعديل');

  expect(phone.screen.getByLabelText('الاسم')).toHaveDisplayValue('طارق حسن');
});

test("saving an open form keeps a colleague's edit of another field", async () => {
  await phone.tapControls('الموكلون', 'أحمد عبد الله', 'خيارات', 'تعديل بيانات الموكل');
  await phone.typeText('الاسم', 'أحمد منصور');
  await owner.patchRecord('clients', client.id, { address: 'المعادي' });
  await phone.tapControls('حفظ');

  await waitFor(async () => {
    expect((await owner.getRecord('clients', client.id)).body).toMatchObject({
      name: 'أحمد منصور',
      address: 'المعادي',
    });
  });
});

test('a deletion can be undone', async () => {
  await phone.tapControls('الموكلون', 'أحمد عبد الله', 'خيارات', 'حذف الموكل');
  await phone.answerDialog('حذف');
  await phone.findText('لا يوجد موكلون بعد');
  await phone.tapControls('تراجع');

  expect(await phone.findText('أحمد عبد الله')).toBeOnTheScreen();
});

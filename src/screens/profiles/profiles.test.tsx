import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';

const JPEG_BYTES = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70, 0, 1, 0xff, 0xd9]);
const server = setUpServer('memory');
let owner;
let link;

beforeEach(async () => {
  owner = await server.createOwner();
  link = `dosseh://lawyers/${owner.uid}`;
});

test('a lawyer fills in the profile and turns it on', async () => {
  const phone = await TestPhone.startAs(owner);
  phone.services.pickers.queueFiles([{ name: 'photo.jpeg', mimeType: 'image/jpeg', bytes: JPEG_BYTES }]);
  await phone.tapControls('المزيد', 'صفحتي العامة', 'اختيار صورة');
  await phone.findText('حذف الصورة');
  await phone.tapControls('نشر الصفحة', 'إضافة تخصص', 'عمالي', 'حفظ');

  await phone.findText('منشورة');
  const { body } = await server.createCaller().sendRequest('GET', `/profiles/${owner.uid}`);
  expect(body).toMatchObject({
    displayName: owner.name,
    specialties: ['عمالي'],
    photoUrl: expect.any(String),
  });
});

test("a link starts the app on the profile, and the visitor's request reaches the inbox", async () => {
  await owner.sendRequest('PUT', `/profiles/${owner.uid}`, { enabled: true, displayName: owner.name });
  const officePhone = await TestPhone.startAs(owner);
  await officePhone.tapControls('المزيد', 'رسائل الموكلين', 'طلبات التواصل');
  const phone = new TestPhone(server);
  phone.services.appLinks.initialUrl = link;
  phone.startApp();

  await phone.tapControls('طلب تواصل');
  await phone.typeText('اسمك', 'سامية');
  await phone.typeText('رقم الموبايل', '01000000123');
  await phone.typeText('موضوع الطلب', 'أريد موعدًا');
  await phone.tapControls('إرسال الطلب');
  expect(await officePhone.findText('أريد موعدًا')).toBeOnTheScreen();

  await phone.tapControls('رجوع');
  expect(await phone.findText('أنا موكل')).toBeOnTheScreen();
});

test("a link starts a signed-in user's app on the profile", async () => {
  await owner.sendRequest('PUT', `/profiles/${owner.uid}`, { enabled: true, displayName: 'منى حسن الشريف' });
  const phone = await TestPhone.startAs(await server.createOwner());
  phone.services.appLinks.initialUrl = link;
  phone.startApp();
  expect(await phone.findText('منى حسن الشريف')).toBeOnTheScreen();
});

test('a link to a profile that is off says so to a signed-in user', async () => {
  const phone = await TestPhone.startAs(await server.createOwner());
  phone.services.appLinks.openUrl(link);
  expect(await phone.findText('هذه الصفحة غير متاحة')).toBeOnTheScreen();
});

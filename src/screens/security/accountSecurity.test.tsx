import { MINUTE_MS } from '@dosseh/domain';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';
import { listLocalCopies } from '../../services/storage/localCopy';

const LOCKED_TITLE = 'دوسيه مقفل';
const server = setUpServer('memory');

async function openAccountSecurity(member) {
  const phone = await TestPhone.startAs(member);
  await phone.tapControls('المزيد', 'أمان الحساب');
  return phone;
}

async function confirmWithPassword(phone, buttonLabel) {
  await phone.typeText('كلمة المرور', TEST_PASSWORD);
  await phone.tapControls(buttonLabel);
}

test('a lost phone erases its copy when it next connects', async () => {
  const owner = await server.createOwner();
  const lostPhone = new TestPhone(server);
  lostPhone.startApp();
  await lostPhone.signInWithPassword(owner.mobile, TEST_PASSWORD);
  await lostPhone.findText('الرئيسية');
  lostPhone.setConnected(false);

  const phone = await openAccountSecurity(owner);
  await phone.tapControls('الأجهزة', 'إنهاء الدخول ومسح النسخة');
  await confirmWithPassword(phone, 'مسح الجهاز');
  await phone.waitForRemoval('إنهاء الدخول ومسح النسخة');

  lostPhone.setConnected(true);
  await lostPhone.findText(/^أُنهي الدخول من جهاز آخر/);
  expect(listLocalCopies(lostPhone.services)).toEqual([]);
});

test('an owner deletes the office and then the account', async () => {
  const owner = await server.createOwner();
  const phone = await openAccountSecurity(owner);
  await phone.tapControls('حذف المكتب');
  await confirmWithPassword(phone, 'حذف المكتب نهائيًا');
  await phone.findText('إنشاء المكتب');
  expect(listLocalCopies(phone.services)).toEqual([]);

  await phone.tapControls('حذف حسابي');
  await confirmWithPassword(phone, 'حذف حسابي نهائيًا');
  await phone.findText('تسجيل الدخول');
  expect(await server.context.database.users.findByMobile(owner.mobile)).toBeUndefined();
});

test('Delete My Account is offered to an owner once the office is transferred', async () => {
  const owner = await server.createOwner();
  const lawyer = await server.addMember(owner, 'lawyer');
  const phone = await openAccountSecurity(owner);
  await phone.findText(/^انقل ملكية المكتب/);

  await phone.tapControls('نقل ملكية المكتب', lawyer.name);
  await confirmWithPassword(phone, 'نقل الملكية');
  expect(await phone.findControl('حذف حسابي')).toBeOnTheScreen();
  expect(phone.queryText('حذف المكتب')).toBeNull();
});

describe('the app lock', () => {
  let phone;

  function leaveApp(durationMs) {
    phone.services.deviceStatus.setForeground(false);
    phone.services.clock.advanceTime(durationMs);
    phone.services.deviceStatus.setForeground(true);
  }

  beforeEach(async () => {
    phone = await openAccountSecurity(await server.createOwner());
    await phone.tapControls('قفل التطبيق');
    await phone.screen.findByRole('switch', { name: 'قفل التطبيق', checked: true });
    phone.services.screenLock.isUserRecognized = false;
  });

  test('hides the app after a minute in the background, and keeps typed text', async () => {
    await phone.tapControls('تعديل اسمك');
    await phone.typeText('اسمك', 'منى حسن');
    leaveApp(MINUTE_MS);
    await phone.findText(LOCKED_TITLE);
    expect(phone.queryText('أمان الحساب')).toBeNull();

    phone.services.screenLock.isUserRecognized = true;
    await phone.tapControls('فتح القفل');
    expect(await phone.screen.findByDisplayValue('منى حسن')).toBeOnTheScreen();
  });

  test('holds across a restart, until the phone has no passcode any more', async () => {
    phone.startApp();
    await phone.findText(LOCKED_TITLE);
    expect(phone.queryText('الرئيسية')).toBeNull();

    phone.services.screenLock.hasPasscode = false;
    await phone.tapControls('فتح القفل');
    expect(await phone.findText('الرئيسية')).toBeOnTheScreen();
  });
});

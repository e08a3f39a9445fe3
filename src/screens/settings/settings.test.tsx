import { fromCairoTime } from '@dosseh/domain';
import { fireEvent } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';
import { DARK_COLORS, FONT_SIZE } from '../../constants/theme';

const CLIENT_NAME = 'أحمد عبد الله';
const server = setUpServer('memory');

beforeEach(() => server.clock.setTime(fromCairoTime('2027-01-14', '08:00')));

test('the sample follows the slider, and the display settings survive a restart', async () => {
  const phone = await TestPhone.startAs(await server.createOwner());
  await phone.tapControls('المزيد', 'حجم القراءة والمظهر', 'إنجليزية 123', 'داكن');
  const slider = await phone.screen.findByLabelText('حجم القراءة');
  fireEvent(slider, 'valueChange', 200);
  expect(await phone.findText(/لجلسة 11 فبراير/)).toHaveStyle({ fontSize: 2 * FONT_SIZE.sm });
  fireEvent(slider, 'slidingComplete', 200);

  phone.startApp();
  await phone.findText(/14 يناير 2027/);
  expect(await phone.findText('مكتبك جاهز')).toHaveStyle({
    fontSize: 2 * FONT_SIZE.lg,
    color: DARK_COLORS.text,
  });
});

test('the privacy terms open before sign-up, without a connection', async () => {
  const phone = new TestPhone(server);
  phone.setConnected(false);
  phone.startApp();
  await phone.tapControls('الخصوصية وشروط الاستخدام');
  expect(await phone.findText(/لا تُستخدم في التسويق، ولا تُباع/)).toBeOnTheScreen();
  await phone.tapControls('شروط الاستخدام');
  expect(await phone.findText(/لا يعفي المحامي/)).toBeOnTheScreen();
});

test('inviting offline says that it needs a connection and keeps the typed text', async () => {
  const phone = await TestPhone.startAs(await server.createOwner());
  phone.setConnected(false);
  await phone.tapControls('المزيد', 'أعضاء المكتب', 'دعوة عضو');
  await phone.typeText('الاسم', 'هالة');
  await phone.typeText('رقم الموبايل', '01000000456');
  await phone.tapControls('تسجيل الدعوة');
  await phone.findText(/^يحتاج إلى اتصال/);
  expect(phone.screen.getByDisplayValue('هالة')).toBeOnTheScreen();
});

test('Home warns from 14 days before the subscription ends, and is read-only after it', async () => {
  const owner = await server.createOwner();
  await server.updateOffice(owner, { subscriptionUntil: '2027-01-29' });
  const phone = await TestPhone.startAs(owner);
  expect(phone.queryText(/اشتراك/)).toBeNull();

  await server.updateOffice(owner, { subscriptionUntil: '2027-01-28' });
  await phone.findText('ينتهي اشتراك المكتب بعد ١٤ يومًا.');

  await server.updateOffice(owner, { subscriptionUntil: '2027-01-13' });
  await phone.findText(/البيانات للاطلاع فقط/);
  expect(phone.queryText('أضف أول موكل')).toBeNull();
});

test('a change that the expired subscription holds in the queue is counted in a banner', async () => {
  const owner = await server.createOwner();
  const phone = await TestPhone.startAs(owner);
  phone.setConnected(false);
  await phone.tapControls('أضف أول موكل');
  await phone.typeText('الاسم', CLIENT_NAME);
  await phone.tapControls('حفظ');
  await phone.waitForRemoval('موكل جديد');

  await server.updateOffice(owner, { subscriptionUntil: '2027-01-13' });
  phone.setConnected(true);

  expect(await phone.findText('تعديل واحد في انتظار الإرسال')).toBeOnTheScreen();
});

test('an uncaught error is reported with the uid and without its message', async () => {
  const owner = await server.createOwner();
  const { crashReporter } = (await TestPhone.startAs(owner)).services;
  crashReporter.handleUncaughtError(new TypeError(CLIENT_NAME));
  expect(crashReporter.errors.map(({ message }) => message)).toEqual(['TypeError']);
  expect(crashReporter.uid).toBe(owner.uid);
});

test('a render error is reported, and the recovery screen reopens the app', async () => {
  const phone = await TestPhone.startAs(await server.createOwner());
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  phone.services.appInfo = {
    get version() {
      throw new RangeError(CLIENT_NAME);
    },
  };
  await phone.tapControls('المزيد', 'حجم القراءة والمظهر', 'إعادة فتح دوسيه');
  consoleError.mockRestore();

  expect(await phone.findText('مكتبك جاهز')).toBeOnTheScreen();
  expect(phone.services.crashReporter.errors.map(({ message }) => message)).toEqual(['RangeError']);
});

import { fromCairoTime } from '@dosseh/domain';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';

const MATTER_LIST = ['المزيد', 'الأعمال غير القضائية'];
const server = setUpServer('memory');
// Jest's `process.env` is a copy, which does not control the time zone.
const { env: nodeEnvironment } = requireInNode('node:process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
let owner;
let clientId;

beforeEach(async () => {
  server.clock.setTime(fromCairoTime('2027-04-30', '23:30'));
  owner = await server.createOwner();
  clientId = (await owner.createRecord('clients', { name: 'شركة الدلتا' })).id;
});
afterEach(() => {
  nodeEnvironment.TZ = originalTimeZone;
});

async function createMatter(title, steps) {
  const { id: matterId } = await owner.createRecord('matters', { clientId, title });
  return Promise.all(
    steps.map((fields, order) => owner.createRecord('steps', { matterId, order, ...fields })),
  );
}

async function openMatter(stepFields) {
  const steps = await createMatter('تسجيل الشقة', stepFields);
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls(...MATTER_LIST, 'تسجيل الشقة');
  await phone.findText('الخطوات');
  return { phone, steps };
}

function waitForStepOrder(expectedTitles) {
  return waitFor(async () => {
    const steps = (await owner.listRecords('steps')).sort((first, second) => first.order - second.order);
    expect(Array.from(steps, ({ title }) => title)).toEqual(expectedTitles);
  });
}

test('a matter created offline from a step list counts its remaining steps', async () => {
  const phone = await TestPhone.startAs(owner);
  phone.setConnected(false);

  await phone.tapControls('الموكلون', 'شركة الدلتا', 'إضافة عمل', 'رخصة محل');
  await phone.typeText('المرحلة', 'التقديم');
  await phone.tapControls('حفظ', 'إنجاز تقديم الطلب');

  expect(await phone.findText('متبقٍ ٥ خطوات من ٦')).toBeOnTheScreen();
  expect(phone.queryText('المرحلة: التقديم')).toBeOnTheScreen();
});

test('a step moves with the menu of its handle', async () => {
  const { phone } = await openMatter([{ title: 'الطلب' }, { title: 'الرسوم' }]);

  await phone.tapControls('إضافة خطوة');
  await phone.typeText('اسم الخطوة', 'المعاينة');
  await phone.tapControls('حفظ', 'ترتيب المعاينة', 'نقل لأعلى');

  await waitForStepOrder(['الطلب', 'المعاينة', 'الرسوم']);
});

test('a dragged step passes each row of which it covers half', async () => {
  const { phone, steps } = await openMatter([{ title: 'الطلب' }, { title: 'الرسوم' }, { title: 'المعاينة' }]);
  for (const { title } of steps) {
    fireEvent(await phone.findText(title), 'layout', { nativeEvent: { layout: { height: 68 } } });
  }

  fireGestureHandler(getByGestureTestId(steps[0].id), [{ translationY: 0 }, { translationY: 110 }]);

  await waitForStepOrder(['الرسوم', 'الطلب', 'المعاينة']);
});

test('on a phone set to New York, a step due 30 April is overdue from 1 May in Cairo', async () => {
  nodeEnvironment.TZ = 'America/New_York';
  expect(new Date('2027-04-30').getDate()).toBe(29);
  const { phone } = await openMatter([{ title: 'سداد الرسوم', dueDate: '2027-04-30' }]);
  expect(await phone.findText('٣٠ أبريل ٢٠٢٧')).toBeOnTheScreen();
  expect(phone.queryText(/^متأخرة/)).toBeNull();

  for (const clock of [server.clock, phone.services.clock])
    clock.setTime(fromCairoTime('2027-05-01', '00:00'));
  phone.startApp();

  expect(await phone.findText('تسجيل الشقة، شركة الدلتا')).toBeOnTheScreen();
  expect(phone.queryText('متأخرة يومًا')).toBeOnTheScreen();
});

test("Home's statistic opens the matters that have an overdue step", async () => {
  await createMatter('تسجيل الشقة', [{ title: 'الطلب', dueDate: '2027-04-01' }]);
  await createMatter('رخصة المخبز', [{ title: 'الرسوم', dueDate: '2027-04-01', done: true }]);
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls('خطوات متأخرة');

  expect(await phone.findText('تسجيل الشقة')).toBeOnTheScreen();
  expect(phone.queryText('رخصة المخبز')).toBeNull();
});

test('undo reopens a step that was completed from Home', async () => {
  await createMatter('تسجيل الشقة', [{ title: 'الطلب', dueDate: '2027-04-01' }]);
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls('إنجاز الطلب');
  await phone.waitForRemoval('الطلب');
  await phone.tapControls('تراجع');

  expect(await phone.findText('الطلب')).toBeOnTheScreen();
});

test('an expired subscription makes a matter read-only', async () => {
  await createMatter('تسجيل الشقة', [{ title: 'الطلب' }, { title: 'الرسوم' }]);
  await server.updateOffice(owner, { subscriptionUntil: '2027-04-01' });
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls(...MATTER_LIST, 'تسجيل الشقة');

  expect(await phone.screen.findByLabelText('إنجاز الطلب')).toBeDisabled();
  expect(phone.screen.queryByLabelText('ترتيب الطلب')).toBeNull();
  expect(phone.queryText('إضافة خطوة')).toBeNull();
});

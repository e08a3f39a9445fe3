import { addCalendarDays, fromCairoTime } from '@dosseh/domain';
import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../support/TestPhone';

const CASE_TITLE = '١٢٤٥ لسنة ٢٠٢٦ مدني كلي';
const server = setUpServer('mysql');

// Jest gives a test a copy of `process.env`, and only the original sets the time zone.
const { env } = requireInNode('node:process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone) {
  env.TZ = timeZone;
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}

beforeEach(() => server.clock.setTime(fromCairoTime('2027-01-14', '08:00')));
afterEach(() => setTimeZone(originalTimeZone));

async function addHearing(date) {
  const owner = await server.createOwner();
  await owner.createCase();
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls('القضايا', CASE_TITLE, 'إضافة جلسة');
  await phone.pickDateOrTime('تاريخ الجلسة', date);
  await phone.tapControls('قبلها بساعة', 'حفظ');
  return { owner, phone };
}

test.each([
  ['in winter', 'Africa/Cairo', '2027-01-12', '2027-01-13T08:00+02:00'],
  ['in summer', 'Africa/Cairo', '2027-07-12', '2027-07-13T08:00+03:00'],
  ['on a phone set to New York', 'America/New_York', '2027-07-12', '2027-07-13T08:00+03:00'],
])(
  'check 4: a hearing tomorrow at 09:00 with a 60-minute reminder notifies at 08:00 %s',
  async (_name, timeZone, today, expectedTime) => {
    setTimeZone(timeZone);
    server.clock.setTime(fromCairoTime(today, '12:00'));
    const { notifications } = (await addHearing(addCalendarDays(today, 1))).phone.services;
    await waitFor(() =>
      expect([notifications.permission, notifications.listScheduledNotifications().length]).toEqual([
        'granted',
        1,
      ]),
    );

    notifications.fireDueNotifications(Date.parse(expectedTime) - 1);
    expect(notifications.shownNotifications).toEqual([]);
    notifications.fireDueNotifications(Date.parse(expectedTime));
    expect(notifications.shownNotifications).toMatchObject([
      { title: 'تذكير بجلسة', body: expect.stringContaining('٩:٠٠') },
    ]);
  },
);

test('a May hearing entered in January on a phone set to Riyadh shows 09:00 and is stored as 06:00 UTC', async () => {
  setTimeZone('Asia/Riyadh');
  const { owner, phone } = await addHearing('2027-05-02');

  expect(await phone.findText(/^الأحد ٢ مايو ٢٠٢٧، ٩:٠٠/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await owner.listRecords('hearings'))[0].dateTime).toBe(Date.parse('2027-05-02T06:00Z')),
  );
});

test('check 5: a result with a next date adds a hearing to the calendar and adjourns the case', async () => {
  const owner = await server.createOwner();
  const { id: caseId } = await owner.createCase();
  await owner.createRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-14', '09:00') });
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls(CASE_TITLE, 'تسجيل القرار');
  await phone.pickDateOrTime('الجلسة القادمة', '2027-02-11');
  await phone.tapControls('حفظ وإضافة الجلسة القادمة');
  expect(await phone.findText('مؤجلة')).toBeOnTheScreen();

  await phone.tapControls('رجوع', 'الأجندة', 'الشهر التالي');
  await phone.waitForRemoval(CASE_TITLE);
  await phone.tapControls('الخميس ١١ فبراير، موعد واحد');
  expect(await phone.findText(CASE_TITLE)).toBeOnTheScreen();
});

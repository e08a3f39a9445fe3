import { fromCairoTime } from '@dosseh/domain';
import { act, waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';
import { writeSession } from '../../services/storage/storedSession';

const CASE_TITLE = '١٢٤٥ لسنة ٢٠٢٦ مدني كلي';
const OTHER_CASE_TITLE = '٣١٨ لسنة ٢٠٢٦ مدني كلي';
const server = setUpServer('memory');

beforeEach(() => server.clock.setTime(fromCairoTime('2027-01-11', '07:00')));

async function addCaseWithHearing(member, date, caseFields = {}) {
  const { id: caseId } = await member.createCase(caseFields);
  await member.createRecord('hearings', { caseId, dateTime: fromCairoTime(date, '09:00') });
  return caseId;
}

function waitForReminderTimes(phone, expectedTimes) {
  return waitFor(() =>
    expect(phone.services.notifications.listScheduledNotifications().map(({ fireAt }) => fireAt)).toEqual(
      expectedTimes,
    ),
  );
}

describe('calendar', () => {
  test('the week lists all of its days, and the today button returns to it', async () => {
    const owner = await server.createOwner();
    await addCaseWithHearing(owner, '2027-01-09');
    await addCaseWithHearing(owner, '2027-01-16', { caseNumber: '318' });
    const phone = await TestPhone.startAs(owner);

    await phone.tapControls('الأجندة', 'أسبوع', 'الأسبوع التالي');
    await phone.findText(OTHER_CASE_TITLE);
    await phone.tapControls('الانتقال إلى اليوم');

    expect(await phone.findText(CASE_TITLE)).toBeOnTheScreen();
    expect(phone.queryText(OTHER_CASE_TITLE)).toBeNull();
  });

  test('the legend filters by lawyer', async () => {
    const owner = await server.createOwner();
    const lawyer = await server.addMember(owner, 'lawyer');
    await addCaseWithHearing(owner, '2027-01-12');
    await addCaseWithHearing(owner, '2027-01-12', { caseNumber: '318', assignedUids: [lawyer.uid] });
    const phone = await TestPhone.startAs(owner);

    await phone.tapControls('الأجندة', 'الثلاثاء ١٢ يناير، موعدان', 'أجندة أ. كريم');

    expect(await phone.findText(OTHER_CASE_TITLE)).toBeOnTheScreen();
    expect(phone.queryText(CASE_TITLE)).toBeNull();
  });

  test('an appointment is added, moved and deleted offline, and its reminder follows', async () => {
    const phone = await TestPhone.startAs(await server.createOwner());
    phone.setConnected(false);

    await phone.tapControls('الأجندة', /^الأربعاء ٢٠ يناير/, 'إضافة موعد');
    await phone.typeText('عنوان الموعد', 'توقيع العقد');
    await phone.tapControls('حفظ');
    await waitForReminderTimes(phone, [fromCairoTime('2027-01-19', '18:00')]);

    await phone.waitForRemoval('موعد جديد');
    await phone.tapControls('توقيع العقد');
    await phone.pickDateOrTime('التاريخ', '2027-02-03');
    await phone.tapControls('حفظ');
    await waitForReminderTimes(phone, [fromCairoTime('2027-02-02', '18:00')]);

    await phone.waitForRemoval('تعديل الموعد');
    await phone.tapControls('الشهر التالي', 'الأربعاء ٣ فبراير، موعد واحد', 'توقيع العقد', 'حذف الموعد');
    await waitForReminderTimes(phone, []);
  });

  test('a hearing is added to the selected day, and takes its result there', async () => {
    const owner = await server.createOwner();
    await owner.createCase();
    const phone = await TestPhone.startAs(owner);

    await phone.tapControls('الأجندة', /^الأحد ١٠ يناير/, 'إضافة جلسة', CASE_TITLE, 'حفظ');
    await phone.waitForRemoval('جلسة جديدة');
    await phone.tapControls(`قرار جلسة ${CASE_TITLE}`, 'أسبوعان', 'حفظ وإضافة الجلسة القادمة');

    await waitForReminderTimes(phone, [fromCairoTime('2027-01-23', '09:00')]);
  });

  test('a hearing on a Friday and in a second court warns, and is saved', async () => {
    const owner = await server.createOwner();
    await addCaseWithHearing(owner, '2027-01-15', { caseNumber: '318', court: 'محكمة حلوان الابتدائية' });
    await owner.createCase();
    const phone = await TestPhone.startAs(owner);

    await phone.tapControls('القضايا', CASE_TITLE, 'إضافة جلسة');
    await phone.pickDateOrTime('تاريخ الجلسة', '2027-01-15');
    expect(await phone.findText(/^هذا اليوم جمعة/)).toBeOnTheScreen();
    expect(await phone.findText(/^لدى أ. منى جلسات في أكثر من محكمة.*حلوان/)).toBeOnTheScreen();
    await phone.tapControls('حفظ');

    await waitFor(async () => expect((await owner.listRecords('hearings')).length).toBe(2));
  });
});

describe('notifications', () => {
  test('permission is requested on Home, once there is something to notify', async () => {
    const owner = await server.createOwner();
    const phone = await TestPhone.startAs(owner);
    await act(() => phone.services.backgroundTask.runTask());
    expect(phone.services.notifications.permissionRequestCount).toBe(0);

    await addCaseWithHearing(owner, '2027-01-20');

    await waitFor(() => expect(phone.services.notifications.permissionRequestCount).toBe(1));
  });

  test('the banner for a denied permission opens the settings, and is hidden once it is granted', async () => {
    const phone = new TestPhone(server);
    phone.services.notifications.permission = 'denied';
    await phone.startSignedIn(await server.createOwner());

    await phone.tapControls('الأجندة', /^الإشعارات متوقفة/);
    expect(phone.services.systemActions.calls).toContainEqual({ action: 'openSettings' });

    phone.services.notifications.permission = 'granted';
    act(() => phone.services.deviceStatus.setForeground(true));
    await phone.waitForRemoval(/^الإشعارات متوقفة/);
  });

  test("a tap on a hearing's reminder opens its case", async () => {
    const owner = await server.createOwner();
    await addCaseWithHearing(owner, '2027-01-20');
    const phone = await TestPhone.startAs(owner);
    const { notifications } = phone.services;
    await waitForReminderTimes(phone, [fromCairoTime('2027-01-19', '09:00')]);

    act(() => notifications.tapNotification(notifications.listScheduledNotifications()[0]));

    expect(await phone.findText(/^الأربعاء ٢٠ يناير ٢٠٢٧، ٩:٠٠/)).toBeOnTheScreen();
  });

  test('a tap that starts the app opens the appointment', async () => {
    const owner = await server.createOwner();
    const { id } = await owner.createRecord('appointments', {
      title: 'توقيع العقد',
      dateTime: fromCairoTime('2027-02-03', '18:00'),
    });
    const phone = new TestPhone(server);
    await writeSession(phone.services.secureStore, owner.session);

    phone.services.notifications.tapNotification({ target: { kind: 'appointment', appointmentId: id } });
    phone.startApp();

    expect(await phone.screen.findByDisplayValue('توقيع العقد')).toBeOnTheScreen();
  });

  test('a tap opens the calendar above a form, which keeps its typed text', async () => {
    const owner = await server.createOwner();
    await addCaseWithHearing(owner, '2027-03-02');
    const phone = await TestPhone.startAs(owner);
    await phone.tapControls('الأجندة', 'إضافة موعد');
    await phone.typeText('عنوان الموعد', 'توقيع العقد');

    act(() =>
      phone.services.notifications.tapNotification({ target: { kind: 'calendar', date: '2027-03-02' } }),
    );
    await phone.findText(CASE_TITLE);
    await phone.tapControls('رجوع');

    expect(await phone.screen.findByDisplayValue('توقيع العقد')).toBeOnTheScreen();
  });

  test("the notification badge counts a colleague's change until the list is opened", async () => {
    const owner = await server.createOwner();
    const phone = await TestPhone.startAs(owner);
    await addCaseWithHearing(await server.addMember(owner, 'secretary'), '2027-01-20');

    await phone.tapControls('الإشعارات، إشعار جديد');
    expect(await phone.findText(/^الأربعاء ٢٠ يناير.*١٢٤٥ لسنة/)).toBeOnTheScreen();
    await phone.tapControls('رجوع');

    expect(await phone.findControl('الإشعارات')).toBeOnTheScreen();
  });

  test('a secretary can choose to be reminded of every hearing', async () => {
    const owner = await server.createOwner();
    await addCaseWithHearing(owner, '2027-01-20');
    const phone = await TestPhone.startAs(await server.addMember(owner, 'secretary'));
    await phone.tapControls('الإشعارات');
    await waitForReminderTimes(phone, []);

    await phone.tapControls('ذكّرني بكل الجلسات');

    await waitForReminderTimes(phone, [fromCairoTime('2027-01-19', '09:00')]);
  });
});

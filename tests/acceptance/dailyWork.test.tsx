import { addCalendarDays, fromCairoTime, toCairoDate } from '@dosseh/domain';
import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../support/TestPhone';

const server = setUpServer('mysql');

beforeEach(() => server.clock.setTime(fromCairoTime('2027-01-14', '08:00')));

async function startWithHearingToday() {
  const owner = await server.createOwner();
  const { id: caseId } = await owner.createCase();
  await owner.createRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-14', '09:00') });
  return { caseId, phone: await TestPhone.startAs(owner) };
}

test('check 1: a new mobile signs up and reaches an empty dashboard', async () => {
  const phone = new TestPhone(server);
  phone.startApp();

  await phone.typeText('رقم الموبايل', '٠١٠٠ ٠٠٠ ٠١٢٣');
  await phone.tapControls('إرسال الكود على واتساب');
  await phone.findText('أدخل الكود');
  await phone.typeText('كود التحقق', server.whatsApp.lastMessagesByMobile.get('+201000000123').code);
  await phone.tapControls('تأكيد');
  await phone.typeText('اسمك', 'منى الشريف');
  await phone.typeText('كلمة المرور', 'a long password');
  await phone.tapControls(/^أوافق على/, 'إنشاء الحساب');
  await phone.typeText('اسم المكتب', 'مكتب الميزان');
  await phone.tapControls('إنشاء المكتب');

  expect(await phone.findText('أضف أول موكل')).toBeOnTheScreen();
});

test('check 2: a 13-digit national ID blocks the save until it has 14 digits', async () => {
  const phone = await TestPhone.startAs(await server.createOwner());

  await phone.tapControls('أضف أول موكل');
  await phone.typeText('الاسم', 'هدى سمير');
  await phone.typeText('الرقم القومي', '2930217010268');
  await phone.tapControls('حفظ');
  expect(await phone.findText('الرقم القومي يجب أن يكون ١٤ رقمًا.')).toBeOnTheScreen();

  await phone.typeText('الرقم القومي', '29302170102682');
  await phone.tapControls('حفظ');
  await phone.findText('٢٩٣٠٢١٧٠١٠٢٦٨٢');
  await phone.tapControls('رجوع', 'الموكلون');
  expect(await phone.findText('هدى سمير')).toBeOnTheScreen();
});

test("check 8: a client and a hearing added in airplane mode reach a colleague's phone", async () => {
  const owner = await server.createOwner();
  const phone = await TestPhone.startAs(owner);
  const colleaguePhone = await TestPhone.startAs(await server.addMember(owner, 'secretary'));

  phone.setConnected(false);
  await phone.addClient('طارق حسن');
  await phone.tapControls('إضافة قضية', 'المحكمة', 'محكمة حلوان الابتدائية', 'حفظ', 'إضافة جلسة');
  await phone.pickDateOrTime('تاريخ الجلسة', '2027-01-14');
  await phone.tapControls('حفظ');
  expect(await phone.findText(/^الخميس ١٤ يناير ٢٠٢٧، ٩:٠٠/)).toBeOnTheScreen();
  expect(colleaguePhone.queryText(/طارق حسن/)).toBeNull();

  phone.setConnected(true);
  expect(await colleaguePhone.findText(/حلوان الابتدائية، طارق حسن/)).toBeOnTheScreen();
});

test('an adjournment entered offline in four taps from Home reaches MySQL after a restart', async () => {
  const { phone, caseId } = await startWithHearingToday();
  phone.setConnected(false);

  await phone.tapControls('القرار', 'للمذكرات', '٤ أسابيع', 'حفظ وإضافة الجلسة القادمة');
  await phone.findText('تأجيل للمذكرات، لجلسة ١١ فبراير');
  phone.startApp();
  await phone.findText('تأجيل للمذكرات، لجلسة ١١ فبراير');
  phone.setConnected(true);

  await waitFor(async () => {
    const rows = await server.runSql('SELECT dateTime FROM hearings WHERE caseId = ? ORDER BY dateTime', [
      caseId,
    ]);
    expect(Array.from(rows, (row) => toCairoDate(row.dateTime))).toEqual([
      '2027-01-14',
      addCalendarDays('2027-01-14', 28),
    ]);
  });
});

import { fromCairoTime, getProposedDeadlineId } from '@dosseh/domain';
import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';

const CASE_TITLE = '١٢٤٥ لسنة ٢٠٢٦ مدني كلي';
const server = setUpServer('memory');
let owner;
let caseId;

beforeEach(async () => {
  server.clock.setTime(fromCairoTime('2027-01-10', '12:00'));
  owner = await server.createOwner();
  caseId = (await owner.createCase()).id;
});

const addHearing = (fields = {}) =>
  owner.createRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-10', '09:00'), ...fields });

test('a proposal is saved with the trigger date and the override that the lawyer set', async () => {
  await addHearing();
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls('القرار', 'حكم', 'تعديل تاريخ البدء أو آخر يوم');
  await phone.pickDateOrTime('تاريخ البدء', '2027-02-10');
  await phone.findText('آخر يوم: الاثنين ٢٢ مارس ٢٠٢٧');
  await phone.pickDateOrTime('تحديد آخر يوم يدويًا', '2027-03-20');
  await phone.tapControls('تأكيد الميعاد');
  await phone.waitForRemoval('تأكيد الميعاد');
  await phone.tapControls('حفظ القرار');

  await waitFor(async () =>
    expect((await owner.listRecords('deadlines'))[0]).toMatchObject({
      triggerDate: '2027-02-10',
      overrideDate: '2027-03-20',
    }),
  );
});

test('correcting a judgment to a striking out replaces its deadline', async () => {
  const hearing = await addHearing({ decision: 'judgment', result: 'حكم' });
  await owner.createRecord(
    'deadlines',
    { caseId, ruleId: 'civil_appeal', triggerDate: '2027-01-10' },
    getProposedDeadlineId(hearing.id, 'civil_appeal'),
  );
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls(`قرار جلسة ${CASE_TITLE}`, 'شطب', 'حفظ القرار');

  expect(await phone.findText(/^ميعاد تجديد من الشطب ينتهي/)).toBeOnTheScreen();
  expect(phone.queryText(/^ميعاد استئناف/)).toBeNull();
});

test('a deadline is in the calendar until it is marked done', async () => {
  await owner.createRecord('deadlines', { caseId, ruleId: 'civil_appeal', triggerDate: '2026-12-01' });
  const phone = await TestPhone.startAs(owner);
  await phone.findText('ميعاد استئناف ينتهي اليوم');

  await phone.tapControls('الأجندة', 'ميعاد استئناف', 'تم الإجراء');

  await phone.waitForRemoval(/^ميعاد استئناف/);
  await waitFor(async () => expect((await owner.listRecords('deadlines'))[0].done).toBe(true));
});

test('the calculator extends a deadline for a holiday only once it is confirmed', async () => {
  const phone = await TestPhone.startAs(owner);
  const openCalculator = () => phone.tapControls('حاسبة المواعيد', 'نوع الميعاد', 'استئناف مستعجل');

  await phone.tapControls('المزيد', 'المواعيد القانونية');
  await openCalculator();
  expect(await phone.findText('آخر يوم: الاثنين ٢٥ يناير ٢٠٢٧')).toBeOnTheScreen();
  expect(await phone.findText(/^قد يصادف آخر يوم عطلة/)).toBeOnTheScreen();

  await phone.tapControls('رجوع', 'العطلات الرسمية', /^ثورة ٢٥ يناير/, 'تأكيد العطلة');
  await phone.findText('مؤكدة');
  await phone.tapControls('رجوع');
  await openCalculator();
  expect(await phone.findText('آخر يوم: الثلاثاء ٢٦ يناير ٢٠٢٧')).toBeOnTheScreen();
});

test('a deadline from the calculator is added to a case with its distance days', async () => {
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls('المزيد', 'المواعيد القانونية', 'حاسبة المواعيد', 'بالكيلومتر');
  await phone.typeText('المسافة من الموطن إلى المحكمة', '٨١');
  await phone.tapControls('إضافة إلى قضية', 'القضية', /^١٢٤٥ لسنة/, 'حفظ');

  await waitFor(async () =>
    expect((await owner.listRecords('deadlines'))[0]).toMatchObject({ caseId, distanceDays: 2 }),
  );
});

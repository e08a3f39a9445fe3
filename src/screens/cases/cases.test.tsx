import { fromCairoTime } from '@dosseh/domain';
import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';

const CASE_TITLE = '١٢٤٥ لسنة ٢٠٢٦ مدني كلي';
const server = setUpServer('memory');

beforeEach(() => server.clock.setTime(fromCairoTime('2027-01-14', '08:00')));

test('the form saves a custom court, a judicial year, a litigant and a note', async () => {
  const owner = await server.createOwner();
  await owner.createRecord('clients', { name: 'هدى سمير' });
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls('القضايا', 'إضافة قضية', 'الموكل', 'هدى سمير', 'المحكمة');
  await phone.typeText('بحث', 'مأمورية استئناف العريش');
  await phone.tapControls(/^استخدام/, 'استئناف', 'قضائية (ق)', 'إضافة خصم');
  await phone.typeText('رقم القضية', '٥٦٠٢');
  await phone.typeText('السنة', '١٤٣');
  await phone.typeText('اسم الخصم ١', 'سامي نبيل');
  await phone.typeText('ملاحظات داخلية', 'الأصل مع الموكلة');
  await phone.tapControls('حفظ');

  await waitFor(async () => expect(await owner.listRecords('notes')).toHaveLength(1));
  expect((await owner.listRecords('cases'))[0]).toMatchObject({
    court: 'مأمورية استئناف العريش',
    caseNumber: '5602',
    caseYear: 143,
  });
  expect(await phone.findText('٥٦٠٢ لسنة ١٤٣ ق')).toBeOnTheScreen();
  expect(phone.queryText('الخصم، مستأنف ضده')).toBeOnTheScreen();
});

test('the decision "reserved for judgment" sets its own status', async () => {
  const owner = await server.createOwner();
  await owner.createRecord('hearings', {
    caseId: (await owner.createCase()).id,
    dateTime: fromCairoTime('2027-01-14', '09:00'),
  });
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls(CASE_TITLE, 'تسجيل القرار', 'حجز للحكم', 'أسبوعان', 'حفظ وإضافة الجلسة القادمة');

  expect(await phone.findText('محجوزة للحكم')).toBeOnTheScreen();
});

test('a note that the server refuses shows in the "not saved" list with its text', async () => {
  const owner = await server.createOwner();
  const lawyer = await server.addMember(owner, 'lawyer');
  const { id } = await lawyer.createCase();
  const phone = await TestPhone.startAs(lawyer);

  phone.setConnected(false);
  await phone.tapControls('القضايا', CASE_TITLE, 'الملاحظات', 'إضافة ملاحظة');
  await phone.typeText('نص الملاحظة', 'الشاهد مسافر');
  await phone.tapControls('حفظ');
  await phone.waitForRemoval('ملاحظة جديدة');
  await owner.patchRecord('cases', id, { assignedUids: [] });
  phone.setConnected(true);
  await phone.findText('هذا الملف لم يعد متاحًا');
  await phone.tapControls('رجوع', /^تعديل واحد لم يُحفظ/);

  expect(await phone.findText(/الشاهد مسافر/)).toBeOnTheScreen();
});

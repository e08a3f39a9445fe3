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

test('the form adds a client offline and keeps its typed text', async () => {
  const owner = await server.createOwner();
  const phone = await TestPhone.startAs(owner);
  phone.setConnected(false);

  await phone.tapControls('القضايا', 'إضافة قضية');
  await phone.typeText('رقم القضية', '٧٧');
  await phone.tapControls('الموكل');
  await phone.typeText('بحث', 'هدى سمير');
  await phone.tapControls('إضافة موكل', 'حفظ الموكل واختياره');
  await phone.waitForRemoval('موكل جديد');
  await phone.tapControls('المحكمة', 'محكمة حلوان الابتدائية', 'حفظ');
  phone.setConnected(true);

  await waitFor(async () => expect(await owner.listRecords('cases')).toHaveLength(1));
  const [{ clientId, caseNumber }] = await owner.listRecords('cases');
  expect(caseNumber).toBe('77');
  expect(await owner.listRecords('clients')).toMatchObject([{ id: clientId, name: 'هدى سمير' }]);
});

test('a card without a next hearing names the last one, and flags it when it has no result', async () => {
  const owner = await server.createOwner();
  const dateTime = fromCairoTime('2027-01-03', '09:00');
  for (const result of ['', 'حكم حضوري'])
    await owner.createRecord('hearings', { caseId: (await owner.createCase()).id, dateTime, result });
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls('القضايا');

  expect(await phone.findText('جلسة ٣ يناير بلا قرار')).toBeOnTheScreen();
  expect(phone.queryText('آخر جلسة ٣ يناير')).toBeOnTheScreen();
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

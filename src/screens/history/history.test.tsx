import { fromCairoTime, getFollowingHearingId } from '@dosseh/domain';
import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';

const CITATION = '١٢٤٥ لسنة ٢٠٢٦ مدني كلي';
const CASE_HISTORY = ['القضايا', CITATION, 'خيارات', 'سجل التعديلات'];
const server = setUpServer('memory');
let owner;
let caseId;
let clientId;

beforeEach(async () => {
  server.clock.setTime(fromCairoTime('2027-01-14', '12:00'));
  owner = await server.createOwner();
  ({ id: caseId, clientId } = await owner.createCase());
});

async function startSearch(query) {
  const phone = await TestPhone.startAs(owner);
  phone.setConnected(false);
  await phone.tapControls('البحث في المكتب');
  await phone.typeText('بحث', query);
  return phone;
}

test('an offline search finds a note by another spelling and opens it', async () => {
  await owner.createRecord('notes', { caseId, text: 'الشاهدة فاطمة مصطفى' });
  const phone = await startSearch('فاطمه مصطفي');
  expect(phone.queryText('لا توجد نتائج')).toBeNull();
  await phone.findText('نتيجة واحدة');
  await phone.tapControls('الشاهدة فاطمة مصطفى');
  expect(await phone.findText(CITATION)).toBeTruthy();
});

test('a group with more matches than it shows states its count and opens in full', async () => {
  for (const number of [1, 2, 3, 4]) await owner.createRecord('clients', { name: `شركة ${number}` });
  const phone = await startSearch('شركه');
  await phone.findText('الموكلون (٤)');
  await phone.tapControls('عرض الكل');
  await waitFor(() => expect(phone.screen.queryAllByText(/^شركة \d$/)).toHaveLength(4));
});

test("a value that lost a merge is restored from the client's history", async () => {
  await owner.patchRecord('clients', clientId, { name: 'أحمد منصور' }, 1);
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls('الموكلون', 'أحمد عبد الله منصور', 'خيارات', 'سجل التعديلات');
  await phone.findText('لم تُطبَّق لوجود تعديل أحدث');
  await phone.tapControls('استعادة الاسم: أحمد منصور');
  await phone.answerDialog('استعادة');
  await phone.findControl('استعادة الاسم: أحمد عبد الله منصور');
  expect((await owner.getRecord('clients', clientId)).body.name).toBe('أحمد منصور');
});

test('restoring a next date moves the following hearing', async () => {
  const [dateTime, nextDate, wrongDate] = ['01-10', '02-07', '03-07'].map((day) =>
    fromCairoTime(`2027-${day}`, '09:00'),
  );
  const { id } = await owner.createRecord('hearings', { caseId, dateTime, result: 'تأجيل', nextDate });
  await owner.patchRecord('hearings', id, { nextDate: wrongDate });
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls(...CASE_HISTORY, /^استعادة الجلسة القادمة: ٧ فبراير/);
  await phone.answerDialog('استعادة');
  await waitFor(async () =>
    expect((await owner.getRecord('hearings', getFollowingHearingId(id))).body.dateTime).toBe(nextDate),
  );
});

test('the history asks for a connection, and loads once there is one', async () => {
  const phone = await TestPhone.startAs(owner);
  phone.setConnected(false);
  await phone.tapControls(...CASE_HISTORY);
  await phone.findText(/يحتاج إلى اتصال/);
  phone.setConnected(true);
  expect(await phone.findControl('عرض البيانات')).toBeTruthy();
});

test('a note is restored offline together with its deleted case', async () => {
  const { id } = await owner.createRecord('notes', { caseId, text: 'أصل العقد' });
  await owner.deleteRecord('notes', id);
  await owner.deleteRecord('cases', caseId);
  const phone = await TestPhone.startAs(owner);
  phone.setConnected(false);
  await phone.tapControls('المزيد', 'المحذوفات', 'استعادة أصل العقد');
  await phone.answerDialog('استعادة');
  await phone.findText('لا توجد محذوفات');
  phone.setConnected(true);
  await waitFor(async () => expect((await owner.getRecord('notes', id)).status).toBe(200));
});

test('a read-only office sees its trash and cannot restore', async () => {
  await owner.deleteRecord('cases', caseId);
  await server.updateOffice(owner, { subscriptionUntil: '2027-01-01' });
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls('المزيد', 'المحذوفات');
  await phone.findText('متبقٍ ٣٠ يومًا');
  expect(phone.queryText('استعادة')).toBeNull();
});

import { fromCairoTime } from '@dosseh/domain';
import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';

const CASE_TITLE = '١٢٤٥ لسنة ٢٠٢٦ مدني كلي';
const OFFLINE_BANNER = /^بدون اتصال/;
const ADJOURNMENT_TAPS = ['القرار', 'للمذكرات', '٤ أسابيع', 'حفظ وإضافة الجلسة القادمة'];
const server = setUpServer('memory');
let owner;
let clientId;
let caseId;

beforeEach(async () => {
  server.clock.setTime(fromCairoTime('2027-01-14', '08:00'));
  owner = await server.createOwner();
  clientId = (await owner.createRecord('clients', { name: 'أحمد عبد الله', mobile: '01000000123' })).id;
  caseId = (await owner.createCase({ clientId, clientCapacity: 'defendant' })).id;
  await owner.createRecord('litigants', { caseId, name: 'مصطفى أبو بكر', capacity: 'plaintiff' });
  await owner.createRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-14', '09:00') });
});

describe('the client update', () => {
  test('opens WhatsApp with the decision and the next date', async () => {
    const phone = await TestPhone.startAs(owner);
    await phone.tapControls(...ADJOURNMENT_TAPS, 'إبلاغ الموكل', 'إرسال من واتساب');

    await waitFor(() => expect(phone.services.systemActions.calls.at(-1).action).toBe('openUrl'));
    const url = decodeURIComponent(phone.services.systemActions.calls.at(-1).text);
    expect(url).toContain('whatsapp://send?phone=201000000123&text=');
    expect(url).toContain('القرار: تأجيل للمذكرات\nالجلسة القادمة: الخميس ١١ فبراير ٢٠٢٧.');
  });

  test("goes to the client's portal thread", async () => {
    await owner.sendRequest('POST', `/clients/${clientId}/portal-code`);
    const phone = await TestPhone.startAs(owner);
    await phone.tapControls(...ADJOURNMENT_TAPS, 'إبلاغ الموكل', 'إرسال في بوابة الموكل');

    await waitFor(async () =>
      expect((await owner.listRecords('messages', { clientId }))[0].text).toContain('تأجيل للمذكرات'),
    );
  });
});

describe('the conflict check', () => {
  test('warns offline, says that it checked only this phone, and does not block the save', async () => {
    const phone = await TestPhone.startAs(owner);
    phone.setConnected(false);
    await phone.tapControls('الموكلون', 'إضافة موكل');
    await phone.typeText('الاسم', 'مصطفي ابوبكر');

    expect(
      await phone.findText(`تعارض مصالح محتمل: مصطفى أبو بكر خصم في القضية ${CASE_TITLE}.`),
    ).toBeOnTheScreen();
    expect(await phone.findText(/في نسخة هذا الهاتف فقط/)).toBeOnTheScreen();
    await phone.tapControls('حفظ');
    expect(await phone.findText('لا قضايا لهذا الموكل بعد.')).toBeOnTheScreen();
  });

  test('tells a lawyer to ask the owner about a case that is not theirs', async () => {
    const phone = await TestPhone.startAs(await server.addMember(owner, 'lawyer'));
    await phone.tapControls('الموكلون', 'إضافة موكل');
    await phone.typeText('الاسم', 'مصطفي ابوبكر');

    expect(await phone.findText('تعارض مصالح محتمل. راجع مالك المكتب.')).toBeOnTheScreen();
  });

  test('repeats on reconnect for a client saved offline, and warns until the lawyer confirms', async () => {
    const phone = await TestPhone.startAs(await server.addMember(owner, 'lawyer'));
    phone.setConnected(false);
    await phone.addClient('مصطفي ابوبكر');
    phone.setConnected(true);

    const warning = 'تعارض مصالح محتمل في اسم حُفظ قبل فحصه: مصطفي ابوبكر';
    await phone.tapControls(warning);
    await phone.answerDialog('راجعته');
    await phone.waitForRemoval(warning);
  });

  test('repeats on reconnect for an opponent saved offline', async () => {
    const phone = await TestPhone.startAs(owner);
    phone.setConnected(false);
    await owner.createRecord('clients', { name: 'هدى سمير' });
    await phone.tapControls(CASE_TITLE, 'خيارات', 'تعديل القضية');
    await phone.typeText('اسم الخصم ١', 'هدي سمير');
    await phone.tapControls('حفظ');
    await phone.waitForRemoval('حفظ');
    phone.setConnected(true);

    expect(await phone.findText(/في اسم حُفظ قبل فحصه: هدي سمير/)).toBeOnTheScreen();
  });

  test('warns of a new opponent who is a client', async () => {
    const phone = await TestPhone.startAs(owner);
    await phone.tapControls('القضايا', 'إضافة قضية', 'إضافة خصم');
    await phone.typeText('اسم الخصم ١', 'احمد عبدالله');

    expect(await phone.findText('تعارض مصالح محتمل: أحمد عبد الله من موكلي المكتب.')).toBeOnTheScreen();
  });
});

test('a power of attorney added on the case is in the PDF of the roll', async () => {
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls(CASE_TITLE, 'ربط توكيل بالقضية');
  await phone.typeText('رقم التوكيل', '4821');
  await phone.typeText('سنة التوكيل', '٢٠٢٦');
  await phone.tapControls('حفظ');
  await phone.findText('٤٨٢١ لسنة ٢٠٢٦');
  await phone.tapControls('رجوع', 'رول اليوم', 'إرسال PDF');

  await waitFor(() => expect(phone.services.fileSharing.sharedFiles).toHaveLength(1), { timeout: 60_000 });
  expect(phone.services.printer.createdPdfs[0].html.includes('توكيل عام قضايا رقم ٤٨٢١ لسنة ٢٠٢٦')).toBe(
    true,
  );
});

async function openAppealForm(phone) {
  await phone.tapControls(CASE_TITLE, 'إقامة طعن', 'المحكمة');
  await phone.typeText('بحث', 'محكمة استئناف القاهرة');
  await phone.tapControls('محكمة استئناف القاهرة');
}

test('filing an appeal creates a linked case with the parties in their new capacities', async () => {
  await owner.patchRecord('cases', caseId, { status: 'decided' });
  const phone = await TestPhone.startAs(owner);
  await openAppealForm(phone);
  await phone.tapControls('إنشاء ملف الطعن');

  expect(await phone.findText('الموكل، مستأنف')).toBeOnTheScreen();
  expect(await phone.findText('الخصم، مستأنف ضده')).toBeOnTheScreen();
  await phone.tapControls('المرحلة السابقة');
  expect(await phone.findText('مطعون فيها')).toBeOnTheScreen();
  await waitFor(async () => expect(await owner.listRecords('stageLinks')).toHaveLength(1));
});

test('two offline phones that file the same appeal create one case, which keeps the typed circuit', async () => {
  const lawyer = await server.addMember(owner, 'lawyer');
  await owner.patchRecord('cases', caseId, { status: 'decided', assignedUids: [lawyer.uid] });
  const phones = [await TestPhone.startAs(owner), await TestPhone.startAs(lawyer)];
  for (const phone of phones) {
    phone.setConnected(false);
    await openAppealForm(phone);
    if (phone === phones[0]) await phone.typeText('الدائرة', '7');
    await phone.tapControls('إنشاء ملف الطعن');
    await phone.findText('المرحلة السابقة');
  }
  for (const phone of phones) {
    await phone.findText(OFFLINE_BANNER);
    phone.setConnected(true);
    await phone.waitForRemoval(OFFLINE_BANNER);
  }

  const appeals = (await owner.listRecords('cases')).filter(({ id }) => id !== caseId);
  expect(appeals).toMatchObject([{ circuit: '7' }]);
  expect(await owner.listRecords('litigants', { caseId: appeals[0].id })).toHaveLength(1);
});

test('the form of a task has no save button in a read-only office', async () => {
  await owner.createRecord('tasks', {
    caseId,
    title: 'سحب الحكم',
    assigneeUid: owner.uid,
    dueDate: '2027-01-20',
  });
  await server.updateOffice(owner, { subscriptionUntil: '2020-01-01' });
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls(CASE_TITLE, 'سحب الحكم');

  await phone.screen.findByDisplayValue('سحب الحكم');
  expect(phone.queryText('حفظ')).toBeNull();
});

test('a bailiff paper needs attention until it is recorded as served', async () => {
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls(CASE_TITLE, 'إضافة مهمة', 'ورقة محضرين');
  await phone.typeText('المطلوب', 'إعادة إعلان');
  await phone.pickDateOrTime('موعد استلام الورقة', '2027-01-13');
  await phone.tapControls('حفظ');
  await phone.findText('إعادة إعلان');

  await phone.tapControls('رجوع', 'ورقة محضرين لم ترجع لجلسة ١٤ يناير', 'أُعلنت', 'حفظ');

  await phone.findText('رول اليوم');
  expect(phone.queryText(/لم ترجع/)).toBeNull();
  await waitFor(async () =>
    expect((await owner.listRecords('tasks'))[0]).toMatchObject({
      serviceOutcome: 'served',
      returnDate: '2027-01-14',
      done: true,
    }),
  );
});

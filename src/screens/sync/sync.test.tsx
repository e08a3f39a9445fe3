import { fromCairoTime } from '@dosseh/domain';
import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../../../tests/support/TestPhone';

const LOADING_TEXT = 'جارٍ فتح باقي بيانات المكتب';
const PENDING_CHECK_TEXT = /^يُفحص تعارض الجلسات/;

const server = setUpServer('mysql');
let owner;
let hearing;

beforeEach(async () => {
  server.clock.setTime(fromCairoTime('2027-01-10', '08:00'));
  owner = await server.createOwner();
  const { id: caseId } = await owner.createCase();
  hearing = await owner.createRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-10', '09:00') });
  await owner.createRecord('clients', { name: 'موكل بلا جلسات' });
});

/** Returns a restarted phone whose copy stays unloaded until `resumeReads` is called. */
async function restartWithSlowDisk() {
  const phone = await TestPhone.startAs(owner);
  const { fileStore } = phone.services;
  await waitFor(() => expect([...fileStore.files.keys()].join()).toContain('/days/manifest'));
  const resumeReads = fileStore.suspendReads('/segments/');
  phone.startApp();
  await phone.findText(LOADING_TEXT);
  return { phone, resumeReads };
}

test('a result begun while the copy loads is kept, and is checked for conflicts once it has loaded', async () => {
  const { phone, resumeReads } = await restartWithSlowDisk();
  await phone.tapControls('القرار');
  await phone.typeText('نص القرار', 'تأجيل للاطلاع');
  await phone.findText(PENDING_CHECK_TEXT);
  resumeReads();
  await phone.waitForRemoval(PENDING_CHECK_TEXT);
  await phone.tapControls('حفظ دون جلسة قادمة');
  await waitFor(async () =>
    expect((await owner.getRecord('hearings', hearing.id)).body.result).toBe('تأجيل للاطلاع'),
  );
});

test('another screen shows no partial list while the copy loads', async () => {
  const { phone, resumeReads } = await restartWithSlowDisk();
  await phone.tapControls('الموكلون');
  await phone.findText(LOADING_TEXT);
  expect(phone.screen.queryByLabelText('إضافة موكل')).toBeNull();
  resumeReads();
  await phone.findText('موكل بلا جلسات');
});

test('a client that a restore lost is offered and resent', async () => {
  const restoreOffice = await requireInNode('./tests/support/officeBackup').backUpOffice(owner);
  const { id } = await owner.createRecord('clients', { name: 'سعاد فهمي' });
  const phone = await TestPhone.startAs(owner);
  await restoreOffice();
  phone.setConnected(true);
  await phone.tapControls(/^استُعيد الخادم/);
  await phone.findText(/سعاد فهمي/);
  await phone.tapControls('إعادة إرسال الكل');
  await waitFor(async () => expect((await owner.getRecord('clients', id)).body.name).toBe('سعاد فهمي'));
});

import { fromCairoTime } from '@dosseh/domain';
import { waitFor } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { listLocalCopies } from '../../src/services/storage/localCopy';
import { setUpServer, TestPhone } from '../support/TestPhone';

const server = setUpServer('mysql');
const { signUpUser } = requireInNode('./tests/support/accountFixtures');

beforeEach(() => server.clock.setTime(fromCairoTime('2027-01-14', '08:00')));

test("check 8: entries made in airplane mode reach an invited member's phone", async () => {
  const ownerPhone = await TestPhone.startAs(await server.createOwner());
  await ownerPhone.tapControls('المزيد', 'أعضاء المكتب', 'دعوة عضو');
  await ownerPhone.typeText('الاسم', 'هالة');
  await ownerPhone.typeText('رقم الموبايل', '٠١٠٠ ٠٠٠ ٠٤٥٦');
  await ownerPhone.tapControls('سكرتارية', 'تسجيل الدعوة');
  await ownerPhone.waitForRemoval('تسجيل الدعوة');

  const { mobile } = await signUpUser(server, '+201000000456');
  const invitedPhone = new TestPhone(server);
  invitedPhone.startApp();
  await invitedPhone.signInWithPassword(mobile, TEST_PASSWORD);
  await invitedPhone.tapControls('قبول الدعوة');
  await invitedPhone.findText('الرئيسية');

  ownerPhone.setConnected(false);
  await ownerPhone.tapControls('رجوع');
  await ownerPhone.addClient('طارق حسن');
  await ownerPhone.tapControls('إضافة قضية', 'المحكمة', 'محكمة حلوان الابتدائية', 'حفظ', 'إضافة جلسة');
  await ownerPhone.pickDateOrTime('تاريخ الجلسة', '2027-01-14');
  await ownerPhone.tapControls('حفظ');
  await ownerPhone.findText(/^الخميس ١٤ يناير ٢٠٢٧، ٩:٠٠/);
  expect(invitedPhone.queryText(/طارق حسن/)).toBeNull();

  ownerPhone.setConnected(true);
  expect(await invitedPhone.findText(/حلوان الابتدائية، طارق حسن/)).toBeOnTheScreen();
});

test('check 12: Delete My Account refuses a wrong password, then signs out for good', async () => {
  const lawyer = await server.addMember(await server.createOwner(), 'lawyer');
  const phone = await TestPhone.startAs(lawyer);

  await phone.tapControls('المزيد', 'أمان الحساب', 'حذف حسابي');
  await phone.typeText('كلمة المرور', 'wrong password');
  await phone.tapControls('حذف حسابي نهائيًا');
  expect(await phone.findText('كلمة المرور غير صحيحة.')).toBeOnTheScreen();

  await phone.typeText('كلمة المرور', TEST_PASSWORD);
  await phone.tapControls('حذف حسابي نهائيًا');
  await phone.findText('حُذف حسابك');
  expect(listLocalCopies(phone.services)).toEqual([]);

  await phone.signInWithPassword(lawyer.mobile, TEST_PASSWORD);
  expect(await phone.findText('رقم الموبايل أو كلمة المرور غير صحيحة.')).toBeOnTheScreen();
});

test("a removed member's phone erases its copy, even after the subscription has ended", async () => {
  const owner = await server.createOwner();
  const lawyer = await server.addMember(owner, 'lawyer');
  await server.updateOffice(owner, { subscriptionUntil: '2027-01-13' });
  const lawyerPhone = await TestPhone.startAs(lawyer);
  const ownerPhone = await TestPhone.startAs(owner);

  await ownerPhone.tapControls('المزيد', 'أعضاء المكتب', lawyer.name, 'إزالة من المكتب');
  await ownerPhone.answerDialog('إزالة من المكتب');

  await lawyerPhone.findText(/^انتهت عضويتك في المكتب/);
  expect(listLocalCopies(lawyerPhone.services)).toEqual([]);
});

test("cases distributed offline count in the lawyer's load and then reach the lawyer", async () => {
  const owner = await server.createOwner();
  const lawyer = await server.addMember(owner, 'lawyer');
  const { id: caseId } = await owner.createCase();
  await owner.createCase({ status: 'closed' });
  await owner.createRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-17', '09:00') });
  const phone = await TestPhone.startAs(owner);

  phone.setConnected(false);
  await phone.tapControls('المزيد', 'أعضاء المكتب', 'توزيع القضايا', 'تحديد الكل', 'إسناد قضيتين');
  await phone.tapControls('إبقاء المحامين الحاليين', lawyer.name, 'حفظ');
  await phone.findText('حدّد قضية أو أكثر');
  await phone.tapControls('رجوع');
  await waitFor(() =>
    expect(phone.screen.getAllByText('قضية واحدة، جلسة واحدة خلال ٧ أيام')).toHaveLength(2),
  );

  phone.setConnected(true);
  await waitFor(async () => expect(await lawyer.listRecords('cases')).toHaveLength(2));
});

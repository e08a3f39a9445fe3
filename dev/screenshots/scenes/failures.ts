import { writeEdits } from '../../seed/officeFixtures';
import { getSampleId } from '../../seed/seedContext';
import { TEST_LOGINS, TEST_PASSWORD } from '../../seed/testLogins';
import type { Scene, SceneDriver } from '../scene';

async function causeRenderError(driver: SceneDriver): Promise<void> {
  await driver.page.evaluate(
    `void Object.defineProperty(standIns.appInfo, 'version', { get() { throw new RangeError(); } })`,
  );
  await driver.tapControls('المزيد', 'حجم القراءة والمظهر');
  await driver.waitForText('إعادة فتح دوسيه');
}

async function failFirstSync(driver: SceneDriver): Promise<void> {
  await driver.page.route(/\/sync\/pull/, (route) => route.abort());
  await driver.tapControls('الدخول بكلمة المرور');
  await driver.typeText('رقم الموبايل', TEST_LOGINS.owner.mobile);
  await driver.typeText('كلمة المرور', TEST_PASSWORD);
  await driver.tapControls('دخول');
  await driver.waitForText('لم يكتمل تنزيل بيانات المكتب');
}

/** Adds a note offline, while the owner removes its author from the case. */
async function openRejectedNote(driver: SceneDriver): Promise<void> {
  const { context, members } = driver.seed;
  await driver.disconnectNetwork();
  await driver.tapControls('القضايا', /^٣١٨ لسنة/, 'الملاحظات', 'إضافة ملاحظة');
  await driver.typeText('نص الملاحظة', 'الشاهد مسافر حتى آخر الشهر، ونطلب أجلًا لسماعه.');
  await driver.tapControls('حفظ', 'رجوع');
  await writeEdits(context, members.owner, [
    { resource: 'cases', id: getSampleId('alimony'), fields: { assignedUids: [] } },
  ]);
  await driver.page.evaluate('standIns.deviceStatus.setConnected(true)');
  await driver.tapControls(/^تعديل واحد لم يُحفظ/);
}

export const SCENES: Scene[] = [
  { name: 'failure-crash', isCrashExpected: true, navigate: causeRenderError },
  { name: 'failure-first-sync', login: 'nobody', navigate: failFirstSync },
  { name: 'failure-not-saved', login: 'lawyer', height: 1300, navigate: openRejectedNote },
];

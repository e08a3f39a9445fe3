import type { Scene, SceneDriver } from '../scene';

const NEW_MOBILE = '+201099900050';

async function requestCode(driver: SceneDriver): Promise<void> {
  await driver.typeText('رقم الموبايل', NEW_MOBILE);
  await driver.tapControls('إرسال الكود على واتساب');
  await driver.typeText('كود التحقق', '482');
}

async function verifyCode(driver: SceneDriver): Promise<void> {
  await requestCode(driver);
  await driver.typeText(
    'كود التحقق',
    driver.server.standIns.whatsApp.lastMessagesByMobile.get(NEW_MOBILE)?.code ?? '',
  );
  await driver.tapControls('تأكيد');
  await driver.typeText('اسمك', 'منى الشريف');
}

export const SCENES: Scene[] = [
  { name: 'auth-sign-in', login: 'nobody' },
  {
    name: 'auth-password',
    login: 'nobody',
    navigate: (driver) => driver.tapControls('الدخول بكلمة المرور', 'دخول'),
  },
  { name: 'auth-code', login: 'nobody', navigate: requestCode },
  { name: 'auth-account', login: 'nobody', navigate: verifyCode },
  {
    name: 'auth-office',
    login: 'nobody',
    navigate: async (driver) => {
      await verifyCode(driver);
      await driver.typeText('كلمة المرور', 'a long password');
      await driver.tapControls(/^أوافق/, 'إنشاء الحساب');
      await driver.waitForText('اسم المكتب');
    },
  },
];

import { addCalendarDays } from '@dosseh/domain';
import { startSession } from '../../../server/src/auth/sessionService';
import { setSubscription } from '../../../server/src/offices/subscriptionService';
import { INVITED_MOBILE } from '../../seed/seedInvitation';
import { TEST_PASSWORD } from '../../seed/testLogins';
import type { Scene, SceneDriver } from '../scene';

const MEMBERS_PATH = ['المزيد', 'أعضاء المكتب'];
const SECURITY_PATH = ['المزيد', 'أمان الحساب'];
const SELECTION_PATH = [...MEMBERS_PATH, 'توزيع القضايا', 'كريم عبد الحميد', 'تحديد الكل'];

function createTapScene(name: string, controls: string[], login?: Scene['login']): Scene {
  return { name, login, navigate: (driver) => driver.tapControls(...controls) };
}

async function endSubscriptionIn(driver: SceneDriver, dayCount: number): Promise<void> {
  const { context, members, today } = driver.seed;
  await setSubscription(context, members.owner.officeId, addCalendarDays(today, dayCount));
  context.liveUpdates.signalOffice(members.owner.officeId);
  await driver.waitForText('اشتراك المكتب');
}

export const SCENES: Scene[] = [
  createTapScene('team-members', MEMBERS_PATH),
  createTapScene('team-members-empty', MEMBERS_PATH, 'newOwner'),
  createTapScene('team-invite', [...MEMBERS_PATH, 'دعوة عضو']),
  createTapScene('team-permissions', [...MEMBERS_PATH, 'عمر فتحي']),
  createTapScene('team-distribution', SELECTION_PATH),
  createTapScene('team-assignment', [...SELECTION_PATH, 'إسناد ٣ قضايا']),
  createTapScene('security', SECURITY_PATH),
  createTapScene('security-password', [...SECURITY_PATH, 'تغيير كلمة المرور', 'حفظ']),
  createTapScene('security-transfer', [...SECURITY_PATH, 'نقل ملكية المكتب']),
  createTapScene('security-delete-account', [...SECURITY_PATH, 'حذف حسابي'], 'lawyer'),
  createTapScene('settings-display', ['المزيد', 'حجم القراءة والمظهر']),
  createTapScene('settings-privacy', ['الخصوصية وشروط الاستخدام'], 'nobody'),
  {
    name: 'team-join',
    login: 'nobody',
    navigate: async (driver) => {
      await driver.typeText('رقم الموبايل', INVITED_MOBILE);
      await driver.tapControls('إرسال الكود على واتساب');
      await driver.waitForText('أدخل الكود');
      const message = driver.server.standIns.whatsApp.lastMessagesByMobile.get(INVITED_MOBILE);
      await driver.typeText('كود التحقق', message?.code ?? '');
      await driver.tapControls('تأكيد');
      await driver.typeText('اسمك', 'عمر فتحي');
      await driver.typeText('كلمة المرور', TEST_PASSWORD);
      await driver.tapControls(/^أوافق/, 'إنشاء الحساب');
      await driver.waitForText('قبول الدعوة');
    },
  },
  {
    name: 'security-devices',
    navigate: async (driver) => {
      const { uid, mobile } = driver.seed.members.owner;
      await startSession(driver.seed.context, { uid, mobile, signInMethod: 'code', deviceName: 'iPhone 13' });
      await driver.tapControls(...SECURITY_PATH, 'الأجهزة');
    },
  },
  {
    name: 'security-lock',
    navigate: async (driver) => {
      await driver.tapControls(...SECURITY_PATH, 'قفل التطبيق');
      await driver.page.evaluate(`
        standIns.screenLock.isUserRecognized = false;
        standIns.deviceStatus.setForeground(false);
        standIns.clock.advanceTime(60_000);
        standIns.deviceStatus.setForeground(true);
      `);
    },
  },
  { name: 'subscription-expired', navigate: (driver) => endSubscriptionIn(driver, -1) },
  {
    name: 'subscription-read-only-form',
    navigate: async (driver) => {
      await endSubscriptionIn(driver, -1);
      await driver.tapControls('المزيد', 'المهام وأوراق المحضرين', 'إعلان صحيفة الدعوى');
    },
  },
  {
    name: 'subscription-renewal',
    navigate: async (driver) => {
      await endSubscriptionIn(driver, 9);
      await driver.tapControls(/^ينتهي اشتراك المكتب/);
    },
  },
];

import { formatProfileLink } from '@dosseh/domain';
import { SAMPLE_CLIENTS } from '../../seed/sampleData';
import { PORTAL_LOGIN } from '../../seed/seedPortal';
import type { Scene, SceneDriver } from '../scene';

export async function openPortal(driver: SceneDriver, ...controlNames: (string | RegExp)[]): Promise<void> {
  await driver.typeText('رقم الموبايل', PORTAL_LOGIN.mobile);
  await driver.tapControls('أنا موكل');
  await driver.typeText('كود الدخول', PORTAL_LOGIN.accessCode);
  await driver.tapControls('دخول');
  await driver.waitForText('قضاياي');
  await driver.tapControls(...controlNames);
}

function openClient(driver: SceneDriver, ...controlNames: string[]): Promise<void> {
  return driver.tapControls('الموكلون', SAMPLE_CLIENTS.ahmed.name, ...controlNames);
}

async function openProfileLink(driver: SceneDriver): Promise<void> {
  await driver.page.evaluate(
    `standIns.appLinks.openUrl('${formatProfileLink(driver.seed.members.lawyer.uid)}')`,
  );
  await driver.waitForText('التخصصات');
}

export const SCENES: Scene[] = [
  { name: 'portal-sign-in', login: 'nobody', navigate: (driver) => driver.tapControls('أنا موكل') },
  { name: 'portal-home', login: 'nobody', navigate: openPortal },
  {
    name: 'portal-case',
    login: 'nobody',
    height: 1400,
    navigate: (driver) => openPortal(driver, 'جلستك القادمة'),
  },
  { name: 'portal-documents', login: 'nobody', navigate: (driver) => openPortal(driver, 'المستندات') },
  { name: 'portal-messages', login: 'nobody', navigate: (driver) => openPortal(driver, 'الرسائل') },
  { name: 'portal-more', login: 'nobody', navigate: (driver) => openPortal(driver, 'المزيد') },
  {
    name: 'portal-code',
    navigate: async (driver) => {
      await driver.tapControls('الموكلون', SAMPLE_CLIENTS.eman.name, 'بوابة الموكل', 'إصدار كود الدخول');
      await driver.waitForText('إرسال للموكل');
    },
  },
  { name: 'portal-preview', login: 'secretary', navigate: (driver) => openClient(driver, 'ما يراه الموكل') },
  {
    name: 'messages-inbox',
    login: 'lawyer',
    navigate: (driver) => driver.tapControls('المزيد', 'رسائل الموكلين'),
  },
  {
    name: 'messages-thread',
    navigate: async (driver) => {
      await openClient(driver, 'الرسائل');
      await driver.disconnectNetwork();
      await driver.tapControls('إرفاق مستند', 'صحيفة الدعوى');
    },
  },
  {
    name: 'profile-editor',
    login: 'lawyer',
    height: 1300,
    navigate: (driver) => driver.tapControls('المزيد', 'صفحتي العامة'),
  },
  { name: 'profile-public', login: 'nobody', navigate: openProfileLink },
  {
    name: 'profile-contact',
    login: 'nobody',
    navigate: async (driver) => {
      await openProfileLink(driver);
      await driver.tapControls('طلب تواصل');
    },
  },
  {
    name: 'profile-requests',
    login: 'lawyer',
    navigate: (driver) => driver.tapControls('المزيد', 'رسائل الموكلين', 'طلبات التواصل'),
  },
  {
    name: 'profile-web-page',
    login: 'nobody',
    navigate: async ({ page, server, seed }) => {
      await page.goto(`${server.url}/lawyers/${seed.members.lawyer.uid}`);
    },
  },
];

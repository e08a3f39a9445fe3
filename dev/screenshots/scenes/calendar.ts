import type { Scene } from '../scene';

export const SCENES: Scene[] = [
  { name: 'calendar-month', height: 1000, navigate: (driver) => driver.tapControls('الأجندة') },
  {
    name: 'calendar-week',
    height: 1000,
    navigate: (driver) => driver.tapControls('الأجندة', 'أسبوع', 'الأسبوع التالي'),
  },
  {
    name: 'calendar-permission-denied',
    navigate: async (driver) => {
      await driver.tapControls('الأجندة', 'أسبوع', /^أجندة .*كريم/);
      await driver.page.evaluate(
        "standIns.notifications.permission = 'denied'; standIns.deviceStatus.setForeground(true)",
      );
      await driver.waitForText('الإشعارات متوقفة');
    },
  },
  { name: 'calendar-empty', login: 'newOwner', navigate: (driver) => driver.tapControls('الأجندة') },
  { name: 'calendar-appointment', navigate: (driver) => driver.tapControls('الأجندة', 'توقيع عقد التأسيس') },
  { name: 'notifications', navigate: (driver) => driver.tapControls(/^الإشعارات/) },
  { name: 'notifications-empty', login: 'newOwner', navigate: (driver) => driver.tapControls('الإشعارات') },
];

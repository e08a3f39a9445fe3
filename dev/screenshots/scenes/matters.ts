import type { Scene } from '../scene';

const MATTER_LIST = ['المزيد', 'الأعمال غير القضائية'];
const MATTER_DETAIL = [...MATTER_LIST, 'تأسيس شركة ذات مسئولية محدودة'];

export const SCENES: Scene[] = [
  { name: 'matter-list', navigate: (driver) => driver.tapControls(...MATTER_LIST) },
  { name: 'matter-list-empty', login: 'newOwner', navigate: (driver) => driver.tapControls(...MATTER_LIST) },
  { name: 'matter-detail', navigate: (driver) => driver.tapControls(...MATTER_DETAIL) },
  { name: 'matter-form', navigate: (driver) => driver.tapControls(...MATTER_LIST, 'إضافة عمل', 'رخصة محل') },
  {
    name: 'matter-step-form',
    navigate: (driver) => driver.tapControls(...MATTER_DETAIL, 'القيد في السجل التجاري'),
  },
];

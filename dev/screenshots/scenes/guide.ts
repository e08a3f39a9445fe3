import type { Scene } from '../scene';

export const SCENES: Scene[] = [
  { name: 'guide', navigate: (driver) => driver.tapControls('المزيد', 'دليل الاستخدام', 'يوم الجلسة') },
];

import type { Scene } from '../scene';

const CASE_TITLE = /^١٢٤٥ لسنة/;

export const SCENES: Scene[] = [
  { name: 'home' },
  { name: 'home-empty', login: 'newOwner' },
  {
    name: 'hearing-result',
    navigate: (driver) => driver.tapControls(/^قرار جلسة ١٢٤٥/, 'للمذكرات', '٤ أسابيع'),
  },
  { name: 'hearing-form', navigate: (driver) => driver.tapControls(CASE_TITLE, 'إضافة جلسة') },
  {
    name: 'client-list-offline',
    navigate: async (driver) => {
      await driver.disconnectNetwork();
      await driver.tapControls('الموكلون', 'إضافة موكل');
      await driver.typeText('الاسم', 'أميرة عبد الرحمن محمد عبد المقصود الدسوقي');
      await driver.tapControls('حفظ');
      await driver.waitForText('لا قضايا لهذا الموكل بعد.');
      await driver.tapControls('رجوع');
    },
  },
  { name: 'client-list-empty', login: 'newOwner', navigate: (driver) => driver.tapControls('الموكلون') },
  {
    name: 'client-detail',
    height: 1700,
    navigate: (driver) => driver.tapControls('الموكلون', 'أحمد عبد الله منصور'),
  },
  {
    name: 'client-form',
    navigate: async (driver) => {
      await driver.tapControls('الموكلون', 'إضافة موكل');
      await driver.typeText('الرقم القومي', '28503140101234');
      await driver.tapControls('حفظ');
    },
  },
  { name: 'case-list', navigate: (driver) => driver.tapControls('القضايا') },
  { name: 'case-filter', navigate: (driver) => driver.tapControls('القضايا', 'تصفية القضايا') },
  { name: 'case-detail', navigate: (driver) => driver.tapControls(CASE_TITLE) },
  { name: 'case-notes', navigate: (driver) => driver.tapControls(CASE_TITLE, 'الملاحظات') },
  {
    name: 'case-form',
    height: 1500,
    navigate: (driver) => driver.tapControls(CASE_TITLE, 'خيارات', 'تعديل القضية'),
  },
  { name: 'case-court-picker', navigate: (driver) => driver.tapControls('القضايا', 'إضافة قضية', 'المحكمة') },
  {
    name: 'case-new-client',
    navigate: (driver) => driver.tapControls('القضايا', 'إضافة قضية', 'الموكل', 'إضافة موكل'),
  },
  { name: 'more', height: 1400, navigate: (driver) => driver.tapControls('المزيد') },
  { name: 'sync', navigate: (driver) => driver.tapControls('المزيد', 'المزامنة') },
];

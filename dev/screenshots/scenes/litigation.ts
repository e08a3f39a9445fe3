import type { Scene } from '../scene';

const RESULT_BUTTON = /^قرار جلسة ١٢٤٥/;
const DECIDED_CASE = ['القضايا', /^٨٧٣ لسنة .* مدني كلي$/];
const DEADLINES = ['المزيد', 'المواعيد القانونية'];
const TASKS = ['المزيد', 'المهام وأوراق المحضرين'];

function defineScene(name: string, controls: (string | RegExp)[], height?: number): Scene {
  return { name, height, navigate: (driver) => driver.tapControls(...controls) };
}

export const SCENES: Scene[] = [
  defineScene('attention', [/لم يُسجَّل قرارها$/]),
  defineScene('deadline-proposal', [RESULT_BUTTON, 'حكم', 'حضوري']),
  defineScene('deadline-stay', [RESULT_BUTTON, 'أخرى', 'وقف اتفاقي', 'تعديل تاريخ البدء أو آخر يوم']),
  defineScene('deadline-details', [/^ميعاد استئناف ينتهي/]),
  defineScene('deadline-list', DEADLINES),
  {
    name: 'deadline-calculator',
    navigate: async (driver) => {
      await driver.tapControls(...DEADLINES, 'حاسبة المواعيد', 'بالكيلومتر');
      await driver.typeText('المسافة من الموطن إلى المحكمة', '١٣٥');
    },
  },
  defineScene('holiday-list', [...DEADLINES, 'العطلات الرسمية']),
  defineScene('holiday-form', [...DEADLINES, 'العطلات الرسمية', 'عيد الفطر']),
  defineScene('roll', ['رول اليوم']),
  defineScene('client-update', [
    RESULT_BUTTON,
    'للمذكرات',
    '٤ أسابيع',
    'حفظ وإضافة الجلسة القادمة',
    'إبلاغ الموكل',
  ]),
  {
    name: 'conflict-warning',
    navigate: async (driver) => {
      await driver.disconnectNetwork();
      await driver.tapControls('الموكلون', 'إضافة موكل');
      await driver.typeText('الاسم', 'وليد عادل مرسى');
      await driver.waitForText(/^تعارض مصالح محتمل/);
    },
  },
  {
    name: 'conflict-deferred',
    navigate: async (driver) => {
      await driver.disconnectNetwork();
      await driver.tapControls('الموكلون', 'إضافة موكل');
      await driver.typeText('الاسم', 'وليد عادل مرسى');
      await driver.tapControls('حفظ');
      await driver.page.evaluate('standIns.deviceStatus.setConnected(true)');
      await driver.waitForText(/في اسم حُفظ قبل فحصه/);
    },
  },
  defineScene('power-form', ['الموكلون', 'أحمد عبد الله منصور', /^٤٨٢١ حرف/]),
  defineScene('appeal-offer', DECIDED_CASE, 1200),
  defineScene('appeal-form', [...DECIDED_CASE, 'إقامة طعن'], 1200),
  defineScene('task-list', TASKS),
  defineScene('task-form', [...TASKS, 'إعلان صحيفة الدعوى'], 1200),
];

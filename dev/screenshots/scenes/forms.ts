import type { Scene, SceneDriver } from '../scene';

const CASE_TITLE = /^١٢٤٥ لسنة/;
const LIBRARY = ['المزيد', 'الصيغ والنماذج'];
const CASE_LIBRARY = ['القضايا', CASE_TITLE, 'خيارات', 'تعبئة صيغة'];
const ASSISTANT = ['المزيد', 'المساعد الذكي'];

async function prepareSummary(driver: SceneDriver): Promise<void> {
  await driver.tapControls(...ASSISTANT, 'تلخيص', 'إضافة قضية');
  await driver.typeText('بحث', '1245');
  await driver.tapControls(CASE_TITLE, 'قرارات الجلسات');
  await driver.typeText('المطلوب', 'لخّص سير الدعوى');
}

export const SCENES: Scene[] = [
  { name: 'template-list', navigate: (driver) => driver.tapControls(...LIBRARY) },
  {
    name: 'template-list-empty',
    login: 'newOwner',
    navigate: (driver) => driver.tapControls(...LIBRARY, 'صيغ المكتب'),
  },
  { name: 'template-letterhead', navigate: (driver) => driver.tapControls(...LIBRARY, 'ترويسة المكتب') },
  { name: 'template-fill', navigate: (driver) => driver.tapControls(...CASE_LIBRARY, 'توكيل خاص') },
  {
    name: 'template-preview',
    navigate: (driver) => driver.tapControls(...CASE_LIBRARY, 'إنذار على يد محضر', 'المعاينة'),
  },
  {
    name: 'template-edit-text',
    navigate: (driver) => driver.tapControls(...CASE_LIBRARY, 'توكيل خاص', 'المعاينة', 'تعديل النص'),
  },
  {
    name: 'template-form',
    height: 1200,
    navigate: (driver) => driver.tapControls(...LIBRARY, 'توكيل خاص', 'خيارات', 'نسخ إلى صيغ المكتب'),
  },
  {
    name: 'template-placeholders',
    navigate: (driver) => driver.tapControls(...LIBRARY, 'إضافة صيغة', 'إدراج بيان'),
  },
  {
    name: 'assistant-offline',
    navigate: async (driver) => {
      await driver.tapControls(...ASSISTANT);
      await driver.disconnectNetwork();
      await driver.typeText('المطلوب', 'إنذار بسداد الأجرة');
      await driver.tapControls('بدء الصياغة');
      await driver.waitForText(/يحتاج إلى اتصال/);
    },
  },
  {
    name: 'assistant-request',
    navigate: async (driver) => {
      await prepareSummary(driver);
      await driver.tapControls('عرض النص');
    },
  },
  {
    name: 'assistant-draft',
    height: 1250,
    navigate: async (driver) => {
      await prepareSummary(driver);
      await driver.tapControls('بدء التلخيص');
      await driver.waitForText('مسودة — تلزم المراجعة');
    },
  },
];

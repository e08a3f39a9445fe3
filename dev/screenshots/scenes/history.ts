import type { Scene, SceneDriver } from '../scene';

const SEARCH = 'البحث في المكتب';
const CASE_MENU = ['القضايا', /^١٢٤٥ لسنة/, 'خيارات'];
const TRASH = ['المزيد', 'المحذوفات'];

async function runSearch(driver: SceneDriver, query: string): Promise<void> {
  await driver.tapControls(SEARCH);
  await driver.typeText('بحث', query);
  await driver.waitForText(/نتيجة|نتيجتان|نتائج/);
}

export const SCENES: Scene[] = [
  { name: 'search-prompt', navigate: (driver) => driver.tapControls(SEARCH) },
  { name: 'search-names', navigate: (driver) => runSearch(driver, 'شركه') },
  { name: 'search-results', navigate: (driver) => runSearch(driver, 'اعلان') },
  { name: 'search-no-results', navigate: (driver) => runSearch(driver, 'غير موجود') },
  {
    name: 'history-case',
    height: 1200,
    navigate: async (driver) => {
      await driver.tapControls(...CASE_MENU, 'سجل التعديلات');
      await driver.waitForText('تعديل ملاحظة');
    },
  },
  {
    name: 'history-offline',
    navigate: async (driver) => {
      await driver.tapControls(...CASE_MENU);
      await driver.disconnectNetwork();
      await driver.tapControls('سجل التعديلات');
      await driver.waitForText('تعذّر التحميل');
    },
  },
  { name: 'trash-list', navigate: (driver) => driver.tapControls(...TRASH) },
  { name: 'trash-empty', login: 'newOwner', navigate: (driver) => driver.tapControls(...TRASH) },
];

import type { Scene, SceneDriver } from '../scene';

const HEADER = 'م,الموكل,التليفون,الرقم القومي,المحكمة,رقم الدعوى,الخصم,الجلسة,الحالة';

const CLEAN_CSV = `${HEADER}
1,سامي فؤاد حسن,1000000231,28001010100011,جنوب القاهرة الابتدائية,3110 لسنة 2026 مدني كلي,شركة النور,14/2/2027,مؤجلة
2,سامي فؤاد حسن,,,استئناف القاهرة,5710 لسنة 143 ق,عادل رمزي,9/3/2027,متداولة
3,ليلى عصام الدين,01100000232,,أسرة المعادي,412/2026,هاني وجدي,,منتهية`;

const DAMAGED_CSV = `${HEADER}
1,سامي فؤاد حسن,1000000231,2.8E+13,جنوب القاهرة الابتدائية,3110/2026,شركة النور,14/2/2027,مؤجلة
2,ليلى عصام الدين,0223456789,,أسرة المعادي,412/2026,هاني وجدي,31/2/2027,عند الخبير`;

function openTransfer(driver: SceneDriver): Promise<void> {
  return driver.tapControls('المزيد', 'استيراد وتصدير');
}

async function pickFile(driver: SceneDriver, bytes: Buffer, ...laterTaps: string[]): Promise<void> {
  await openTransfer(driver);
  await driver.page.evaluate(
    `standIns.pickers.queueFiles([{ name: 'قضايا المكتب.csv', bytes: new Uint8Array([${bytes.join()}]) }])`,
  );
  await driver.tapControls('استيراد من ملف');
  await driver.waitForText(/راجع الأعمدة|تعذّرت قراءة الملف/);
  await driver.tapControls(...laterTaps);
}

export const SCENES: Scene[] = [
  {
    name: 'transfer',
    navigate: async (driver) => {
      await openTransfer(driver);
      await driver.waitForText('قضايا فرع الجيزة.csv');
    },
  },
  { name: 'import-columns', navigate: (driver) => pickFile(driver, Buffer.from(CLEAN_CSV)) },
  { name: 'import-preview', navigate: (driver) => pickFile(driver, Buffer.from(CLEAN_CSV), 'معاينة') },
  { name: 'import-errors', navigate: (driver) => pickFile(driver, Buffer.from(DAMAGED_CSV), 'معاينة') },
  { name: 'import-encoding', navigate: (driver) => pickFile(driver, Buffer.from('c7e1e3e6dfe1', 'hex')) },
  {
    name: 'import-running',
    navigate: async (driver) => {
      const { officeId } = driver.seed.members.owner;
      const { database } = driver.server.context;
      for (const storedImport of await database.imports.listImports(officeId)) {
        await database.imports.saveImport({ ...storedImport, status: 'running', progress: 0.42 });
      }
      // A request that is never answered keeps the screen on its progress.
      await driver.page.route('**/imports', (route) =>
        route.request().method() === 'POST' ? undefined : route.continue(),
      );
      await pickFile(driver, Buffer.from(CLEAN_CSV), 'معاينة', 'استيراد');
    },
  },
  {
    name: 'import-done',
    navigate: async (driver) => {
      await pickFile(driver, Buffer.from(CLEAN_CSV), 'معاينة', 'استيراد');
      await driver.waitForText('تم الاستيراد');
    },
  },
];

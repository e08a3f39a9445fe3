import type { Scene, SceneDriver } from '../scene';

const OPEN_TAB = [/^١٢٤٥ لسنة/, 'المستندات'];
const OPEN_CAMERA = [...OPEN_TAB, 'إضافة مستند', 'التصوير بالكاميرا'];

async function capturePages(driver: SceneDriver): Promise<void> {
  await driver.tapControls(...OPEN_CAMERA);
  for (const countText of [/^صفحة واحدة$/, /^صفحتان$/, /^٣ صفحات$/]) {
    await driver.tapControls('تصوير الصفحة');
    await driver.waitForText(countText);
  }
  await driver.tapControls('تم', 'تدوير الصفحة ٣');
  await driver.typeText('اسم المستند', 'محضر الجلسة');
}

async function pickPdf(driver: SceneDriver, name: string, byteCount: number): Promise<void> {
  const file = `{ name: '${name}.pdf', mimeType: 'application/pdf', bytes: new Uint8Array(${byteCount}) }`;
  await driver.page.evaluate(`standIns.pickers.queueFiles([${file}])`);
  await driver.tapControls('إضافة مستند', 'اختيار ملف');
}

async function waitForPdfViewer(driver: SceneDriver): Promise<void> {
  await driver.waitForText('طباعة');
  await driver.page.waitForTimeout(2000);
}

export const SCENES: Scene[] = [
  { name: 'documents-tab', navigate: (driver) => driver.tapControls(...OPEN_TAB) },
  { name: 'documents-empty', navigate: (driver) => driver.tapControls(/^٣١٨ لسنة/, 'المستندات') },
  {
    name: 'documents-add',
    navigate: async (driver) => {
      await driver.tapControls(...OPEN_TAB);
      await pickPdf(driver, 'تقرير الخبير', 53_000_000);
    },
  },
  { name: 'documents-edit', navigate: (driver) => driver.tapControls(...OPEN_TAB, 'تعديل عقد المقاولة') },
  { name: 'documents-camera', navigate: (driver) => driver.tapControls(...OPEN_CAMERA, 'تصوير الصفحة') },
  {
    name: 'documents-camera-denied',
    navigate: async (driver) => {
      await driver.page.evaluate('standIns.camera.isPermissionGranted = false');
      await driver.tapControls(...OPEN_CAMERA);
    },
  },
  { name: 'documents-capture', navigate: capturePages },
  {
    name: 'documents-capture-page',
    navigate: async (driver) => {
      await capturePages(driver);
      await driver.tapControls('الصفحة ٢');
    },
  },
  {
    name: 'documents-viewer-pdf',
    navigate: async (driver) => {
      await driver.tapControls(...OPEN_TAB, 'صحيفة الدعوى');
      await waitForPdfViewer(driver);
    },
  },
  {
    name: 'documents-viewer-scan',
    navigate: async (driver) => {
      await capturePages(driver);
      await driver.page.context().setOffline(true);
      await driver.tapControls('حفظ ٣ صفحات في ملف واحد');
      await driver.waitForText('لم يُرفع بعد');
      await driver.tapControls('محضر الجلسة');
      await waitForPdfViewer(driver);
    },
  },
  {
    name: 'documents-viewer-image',
    navigate: (driver) => driver.tapControls(...OPEN_TAB, 'إيصال سداد الرسوم'),
  },
  {
    name: 'documents-viewer-offline',
    navigate: async (driver) => {
      await driver.disconnectNetwork();
      await driver.tapControls('الموكلون', 'طارق حسن الجمال', 'صورة الحكم');
    },
  },
  {
    name: 'documents-client',
    navigate: (driver) => driver.tapControls('الموكلون', 'أحمد عبد الله منصور', /^كل المستندات/),
  },
  {
    name: 'documents-unsent',
    navigate: async (driver) => {
      await driver.tapControls(...OPEN_TAB);
      await pickPdf(driver, 'تقرير الخبير', 900_000);
      await driver.waitForText(/اضغط للمراجعة/);
      await driver.disconnectNetwork();
      await pickPdf(driver, 'حافظة مستندات الخصم', 2_400_000);
      await driver.tapControls(/اضغط للمراجعة/);
    },
  },
];

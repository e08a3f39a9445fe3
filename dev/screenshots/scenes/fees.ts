import type { Scene } from '../scene';

const FEES_TAB = ['القضايا', /^١٢٤٥ لسنة/, 'الأتعاب'];

export const SCENES: Scene[] = [
  { name: 'fees-tab', height: 1100, navigate: (driver) => driver.tapControls(...FEES_TAB) },
  { name: 'fees-tab-empty', navigate: (driver) => driver.tapControls('القضايا', /^٢٢١٠ لسنة/, 'الأتعاب') },
  {
    name: 'fees-payment-form',
    navigate: async (driver) => {
      await driver.tapControls(...FEES_TAB, 'إضافة دفعة');
      await driver.typeText('المبلغ', '٥٥٠٠');
    },
  },
  { name: 'fees-expense-form', navigate: (driver) => driver.tapControls(...FEES_TAB, 'رسوم رفع الدعوى') },
  { name: 'fees-receipt', navigate: (driver) => driver.tapControls(...FEES_TAB, 'إنستاباي') },
  {
    name: 'fees-statement',
    navigate: (driver) => driver.tapControls('الموكلون', 'أحمد عبد الله منصور', 'كشف حساب'),
  },
  {
    name: 'earnings-card',
    height: 1100,
    navigate: (driver) => driver.page.getByText('المصروفات').hover(),
  },
  { name: 'earnings-months', navigate: (driver) => driver.tapControls('التفاصيل') },
  { name: 'earnings-clients', navigate: (driver) => driver.tapControls('التفاصيل', 'المتبقي على الموكلين') },
];

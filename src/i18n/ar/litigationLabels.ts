import { deadlines } from './deadlines';
import { powers, tasks } from './litigation';

export const litigationResourceLabels = {
  deadlines: 'ميعاد قانوني',
  holidays: 'عطلة رسمية',
  powers: 'توكيل',
  powerLinks: 'ربط توكيل بقضية',
  stageLinks: 'ربط مرحلتي تقاضٍ',
  tasks: 'مهمة',
};

export const litigationFieldLabels = {
  ruleId: 'نوع الميعاد',
  triggerDate: 'تاريخ البدء',
  distanceDays: 'ميعاد المسافة',
  stayEndDate: 'آخر يوم في الوقف',
  overrideDate: 'تحديد آخر يوم يدويًا',
  dayCount: 'عدد الأيام',
  powerNumber: 'رقم التوكيل',
  powerLetter: 'الحرف',
  powerYear: 'سنة التوكيل',
  notaryOffice: 'مكتب التوثيق',
  powerKind: 'نوع التوكيل',
  taskKind: 'نوع المهمة',
  assigneeUid: 'المكلَّف بها',
  venue: 'الجهة',
  referenceNumber: 'رقم الورقة أو الملف',
  handoverDate: 'تاريخ التسليم للمحضرين',
  hearingDate: 'الجلسة المعلَن لها',
  returnDate: 'تاريخ رجوع الورقة',
  serviceOutcome: 'نتيجة الإعلان',
  expertName: 'اسم الخبير',
  sessionTime: 'الساعة',
};

export const litigationValueLabels = {
  ruleId: deadlines.names,
  powerKind: powers.kinds,
  taskKind: tasks.kinds,
  serviceOutcome: tasks.outcomes,
};

export const litigationFieldErrors = {
  before_trigger_date: 'آخر يوم لا يمكن أن يسبق تاريخ البدء.',
  invalid_power_year: 'اكتب السنة بأربعة أرقام، مثل 2026.',
};

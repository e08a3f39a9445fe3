import type { ResourceName } from '@dosseh/domain';

export const resourceLabels = {
  clients: 'موكل',
  cases: 'قضية',
  litigants: 'خصم',
  notes: 'ملاحظة',
  hearings: 'جلسة',
} satisfies Record<ResourceName, string>;

/** The fields that a description of a change lists. */
export const fieldLabels = {
  name: 'الاسم',
  mobile: 'رقم الموبايل',
  nationalId: 'الرقم القومي',
  address: 'العنوان',
  clientId: 'الموكل',
  caseId: 'القضية',
  clientCapacity: 'صفة الموكل',
  court: 'المحكمة',
  courtKind: 'نوع المحكمة',
  level: 'درجة المحكمة',
  circuit: 'الدائرة',
  caseNumber: 'رقم القضية',
  caseYear: 'السنة',
  yearKind: 'نوع السنة',
  classification: 'التصنيف',
  status: 'الحالة',
  assignedUids: 'المحامون المكلَّفون',
  capacity: 'الصفة',
  text: 'النص',
  dateTime: 'الموعد',
  requiredAction: 'المطلوب في الجلسة',
  rollNumber: 'رقم الرول',
  result: 'القرار',
  nextDate: 'الجلسة القادمة',
  reminderMinutes: 'التذكير',
  deletedAt: 'تاريخ الحذف',
};

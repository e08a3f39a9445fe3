/** What a column of an imported file can hold, with its header in the export and the sample workbook. */
export const IMPORT_HEADERS = {
  clientName: 'اسم الموكل',
  mobile: 'رقم الموبايل',
  nationalId: 'الرقم القومي',
  address: 'العنوان',
  court: 'المحكمة',
  circuit: 'الدائرة',
  caseNumber: 'رقم القضية',
  caseYear: 'السنة',
  classification: 'التصنيف',
  status: 'حالة القضية',
  clientCapacity: 'صفة الموكل',
  opponentName: 'اسم الخصم',
  hearingDate: 'الجلسة القادمة',
  hearingTime: 'وقت الجلسة',
  requiredAction: 'المطلوب في الجلسة',
  rollNumber: 'رقم الرول',
  level: 'درجة المحكمة',
  courtKind: 'نوع المحكمة',
  yearKind: 'نوع السنة',
  opponentCapacity: 'صفة الخصم',
  reminderMinutes: 'التذكير بالدقائق',
  clientReference: 'كود الموكل',
  caseReference: 'كود القضية',
};

export type ImportField = keyof typeof IMPORT_HEADERS;

export const IMPORT_FIELDS = Object.keys(IMPORT_HEADERS) as ImportField[];

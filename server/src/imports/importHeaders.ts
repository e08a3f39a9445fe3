import { IMPORT_FIELDS, IMPORT_HEADERS, toSearchKey, type ImportField } from '@dosseh/domain';
import { formatCell, type Cell } from '../spreadsheets/sheet';

/** Other usual headers, separated by commas. When two columns match one field, the earlier header here wins. */
const OTHER_HEADERS: Record<ImportField, string> = {
  clientName: `الموكل, اسم العميل, العميل, الموكلون, الموكلين, أسماء الموكلين, الاسم بالكامل, الاسم الكامل, الاسم الرباعي,
    الاسم, client name, client, customer name, customer, full name, name`,
  mobile: `الموبايل, موبايل الموكل, رقم المحمول, المحمول, الهاتف المحمول, رقم الهاتف المحمول, رقم الجوال, الجوال,
    رقم الهاتف, الهاتف, هاتف الموكل, رقم التليفون, التليفون, تليفون الموكل, رقم التلفون, التلفون, واتساب, mobile,
    mobile number, mobile no, mobile phone, client mobile, cell, phone, phone number, phone no, client phone, telephone, tel, whatsapp`,
  nationalId: `الرقم القومي للموكل, بطاقة الرقم القومي, رقم البطاقة, البطاقة, رقم الهوية, national id, national id number,
    national id no, national number, id number, nid`,
  address: 'عنوان الموكل, محل الإقامة, السكن, address, client address',
  court: 'اسم المحكمة, المحكمة المختصة, جهة التقاضي, court, court name',
  circuit: 'رقم الدائرة, circuit, circuit number, circuit no, chamber',
  caseNumber: `رقم الدعوى, رقم القضية والسنة, رقم القضية/السنة, رقم الدعوى والسنة, رقم الدعوى/السنة, رقم وسنة القضية,
    رقم وسنة الدعوى, رقم الطعن, رقم الاستئناف, رقم الجنحة, القضية, الدعوى, case number, case no, case num, case`,
  caseYear: 'لسنة, سنة القضية, سنة الدعوى, السنة القضائية, العام, case year, year',
  classification: 'تصنيف القضية, نوع القضية, نوع الدعوى, الجدول, classification, case type, category',
  status: 'حالة الدعوى, الحالة, case status, status',
  clientCapacity: 'الصفة, client capacity, capacity',
  opponentName: 'الخصم, الخصوم, ضد, الطرف الآخر, opponent, opponent name, opposing party, litigant',
  hearingDate: `تاريخ الجلسة القادمة, موعد الجلسة القادمة, ميعاد الجلسة القادمة, الجلسة التالية, الجلسة المقبلة, تاريخ الجلسة,
    موعد الجلسة, ميعاد الجلسة, الجلسة, next hearing, next hearing date, next session, next session date, next date,
    hearing date, session date, hearing, date time`,
  hearingTime: 'ساعة الجلسة, الساعة, الوقت, hearing time, time',
  requiredAction: 'المطلوب, الإجراء المطلوب, سبب التأجيل, required action',
  rollNumber: 'الرول, roll number, roll no, roll',
  level: 'درجة التقاضي, الدرجة, court level, level',
  courtKind: 'court kind, court type',
  yearKind: 'year kind',
  opponentCapacity: 'opponent capacity',
  reminderMinutes: 'reminder minutes',
  clientReference: 'كود العميل, client code, client reference',
  caseReference: 'كود الدعوى, case code, case reference',
};

/** Folds a header or a term, so that spelling, punctuation and the article «ال» do not matter. */
export function toTermKey(text: string): string {
  return toSearchKey(text.normalize('NFKC').replace(/(?<![\p{L}\p{M}])ال/gu, '')).replace(/[^\p{L}\d]/gu, '');
}

const KNOWN_HEADERS = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    [IMPORT_HEADERS[field], ...OTHER_HEADERS[field].split(',')].map(
      (header, rank) => [toTermKey(header), { field, rank }] as const,
    ),
  ),
);

const MAX_HEADER_LENGTH = 100;

/** Returns the field that each cell names as a header. No field is returned twice. */
export function matchHeaders(cells: readonly Cell[]): (ImportField | null)[] {
  const bestColumns = new Map<ImportField, { columnIndex: number; rank: number }>();
  for (const [columnIndex, cell] of cells.entries()) {
    const header = formatCell(cell).slice(0, MAX_HEADER_LENGTH);
    const match =
      KNOWN_HEADERS.get(toTermKey(header)) ?? KNOWN_HEADERS.get(toTermKey(header.replace(/\(.*\)/, '')));
    if (match !== undefined && match.rank < (bestColumns.get(match.field)?.rank ?? Infinity)) {
      bestColumns.set(match.field, { columnIndex, rank: match.rank });
    }
  }
  const fields = cells.map((): ImportField | null => null);
  for (const [field, { columnIndex }] of bestColumns) fields[columnIndex] = field;
  // «رقم» alone is usually a serial number, but directly before the year it is the case's number.
  const numberIndex = fields.indexOf('caseYear') - 1;
  if (!bestColumns.has('caseNumber') && toTermKey(formatCell(cells[numberIndex])) === 'رقم')
    fields[numberIndex] = 'caseNumber';
  return fields;
}

export function countKnownHeaders(cells: readonly Cell[]): number {
  return matchHeaders(cells).filter((field) => field !== null).length;
}

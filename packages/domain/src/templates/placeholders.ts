import { toSearchKey } from '../text';
import { listPlaceholderNames } from './markup';

export type PlaceholderGroup = 'client' | 'case' | 'office' | 'fees';

/** The placeholders that records fill. Any other name in double braces is a value that the user is asked for. */
export const PLACEHOLDERS = [
  { id: 'clientName', name: 'اسم الموكل', group: 'client' },
  { id: 'clientNationalId', name: 'الرقم القومي', group: 'client' },
  { id: 'clientAddress', name: 'عنوان الموكل', group: 'client' },
  { id: 'clientMobile', name: 'موبايل الموكل', group: 'client' },
  { id: 'powerCitation', name: 'رقم التوكيل', group: 'client' },
  { id: 'caseCitation', name: 'رقم القضية', group: 'case' },
  { id: 'court', name: 'المحكمة', group: 'case' },
  { id: 'circuit', name: 'الدائرة', group: 'case' },
  { id: 'clientCapacity', name: 'صفة الموكل', group: 'case' },
  { id: 'opponentName', name: 'اسم الخصم', group: 'case' },
  { id: 'opponentCapacity', name: 'صفة الخصم', group: 'case' },
  { id: 'nextHearingDate', name: 'الجلسة القادمة', group: 'case' },
  { id: 'lastHearingDate', name: 'الجلسة السابقة', group: 'case' },
  { id: 'lastHearingResult', name: 'القرار السابق', group: 'case' },
  { id: 'firstInstanceCitation', name: 'رقم قضية أول درجة', group: 'case' },
  { id: 'firstInstanceCourt', name: 'محكمة أول درجة', group: 'case' },
  { id: 'appealCourt', name: 'محكمة الاستئناف', group: 'case' },
  { id: 'officeName', name: 'اسم المكتب', group: 'office' },
  { id: 'officeAddress', name: 'عنوان المكتب', group: 'office' },
  { id: 'lawyerName', name: 'اسم المحامي', group: 'office' },
  { id: 'officeLawyerNames', name: 'محامو المكتب', group: 'office' },
  { id: 'today', name: 'تاريخ اليوم', group: 'office' },
  { id: 'agreedFees', name: 'الأتعاب المتفق عليها', group: 'fees' },
  { id: 'agreedFeesInWords', name: 'الأتعاب بالحروف', group: 'fees' },
  { id: 'paidFees', name: 'المسدد من الأتعاب', group: 'fees' },
  { id: 'remainingFees', name: 'المتبقي من الأتعاب', group: 'fees' },
  { id: 'lastPaymentAmount', name: 'مبلغ آخر دفعة', group: 'fees' },
  { id: 'lastPaymentInWords', name: 'آخر دفعة بالحروف', group: 'fees' },
  { id: 'lastPaymentDate', name: 'تاريخ آخر دفعة', group: 'fees' },
  { id: 'lastPaymentMethod', name: 'طريقة سداد آخر دفعة', group: 'fees' },
  { id: 'lastReceiptNumber', name: 'رقم إيصال آخر دفعة', group: 'fees' },
] as const satisfies readonly { id: string; name: string; group: PlaceholderGroup }[];

export type Placeholder = (typeof PLACEHOLDERS)[number];

/** An empty or absent value is missing. */
export type PlaceholderValues = Partial<Record<Placeholder['id'], string>>;

const PLACEHOLDERS_BY_KEY = new Map(
  PLACEHOLDERS.map((placeholder) => [toSearchKey(placeholder.name), placeholder]),
);

/** Accepts any usual Arabic spelling of the name. */
function findPlaceholder(name: string): Placeholder | undefined {
  return PLACEHOLDERS_BY_KEY.get(toSearchKey(name));
}

export function hasPlaceholderGroup(markup: string, group: PlaceholderGroup): boolean {
  return listPlaceholderNames(markup).some((name) => findPlaceholder(name)?.group === group);
}

export function getRecordValue(values: PlaceholderValues, name: string): string | undefined {
  const placeholder = findPlaceholder(name);
  return (placeholder && values[placeholder.id]) || undefined;
}

/** Returns each name in `markup` that `values` do not fill, once, however it is spelled. */
export function listMissingNames(markup: string, values: PlaceholderValues): string[] {
  const names = listPlaceholderNames(markup).filter((name) => getRecordValue(values, name) === undefined);
  return [...new Map(names.map((name) => [toSearchKey(name), name])).values()];
}

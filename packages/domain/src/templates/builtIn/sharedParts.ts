import type { TemplateFields } from '../templateResources';

export type BuiltInForm = { id: string } & Pick<TemplateFields, 'title' | 'kind' | 'body'>;

/** A space to fill in by hand. */
export const DOTTED_LINE = '.'.repeat(24);
export const BLANK_DATE = '....../....../............';

const CLIENT = '**{{اسم الموكل}}**، المهنة: {{مهنة الموكل}}، العنوان: {{عنوان الموكل}}';
export const IDENTIFIED_CLIENT = `${CLIENT}، الجنسية: {{جنسية الموكل}}، الرقم القومي: {{الرقم القومي}}`;
export const OPPONENT = '**{{اسم الخصم}}**، المهنة: {{مهنة الخصم}}، العنوان: {{عنوان الخصم}}';
const CHOSEN_DOMICILE =
  'ومحله المختار {{اسم المكتب}} (الأستاذ/ {{اسم المحامي}} المحامي) الكائن في {{عنوان المكتب}}';
export const RECEIVER = `مخاطبًا مع: ${DOTTED_LINE.repeat(3)}`;
export const COSTS = 'المصروفات ومقابل أتعاب المحاماة';
export const LAWYER_SIGNATURE = '>> تحريرًا في {{تاريخ اليوم}} | **الوكيل:** {{اسم المحامي}} المحامي';

const BAILIFF_SIGNATURES = '>> **وكيل الطالب** | **المستلم** | **المحضر**';

/** The date, the bailiff and the receiver stay blank for the bailiff. */
export function buildBailiffOpening(verb: 'أنذرت' | 'أعلنت'): string {
  return `إنه في يوم ${DOTTED_LINE} الموافق ${BLANK_DATE} الساعة ${DOTTED_LINE}
بناءً على طلب: ${CLIENT}، ${CHOSEN_DOMICILE}.
أنا ${DOTTED_LINE} محضر محكمة ${DOTTED_LINE} انتقلت في التاريخ المذكور و${verb}:
${OPPONENT}.
${RECEIVER}`;
}

export function buildNoticeClosing(demand: string): string {
  return `## بناءً عليه
أنا المحضر سالف الذكر سلّمت المنذر إليه صورة من هذه الورقة للعلم بما فيها ونفاذ أثرها في حقه، ${demand}
مع حفظ سائر حقوق الطالب. ولأجل العلم.
${BAILIFF_SIGNATURES}`;
}

const CASE_HEARING =
  '{{المحكمة}}، الدائرة {{الدائرة}}، الكائن مقرها في {{عنوان المحكمة}}، بجلستها التي تنعقد علنًا يوم {{الجلسة القادمة}}';

export function buildSummons(relief: string, hearing = CASE_HEARING): string {
  return `## بناءً عليه
أنا المحضر سالف الذكر سلّمت المعلن إليه صورة من هذه الصحيفة، وكلّفته بالحضور أمام ${hearing} من الساعة التاسعة صباحًا، ليسمع الحكم ${relief}
مع حفظ سائر حقوق الطالب. ولأجل العلم.
${BAILIFF_SIGNATURES}`;
}

export function buildRequestOpening(official: string, capacity = '{{صفة الموكل}}'): string {
  return `### السيد الأستاذ/ ${official}
تحية طيبة وبعد،
مقدمه لسيادتكم: ${CLIENT}، الصفة: ${capacity}، ${CHOSEN_DOMICILE}، بموجب التوكيل رقم {{رقم التوكيل}}.`;
}

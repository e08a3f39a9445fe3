// Every person, company, number and case here is fictitious.
import type { Decision, FieldsOf } from '@dosseh/domain';

export const SAMPLE_CLIENTS = {
  ahmed: {
    name: 'أحمد عبد الله منصور',
    mobile: '01099900101',
    nationalId: '28503140101234',
    address: '١٤ شارع النصر، المعادي، القاهرة',
  },
  eman: {
    name: 'إيمان فاروق السيد',
    mobile: '01199900102',
    nationalId: '29107222102468',
    address: '٧ شارع التحرير، الدقي، الجيزة',
  },
  delta: {
    name: 'شركة الدلتا للتوريدات',
    mobile: '01299900103',
    address: 'المنطقة الصناعية الثالثة، ٦ أكتوبر',
  },
  tarek: {
    name: 'طارق حسن الجمال',
    mobile: '01599900104',
    nationalId: '27211052101357',
    address: '٢٢ شارع الهرم، الجيزة',
  },
  mahmoud: {
    name: 'محمود رضا الشاذلي',
    mobile: '01099900105',
    nationalId: '28009301401579',
    address: '٥ شارع شبرا، القاهرة',
  },
  hoda: {
    name: 'هدى سمير إبراهيم',
    mobile: '01199900106',
    nationalId: '29302170102682',
    address: '٣١ شارع ٩، المعادي، القاهرة',
  },
  mostafa: { name: 'مصطفى أبو بكر عثمان', mobile: '01299900107' },
} satisfies Record<string, Partial<FieldsOf<'clients'>>>;

export type SampleClientKey = keyof typeof SAMPLE_CLIENTS;

interface SampleHearing {
  /** Days from today. */
  dayOffset: number;
  time?: string;
  requiredAction?: string;
  rollNumber?: number;
  decision?: Decision;
  result?: string;
}

export interface SampleCase {
  client: SampleClientKey;
  lawyer: 'owner' | 'lawyer' | 'associate';
  opponent: string;
  fields: Partial<FieldsOf<'cases'>>;
  hearings: SampleHearing[];
  note?: string;
}

export const SAMPLE_CASES = {
  construction: {
    client: 'ahmed',
    lawyer: 'owner',
    opponent: 'شركة الأفق للمقاولات',
    fields: {
      court: 'محكمة جنوب القاهرة الابتدائية',
      circuit: '12',
      caseNumber: '1245',
      classification: 'مدني كلي',
      status: 'adjourned',
    },
    hearings: [
      { dayOffset: -91, decision: 'adjournment', result: 'تأجيل لإعادة الإعلان' },
      { dayOffset: -63, decision: 'adjournment', result: 'تأجيل للاطلاع' },
      { dayOffset: -35, decision: 'adjournment', result: 'تأجيل للمستندات' },
      { dayOffset: 0, requiredAction: 'تقديم المستندات', rollNumber: 17 },
    ],
    note: 'أصل عقد المقاولة مع الموكل. يقبل التسوية إذا تجاوز العرض ٣٠٠ ألف جنيه.',
  },
  alimony: {
    client: 'hoda',
    lawyer: 'lawyer',
    opponent: 'وليد عادل مرسي',
    fields: { court: 'محكمة أسرة المعادي', circuit: '3', caseNumber: '318', classification: 'أسرة' },
    hearings: [{ dayOffset: 0, time: '10:30', requiredAction: 'طلب التحري عن الدخل', rollNumber: 42 }],
  },
  supply: {
    client: 'delta',
    lawyer: 'associate',
    opponent: 'سامي نبيل رزق',
    fields: {
      court: 'محكمة استئناف القاهرة',
      circuit: '8 تجاري',
      caseNumber: '5602',
      caseYear: 143,
      status: 'reserved_for_judgment',
    },
    hearings: [
      { dayOffset: -16, decision: 'reserved_for_judgment', result: 'حجز للحكم مع مذكرات في أسبوع' },
      { dayOffset: 12 },
    ],
  },
  inheritance: {
    client: 'tarek',
    lawyer: 'owner',
    opponent: 'ورثة علي زكي',
    fields: {
      court: 'محكمة جنوب الجيزة الابتدائية',
      circuit: '5',
      caseNumber: '873',
      classification: 'مدني كلي',
      status: 'decided',
    },
    hearings: [
      { dayOffset: -65, decision: 'reserved_for_judgment', result: 'حجز للحكم' },
      { dayOffset: -37, decision: 'judgment', result: 'حكم حضوري برفض الدعوى' },
    ],
    note: 'الحكم لم يرد على دفاعنا بشأن تقرير الخبير، وهو السبب الأول للاستئناف.',
  },
  signature: {
    client: 'ahmed',
    lawyer: 'lawyer',
    opponent: 'عصام فتحي البنا',
    fields: {
      court: 'محكمة المعادي الجزئية',
      caseNumber: '410',
      classification: 'صحة توقيع',
      status: 'closed',
    },
    hearings: [{ dayOffset: -150, decision: 'judgment', result: 'حكم بصحة التوقيع' }],
  },
  cheque: {
    client: 'mahmoud',
    lawyer: 'lawyer',
    opponent: 'هشام لطفي قاسم',
    fields: { court: 'محكمة الدقي الجزئية', caseNumber: '9127', classification: 'جنح', status: 'adjourned' },
    hearings: [
      { dayOffset: -18, decision: 'adjournment', result: 'تأجيل لسند الوكالة' },
      { dayOffset: 3, requiredAction: 'تقديم أصل الشيك' },
    ],
  },
  dismissal: {
    client: 'mahmoud',
    lawyer: 'associate',
    opponent: 'مصانع النيل للنسيج',
    fields: {
      court: 'محكمة شمال القاهرة العمالية',
      circuit: '21',
      caseNumber: '2210',
      classification: 'عمال',
      status: 'adjourned',
    },
    hearings: [{ dayOffset: -58, decision: 'expert_referral', result: 'إحالة للخبراء' }, { dayOffset: -2 }],
  },
  invoices: {
    client: 'delta',
    lawyer: 'owner',
    opponent: 'مؤسسة الصفا التجارية',
    fields: { court: 'محكمة القاهرة الاقتصادية', circuit: '4', caseNumber: '764', classification: 'اقتصادي' },
    hearings: [{ dayOffset: 5 }],
  },
  unfiled: {
    client: 'eman',
    lawyer: 'owner',
    opponent: 'شركة الأمان للتأمين',
    fields: { court: 'محكمة شمال الجيزة الابتدائية', caseYear: null, classification: 'تعويضات' },
    hearings: [],
  },
} satisfies Record<string, SampleCase>;

export type SampleCaseKey = keyof typeof SAMPLE_CASES;

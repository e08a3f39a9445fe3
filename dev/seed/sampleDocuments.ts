// Every person, company, number and case here is fictitious.
import type { SampleCaseKey, SampleClientKey } from './sampleData';

export interface SampleDocument {
  /** A file in documents/. After changing `pages`, run `npx tsx dev/seed/renderSampleDocuments.ts`. */
  fileName: string;
  title: string;
  client: SampleClientKey;
  courtCase?: SampleCaseKey;
  sharedWithClient?: boolean;
  /** Each page is a heading followed by paragraphs. */
  pages: string[][];
}

export const SAMPLE_DOCUMENTS: SampleDocument[] = [
  {
    fileName: 'power-of-attorney.pdf',
    title: 'توكيل رسمي عام في القضايا',
    client: 'ahmed',
    pages: [
      [
        'توكيل رسمي عام في القضايا',
        'وكّلت أنا أحمد عبد الله منصور، المقيم في ١٤ شارع النصر بالمعادي، الأستاذة منى الشريف المحامية.',
        'وذلك في جميع القضايا التي تُرفع مني أو عليّ أمام المحاكم على اختلاف أنواعها ودرجاتها.',
      ],
    ],
  },
  {
    fileName: 'contract.pdf',
    title: 'عقد المقاولة',
    client: 'ahmed',
    courtCase: 'construction',
    pages: [
      [
        'عقد مقاولة',
        'اتفق السيد أحمد عبد الله منصور (طرف أول) مع شركة الأفق للمقاولات (طرف ثانٍ) على ما يأتي:',
        'البند الأول: يلتزم الطرف الثاني بتشطيب العقار رقم ١٤ بشارع النصر بالمعادي طبقًا للمواصفات المرفقة.',
        'البند الثاني: مدة التنفيذ ثمانية أشهر تبدأ من تاريخ تسلّم الموقع.',
        'البند الثالث: يستحق الطرف الأول خمسمائة جنيه عن كل يوم تأخير.',
      ],
    ],
  },
  {
    fileName: 'claim.pdf',
    title: 'صحيفة الدعوى',
    client: 'ahmed',
    courtCase: 'construction',
    sharedWithClient: true,
    pages: [
      [
        'صحيفة دعوى فسخ وتعويض',
        'بناءً على طلب السيد أحمد عبد الله منصور، ومحله المختار مكتب الميزان للمحاماة، أُعلنت شركة الأفق للمقاولات بالآتي:',
        'تعاقد الطالب مع المعلن إليها على تشطيب عقاره خلال ثمانية أشهر، وسدد الدفعات في مواعيدها.',
        'وقد توقفت المعلن إليها عن العمل قبل إتمامه، ولم تستجب للإنذار الموجَّه إليها.',
      ],
      [
        'الطلبات',
        'أولًا: فسخ عقد المقاولة ورد ما قبضته المعلن إليها عن الأعمال التي لم تُنفَّذ.',
        'ثانيًا: إلزامها بالتعويض والمصروفات ومقابل أتعاب المحاماة.',
      ],
    ],
  },
  {
    fileName: 'receipt.jpeg',
    title: 'إيصال سداد الرسوم',
    client: 'ahmed',
    courtCase: 'construction',
    pages: [
      [
        'إيصال سداد رسوم',
        'ورد من السيد أحمد عبد الله منصور مبلغ سبعمائة وخمسين جنيهًا، رسوم قيد الدعوى رقم ١٢٤٥.',
      ],
    ],
  },
  {
    fileName: 'judgment.pdf',
    title: 'صورة الحكم',
    client: 'tarek',
    courtCase: 'inheritance',
    sharedWithClient: true,
    pages: [
      [
        'حكم',
        'في الدعوى رقم ٨٧٣ مدني كلي، المرفوعة من طارق حسن الجمال ضد ورثة علي زكي.',
        'حكمت المحكمة برفض الدعوى، وألزمت المدعي بالمصروفات.',
      ],
    ],
  },
];

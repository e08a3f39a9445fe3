import { POWER_KIND_LABELS, SERVICE_OUTCOME_LABELS, TASK_KIND_LABELS } from '@dosseh/domain';

export const attention = {
  title: 'يحتاج إلى متابعة',
  emptyTitle: 'لا شيء ينتظرك',
  emptyMessage: 'قرارات الجلسات مسجَّلة، ولكل قضية متداولة جلسة أو ميعاد.',
  unrecordedHearing: 'جلسة {{date}} لم يُسجَّل قرارها',
  unscheduledCase: 'قضية بلا جلسة قادمة أو ميعاد',
  unreturnedPaper: 'ورقة محضرين لم ترجع لجلسة {{date}}',
  overdueTask: 'مهمة متأخرة: {{title}}',
  counts: {
    nearDeadline: {
      one: 'ميعاد قريب',
      two: 'ميعادان قريبان',
      few: '{{count}} مواعيد قريبة',
      many: '{{count}} ميعادًا قريبًا',
      other: '{{count}} ميعاد قريب',
    },
    unrecordedHearing: {
      one: 'جلسة لم يُسجَّل قرارها',
      two: 'جلستان لم يُسجَّل قرارهما',
      few: '{{count}} جلسات لم يُسجَّل قرارها',
      other: '{{count}} جلسة لم يُسجَّل قرارها',
    },
    unreturnedPaper: {
      one: 'ورقة محضرين لم ترجع',
      two: 'ورقتا محضرين لم ترجعا',
      few: '{{count}} أوراق محضرين لم ترجع',
      other: '{{count}} ورقة محضرين لم ترجع',
    },
    unscheduledCase: {
      one: 'قضية بلا جلسة',
      two: 'قضيتان بلا جلسة',
      few: '{{count}} قضايا بلا جلسة',
      other: '{{count}} قضية بلا جلسة',
    },
    overdueTask: {
      one: 'مهمة متأخرة',
      two: 'مهمتان متأخرتان',
      few: '{{count}} مهام متأخرة',
      other: '{{count}} مهمة متأخرة',
    },
    laterDeadline: {
      one: 'ميعاد جارٍ',
      two: 'ميعادان جاريان',
      few: '{{count}} مواعيد جارية',
      many: '{{count}} ميعادًا جاريًا',
      other: '{{count}} ميعاد جارٍ',
    },
  },
};

export const roll = {
  title: 'رول الجلسات',
  today: 'رول اليوم',
  documentTitle: 'رول جلسات {{date}}',
  wholeOffice: 'المكتب كله',
  previousDay: 'اليوم السابق',
  nextDay: 'اليوم التالي',
  print: 'طباعة',
  share: 'إرسال PDF',
  number: 'رول {{number}}',
  noNumber: 'بلا رقم رول',
  labeledValue: '{{label}}: {{value}}',
  emptyTitle: 'لا جلسات في هذا اليوم',
  emptyMessage: 'انتقل إلى يوم آخر من السهمين في الأعلى.',
  columns: {
    rollNumber: 'الرول',
    citation: 'رقم القضية',
    client: 'الموكل وصفته',
    opponents: 'الخصم',
    previousHearing: 'الجلسة السابقة',
    requiredAction: 'المطلوب',
    result: 'القرار',
  },
};

export const clientUpdate = {
  title: 'إبلاغ الموكل',
  resultSaved: 'حُفظ القرار',
  text: 'نص الرسالة',
  textHint: 'راجع النص وعدّله قبل الإرسال.',
  greeting: 'تحية طيبة، {{name}}.',
  hearing: 'نُظرت قضيتكم ({{citation}}) أمام {{court}} بجلسة {{date}}.',
  result: 'القرار: {{result}}',
  nextHearing: 'الجلسة القادمة: {{date}}.',
  sendByWhatsApp: 'إرسال من واتساب',
  sendByPortal: 'إرسال في بوابة الموكل',
  portalSaved: 'أُضيفت الرسالة إلى محادثة الموكل',
  portalDisabled: 'بوابة هذا الموكل غير مفعّلة، فلا تصله الرسائل داخل التطبيق.',
  whatsAppFailed: 'تعذّر فتح واتساب على هذا الهاتف. انسخ الرسالة وأرسلها بطريقة أخرى.',
};

export const conflicts = {
  opponentMatch: 'تعارض مصالح محتمل: {{name}} خصم في القضية {{citation}}.',
  clientMatch: 'تعارض مصالح محتمل: {{name}} من موكلي المكتب.',
  moreMatches: {
    one: 'ويوجد تشابه آخر.',
    two: 'ويوجد تشابهان آخران.',
    few: 'وتوجد {{count}} تشابهات أخرى.',
    other: 'ويوجد {{count}} تشابهًا آخر.',
  },
  restrictedMatch: 'تعارض مصالح محتمل. راجع مالك المكتب.',
  localOnly: 'فُحص تعارض المصالح في نسخة هذا الهاتف فقط، لتعذّر الاتصال بالمكتب. سيُعاد الفحص عند عودة الاتصال.',
  deferredMatch: 'تعارض مصالح محتمل في اسم حُفظ قبل فحصه: {{name}}',
  confirmReview: 'راجعته',
  reviewLater: 'لاحقًا',
};

export const powers = {
  title: 'التوكيلات',
  kinds: POWER_KIND_LABELS,
  citation: '{{kind}} رقم {{citation}}',
  add: 'إضافة توكيل',
  newTitle: 'توكيل جديد',
  editTitle: 'تعديل التوكيل',
  coveredCases: 'القضايا التي يشملها',
  delete: 'حذف التوكيل',
  deleted: 'حُذف التوكيل',
  empty: 'لا توكيلات مسجَّلة لهذا الموكل.',
  link: 'ربط توكيل بالقضية',
  caseTitle: 'توكيلات القضية',
};

export const stages = {
  fileAppeal: 'إقامة طعن',
  fileAppealHint: 'ملف للمرحلة التالية بالخصوم أنفسهم',
  create: 'إنشاء ملف الطعن',
  appellant: 'من الطاعن؟',
  parties: 'الخصوم في الطعن',
  previous: 'المرحلة السابقة',
  next: 'المرحلة التالية',
  deadlineHint: 'إنشاء الملف لا يغلق ميعاد الطعن. أغلقه بنفسك بعد الإيداع.',
};

export const tasks = {
  title: 'المهام وأوراق المحضرين',
  kinds: TASK_KIND_LABELS,
  outcomes: SERVICE_OUTCOME_LABELS,
  notReturned: 'لم ترجع',
  subject: 'المطلوب',
  dueDates: {
    administrative: 'تاريخ التنفيذ',
    bailiff_paper: 'موعد استلام الورقة',
    expert_session: 'تاريخ جلسة الخبير',
  },
  venues: {
    administrative: 'المحكمة أو الجهة',
    bailiff_paper: 'قلم المحضرين',
    expert_session: 'مكتب الخبراء أو مكان المعاينة',
  },
  paperNumber: 'رقم الورقة',
  expertFileNumber: 'رقم ملف الخبير',
  unservedHint: 'تبقى الورقة مفتوحة حتى يتم الإعلان أو تغلقها بنفسك.',
  isDone: 'تمت المهمة',
  filters: { mine: 'مهامي', open: 'كل الجارية', done: 'التي تمت' },
  add: 'إضافة مهمة',
  addHint: 'عمل إداري، ورقة محضرين، جلسة خبير',
  newTitle: 'مهمة جديدة',
  editTitle: 'تعديل المهمة',
  delete: 'حذف المهمة',
  deleted: 'حُذفت المهمة',
  emptyTitle: 'لا مهام هنا',
  emptyMessage: 'أضف عملًا إداريًا أو ورقة محضرين أو جلسة خبير، وحدد من يتولاها.',
  followUp: 'متابعة القضية',
  completed: 'مواعيد ومهام تمت',
};

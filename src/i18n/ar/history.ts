import { DECISIONS, getDecisionDefinition } from '@dosseh/domain';

export const search = {
  title: 'البحث في المكتب',
  placeholder: 'اسم، رقم قضية، موبايل، أو كلمة من قرار',
  promptTitle: 'ابحث في كل ملفات المكتب',
  promptMessage:
    'اكتب اسم موكل أو خصم، أو رقم قضية، أو كلمة من قرار أو من اسم مستند. يعمل البحث بدون إنترنت.',
  searching: 'جارٍ البحث…',
  noResultsInKind: 'لا توجد نتائج في هذا القسم. جرّب البحث في كل الأقسام.',
  searchAllKinds: 'البحث في الكل',
  showAll: 'عرض الكل',
  groupTitle: '{{kind}} ({{total}})',
  resultCount: {
    one: 'نتيجة واحدة',
    two: 'نتيجتان',
    few: '{{count}} نتائج',
    other: '{{count}} نتيجة',
  },
  kinds: {
    clients: 'الموكلون',
    cases: 'القضايا',
    litigants: 'الخصوم',
    matters: 'الأعمال',
    documents: 'المستندات',
    notes: 'الملاحظات',
    hearings: 'القرارات',
  },
};

export const history = {
  title: 'سجل التعديلات',
  kinds: {
    creation: 'إضافة {{resource}}',
    import: 'استيراد {{resource}}',
    edit: 'تعديل {{resource}}',
    deletion: 'حذف {{resource}}',
    restoration: 'استعادة {{resource}}',
  },
  before: 'قبل',
  after: 'بعد',
  lost: 'لم تُطبَّق لوجود تعديل أحدث',
  showValues: 'عرض البيانات',
  showFullText: 'عرض النص كاملًا',
  restoreValue: 'استعادة {{label}}: {{value}}',
  restoreTitle: 'استعادة هذه القيمة؟',
  resultEffects: 'تُحدَّث معها الجلسة القادمة وحالة القضية والمواعيد القانونية، كما عند تسجيل القرار.',
  clientEffects: 'تنتقل القضية ومستنداتها إلى هذا الموكل، وتظهر القضية في بوابته.',
  sharingEffects: 'سيطّلع {{name}} على ذلك في بوابة الموكل.',
  restored: 'تمت استعادة القيمة',
};

export const trash = {
  title: 'المحذوفات',
  subtitle: 'تبقى 30 يومًا، ثم تُحذف نهائيًا',
  searchPlaceholder: 'ابحث في المحذوفات',
  emptyTitle: 'لا توجد محذوفات',
  emptyMessage: 'إذا حذفت أنت أو زميل شيئًا بالخطأ، يمكنك استعادته من هنا خلال 30 يومًا.',
  deletedOn: 'تاريخ الحذف: {{date}}',
  remainingDays: {
    one: 'آخر يوم',
    two: 'متبقٍ يومان',
    few: 'متبقٍ {{count}} أيام',
    other: 'متبقٍ {{count}} يومًا',
  },
  restore: 'استعادة',
  restoreRecord: 'استعادة {{title}}',
  restoreParentsTitle: 'الاستعادة مع الملف الأصلي؟',
  restoreParentsMessage: 'هذا جزء من ملف محذوف، وسيُستعاد معه بكل ما فيه: {{titles}}.',
  restored: 'تمت الاستعادة',
};

export const historyFieldLabels = {
  decision: 'نوع القرار',
  feesShared: 'إظهار الأتعاب للموكل',
  portalEnabled: 'تفعيل بوابة الموكل',
};

export const decisionLabels = Object.fromEntries(
  DECISIONS.map((decision) => [decision, getDecisionDefinition(decision).term]),
);

import { MAX_ASSISTANT_INPUT_LENGTH, MAX_ASSISTANT_PAGE_COUNT } from '@dosseh/domain';

export const assistant = {
  title: 'المساعد الذكي',
  tasks: { draft: 'صياغة', summarize: 'تلخيص' },
  run: { draft: 'بدء الصياغة', summarize: 'بدء التلخيص' },
  summarizeCase: 'تلخيص بالمساعد الذكي',
  prompt: 'المطلوب',
  promptHints: { draft: 'مثال: إنذار بسداد أجرة متأخرة', summarize: 'مثال: سير الدعوى في ثلاث نقاط' },
  sourcesTitle: 'ما سيُرسل إلى المساعد',
  noSources: 'لا يُرسل من ملفات المكتب إلا ما تضيفه هنا.',
  sources: { pastedText: 'نص', caseId: 'قضية', documentId: 'مستند' },
  casePartsLabel: 'ما يُرسل منها',
  uploadedDocuments: 'المستندات المرفوعة',
  documentNotRead: 'لم يُقرأ المستند بعد، فلا يظهر نصه هنا.',
  addSource: 'إضافة {{source}}',
  removeSource: 'إزالة {{source}}',
  pastedText: 'النص المرفق',
  caseParts: { details: 'بيانات القضية', hearings: 'قرارات الجلسات', notes: 'الملاحظات الداخلية' },
  noResult: 'لم يُسجَّل لها قرار',
  documentSection: 'نص المستند',
  readingDocument: 'جارٍ قراءة المستند',
  sentAsText: 'يُرسل نصه',
  sentAsPages: {
    one: 'تُرسل صورة صفحته دون إخفاء',
    two: 'تُرسل صورتا صفحتيه دون إخفاء',
    few: 'تُرسل صور {{count}} صفحات دون إخفاء',
    other: 'تُرسل صور {{count}} صفحة دون إخفاء',
  },
  mask: 'إخفاء الأسماء والأرقام القومية',
  maskHint: 'يشمل الموكلين والخصوم وأرقام الموبايل، ويعود ما أُخفي في المسودة',
  showRequest: 'عرض النص',
  confirmPagesTitle: 'إرسال صور الصفحات؟',
  confirmPagesMessage:
    'لا يمكن إخفاء الأسماء والأرقام داخل الصور. ستصل صفحات المستند كما هي إلى مزوّد الذكاء الاصطناعي.',
  confirmPages: 'إرسال الصور',
  draftBanner: 'مسودة — تلزم المراجعة',
  disclaimer: 'هذا النص ليس استشارة قانونية. راجع وقائعه ومواده قبل الاعتماد عليه.',
  incomplete: 'المسودة غير مكتملة: توقف المساعد قبل نهايتها.',
  saveAsNote: 'حفظ كملاحظة',
  saveAsTemplate: 'حفظ كصيغة',
  noteSaved: 'حُفظت الملاحظة',
  noteUnavailable: 'لا تُحفظ المسودة كملاحظة، لأن فيها بيانات أتعاب لا يطّلع عليها كل من يرى الملاحظات.',
};

export const assistantErrors = {
  assistant_quota_reached: 'استنفد المكتب مرات استخدام المساعد لهذا اليوم. تتجدد بعد منتصف الليل.',
  assistant_input_too_long: `النص أطول مما يقبله المساعد، وحدّه الأقصى ${MAX_ASSISTANT_INPUT_LENGTH} حرف. احذف مصدرًا أو أرسل جزءًا منه.`,
  assistant_too_many_pages: `هذا المستند لا يُقرأ إلا صورًا، والمساعد يقبل ${MAX_ASSISTANT_PAGE_COUNT} صفحة على الأكثر.`,
  assistant_refused: 'لم يقبل المساعد هذا الطلب. غيّر صياغته أو مصادره وحاول مرة أخرى.',
  document_unreadable: 'تعذّرت قراءة هذا الملف. اختر ملف PDF غير محمي، أو ملف Word فيه نص، أو صورة.',
};

export const assistantFieldErrors = {
  case_part_required: 'اختر ما يُرسل من القضية.',
  source_required: 'اكتب النص المطلوب تلخيصه، أو أضف مصدرًا.',
};

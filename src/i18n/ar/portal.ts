export const portal = {
  signInTitle: 'أنا موكل',
  signInIntro: 'تابع قضاياك وجلساتك وراسل مكتب محاميك.',
  mobileHint: 'الرقم المسجَّل لدى المكتب.',
  accessCode: 'كود الدخول',
  accessCodeHint: '8 حروف وأرقام إنجليزية، تأخذها من المكتب.',
  lockedFor: 'أُوقف الدخول بعد 5 محاولات خاطئة. حاول بعد {{time}}',
  tabs: { cases: 'قضاياي', documents: 'المستندات', messages: 'الرسائل' },
  greeting: 'أهلًا، {{name}}',
  nextHearing: 'جلستك القادمة',
  noNextHearing: 'لا توجد جلسة قادمة',
  noNextHearingHint: 'يظهر موعدها هنا عندما يسجّله المكتب.',
  lastResult: 'آخر قرار: {{result}}',
  noCasesTitle: 'لا توجد قضايا بعد',
  noCasesMessage: 'تظهر قضاياك هنا عندما يضيفها المكتب. للسؤال عنها افتح «الرسائل».',
  statusMeanings: {
    open: 'القضية قائمة ولم يصدر فيها حكم بعد.',
    adjourned: 'أجّلت المحكمة القضية إلى جلسة أخرى.',
    reserved_for_judgment: 'انتهت المرافعة، والقضية في انتظار الحكم.',
    decided: 'أصدرت المحكمة حكمها. اسأل المكتب عن الخطوة التالية.',
    appealed: 'طُعن على الحكم، والطعن معروض على المحكمة.',
    closed: 'انتهى العمل في هذه القضية.',
  },
  parties: 'الأطراف الأخرى',
  noHearings: 'لم تُحدَّد جلسات بعد.',
  upcoming: 'قادمة',
  noResultYet: 'لم يسجّل المكتب القرار بعد',
  fees: 'الأتعاب',
  paidOfAgreed: 'المدفوع {{paid}} من {{agreed}}',
  paid: 'المدفوع {{paid}}',
  remaining: 'المتبقي {{amount}}',
  payment: 'دفعة من الأتعاب',
  expenses: 'مصروفات القضية، خارج الأتعاب',
  expense: 'مصروفات',
  latestDocuments: 'أحدث المستندات',
  noDocumentsTitle: 'لا توجد مستندات',
  noDocumentsMessage: 'تظهر هنا المستندات التي يشاركها المكتب معك. لطلب مستند افتح «الرسائل».',
  loadingFile: 'جارٍ تحميل ملفك',
  logOutMessage: 'ستُمسح بياناتك من هذا الهاتف، وستحتاج إلى كود الدخول لتعود.',
  logOutWithUnsentMessage: 'لديك رسائل لم تصل إلى المكتب بعد. الخروج الآن يمسحها نهائيًا.',
};

/** The office's side of the portal. */
export const portalAccess = {
  title: 'بوابة الموكل',
  enabled: 'مفعّلة',
  disabled: 'غير مفعّلة',
  explanation:
    'يدخل الموكل برقم موبايله وكود الدخول، فيرى قضاياه وجلساتها وقراراتها، وما تشاركه معه من أتعاب ومستندات.',
  mobileRequired: 'أضف رقم موبايل الموكل أولًا، فبه يدخل إلى البوابة.',
  issue: 'إصدار كود الدخول',
  regenerate: 'إصدار كود جديد',
  regenerateMessage: 'سيتوقف الكود الحالي ويخرج الموكل من أجهزته كلها.',
  revoke: 'إيقاف البوابة',
  revokeMessage: 'لن يستطيع الموكل الدخول حتى تصدر له كودًا جديدًا.',
  revoked: 'أُوقفت البوابة',
  shownOnce: 'يظهر الكود هذه المرة فقط. انسخه أو أرسله للموكل قبل الإغلاق.',
  share: 'إرسال للموكل',
  invitation:
    'لمتابعة قضاياك لدى {{office}}: افتح تطبيق دوسيه، واختر «أنا موكل»، وادخل برقم {{mobile}} وهذا الكود:\n{{code}}',
  preview: 'ما يراه الموكل',
  shownInPortal: 'يظهر في بوابة الموكل.',
  partialPreview: 'تعرض المعاينة ما تسمح به صلاحياتك، وقد يرى الموكل أكثر منه.',
};

export const portalErrors = {
  access_code_invalid: 'رقم الموبايل أو كود الدخول غير صحيح.',
  portal_access_ended: 'انتهى دخولك إلى بوابة الموكل. ادخل من جديد، أو اطلب كودًا من المكتب.',
  client_mobile_required: portalAccess.mobileRequired,
};

export const portalFieldErrors = {
  invalid_access_code: 'الكود 8 حروف وأرقام إنجليزية.',
};

export const more = {
  subscriptionUntil: 'الاشتراك سارٍ حتى {{date}}',
  logOut: 'تسجيل الخروج',
  logOutMessage: 'ستُمسح نسخة المكتب من هذا الهاتف، وتبقى على الخادم.',
  logOutWithPendingMessage: '{{pending}}. الخروج الآن يمسح ما لم يصل إلى المكتب نهائيًا.',
  logOutWithRejectedMessage: 'في صفحة المزامنة تعديلات لم تُحفظ. الخروج الآن يمسح نصها نهائيًا.',
  confirmLogOut: 'خروج ومسح النسخة',
};

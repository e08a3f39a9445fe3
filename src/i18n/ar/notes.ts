export const notes = {
  title: 'ملاحظات داخلية',
  privacyHint: 'لا يراها الموكل أبدًا.',
  add: 'إضافة ملاحظة',
  newTitle: 'ملاحظة جديدة',
  editTitle: 'تعديل الملاحظة',
  text: 'نص الملاحظة',
  emptyTitle: 'لا ملاحظات بعد',
  emptyMessage: 'اكتب هنا ما يخص المكتب وحده. لا يراه الموكل أبدًا.',
  delete: 'حذف الملاحظة',
  deleted: 'حُذفت الملاحظة',
};

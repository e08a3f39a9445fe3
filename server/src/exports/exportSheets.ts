import { CASE_SHEETS } from './caseSheets';
import {
  showAmount,
  showAsText,
  showCase,
  showClient,
  showDate,
  showFlag,
  showLabel,
  showLongText,
  showMembers,
  showNumber,
  showShortText,
  showText,
  showTimestamp,
} from './exportColumns';
import { LITIGATION_SHEETS } from './litigationSheets';
import type { ExportSheets } from './sheetDefinition';

const RESTRICTION_FIELDS = {
  containsFees: showFlag('يتضمن أتعابًا'),
  containsNotes: showFlag('يتضمن ملاحظات'),
};

/** Has every resource, so a new resource does not compile until it is exported. */
export const EXPORT_SHEETS: ExportSheets = {
  ...CASE_SHEETS,
  ...LITIGATION_SHEETS,
  notes: [{ name: 'الملاحظات', fields: { caseId: showCase(), text: showText('الملاحظة') } }],
  appointments: [
    {
      name: 'المواعيد',
      fields: {
        title: showText('الموعد'),
        dateTime: showTimestamp('التاريخ والوقت'),
        clientId: showClient(),
        ownerUid: showMembers('صاحب الموعد'),
        reminderMinutes: showNumber('التذكير بالدقائق'),
      },
    },
  ],
  documents: [
    {
      name: 'المستندات',
      fields: {
        title: showText('المستند'),
        clientId: showClient(),
        caseId: showCase(),
        storagePath: showAsText('مكانه في الأرشيف', (_key, { documentPaths }, { id }) =>
          documentPaths.get(id),
        ),
        pages: showNumber('عدد الصفحات'),
        mime: showShortText('نوع الملف'),
        byteCount: showNumber('الحجم بالبايت'),
        sharedWithClient: showFlag('مشارَك مع الموكل'),
        ...RESTRICTION_FIELDS,
      },
    },
  ],
  messages: [
    {
      name: 'الرسائل',
      fields: {
        clientId: showClient(),
        senderRole: showLabel('المرسل', { office: 'المكتب', client: 'الموكل' }),
        text: showText('الرسالة'),
        documentId: showAsText(
          'المستند المرفق',
          (id, snapshot) => snapshot.getRecord('documents', id)?.title,
        ),
        sentAt: showTimestamp('وقت الإرسال'),
        readAt: showTimestamp('وقت القراءة'),
      },
    },
  ],
  templates: [
    {
      name: 'الصيغ',
      fields: {
        title: showText('الصيغة'),
        kind: showLabel('النوع', {
          power_of_attorney: 'توكيل',
          notice: 'إنذار',
          memorandum: 'صحيفة أو مذكرة',
          other: 'طلب أو عقد',
        }),
        body: showLongText('النص'),
        caseId: showCase(),
        ...RESTRICTION_FIELDS,
      },
    },
  ],
  letterheads: [
    { name: 'ترويسة المكتب', fields: { address: showText('عنوان المكتب'), phone: showText('هاتف المكتب') } },
  ],
  fees: [{ name: 'الأتعاب', fields: { caseId: showCase(), agreed: showAmount('المتفق عليه') } }],
  payments: [
    {
      name: 'الدفعات',
      fields: {
        caseId: showCase(),
        date: showDate('التاريخ'),
        amount: showAmount('المبلغ'),
        method: showShortText('طريقة الدفع'),
      },
    },
  ],
  expenses: [
    {
      name: 'المصروفات',
      fields: {
        caseId: showCase(),
        date: showDate('التاريخ'),
        amount: showAmount('المبلغ'),
        label: showText('البيان'),
      },
    },
  ],
  matters: [
    {
      name: 'الأعمال غير القضائية',
      fields: { title: showText('العمل'), clientId: showClient(), stage: showText('المرحلة') },
    },
  ],
  steps: [
    {
      name: 'خطوات الأعمال',
      fields: {
        matterId: [
          ...showAsText('العمل', (id: string, snapshot) => snapshot.getRecord('matters', id)?.title),
          ...showShortText('كود العمل'),
        ],
        order: showNumber('الترتيب'),
        title: showText('الخطوة'),
        dueDate: showDate('آخر موعد'),
        done: showFlag('تم الإنجاز'),
        doneDate: showDate('تاريخ الإنجاز'),
      },
    },
  ],
};

import { assistantErrors, assistantFieldErrors } from './assistant';
import { documentErrors } from './documents';
import { amountErrors } from './fees';
import { litigationFieldErrors } from './litigationLabels';
import { memberErrors } from './members';
import { messageErrors } from './messages';
import { portalErrors, portalFieldErrors } from './portal';
import { profileErrors, profileFieldErrors } from './profiles';
import { templateFieldErrors } from './templates';
import { transferErrors } from './transfer';
/** Keyed by the `code` of a problem. */
export const errors = {
  ...assistantErrors,
  ...memberErrors,
  ...messageErrors,
  ...portalErrors,
  ...profileErrors,
  needs_connection: 'يحتاج إلى اتصال بالإنترنت. تحقق من الاتصال وحاول مرة أخرى.',
  device_failure: 'تعذّر إتمام العملية على الهاتف. تأكد من وجود مساحة خالية وحاول مرة أخرى.',
  internal_error: 'حدث خطأ في الخادم. حاول مرة أخرى بعد قليل.',
  code_not_sent: 'لم يُرسَل الكود، حاول مرة أخرى.',
  code_invalid: 'الكود غير صحيح.',
  code_expired: 'انتهت صلاحية الكود. اطلب كودًا جديدًا.',
  code_attempts_exhausted: 'أُدخل الكود خطأً 5 مرات. اطلب كودًا جديدًا.',
  resend_limit_reached: 'استنفدت مرات إعادة الإرسال.',
  credentials_invalid: 'رقم الموبايل أو كلمة المرور غير صحيحة.',
  password_locked: 'أُوقف الدخول بكلمة المرور مؤقتًا بعد محاولات خاطئة.',
  rate_limited: 'طلبات كثيرة في وقت قصير.',
  session_invalid: 'انتهى تسجيل دخولك. ادخل من جديد لتُرسَل تعديلاتك المحفوظة.',
  session_expired: 'انتهى تسجيل دخولك. ادخل من جديد لتُرسَل تعديلاتك المحفوظة.',
  session_limit_reached:
    'انتهى تسجيل دخولك هنا لأن حسابك مفتوح على أجهزة كثيرة. ادخل من جديد لتُرسَل تعديلاتك المحفوظة.',
  password_changed: 'تغيّرت كلمة المرور. ادخل من جديد لتُرسَل تعديلاتك المحفوظة.',
  member_removed: 'انتهت عضويتك في المكتب، ومُسحت بياناته من هذا الهاتف.',
  subscription_expired: 'انتهى اشتراك المكتب. البيانات للاطلاع فقط حتى التجديد.',
  forbidden: 'ليست لديك صلاحية على هذا الملف.',
  owner_required: 'هذا الإجراء لمالك المكتب وحده.',
  fee_permission_required: 'هذا الإجراء يحتاج إلى صلاحية الاطلاع على الأتعاب.',
  not_found: 'هذا الملف لم يعد موجودًا.',
  request_too_large: 'حجم البيانات أكبر من المسموح.',
  change_not_storable: 'تعذّر حفظ هذا التعديل على الخادم. راجع بياناته وأدخله من جديد.',
  record_purged: 'حُذف هذا الملف نهائيًا بعد 30 يومًا في المحذوفات.',
  ...documentErrors,
  ...transferErrors,
};

/** Keyed by the `code` of a field error. */
export const fieldErrors = {
  ...assistantFieldErrors,
  ...templateFieldErrors,
  ...portalFieldErrors,
  ...profileFieldErrors,
  ...amountErrors,
  required: 'هذا الحقل مطلوب.',
  invalid: 'هذه القيمة غير صحيحة.',
  too_long: 'النص أطول من المسموح.',
  too_short: 'النص أقصر من المطلوب.',
  too_large: 'القيمة أكبر من المسموح.',
  too_small: 'القيمة أصغر من المسموح.',
  not_found: 'الملف المرتبط لم يعد موجودًا.',
  immutable: 'لا يمكن تغيير هذه القيمة بعد الحفظ.',
  invalid_mobile: 'اكتب رقم موبايل مصريًا من 11 رقمًا يبدأ بـ 01.',
  invalid_national_id: 'الرقم القومي يجب أن يكون 14 رقمًا.',
  invalid_date: 'هذا التاريخ غير صحيح.',
  invalid_year: 'اكتب السنة بالأرقام، مثل 2027 أو 143.',
  invalid_number: 'اكتب رقمًا صحيحًا.',
  invalid_code_format: 'الكود 6 أرقام.',
  password_too_short: 'كلمة المرور 8 أحرف على الأقل.',
  password_too_common: 'كلمة المرور هذه سهلة التخمين. اختر غيرها، ولا تستخدم رقم موبايل.',
  consent_required: 'الموافقة لازمة لإنشاء الحساب.',
  wrong_password: 'كلمة المرور غير صحيحة.',
  not_after_hearing: 'الجلسة القادمة يجب أن تكون بعد هذه الجلسة.',
  not_before_next_date: 'هذه الجلسة يجب أن تكون قبل الجلسة التي أُجِّلت إليها.',
  ...litigationFieldErrors,
};

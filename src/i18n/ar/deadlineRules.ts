import type { DeadlineRuleId } from '@dosseh/domain';

const PRONOUNCEMENT = 'يوم النطق بالحكم، أو يوم إعلانه إذا لم يحضر المحكوم عليه ولم يقدم مذكرة.';
const JUDGMENT = 'يوم صدور الحكم.';
const LAST_STEP = 'يوم آخر إجراء صحيح في الدعوى.';
const ORDER = 'يوم صدور الأمر.';

export const deadlineNames = {
  civil_appeal: 'استئناف',
  urgent_appeal: 'استئناف مستعجل',
  civil_cassation: 'نقض مدني',
  cassation_defense: 'مذكرة دفاع في النقض',
  reconsideration: 'التماس إعادة النظر',
  claim_service: 'إعلان الصحيفة',
  strike_out_renewal: 'تجديد من الشطب',
  penal_stay_resumption: 'تعجيل من الوقف الجزائي',
  agreed_stay_resumption: 'تعجيل من الوقف الاتفاقي',
  proceedings_lapse: 'سقوط الخصومة',
  proceedings_expiry: 'انقضاء الخصومة',
  petition_order_grievance: 'تظلم من أمر على عريضة',
  petition_order_execution: 'تنفيذ أمر على عريضة',
  payment_order_service: 'إعلان أمر الأداء',
  payment_order_grievance: 'تظلم من أمر الأداء',
  payment_order_appeal: 'استئناف أمر الأداء',
  misdemeanor_objection: 'معارضة',
  misdemeanor_appeal: 'استئناف جنحة',
  felony_appeal: 'استئناف جناية',
  criminal_cassation: 'نقض جنائي',
  admin_annulment: 'دعوى إلغاء',
  admin_implied_rejection: 'دعوى إلغاء بعد رفض ضمني',
  admin_appeal: 'طعن أمام القضاء الإداري',
  supreme_admin_appeal: 'طعن أمام الإدارية العليا',
  economic_appeal: 'استئناف اقتصادي',
  family_appeal: 'استئناف أسرة',
  obedience_objection: 'اعتراض على إنذار الطاعة',
  labor_settlement: 'تسوية ودية عمالية',
} satisfies Record<DeadlineRuleId, string>;

/** The event from which each period runs. */
export const deadlineTriggers = {
  civil_appeal: PRONOUNCEMENT,
  urgent_appeal: PRONOUNCEMENT,
  civil_cassation: PRONOUNCEMENT,
  cassation_defense: 'يوم إعلان صحيفة الطعن.',
  reconsideration: 'يوم النطق بالحكم أو إعلانه، أو يوم ظهور الغش أو التزوير أو الورقة المحتجزة.',
  claim_service: 'يوم إيداع صحيفة الدعوى أو الاستئناف.',
  strike_out_renewal: 'يوم قرار الشطب.',
  penal_stay_resumption: 'يوم الحكم بالوقف.',
  agreed_stay_resumption: 'يوم إقرار المحكمة للوقف.',
  proceedings_lapse: LAST_STEP,
  proceedings_expiry: `${LAST_STEP} لا يسري على الطعن بالنقض.`,
  petition_order_grievance: 'يوم رفض الطلب، أو بدء تنفيذ الأمر، أو إعلانه.',
  petition_order_execution: ORDER,
  payment_order_service: ORDER,
  payment_order_grievance: 'يوم إعلان الأمر.',
  payment_order_appeal: 'يوم فوات ميعاد التظلم، أو اعتبار التظلم كأن لم يكن.',
  misdemeanor_objection: 'يوم إعلان الحكم الغيابي، أو يوم العلم به إذا لم يُعلَن لشخص المتهم.',
  misdemeanor_appeal:
    'يوم النطق بالحكم الحضوري أو بحكم المعارضة، بلا ميعاد مسافة. وفي الغيابي والحضوري الاعتباري يوم الإعلان.',
  felony_appeal: JUDGMENT,
  criminal_cassation: 'يوم الحكم الحضوري. يلزم التقرير بالطعن وإيداع الأسباب معًا خلال الميعاد.',
  admin_annulment: 'يوم نشر القرار أو إعلانه. التظلم يقطع الميعاد.',
  admin_implied_rejection: 'يوم تقديم التظلم.',
  admin_appeal: JUDGMENT,
  supreme_admin_appeal: JUDGMENT,
  economic_appeal: `${JUDGMENT} لا يسري على المواد المستعجلة والجنائية.`,
  family_appeal: PRONOUNCEMENT,
  obedience_objection: 'يوم إعلان الإنذار.',
  labor_settlement: 'يوم نشوء النزاع. طلب التسوية اختياري.',
} satisfies Record<DeadlineRuleId, string>;

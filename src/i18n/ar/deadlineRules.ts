import type { DeadlineRuleId } from '@dosseh/domain';

const PRONOUNCEMENT = 'يوم النطق بالحكم، أو يوم إعلانه إذا لم يحضر المحكوم عليه ولم يقدم مذكرة.';
const JUDGMENT = 'يوم صدور الحكم.';
const LAST_STEP = 'يوم آخر إجراء صحيح في الدعوى.';
const ORDER = 'يوم صدور الأمر.';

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

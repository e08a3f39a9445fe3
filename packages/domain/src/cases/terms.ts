export const COURT_LEVELS = ['partial', 'primary', 'appeal', 'cassation', 'other'] as const;
export type CourtLevel = (typeof COURT_LEVELS)[number];

export const COURT_KINDS = ['ordinary', 'family', 'economic', 'labor', 'state_council', 'other'] as const;
export type CourtKind = (typeof COURT_KINDS)[number];

export const CASE_STATUSES = [
  'open',
  'adjourned',
  'reserved_for_judgment',
  'decided',
  'appealed',
  'closed',
] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export const CAPACITIES = ['plaintiff', 'defendant', 'other'] as const;
export type Capacity = (typeof CAPACITIES)[number];

/** Appeal, cassation and State Council courts number cases by their own judicial year (ق). */
export const YEAR_KINDS = ['calendar', 'judicial'] as const;
export type YearKind = (typeof YEAR_KINDS)[number];

export const CLASSIFICATIONS: readonly string[] = [
  'مدني جزئي',
  'مدني كلي',
  'مدني مستأنف',
  'تجاري',
  'إيجارات',
  'تعويضات',
  'عمال',
  'ضرائب',
  'صحة توقيع',
  'مستعجل',
  'تنفيذ',
  'أمر أداء',
  'أسرة',
  'وراثات',
  'جنح',
  'جنح مستأنف',
  'جنايات',
  'جنايات مستأنفة',
  'مخالفات',
  'اقتصادي',
  'قضاء إداري',
  'تأديبي',
];

import type { Power, Task } from './litigationResources';

export const POWER_KIND_LABELS = {
  litigation: 'توكيل عام قضايا',
  general: 'توكيل رسمي عام',
  special: 'توكيل خاص',
} satisfies Record<Power['powerKind'], string>;

export const TASK_KIND_LABELS = {
  administrative: 'عمل إداري',
  bailiff_paper: 'ورقة محضرين',
  expert_session: 'جلسة خبير',
} satisfies Record<Task['taskKind'], string>;

export const SERVICE_OUTCOME_LABELS = {
  served: 'أُعلنت',
  addressee_not_found: 'لم يُستدل عليه',
  serve_again: 'يُعاد الإعلان',
} satisfies Record<NonNullable<Task['serviceOutcome']>, string>;

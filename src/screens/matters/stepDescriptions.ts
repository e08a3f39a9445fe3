import { countRemainingSteps, type CalendarDate, type Step } from '@dosseh/domain';
import type { Formatter } from '../../i18n/formatter';

export function describeProgress({ t }: Formatter, steps: readonly Step[]): string {
  if (steps.length === 0) return t('matters.noSteps');
  return t('matters.remainingSteps', { count: countRemainingSteps(steps), total: steps.length });
}

export function describeStepDate(
  { t, formatDate, formatRelativeDate }: Formatter,
  { done, doneDate, dueDate }: Step,
  today: CalendarDate,
): string {
  if (!done) return dueDate === null ? t('matters.noDueDate') : formatDate(dueDate);
  return doneDate === null
    ? t('matters.done')
    : t('matters.doneOn', { date: formatRelativeDate(doneDate, today) });
}

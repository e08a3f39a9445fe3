import { countDaysBetween, type CalendarDate } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Pill } from '../../components/Pill';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { describeRemainingDays } from '../../i18n/litigationDescriptions';

const WARNING_DAY_COUNT = 7;

/** The time left for a deadline or a task. */
export function DuePill({ dueDate, done }: { dueDate: CalendarDate; done: boolean }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  if (done) return <Pill tone="success" label={formatter.t('deadlines.done')} />;
  if (dueDate < today) return <Pill tone="error" label={formatter.t('deadlines.overdue')} />;
  const tone = countDaysBetween(today, dueDate) <= WARNING_DAY_COUNT ? 'warning' : 'neutral';
  return <Pill tone={tone} label={describeRemainingDays(formatter, dueDate, today)} />;
}

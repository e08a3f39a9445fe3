import { addCalendarDays, type CalendarDate } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { AS_USER_INPUT } from '../../hooks/useAppForm';
import { useFormatter } from '../../hooks/useFormatter';
import { ScheduleWarnings } from '../calendar/ScheduleWarnings';
import type { ResultForm } from './resultForm';

// A circuit sits on a fixed weekday, so adjournments are whole weeks.
const USUAL_WEEK_COUNTS = [1, 2, 3, 4];

export function NextDateFields({
  form,
  caseId,
  hearingDate,
}: {
  form: ResultForm;
  caseId: string;
  hearingDate: CalendarDate;
}): ReactElement {
  const { t } = useFormatter();
  const [nextDate, nextTime] = useWatch({ control: form.control, name: ['nextDate', 'nextTime'] });
  return (
    <>
      <DateField control={form.control} name="nextDate" label={t('fieldLabels.nextDate')} isClearable>
        <ChipRow>
          {USUAL_WEEK_COUNTS.map((count) => {
            const date = addCalendarDays(hearingDate, count * 7);
            return (
              <Chip
                key={count}
                label={t('hearings.weeks', { count })}
                isSelected={date === nextDate}
                onPress={() => form.setValue('nextDate', date, AS_USER_INPUT)}
              />
            );
          })}
        </ChipRow>
      </DateField>
      <ScheduleWarnings caseId={caseId} date={nextDate} time={nextTime} />
      {nextDate !== null && (
        <DateField control={form.control} name="nextTime" mode="time" label={t('hearings.time')} />
      )}
    </>
  );
}

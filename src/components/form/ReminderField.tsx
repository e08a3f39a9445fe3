import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormatter } from '../../hooks/useFormatter';
import { describeReminder } from '../../i18n/recordDescriptions';
import { ChipField } from './ChipField';
import { useField, type FieldProps } from './Field';

const USUAL_REMINDER_MINUTES = [60, 180, 1440, 2880];

export function ReminderField<Input extends FieldValues, Output>(
  field: Omit<FieldProps<Input, Output, number>, 'label'>,
): ReactElement {
  const formatter = useFormatter();
  const { value } = useField<Input, Output, number>(field);
  const options = [...new Set([...USUAL_REMINDER_MINUTES, value])].map((minutes) => ({
    value: minutes,
    label: describeReminder(formatter, minutes),
  }));
  return (
    <ChipField<Input, Output, number>
      {...field}
      label={formatter.t('fieldLabels.reminderMinutes')}
      options={options}
    />
  );
}

import { DEFAULT_HEARING_TIME } from '@dosseh/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useAppStores';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsDark } from '../../hooks/useTheme';
import { FieldFrame, useField, type FieldProps } from './Field';
import { SelectBox } from './InputBox';

interface DateFieldOptions {
  /** A date field holds `YYYY-MM-DD` or null, and a time field `HH:mm`. */
  mode?: 'date' | 'time';
  isClearable?: boolean;
  /** Shortcuts between the label and the box. */
  children?: ReactNode;
}

export function DateField<Input extends FieldValues, Output>({
  mode = 'date',
  isClearable = false,
  children,
  ...field
}: FieldProps<Input, Output, string | null> & DateFieldOptions): ReactElement {
  const { DateTimePicker } = useServices();
  const { t, formatDate, formatTime } = useFormatter();
  const { value, setValue, errorCode } = useField<Input, Output, string | null>(field);
  const today = useToday();
  const isDark = useIsDark();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function clearValue(): void {
    setIsOpen(false);
    setValue(null);
  }

  return (
    <FieldFrame label={field.label} hint={field.hint} errorCode={errorCode}>
      {children}
      <SelectBox
        label={field.label}
        text={value && (isDate ? formatDate(value, { hasWeekday: true }) : formatTime(value))}
        placeholder={t(isDate ? 'common.chooseDate' : 'common.choose')}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        hasError={errorCode !== undefined}
        onPress={togglePicker}
        onClear={isClearable ? clearValue : undefined}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value ?? (isDate ? today : DEFAULT_HEARING_TIME)}
          isDark={isDark}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

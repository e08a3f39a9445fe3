import type { ReactElement } from 'react';
import { z } from 'zod';
import { AppTextInput, InputBox } from '../../../src/components/form/InputBox';
import type { DateTimePickerProps } from '../../../src/services/native/DateTimePicker';

const VALUE_SCHEMAS = { date: z.iso.date(), time: z.iso.time({ precision: -1 }) };

/** Takes the value as text, `YYYY-MM-DD` or `HH:mm`, and closes once it is complete. */
export function FakeDateTimePicker({ mode, value, onChange, onClose }: DateTimePickerProps): ReactElement {
  function pickValue(text: string): void {
    if (!VALUE_SCHEMAS[mode].safeParse(text).success) return;
    onChange(text);
    onClose();
  }

  return (
    <InputBox isFocused>
      <AppTextInput
        testID="dateTimePicker"
        placeholder={value}
        autoFocus
        onChangeText={pickValue}
        onSubmitEditing={() => pickValue(value)}
      />
    </InputBox>
  );
}

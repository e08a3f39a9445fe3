import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { toggleItem } from '../../utils/collections';
import { Chip, ChipRow, type Option } from '../Chip';
import { FieldFrame, useField, type FieldProps } from './Field';

/** Chooses one of a few options. */
export function ChipField<Input extends FieldValues, Output, Value>({
  options,
  ...field
}: FieldProps<Input, Output, NoInfer<Value>> & { options: readonly Option<Value>[] }): ReactElement {
  const { value, setValue, errorCode } = useField<Input, Output, Value>(field);
  return (
    <FieldFrame label={field.label} hint={field.hint} errorCode={errorCode}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => setValue(option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

/** Chooses any number of a few options. */
export function MultiChipField<Input extends FieldValues, Output>({
  options,
  ...field
}: FieldProps<Input, Output, string[]> & { options: readonly Option<string>[] }): ReactElement {
  const { value: values, setValue, errorCode } = useField<Input, Output, string[]>(field);
  return (
    <FieldFrame label={field.label} hint={field.hint} errorCode={errorCode}>
      <ChipRow>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={values.includes(value)}
            onPress={() => setValue(toggleItem(values, value))}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

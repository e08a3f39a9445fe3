import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import { FieldFrame, useField, type FieldProps } from './Field';

export function SwitchField<Input extends FieldValues, Output>(
  field: FieldProps<Input, Output, boolean>,
): ReactElement {
  const { value, setValue, errorCode } = useField<Input, Output, boolean>(field);
  return (
    <FieldFrame errorCode={errorCode}>
      <SwitchRow title={field.label} subtitle={field.hint} value={value} onChange={setValue} />
    </FieldFrame>
  );
}

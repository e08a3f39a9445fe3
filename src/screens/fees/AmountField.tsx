import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { useFormatter } from '../../hooks/useFormatter';

export function AmountField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, string> & { autoFocus: boolean },
): ReactElement {
  const { t } = useFormatter();
  return <TextField {...props} kind="amount" suffix={t('fees.currency')} />;
}

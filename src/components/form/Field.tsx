import type { ReactElement, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { describeFieldError } from '../../i18n/errorMessages';
import { AppText } from '../AppText';
import { Column } from '../Layout';

/** Binds a control to the form field `name`, which holds a `Value`. */
export interface FieldProps<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value | undefined>;
  label: string;
  hint?: string;
}

interface FieldBinding<Value> {
  value: Value;
  setValue: (value: Value) => void;
  inputRef: RefCallBack;
  errorCode: string | undefined;
}

export function useField<Input extends FieldValues, Output, Value>({
  control,
  name,
}: Pick<FieldProps<Input, Output, Value>, 'control' | 'name'>): FieldBinding<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    setValue: field.onChange,
    inputRef: field.ref,
    errorCode: fieldState.error?.message,
  };
}

interface FieldFrameProps {
  label?: string;
  hint?: string;
  errorCode?: string;
  children: ReactNode;
}

/** Puts the label above a control, and its error or hint under it. */
export function FieldFrame({ label, hint, errorCode, children }: FieldFrameProps): ReactElement {
  const formatter = useFormatter();
  return (
    <Column gap="xs" style={(errorCode ?? hint) !== undefined && styles.withCaption}>
      {label !== undefined && <AppText weight="bold">{label}</AppText>}
      {children}
      {errorCode !== undefined && (
        <AppText role="alert" aria-live="polite" size="xs" weight="semibold" color="error">
          {describeFieldError(formatter, errorCode)}
        </AppText>
      )}
      {errorCode === undefined && hint !== undefined && (
        <AppText size="xs" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ withCaption: { paddingBottom: SPACING.xs } });

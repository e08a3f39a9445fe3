import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormatter } from '../../hooks/useFormatter';
import type { IconName } from '../Icon';
import { PickerSheet, type CreateAction, type PickerOption } from '../PickerSheet';
import { FieldFrame, useField, type FieldProps } from './Field';
import { SelectBox } from './InputBox';

interface PickerOptions {
  icon: IconName;
  options: readonly PickerOption[];
  allowsCustomValue?: boolean;
  isClearable?: boolean;
}

interface PickerProps extends PickerOptions {
  label: string;
  hint?: string;
  errorCode?: string;
  createAction?: CreateAction;
  value: string | null;
  onChange: (id: string | null) => void;
}

/** A labelled box that opens a `PickerSheet`, for use outside a form. */
export function Picker({
  label,
  hint,
  errorCode,
  icon,
  options,
  allowsCustomValue,
  isClearable,
  createAction,
  value,
  onChange,
}: PickerProps): ReactElement {
  const { t } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorCode={errorCode}>
      <SelectBox
        label={label}
        text={options.find(({ id }) => id === value)?.label ?? (allowsCustomValue && value ? value : null)}
        placeholder={t('common.choose')}
        icon={icon}
        hasError={errorCode !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          selectedId={value}
          allowsCustomValue={allowsCustomValue}
          createAction={createAction}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function PickerField<Input extends FieldValues, Output>({
  control,
  name,
  onPicked,
  ...props
}: FieldProps<Input, Output, string | null> &
  PickerOptions & { onPicked?: (id: string | null) => void }): ReactElement {
  const { value, setValue, errorCode } = useField<Input, Output, string | null>({ control, name });
  return (
    <Picker
      {...props}
      value={value}
      errorCode={errorCode}
      onChange={(id) => {
        setValue(id);
        onPicked?.(id);
      }}
    />
  );
}

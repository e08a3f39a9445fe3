import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormatter } from '../../hooks/useFormatter';
import type { PickerOptions } from '../../stores/selectors/optionSources';
import type { IconName } from '../Icon';
import { PickerSheet, usePickerOption, type CreateAction } from '../PickerSheet';
import { FieldFrame, useField, type FieldProps } from './Field';
import { SelectBox } from './InputBox';

interface PickerSettings {
  icon: IconName;
  options: PickerOptions;
  allowsCustomValue?: boolean;
  isClearable?: boolean;
}

interface PickerProps extends PickerSettings {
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
  const selectedOption = usePickerOption(options, value);
  return (
    <FieldFrame label={label} hint={hint} errorCode={errorCode}>
      <SelectBox
        label={label}
        text={selectedOption?.label ?? (allowsCustomValue && value ? value : null)}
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
  PickerSettings & { onPicked?: (id: string | null) => void }): ReactElement {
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

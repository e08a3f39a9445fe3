import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldFrame, useField, type FieldProps } from '../../components/form/Field';
import { InputBox } from '../../components/form/InputBox';
import { IconButton } from '../../components/IconButton';
import { Expanded } from '../../components/Layout';
import { PickerSheet } from '../../components/PickerSheet';
import { useFormatter } from '../../hooks/useFormatter';

/** A list of names, each picked from `suggestions` or typed. */
export function NameListField<Input extends FieldValues, Output>({
  addLabel,
  suggestions,
  ...field
}: FieldProps<Input, Output, string[]> & { addLabel: string; suggestions: readonly string[] }): ReactElement {
  const { t } = useFormatter();
  const { value: names, setValue, errorCode } = useField<Input, Output, string[]>(field);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <FieldFrame label={field.label} errorCode={errorCode}>
      {names.map((name) => (
        <InputBox key={name}>
          <Expanded>
            <AppText>{name}</AppText>
          </Expanded>
          <IconButton
            icon="close"
            label={t('profiles.removeItem', { name })}
            onPress={() => setValue(names.filter((other) => other !== name))}
          />
        </InputBox>
      ))}
      <Button variant="tinted" icon="add" label={addLabel} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <PickerSheet
          title={addLabel}
          options={suggestions
            .filter((name) => !names.includes(name))
            .map((name) => ({ id: name, label: name }))}
          allowsCustomValue
          onPick={(name) => setValue([...new Set([...names, name])])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

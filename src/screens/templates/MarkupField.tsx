import { hasBrokenPlaceholder, hasFlag, PLACEHOLDERS, templateSchema } from '@dosseh/domain';
import { useRef, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { FieldFrame, useField, type FieldProps } from '../../components/form/Field';
import { AppTextInput, InputBox } from '../../components/form/InputBox';
import { PickerSheet } from '../../components/PickerSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';
import { useMember } from '../../hooks/useOffice';

/** Shares of the window's height. The input scrolls by itself, which keeps the caret above the keyboard. */
const HEIGHT_SHARE = 0.42;
const HEIGHT_SHARE_WITH_KEYBOARD = 0.26;

export const markupInput = templateSchema.shape.body.refine(
  (markup) => !hasBrokenPlaceholder(markup),
  'broken_placeholder',
);

/** Edits the text of a form, with a picker that inserts a placeholder at the caret. */
export function MarkupField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Input, Output, string>): ReactElement {
  const { t } = useFormatter();
  const canSeeFees = hasFlag(useMember(), 'canSeeFees');
  const { value, setValue, inputRef, errorCode } = useField<Input, Output, string>({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selection = useRef<{ start: number; end: number } | null>(null);
  const heightShare = useIsKeyboardVisible() ? HEIGHT_SHARE_WITH_KEYBOARD : HEIGHT_SHARE;
  const height = useWindowDimensions().height * heightShare;

  function insertPlaceholder(placeholderName: string): void {
    const { start, end } = selection.current ?? { start: value.length, end: value.length };
    const head = `${value.slice(0, start)}{{${placeholderName}}}`;
    selection.current = { start: head.length, end: head.length };
    setValue(head + value.slice(end));
  }

  return (
    <FieldFrame hint={t('templates.markupHint')} errorCode={errorCode}>
      <SectionHeader
        title={label}
        action={{ label: t('templates.insertPlaceholder'), onPress: () => setIsPickerOpen(true) }}
      />
      <InputBox hasError={errorCode !== undefined}>
        <AppTextInput
          ref={inputRef}
          multiline
          aria-label={label}
          value={value}
          onChangeText={setValue}
          onSelectionChange={({ nativeEvent }) => {
            selection.current = nativeEvent.selection;
          }}
          style={{ height }}
        />
      </InputBox>
      {isPickerOpen && (
        <PickerSheet
          title={t('templates.insertPlaceholder')}
          options={PLACEHOLDERS.filter(({ group }) => canSeeFees || group !== 'fees').map((placeholder) => ({
            id: placeholder.name,
            label: placeholder.name,
            description: t(`templates.placeholderGroups.${placeholder.group}`),
          }))}
          allowsCustomValue
          onPick={insertPlaceholder}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FieldFrame, useField, type FieldProps } from './Field';
import { AppTextInput, InputBox } from './InputBox';

// Groups of digits would appear in reverse order in a right-to-left paragraph.
const LEFT_TO_RIGHT = { writingDirection: 'ltr' } as const;
// iOS scrolls the form to a multiline input's caret only when the input itself cannot scroll.
const MULTILINE_PROPS = { multiline: true, scrollEnabled: false } as const;
const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

const INPUT_KINDS = {
  text: {},
  /** Starts at one line and grows. */
  line: MULTILINE_PROPS,
  paragraph: { ...MULTILINE_PROPS, style: { minHeight: 120 } },
  mobile: { keyboardType: 'phone-pad', style: LEFT_TO_RIGHT },
  /** Stands beside a country code. */
  ownMobile: {
    keyboardType: 'phone-pad',
    autoComplete: 'tel',
    style: { ...LEFT_TO_RIGHT, textAlign: 'left' },
  },
  integer: { keyboardType: 'number-pad', style: LEFT_TO_RIGHT },
  amount: { keyboardType: 'decimal-pad', style: LEFT_TO_RIGHT },
  code: { autoCapitalize: 'characters', autoCorrect: false, style: LEFT_TO_RIGHT },
  password: { ...PASSWORD_PROPS, autoComplete: 'current-password' },
  newPassword: { ...PASSWORD_PROPS, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

interface TextFieldOptions extends Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'autoComplete'> {
  kind?: keyof typeof INPUT_KINDS;
  /** A unit or a country code at the end of the box. */
  suffix?: string;
  onSubmit?: () => void;
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  suffix,
  onSubmit,
  ...inputProps
}: FieldProps<Input, Output, string> & TextFieldOptions): ReactElement {
  const { t } = useFormatter();
  const { value, setValue, inputRef, errorCode } = useField<Input, Output, string>({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';

  return (
    <FieldFrame label={label} hint={hint} errorCode={errorCode}>
      <InputBox hasError={errorCode !== undefined} isFocused={isFocused}>
        <AppTextInput
          {...INPUT_KINDS[kind]}
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          value={value}
          secureTextEntry={isPassword && !isRevealed}
          onChangeText={setValue}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={() => onSubmit?.()}
        />
        {suffix !== undefined && (
          <AppText weight="bold" color="textSecondary">
            {suffix}
          </AppText>
        )}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}

import { toWesternDigits, VERIFICATION_CODE_LENGTH } from '@dosseh/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldFrame, useField, type FieldProps } from '../../components/form/Field';
import { InputBox } from '../../components/form/InputBox';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';

/** One invisible input overlays the boxes, so that pasting and the system's autofill work. */
export function CodeField<Input extends FieldValues, Output>(
  field: FieldProps<Input, Output, string>,
): ReactElement {
  const { formatDigits } = useFormatter();
  const { value, setValue, inputRef, errorCode } = useField<Input, Output, string>(field);
  return (
    <FieldFrame errorCode={errorCode}>
      <View style={styles.boxes}>
        {Array.from({ length: VERIFICATION_CODE_LENGTH }, (_, index) => (
          <InputBox
            key={index}
            aria-hidden
            isFocused={index <= value.length}
            hasError={errorCode !== undefined}
            style={styles.box}
          >
            <AppText size="xl" weight="bold" maxScale={1.4}>
              {formatDigits(value.charAt(index))}
            </AppText>
          </InputBox>
        ))}
        <TextInput
          ref={inputRef}
          aria-label={field.label}
          value={value}
          onChangeText={(text) =>
            setValue(toWesternDigits(text).replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH))
          }
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A code reads from left to right, against the layout's direction.
  boxes: { flexDirection: 'row-reverse', justifyContent: 'center', gap: SPACING.sm },
  box: { flex: 1, maxWidth: 52, height: 56, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS gives no touches to a view below an opacity of 0.02.
  input: { opacity: 0.02, color: 'transparent' },
});

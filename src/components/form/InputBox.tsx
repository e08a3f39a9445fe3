import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { FONT_FAMILY } from '../../constants/fonts';
import { FONT_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, useColors, useIsDark, useTextScale } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

/** The outline that all inputs share. */
export function InputBox({
  hasError = false,
  isFocused = false,
  style,
  ...props
}: ViewProps & { hasError?: boolean; isFocused?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]} {...props} />
  );
}

/** A `TextInput` in the app's font and reading size. */
export function AppTextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const styles = useStyles();
  return (
    <TextInput
      allowFontScaling={false}
      keyboardAppearance={useIsDark() ? 'dark' : 'light'}
      placeholderTextColor={useColors().textMuted}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        { fontSize: FONT_SIZE.md * useTextScale() },
        style,
      ]}
      {...props}
    />
  );
}

interface SelectBoxProps {
  label: string;
  /** Null shows `placeholder`. */
  text: string | null;
  placeholder: string;
  icon: IconName;
  hasError?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** An input whose value is chosen in a picker. */
export function SelectBox({
  label,
  text,
  placeholder,
  icon,
  hasError,
  onPress,
  onClear,
}: SelectBoxProps): ReactElement {
  const styles = useStyles();
  const { t } = useFormatter();
  return (
    <InputBox hasError={hasError}>
      <Touchable
        aria-label={label}
        aria-valuetext={text ?? placeholder}
        onPress={onPress}
        style={styles.expanded}
      >
        <Row gap="sm">
          <Icon name={icon} />
          <AppText size="md" color={text === null ? 'textMuted' : 'text'} style={styles.expanded}>
            {text ?? placeholder}
          </AppText>
        </Row>
      </Touchable>
      {onClear && text !== null && (
        <IconButton icon="close-circle" label={t('common.clear', { label })} onPress={onClear} />
      )}
    </InputBox>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.md,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primaryText },
    invalid: { borderColor: colors.tones.error.text },
    expanded: { flex: 1 },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET_SIZE,
      paddingVertical: SPACING.xs,
      color: colors.text,
      fontFamily: FONT_FAMILY.regular,
      // Unlike on `Text`, this is the physical right.
      textAlign: 'right',
      writingDirection: 'rtl',
    },
    multiline: { paddingVertical: SPACING.sm, textAlignVertical: 'top' },
  }),
);

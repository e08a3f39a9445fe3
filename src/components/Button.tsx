import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles, useColors } from '../hooks/useTheme';
import { AppText, resolveColor, type ContentColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  filled: 'onPrimary',
  tinted: 'primary',
  outlined: 'primary',
  text: 'primary',
  danger: 'error',
} satisfies Record<string, ContentColor>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  const isProminent = variant === 'filled' || variant === 'outlined';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isProminent && styles.prominent, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator color={resolveColor(colors, color)} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        size={isProminent ? 'md' : 'sm'}
        weight={isProminent ? 'bold' : 'semibold'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.md,
    },
    prominent: { minHeight: 52, paddingHorizontal: SPACING.xl },
    label: { flexShrink: 1 },
    filled: { backgroundColor: colors.primary },
    tinted: { backgroundColor: colors.primaryTint },
    outlined: { borderWidth: 1, borderColor: colors.primaryText },
    text: { paddingHorizontal: 0 },
    danger: { borderWidth: 1, borderColor: colors.dangerBorder },
  }),
);

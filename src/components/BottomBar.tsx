import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { useIsKeyboardVisible } from '../hooks/useKeyboard';
import { createThemedStyles } from '../hooks/useTheme';

/** Holds a screen's or a sheet's main action, above the home bar or the keyboard. */
export function BottomBar({
  children,
  hasBorder = false,
}: {
  children: ReactNode;
  hasBorder?: boolean;
}): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = SPACING.md + (useIsKeyboardVisible() ? 0 : bottom);
  return <View style={[styles.bar, hasBorder && styles.border, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
      backgroundColor: colors.surface,
    },
    border: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
  }),
);

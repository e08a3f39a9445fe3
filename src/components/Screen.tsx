import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { createThemedStyles } from '../hooks/useTheme';

/** The root of every screen. The app draws edge to edge, so Android too needs the keyboard padding. */
export function Screen({
  children,
  isCentered = false,
}: {
  children?: ReactNode;
  isCentered?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, isCentered && styles.centered]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    centered: { justifyContent: 'center' },
  }),
);

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { SPACING } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';

/** Holds the banners above a thread. They give way to the messages while the keyboard is open. */
export function ThreadBanners({ children }: { children: ReactNode }): ReactElement | null {
  return useIsKeyboardVisible() ? null : (
    <Column gap="xs" style={styles.banners}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ banners: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs } });

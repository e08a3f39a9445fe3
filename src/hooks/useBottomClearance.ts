import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR } from '../constants/theme';

/** Returns the distance from the screen's bottom edge that clears the home bar and, inside a tab, the tab bar. */
export function useBottomClearance(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + SPACING.lg + (isInTab ? TAB_BAR.height + TAB_BAR.inset : 0);
}

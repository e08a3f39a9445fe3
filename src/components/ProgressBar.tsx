import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

/** Decorative: the text beside it carries the value. `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  isOnHeader = false,
}: {
  fraction: number;
  isOnHeader?: boolean;
}): ReactElement {
  const colors = useColors();
  const trackColor = isOnHeader ? colors.onPrimaryTint : colors.surfaceVariant;
  const fillColor = isOnHeader ? colors.accent : colors.primaryText;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor }]}>
      <View style={{ width: `${fraction * 100}%`, backgroundColor: fillColor }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: SPACING.sm, borderRadius: RADIUS.full, overflow: 'hidden' },
});

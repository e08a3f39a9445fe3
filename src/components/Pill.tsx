import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tone } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: useColors().tones[tone].background }]}>
      <AppText size="xs" weight="semibold" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingVertical: 2, borderRadius: RADIUS.lg },
});

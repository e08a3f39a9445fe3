import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { resolveColor, type ContentColor } from './AppText';

export type IconName = ComponentProps<typeof Ionicons>['name'];

// Icons do not mirror under right-to-left layout.
export const BACK_ICON: IconName = 'chevron-forward';
export const FORWARD_ICON: IconName = 'chevron-back';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={resolveColor(useColors(), color)} aria-hidden />;
}

export function IconTile({
  name,
  tone = 'primary',
  isLarge = false,
}: {
  name: IconName;
  tone?: Tone;
  isLarge?: boolean;
}): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.largeTile,
        { backgroundColor: useColors().tones[tone].background },
      ]}
    >
      <Icon name={name} color={tone} size={isLarge ? 38 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADIUS.sm, alignItems: 'center', justifyContent: 'center' },
  largeTile: { width: 80, height: 80, borderRadius: RADIUS.full },
});

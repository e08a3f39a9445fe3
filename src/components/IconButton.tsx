import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import type { ContentColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ContentColor;
  /** Draws a translucent circle, for a header. */
  hasCircle?: boolean;
  /** Draws an amber dot. `label` must say what it means. */
  hasBadge?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  hasCircle = false,
  color = hasCircle ? 'onPrimary' : 'textSecondary',
  hasBadge = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={[styles.content, hasCircle && styles.circle]}>
        <Icon name={icon} size={22} color={color} />
        {hasBadge && <View style={styles.badge} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    target: { alignItems: 'center' },
    content: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
    circle: { borderRadius: RADIUS.full, backgroundColor: colors.onPrimaryTint },
    badge: {
      position: 'absolute',
      top: 0,
      end: 0,
      width: 12,
      height: 12,
      borderRadius: RADIUS.full,
      backgroundColor: colors.accent,
    },
  }),
);

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tone } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { FORWARD_ICON, Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  onPress?: () => void;
}

export function Banner({ message, tone, icon = 'alert-circle-outline', onPress }: BannerProps): ReactElement {
  const style = [styles.banner, { backgroundColor: useColors().tones[tone].background }];
  const content = (
    <Row gap="sm">
      <Icon name={icon} color={tone} />
      <AppText size="xs" weight="semibold" color={tone} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name={FORWARD_ICON} size={16} color={tone} />}
    </Row>
  );
  return onPress === undefined ? (
    <View accessible role="alert" aria-live="polite" style={style}>
      {content}
    </View>
  ) : (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.md },
  message: { flex: 1 },
});

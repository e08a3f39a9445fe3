import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE, type Tone } from '../constants/theme';
import { useIsLargeText } from '../hooks/useTheme';
import { AppText } from './AppText';
import { FORWARD_ICON, Icon, IconTile, type IconName } from './Icon';
import { Expanded, Row } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the icon tile. */
  leading?: ReactNode;
  /** A pill or a value. It moves under the text at a large reading size. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const trailingRow = trailing ? (
    <Row gap="sm" style={styles.trailing}>
      {trailing}
    </Row>
  ) : null;
  const content = (
    <Row>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Expanded style={styles.text}>
        <AppText weight="bold">{title}</AppText>
        {subtitle ? (
          <AppText size="xs" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && trailingRow}
      </Expanded>
      {!isLargeText && trailingRow}
      {hasChevron && <Icon name={FORWARD_ICON} size={18} />}
    </Row>
  );
  return onPress === undefined ? (
    <View style={styles.staticRow}>{content}</View>
  ) : (
    <Touchable onPress={onPress}>{content}</Touchable>
  );
}

const styles = StyleSheet.create({
  staticRow: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  text: { gap: 2, paddingVertical: SPACING.xs },
  trailing: { flexWrap: 'wrap' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

/** A small icon with a value, for a card's footer. */
export function IconLabel({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Row gap="sm" style={styles.shrinkable}>
      <Icon name={icon} size={16} />
      <AppText size="xs" color="textSecondary" style={styles.shrinkable}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { useIsLargeText } from '../hooks/useTheme';
import type { LabeledAction } from '../utils/toast';
import { AppText } from './AppText';
import { Button } from './Button';
import { SpreadRow } from './Layout';

export function SectionHeader({ title, action }: { title: string; action?: LabeledAction }): ReactElement {
  return (
    <SpreadRow style={!useIsLargeText() && styles.header}>
      <AppText role="heading" size="md" weight="bold" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </SpreadRow>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE, alignContent: 'center', marginVertical: -SPACING.sm },
  action: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});

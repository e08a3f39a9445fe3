import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tone } from '../constants/theme';
import { useFormatter } from '../hooks/useFormatter';
import { useColors } from '../hooks/useTheme';
import type { LabeledAction } from '../utils/toast';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: LabeledAction;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="sm" style={styles.container}>
      <IconTile name={icon} tone={tone} isLarge />
      <AppText size="lg" weight="bold" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

/** Takes the place of the cards under a `SectionHeader`. */
export function EmptySection({ message }: { message: string }): ReactElement {
  return (
    <View style={[styles.section, { borderColor: useColors().border }]}>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useFormatter();
  return (
    <Column accessible role="progressbar" style={styles.container}>
      <ActivityIndicator size="large" color={useColors().primaryText} />
      <AppText color="textSecondary" isCentered>
        {message ?? t('common.loading')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  section: { padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.lg },
  action: { marginTop: SPACING.sm },
});

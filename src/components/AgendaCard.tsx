import { toCairoTime } from '@dosseh/domain';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useFormatter } from '../hooks/useFormatter';
import { useMemberLabels } from '../hooks/useMemberLabels';
import { useOffice } from '../hooks/useOffice';
import { useIsLargeText } from '../hooks/useTheme';
import { joinValues } from '../i18n/formatter';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface AgendaCardProps {
  /** Null for an entry without a time, which shows `leading` instead. */
  dateTime: number | null;
  leading?: ReactNode;
  /** The responsible member, who gives the card its colour. Undefined means the owner. */
  uid: string | undefined;
  title: string;
  subtitle: string;
  badge?: ReactNode;
  /** A control or a pill beside the pressable area. */
  trailing?: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

function EntryTime({ dateTime }: { dateTime: number }): ReactElement {
  const { clock, period } = useFormatter().formatTimeParts(toCairoTime(dateTime));
  return (
    <View style={useIsLargeText() ? styles.row : styles.time}>
      <AppText weight="bold">{clock}</AppText>
      <AppText size="xs" color="textSecondary">
        {period}
      </AppText>
    </View>
  );
}

/** An entry of a day: its time, its text and its lawyer's colour. */
export function AgendaCard({
  dateTime,
  leading,
  uid,
  title,
  subtitle,
  badge,
  trailing,
  onPress,
  children,
}: AgendaCardProps): ReactElement {
  const { color, shortName } = useMemberLabels()(uid);
  const hasColleagues = useOffice().members.length > 1;
  const isStacked = useIsLargeText();

  return (
    <Card style={[styles.card, !isStacked && styles.row, { borderStartColor: color }]}>
      <Touchable onPress={onPress} style={!isStacked && [styles.row, styles.expanded]}>
        {dateTime === null ? leading : <EntryTime dateTime={dateTime} />}
        <View style={!isStacked && styles.expanded}>
          <AppText weight="bold">{title}</AppText>
          <AppText size="xs" color="textSecondary">
            {joinValues(subtitle, hasColleagues && shortName)}
          </AppText>
          {children}
        </View>
        {badge}
      </Touchable>
      {trailing ? (
        <Pressable accessible={false} onPress={() => onPress()} style={styles.row}>
          {trailing}
        </Pressable>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderStartWidth: 4, paddingHorizontal: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  expanded: { flex: 1 },
  time: { minWidth: 40, alignItems: 'center' },
});

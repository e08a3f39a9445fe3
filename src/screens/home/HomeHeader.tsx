import { toCairoTime } from '@dosseh/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientHeader, HeaderTitle } from '../../components/Header';
import { EqualColumns, Expanded, Row } from '../../components/Layout';
import { SPACING } from '../../constants/theme';
import { useClockValue, useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberLabels } from '../../hooks/useMemberLabels';
import { useMember } from '../../hooks/useOffice';
import { useIsLargeText } from '../../hooks/useTheme';

const CARD_OVERLAP = 38;

export interface Statistic {
  label: string;
  /** Null while it is not known. */
  count: number | null;
  onPress?: () => void;
}

function StatisticCard({ label, count, onPress }: Statistic): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <Card onPress={onPress} style={useIsLargeText() ? styles.wideCard : styles.card}>
      <AppText size="xl" weight="bold" color="primary" maxScale={1.5}>
        {count === null ? '…' : formatNumber(count)}
      </AppText>
      <AppText size="xs" color="textSecondary" isCentered>
        {label}
      </AppText>
    </Card>
  );
}

export function HomeHeader({
  statistics,
  actions,
}: {
  statistics: Statistic[];
  actions?: ReactNode;
}): ReactElement {
  const { t, formatDate } = useFormatter();
  const today = useToday();
  const isMorning = useClockValue((now) => toCairoTime(now) < '12:00');
  const name = useMemberLabels()(useMember().uid).shortName;

  return (
    <View>
      <GradientHeader style={styles.header}>
        <Row gap="xs">
          <Expanded>
            <AppText size="xs" color="onPrimaryMuted">
              {formatDate(today, { hasWeekday: true })}
            </AppText>
            <HeaderTitle title={t(isMorning ? 'home.morningGreeting' : 'home.eveningGreeting', { name })} />
          </Expanded>
          {actions}
        </Row>
      </GradientHeader>
      <EqualColumns gap="sm" style={styles.statistics}>
        {statistics.map((statistic) => (
          <StatisticCard key={statistic.label} {...statistic} />
        ))}
      </EqualColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: CARD_OVERLAP + SPACING.md },
  statistics: { marginTop: -CARD_OVERLAP, paddingHorizontal: SPACING.lg },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  wideCard: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { hasAmounts } from '../../stores/selectors/feeSelectors';
import { FeeTotals } from './FeeTotals';
import { useEarnings } from './useEarnings';

export function EarningsCard(): ReactElement | null {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const earnings = useEarnings();
  if (earnings === null) return null;

  const openReport = (): void => navigation.navigate('EarningsReport');
  return (
    <>
      <SectionHeader
        title={earnings.title}
        action={{ label: t('fees.earnings.details'), onPress: openReport }}
      />
      <Card onPress={openReport}>
        {earnings.totals ? <FeeTotals totals={earnings.totals} /> : <LoadingState />}
        {earnings.totals && !hasAmounts(earnings.totals) && (
          <AppText size="xs" color="textMuted">
            {t('fees.earnings.empty')}
          </AppText>
        )}
      </Card>
    </>
  );
}

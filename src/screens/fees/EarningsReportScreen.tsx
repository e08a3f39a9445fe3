import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { SpreadRow } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { MissingRecord } from '../../components/MissingRecord';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord } from '../../hooks/useRecords';
import { useScannedList } from '../../hooks/useRecordScan';
import { MONTH_NAMES } from '../../i18n/ar/dates';
import {
  scanClientDebts,
  scanMonthPayments,
  type GroupTotal,
} from '../../stores/selectors/earningsSelectors';
import { AmountText } from './AmountText';
import { FeeTotals } from './FeeTotals';
import { useEarnings } from './useEarnings';

const GROUPINGS = ['months', 'clients'] as const;

function MonthCard({ id: month, amount, maxAmount }: GroupTotal & { maxAmount: number }): ReactElement {
  const { formatDigits } = useFormatter();
  const [year, monthNumber] = month.split('-');
  return (
    <Card>
      <SpreadRow>
        <AppText weight="bold">{formatDigits(`${MONTH_NAMES[Number(monthNumber) - 1]} ${year}`)}</AppText>
        <AmountText amount={amount} />
      </SpreadRow>
      <ProgressBar fraction={amount / maxAmount} />
    </Card>
  );
}

function ClientDebtCard({ id: clientId, amount }: GroupTotal): ReactElement {
  const navigation = useNavigation();
  const name = useRecord('clients', clientId)?.name ?? '';
  return (
    <Card onPress={() => navigation.navigate('ClientDetail', { clientId })}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        trailing={<AmountText amount={amount} />}
        hasChevron
      />
    </Card>
  );
}

export function EarningsReportScreen(): ReactElement {
  const { t } = useFormatter();
  const earnings = useEarnings();
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('months');
  const isByMonth = grouping === 'months';
  const { items, isLoading } = useScannedList(isByMonth ? scanMonthPayments : scanClientDebts);
  if (earnings === null) return <MissingRecord />;

  // While it loads, `items` belongs to the other grouping.
  const groupTotals = isLoading ? [] : items;
  const maxAmount = isByMonth ? Math.max(...groupTotals.map(({ amount }) => amount)) : 0;

  return (
    <Screen>
      <Header title={earnings.title} />
      <ScreenList
        items={groupTotals}
        isLoading={isLoading}
        renderItem={(total) =>
          isByMonth ? <MonthCard {...total} maxAmount={maxAmount} /> : <ClientDebtCard {...total} />
        }
        emptyState={
          isByMonth ? (
            <EmptyState
              icon="cash-outline"
              title={t('fees.earnings.noPaymentsTitle')}
              message={t('fees.earnings.noPaymentsMessage')}
            />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('fees.earnings.noDebtsTitle')}
              message={t('fees.earnings.noDebtsMessage')}
            />
          )
        }
      >
        <SyncBanner />
        <Card>{earnings.totals ? <FeeTotals totals={earnings.totals} /> : <LoadingState />}</Card>
        <SegmentedControl
          options={GROUPINGS.map((value) => ({ value, label: t(`fees.earnings.${value}`) }))}
          value={grouping}
          onChange={setGrouping}
        />
      </ScreenList>
    </Screen>
  );
}

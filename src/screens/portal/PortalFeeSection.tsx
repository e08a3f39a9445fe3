import type { CalendarDate, PortalFees } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { formatAmount } from '../../i18n/amounts';
import { PortalFeeProgress } from './PortalFeeProgress';

function FeeEntryRow({
  title,
  date,
  amount,
}: {
  title: string;
  date: CalendarDate;
  amount: number;
}): ReactElement {
  const formatter = useFormatter();
  return (
    <ListRow
      title={title}
      subtitle={formatter.formatDate(date)}
      trailing={<AppText weight="bold">{formatAmount(formatter, amount)}</AppText>}
    />
  );
}

export function PortalFeeSection({ fees }: { fees: PortalFees }): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <SectionHeader title={t('portal.fees')} />
      <Card>
        <PortalFeeProgress fees={fees} />
        {fees.payments.map(({ id, date, amount }) => (
          <FeeEntryRow key={id} title={t('portal.payment')} date={date} amount={amount} />
        ))}
      </Card>
      {fees.expenses.length > 0 && (
        <>
          <SectionHeader title={t('portal.expenses')} />
          <RowGroup>
            {fees.expenses.map(({ id, label, date, amount }) => (
              <FeeEntryRow key={id} title={label || t('portal.expense')} date={date} amount={amount} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

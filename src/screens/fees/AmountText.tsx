import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../hooks/useFormatter';

/** A bold EGP `amount` with a small currency symbol. */
export function AmountText({ amount }: { amount: number }): ReactElement {
  const { t, formatNumber } = useFormatter();
  return (
    <AppText weight="bold">
      {formatNumber(amount)}{' '}
      <AppText size="xs" color="textSecondary">
        {t('fees.currency')}
      </AppText>
    </AppText>
  );
}

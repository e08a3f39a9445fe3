import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useFormatter } from '../../hooks/useFormatter';
import { formatAmount } from '../../i18n/amounts';

export function OverpaymentWarning({ amount }: { amount: number }): ReactElement | null {
  const formatter = useFormatter();
  if (amount === 0) return null;
  return (
    <Banner
      tone="warning"
      message={formatter.t('fees.overpaid', { amount: formatAmount(formatter, amount) })}
    />
  );
}

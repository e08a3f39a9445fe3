import type { PortalFees } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Column, SpreadRow } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatter } from '../../hooks/useFormatter';
import { formatAmount } from '../../i18n/amounts';

export function PortalFeeProgress({ fees: { agreed, paid, remaining } }: { fees: PortalFees }): ReactElement {
  const formatter = useFormatter();
  const { t, formatNumber } = formatter;
  if (agreed === 0) {
    return (
      <AppText size="xs" color="textSecondary">
        {t('portal.paid', { paid: formatAmount(formatter, paid) })}
      </AppText>
    );
  }
  return (
    <Column gap="xs">
      <SpreadRow>
        <AppText size="xs" color="textSecondary">
          {t('portal.paidOfAgreed', { paid: formatNumber(paid), agreed: formatAmount(formatter, agreed) })}
        </AppText>
        <AppText size="xs" weight="bold">
          {t('portal.remaining', { amount: formatAmount(formatter, remaining) })}
        </AppText>
      </SpreadRow>
      <ProgressBar fraction={Math.min(paid / agreed, 1)} />
    </Column>
  );
}

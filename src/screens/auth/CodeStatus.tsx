import { SECOND_MS } from '@dosseh/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useAuthStore } from '../../hooks/useAppStores';
import { useClockValue } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import type { SentCode } from '../../stores/authStore';

const DELIVERY_POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Counts down the code's validity, and polls its delivery, which WhatsApp can fail after accepting it. */
export function CodeStatus({ sentCode }: { sentCode: SentCode }): ReactElement {
  const { t, formatCountdown } = useFormatter();
  const checkDelivery = useAuthStore((state) => state.checkDelivery);
  const { requestId, sentAt, validForSeconds, hasFailed } = sentCode;
  const remainingSeconds = useClockValue(
    (now) => Math.max(validForSeconds - Math.floor((now - sentAt) / SECOND_MS), 0),
    SECOND_MS,
  );
  useQuery({
    queryKey: ['codeDelivery', requestId],
    queryFn: () => checkDelivery(sentCode),
    enabled: remainingSeconds > 0 && !hasFailed,
    refetchInterval: DELIVERY_POLL_INTERVAL_MS,
  });

  if (hasFailed) return <Banner tone="error" message={t('errors.code_not_sent')} />;
  if (remainingSeconds === 0) return <Banner tone="warning" message={t('errors.code_expired')} />;
  return (
    <AppText size="xs" color="textSecondary" isCentered>
      {t('auth.codeValidFor', { time: formatCountdown(remainingSeconds) })}
    </AppText>
  );
}

import { countDaysBetween, toCairoDate } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useAppStores';
import { useClockValue } from '../../hooks/useClock';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormatter } from '../../hooks/useFormatter';
import { useOffice } from '../../hooks/useOffice';
import { useOfficeStores } from '../../hooks/useOfficeStores';

const WARNING_DAY_COUNT = 14;

function RenewalSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useFormatter();
  const { contact } = useServices().appInfo.operator;
  const copyText = useCopyText();
  return (
    <BottomSheet title={t('subscription.title')} onClose={onClose}>
      <ListRow
        icon="lock-closed-outline"
        title={t('subscription.expiry')}
        subtitle={t('subscription.expiryHint')}
      />
      <ListRow
        icon="refresh-outline"
        title={t('subscription.renewal')}
        subtitle={t('subscription.renewalHint')}
      />
      {contact ? (
        <ListRow
          icon="copy-outline"
          title={t('privacy.operator.contact')}
          subtitle={contact}
          hasChevron={false}
          onPress={() => copyText(contact)}
        />
      ) : null}
    </BottomSheet>
  );
}

/** Warns before the subscription ends. Afterwards `SyncBanner` shows the notice, and this only explains renewal. */
export function SubscriptionBanner(): ReactElement | null {
  const { t } = useFormatter();
  const { clock } = useOfficeStores();
  const { subscriptionUntil } = useOffice();
  const remainingDayCount = useClockValue(() =>
    countDaysBetween(toCairoDate(clock.getTime()), subscriptionUntil),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (remainingDayCount > WARNING_DAY_COUNT) return null;

  const message =
    remainingDayCount < 0
      ? t('subscription.renewal')
      : t('subscription.endsIn', { count: remainingDayCount });
  return (
    <>
      <Banner
        tone="warning"
        icon="hourglass-outline"
        message={message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RenewalSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

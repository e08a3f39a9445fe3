import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormatter } from '../hooks/useFormatter';
import { useIsReadOnly } from '../hooks/useOffice';
import { useRecordStore, useSyncStore } from '../hooks/useOfficeStores';
import { Banner } from './Banner';
import { DeferredConflictBanner } from './DeferredConflictBanner';
import { RefusedUploadsBanner } from './RefusedUploadsBanner';

/** Shows the read-only, "not saved" and offline states of a member's screen. */
export function SyncBanner(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const failure = useSyncStore((state) => state.failure);
  const pendingCount = useRecordStore((state) =>
    failure === null && !isReadOnly ? 0 : state.pendingSaveCount,
  );
  const rejectedCount = useRecordStore((state) => state.rejections.length);
  const hasLostRecords = useRecordStore((state) => state.lostRecords.length > 0);
  const openSync = (): void => navigation.navigate('Sync');

  return (
    <>
      {isReadOnly && (
        <Banner tone="error" icon="lock-closed-outline" message={t('errors.subscription_expired')} />
      )}
      {failure === null && pendingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('sync.pendingCount', { count: pendingCount })}
          onPress={openSync}
        />
      )}
      {hasLostRecords && <Banner tone="error" message={t('sync.lost.banner')} onPress={openSync} />}
      {rejectedCount > 0 && (
        <Banner tone="error" message={t('sync.rejectedCount', { count: rejectedCount })} onPress={openSync} />
      )}
      <RefusedUploadsBanner />
      <DeferredConflictBanner />
      {failure !== null && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={
            failure === 'offline' ? t('sync.offline', { count: pendingCount }) : t(`sync.failures.${failure}`)
          }
          onPress={openSync}
        />
      )}
    </>
  );
}

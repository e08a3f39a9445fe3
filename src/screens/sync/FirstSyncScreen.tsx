import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogOut } from '../../hooks/useLogOut';
import { useSyncStore } from '../../hooks/useOfficeStores';
import type { SyncState } from '../../stores/syncStore';

interface FirstSyncViewProps {
  title: string;
  failedTitle: string;
  sync: SyncState;
  onLogOut: () => void;
}

export function FirstSyncView({ title, failedTitle, sync, onLogOut }: FirstSyncViewProps): ReactElement {
  const { t } = useFormatter();
  const { failure, isSyncing, requestSync } = sync;
  return (
    <Screen>
      <Header title={t('common.appName')} isRoot />
      <ScreenContent>
        {failure === null || isSyncing ? (
          <LoadingState message={title} />
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title={failedTitle}
            message={t(failure === 'offline' ? 'sync.firstSyncMessage' : `sync.failures.${failure}`)}
            action={{ label: t('common.retry'), onPress: () => void requestSync() }}
          />
        )}
        <Button variant="text" label={t('more.logOut')} onPress={onLogOut} />
      </ScreenContent>
    </Screen>
  );
}

/** Shown until the copy is complete, so that a partial list of hearings is never taken for the whole. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useFormatter();
  return (
    <FirstSyncView
      title={t('sync.firstSyncTitle')}
      failedTitle={t('sync.firstSyncFailedTitle')}
      sync={useSyncStore((state) => state)}
      onLogOut={useLogOut()}
    />
  );
}

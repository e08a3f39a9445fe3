import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { useFormatter } from '../../hooks/useFormatter';
import { useLogOut } from '../../hooks/useLogOut';
import { useSyncStore } from '../../hooks/useOfficeStores';

/** Shown until the copy is complete, so that a partial list of hearings is never taken for the whole. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useFormatter();
  const { failure, isSyncing, requestSync } = useSyncStore((state) => state);
  const logOut = useLogOut();
  return (
    <Screen>
      <Header title={t('common.appName')} isRoot />
      <ScreenContent>
        {failure === null || isSyncing ? (
          <LoadingState message={t('sync.firstSyncTitle')} />
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title={t('sync.firstSyncFailedTitle')}
            message={t(failure === 'offline' ? 'sync.firstSyncMessage' : `sync.failures.${failure}`)}
            action={{ label: t('common.retry'), onPress: () => void requestSync() }}
          />
        )}
        <Button variant="text" label={t('more.logOut')} onPress={logOut} />
      </ScreenContent>
    </Screen>
  );
}

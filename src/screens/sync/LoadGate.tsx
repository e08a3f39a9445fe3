import type { ReactElement } from 'react';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenList';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordStore, useSyncStore } from '../../hooks/useOfficeStores';

/** Stands in for whatever needs the whole copy while that loads. */
export function LoadProgress(): ReactElement {
  const { t } = useFormatter();
  const { failure, isSyncing, requestSync } = useSyncStore((state) => state);
  if (failure === null || isSyncing) return <LoadingState message={t('sync.loadingCopy')} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('sync.loadFailedTitle')}
      message={t('sync.loadFailedMessage')}
      action={{ label: t('common.retry'), onPress: () => void requestSync() }}
    />
  );
}

export function LoadGate({ children }: { children: ReactElement }): ReactElement {
  const { t } = useFormatter();
  const isPreview = useRecordStore((state) => state.previewDate !== null);
  if (!isPreview) return children;
  return (
    <Screen>
      <Header title={t('common.appName')} isRoot />
      <ScreenContent>
        <LoadProgress />
      </ScreenContent>
    </Screen>
  );
}

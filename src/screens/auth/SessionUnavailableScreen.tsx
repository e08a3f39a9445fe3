import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useServices, useSessionStore, useSettingsStore } from '../../hooks/useAppStores';
import { useFormatter } from '../../hooks/useFormatter';

/** iOS can start the app before the phone's first unlock, so this also retries on entering the foreground. */
export function SessionUnavailableScreen(): ReactElement {
  const { t } = useFormatter();
  const { deviceStatus } = useServices();
  const loadSettings = useSettingsStore((state) => state.loadSettings);
  const restoreSession = useSessionStore((state) => state.restoreSession);
  const retry = useAction(async () => {
    await loadSettings();
    await restoreSession();
  });

  const startRetry = useEffectEvent(retry.start);
  useEffect(
    () =>
      deviceStatus.watchForeground((isForeground) => {
        if (isForeground) startRetry();
      }),
    [deviceStatus],
  );

  return (
    <Screen isCentered>
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title={t('auth.unavailableTitle')}
        message={t('auth.unavailableMessage')}
        action={{ label: t('common.retry'), onPress: retry.start }}
      />
    </Screen>
  );
}

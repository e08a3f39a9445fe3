import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useAction } from '../hooks/useAction';
import { useServices } from '../hooks/useAppStores';
import { useFormatter } from '../hooks/useFormatter';
import { useCanRequestPermission } from '../hooks/useNotificationPermission';
import type { ReminderState } from '../stores/reminderStore';
import { Banner } from './Banner';

/** Shown without notification permission. A tap requests it, or opens the system settings after a refusal. */
export function NotificationPermissionBanner({
  reminderStore,
}: {
  reminderStore: StoreApi<ReminderState>;
}): ReactElement | null {
  const { t } = useFormatter();
  const { systemActions } = useServices();
  const permission = useStore(reminderStore, (state) => state.permission);
  const canRequest = useCanRequestPermission(reminderStore);
  const activation = useAction(() =>
    canRequest ? reminderStore.getState().requestPermission() : systemActions.openSettings(),
  );
  if (permission === null || permission === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t(canRequest ? 'notifications.permissionRequestable' : 'notifications.permissionDenied')}
      onPress={activation.start}
    />
  );
}

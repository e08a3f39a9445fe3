import { useEffect, useEffectEvent, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import {
  notificationTargetSchema,
  type NotificationTarget,
} from '../services/notifications/localNotification';
import type { ReminderState } from '../stores/reminderStore';
import { useAction } from './useAction';
import { useServices } from './useAppStores';

/** Calls `openTarget` for each tapped notification, the one that started the app included. */
export function useNotificationTaps(openTarget: (target: NotificationTarget) => void): void {
  const { notifications } = useServices();
  const [tappedTarget, setTappedTarget] = useState<NotificationTarget>();
  // A notification that another release scheduled may have an unknown target. It only opens the app.
  useEffect(
    () => notifications.watchTaps((input) => setTappedTarget(notificationTargetSchema.safeParse(input).data)),
    [notifications],
  );

  // The target opens one render later, because a mounting navigator overwrites its children's navigation.
  const handleTarget = useEffectEvent(openTarget);
  useEffect(() => {
    if (tappedTarget !== undefined) handleTarget(tappedTarget);
  }, [tappedTarget]);
}

export function useCanRequestPermission(reminderStore: StoreApi<ReminderState>): boolean {
  return useStore(
    reminderStore,
    (state) => state.permission === 'requestable' && !state.hasRequestedPermission,
  );
}

/** Shows the system's permission dialog once there is a reminder to schedule, or once `isNeeded` is true. */
export function useNotificationPermissionRequest(
  reminderStore: StoreApi<ReminderState>,
  isNeeded: boolean,
): void {
  const canRequest = useCanRequestPermission(reminderStore);
  const hasReminders = useStore(reminderStore, (state) => state.hasReminders);
  const requestPermission = useEffectEvent(useAction(reminderStore.getState().requestPermission).start);
  const shouldRequest = canRequest && (hasReminders || isNeeded);
  useEffect(() => {
    if (shouldRequest) requestPermission();
  }, [shouldRequest]);
}

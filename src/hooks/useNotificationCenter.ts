import { useEffect, useEffectEvent } from 'react';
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
  const handleTap = useEffectEvent((input: unknown) => {
    // A notification that another release scheduled may have an unknown target. It only opens the app.
    const target = notificationTargetSchema.safeParse(input).data;
    if (target !== undefined) openTarget(target);
  });
  useEffect(() => notifications.watchTaps((input) => handleTap(input)), [notifications]);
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

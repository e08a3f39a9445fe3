import { useEffect, useEffectEvent } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { ReminderState } from '../stores/reminderStore';
import { useAction } from './useAction';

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

import { useEffect, useEffectEvent, useState } from 'react';
import {
  notificationTargetSchema,
  type NotificationTarget,
} from '../services/notifications/localNotification';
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

import type { MemberNotification, PushPayload } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ScreenProps } from '../navigation/routes';
import type { NotificationContent, NotificationTarget } from '../services/notifications/localNotification';
import { listUnreadNotifications } from '../services/notifications/notificationInbox';
import { describePayload } from '../services/notifications/pushContent';
import type { NotificationState } from '../stores/notificationStore';
import { useFormatter } from './useFormatter';
import { useNotificationPermissionRequest } from './useNotificationPermission';
import { useNotificationTaps } from './useNotificationTaps';
import { useOfficeStores } from './useOfficeStores';

/** Compares the slice one level deep. */
export function useNotificationStore<Slice>(selector: (state: NotificationState) => Slice): Slice {
  return useStore(useOfficeStores().notificationStore, useShallow(selector));
}

export function useUnreadNotifications(): MemberNotification[] {
  return useNotificationStore((state) => listUnreadNotifications(state.inbox));
}

/** Renders again after any record changes. */
export function usePayloadContent(payload: PushPayload): NotificationContent {
  return describePayload(useFormatter(), useStore(useOfficeStores().recordStore).records, payload);
}

/** The returned function pushes a screen, so that a form that is open keeps its typed text. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  return (target) => {
    switch (target.kind) {
      case 'app':
        return;
      case 'case':
        return navigation.push('CaseDetail', { caseId: target.caseId });
      case 'appointment':
        return navigation.push('AppointmentForm', { appointmentId: target.appointmentId });
      case 'calendar':
        return navigation.push('CalendarDay', { date: target.date });
      case 'messages':
        return navigation.push('MessageThread', { clientId: target.clientId });
      case 'contactRequests':
        return navigation.navigate('ContactRequests');
      case 'notifications':
        return navigation.navigate('Notifications');
    }
  };
}

/** Opens tapped notifications and requests the permission. Call it once, from the navigator's first screen. */
export function useMemberNotifications(): void {
  useNotificationTaps(useOpenTarget());
  const hasNotifications = useNotificationStore((state) => state.inbox.items.length > 0);
  useNotificationPermissionRequest(useOfficeStores().reminderStore, hasNotifications);
}

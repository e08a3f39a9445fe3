import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications as messages } from '../../i18n/ar/notifications';
import type { LocalNotification, ScheduledNotification } from '../notifications/localNotification';
import type { Unsubscribe } from './deviceStatus';

/** `requestable` means not granted, while the system would still show its permission dialog. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationCenter {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<unknown>;
  listScheduledIdentifiers: () => Promise<string[]>;
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  cancelNotification: (identifier: string) => Promise<void>;
  presentNotification: (notification: LocalNotification) => Promise<void>;
  /** Removes a shown notification, and does nothing when there is none. */
  dismissNotification: (identifier: string) => Promise<void>;
  /** Removes the scheduled notifications, the shown ones and an unhandled tap. */
  removeAllNotifications: () => Promise<void>;
  /** Calls `listener` with the unvalidated target of each tap, first with the one that started the app. */
  watchTaps: (listener: (target: unknown) => void) => Unsubscribe;
}

type ChannelId = keyof typeof messages.channels;

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** An existing channel keeps the importance that the user gave it. Resolves with null on iOS. */
async function ensureChannel(channelId: ChannelId): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(channelId, {
    name: messages.channels[channelId],
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function submitNotification(
  { identifier, title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput & { channelId: ChannelId },
): Promise<void> {
  await ensureChannel(trigger.channelId);
  const content = { title, body, sound: true, data: { target } };
  await Notifications.scheduleNotificationAsync({ identifier, content, trigger });
}

export const nativeNotificationCenter: NotificationCenter = {
  getPermission: async () => {
    // Android 13 shows its permission dialog only once a channel exists.
    const channel = await ensureChannel('reminders');
    if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
    // Android reports the status `denied` before the first request too, so `canAskAgain` decides.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    return canAskAgain ? 'requestable' : 'denied';
  },
  requestPermission: () => Notifications.requestPermissionsAsync(),
  listScheduledIdentifiers: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  scheduleNotification: (notification) =>
    submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.fireAt,
      channelId: 'reminders',
    }),
  cancelNotification: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
  presentNotification: (notification) => submitNotification(notification, { channelId: 'updates' }),
  dismissNotification: (identifier) => Notifications.dismissNotificationAsync(identifier),
  removeAllNotifications: async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    Notifications.clearLastNotificationResponse();
  },
  watchTaps: (listener) => {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response === null) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data?.target);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

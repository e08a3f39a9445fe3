import type { Unsubscribe } from '../../../src/services/native/deviceStatus';
import type {
  NotificationCenter,
  NotificationPermission,
} from '../../../src/services/native/notificationCenter';
import type {
  LocalNotification,
  NotificationTarget,
  ScheduledNotification,
} from '../../../src/services/notifications/localNotification';

const IOS_MAX_SCHEDULED_COUNT = 64;

/** The system's notification lists. A scheduled notification fires only through `fireDueNotifications`. */
export class FakeNotificationCenter implements NotificationCenter {
  permission: NotificationPermission = 'requestable';
  /** The permission that results from the system's dialog. */
  permissionAfterRequest: NotificationPermission = 'granted';
  permissionRequestCount = 0;
  shownNotifications: LocalNotification[] = [];
  private readonly scheduledByIdentifier = new Map<string, ScheduledNotification>();
  private readonly tapListeners = new Set<(target: unknown) => void>();
  private unhandledTarget: NotificationTarget | null = null;

  /** Earliest first. */
  listScheduledNotifications(): ScheduledNotification[] {
    return [...this.scheduledByIdentifier.values()].sort((first, second) => first.fireAt - second.fireAt);
  }

  fireDueNotifications(deviceTime: number): void {
    for (const notification of this.listScheduledNotifications()) {
      if (notification.fireAt > deviceTime) return;
      this.scheduledByIdentifier.delete(notification.identifier);
      void this.presentNotification(notification);
    }
  }

  tapNotification({ target }: Pick<LocalNotification, 'target'>): void {
    this.unhandledTarget = this.tapListeners.size === 0 ? target : null;
    for (const listener of this.tapListeners) listener(target);
  }

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<void> {
    this.permissionRequestCount += 1;
    if (this.permission === 'requestable') this.permission = this.permissionAfterRequest;
    return Promise.resolve();
  }

  listScheduledIdentifiers(): Promise<string[]> {
    return Promise.resolve([...this.scheduledByIdentifier.keys()]);
  }

  scheduleNotification(notification: ScheduledNotification): Promise<void> {
    this.scheduledByIdentifier.delete(notification.identifier);
    if (this.scheduledByIdentifier.size < IOS_MAX_SCHEDULED_COUNT) {
      this.scheduledByIdentifier.set(notification.identifier, notification);
    }
    return Promise.resolve();
  }

  cancelNotification(identifier: string): Promise<void> {
    this.scheduledByIdentifier.delete(identifier);
    return Promise.resolve();
  }

  presentNotification(notification: LocalNotification): Promise<void> {
    if (this.permission === 'granted') this.shownNotifications.push(notification);
    return Promise.resolve();
  }

  dismissNotification(identifier: string): Promise<void> {
    this.shownNotifications = this.shownNotifications.filter((shown) => shown.identifier !== identifier);
    return Promise.resolve();
  }

  removeAllNotifications(): Promise<void> {
    this.scheduledByIdentifier.clear();
    this.shownNotifications = [];
    this.unhandledTarget = null;
    return Promise.resolve();
  }

  watchTaps(listener: (target: unknown) => void): Unsubscribe {
    this.tapListeners.add(listener);
    if (this.unhandledTarget !== null) this.tapNotification({ target: this.unhandledTarget });
    return () => this.tapListeners.delete(listener);
  }
}

import type { NotificationCenter } from '../native/notificationCenter';
import type { ScheduledNotification } from '../notifications/localNotification';
import type { ReminderPlan } from './reminderPlanner';

/** Makes the system's scheduled notifications equal to a plan. Calls must not overlap. */
export class ReminderReconciler {
  /**
   * What this instance has scheduled. The first plan is therefore scheduled in full: after a force stop,
   * Android still lists the notifications whose alarms it has deleted.
   */
  private readonly jsonByIdentifier = new Map<string, string>();

  constructor(private readonly notificationCenter: NotificationCenter) {}

  /** `clockSkewMs` is the time on the device, which fires the notifications, minus the plan's time. */
  async applyPlan({ notifications, overdueIdentifiers }: ReminderPlan, clockSkewMs: number): Promise<void> {
    const listedIdentifiers = await this.notificationCenter.listScheduledIdentifiers();
    const validIdentifiers = new Set([
      ...notifications.map(({ identifier }) => identifier),
      ...overdueIdentifiers,
    ]);

    // Cancelling first keeps the list under the system's limit. One failed call does not stop the others.
    const cancellations = await Promise.allSettled(
      listedIdentifiers
        .filter((identifier) => !validIdentifiers.has(identifier))
        .map((identifier) => this.cancelNotification(identifier)),
    );
    const submissions = await Promise.allSettled(
      notifications
        .map((notification) => ({ ...notification, fireAt: notification.fireAt + clockSkewMs }))
        .filter(
          (notification) =>
            !listedIdentifiers.includes(notification.identifier) || this.hasChanged(notification),
        )
        .map((notification) => this.scheduleNotification(notification)),
    );
    for (const result of [...cancellations, ...submissions]) {
      if (result.status === 'rejected') throw result.reason;
    }
  }

  private hasChanged(notification: ScheduledNotification): boolean {
    return this.jsonByIdentifier.get(notification.identifier) !== JSON.stringify(notification);
  }

  private async cancelNotification(identifier: string): Promise<void> {
    this.jsonByIdentifier.delete(identifier);
    await this.notificationCenter.cancelNotification(identifier);
  }

  private async scheduleNotification(notification: ScheduledNotification): Promise<void> {
    await this.notificationCenter.scheduleNotification(notification);
    this.jsonByIdentifier.set(notification.identifier, JSON.stringify(notification));
  }
}

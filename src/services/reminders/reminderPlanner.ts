import { HOUR_MS, MINUTE_MS } from '@dosseh/domain';
import type { Formatter } from '../../i18n/formatter';
import { compareText } from '../../utils/collections';
import type { NotificationContent, ScheduledNotification } from '../notifications/localNotification';

/** iOS keeps 64 pending notifications. */
const MAX_SCHEDULED_REMINDER_COUNT = 60;

export interface Reminder {
  /** The id of the record. With `fireAt` it identifies the notification. */
  id: string;
  fireAt: number;
  /** Called only for the reminders that are scheduled. */
  getContent: (formatter: Formatter) => NotificationContent;
}

export interface ReminderPlan {
  /** Earliest first. */
  notifications: ScheduledNotification[];
  /** Valid reminders whose time has passed. The system may deliver one late, so it must not be cancelled. */
  overdueIdentifiers: string[];
}

/** Returns the time `reminderMinutes` before `dateTime`, or one hour before it once that time has passed. */
export function getReminderTime(
  { dateTime, reminderMinutes }: { dateTime: number; reminderMinutes: number },
  now: number,
): number {
  const requestedTime = dateTime - reminderMinutes * MINUTE_MS;
  return requestedTime > now ? requestedTime : Math.max(requestedTime, dateTime - HOUR_MS);
}

function formatIdentifier({ id, fireAt }: Reminder): string {
  return `${id}_${fireAt}`;
}

function createRefreshReminder(fireAt: number): Reminder {
  return {
    id: 'refresh',
    fireAt,
    getContent: ({ t }) => ({
      title: t('notifications.refreshTitle'),
      body: t('notifications.refreshBody'),
      target: { kind: 'app' },
    }),
  };
}

/** Plans the nearest future `reminders`. When others remain, a last notification asks to open the app. */
export function planReminders(
  reminders: readonly Reminder[],
  now: number,
  formatter: Formatter,
): ReminderPlan {
  const futureReminders = reminders
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt || compareText(first.id, second.id));
  const nearestReminders = futureReminders.slice(0, MAX_SCHEDULED_REMINDER_COUNT);
  const lastReminder = nearestReminders.at(-1);
  if (lastReminder !== undefined && futureReminders.length > nearestReminders.length) {
    nearestReminders.push(createRefreshReminder(lastReminder.fireAt));
  }
  return {
    notifications: nearestReminders.map((reminder) => ({
      ...reminder.getContent(formatter),
      identifier: formatIdentifier(reminder),
      fireAt: reminder.fireAt,
    })),
    overdueIdentifiers: reminders.filter(({ fireAt }) => fireAt <= now).map(formatIdentifier),
  };
}

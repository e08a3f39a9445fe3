import {
  DEFAULT_REMINDER_MINUTES,
  isUnreadBy,
  listUpcomingHearings,
  toCairoDate,
  type PortalSnapshot,
} from '@dosseh/domain';
import { FORMATTERS } from '../../i18n/formatter';
import type { AppServices } from '../appServices';
import { createHearingReminder } from '../reminders/calendarReminders';
import type { Reminder } from '../reminders/reminderPlanner';

export function listPortalReminders({ cases }: PortalSnapshot, now: number): Reminder[] {
  return listUpcomingHearings(cases, toCairoDate(now)).map(({ hearing, courtCase }) =>
    createHearingReminder({ ...hearing, reminderMinutes: DEFAULT_REMINDER_MINUTES }, courtCase, now),
  );
}

export function hasNewMessage(previous: PortalSnapshot, current: PortalSnapshot): boolean {
  const previousIds = new Set(previous.messages.map(({ id }) => id));
  return current.messages.some((message) => isUnreadBy('client', message) && !previousIds.has(message.id));
}

/** A lock screen shows the alert, so it holds none of the message's text. */
export async function presentMessageAlert(
  { notifications }: Pick<AppServices, 'notifications'>,
  clientId: string,
): Promise<void> {
  if ((await notifications.getPermission()) !== 'granted') return;
  const { t } = FORMATTERS.arabic;
  await notifications.presentNotification({
    identifier: 'portalMessage',
    title: t('messages.clientAlertTitle'),
    body: t('messages.clientAlertBody'),
    target: { kind: 'messages', clientId },
  });
}

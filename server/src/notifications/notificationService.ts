import type { NotificationList } from '@dosseh/domain';
import type { MemberCaller } from '../auth/guards';
import type { ServerContext } from '../context';
import { createInboxWindow } from '../database/inboxRows';
import type { Recipient } from './notificationRepository';

const NEWEST_NOTIFICATION_COUNT = 50;

function toRecipient({ office, member }: MemberCaller): Recipient {
  return { officeId: office.officeId, uid: member.uid };
}

export async function listNotifications(
  { database, clock }: ServerContext,
  caller: MemberCaller,
): Promise<NotificationList> {
  const items = await database.notifications.listNotifications(
    toRecipient(caller),
    createInboxWindow(NEWEST_NOTIFICATION_COUNT, clock.getTime()),
  );
  const device = await database.notifications.findDevice(caller.session.id);
  return { items, registeredAt: device?.registeredAt ?? null };
}

export function markNotificationsRead(
  { database, clock }: ServerContext,
  caller: MemberCaller,
  readThrough: number,
): Promise<void> {
  return database.notifications.markNotificationsRead(toRecipient(caller), readThrough, clock.getTime());
}

import { notificationListSchema, type MemberNotification, type NotificationList } from '@dosseh/domain';
import { z } from 'zod';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import { DamagedFileError } from '../storage/sealing';

const FILE_NAME = 'inbox';

const inboxSchema = notificationListSchema.pick({ items: true }).extend({
  /** Notifications created up to this time were read on this device, which the server may not know yet. */
  readThrough: z.int(),
});
export type NotificationInbox = z.infer<typeof inboxSchema>;

export const EMPTY_INBOX: NotificationInbox = { items: [], readThrough: 0 };

/** A missing or damaged file gives an empty inbox, which the next fetch fills. */
export async function readInbox(directory: EncryptedDirectory): Promise<NotificationInbox> {
  try {
    return await directory.readJson(FILE_NAME, inboxSchema);
  } catch (error) {
    if (error instanceof DamagedFileError) return EMPTY_INBOX;
    throw error;
  }
}

export function writeInbox(directory: EncryptedDirectory, inbox: NotificationInbox): Promise<void> {
  return directory.writeJson(FILE_NAME, inbox);
}

export function listUnreadNotifications({ items, readThrough }: NotificationInbox): MemberNotification[] {
  return items.filter(({ readAt, createdAt }) => readAt === null && createdAt > readThrough);
}

export function hasUnsentReadMark({ items, readThrough }: NotificationInbox): boolean {
  return items.some(({ readAt, createdAt }) => readAt === null && createdAt <= readThrough);
}

/** Returns the fetched notifications that are unread, missing from `inbox`, and sent since the device registered. */
export function listNewNotifications(
  inbox: NotificationInbox,
  { items, registeredAt }: NotificationList,
): MemberNotification[] {
  if (registeredAt === null) return [];
  return listUnreadNotifications({ ...inbox, items }).filter(
    ({ id, createdAt }) =>
      createdAt >= registeredAt &&
      !inbox.items.some((known) => known.id === id && known.createdAt === createdAt),
  );
}

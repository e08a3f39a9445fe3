import { pushPayloadSchema, type MemberNotification } from '@dosseh/domain';
import { selectInboxRows, type InboxWindow } from '../database/inboxRows';
import type { SqlClient } from '../database/sqlClient';

export interface Recipient {
  officeId: string;
  uid: string;
}

export interface PushDevice {
  deviceId: string;
  registeredAt: number;
}

export interface NotificationRepository {
  /** Newest first. */
  listNotifications: (recipient: Recipient, inboxWindow: InboxWindow) => Promise<MemberNotification[]>;
  /** Replaces the recipient's notification with the same id. */
  saveNotification: (recipient: Recipient, notification: MemberNotification) => Promise<void>;
  /** Sets `readAt` on the unread notifications created at or before `readThrough`. */
  markNotificationsRead: (recipient: Recipient, readThrough: number, readAt: number) => Promise<void>;
  deleteNotificationsBefore: (recipient: Recipient, createdAt: number) => Promise<void>;
  findDevice: (deviceId: string) => Promise<PushDevice | undefined>;
  /** A device that is already registered keeps its `registeredAt`. */
  insertDevice: (deviceId: string, registeredAt: number) => Promise<void>;
}

type NotificationRow = Omit<MemberNotification, 'payload'> & { payload: string };

export function createNotificationRepository(sql: SqlClient): NotificationRepository {
  return {
    listNotifications: async ({ officeId, uid }, inboxWindow) => {
      const query = {
        table: 'notifications',
        columns: 'id, payload, createdAt, readAt',
        condition: 'officeId = ? AND uid = ?',
        values: [officeId, uid],
      };
      const rows = await selectInboxRows<NotificationRow>(sql, query, inboxWindow);
      return rows.map((row) => ({ ...row, payload: pushPayloadSchema.parse(JSON.parse(row.payload)) }));
    },
    saveNotification: ({ officeId, uid }, notification) =>
      sql.upsertRows('notifications', [
        { ...notification, officeId, uid, payload: JSON.stringify(notification.payload) },
      ]),
    markNotificationsRead: async ({ officeId, uid }, readThrough, readAt) => {
      await sql.runStatement(
        'UPDATE notifications SET readAt = ? WHERE officeId = ? AND uid = ? AND createdAt <= ? AND readAt IS NULL',
        [readAt, officeId, uid, readThrough],
      );
    },
    deleteNotificationsBefore: async ({ officeId, uid }, createdAt) => {
      await sql.runStatement('DELETE FROM notifications WHERE officeId = ? AND uid = ? AND createdAt < ?', [
        officeId,
        uid,
        createdAt,
      ]);
    },
    findDevice: (deviceId) =>
      sql.selectRow('SELECT deviceId, registeredAt FROM pushDevices WHERE deviceId = ?', [deviceId]),
    insertDevice: (deviceId, registeredAt) =>
      sql.insertRows(
        'pushDevices',
        [{ deviceId, registeredAt }],
        'ON DUPLICATE KEY UPDATE deviceId = deviceId',
      ),
  };
}

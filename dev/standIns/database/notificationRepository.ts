import type { NotificationRepository } from '../../../server/src/notifications/notificationRepository';
import { selectInboxRows } from './inboxRows';
import type { MemoryTables, Synchronous } from './memoryTables';

export function createNotificationRepository({
  notifications,
  pushDevices,
}: MemoryTables): Synchronous<NotificationRepository> {
  return {
    listNotifications: (recipient, inboxWindow) =>
      selectInboxRows(notifications.listRows(recipient), inboxWindow).map(
        ({ officeId, uid, ...notification }) => notification,
      ),
    saveNotification: (recipient, notification) => notifications.saveRow({ ...notification, ...recipient }),
    markNotificationsRead: (recipient, readThrough, readAt) => {
      for (const row of notifications.listRows({ ...recipient, readAt: null })) {
        if (row.createdAt <= readThrough) notifications.saveRow({ ...row, readAt });
      }
    },
    deleteNotificationsBefore: (recipient, createdAt) => {
      for (const row of notifications.listRows(recipient)) {
        if (row.createdAt < createdAt) notifications.deleteRows({ ...recipient, id: row.id });
      }
    },
    findDevice: (deviceId) => pushDevices.findRow({ deviceId }),
    insertDevice: (deviceId, registeredAt) =>
      pushDevices.saveRow(pushDevices.findRow({ deviceId }) ?? { deviceId, registeredAt }),
  };
}

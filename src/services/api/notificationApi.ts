import { notificationListSchema, type NotificationList } from '@dosseh/domain';
import { noContentSchema, type ApiClient } from './apiClient';

export function fetchNotifications(api: ApiClient, signal: AbortSignal): Promise<NotificationList> {
  return api.sendRequest(notificationListSchema, { url: '/notifications', signal });
}

export async function registerDevice(api: ApiClient, signal: AbortSignal): Promise<void> {
  await api.sendRequest(noContentSchema, { method: 'put', url: '/notifications/device', signal });
}

export async function sendReadMark(api: ApiClient, readThrough: number, signal: AbortSignal): Promise<void> {
  await api.sendRequest(noContentSchema, {
    method: 'post',
    url: '/notifications/read',
    data: { readThrough },
    signal,
  });
}

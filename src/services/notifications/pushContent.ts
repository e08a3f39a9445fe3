import type { MemberNotification, PushPayload } from '@dosseh/domain';
import type { Formatter } from '../../i18n/formatter';
import { describeHearing } from '../../i18n/notificationDescriptions';
import type { RecordCache } from '../records/recordCache';
import type { LocalNotification, NotificationContent } from './localNotification';

/** More new notifications than this in one fetch raise a single summary. */
const MAX_ALERT_COUNT = 5;

/** Composes the text of `payload` from the records that this member may see. */
export function describePayload(
  formatter: Formatter,
  records: RecordCache,
  payload: PushPayload,
): NotificationContent {
  const { t } = formatter;
  const title = t(`notifications.kinds.${payload.kind}`);
  switch (payload.kind) {
    case 'hearing_batch':
      return { title, body: t('notifications.batchBody'), target: { kind: 'calendar' } };
    case 'message':
      return {
        title,
        body: t('notifications.messageBody'),
        target: { kind: 'messages', clientId: payload.clientId },
      };
    case 'contact_request':
      return { title, body: t('notifications.contactRequestBody'), target: { kind: 'contactRequests' } };
    case 'hearing_added':
    case 'hearing_changed':
    case 'hearing_deleted': {
      const courtCase = records.getRecord('cases', payload.caseId);
      const dateTime = records.getStoredRecord('hearings', payload.hearingId)?.dateTime;
      const body = courtCase
        ? describeHearing(formatter, courtCase, dateTime)
        : t('notifications.unavailableCase');
      return { title, body, target: { kind: 'case', caseId: payload.caseId } };
    }
  }
}

/** Returns the local notifications to raise for `notifications`. */
export function planAlerts(
  formatter: Formatter,
  records: RecordCache,
  notifications: readonly MemberNotification[],
): LocalNotification[] {
  const alerts = notifications.map(({ id, payload }) => ({
    ...describePayload(formatter, records, payload),
    identifier: id,
  }));
  if (alerts.length <= MAX_ALERT_COUNT) return alerts;
  return [
    {
      identifier: 'summary',
      title: formatter.t('notifications.unreadCount', { count: alerts.length }),
      body: formatter.t('notifications.summaryBody'),
      target: { kind: 'notifications' },
    },
  ];
}

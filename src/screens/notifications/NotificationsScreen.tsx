import { canReadAllCases } from '@dosseh/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useNotificationStore, useUnreadNotifications } from '../../hooks/useMemberNotifications';
import { useMember } from '../../hooks/useOffice';
import { useOfficeStores } from '../../hooks/useOfficeStores';
import { AllHearingsSwitch } from './AllHearingsSwitch';
import { NotificationCard } from './NotificationCard';

/** Marks notifications as read while the screen is focused, and returns the ids that it has marked. */
function useMarkAsRead(): ReadonlySet<string> {
  const isFocused = useIsFocused();
  const unreadNotifications = useUnreadNotifications();
  const markAllRead = useNotificationStore((state) => state.markAllRead);
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(new Set());
  useEffect(() => {
    if (!isFocused || unreadNotifications.length === 0) return;
    setMarkedIds((ids) => new Set([...ids, ...unreadNotifications.map(({ id }) => id)]));
    markAllRead();
  }, [isFocused, unreadNotifications, markAllRead]);
  return markedIds;
}

export function NotificationsScreen(): ReactElement {
  const { t } = useFormatter();
  const { reminderStore } = useOfficeStores();
  const member = useMember();
  const notifications = useNotificationStore((state) => state.inbox.items);
  const newIds = useMarkAsRead();

  return (
    <Screen>
      <Header
        title={t('notifications.title')}
        subtitle={newIds.size > 0 ? t('notifications.unreadCount', { count: newIds.size }) : undefined}
      />
      <ScreenList
        items={notifications}
        renderItem={(notification) => (
          <NotificationCard notification={notification} isNew={newIds.has(notification.id)} />
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      >
        <SyncBanner />
        <NotificationPermissionBanner reminderStore={reminderStore} />
        {canReadAllCases(member) && (
          <Card>
            <AllHearingsSwitch />
          </Card>
        )}
      </ScreenList>
    </Screen>
  );
}

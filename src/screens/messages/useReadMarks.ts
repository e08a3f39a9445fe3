import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../hooks/useAppStores';

/** Calls `markRead` whenever `unreadCount` messages are unread while the thread is in front of the user. */
export function useReadMarks(unreadCount: number, markRead: () => void): void {
  const { deviceStatus } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => deviceStatus.watchForeground(setIsForeground), [deviceStatus]);

  const isVisible = useIsFocused() && isForeground;
  const handleRead = useEffectEvent(markRead);
  useEffect(() => {
    if (isVisible && unreadCount > 0) handleRead();
  }, [isVisible, unreadCount]);
}

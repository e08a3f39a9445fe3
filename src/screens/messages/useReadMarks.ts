import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../hooks/useAppStores';

/** Calls `markRead` when `unreadCount` is positive while the screen is visible. Returns whether it is visible. */
export function useReadMarks(unreadCount: number, markRead: () => void): boolean {
  const { deviceStatus } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => deviceStatus.watchForeground(setIsForeground), [deviceStatus]);

  const isVisible = useIsFocused() && isForeground;
  const handleRead = useEffectEvent(markRead);
  useEffect(() => {
    if (isVisible && unreadCount > 0) handleRead();
  }, [isVisible, unreadCount]);
  return isVisible;
}

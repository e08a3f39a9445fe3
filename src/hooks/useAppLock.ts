import { MINUTE_MS } from '@dosseh/domain';
import { useEffect, useRef, useState } from 'react';
import { useServices, useSettingsStore } from './useAppStores';
import { useFormatter } from './useFormatter';

/** A shorter absence, such as picking a file or answering a message, does not lock the app. */
const LOCK_TIMEOUT_MS = MINUTE_MS;

export interface AppLock {
  isLocked: boolean;
  /** Whether the lock is enabled and the app is not in the foreground. */
  isConcealed: boolean;
  unlockApp: () => Promise<void>;
}

/** The returned function shows the phone's unlock prompt, and resolves with whether the user passed it. */
export function useUnlockPrompt(): () => Promise<boolean> {
  const { screenLock } = useServices();
  const { t } = useFormatter();
  return () =>
    screenLock.authenticateUser({
      promptMessage: t('security.unlockPrompt'),
      cancelLabel: t('common.cancel'),
    });
}

/** While the setting is on, locks on mount and after `LOCK_TIMEOUT_MS` in the background. */
export function useAppLock(): AppLock {
  const { clock, deviceStatus, screenLock } = useServices();
  const showUnlockPrompt = useUnlockPrompt();
  const isEnabled = useSettingsStore((state) => state.settings.isAppLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isForeground, setIsForeground] = useState(true);
  const backgroundedAt = useRef<number | null>(null);

  useEffect(
    () =>
      deviceStatus.watchForeground((isNowForeground) => {
        setIsForeground(isNowForeground);
        backgroundedAt.current ??= clock.getTime();
        if (!isNowForeground) return;
        // The absolute value also locks when the phone's clock was set back.
        if (isEnabled && Math.abs(clock.getTime() - backgroundedAt.current) >= LOCK_TIMEOUT_MS)
          setIsLocked(true);
        backgroundedAt.current = null;
      }),
    [clock, deviceStatus, isEnabled],
  );

  return {
    isLocked,
    isConcealed: isEnabled && !isForeground,
    unlockApp: async () => {
      // Removing the phone's lock requires its passcode, and leaves no prompt that could ever succeed.
      if ((await screenLock.isEnrolled()) && !(await showUnlockPrompt())) return;
      // The prompt itself takes the app out of the foreground.
      backgroundedAt.current = null;
      setIsLocked(false);
    },
  };
}

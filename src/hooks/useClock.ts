import { MINUTE_MS, toCairoDate, type CalendarDate } from '@dosseh/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useAppStores';

/** Derives a primitive from the device's time, checked every `intervalMs` and on foreground. */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (now: number) => Value,
  intervalMs = MINUTE_MS,
): Value {
  const { clock, deviceStatus } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, intervalMs);
      const unwatchForeground = deviceStatus.watchForeground(onChange);
      return () => {
        clearInterval(timer);
        unwatchForeground();
      };
    },
    [deviceStatus, intervalMs],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(clock.getTime()));
}

/** Returns the date in Cairo. */
export function useToday(): CalendarDate {
  return useClockValue(toCairoDate);
}

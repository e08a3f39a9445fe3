import { MINUTE_MS, type Clock } from '@dosseh/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { FORMATTERS } from '../i18n/formatter';
import type { AppServices } from '../services/appServices';
import { reportError } from '../services/crashReports';
import type { Unsubscribe } from '../services/native/deviceStatus';
import type { NotificationPermission } from '../services/native/notificationCenter';
import { readNotificationSettings } from '../services/notifications/notificationSettings';
import { planReminders, type Reminder } from '../services/reminders/reminderPlanner';
import { ReminderReconciler } from '../services/reminders/reminderReconciler';
import type { Settings } from '../services/storage/storedSettings';
import { TaskScheduler } from '../services/sync/taskScheduler';

export interface ReminderState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** Whether the permission dialog was requested since the store was created. */
  hasRequestedPermission: boolean;
  hasReminders: boolean;
  requestPermission: () => Promise<void>;
  /** Resolves when a pass that started after the call has ended. A failed pass is retried. */
  reconcileReminders: () => Promise<void>;
  /** Leaves the scheduled notifications in place. Erasing the local copy cancels them. */
  stopReminders: () => Promise<void>;
}

export interface ReminderOptions {
  /** The server's time as the device estimates it. */
  clock: Clock;
  /** Returns null while the data is incomplete, which leaves the scheduled notifications as they are. */
  listReminders: (now: number, settings: Settings) => Reminder[] | null;
  watchChanges: (onChange: () => void) => Unsubscribe;
}

type ReminderServices = Pick<
  AppServices,
  'clock' | 'crashReporter' | 'deviceStatus' | 'fileStore' | 'notifications'
>;

/** Reconciles the scheduled notifications now, after each change, on entering or leaving the foreground, and on request. */
export function createReminderStore(
  services: ReminderServices,
  { clock, listReminders, watchChanges }: ReminderOptions,
): StoreApi<ReminderState> {
  const reconciler = new ReminderReconciler(services.notifications);

  return createStore<ReminderState>((set, get) => {
    async function runPass(): Promise<void> {
      set({ permission: await services.notifications.getPermission() });
      const settings = await readNotificationSettings(services);
      const deviceTime = services.clock.getTime();
      // Either clock may be wrong. Following the later one makes a reminder early rather than late.
      const now = Math.max(clock.getTime(), deviceTime);
      // Rounded, so that network latency in the estimate does not reschedule everything after each pull.
      const clockSkewMs = Math.round((deviceTime - now) / MINUTE_MS) * MINUTE_MS;
      const reminders = listReminders(now, settings);
      if (reminders === null) return;
      const plan = planReminders(reminders, now, FORMATTERS[settings.digits]);
      set({ hasReminders: plan.notifications.length > 0 });
      await reconciler.applyPlan(plan, clockSkewMs);
    }

    const scheduler = new TaskScheduler(async () => {
      try {
        await runPass();
        return true;
      } catch (error) {
        // iOS may refuse to schedule without permission. Granting it starts another pass.
        const { permission } = get();
        if (permission === 'requestable' || permission === 'denied') return true;
        reportError(services, error);
        return false;
      }
    });

    const startPass = (): void => void scheduler.requestRun();
    const unwatchChanges = watchChanges(startPass);
    const unwatchForeground = services.deviceStatus.watchForeground(startPass);
    startPass();

    return {
      permission: null,
      hasRequestedPermission: false,
      hasReminders: false,
      requestPermission: async () => {
        set({ hasRequestedPermission: true });
        await services.notifications.requestPermission();
        await scheduler.requestRun();
      },
      reconcileReminders: () => scheduler.requestRun(),
      stopReminders: () => {
        unwatchChanges();
        unwatchForeground();
        return scheduler.stop();
      },
    };
  });
}

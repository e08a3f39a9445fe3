import type { AppServices } from '../appServices';
import { reportError } from '../crashReports';

/** Cancels the scheduled notifications and dismisses the shown ones. A failure must not interrupt a logout. */
export async function clearNotifications(
  services: Pick<AppServices, 'notifications' | 'crashReporter'>,
): Promise<void> {
  try {
    await services.notifications.removeAllNotifications();
  } catch (error) {
    reportError(services, error);
  }
}

import type { AppServices } from '../appServices';
import { reportError } from '../crashReports';
import { DEFAULT_SETTINGS, readSettings, type Settings } from '../storage/storedSettings';

/** Reads from disk, because a headless start loads no settings. Unreadable settings must not stop reminders. */
export async function readNotificationSettings(
  services: Pick<AppServices, 'fileStore' | 'crashReporter'>,
): Promise<Settings> {
  try {
    return await readSettings(services.fileStore);
  } catch (error) {
    reportError(services, error);
    return DEFAULT_SETTINGS;
  }
}

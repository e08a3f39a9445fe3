import { reportError } from '../services/crashReports';
import type { AppStores } from './appStores';
import type { Session } from './sessionStore';

/** Resolves with whether the sync succeeded. Reminders are reconciled even offline, so that their window advances. */
async function syncSession(session: Session): Promise<boolean> {
  if (session.status !== 'member' && session.status !== 'portal') return session.status !== 'unavailable';
  const { syncStore, reminderStore } =
    session.status === 'member' ? session.officeStores : session.portalStores;
  const officeStores = session.status === 'member' ? session.officeStores : undefined;
  await syncStore.getState().requestSync();
  await officeStores?.notificationStore.getState().refreshNotifications();
  await reminderStore.getState().reconcileReminders();
  // Transfers come last, because the system may end the task at any time.
  await officeStores?.documentStore.getState().runTransfers();
  return syncStore.getState().failure === null;
}

/** The task shares the view's session store, so the local copy is open at most once, with or without a view. */
export function registerBackgroundSync({ services, sessionStore }: AppStores): void {
  async function runTask(): Promise<boolean> {
    await sessionStore.getState().retainSession();
    try {
      return await syncSession(sessionStore.getState().session);
    } finally {
      await sessionStore.getState().releaseSession();
    }
  }

  services.backgroundTask.registerTask(runTask).catch((error: unknown) => reportError(services, error));
}

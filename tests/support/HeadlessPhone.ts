import { onTestFinished, vi } from 'vitest';
import { FakeFileServices } from '../../dev/standIns/app/FakeFileServices';
import { writeSession } from '../../src/services/storage/storedSession';
import { createAppStores } from '../../src/stores/appStores';
import { registerBackgroundSync } from '../../src/stores/backgroundSync';
import { NODE_TRANSPORTS } from './nodeTransports';

/** The app's real stores and background task, with no view. */
export class HeadlessPhone {
  readonly services;
  readonly stores;

  private constructor(server) {
    this.services = new FakeFileServices(server.url, NODE_TRANSPORTS);
    this.services.clock.setTime(server.clock.getTime());
    this.services.notifications.permission = 'granted';
    this.stores = createAppStores(this.services);
    registerBackgroundSync(this.stores);
  }

  /** Returns a phone on which `member` is signed in and has synced once, with the app closed. */
  static async signIn(member) {
    const phone = new HeadlessPhone(member.server);
    await writeSession(phone.services.secureStore, member.session);
    await phone.runBackgroundTask();
    return phone;
  }

  get sessionState() {
    return this.stores.sessionStore.getState();
  }

  runBackgroundTask() {
    return this.services.backgroundTask.runTask();
  }

  /** Retains the session as a mounted view does, until the test ends, and returns the office's stores. */
  async openApp() {
    await this.sessionState.retainSession();
    onTestFinished(() => this.sessionState.releaseSession());
    const { officeStores } = this.sessionState.session;
    if (officeStores) await vi.waitUntil(() => officeStores.recordStore.getState().isLoaded, 30_000);
    return officeStores;
  }

  listReminders() {
    return this.services.notifications.listScheduledNotifications();
  }

  listReminderTimes() {
    return this.listReminders().map(({ fireAt }) => fireAt);
  }

  listShownNotifications() {
    return this.services.notifications.shownNotifications;
  }
}

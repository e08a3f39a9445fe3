import { FakeCoreServices } from '../../dev/standIns/app/FakeCoreServices';
import { createNetworkError } from '../../dev/standIns/app/FakeDevice';
import { ApiClient } from '../../src/services/api/apiClient';
import { openLocalCopy } from '../../src/services/storage/localCopy';
import { loadReplica, openReplica, queueEdits } from '../../src/services/sync/replica';
import { syncReplica } from '../../src/services/sync/syncReplica';
import { NODE_TRANSPORTS } from './nodeTransports';

/** A member's device without screens: the app's real storage and sync code, which syncs only in `runSync`. */
export class TestReplica {
  replica;
  readonly services;
  readonly api;

  private constructor(readonly member) {
    this.services = new FakeCoreServices(member.server.url, NODE_TRANSPORTS);
    this.api = new ApiClient(this.services, { token: member.token });
  }

  /** Returns a device that has completed its first sync. `services` replace the default stand-ins. */
  static async open(member, services = {}) {
    const device = new TestReplica(member);
    Object.assign(device.services, services);
    await device.restartApp();
    await device.runSync();
    return device;
  }

  get records() {
    return this.replica.records;
  }

  async restartApp() {
    this.replica = await openReplica(
      this.services,
      await openLocalCopy(this.services, 'test'),
      this.member.uid,
    );
    await loadReplica(this.replica, new AbortController().signal);
  }

  saveEdits(edits) {
    return queueEdits(this.replica, edits);
  }

  async saveRecord(resource, fields, id = this.services.createId()) {
    await this.saveEdits([{ resource, id, fields }]);
    return id;
  }

  runSync() {
    return syncReplica(this.replica, this.api, new AbortController().signal);
  }

  /** Runs a sync in which the server handles the request to `path` but its response never arrives. */
  async runSyncLosingResponse(path) {
    this.services.deviceStatus.interceptRequest = async (config, sendRequest) => {
      const response = await sendRequest();
      if (config.url === path) throw createNetworkError();
      return response;
    };
    try {
      await this.runSync();
    } catch (error) {
      if (error.name !== 'ConnectionError') throw error;
    } finally {
      this.services.deviceStatus.interceptRequest = undefined;
    }
  }
}

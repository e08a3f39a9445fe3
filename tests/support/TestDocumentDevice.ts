import { MIME_TYPES } from '@dosseh/domain';
import { onTestFinished } from 'vitest';
import { createNetworkError } from '../../dev/standIns/app/FakeDevice';
import { FakeFileServices } from '../../dev/standIns/app/FakeFileServices';
import { ApiClient } from '../../src/services/api/apiClient';
import { openDocumentStorage } from '../../src/services/documents/documentStorage';
import { openLocalCopy } from '../../src/services/storage/localCopy';
import { openReplica } from '../../src/services/sync/replica';
import { syncReplica } from '../../src/services/sync/syncReplica';
import { createCaptureStore } from '../../src/stores/captureStore';
import { createDocumentStore } from '../../src/stores/documentStore';
import { createRecordStore } from '../../src/stores/recordStore';
import { createSyncStore } from '../../src/stores/syncStore';
import { createPdfBytes } from './documents';
import { NODE_TRANSPORTS } from './nodeTransports';

/** A member's device without screens: the real record, sync, document and capture stores. */
export class TestDocumentDevice {
  readonly services;
  stores;

  private constructor(readonly member) {
    this.services = new FakeFileServices(member.server.url, NODE_TRANSPORTS);
  }

  /** Returns a device that has completed its first sync, and that stops when the test ends. */
  static async open(member) {
    const device = new TestDocumentDevice(member);
    onTestFinished(() => device.stopApp());
    await device.restartApp();
    await device.runSync();
    return device;
  }

  get documents() {
    return this.stores.documentStore.getState();
  }

  get capture() {
    return this.stores.captureStore.getState();
  }

  async stopApp() {
    if (this.stores)
      await Promise.all([this.documents.stopTransfers(), this.stores.syncStore.getState().stopSync()]);
  }

  async restartApp() {
    await this.stopApp();
    const { services, member } = this;
    const api = new ApiClient(services, { token: member.token });
    const directory = await openLocalCopy(services, 'test');
    const replica = await openReplica(services, directory, member.uid);
    const storage = await openDocumentStorage(services, api, directory);
    const recordStore = createRecordStore(replica, () => {});
    const syncStore = createSyncStore(services, api, {
      runRound: async (signal) => {
        await syncReplica(replica, api, signal).finally(recordStore.getState().publishChanges);
        return true;
      },
      getTime: () => replica.clock.getTime(),
      lastSyncedAt: null,
    });
    const documentStore = createDocumentStore(
      { services, api, uid: member.uid, clock: replica.clock, recordStore, syncStore },
      storage,
    );
    const captureStore = createCaptureStore(services, storage, documentStore.getState());
    this.stores = { recordStore, syncStore, documentStore, captureStore };
  }

  setConnected(isConnected) {
    this.services.deviceStatus.setConnected(isConnected);
  }

  /** Pulls, makes one attempt at every transfer, and pushes the edits that this left. */
  async runSync() {
    await this.stores.syncStore.getState().requestSync();
    await this.documents.runTransfers();
    await this.stores.syncStore.getState().requestSync();
  }

  /** Queues a PDF and returns it as a pending document. */
  async addPdf({ title = 'صحيفة الدعوى', ...details }, bytes = createPdfBytes()) {
    await this.documents.addDocument({ title, ...details }, { mime: MIME_TYPES.pdf, bytes });
    return this.documents.pendingDocuments.find((document) => document.title === title);
  }

  /** Queues a PDF that reaches the server just as the connection drops, so that the 201 never arrives. */
  async addPdfLosingResponse(details) {
    const { deviceStatus } = this.services;
    deviceStatus.interceptRequest = async (config, sendRequest) => {
      const response = await sendRequest();
      if (!config.url.endsWith('/documents')) return response;
      deviceStatus.interceptRequest = undefined;
      this.setConnected(false);
      throw createNetworkError();
    };
    const document = await this.addPdf(details);
    await this.runSync();
    return document;
  }

  /** Whether any stored or temporary file holds `text` unencrypted. */
  hasPlaintext(text) {
    const { fileStore, temporaryFiles } = this.services;
    const temporaryBytes = [...temporaryFiles.filesByUri.values()].map(({ bytes }) => bytes);
    return [...fileStore.files.values(), ...temporaryBytes].some((bytes) =>
      Buffer.from(bytes).includes(text),
    );
  }
}

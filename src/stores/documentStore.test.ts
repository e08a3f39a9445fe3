import { addCalendarDays, fromCairoTime, MAX_DOCUMENT_BYTES, toCairoDate } from '@dosseh/domain';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createNetworkError } from '../../dev/standIns/app/FakeDevice';
import { createPdfBytes, uploadDocument } from '../../tests/support/documents';
import { TestDocumentDevice } from '../../tests/support/TestDocumentDevice';
import { startTestServer } from '../../tests/support/testServer';

const server = await startTestServer();
let owner;
let lawyer;
let filing;
let device;

beforeEach(async () => {
  server.clock.setTime(fromCairoTime('2027-01-14', '08:00'));
  owner = await server.createOwner();
  lawyer = await server.addMember(owner, 'lawyer');
  const { id: caseId, clientId } = await lawyer.createCase();
  filing = { clientId, caseId };
  device = await TestDocumentDevice.open(lawyer);
});
afterAll(server.close);

async function reconnectDevice() {
  device.setConnected(true);
  await device.runSync();
}

describe('an upload', () => {
  it('is queued encrypted', async () => {
    device.setConnected(false);
    const document = await device.addPdf(filing, createPdfBytes('settlement offer'));
    expect(Buffer.from(await device.documents.readDocument(document)).includes('settlement offer')).toBe(
      true,
    );
    expect(device.hasPlaintext('settlement offer') || device.hasPlaintext(document.title)).toBe(false);
  });

  it('survives a restart', async () => {
    device.setConnected(false);
    const { id } = await device.addPdf(filing);
    await device.restartApp();
    await reconnectDevice();
    expect((await owner.getRecord('documents', id)).bytes).toEqual(createPdfBytes());
    expect(device.documents.pendingDocuments).toEqual([]);
  });

  it('leaves only an encrypted copy, which opens offline', async () => {
    const document = await device.addPdf(filing, createPdfBytes('settlement offer'));
    await device.runSync();
    device.setConnected(false);
    await device.restartApp();
    expect(await device.documents.readDocument(document)).toHaveLength(document.byteCount);
    expect(device.hasPlaintext('settlement offer')).toBe(false);
  });

  it('follows a client that was created offline', async () => {
    device.setConnected(false);
    const clientId = crypto.randomUUID();
    await device.stores.recordStore
      .getState()
      .saveEdits([{ resource: 'clients', id: clientId, fields: { name: 'هدى' } }]);
    await device.addPdf({ clientId });
    await reconnectDevice();
    expect(await owner.listRecords('documents')).toMatchObject([{ clientId }]);
  });

  it('is retried automatically after a 503', async () => {
    let attemptCount = 0;
    device.services.deviceStatus.interceptRequest = async (config, sendRequest) =>
      config.url.endsWith('/documents') && ++attemptCount === 1
        ? { status: 503, data: '<html>Service Unavailable</html>', headers: {}, config }
        : sendRequest();
    await device.addPdf(filing);
    await vi.waitFor(async () => expect(await owner.listRecords('documents')).toHaveLength(1), 30_000);
    expect(attemptCount).toBe(2);
  });

  it("stays pending after a captive portal's 200", async () => {
    device.services.deviceStatus.interceptRequest = async (config, sendRequest) =>
      config.url.endsWith('/documents')
        ? { status: 200, data: '<html>Wi-Fi</html>', headers: {}, config }
        : sendRequest();
    await device.addPdf(filing);
    await device.runSync();
    expect(device.documents.pendingDocuments).toMatchObject([
      { upload: { isAccepted: false, problem: null } },
    ]);
  });

  it('that is refused keeps its file and stops no other', async () => {
    device.setConnected(false);
    const refused = await device.addPdf({ ...filing, title: 'ليس PDF' }, Buffer.from('plain text'));
    await device.addPdf(filing);
    await reconnectDevice();
    expect(await owner.listRecords('documents')).toMatchObject([{ title: 'صحيفة الدعوى' }]);
    expect(device.documents.pendingDocuments).toMatchObject([
      { upload: { problem: { code: 'file_type_unsupported' } } },
    ]);
    expect(await device.documents.readDocument(refused)).toHaveLength(refused.byteCount);
  });

  it('can be retried once its case is assigned again', async () => {
    await owner.patchRecord('cases', filing.caseId, { assignedUids: [] });
    const { id } = await device.addPdf(filing);
    await device.runSync();
    await owner.patchRecord('cases', filing.caseId, { assignedUids: [lawyer.uid] });
    await device.documents.retryUpload(id);
    await device.runSync();
    expect(await owner.listRecords('documents')).toMatchObject([{ id }]);
  });

  it('waits while the subscription is expired', async () => {
    device.setConnected(false);
    await device.addPdf(filing);
    await server.updateOffice(owner, { subscriptionUntil: '2020-01-01' });
    await reconnectDevice();
    await server.updateOffice(owner, { subscriptionUntil: '2030-01-01' });
    await device.runSync();
    expect(await owner.listRecords('documents')).toHaveLength(1);
  });

  it('is not queued when the disk is full', async () => {
    device.setConnected(false);
    device.services.fileStore.isDiskFull = true;
    await expect(device.addPdf(filing)).rejects.toThrow('ENOSPC');
    expect(device.documents.pendingDocuments).toEqual([]);
  });

  it('that is cancelled offline never reaches the server', async () => {
    device.setConnected(false);
    const { id } = await device.addPdf(filing);
    await device.documents.cancelUpload(id);
    await reconnectDevice();
    expect((await owner.pullPage()).text).not.toContain(id);
    expect(device.documents.isOnDevice(id)).toBe(false);
  });
});

describe('after the response to an upload is lost', () => {
  it('there is one document', async () => {
    await device.addPdfLosingResponse(filing);
    expect(device.documents.pendingDocuments).toMatchObject([{ upload: { isAccepted: false } }]);
    await reconnectDevice();
    expect(await owner.listRecords('documents')).toHaveLength(1);
    expect(device.documents.pendingDocuments).toEqual([]);
  });

  it('a rename and a withdrawal of sharing still take effect', async () => {
    const { id } = await device.addPdfLosingResponse({ ...filing, sharedWithClient: true });
    await device.documents.editDocument(id, { title: 'مسودة', sharedWithClient: false });
    await reconnectDevice();
    expect(await owner.listRecords('documents')).toMatchObject([{ title: 'مسودة', sharedWithClient: false }]);
  });

  it('a deletion still takes effect', async () => {
    await device.documents.cancelUpload((await device.addPdfLosingResponse(filing)).id);
    await reconnectDevice();
    expect(await owner.listRecords('documents')).toEqual([]);
  });

  it('sharing does not pass to a client that the case has moved to', async () => {
    const { id } = await device.addPdfLosingResponse(filing);
    const { id: clientId } = await owner.createRecord('clients', { name: 'هدى سمير' });
    await owner.patchRecord('cases', filing.caseId, { clientId });
    await device.documents.editDocument(id, { sharedWithClient: true, clientId: filing.clientId });
    await reconnectDevice();
    expect(await owner.listRecords('documents')).toMatchObject([{ clientId, sharedWithClient: false }]);
  });
});

describe("a colleague's document", () => {
  it.each([
    [-1, false],
    [0, true],
    [2, true],
    [3, false],
  ])('with a hearing in %i days is fetched ahead: %s', async (dayOffset, expected) => {
    const { id } = (await uploadDocument(owner, filing)).body;
    const date = addCalendarDays(toCairoDate(server.clock.getTime()), dayOffset);
    await owner.createRecord('hearings', { caseId: filing.caseId, dateTime: fromCairoTime(date, '09:00') });
    await device.runSync();
    expect(device.documents.isOnDevice(id)).toBe(expected);
  });

  describe('on a metered connection', () => {
    let ownerDevice;

    async function addHearingDocument({ id: caseId, clientId }) {
      await owner.createRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-15', '09:00') });
      return (await uploadDocument(owner, { clientId, caseId })).body.id;
    }

    beforeEach(async () => {
      ownerDevice = await TestDocumentDevice.open(owner);
      ownerDevice.services.deviceStatus.isMetered = true;
    });

    it("waits for Wi-Fi when its hearing is a colleague's", async () => {
      const id = await addHearingDocument(await lawyer.createCase());
      await ownerDevice.runSync();
      expect(ownerDevice.documents.isOnDevice(id)).toBe(false);
      ownerDevice.services.deviceStatus.isMetered = false;
      await ownerDevice.runSync();
      expect(ownerDevice.documents.isOnDevice(id)).toBe(true);
    });

    it('is fetched for the owner when its case has no assigned lawyer', async () => {
      const id = await addHearingDocument(await owner.createCase());
      await ownerDevice.runSync();
      expect(ownerDevice.documents.isOnDevice(id)).toBe(true);
    });

    it('waits for Wi-Fi when the documents of earlier hearings fill the byte limit', async () => {
      ownerDevice.setConnected(false);
      const { id: caseId, clientId } = await owner.createCase();
      for (const title of ['عقد', 'تقرير']) await uploadDocument(owner, { clientId, caseId, title });
      await server.runSql('UPDATE documents SET byteCount = ? WHERE caseId = ?', [
        MAX_DOCUMENT_BYTES,
        caseId,
      ]);
      await owner.createRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-14', '09:00') });
      const id = await addHearingDocument(await owner.createCase());
      // The two files are shorter than their `byteCount`, so their downloads would never end.
      ownerDevice.services.deviceStatus.interceptRequest = ({ url }, sendRequest) =>
        url.includes('/documents/') && !url.endsWith(id)
          ? Promise.reject(createNetworkError())
          : sendRequest();
      ownerDevice.setConnected(true);
      await ownerDevice.runSync();
      expect(ownerDevice.documents.isOnDevice(id)).toBe(false);
    });
  });

  it("is fetched after those of the member's own cases, though its hearing is earlier", async () => {
    const { id: ownCaseId } = await owner.createCase({
      clientId: filing.clientId,
      assignedUids: [owner.uid],
    });
    const ids = [];
    for (const [caseId, time] of [
      [filing.caseId, '09:00'],
      [ownCaseId, '12:00'],
    ]) {
      ids.push((await uploadDocument(owner, { ...filing, caseId })).body.id);
      await owner.createRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-15', time) });
    }
    const { fileStore } = (await TestDocumentDevice.open(owner)).services;
    // A cached file's name starts with its download sequence number.
    expect([...fileStore.files.keys()].sort().join()).toMatch(new RegExp(ids.reverse().join('.*')));
  });

  it('is deleted from the device when the lawyer loses its case', async () => {
    const document = (await uploadDocument(owner, filing)).body;
    await device.runSync();
    await device.documents.readDocument(document);
    await owner.patchRecord('cases', filing.caseId, { assignedUids: [] });
    await device.runSync();
    expect([...device.services.fileStore.files.keys()].join()).not.toContain(document.id);
  });
});

import { DAY_MS } from '@dosseh/domain';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { FakeFileServices } from '../../dev/standIns/app/FakeFileServices';
import { deadlineFormSchema } from '../../src/screens/deadlines/deadlineForm';
import { DocumentCache } from '../../src/services/documents/documentCache';
import { openLocalCopy } from '../../src/services/storage/localCopy';
import { createPdfBytes, uploadDocument } from '../support/documents';
import { NODE_TRANSPORTS } from '../support/nodeTransports';
import { TestDocumentDevice } from '../support/TestDocumentDevice';
import { startTestServer } from '../support/testServer';

const MIB = 1024 * 1024;

const server = await startTestServer();
afterAll(server.close);

describe('the document cache', () => {
  let cache;
  const storeDocument = (id, length) => cache.storeDocument(id, { length });

  beforeEach(async () => {
    const services = new FakeFileServices(server.url, NODE_TRANSPORTS);
    const directory = await openLocalCopy(services, 'test');
    vi.spyOn(directory, 'writeBytes').mockResolvedValue();
    cache = new DocumentCache({ services, api: undefined }, directory);
  });

  it('evicts past 500 MiB', async () => {
    await storeDocument('first', 1);
    await storeDocument('second', 500 * MIB - 1);
    expect(cache.hasDocument('first')).toBe(true);
    await storeDocument('third', 1);
    expect(cache.hasDocument('first')).toBe(false);
  });

  it('pins at most 450 MiB', () => {
    const first = { id: 'first', byteCount: 450 * MIB };
    expect(cache.pinDocuments([first, { id: 'second', byteCount: 1 }])).toEqual([first]);
  });
});

it.each([
  [25 * MIB, 4],
  [25 * MIB + 1, 3],
])(
  'a metered prefetch stops at 100 MiB: of four documents of %i bytes it requests %i',
  async (byteCount, expectedCount) => {
    const owner = await server.createOwner();
    const { id: caseId, clientId } = await owner.createCase();
    for (let index = 0; index < 4; index += 1) await uploadDocument(owner, { clientId, caseId });
    await server.runSql('UPDATE documents SET byteCount = ? WHERE officeId = ?', [byteCount, owner.officeId]);
    const device = await TestDocumentDevice.open(owner);
    device.services.deviceStatus.isMetered = true;
    const downloadFile = vi.spyOn(device.services.fileTransfer, 'downloadFile');
    downloadFile.mockRejectedValue(new Error('The stored file is shorter than byteCount'));
    await owner.createRecord('hearings', { caseId, dateTime: server.clock.getTime() + DAY_MS });
    await device.runSync();
    expect(new Set(downloadFile.mock.calls.map(([{ url }]) => url)).size).toBe(expectedCount);
  },
);

it("a deadline's distance is at most 9,999 km", () => {
  const { kilometers } = deadlineFormSchema.in.shape;
  expect(['9999', '10000'].map((text) => kilometers.safeParse(text).success)).toEqual([true, false]);
});

// The 60-second timeout itself is in expo-file-system's native code.
it('an upload that times out stays queued and is sent again', async () => {
  const owner = await server.createOwner();
  const { clientId } = await owner.createCase();
  const device = await TestDocumentDevice.open(owner);
  const uploadFile = vi
    .spyOn(device.services.fileTransfer, 'uploadFile')
    .mockRejectedValue(new Error('timeout'));
  const { id } = await device.addPdf({ clientId });
  await device.runSync();
  expect(device.documents.pendingDocuments).toMatchObject([{ id }]);

  uploadFile.mockRestore();
  await device.runSync();
  expect((await owner.getRecord('documents', id)).bytes).toEqual(createPdfBytes());
});

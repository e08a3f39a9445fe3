import { setImmediate } from 'node:timers/promises';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { createPdfBytes } from '../../tests/support/documents';
import { TestDocumentDevice } from '../../tests/support/TestDocumentDevice';
import { startTestServer } from '../../tests/support/testServer';

const server = await startTestServer('memory');
let owner;
let filing;
let device;

beforeEach(async () => {
  owner = await server.createOwner();
  const { id: caseId, clientId } = await owner.createCase();
  filing = { clientId, caseId };
  device = await TestDocumentDevice.open(owner);
  device.services.printer.renderPdf = async () => createPdfBytes();
});
afterAll(server.close);

const getDraft = () => device.capture.drafts[0];
const toText = (bytes) => Buffer.from(bytes).toString();

function addPhotos(count) {
  const uris = Array.from({ length: count }, (_, index) =>
    device.services.temporaryFiles.writeFile('photo.heic', Buffer.from(`photo ${index + 1}`)),
  );
  return device.capture.addPages(filing, uris);
}

/** Saves the draft and returns the content of each image that the printer received. */
async function saveDraft() {
  await device.capture.saveDraft(getDraft(), { ...filing, title: 'محضر', sharedWithClient: false }, String);
  const [{ html }] = device.services.printer.createdPdfs;
  return [...html.matchAll(/base64,([^"]+)/g)].map(([, base64]) => atob(base64));
}

it('has five pages after the app is killed during the sixth of eight photos', async () => {
  device.services.images.convertImage = async (bytes) =>
    toText(bytes) === 'photo 6' ? new Promise(() => {}) : bytes;
  void addPhotos(8);
  await vi.waitFor(() => expect(device.capture.pendingPhotoCount).toBe(3), 30_000);
  await device.restartApp();
  expect(await saveDraft()).toEqual(['photo 1', 'photo 2', 'photo 3', 'photo 4', 'photo 5']);
});

it('makes one PDF of thirty large photos, decoding one at a time', async () => {
  let activeCount = 0;
  let maxActiveCount = 0;
  device.services.images.convertImage = async (_bytes, { maxSidePixels }) => {
    maxActiveCount = Math.max(maxActiveCount, ++activeCount);
    await setImmediate();
    activeCount -= 1;
    return Buffer.from(`${maxSidePixels} pixels`);
  };
  await Promise.all([addPhotos(20), addPhotos(10)]);
  expect(await saveDraft()).toEqual(Array(30).fill('1800 pixels'));
  expect(maxActiveCount).toBe(1);
  await device.runSync();
  expect(await owner.listRecords('documents')).toMatchObject([{ pages: 30 }]);
});

it('prints the pages as they were moved, rotated and removed', async () => {
  await addPhotos(3);
  device.services.images.convertImage = async (bytes, { rotationDegrees }) =>
    Buffer.from(`${toText(bytes)} at ${rotationDegrees}`);
  const { id, pages } = getDraft();
  await device.capture.removePages(id, [pages[1]]);
  await device.capture.movePage(id, pages[0].id, 1);
  await Promise.all([1, 2].map(() => device.capture.rotatePage(id, pages[2].id)));
  expect(await saveDraft()).toEqual(['photo 3 at 180', 'photo 1']);
});

it('keeps no photo unencrypted', async () => {
  await addPhotos(2);
  expect(device.hasPlaintext('photo ')).toBe(false);
});

it('keeps fifty pages and refuses the rest', async () => {
  await expect(addPhotos(52)).rejects.toMatchObject({ problem: { code: 'page_limit_reached' } });
  expect(getDraft().pages).toHaveLength(50);
  expect(device.services.temporaryFiles.filesByUri.size).toBe(0);
});

it('adds the other photos when one cannot be decoded', async () => {
  device.services.images.convertImage = async (bytes) =>
    toText(bytes) === 'photo 2' ? Promise.reject(new Error('Cannot decode')) : bytes;
  await expect(addPhotos(3)).rejects.toMatchObject({ problem: { code: 'image_unreadable' } });
  expect(await saveDraft()).toEqual(['photo 1', 'photo 3']);
});

it('keeps the pages when the PDF cannot be stored', async () => {
  await addPhotos(2);
  device.services.fileStore.isDiskFull = true;
  await expect(saveDraft()).rejects.toThrow('ENOSPC');
  expect(getDraft().pages).toHaveLength(2);
});

it('deletes the draft and its files once the PDF is queued', async () => {
  await addPhotos(2);
  await saveDraft();
  expect(device.capture.drafts).toEqual([]);
  expect([...device.services.fileStore.files.keys()].join()).not.toContain('capture');
});

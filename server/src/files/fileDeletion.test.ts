import { TRASH_RETENTION_MS } from '@dosseh/domain';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { PASSWORD_CONFIRMATION } from '../../../tests/support/accountFixtures';
import { uploadDocument } from '../../../tests/support/documents';
import { startTestServer } from '../../../tests/support/testServer';
import { runWithBackupLock } from '../backups/backupLock';
import { migrateDatabase } from '../database/migrations';
import { runJobs } from '../maintenance/jobRunner';
import { MAINTENANCE_JOBS } from '../maintenance/maintenanceJobs';
import { deleteDueFiles } from './fileDeletion';

const server = await startTestServer();
const { blobStore } = server.fileStorage;
let owner, documentId;

const listOfficeKeys = () => blobStore.listKeys(`offices/${owner.officeId}/`);
const deleteOffice = () => owner.sendRequest('DELETE', '/office', PASSWORD_CONFIRMATION);

async function purgeDocument() {
  await owner.deleteRecord('documents', documentId);
  server.clock.advanceTime(TRASH_RETENTION_MS);
  await runJobs(server.context, MAINTENANCE_JOBS);
}

beforeEach(async () => {
  owner = await server.createOwner();
  documentId = (await uploadDocument(owner, { clientId: (await owner.createCase()).clientId })).body.id;
});
afterAll(server.close);

it.each([
  ['a purged document', purgeDocument],
  ['a deleted office', deleteOffice],
])('keeps the file of %s until the running backup ends', async (_title, deleteRows) => {
  await runWithBackupLock(server.databaseUrl, deleteRows);
  expect(await listOfficeKeys()).toHaveLength(1);
  await deleteDueFiles(server.context);
  expect(await listOfficeKeys()).toEqual([]);
});

it('deletes an office although the storage fails, and its files later', async () => {
  vi.spyOn(blobStore, 'deleteBlob').mockRejectedValueOnce(new Error('Storage is unavailable'));
  expect((await deleteOffice()).status).toBe(204);
  await deleteDueFiles(server.context);
  expect(await listOfficeKeys()).toEqual([]);
});

it('keeps a scheduled file that a row refers to', async () => {
  await server.context.database.files.scheduleDeletions(await listOfficeKeys(), 0);
  await deleteDueFiles(server.context);
  expect(await listOfficeKeys()).toHaveLength(1);
});

it('refuses a migration during a backup', async () => {
  await expect(
    runWithBackupLock(server.databaseUrl, () => migrateDatabase(server.databaseUrl)),
  ).rejects.toThrow('Another backup, restore or migration is running');
});

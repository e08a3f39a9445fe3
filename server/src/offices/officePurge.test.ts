import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { listTablesContaining, PASSWORD_CONFIRMATION } from '../../../tests/support/accountFixtures';
import { uploadDocument } from '../../../tests/support/documents';
import { importFile } from '../../../tests/support/imports';
import { postPortalSignIn, signInClient } from '../../../tests/support/portalFixtures';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { startTestServer } from '../../../tests/support/testServer';
import { formatOfficePrefix } from '../gateways/fileStorage';
import { runJobs } from '../maintenance/jobRunner';
import { MAINTENANCE_JOBS } from '../maintenance/maintenanceJobs';

const deleteOffice = (caller) => caller.sendRequest('DELETE', '/office', PASSWORD_CONFIRMATION);
afterEach(() => vi.restoreAllMocks());

describe.each(DATABASE_KINDS)('a deleted office whose purge timed out, on the %s database,', async (kind) => {
  const server = await startTestServer(kind);
  const { database } = server.context;
  let owner;
  let client;

  beforeEach(async () => {
    owner = await server.createOwner();
    client = await signInClient(owner);
    await uploadDocument(owner, { clientId: client.id });
    vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());
    expect((await deleteOffice(owner)).status).toBe(204);
    expect(await database.records.listRecords(owner.officeId, 'clients')).toHaveLength(1);
  });
  afterAll(server.close);

  it('is closed to its owner', async () => {
    expect((await owner.sendRequest('GET', '/clients')).body.code).toBe('office_required');
  });

  it('is closed to its clients', async () => {
    expect((await client.getSnapshot()).status).toBe(401);
    expect((await postPortalSignIn(server, client.mobile, client.accessCode)).status).toBe(401);
  });

  it('refuses a write that was waiting for its lock', async () => {
    await expect(server.updateOffice(owner, { name: 'س' })).rejects.toThrow('office_required');
  });

  it('lets its owner create another office', async () => {
    expect((await owner.sendRequest('POST', '/offices', { name: 'آخر' })).status).toBe(201);
  });

  it('is purged by the maintenance jobs, also after a storage failure', async () => {
    const { blobStore } = server.fileStorage;
    const listKeys = vi.spyOn(blobStore, 'listKeys').mockRejectedValue(new Error('Storage is unavailable'));
    await runJobs(server.context, MAINTENANCE_JOBS);
    listKeys.mockRestore();
    await runJobs(server.context, MAINTENANCE_JOBS);
    expect(await database.records.listRecords(owner.officeId, 'clients')).toEqual([]);
    expect(await database.offices.listDeletedOfficeIds()).toEqual([]);
    expect(await blobStore.listKeys(formatOfficePrefix(owner.officeId))).toEqual([]);
  });
});

describe('deleting an office', async () => {
  const server = await startTestServer();
  afterAll(server.close);

  it('leaves no record or log entry for the final cascade', async () => {
    const owner = await server.createOwner();
    await owner.createCase();
    await importFile(
      owner,
      ['الموكل', ...Array.from({ length: 1001 }, (_, index) => `موكل ${index}`)].join('\n'),
    );
    await server.context.database.offices.deleteRowsInBatches(owner.officeId);
    expect((await listTablesContaining(server, owner.officeId)).sort()).toEqual([
      'imports',
      'members',
      'offices',
      'users',
    ]);
  });

  // Each transaction lists its files between its DELETE and its commit. A gap lock would make the test time out.
  it.each([
    ['profiles/', async (otherOwner) => (await signInClient(otherOwner)).getSnapshot()],
    ['offices/', (otherOwner) => otherOwner.postRecord('holidays', { date: '2027-04-25', name: 'س' })],
  ])('lets another office write during the transaction that lists %s', async (keyPrefix, sendWrite) => {
    const [owner, otherOwner] = [await server.createOwner(), await server.createOwner()];
    let response;
    vi.spyOn(server.fileStorage.blobStore, 'listKeys').mockImplementation(async (prefix) => {
      if (prefix.startsWith(keyPrefix)) response = await sendWrite(otherOwner);
      return [];
    });
    expect((await deleteOffice(owner)).status).toBe(204);
    expect(response.status).toBeLessThan(300);
  });
});

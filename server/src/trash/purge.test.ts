import { RESOURCE_NAMES } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { uploadDocument } from '../../../tests/support/documents';
import { createCsv, importFile } from '../../../tests/support/imports';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { startTestServer } from '../../../tests/support/testServer';
import { advanceDays, deleteAndPurge } from '../../../tests/support/trash';

describe.each(DATABASE_KINDS)('the purge on %s', async (kind) => {
  const server = await startTestServer(kind);
  const { database } = server.context;
  let owner;
  let caseId;
  let clientId;

  beforeEach(async () => {
    owner = await server.createOwner();
    ({ id: caseId, clientId } = await owner.createCase());
  });
  afterAll(server.close);

  /** Returns the resource of each stored row, deleted ones included. */
  async function listStoredResources() {
    const resources = [];
    for (const resource of RESOURCE_NAMES)
      resources.push(...(await database.records.listRecords(owner.officeId, resource)).map(() => resource));
    return resources;
  }

  it('keeps a deleted record for 30 days, and then removes it with its descendants', async () => {
    await owner.createRecord('notes', { caseId, text: 'سري' });
    await owner.deleteRecord('clients', clientId);
    await advanceDays(server, 29);
    expect(await listStoredResources()).toEqual(['clients', 'cases', 'notes']);
    await advanceDays(server, 1);
    expect(await listStoredResources()).toEqual([]);
  });

  it('keeps a restored record', async () => {
    await owner.deleteRecord('cases', caseId);
    await owner.patchRecord('cases', caseId, { deletedAt: null });
    await advanceDays(server, 31);
    expect(await listStoredResources()).toEqual(['clients', 'cases']);
  });

  it('counts from the latest deletion', async () => {
    await owner.deleteRecord('cases', caseId);
    await advanceDays(server, 20);
    await owner.patchRecord('cases', caseId, { deletedAt: null });
    await owner.deleteRecord('cases', caseId);
    await advanceDays(server, 20);
    expect(await listStoredResources()).toEqual(['clients', 'cases']);
    await advanceDays(server, 10);
    expect(await listStoredResources()).toEqual(['clients']);
  });

  it("removes a fee's history and keeps that of the case with the same id", async () => {
    await owner.createRecord('fees', { caseId, agreed: 9000 }, caseId);
    await deleteAndPurge(owner, 'fees', caseId);
    expect(await database.changeLog.listEntries(owner.officeId, [caseId])).toMatchObject([
      { resource: 'cases' },
    ]);
  });

  it('removes the notifications of purged hearings only', async () => {
    const secretary = await server.addMember(owner, 'secretary');
    const otherCase = await owner.createCase();
    for (const id of [caseId, otherCase.id])
      await secretary.createRecord('hearings', { caseId: id, dateTime: 1 });
    await deleteAndPurge(owner, 'cases', caseId);
    const notifications = await database.notifications.listNotifications(
      { officeId: owner.officeId, uid: owner.uid },
      { newestCount: 9, readAfter: 0 },
    );
    expect(notifications).toMatchObject([{ payload: { caseId: otherCase.id } }]);
  });

  it('removes the files of purged documents only', async () => {
    await uploadDocument(owner, { clientId, caseId });
    const { storagePath } = (await uploadDocument(owner, { clientId: (await owner.createCase()).clientId }))
      .body;
    await deleteAndPurge(owner, 'clients', clientId);
    expect(await server.fileStorage.blobStore.listKeys(`offices/${owner.officeId}/`)).toEqual([storagePath]);
  });

  it("keeps a purged client's appointment, without the client", async () => {
    const { id } = await owner.createRecord('appointments', { title: 'مقابلة', dateTime: 1, clientId });
    const { cursor } = await owner.pullPage();
    await deleteAndPurge(owner, 'clients', clientId);
    expect((await owner.pullPage(cursor)).records.appointments).toMatchObject([{ id, clientId: null }]);
  });

  it('keeps the text of a message that linked to a purged document, and leaves no empty message', async () => {
    const documentId = (await uploadDocument(owner, { clientId, sharedWithClient: true })).body.id;
    for (const text of ['', 'مرفق الحكم'])
      await owner.createRecord('messages', { clientId, documentId, text });
    await deleteAndPurge(owner, 'documents', documentId);
    expect(await owner.listRecords('messages')).toMatchObject([{ text: 'مرفق الحكم', documentId: null }]);
  });

  it("keeps a purged case's appeal, and removes their link from devices", async () => {
    const appeal = await owner.createCase({ clientId });
    const { id } = await owner.createRecord('stageLinks', { caseId: appeal.id, previousCaseId: caseId });
    await deleteAndPurge(owner, 'cases', caseId);
    expect(await listStoredResources()).toEqual(['clients', 'cases']);
    expect((await owner.pullPage()).removals).toContainEqual({ resource: 'stageLinks', id });
  });

  it('takes as many transactions as the deletions need', async () => {
    await owner.pushChanges(
      Array.from({ length: 120 }, () =>
        owner.createChange('notes', randomUUID(), { caseId, text: 'س', deletedAt: 1 }),
      ),
    );
    expect(await listStoredResources()).toHaveLength(122);
    await advanceDays(server, 30);
    expect(await listStoredResources()).toEqual(['clients', 'cases']);
  });

  it('lets a purged import be imported again', async () => {
    const file = createCsv({ الموكل: 'هدى سمير', الموبايل: '01199900106' });
    await importFile(owner, file);
    const { id } = (await owner.listRecords('clients')).find(({ name }) => name === 'هدى سمير');
    await deleteAndPurge(owner, 'clients', id);
    expect((await importFile(owner, file)).body.counts.clients).toBe(1);
  });

  it('lets a purged fee be entered again', async () => {
    await owner.createRecord('fees', { caseId, agreed: 9000 }, caseId);
    await deleteAndPurge(owner, 'fees', caseId);
    expect((await owner.createRecord('fees', { caseId, agreed: 500 }, caseId)).agreed).toBe(500);
  });

  it('ignores a replay with a future timestamp, even after a second purge', async () => {
    const change = owner.createChange('fees', caseId, { caseId, agreed: 9000 }, Date.UTC(2150, 0));
    await owner.pushChanges([change]);
    await deleteAndPurge(owner, 'fees', caseId);
    await owner.createRecord('fees', { caseId, agreed: 500 }, caseId);
    await deleteAndPurge(owner, 'fees', caseId);
    expect(await owner.pushChanges([change])).toMatchObject([{ status: 200 }]);
    expect(await owner.listRecords('fees')).toEqual([]);
  });

  it('refuses a repeated upload of a purged document', async () => {
    const { id } = (await uploadDocument(owner, { clientId })).body;
    await deleteAndPurge(owner, 'documents', id);
    expect((await uploadDocument(owner, { id, clientId })).body).toMatchObject({
      status: 404,
      code: 'record_purged',
    });
  });
});

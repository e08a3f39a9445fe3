import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { signInMember } from '../../../dev/seed/officeFixtures';
import { seedSampleOffice } from '../../../dev/seed/sampleOffice';
import {
  connectSocket,
  getAccount,
  listTablesContaining,
  PASSWORD_CONFIRMATION,
  postInvitation,
  publishProfile,
} from '../../../tests/support/accountFixtures';
import { uploadDocument } from '../../../tests/support/documents';
import { signInClient } from '../../../tests/support/portalFixtures';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { startTestServer } from '../../../tests/support/testServer';
import { formatProfilePrefix } from '../gateways/fileStorage';

const deleteOffice = (caller, body = PASSWORD_CONFIRMATION) => caller.sendRequest('DELETE', '/office', body);

describe.each(DATABASE_KINDS)('on the %s database', async (kind) => {
  const server = await startTestServer(kind);
  let owner;
  let lawyer;

  const transferOffice = ({ uid }, body = PASSWORD_CONFIRMATION) =>
    owner.sendRequest('POST', '/office/transfer', { uid, ...body });

  beforeEach(async () => {
    owner = await server.createOwner();
    lawyer = await server.addMember(owner, 'lawyer');
  });
  afterAll(server.close);

  it("a new name of the office reaches a member's next pull", async () => {
    const { cursor } = await lawyer.pullPage();
    await owner.sendRequest('PATCH', '/office', { name: 'مكتب العدل' });
    expect((await lawyer.pullPage(cursor)).office.name).toBe('مكتب العدل');
  });

  describe('a transfer', () => {
    it("moves the owner's access to the successor, under the existing tokens", async () => {
      const { id } = await owner.createCase();
      await transferOffice(lawyer);
      expect((await lawyer.getRecord('cases', id)).status).toBe(200);
      expect((await owner.getRecord('cases', id)).status).toBe(403);
    });

    it('lets the former owner delete their account', async () => {
      await transferOffice(lawyer);
      expect((await owner.sendRequest('DELETE', '/account', PASSWORD_CONFIRMATION)).status).toBe(204);
      expect(await server.context.database.users.findByMobile(owner.mobile)).toBeUndefined();
    });

    it('needs the password', async () => {
      expect((await transferOffice(lawyer, { password: 'wrong' })).status).toBe(422);
    });

    it('needs another active member of the office', async () => {
      expect((await transferOffice(owner)).status).toBe(409);
      expect((await transferOffice((await postInvitation(owner)).body)).status).toBe(409);
      expect((await transferOffice(await server.createOwner())).status).toBe(404);
    });

    it('leaves one owner when two run concurrently', async () => {
      const colleague = await server.addMember(owner, 'lawyer');
      await Promise.all([transferOffice(lawyer), transferOffice(colleague)]);
      expect((await owner.pullPage()).office.members.filter(({ role }) => role === 'owner')).toHaveLength(1);
    });
  });

  describe('deleting the office', () => {
    it('needs the password', async () => {
      expect((await deleteOffice(owner, { password: 'wrong' })).status).toBe(422);
      expect((await getAccount(owner)).officeId).toBe(owner.officeId);
    });

    it('keeps the caller signed in, and able to create another office', async () => {
      expect((await deleteOffice(owner)).status).toBe(204);
      expect((await owner.sendRequest('POST', '/offices', { name: 'آخر' })).status).toBe(201);
    });

    it('ends the sessions and closes the sockets of members and clients', async () => {
      const client = await signInClient(owner);
      const sockets = [await connectSocket(lawyer), await connectSocket(client)];
      await deleteOffice(owner);
      expect(await getAccount(lawyer)).toMatchObject({ status: 401, code: 'member_removed' });
      expect((await client.getSnapshot()).status).toBe(401);
      await expect.poll(() => sockets.map((socket) => socket.connected)).toEqual([false, false]);
    });

    it("keeps another office's records and files", async () => {
      const otherOwner = await server.createOwner();
      const { clientId } = await otherOwner.createCase();
      const document = (await uploadDocument(otherOwner, { clientId })).body;
      await deleteOffice(owner);
      expect((await otherOwner.getRecord('documents', document.id)).text).toContain('%PDF');
    });

    it('can be retried after the file storage fails', async () => {
      vi.spyOn(server.fileStorage.blobStore, 'listKeys').mockRejectedValueOnce(
        new Error('Storage is unavailable'),
      );
      expect((await deleteOffice(owner)).status).toBe(500);
      expect((await deleteOffice(owner)).status).toBe(204);
    });
  });
});

it('deleting the sample office leaves no row, no profile and no file of it', async ({ onTestFinished }) => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { owner } = (await seedSampleOffice(server.context)).members;
  const caller = Object.assign(server.createCaller((await signInMember(server.context, owner)).token), owner);
  await publishProfile(caller);
  await signInClient(caller);
  await server.fileStorage.writeFile(`${formatProfilePrefix(owner.uid)}photo`, [Buffer.from('photo')]);
  expect(await listTablesContaining(server, owner.officeId)).toEqual(
    expect.arrayContaining([
      'hearings',
      'payments',
      'steps',
      'documents',
      'messages',
      'deadlines',
      'portalSessions',
    ]),
  );
  expect(await listTablesContaining(server, owner.uid)).toContain('profiles');

  expect((await deleteOffice(caller)).status).toBe(204);

  expect(await listTablesContaining(server, owner.officeId)).toEqual([]);
  expect((await listTablesContaining(server, owner.uid)).sort()).toEqual(['sessions', 'users']);
  expect(await server.fileStorage.blobStore.listKeys('')).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { startTestServer } from '../../../tests/support/testServer';

describe.each(DATABASE_KINDS)('the %s repositories', async (kind) => {
  const server = await startTestServer(kind);
  const { database } = server.context;
  let owner;

  beforeEach(async () => {
    owner = await server.createOwner();
  });
  afterAll(server.close);

  it('roll back a transaction that rejects', async () => {
    const transaction = database.runTransaction(async ({ users }) => {
      await users.setPasswordHash(owner.uid, 'changed');
      throw new Error('Interrupted');
    });
    await expect(transaction).rejects.toThrow('Interrupted');
    expect((await database.users.findByMobile(owner.mobile)).passwordHash).not.toBe('changed');
  });

  it('refuse a second user with one mobile number', async () => {
    const user = await database.users.findByMobile(owner.mobile);
    expect(await database.users.insertUser({ ...user, uid: randomUUID() })).toBe(false);
  });

  it('keep a user in their first office', async () => {
    expect(await database.users.joinOffice(owner.uid, (await server.createOwner()).officeId)).toBe(false);
  });

  it('close a verification code once', async () => {
    const code = {
      id: randomUUID(),
      mobile: owner.mobile,
      codeHash: 'a',
      messageId: 'm',
      status: 'pending',
      expiresAt: 1,
    };
    await database.verificationCodes.replaceCode(code);
    expect(await database.verificationCodes.closeCode(code, 'used')).toBe(true);
    expect(await database.verificationCodes.closeCode(code, 'used')).toBe(false);
  });

  it('return an unknown attempt counter as expired', async () => {
    expect(await database.attempts.lockCounter('new')).toEqual({
      counterKey: 'new',
      attemptCount: 0,
      expiresAt: 0,
    });
  });

  it('return each type of field as it was saved', async () => {
    const fields = { court: "O'Neil \\ ? 📁", caseYear: null, feesShared: true, assignedUids: [owner.uid] };
    await owner.createCase(fields);
    expect(await database.records.listRecords(owner.officeId, 'cases')).toMatchObject([fields]);
  });

  it('list records by field, in id order, from a position', async () => {
    const { clientId, id } = await owner.createCase();
    const ids = [
      id,
      (await owner.createCase({ clientId })).id,
      (await owner.createCase({ clientId })).id,
    ].sort();
    await owner.createCase();
    const query = { where: { clientId }, afterId: ids[0], limit: 1 };
    expect(await database.records.listRecords(owner.officeId, 'cases', query)).toMatchObject([
      { id: ids[1] },
    ]);
  });

  it('list the records of a version range without their sync metadata', async () => {
    for (const name of ['first', 'second', 'third']) await owner.createRecord('clients', { name });
    const { version } = await database.offices.findOffice(owner.officeId);
    const rows = await database.records.listChangedRecords(owner.officeId, 'clients', {
      after: version - 2,
      through: version - 1,
    });
    expect(rows).toMatchObject([{ name: 'second' }]);
    expect(rows[0]).not.toHaveProperty('fieldTimestamps');
  });

  it('list the records whose array field contains an element', async () => {
    const lawyer = await server.addMember(owner, 'lawyer');
    const { id } = await owner.createCase({ assignedUids: [owner.uid, lawyer.uid] });
    await owner.createCase({ assignedUids: [owner.uid] });
    const query = { whereContains: { assignedUids: lawyer.uid } };
    expect(await database.records.listRecords(owner.officeId, 'cases', query)).toMatchObject([{ id }]);
  });

  it('list only the named columns of records', async () => {
    const { id } = await owner.createCase({ assignedUids: [owner.uid] });
    expect(
      await database.records.listPartialRecords(owner.officeId, 'cases', ['id', 'assignedUids']),
    ).toStrictEqual([{ id, assignedUids: [owner.uid] }]);
  });

  it('list the resources that changed after a version, within one office', async () => {
    const { id: caseId } = await owner.createCase();
    const { version } = await database.offices.findOffice(owner.officeId);
    await owner.createRecord('notes', { caseId, text: 'س' });
    const listResources = database.records.listChangedResources;
    expect(await listResources(owner.officeId, 0)).toEqual(['clients', 'cases', 'notes']);
    expect(await listResources(owner.officeId, version)).toEqual(['notes']);
    expect(await listResources(randomUUID(), 0)).toEqual([]);
  });

  it('return each type of field in a version range as it was saved', async () => {
    const caseFields = {
      court: "O'Neil \\ ? 📁",
      caseYear: null,
      feesShared: true,
      assignedUids: [owner.uid],
    };
    const paymentFields = {
      caseId: (await owner.createCase(caseFields)).id,
      date: '2027-01-05',
      amount: 1234.56,
    };
    const { createdAt } = await owner.createRecord('payments', paymentFields);
    const listRecords = (resource) =>
      database.records.listChangedRecords(owner.officeId, resource, { after: 0, through: 100 });
    expect(await listRecords('cases')).toMatchObject([caseFields]);
    expect(await listRecords('payments')).toMatchObject([{ ...paymentFields, createdAt }]);
  });

  it('find logged change ids within one office', async () => {
    const change = owner.createChange('clients', randomUUID(), { name: 'س' });
    await owner.pushChanges([change]);
    const changeIds = [change.changeId, randomUUID()];
    expect(await database.changeLog.listLoggedChangeIds(owner.officeId, changeIds)).toEqual([
      change.changeId,
    ]);
    expect(await database.changeLog.listLoggedChangeIds(randomUUID(), changeIds)).toEqual([]);
  });

  it('list the removals for one member and for everyone', async () => {
    const removals = [owner.uid, randomUUID(), null].map((uid, index) => ({
      resource: 'cases',
      id: `id${index}`,
      uid,
      version: index + 1,
    }));
    await database.removals.insertRemovals(owner.officeId, removals);
    const keys = await database.removals.listRemovals(owner.officeId, owner.uid, { after: 0, through: 3 });
    expect(keys.map(({ id }) => id)).toEqual(['id0', 'id2']);
  });
});

import { DAY_MS, getFollowingHearingId, MINUTE_MS } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../tests/support/testServer';

const servers = { mysql: await startTestServer('mysql'), memory: await startTestServer('memory') };
afterAll(() => Promise.all([servers.mysql.close(), servers.memory.close()]));

const HEARING_TIME = Date.UTC(2027, 5, 1, 6);

async function listNotifications(member) {
  return (await member.sendRequest('GET', '/notifications')).body.items;
}

describe('hearing notifications', () => {
  const server = servers.mysql;

  async function createOffice() {
    const owner = await server.createOwner();
    const lawyer = await server.addMember(owner, 'lawyer');
    const { id: caseId } = await owner.createCase({ assignedUids: [owner.uid, lawyer.uid] });
    return { owner, lawyer, fields: { caseId, dateTime: HEARING_TIME } };
  }

  function listSentKinds({ uid }) {
    return server.push.sends.filter(({ uids }) => uids.includes(uid)).map(({ payload }) => payload.kind);
  }

  test('adding, changing and deleting a hearing notify only the other assigned lawyers', async () => {
    const { owner, lawyer, fields } = await createOffice();
    const unassignedLawyer = await server.addMember(owner, 'lawyer');

    const { id } = await owner.createRecord('hearings', fields);
    await owner.patchRecord('hearings', id, { dateTime: HEARING_TIME + DAY_MS });
    await owner.deleteRecord('hearings', id);

    expect(listSentKinds(lawyer)).toEqual(['hearing_added', 'hearing_changed', 'hearing_deleted']);
    expect([...listSentKinds(owner), ...listSentKinds(unassignedLawyer)]).toEqual([]);
  });

  test('a payload holds ids only', async () => {
    const { owner, lawyer, fields } = await createOffice();
    const { id } = await owner.createRecord('hearings', { ...fields, requiredAction: 'سماع الشهود' });
    expect((await listNotifications(lawyer)).map(({ payload }) => payload)).toEqual([
      {
        kind: 'hearing_added',
        officeId: owner.officeId,
        authorUid: owner.uid,
        caseId: fields.caseId,
        hearingId: id,
      },
    ]);
  });

  test('the owner is notified for a case with no assigned lawyer', async () => {
    const owner = await server.createOwner();
    const secretary = await server.addMember(owner, 'secretary');
    await secretary.createRecord('hearings', {
      caseId: (await owner.createCase()).id,
      dateTime: HEARING_TIME,
    });
    expect(listSentKinds(owner)).toEqual(['hearing_added']);
  });

  test('a replay and a change that loses the merge notify nobody', async () => {
    const { owner, lawyer, fields } = await createOffice();
    const creation = owner.createChange('hearings', randomUUID(), fields);
    await owner.pushChanges([creation]);
    await owner.pushChanges([creation]);
    await owner.patchRecord('hearings', creation.id, { dateTime: HEARING_TIME + DAY_MS }, 1);
    expect(listSentKinds(lawyer)).toEqual(['hearing_added']);
  });

  test('an adjournment sends one notification, for the following hearing', async () => {
    const { owner, fields } = await createOffice();
    const { id } = await owner.createRecord('hearings', fields);
    const earlierSendCount = server.push.sends.length;
    await owner.patchRecord('hearings', id, { result: 'تأجيل', nextDate: HEARING_TIME + 7 * DAY_MS });
    expect(server.push.sends.slice(earlierSendCount)).toMatchObject([
      { payload: { kind: 'hearing_added', hearingId: getFollowingHearingId(id) } },
    ]);
  });

  test('a bulk write in several transactions leaves one notification', async () => {
    const { owner, lawyer, fields } = await createOffice();
    const createBatch = () =>
      Array.from({ length: 200 }, () => owner.createChange('hearings', randomUUID(), fields));
    await owner.pushChanges(createBatch());
    await owner.pushChanges(createBatch());
    expect(await listNotifications(lawyer)).toMatchObject([{ payload: { kind: 'hearing_batch' } }]);
  });

  test('a failed delivery is logged and does not fail the write', async () => {
    const { owner, fields } = await createOffice();
    vi.spyOn(server.context.database.notifications, 'saveNotification').mockRejectedValueOnce(
      new Error('Timeout'),
    );
    expect((await owner.postRecord('hearings', fields)).status).toBe(201);
    expect(server.logLines.join()).toContain('Push delivery failed');
  });
});

describe.each(['mysql', 'memory'])('the notification list on %s', (databaseKind) => {
  const server = servers[databaseKind];

  async function sendMessageNotification({ uid, officeId }, clientId) {
    server.clock.advanceTime(MINUTE_MS);
    await server.context.push.send([uid], { officeId, kind: 'message', clientId });
  }

  async function listReadStates(member) {
    return (await listNotifications(member)).map(({ payload, readAt }) => [
      payload.clientId,
      readAt !== null,
    ]);
  }

  function markRead(member) {
    return member.sendRequest('POST', '/notifications/read', { readThrough: server.clock.getTime() });
  }

  test('a read mark leaves later notifications unread', async () => {
    const owner = await server.createOwner();
    await sendMessageNotification(owner, 'first');
    const readThrough = server.clock.getTime();
    await sendMessageNotification(owner, 'second');
    await owner.sendRequest('POST', '/notifications/read', { readThrough });
    expect(await listReadStates(owner)).toEqual([
      ['second', false],
      ['first', true],
    ]);
  });

  test("a member neither lists nor marks a colleague's notifications", async () => {
    const owner = await server.createOwner();
    const lawyer = await server.addMember(owner, 'lawyer');
    await sendMessageNotification(lawyer, 'first');
    await markRead(owner);
    expect(await listReadStates(owner)).toEqual([]);
    expect(await listReadStates(lawyer)).toEqual([['first', false]]);
  });

  test('an equal payload replaces the earlier notification and is unread again', async () => {
    const owner = await server.createOwner();
    await sendMessageNotification(owner, 'first');
    await markRead(owner);
    await sendMessageNotification(owner, 'first');
    expect(await listReadStates(owner)).toEqual([['first', false]]);
  });

  test('a send deletes notifications older than 60 days', async () => {
    const owner = await server.createOwner();
    await sendMessageNotification(owner, 'first');
    server.clock.advanceTime(60 * DAY_MS);
    await sendMessageNotification(owner, 'second');
    expect(await listReadStates(owner)).toEqual([['second', false]]);
  });

  test('a device keeps the time of its first registration', async () => {
    const owner = await server.createOwner();
    const getRegisteredAt = async () => (await owner.sendRequest('GET', '/notifications')).body.registeredAt;
    expect(await getRegisteredAt()).toBeNull();

    await owner.sendRequest('PUT', '/notifications/device');
    const registeredAt = await getRegisteredAt();
    server.clock.advanceTime(MINUTE_MS);
    await owner.sendRequest('PUT', '/notifications/device');

    expect(registeredAt).not.toBeNull();
    expect(await getRegisteredAt()).toBe(registeredAt);
  });
});

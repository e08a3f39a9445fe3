import { DAY_MS, fromCairoTime } from '@dosseh/domain';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { HeadlessPhone } from '../../tests/support/HeadlessPhone';
import { TestReplica } from '../../tests/support/TestReplica';
import { startTestServer } from '../../tests/support/testServer';
import { planResultEdits } from './hearingEdits';
import { listHearingsOnDate } from './selectors/hearingSelectors';

const TODAY = '2027-01-10';
const HEARING_TIME = fromCairoTime(TODAY, '09:00');

const server = await startTestServer('memory');
let owner;
let hearing;
let laterHearing;

beforeEach(async () => {
  server.clock.setTime(fromCairoTime(TODAY, '08:00'));
  owner = await server.createOwner();
  const createHearing = async (dateTime) =>
    owner.createRecord('hearings', { caseId: (await owner.createCase()).id, dateTime });
  hearing = await createHearing(HEARING_TIME);
  laterHearing = await createHearing(HEARING_TIME + 3 * DAY_MS);
});
afterAll(server.close);

describe('the preview', () => {
  let device;
  beforeEach(async () => {
    device = await TestReplica.open(owner, { clock: server.clock });
  });

  /** Resolves with undefined when the start has no preview. */
  async function restartAndListIds() {
    await device.restartApp();
    const { preview } = device.replica;
    return preview ? listHearingsOnDate(preview.overlay.cache, preview.date).map(({ id }) => id) : undefined;
  }

  it('holds the hearings of a later day on a phone that stayed closed', async () => {
    server.clock.advanceTime(3 * DAY_MS);
    expect(await restartAndListIds()).toEqual([laterHearing.id]);
  });

  it('holds a hearing that was moved to today offline', async () => {
    device.services.deviceStatus.setConnected(false);
    await device.saveRecord('hearings', { dateTime: HEARING_TIME + 1 }, laterHearing.id);
    await expect(device.runSync()).rejects.toMatchObject({ name: 'ConnectionError' });
    expect(await restartAndListIds()).toEqual([hearing.id, laterHearing.id]);
  });

  it('is not used when the app was killed right after a save', async () => {
    await device.saveRecord('hearings', { dateTime: HEARING_TIME + 1 }, laterHearing.id);
    expect(await restartAndListIds()).toBeUndefined();
  });

  it('is not used after the last day that has a file', async () => {
    server.clock.advanceTime(4 * DAY_MS);
    expect(await restartAndListIds()).toBeUndefined();
  });

  it('gives the same edits for a result as the whole copy, when the next hearing already exists', async () => {
    const nextDate = HEARING_TIME + 30 * DAY_MS;
    await owner.createRecord('hearings', { caseId: hearing.caseId, dateTime: nextDate });
    await device.runSync();
    await device.restartApp();
    const planEdits = (records) => planResultEdits(records, hearing, { nextDate }, 0);
    expect(planEdits(device.replica.preview.overlay.cache)).toEqual(planEdits(device.records));
  });

  it('does not keep a full disk from pushing the queue', async () => {
    await device.saveRecord('hearings', { result: 'queued' }, hearing.id);
    device.services.fileStore.isDiskFull = true;
    await expect(device.runSync()).rejects.toThrow('ENOSPC');
    expect((await owner.getRecord('hearings', hearing.id)).body.result).toBe('queued');
  });
});

describe('while the copy loads', () => {
  let phone;
  let stores;
  let resumeReads;

  beforeEach(async () => {
    phone = await HeadlessPhone.signIn(owner);
    resumeReads = phone.services.fileStore.suspendReads('/segments/');
    await phone.sessionState.retainSession();
    stores = phone.sessionState.session.officeStores;
    onTestFinished(() => {
      resumeReads();
      return phone.sessionState.releaseSession();
    });
  });

  it('the reminders of other days stay scheduled', async () => {
    await stores.reminderStore.getState().reconcileReminders();
    expect(phone.listReminderTimes()).toContain(laterHearing.dateTime - DAY_MS);
  });

  it('a result saved in the preview reaches the whole copy and the server', async () => {
    const edit = { resource: 'hearings', id: hearing.id, fields: { result: 'early' } };
    await stores.previewStore.getState().saveEdits([edit]);
    resumeReads();
    await stores.syncStore.getState().requestSync();
    expect(stores.recordStore.getState().records.getRecord('hearings', hearing.id).result).toBe('early');
    expect((await owner.getRecord('hearings', hearing.id)).body.result).toBe('early');
  });

  it('a damaged segment ends in an incomplete copy, not a partial one', async () => {
    phone.services.deviceStatus.setConnected(false);
    for (const [path, bytes] of phone.services.fileStore.files)
      if (path.includes('/segments/')) bytes[20] ^= 1;
    resumeReads();
    await stores.syncStore.getState().requestSync();
    expect(stores.recordStore.getState()).toMatchObject({ isLoaded: true, office: null });
  });
});

import { DAY_MS, fromCairoTime, HOUR_MS } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { HeadlessPhone } from '../../tests/support/HeadlessPhone';
import { startTestServer } from '../../tests/support/testServer';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.setTime(fromCairoTime('2027-01-14', '08:00')));

const HEARING_TIME = fromCairoTime('2027-01-20', '09:00');
const REMINDER_TIME = fromCairoTime('2027-01-19', '09:00');

/** Returns an office with one hearing, and the phone of its assigned lawyer, which has scheduled the reminder. */
async function createOffice() {
  const owner = await server.createOwner();
  const lawyer = await server.addMember(owner, 'lawyer');
  const { id: caseId, clientId } = await owner.createCase({ assignedUids: [lawyer.uid] });
  const { id: hearingId } = await owner.createRecord('hearings', { caseId, dateTime: HEARING_TIME });
  const phone = await HeadlessPhone.signIn(lawyer);
  expect(phone.listReminderTimes()).toEqual([REMINDER_TIME]);
  return { owner, lawyer, clientId, caseId, hearingId, phone };
}

describe('recipients', () => {
  test('the owner is reminded only of hearings with no assigned lawyer', async () => {
    const { owner } = await createOffice();
    await owner.createRecord('hearings', {
      caseId: (await owner.createCase()).id,
      dateTime: HEARING_TIME + DAY_MS,
    });
    expect((await HeadlessPhone.signIn(owner)).listReminderTimes()).toEqual([REMINDER_TIME + DAY_MS]);
  });

  test('an appointment reminds its owner alone', async () => {
    const owner = await server.createOwner();
    const secretary = await server.addMember(owner, 'secretary');
    await secretary.createRecord('appointments', {
      title: 'اجتماع',
      dateTime: HEARING_TIME,
      ownerUid: owner.uid,
    });
    expect((await HeadlessPhone.signIn(owner)).listReminderTimes()).toEqual([REMINDER_TIME]);
    expect((await HeadlessPhone.signIn(secretary)).listReminderTimes()).toEqual([]);
  });
});

test("a reminder gives the time, case number and court, and no person's name", async () => {
  const { lawyer, clientId, phone } = await createOffice();
  await lawyer.createRecord('appointments', {
    title: 'مقابلة أحمد',
    clientId,
    dateTime: HEARING_TIME + DAY_MS,
  });
  await phone.runBackgroundTask();
  expect(phone.listReminders().map(({ title, body }) => [title, body])).toEqual([
    ['تذكير بجلسة', 'الأربعاء ٢٠ يناير، ٩:٠٠\u00a0ص، ١٢٤٥ لسنة ٢٠٢٦ مدني كلي، محكمة جنوب القاهرة الابتدائية'],
    ['تذكير بموعد', 'الخميس ٢١ يناير، ٩:٠٠\u00a0ص'],
  ]);
});

describe('with the app closed, the background task follows a colleague who', () => {
  const dateTime = HEARING_TIME + DAY_MS;
  const laterReminderTime = REMINDER_TIME + DAY_MS;

  test.each([
    [
      'adds a hearing',
      ({ owner, caseId }) => owner.createRecord('hearings', { caseId, dateTime }),
      [REMINDER_TIME, laterReminderTime],
    ],
    [
      'moves it',
      ({ owner, hearingId }) => owner.patchRecord('hearings', hearingId, { dateTime }),
      [laterReminderTime],
    ],
    [
      'adjourns it',
      ({ owner, hearingId }) => owner.patchRecord('hearings', hearingId, { nextDate: dateTime }),
      [laterReminderTime],
    ],
    ['deletes it', ({ owner, hearingId }) => owner.deleteRecord('hearings', hearingId), []],
    ['deletes its case', ({ owner, caseId }) => owner.deleteRecord('cases', caseId), []],
    ['deletes its client', ({ owner, clientId }) => owner.deleteRecord('clients', clientId), []],
    [
      'reassigns its case',
      ({ owner, caseId }) => owner.patchRecord('cases', caseId, { assignedUids: [] }),
      [],
    ],
  ])('%s', async (_name, changeOffice, expectedTimes) => {
    const office = await createOffice();
    await changeOffice(office);
    expect(await office.phone.runBackgroundTask()).toBe(true);
    expect(office.phone.listReminderTimes()).toEqual(expectedTimes);
  });
});

test("a corrected case number replaces the reminder's text", async () => {
  const { caseId, phone } = await createOffice();
  const { recordStore, reminderStore } = await phone.openApp();
  await reminderStore.getState().reconcileReminders();
  await recordStore.getState().saveEdits([{ resource: 'cases', id: caseId, fields: { caseNumber: '777' } }]);
  await expect
    .poll(() => phone.listReminders())
    .toMatchObject([{ body: expect.stringContaining('٧٧٧ لسنة') }]);
});

test('of 300 future hearings the nearest 60 are scheduled, and the window moves on offline', async () => {
  const { owner, caseId, phone } = await createOffice();
  const listExpectedTimes = (firstIndex) => {
    const times = Array.from({ length: 60 }, (_, index) => REMINDER_TIME + (firstIndex + index) * DAY_MS);
    return [...times, times.at(-1)];
  };
  await owner.pushChanges(
    Array.from({ length: 299 }, (_, index) =>
      owner.createChange('hearings', randomUUID(), { caseId, dateTime: HEARING_TIME + (index + 1) * DAY_MS }),
    ),
  );
  await phone.runBackgroundTask();
  expect(phone.listReminderTimes()).toEqual(listExpectedTimes(0));
  expect(phone.listReminders().at(-1).title).toBe('افتح دوسيه لتحديث التذكيرات');

  phone.services.deviceStatus.setConnected(false);
  phone.services.clock.setTime(REMINDER_TIME + 40 * DAY_MS - HOUR_MS / 2);
  phone.services.notifications.fireDueNotifications(phone.services.clock.getTime());
  expect(await phone.runBackgroundTask()).toBe(false);
  expect(phone.listReminderTimes()).toEqual(listExpectedTimes(40));
});

test.each([
  ['is moved earlier on a phone whose clock is an hour slow', -HOUR_MS, REMINDER_TIME - HOUR_MS],
  ['is never postponed on a phone whose clock is an hour fast', HOUR_MS, REMINDER_TIME],
])('a reminder %s', async (_name, clockErrorMs, expectedTime) => {
  const { phone } = await createOffice();
  phone.services.clock.advanceTime(clockErrorMs);
  await phone.runBackgroundTask();
  expect(phone.listReminderTimes()).toEqual([expectedTime]);
});

describe('the end of a session', () => {
  test('no notification fires after logout', async () => {
    const { phone } = await createOffice();
    await phone.openApp();
    await phone.sessionState.logOut();
    await phone.runBackgroundTask();
    phone.services.notifications.fireDueNotifications(HEARING_TIME);
    expect(phone.listShownNotifications()).toEqual([]);
  });

  test('removal from the office cancels the reminders', async () => {
    const { owner, lawyer, phone } = await createOffice();
    await owner.sendRequest('DELETE', `/members/${lawyer.uid}`);
    await phone.runBackgroundTask();
    expect(phone.listReminderTimes()).toEqual([]);
  });

  test('an expired session keeps the reminders', async () => {
    const { phone } = await createOffice();
    server.clock.advanceTime(91 * DAY_MS);
    await phone.openApp();
    await expect.poll(() => phone.sessionState.session.endCode).toBe('session_expired');
    expect(phone.listReminderTimes()).toEqual([REMINDER_TIME]);
  });
});

describe('the background task and the view', () => {
  test('the task leaves the session of a mounted view open', async () => {
    const { phone } = await createOffice();
    const officeStores = await phone.openApp();
    await phone.runBackgroundTask();
    expect(phone.sessionState.session.officeStores).toBe(officeStores);
  });

  test('a view that mounts during the task shares its local copy', async () => {
    const { phone } = await createOffice();
    const statuses = [];
    phone.stores.sessionStore.subscribe(({ session }) => statuses.push(session.status));
    await Promise.all([phone.runBackgroundTask(), phone.openApp()]);
    expect(statuses).toEqual(['member']);
  });

  test('the task keeps the reminders when the keychain is locked', async () => {
    const { phone } = await createOffice();
    phone.services.secureStore.isLocked = true;
    expect(await phone.runBackgroundTask()).toBe(false);
    expect(phone.listReminderTimes()).toEqual([REMINDER_TIME]);
  });
});

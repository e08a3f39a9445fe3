import { DAY_MS, fromCairoTime } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { InterruptibleFileStore, InterruptionError } from '../../../tests/support/InterruptibleFileStore';
import { backUpOffice } from '../../../tests/support/officeBackup';
import { TestReplica } from '../../../tests/support/TestReplica';
import { startTestServer } from '../../../tests/support/testServer';
import { planResultEdits } from '../../stores/hearingEdits';
import { listHearingsOnDate } from '../../stores/selectors/hearingSelectors';
import { resendLostRecords } from '../sync/resendLostRecords';
import { openLocalCopy } from './localCopy';
import { StoredMap } from './storedMap';

const TODAY = '2027-01-14';
const HEARING_TIME = fromCairoTime(TODAY, '09:00');

const server = await startTestServer();
server.clock.setTime(HEARING_TIME);
afterAll(server.close);

/** Returns a device that has one confirmed note, one queued note and a hearing today. */
async function createOffice() {
  const owner = await server.createOwner();
  const { id: caseId } = await owner.createCase();
  const hearing = await owner.createRecord('hearings', { caseId, dateTime: HEARING_TIME });
  await owner.createRecord('notes', { caseId, text: 'confirmed' });
  const device = await TestReplica.open(owner, {
    fileStore: new InterruptibleFileStore(),
    clock: server.clock,
  });
  await device.saveRecord('notes', { caseId, text: 'queued' });
  return { owner, caseId, hearing, device };
}

const listTexts = (notes) => notes.map(({ text }) => text).sort();
const listNoteTexts = (device) => listTexts(device.records.listRecords('notes'));

/** Kills `operation` after 0 file steps, then 1, and so on until it completes, each time on a new office. */
async function interruptAtEveryStep({ prepare = async () => {}, operation, verify }) {
  for (let stepCount = 0; ; stepCount += 1) {
    const office = await createOffice();
    const { device } = office;
    await prepare(office);
    device.services.fileStore.remainingStepCount = stepCount;
    const [outcome] = await Promise.allSettled([operation(office)]);
    const isComplete = outcome.status === 'fulfilled';
    if (!isComplete) expect(outcome.reason).toBeInstanceOf(InterruptionError);

    device.services.fileStore.remainingStepCount = Infinity;
    await device.restartApp();
    const { confirmed, queue, preview } = device.replica;
    expect([confirmed.checkpoint.isComplete, queue.damagedSaveCount]).toEqual([true, 0]);
    expect(listNoteTexts(device)).toEqual(expect.arrayContaining(['confirmed', 'queued']));
    if (preview !== null)
      expect(listHearingsOnDate(preview.overlay.cache, TODAY)).toEqual(
        listHearingsOnDate(device.records, TODAY),
      );
    await verify(office, isComplete);
    if (isComplete) return expect(stepCount).toBeGreaterThan(2);
  }
}

async function expectNotesAfterSync({ owner, device }, expectedTexts) {
  await device.runSync();
  expect(listNoteTexts(device)).toEqual(expectedTexts);
  expect(listTexts(await owner.listRecords('notes'))).toEqual(expectedTexts);
  expect(device.replica.queue.saveCount).toBe(0);
}

describe('storage interrupted at every file operation', { timeout: 180_000 }, () => {
  it("of a save keeps all of the save's changes or none", () =>
    interruptAtEveryStep({
      operation: ({ device, hearing }) =>
        device.saveEdits(planResultEdits(device.records, hearing, { nextDate: HEARING_TIME + DAY_MS }, 0)),
      verify: ({ device }, isComplete) =>
        expect(device.records.listRecords('hearings').map(({ nextDate }) => nextDate)).toEqual(
          isComplete ? [HEARING_TIME + DAY_MS, null] : [null],
        ),
    }));

  it('of a push and a pull keeps every change, and the text of a refused one', () =>
    interruptAtEveryStep({
      prepare: async ({ owner, caseId, device }) => {
        await device.saveRecord('notes', { caseId: randomUUID(), text: 'refused' });
        await owner.createRecord('notes', { caseId, text: 'pulled' });
        await owner.createRecord('hearings', { caseId, dateTime: HEARING_TIME + 1 });
      },
      operation: ({ device }) => device.runSync(),
      verify: async (office) => {
        await expectNotesAfterSync(office, ['confirmed', 'pulled', 'queued']);
        expect(office.device.replica.queue.rejections.listItems()).toMatchObject([
          { change: { fields: { text: 'refused' } } },
        ]);
      },
    }));

  it('of a compaction keeps every record', () =>
    interruptAtEveryStep({
      prepare: async ({ owner, hearing, device }) => {
        await owner.patchRecord('hearings', hearing.id, { reminderMinutes: 5 });
        await device.runSync();
        await device.saveRecord('hearings', { result: 'unsent' }, hearing.id);
      },
      operation: ({ device }) => device.replica.confirmed.compactSegments(),
      verify: ({ device }) =>
        expect(device.records.listRecords('hearings')).toMatchObject([
          { reminderMinutes: 5, result: 'unsent' },
        ]),
    }));

  it('of an overwrite keeps the old or the new content', () => {
    const schema = z.object({ id: z.string(), text: z.string() });
    const loadMap = async ({ services }) =>
      StoredMap.load((await openLocalCopy(services, 'test')).openSubdirectory('drafts'), schema);
    const saveText = async (device, text) =>
      (await loadMap(device)).updateItem('draft', () => ({ id: 'draft', text }));
    return interruptAtEveryStep({
      prepare: ({ device }) => saveText(device, 'old'),
      operation: ({ device }) => saveText(device, 'new'),
      verify: async ({ device }, isComplete) =>
        expect(isComplete ? ['new'] : ['old', 'new']).toContain(
          (await loadMap(device)).getItem('draft')?.text,
        ),
    });
  });

  it('of the pull after a restore keeps the record that the server lost', () =>
    interruptAtEveryStep({
      prepare: async ({ owner, caseId, device }) => {
        await device.runSync();
        const restoreOffice = await backUpOffice(owner);
        await device.saveRecord('notes', { caseId, text: 'lost' });
        await device.runSync();
        await restoreOffice();
      },
      operation: ({ device }) => device.runSync(),
      verify: async (office) => {
        await office.device.runSync();
        await resendLostRecords(office.device.replica);
        await expectNotesAfterSync(office, ['confirmed', 'lost', 'queued']);
      },
    }));
});

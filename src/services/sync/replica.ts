import { parseChangedFields, type CalendarDate, type Edit } from '@dosseh/domain';
import type { AppServices } from '../appServices';
import { QueueOverlay } from '../records/queueOverlay';
import type { RecordCache } from '../records/recordCache';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import type { Checkpoint } from '../storage/segmentLog';
import { createStepRunner } from '../timeSlices';
import { ChangeClock } from './changeClock';
import { ChangeQueue } from './changeQueue';
import { ConfirmedRecords } from './confirmedRecords';
import { DayPreviews } from './dayPreviews';
import { LostRecordList } from './lostRecords';

export type ReplicaServices = Pick<AppServices, 'clock' | 'createId' | 'waitForIdle'>;

/** One day's hearings with what entering their results needs, in a cache of their own. */
export interface Preview {
  date: CalendarDate;
  checkpoint: Checkpoint;
  overlay: QueueOverlay;
}

/** One member's copy of the office on this device. */
export interface Replica {
  /** What the user sees: `confirmed` with `queue` applied on top. Partial until `loadReplica` has finished. */
  records: RecordCache;
  confirmed: ConfirmedRecords;
  queue: ChangeQueue;
  clock: ChangeClock;
  lostRecords: LostRecordList;
  dayPreviews: DayPreviews;
  /** Null when the device had no current file for today at the start. */
  preview: Preview | null;
}

/** Reads the queue and today's preview, at a cost that does not grow with the office. */
export async function openReplica(
  services: ReplicaServices,
  directory: EncryptedDirectory,
  uid: string,
): Promise<Replica> {
  const clock = new ChangeClock(services.clock);
  const queue = await ChangeQueue.load(directory, clock, services.createId);
  const lostRecords = await LostRecordList.load(directory);
  const dayPreviews = new DayPreviews(directory, services.clock);
  const runSteps = createStepRunner(services.waitForIdle);
  const confirmed = new ConfirmedRecords(directory, uid, lostRecords, runSteps, () =>
    dayPreviews.deleteManifest(),
  );
  const replica = { records: confirmed.overlay.cache, confirmed, queue, clock, lostRecords, dayPreviews };

  const storedPreview = await dayPreviews.readPreview(queue.revision);
  if (storedPreview === null) return { ...replica, preview: null };
  const { date, checkpoint, page } = storedPreview;
  const overlay = new QueueOverlay(uid);
  await runSteps(overlay.applyPageInSteps(page));
  queue.attachOverlay(overlay);
  clock.setServerTime(checkpoint.serverTime, checkpoint.clockOffsetMs);
  return { ...replica, preview: { date, checkpoint, overlay } };
}

/** Reads the whole copy, one segment at a time, unless it is loaded. Calls on one replica must not overlap. */
export async function loadReplica({ confirmed, queue, clock }: Replica, signal: AbortSignal): Promise<void> {
  if (confirmed.isLoaded) return;
  await confirmed.loadSegments(signal, () => {
    queue.attachOverlay(confirmed.overlay);
    clock.setServerTime(confirmed.checkpoint.serverTime, confirmed.checkpoint.clockOffsetMs);
  });
}

/** Brings the previews up to date for the next start. */
export async function savePreviews(replica: Replica): Promise<void> {
  const { checkpoint } = replica.confirmed;
  if (checkpoint.isComplete)
    await replica.dayPreviews.writePreviews(replica.records, checkpoint, replica.queue.revision);
  else replica.dayPreviews.deletePreviews();
}

/** Validates `edits` and queues them as one save. An edit without fields is skipped. */
export async function queueEdits({ queue }: Replica, edits: readonly Edit[]): Promise<void> {
  const validEdits = edits
    .map(({ resource, id, fields }) => ({ resource, id, fields: parseChangedFields(resource, fields) }))
    .filter(({ fields }) => Object.keys(fields).length > 0);
  if (validEdits.length > 0) await queue.appendEdits(validEdits);
}

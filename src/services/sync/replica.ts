import { parseChangedFields, type Edit } from '@dosseh/domain';
import type { AppServices } from '../appServices';
import type { RecordCache } from '../records/recordCache';
import type { EncryptedDirectory } from '../storage/encryptedDirectory';
import { ChangeClock } from './changeClock';
import { ChangeQueue } from './changeQueue';
import { ConfirmedRecords } from './confirmedRecords';

/** One member's copy of the office on this device. */
export interface Replica {
  /** What the user sees: `confirmed` with `queue` applied on top. */
  records: RecordCache;
  confirmed: ConfirmedRecords;
  queue: ChangeQueue;
  clock: ChangeClock;
}

export async function openReplica(
  services: Pick<AppServices, 'clock' | 'createId'>,
  directory: EncryptedDirectory,
  uid: string,
): Promise<Replica> {
  const confirmed = await ConfirmedRecords.load(directory, uid);
  const clock = new ChangeClock(services.clock);
  clock.setServerTime(confirmed.checkpoint.serverTime, confirmed.checkpoint.clockOffsetMs);
  const queue = await ChangeQueue.load(directory, confirmed.overlay, clock, services.createId);
  return { records: confirmed.overlay.cache, confirmed, queue, clock };
}

/** Validates `edits` and queues them as one save. An edit without fields is skipped. */
export async function queueEdits({ queue }: Replica, edits: readonly Edit[]): Promise<void> {
  const validEdits = edits
    .map(({ resource, id, fields }) => ({ resource, id, fields: parseChangedFields(resource, fields) }))
    .filter(({ fields }) => Object.keys(fields).length > 0);
  if (validEdits.length > 0) await queue.appendEdits(validEdits);
}

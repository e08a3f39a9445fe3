import { createChange, planResultEffects, type Change, type MemberAccess } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import type { OfficeTransaction } from '../records/officeTransaction';
import { writeChange } from '../records/writeService';

/**
 * Writes a hearing with the effects of its result, for REST callers. The app queues the same effects itself.
 * A problem thrown here must roll the transaction back.
 */
export async function writeHearingChange(
  transaction: OfficeTransaction,
  author: MemberAccess,
  change: Change,
): Promise<void> {
  const previous = await transaction.loader.loadRecord('hearings', change.id);
  await writeChange(transaction, author, change);
  const current = transaction.loader.getRecord('hearings', change.id);
  if (current === undefined || current.deletedAt !== null) return;

  const storedHearings = await transaction.listRecordsByField('hearings', 'caseId', current.caseId);
  const caseHearings = storedHearings.filter((hearing) => hearing.deletedAt === null);
  const timestamps = Object.values(change.fieldTimestamps);
  const timestamp = timestamps.length === 0 ? transaction.now : Math.max(...timestamps);
  for (const edit of planResultEffects({ previous, current, caseHearings, now: transaction.now })) {
    await writeChange(transaction, author, createChange(edit, randomUUID(), timestamp));
  }
}

import { getDefinition, isDerivedId, ProblemError, type Change } from '@dosseh/domain';
import type { OfficeTransaction } from '../records/officeTransaction';

/** Whether `change` enters a whole record anew under an id that its author could not choose. */
function isRecreation({ resource, id, fields }: Change): boolean {
  const hasFixedId =
    resource === 'fees' || resource === 'letterheads' || (isDerivedId(id) && fields.deletedAt === null);
  return hasFixedId && getDefinition(resource).schema.safeParse(fields).success;
}

/** Returns the `changeId`s that the purge removed from the log of the records that `changes` write. */
export async function listPurgedChangeIds(
  { tombstones }: OfficeTransaction,
  changes: readonly Change[],
): Promise<string[]> {
  return (await tombstones.loadTombstones(changes)).flatMap(({ changeIds }) => changeIds);
}

/**
 * Throws a 404 problem when `change`, whose record does not exist, would revive a purged record. A record with a
 * fixed id may be created again by a change that would have won the merge against its deletion.
 */
export async function checkNotPurged({ tombstones, now }: OfficeTransaction, change: Change): Promise<void> {
  const [tombstone] = await tombstones.loadTombstones([change]);
  if (tombstone === undefined) return;
  const isAfterDeletion = Object.keys(change.fields).every(
    (field) => (change.fieldTimestamps[field] ?? now) >= tombstone.deletionTimestamp,
  );
  if (!isAfterDeletion || !isRecreation(change)) throw new ProblemError(404, 'record_purged');
}

import type { Change, FieldTimestamps } from './changes';
import type { Fields } from './resourceDefinition';

export interface MergeResult {
  /** The fields of the change that won. */
  appliedFields: Fields;
  /** The record's timestamps after the merge. */
  fieldTimestamps: FieldTimestamps;
}

/**
 * Last write wins per field, and a tie goes to `change`, the later arrival.
 * A timestamp that is missing or later than `serverTime` becomes `serverTime`.
 */
export function mergeFields(
  storedTimestamps: FieldTimestamps,
  change: Pick<Change, 'fields' | 'fieldTimestamps'>,
  serverTime: number,
): MergeResult {
  const appliedFields: Fields = {};
  const fieldTimestamps = { ...storedTimestamps };
  for (const [field, value] of Object.entries(change.fields)) {
    const timestamp = Math.min(change.fieldTimestamps[field] ?? serverTime, serverTime);
    if (timestamp >= (storedTimestamps[field] ?? 0)) {
      appliedFields[field] = value;
      fieldTimestamps[field] = timestamp;
    }
  }
  return { appliedFields, fieldTimestamps };
}

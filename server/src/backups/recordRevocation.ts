import type { Edit, Fields, ResourceName } from '@dosseh/domain';
import type { StoredRecord } from '../records/recordRepository';

/** Each gives a client access while it is true and its record is not deleted. */
const SHARING_FIELDS = ['portalEnabled', 'sharedWithClient', 'feesShared'];

/** Returns an edit that takes away the access that `previous` gave and `next` does not. It holds no case data. */
export function findRecordRevocation(
  resource: ResourceName,
  previous: StoredRecord | undefined,
  next: StoredRecord,
): Edit | undefined {
  if (previous === undefined || previous === next) return undefined;
  const fields: Fields = {};
  for (const field of SHARING_FIELDS) {
    if (previous[field] === true && (next[field] === false || next.deletedAt !== null)) fields[field] = false;
  }
  if (resource === 'cases') {
    const assignedUids = [next.assignedUids].flat();
    if ([previous.assignedUids].flat().some((uid) => !assignedUids.includes(uid)))
      fields.assignedUids = next.assignedUids;
    if (previous.clientId !== next.clientId) fields.clientId = next.clientId;
  }
  return Object.keys(fields).length > 0 ? { resource, id: next.id, fields } : undefined;
}

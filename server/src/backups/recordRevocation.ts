import type { ResourceName } from '@dosseh/domain';
import { z } from 'zod';
import type { StoredRecord } from '../records/recordRepository';

/** The access that a change of a record took away. It is logged, so it holds only flags and ids. */
export const recordRevocationSchema = z.object({
  resource: z.enum(['clients', 'documents', 'cases']),
  id: z.string(),
  isUnshared: z.boolean(),
  isClientChanged: z.boolean(),
  /** The new assignment of a case from which a lawyer was taken. */
  assignedUids: z.array(z.string()).optional(),
});
export type RecordRevocation = z.infer<typeof recordRevocationSchema>;

/** Each gives a client access while it is true and its record is not deleted. */
const SHARING_FIELDS: Partial<Record<ResourceName, string>> = {
  clients: 'portalEnabled',
  documents: 'sharedWithClient',
  cases: 'feesShared',
};

export function findRecordRevocation(
  resource: ResourceName,
  previous: StoredRecord | undefined,
  next: StoredRecord,
): RecordRevocation | undefined {
  const field = SHARING_FIELDS[resource];
  if (field === undefined || previous === undefined) return undefined;
  const isUnshared = previous[field] === true && (next[field] === false || next.deletedAt !== null);
  const isClientChanged = resource === 'cases' && previous.clientId !== next.clientId;
  const isUnassigned = [previous.assignedUids]
    .flat()
    .some((uid) => ![next.assignedUids].flat().includes(uid));
  if (!isUnshared && !isClientChanged && !isUnassigned) return undefined;
  const assignedUids = isUnassigned ? next.assignedUids : undefined;
  return recordRevocationSchema.parse({ resource, id: next.id, isUnshared, isClientChanged, assignedUids });
}

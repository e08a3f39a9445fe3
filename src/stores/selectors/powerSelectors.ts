import type { Case, Power } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { compareText } from '../../utils/collections';

/** Newest first. */
export function listClientPowers(records: RecordCache, clientId: string): Power[] {
  return records
    .listChildren('powers', 'clientId', clientId)
    .sort(
      (first, second) =>
        second.powerYear - first.powerYear ||
        second.createdAt - first.createdAt ||
        compareText(first.id, second.id),
    );
}

/** Newest first. A link to a power of the case's former client is ignored. */
export function listCasePowers(
  records: RecordCache,
  { id, clientId }: Pick<Case, 'id' | 'clientId'>,
): Power[] {
  const linkedIds = records.listChildren('powerLinks', 'caseId', id).map(({ powerId }) => powerId);
  return listClientPowers(records, clientId).filter((power) => linkedIds.includes(power.id));
}

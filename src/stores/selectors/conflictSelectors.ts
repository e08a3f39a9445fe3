import {
  doNamesMatch,
  isOpponent,
  splitNameParts,
  toClientMatch,
  toOpponentMatch,
  type ConflictMatch,
  type ConflictQuery,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';

const getNameParts = memoizeByIdentity(({ name }: { name: string }) => splitNameParts(name));

/** Scans the local copy, so call it when the name changes and not on every save. */
export function findLocalConflicts(records: RecordCache, { name, party }: ConflictQuery): ConflictMatch[] {
  const nameParts = splitNameParts(name);
  const isMatch = (record: { name: string }): boolean => doNamesMatch(nameParts, getNameParts(record));
  if (party === 'opponent') return records.listRecords('clients').filter(isMatch).map(toClientMatch);
  return records
    .listRecords('litigants')
    .filter(isMatch)
    .flatMap((litigant) => {
      const courtCase = records.getRecord('cases', litigant.caseId);
      return courtCase && isOpponent(litigant, courtCase) ? toOpponentMatch(litigant, courtCase) : [];
    });
}

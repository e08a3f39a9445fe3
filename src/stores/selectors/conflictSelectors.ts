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
import type { Steps } from '../../utils/scan';
import { visitRecords } from './recordScans';

const getNameParts = memoizeByIdentity(({ name }: { name: string }) => splitNameParts(name));

export function* scanLocalConflicts(
  records: RecordCache,
  { name, party }: ConflictQuery,
): Steps<ConflictMatch[]> {
  const nameParts = splitNameParts(name);
  const isMatch = (record: { name: string }): boolean => doNamesMatch(nameParts, getNameParts(record));
  const matches: ConflictMatch[] = [];
  if (party === 'opponent') {
    yield* visitRecords(records, 'clients', (client) => {
      if (isMatch(client)) matches.push(toClientMatch(client));
    });
  } else {
    yield* visitRecords(records, 'litigants', (litigant) => {
      const courtCase = isMatch(litigant) && records.getRecord('cases', litigant.caseId);
      if (courtCase && isOpponent(litigant, courtCase)) matches.push(toOpponentMatch(litigant, courtCase));
    });
  }
  return matches;
}

import {
  createSearchMatcher,
  formatCaseCitation,
  isOpponent,
  toSearchKey,
  type Case,
  type CaseStatus,
  type Litigant,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { compareText, memoizeByIdentity } from '../../utils/collections';

export interface CaseFilter {
  query: string;
  status: CaseStatus | null;
  court: string | null;
  assignedUid: string | null;
}

const getCaseSearchKey = memoizeByIdentity((courtCase: Case) =>
  toSearchKey(`${formatCaseCitation(courtCase)}!${courtCase.court}`),
);
const getNameSearchKey = memoizeByIdentity(({ name }: { name: string }) => toSearchKey(name));

/** Newest first. */
export const sortCases = memoizeByIdentity((cases: readonly Case[]) =>
  [...cases].sort((first, second) => second.createdAt - first.createdAt || compareText(first.id, second.id)),
);

/** Oldest first. */
export function listLitigants(records: RecordCache, caseId: string): Litigant[] {
  return records
    .listChildren('litigants', 'caseId', caseId)
    .sort((first, second) => first.createdAt - second.createdAt || compareText(first.name, second.name));
}

export function listOpponents(records: RecordCache, courtCase: Case): Litigant[] {
  return listLitigants(records, courtCase.id).filter((litigant) => isOpponent(litigant, courtCase));
}

function getPartiesSearchKey(records: RecordCache, { id, clientId }: Case): string {
  const parties = [
    records.getRecord('clients', clientId) ?? [],
    records.listChildren('litigants', 'caseId', id),
  ].flat();
  return parties.map(getNameSearchKey).join('!');
}

export function filterCases(records: RecordCache, { query, status, court, assignedUid }: CaseFilter): Case[] {
  const isMatch = createSearchMatcher(query);
  return sortCases(records.listRecords('cases')).filter(
    (courtCase) =>
      (status === null || courtCase.status === status) &&
      (court === null || courtCase.court === court) &&
      (assignedUid === null || courtCase.assignedUids.includes(assignedUid)) &&
      (query === '' || isMatch(`${getCaseSearchKey(courtCase)}!${getPartiesSearchKey(records, courtCase)}`)),
  );
}

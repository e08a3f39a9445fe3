import { isOpponent, type Case, type Litigant } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { createSortedList } from '../../services/records/sortedRecords';
import { compareText, memoizeByIdentity } from '../../utils/collections';

/** Closed cases last, and otherwise newest first. */
export function compareCases(first: Case, second: Case): number {
  return (
    Number(first.status === 'closed') - Number(second.status === 'closed') ||
    second.createdAt - first.createdAt ||
    compareText(first.id, second.id)
  );
}

export function sortCases(cases: readonly Case[]): Case[] {
  return [...cases].sort(compareCases);
}

/** Newest first. */
export function listClientCases(records: RecordCache, clientId: string): Case[] {
  return sortCases(records.listChildren('cases', 'clientId', clientId));
}

export const listCases = createSortedList('cases', compareCases);

const getUsageByCourt = memoizeByIdentity((records: RecordCache) => {
  const usageByCourt = new Map<string, { court: string; caseCount: number; lastUsedAt: number }>();

  function countCase({ court, createdAt }: Case, sign: 1 | -1): void {
    const { caseCount = 0, lastUsedAt = 0 } = usageByCourt.get(court) ?? {};
    usageByCourt.set(court, {
      court,
      caseCount: caseCount + sign,
      lastUsedAt: Math.max(lastUsedAt, createdAt),
    });
  }

  records.observeRecords('cases', (previous, next) => {
    if (previous !== undefined) countCase(previous, -1);
    if (next !== undefined) countCase(next, 1);
  });
  return usageByCourt;
});

/** Returns the courts of the office's cases, the most recently used first. */
export function listUsedCourts(records: RecordCache): string[] {
  return [...getUsageByCourt(records).values()]
    .filter(({ caseCount }) => caseCount > 0)
    .sort((first, second) => second.lastUsedAt - first.lastUsedAt)
    .map(({ court }) => court);
}

/** Oldest first. */
export function listLitigants(records: RecordCache, caseId: string): Litigant[] {
  return records
    .listChildren('litigants', 'caseId', caseId)
    .sort((first, second) => first.createdAt - second.createdAt || compareText(first.name, second.name));
}

export function listOpponents(records: RecordCache, courtCase: Case): Litigant[] {
  return listLitigants(records, courtCase.id).filter((litigant) => isOpponent(litigant, courtCase));
}

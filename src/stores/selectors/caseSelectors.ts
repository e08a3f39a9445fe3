import { isOpponent, type Case, type Litigant } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { createSortedList } from '../../services/records/sortedRecords';
import { compareText } from '../../utils/collections';
import { createSortedScan } from './recordScans';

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

export function listClientCases(records: RecordCache, clientId: string): Case[] {
  return sortCases(records.listChildren('cases', 'clientId', clientId));
}

export const scanCases = createSortedScan('cases', compareCases);

export const listUnclosedCases = createSortedList('cases', compareCases, ({ status }) => status !== 'closed');

/** Oldest first. */
export function listLitigants(records: RecordCache, caseId: string): Litigant[] {
  return records
    .listChildren('litigants', 'caseId', caseId)
    .sort((first, second) => first.createdAt - second.createdAt || compareText(first.name, second.name));
}

export function listOpponents(records: RecordCache, courtCase: Case): Litigant[] {
  return listLitigants(records, courtCase.id).filter((litigant) => isOpponent(litigant, courtCase));
}

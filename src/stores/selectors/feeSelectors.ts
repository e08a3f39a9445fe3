import {
  calculateFeeSummary,
  sumFeeSummaries,
  type Case,
  type FeeSummary,
  type RecordOf,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { compareText } from '../../utils/collections';
import { listClientCases } from './caseSelectors';

export type FeeEntryResource = 'payments' | 'expenses';

/** Returns the payments or the expenses of a case, latest first. */
export function listFeeEntries<Name extends FeeEntryResource>(
  records: RecordCache,
  resource: Name,
  caseId: string,
): RecordOf<Name>[] {
  return records
    .listChildren(resource, 'caseId', caseId)
    .sort((first, second) => compareText(second.date, first.date) || second.createdAt - first.createdAt);
}

export function getCaseFeeSummary(records: RecordCache, caseId: string): FeeSummary {
  return calculateFeeSummary(
    records.getRecord('fees', caseId)?.agreed,
    records.listChildren('payments', 'caseId', caseId),
    records.listChildren('expenses', 'caseId', caseId),
  );
}

export function hasAmounts({
  agreed,
  paid,
  expenses,
}: Pick<FeeSummary, 'agreed' | 'paid' | 'expenses'>): boolean {
  return agreed > 0 || paid > 0 || expenses > 0;
}

/** Returns the client's cases that have an agreed amount, a payment or an expense, newest first. */
export function listCasesWithFees(records: RecordCache, clientId: string): Case[] {
  return listClientCases(records, clientId).filter(({ id }) => hasAmounts(getCaseFeeSummary(records, id)));
}

export function getClientFeeSummary(records: RecordCache, clientId: string): FeeSummary {
  return sumFeeSummaries(
    records.listChildren('cases', 'clientId', clientId).map(({ id }) => getCaseFeeSummary(records, id)),
  );
}

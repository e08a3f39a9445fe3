import type { Case } from '@dosseh/domain';
import type { RecordCache, RecordIndex } from '../../services/records/recordCache';

const LINKS_BY_PREVIOUS_CASE: RecordIndex<'stageLinks'> = {
  resource: 'stageLinks',
  getKey: (link) => link.previousCaseId,
};

export function listPreviousStages(records: RecordCache, caseId: string): Case[] {
  return records
    .listChildren('stageLinks', 'caseId', caseId)
    .flatMap((link) => records.getRecord('cases', link.previousCaseId) ?? []);
}

export function listNextStages(records: RecordCache, caseId: string): Case[] {
  return records
    .listByIndex(LINKS_BY_PREVIOUS_CASE, caseId)
    .flatMap((link) => records.getRecord('cases', link.caseId) ?? []);
}

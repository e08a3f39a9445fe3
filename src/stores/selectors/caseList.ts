import {
  createSearchMatcher,
  formatCaseCitation,
  toSearchKey,
  type Case,
  type CaseStatus,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';
import { filterInSteps, visitInSteps, type Scan, type Steps } from '../../utils/scan';
import { compareCases, listUnclosedCases, scanCases } from './caseSelectors';
import { createMatchList, type Matches } from './matchList';

export interface CaseFilter {
  query: string;
  status: CaseStatus | null;
  court: string | null;
  assignedUid: string | null;
  /** A further condition on the case's own fields. Memoize it, because a new function is a new filter. */
  isIncluded?: (courtCase: Case) => boolean;
}

export const NO_CASE_FILTER: CaseFilter = { query: '', status: null, court: null, assignedUid: null };

function observeParties(records: RecordCache, onChange: (caseId: string) => void): void {
  records.observeChanges('litigants', (previous, next) => {
    const litigant = next ?? previous;
    if (litigant !== undefined) onChange(litigant.caseId);
  });
  records.observeChanges('clients', (previous, next) => {
    if (previous === undefined || previous.name === next?.name) return;
    for (const { id } of records.listChildren('cases', 'clientId', previous.id)) onChange(id);
  });
}

/** The returned function gives the key of a case's citation, court, client and litigants. */
const getSearchKeyReader = memoizeByIdentity((records: RecordCache) => {
  const keysByCaseId = new Map<string, string>();
  observeParties(records, (caseId) => keysByCaseId.delete(caseId));
  records.observeChanges('cases', (previous) => previous && keysByCaseId.delete(previous.id));

  function buildSearchKey(courtCase: Case): string {
    const { id, court, clientId } = courtCase;
    const clientName = records.getRecord('clients', clientId)?.name;
    const litigantNames = records.listChildren('litigants', 'caseId', id).map(({ name }) => name);
    const key = toSearchKey([formatCaseCitation(courtCase), court, clientName, ...litigantNames].join('!'));
    keysByCaseId.set(id, key);
    return key;
  }

  return (courtCase: Case) => keysByCaseId.get(courtCase.id) ?? buildSearchKey(courtCase);
});

export function* buildCaseSearchKeys(records: RecordCache): Steps {
  const cases = yield* scanCases(records);
  yield* visitInSteps(cases, getSearchKeyReader(records));
}

export function createCasePredicate(
  records: RecordCache,
  { query, status, court, assignedUid, isIncluded }: CaseFilter,
): (courtCase: Case) => boolean {
  const isMatch = createSearchMatcher(query);
  const getSearchKey = query === '' ? null : getSearchKeyReader(records);
  return (courtCase) =>
    (status === null || courtCase.status === status) &&
    (court === null || courtCase.court === court) &&
    (assignedUid === null || courtCase.assignedUids.includes(assignedUid)) &&
    (isIncluded === undefined || isIncluded(courtCase)) &&
    (getSearchKey === null || isMatch(getSearchKey(courtCase)));
}

/**
 * The returned selector lists the cases that pass a filter. Its partial result is the start of that list: the
 * unclosed cases. Declare it as a module constant.
 */
export function createCaseListSelector(): (records: RecordCache, filter: CaseFilter) => Scan<Matches> {
  const scanMatches = createMatchList({
    resource: 'cases',
    compareRecords: compareCases,
    scanRecords: scanCases,
    createPredicate: createCasePredicate,
    observeDependencies: observeParties,
  });
  return function* (records, filter) {
    const steps = scanMatches(records, filter);
    const firstStep = steps.next();
    if (firstStep.done) return firstStep.value;
    const unclosedMatches = yield* filterInSteps(
      listUnclosedCases(records),
      createCasePredicate(records, filter),
    );
    yield unclosedMatches;
    return yield* steps;
  };
}

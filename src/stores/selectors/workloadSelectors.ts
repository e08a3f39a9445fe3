import type { CalendarDate, Case, Member } from '@dosseh/domain';
import { getCaseLawyerReader } from '../../services/records/caseLawyers';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';
import { areSlicesEqual } from '../../utils/slices';
import { listUnclosedCases } from './caseSelectors';
import { listHearingsInDays } from './hearingSelectors';

const UPCOMING_DAY_COUNT = 7;

export interface Workload {
  /** Cases of any status but `closed`. */
  caseCount: number;
  /** Hearings in the seven days from today on. */
  hearingCount: number;
}

function countCasesByUid(cases: readonly Case[], members: readonly Member[]): Map<string, number> {
  const listLawyerUids = getCaseLawyerReader(members);
  const countsByUid = new Map<string, number>();
  for (const courtCase of cases) {
    for (const uid of listLawyerUids(courtCase)) countsByUid.set(uid, (countsByUid.get(uid) ?? 0) + 1);
  }
  return countsByUid;
}

const getWorkloadCache = memoizeByIdentity((_records: RecordCache) => ({
  dependencies: new Array<unknown>(),
  caseCountsByUid: new Map<string, number>(),
  hearingCountsByUid: new Map<string, number>(),
}));

/** The first call after a change counts for all members. */
export function getWorkload(
  records: RecordCache,
  members: readonly Member[],
  uid: string,
  today: CalendarDate,
): Workload {
  const cache = getWorkloadCache(records);
  const dependencies = [records.revision, members, today];
  if (!areSlicesEqual(cache.dependencies, dependencies)) {
    const hearingCases = listHearingsInDays(records, today, UPCOMING_DAY_COUNT).flatMap(
      ({ caseId }) => records.getRecord('cases', caseId) ?? [],
    );
    cache.caseCountsByUid = countCasesByUid(listUnclosedCases(records), members);
    cache.hearingCountsByUid = countCasesByUid(hearingCases, members);
    cache.dependencies = dependencies;
  }
  return {
    caseCount: cache.caseCountsByUid.get(uid) ?? 0,
    hearingCount: cache.hearingCountsByUid.get(uid) ?? 0,
  };
}

import type { CalendarDate, Case, Member } from '@dosseh/domain';
import { getCaseLawyerReader } from '../../services/records/caseLawyers';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';
import { listUnclosedCases } from './caseSelectors';
import { listHearingsInDays } from './hearingSelectors';

const UPCOMING_DAY_COUNT = 7;

export interface Workload {
  /** Cases of any status but `closed`. */
  caseCount: number;
  /** Hearings in the seven days from today on. */
  hearingCount: number;
}

/** Counts again only after a member or a case has changed. */
const createCaseCounter = memoizeByIdentity((members: readonly Member[]) =>
  memoizeByIdentity((cases: readonly Case[]) => {
    const countsByUid = new Map<string, number>();
    for (const courtCase of cases) {
      for (const uid of getCaseLawyerReader(members)(courtCase))
        countsByUid.set(uid, (countsByUid.get(uid) ?? 0) + 1);
    }
    return countsByUid;
  }),
);

export function getWorkload(
  records: RecordCache,
  members: readonly Member[],
  uid: string,
  today: CalendarDate,
): Workload {
  const hearings = listHearingsInDays(records, today, UPCOMING_DAY_COUNT).filter(({ caseId }) => {
    const courtCase = records.getRecord('cases', caseId);
    return courtCase !== undefined && getCaseLawyerReader(members)(courtCase).includes(uid);
  });
  const caseCount = createCaseCounter(members)(listUnclosedCases(records)).get(uid) ?? 0;
  return { caseCount, hearingCount: hearings.length };
}

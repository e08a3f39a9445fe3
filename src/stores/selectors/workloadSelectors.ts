import {
  canBeAssignedCases,
  canManageOffice,
  type CalendarDate,
  type Case,
  type Member,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';
import { listHearingsInDays } from './hearingSelectors';

const UPCOMING_DAY_COUNT = 7;

export interface Workload {
  /** Cases of any status but `closed`. */
  caseCount: number;
  /** Hearings in the seven days from today on. */
  hearingCount: number;
}

/** Returns the case's assigned lawyers who are still in the office, or the owner when there is none. */
export function listResponsibleUids(members: readonly Member[], { assignedUids }: Case): string[] {
  const lawyers = members.filter((member) => canBeAssignedCases(member) && assignedUids.includes(member.uid));
  return (lawyers.length > 0 ? lawyers : members.filter(canManageOffice)).map(({ uid }) => uid);
}

/** Counts again only after a member or a case has changed. */
const createCaseCounter = memoizeByIdentity((members: readonly Member[]) =>
  memoizeByIdentity((cases: readonly Case[]) => {
    const countsByUid = new Map<string, number>();
    for (const courtCase of cases.filter(({ status }) => status !== 'closed')) {
      for (const uid of listResponsibleUids(members, courtCase))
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
    return courtCase !== undefined && listResponsibleUids(members, courtCase).includes(uid);
  });
  const caseCount = createCaseCounter(members)(records.listRecords('cases')).get(uid) ?? 0;
  return { caseCount, hearingCount: hearings.length };
}

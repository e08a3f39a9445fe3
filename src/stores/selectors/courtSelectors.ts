import type { Case } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';

const getUsageByCourt = memoizeByIdentity((records: RecordCache) => {
  const usageByCourt = new Map<string, { court: string; caseCount: number; lastUsedAt: number }>();

  function countCase({ court, createdAt }: Case, sign: 1 | -1): void {
    let usage = usageByCourt.get(court);
    if (usage === undefined) usageByCourt.set(court, (usage = { court, caseCount: 0, lastUsedAt: 0 }));
    usage.caseCount += sign;
    if (createdAt > usage.lastUsedAt) usage.lastUsedAt = createdAt;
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

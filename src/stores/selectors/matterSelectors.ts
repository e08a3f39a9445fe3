import {
  compareSteps,
  countOverdueDays,
  countRemainingSteps,
  createSearchMatcher,
  toSearchKey,
  type CalendarDate,
  type Matter,
  type Step,
} from '@dosseh/domain';
import type { RecordCache, RecordIndex } from '../../services/records/recordCache';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import { getClientSearchKey } from './clientSelectors';

export const MATTER_STATUSES = ['active', 'overdue', 'completed'] as const;
export type MatterStatus = (typeof MATTER_STATUSES)[number];

export interface MatterFilter {
  query: string;
  status: MatterStatus | null;
}

const OPEN_KEY = 'open';
const OPEN_STEPS_WITH_DUE_DATE: RecordIndex<'steps'> = {
  resource: 'steps',
  getKey: ({ done, dueDate }) => (done || dueDate === null ? null : OPEN_KEY),
};

const getMatterSearchKey = memoizeByIdentity(({ title, stage }: Matter) => toSearchKey(`${title}!${stage}`));

/** Newest first. */
export const sortMatters = memoizeByIdentity((matters: readonly Matter[]) =>
  [...matters].sort(
    (first, second) => second.createdAt - first.createdAt || compareText(first.title, second.title),
  ),
);

export function listSteps(records: RecordCache, matterId: string): Step[] {
  return records.listChildren('steps', 'matterId', matterId).sort(compareSteps);
}

/** Earliest due date first. */
export function listOverdueSteps(records: RecordCache, today: CalendarDate): Step[] {
  return records
    .listByIndex(OPEN_STEPS_WITH_DUE_DATE, OPEN_KEY)
    .filter((step) => countOverdueDays(step, today) > 0)
    .sort(
      (first, second) =>
        compareText(first.dueDate ?? '', second.dueDate ?? '') || compareSteps(first, second),
    );
}

/** A matter with no steps is active. */
export function getMatterStatus(steps: readonly Step[], today: CalendarDate): MatterStatus {
  if (steps.some((step) => countOverdueDays(step, today) > 0)) return 'overdue';
  return steps.length > 0 && countRemainingSteps(steps) === 0 ? 'completed' : 'active';
}

export function filterMatters(
  records: RecordCache,
  { query, status }: MatterFilter,
  today: CalendarDate,
): Matter[] {
  const isMatch = createSearchMatcher(query);

  function matchesQuery(matter: Matter): boolean {
    const client = records.getRecord('clients', matter.clientId);
    return client !== undefined && isMatch(`${getMatterSearchKey(matter)}!${getClientSearchKey(client)}`);
  }

  /** The `active` filter includes overdue matters, which are unfinished too. */
  function matchesStatus(matter: Matter): boolean {
    const matterStatus = getMatterStatus(records.listChildren('steps', 'matterId', matter.id), today);
    return status === 'active' ? matterStatus !== 'completed' : matterStatus === status;
  }

  return sortMatters(records.listRecords('matters')).filter(
    (matter) => (status === null || matchesStatus(matter)) && (query === '' || matchesQuery(matter)),
  );
}

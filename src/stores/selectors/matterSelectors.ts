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
import type { RecordCache } from '../../services/records/recordCache';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import type { Steps } from '../../utils/scan';
import { getClientSearchKey } from './clientSelectors';
import { createMatchList } from './matchList';
import { createSortedScan } from './recordScans';

export const MATTER_STATUSES = ['active', 'overdue', 'completed'] as const;
export type MatterStatus = (typeof MATTER_STATUSES)[number];

export interface MatterFilter {
  query: string;
  status: MatterStatus | null;
  today: CalendarDate;
}

const getMatterSearchKey = memoizeByIdentity(({ title, stage }: Matter) => toSearchKey(`${title}!${stage}`));

/** Newest first. */
function compareMatters(first: Matter, second: Matter): number {
  return (
    second.createdAt - first.createdAt ||
    compareText(first.title, second.title) ||
    compareText(first.id, second.id)
  );
}

export function sortMatters(matters: readonly Matter[]): Matter[] {
  return [...matters].sort(compareMatters);
}

export function listSteps(records: RecordCache, matterId: string): Step[] {
  return records.listChildren('steps', 'matterId', matterId).sort(compareSteps);
}

const scanOpenSteps = createSortedScan(
  'steps',
  (first, second) => compareText(first.dueDate ?? '', second.dueDate ?? '') || compareSteps(first, second),
  ({ done, dueDate }) => !done && dueDate !== null,
);

/** Earliest due date first. */
export function* scanOverdueSteps(records: RecordCache, today: CalendarDate): Steps<Step[]> {
  const openSteps = yield* scanOpenSteps(records);
  return openSteps.filter((step) => countOverdueDays(step, today) > 0);
}

/** A matter with no steps is active. */
export function getMatterStatus(steps: readonly Step[], today: CalendarDate): MatterStatus {
  if (steps.some((step) => countOverdueDays(step, today) > 0)) return 'overdue';
  return steps.length > 0 && countRemainingSteps(steps) === 0 ? 'completed' : 'active';
}

function createPredicate(
  records: RecordCache,
  { query, status, today }: MatterFilter,
): (matter: Matter) => boolean {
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

  return (matter) => (status === null || matchesStatus(matter)) && (query === '' || matchesQuery(matter));
}

function observeDependencies(records: RecordCache, onChange: (matterId: string) => void): void {
  records.observeChanges('steps', (previous, next) => {
    const step = next ?? previous;
    if (step !== undefined) onChange(step.matterId);
  });
  records.observeChanges('clients', (previous) => {
    if (previous === undefined) return;
    for (const { id } of records.listChildren('matters', 'clientId', previous.id)) onChange(id);
  });
}

export const scanMatchingMatters = createMatchList({
  resource: 'matters',
  compareRecords: compareMatters,
  scanRecords: createSortedScan('matters', compareMatters),
  createPredicate,
  observeDependencies,
});

import {
  fromCairoTime,
  hasResult,
  type CalendarDate,
  type Case,
  type CaseStatus,
  type Hearing,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';
import { visitInSteps, type Steps } from '../../utils/scan';

const ACTIVE_STATUSES: readonly CaseStatus[] = ['open', 'adjourned', 'reserved_for_judgment'];

export interface StalledCases {
  /** Hearings before today that have no result, in cases that are not closed. */
  unrecordedHearings: readonly Hearing[];
  /** Active cases with neither a hearing that awaits its result nor an open deadline. */
  unscheduledCases: readonly Case[];
}

/** Evaluates every unclosed case once a day, and in between only the cases whose records changed. */
class StalledCaseTracker {
  private readonly unclosedCaseIds = new Set<string>();
  private readonly staleCaseIds = new Set<string>();
  private readonly unrecordedHearingsByCaseId = new Map<string, Hearing[]>();
  private readonly unscheduledCasesById = new Map<string, Case>();
  private evaluationDate: CalendarDate | null = null;
  private snapshot: StalledCases | null = null;

  constructor(private readonly records: RecordCache) {
    const markStale = (caseId: string | undefined): void => {
      // The first evaluation covers every case, so a load marks none.
      if (this.evaluationDate === null || caseId === undefined) return;
      if (this.unclosedCaseIds.has(caseId)) this.staleCaseIds.add(caseId);
    };
    records.observeRecords('cases', (previous, next) => {
      markStale(previous?.id);
      if (previous !== undefined) this.unclosedCaseIds.delete(previous.id);
      if (next !== undefined && next.status !== 'closed') this.unclosedCaseIds.add(next.id);
      markStale(next?.id);
    });
    records.observeRecords('hearings', (previous, next) => markStale((next ?? previous)?.caseId));
    records.observeRecords('deadlines', (previous, next) => markStale((next ?? previous)?.caseId));
  }

  *scanSnapshot(today: CalendarDate): Steps<StalledCases> {
    if (today !== this.evaluationDate) {
      for (const id of this.unclosedCaseIds) this.staleCaseIds.add(id);
      this.evaluationDate = today;
    }
    const dayStart = fromCairoTime(today, '00:00');
    yield* visitInSteps(this.staleCaseIds, (caseId) => {
      this.evaluateCase(caseId, dayStart);
      this.staleCaseIds.delete(caseId);
    });
    return (this.snapshot ??= {
      unrecordedHearings: [...this.unrecordedHearingsByCaseId.values()].flat(),
      unscheduledCases: [...this.unscheduledCasesById.values()],
    });
  }

  private evaluateCase(caseId: string, dayStart: number): void {
    const { records, unrecordedHearingsByCaseId, unscheduledCasesById } = this;
    // A case is in at most one of the two maps.
    if (unrecordedHearingsByCaseId.delete(caseId) || unscheduledCasesById.delete(caseId))
      this.snapshot = null;
    const courtCase = records.getRecord('cases', caseId);
    if (courtCase === undefined || courtCase.status === 'closed') return;

    const openHearings = records
      .listChildren('hearings', 'caseId', caseId)
      .filter((hearing) => !hasResult(hearing));
    const unrecordedHearings = openHearings.filter(({ dateTime }) => dateTime < dayStart);
    if (unrecordedHearings.length > 0) {
      unrecordedHearingsByCaseId.set(caseId, unrecordedHearings);
      this.snapshot = null;
    } else if (
      openHearings.length === 0 &&
      ACTIVE_STATUSES.includes(courtCase.status) &&
      records.listChildren('deadlines', 'caseId', caseId).every(({ done }) => done)
    ) {
      unscheduledCasesById.set(caseId, courtCase);
      this.snapshot = null;
    }
  }
}

export const getStalledCaseTracker = memoizeByIdentity(
  (records: RecordCache) => new StalledCaseTracker(records),
);

/** Returns the same object until a stalled case changes. */
export function scanStalledCases(records: RecordCache, today: CalendarDate): Steps<StalledCases> {
  return getStalledCaseTracker(records).scanSnapshot(today);
}

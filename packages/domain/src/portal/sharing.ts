import type { Case } from '../cases';
import { hasResult } from '../hearings';
import { toCairoDate, type CalendarDate } from '../time';
import type { PortalCase, PortalDocument, PortalHearing } from './snapshot';

/**
 * Whether the client of `document` may read it. `clientCases` are that client's undeleted cases. A document
 * generated from fees also needs `feesShared` on its case, or on every case when it is filed under none.
 */
export function isDocumentShared(
  document: Pick<PortalDocument, 'caseId' | 'sharedWithClient' | 'containsFees'>,
  clientCases: readonly Pick<Case, 'id' | 'feesShared'>[],
): boolean {
  const { caseId, sharedWithClient, containsFees } = document;
  if (!sharedWithClient) return false;
  if (caseId === null && !containsFees) return true;
  const coveredCases = clientCases.filter(({ id }) => caseId === null || id === caseId);
  return coveredCases.length > 0 && coveredCases.every(({ feesShared }) => feesShared || !containsFees);
}

export interface UpcomingHearing {
  hearing: PortalHearing;
  courtCase: PortalCase;
}

/** Returns the hearings from `today` on that have no result, earliest first. */
export function listUpcomingHearings(cases: readonly PortalCase[], today: CalendarDate): UpcomingHearing[] {
  return cases
    .flatMap((courtCase) => courtCase.hearings.map((hearing) => ({ hearing, courtCase })))
    .filter(({ hearing }) => !hasResult(hearing) && toCairoDate(hearing.dateTime) >= today)
    .sort((first, second) => first.hearing.dateTime - second.hearing.dateTime);
}

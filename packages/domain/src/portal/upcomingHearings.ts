import { hasResult } from '../hearings';
import { toCairoDate, type CalendarDate } from '../time';
import type { PortalCase, PortalHearing } from './snapshot';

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

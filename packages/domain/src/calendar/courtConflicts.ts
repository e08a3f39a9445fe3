import { shortenCourtName } from '../cases';
import { toSearchKey } from '../text';
import type { ClockTime } from '../time';

/** A hearing before this time belongs to the court's morning session. */
const MORNING_SESSION_END_TIME = '14:00';

/** One hearing of a day, with the lawyers who attend it. */
export interface CourtAppearance {
  court: string;
  time: ClockTime;
  lawyerUids: readonly string[];
}

export interface CourtConflict {
  uid: string;
  /** Two or more short court names. */
  courts: string[];
}

export function isMorningSession(time: ClockTime): boolean {
  return time < MORNING_SESSION_END_TIME;
}

/** Returns each lawyer whom `appearances`, all on one day, require in several courts in the morning. */
export function listCourtConflicts(appearances: readonly CourtAppearance[]): CourtConflict[] {
  const courtsByUid = new Map<string, Map<string, string>>();
  for (const { court, lawyerUids } of appearances.filter(({ time }) => isMorningSession(time))) {
    const shortName = shortenCourtName(court);
    for (const uid of lawyerUids) {
      const courtsBySearchKey = courtsByUid.get(uid) ?? new Map<string, string>();
      courtsByUid.set(uid, courtsBySearchKey.set(toSearchKey(shortName), shortName));
    }
  }
  return [...courtsByUid]
    .map(([uid, courts]) => ({ uid, courts: [...courts.values()] }))
    .filter(({ courts }) => courts.length > 1);
}

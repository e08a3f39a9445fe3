import {
  hasResult,
  listCaseLawyerUids,
  toCairoDayNumber,
  toCairoTime,
  toDayNumber,
  type Appointment,
  type CalendarDate,
  type CourtAppearance,
  type Member,
} from '@dosseh/domain';
import type { RecordCache, RecordIndex } from '../../services/records/recordCache';
import { listHearingsOnDate } from './hearingSelectors';

const APPOINTMENTS_BY_DAY: RecordIndex<'appointments'> = {
  resource: 'appointments',
  getKey: (appointment) => String(toCairoDayNumber(appointment.dateTime)),
};

export function listAppointmentsOnDate(records: RecordCache, date: CalendarDate): Appointment[] {
  return records.listByIndex(APPOINTMENTS_BY_DAY, String(toDayNumber(date)));
}

/** Returns the hearings of `date` that have no result yet. */
export function listCourtAppearances(
  records: RecordCache,
  members: readonly Member[],
  date: CalendarDate,
): CourtAppearance[] {
  return listHearingsOnDate(records, date).flatMap((hearing) => {
    const courtCase = records.getRecord('cases', hearing.caseId);
    if (courtCase === undefined || hasResult(hearing)) return [];
    const lawyerUids = listCaseLawyerUids(courtCase, members);
    return { court: courtCase.court, time: toCairoTime(hearing.dateTime), lawyerUids };
  });
}

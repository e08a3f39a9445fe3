import {
  hasResult,
  listCaseLawyerUids,
  toCairoDate,
  toCairoTime,
  type Appointment,
  type CalendarDate,
  type CourtAppearance,
  type Member,
} from '@dosseh/domain';
import type { RecordCache, RecordIndex } from '../../services/records/recordCache';
import { listHearingsOnDate } from './hearingSelectors';

const APPOINTMENTS_BY_DATE: RecordIndex<'appointments'> = {
  resource: 'appointments',
  getKey: (appointment) => toCairoDate(appointment.dateTime),
};

export function listAppointmentsOnDate(records: RecordCache, date: CalendarDate): Appointment[] {
  return records.listByIndex(APPOINTMENTS_BY_DATE, date);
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

import {
  listCaseLawyerUids,
  listResponsibleUids,
  type Appointment,
  type CalendarDate,
  type Hearing,
  type Member,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { listAppointmentsOnDate } from '../../stores/selectors/calendarSelectors';
import { listHearingsOnDate } from '../../stores/selectors/hearingSelectors';
import { DEADLINE_SOURCE } from '../deadlines/deadlineCalendarSource';
import { HearingCard } from '../hearings/HearingCard';
import { TASK_SOURCE } from '../tasks/taskCalendarSource';
import { AppointmentCard } from './AppointmentCard';
import { defineCalendarSource, type CalendarItem, type CalendarSource } from './calendarSource';

const CALENDAR_SOURCES: readonly CalendarSource[] = [
  defineCalendarSource<Hearing>({
    listOnDate: listHearingsOnDate,
    getDateTime: (hearing) => hearing.dateTime,
    listUids: (hearing, members, records) =>
      listCaseLawyerUids(records.getRecord('cases', hearing.caseId) ?? { assignedUids: [] }, members),
    renderCard: (hearing) => <HearingCard hearing={hearing} />,
  }),
  defineCalendarSource<Appointment>({
    listOnDate: listAppointmentsOnDate,
    getDateTime: (appointment) => appointment.dateTime,
    listUids: (appointment, members) => listResponsibleUids([appointment.ownerUid], members),
    renderCard: (appointment) => <AppointmentCard appointment={appointment} />,
  }),
  DEADLINE_SOURCE,
  TASK_SOURCE,
];

export interface CalendarFilter {
  members: readonly Member[];
  /** Null lists every member's items. */
  uid: string | null;
}

/** Returns the items of `date` in time order. An item that belongs to no member passes every filter. */
export function listCalendarItems(
  records: RecordCache,
  date: CalendarDate,
  { members, uid }: CalendarFilter,
): CalendarItem[] {
  return CALENDAR_SOURCES.flatMap((listItems) => listItems(records, date))
    .filter((item) => {
      if (uid === null) return true;
      const uids = item.listUids(records, members);
      return uids.length === 0 || uids.includes(uid);
    })
    .sort((first, second) => (first.dateTime ?? 0) - (second.dateTime ?? 0));
}

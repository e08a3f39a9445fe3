import {
  hasResult,
  listResponsibleUids,
  type Appointment,
  type Case,
  type CaseCitation,
  type Hearing,
} from '@dosseh/domain';
import { describeEventTime, describeHearing } from '../../i18n/notificationDescriptions';
import { compareDateTimes } from '../../utils/comparators';
import { getCaseLawyerReader } from '../records/caseLawyers';
import type { RecordIndex } from '../records/recordCache';
import { createSortedList } from '../records/sortedRecords';
import { getReminderTime, type Reminder } from './reminderPlanner';
import type { ReminderContext } from './reminderSource';

const OPEN_KEY = 'open';

const OPEN_HEARINGS: RecordIndex<'hearings'> = {
  resource: 'hearings',
  getKey: (hearing) => (hasResult(hearing) ? null : OPEN_KEY),
};

const listAppointments = createSortedList('appointments', compareDateTimes);

export function createHearingReminder(
  hearing: Pick<Hearing, 'id' | 'dateTime' | 'reminderMinutes'>,
  courtCase: CaseCitation & Pick<Case, 'id' | 'court' | 'circuit'>,
  now: number,
): Reminder {
  return {
    id: hearing.id,
    fireAt: getReminderTime(hearing, now),
    getContent: (formatter) => ({
      title: formatter.t('notifications.hearingReminder'),
      body: describeHearing(formatter, courtCase, hearing.dateTime),
      target: { kind: 'case', caseId: courtCase.id },
    }),
  };
}

/** An appointment's title often holds a person's name, so the notification gives only its time. */
function createAppointmentReminder(appointment: Appointment, now: number): Reminder {
  return {
    id: appointment.id,
    fireAt: getReminderTime(appointment, now),
    getContent: (formatter) => ({
      title: formatter.t('notifications.appointmentReminder'),
      body: describeEventTime(formatter, appointment.dateTime),
      target: { kind: 'appointment', appointmentId: appointment.id },
    }),
  };
}

export function listHearingReminders({
  records,
  uid,
  members,
  remindsOfAllHearings,
  now,
}: ReminderContext): Reminder[] {
  const listLawyerUids = getCaseLawyerReader(members);
  return records.listByIndex(OPEN_HEARINGS, OPEN_KEY).flatMap((hearing) => {
    const courtCase = records.getRecord('cases', hearing.caseId);
    if (hearing.dateTime < now || courtCase === undefined) return [];
    const isReminded = remindsOfAllHearings || listLawyerUids(courtCase).includes(uid);
    return isReminded ? createHearingReminder(hearing, courtCase, now) : [];
  });
}

export function listAppointmentReminders({ records, uid, members, now }: ReminderContext): Reminder[] {
  const appointments = listAppointments(records);
  return appointments
    .slice(appointments.findLastIndex(({ dateTime }) => dateTime < now) + 1)
    .filter(({ ownerUid }) => listResponsibleUids([ownerUid], members).includes(uid))
    .map((appointment) => createAppointmentReminder(appointment, now));
}

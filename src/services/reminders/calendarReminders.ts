import {
  hasResult,
  listResponsibleUids,
  toCairoDayNumber,
  type Appointment,
  type Case,
  type CaseCitation,
  type Hearing,
} from '@dosseh/domain';
import { describeEventTime, describeHearing } from '../../i18n/notificationDescriptions';
import { memoizeByIdentity } from '../../utils/collections';
import { getCaseLawyerReader } from '../records/caseLawyers';
import { getDayHearings } from '../records/hearingsByDay';
import type { RecordCache } from '../records/recordCache';
import { getReminderTime, type Reminder } from './reminderPlanner';
import type { ReminderContext } from './reminderSource';

/** Returns the Cairo days that have, or have had, a hearing without a result. The set grows in place. */
const getOpenHearingDayNumbers = memoizeByIdentity((records: RecordCache): ReadonlySet<number> => {
  const dayNumbers = new Set<number>();
  records.observeRecords('hearings', (_previous, next) => {
    if (next !== undefined && !hasResult(next)) dayNumbers.add(toCairoDayNumber(next.dateTime));
  });
  return dayNumbers;
});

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
  const firstDayNumber = toCairoDayNumber(now);
  const reminders: Reminder[] = [];
  for (const dayNumber of getOpenHearingDayNumbers(records)) {
    if (dayNumber < firstDayNumber) continue;
    for (const hearing of getDayHearings(records, dayNumber)) {
      const courtCase = records.getRecord('cases', hearing.caseId);
      if (hearing.dateTime < now || hasResult(hearing) || courtCase === undefined) continue;
      if (remindsOfAllHearings || listLawyerUids(courtCase).includes(uid))
        reminders.push(createHearingReminder(hearing, courtCase, now));
    }
  }
  return reminders;
}

export function listAppointmentReminders({ records, uid, members, now }: ReminderContext): Reminder[] {
  return records
    .listRecords('appointments')
    .filter(
      ({ dateTime, ownerUid }) => dateTime >= now && listResponsibleUids([ownerUid], members).includes(uid),
    )
    .map((appointment) => createAppointmentReminder(appointment, now));
}

import { listAppointmentReminders, listHearingReminders } from './calendarReminders';
import { listDeadlineReminders, listTaskReminders } from './litigationReminders';
import type { Reminder } from './reminderPlanner';
import type { ReminderContext, ReminderSource } from './reminderSource';

const REMINDER_SOURCES: readonly ReminderSource[] = [
  listHearingReminders,
  listAppointmentReminders,
  listDeadlineReminders,
  listTaskReminders,
];

export function listOfficeReminders(context: ReminderContext): Reminder[] {
  return REMINDER_SOURCES.flatMap((listReminders) => listReminders(context));
}

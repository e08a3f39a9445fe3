import {
  addCalendarDays,
  fromCairoTime,
  listCaseLawyerUids,
  listHolidayDates,
  listReminderDays,
  listTaskAssigneeUids,
  resolveDeadline,
  type CalendarDate,
  type Deadline,
  type Task,
} from '@dosseh/domain';
import { joinValues } from '../../i18n/formatter';
import { describeCaseWithCourt, describeDeadline, describeTaskDate } from '../../i18n/litigationDescriptions';
import { memoizeByIdentity } from '../../utils/collections';
import type { RecordIndex } from '../records/recordCache';
import type { Reminder } from './reminderPlanner';
import type { ReminderContext } from './reminderSource';

// One hour before the courts open.
const REMINDER_TIME = '08:00';
const TASK_REMINDER_DAYS = [1, 0];
const OPEN_KEY = 'open';

const getOpenKey = ({ done }: { done: boolean }): string | null => (done ? null : OPEN_KEY);
const OPEN_DEADLINES: RecordIndex<'deadlines'> = { resource: 'deadlines', getKey: getOpenKey };
const OPEN_TASKS: RecordIndex<'tasks'> = { resource: 'tasks', getKey: getOpenKey };

function listTimesBefore(date: CalendarDate, dayCounts: readonly number[]): number[] {
  return dayCounts.map((dayCount) => fromCairoTime(addCalendarDays(date, -dayCount), REMINDER_TIME));
}

// The base date does not depend on the holidays.
const listDeadlineTimes = memoizeByIdentity((deadline: Deadline) =>
  listTimesBefore(resolveDeadline(deadline, []).baseDate, listReminderDays(deadline.ruleId)),
);
const listTaskTimes = memoizeByIdentity(({ dueDate }: Task) => listTimesBefore(dueDate, TASK_REMINDER_DAYS));

/** Reminds the case's lawyers, and the member who recorded the deadline. */
export function listDeadlineReminders({
  records,
  uid,
  members,
  remindsOfAllHearings,
}: ReminderContext): Reminder[] {
  return records.listByIndex(OPEN_DEADLINES, OPEN_KEY).flatMap((deadline) => {
    const courtCase = records.getRecord('cases', deadline.caseId);
    if (courtCase === undefined) return [];
    if (
      !remindsOfAllHearings &&
      deadline.createdBy !== uid &&
      !listCaseLawyerUids(courtCase, members).includes(uid)
    )
      return [];

    const getContent: Reminder['getContent'] = (formatter) => {
      const { dueDate } = resolveDeadline(deadline, listHolidayDates(records.listRecords('holidays')));
      const lastDay = formatter.t('deadlines.lastDay', {
        date: formatter.formatDate(dueDate, { hasWeekday: true }),
      });
      return {
        title: describeDeadline(formatter, deadline.ruleId),
        body: joinValues(lastDay, describeCaseWithCourt(formatter, courtCase)),
        target: { kind: 'case', caseId: courtCase.id },
      };
    };
    return listDeadlineTimes(deadline).map((fireAt) => ({ id: deadline.id, fireAt, getContent }));
  });
}

/** A task's title may hold a person's name, so the notification gives only its kind, date and case. */
export function listTaskReminders({ records, uid, members }: ReminderContext): Reminder[] {
  return records.listByIndex(OPEN_TASKS, OPEN_KEY).flatMap((task) => {
    const courtCase = records.getRecord('cases', task.caseId);
    if (!listTaskAssigneeUids(task, courtCase, members).includes(uid)) return [];

    const getContent: Reminder['getContent'] = (formatter) => ({
      title: formatter.t(`tasks.kinds.${task.taskKind}`),
      body: joinValues(
        describeTaskDate(formatter, task),
        courtCase && describeCaseWithCourt(formatter, courtCase),
      ),
      target: { kind: 'calendar', date: task.dueDate },
    });
    return listTaskTimes(task).map((fireAt) => ({ id: task.id, fireAt, getContent }));
  });
}

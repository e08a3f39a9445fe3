import { fromCairoTime, HOUR_MS } from '@dosseh/domain';
import { expect, test, vi } from 'vitest';
import { FakeNotificationCenter } from '../../../dev/standIns/app/FakeNotificationCenter';
import { FORMATTERS } from '../../i18n/formatter';
import { getReminderTime, planReminders } from './reminderPlanner';
import { ReminderReconciler } from './reminderReconciler';

const NOW = fromCairoTime('2027-01-14', '20:00');

function createPlan(hourOffsets, now = NOW) {
  const reminders = hourOffsets.map((offset) => ({
    id: `hearing${offset}`,
    fireAt: NOW + offset * HOUR_MS,
    getContent: () => ({ title: String(offset), body: '', target: { kind: 'app' } }),
  }));
  return planReminders(reminders, now, FORMATTERS.arabic);
}

function listTitles(center) {
  return center.listScheduledNotifications().map(({ title }) => title);
}

test.each([
  ['is its offset before the hearing', '2027-01-16', ['2027-01-15', '09:00']],
  ['is one hour before a hearing that is nearer than its offset', '2027-01-15', ['2027-01-15', '08:00']],
])('the reminder time %s', (_name, hearingDate, expectedTime) => {
  const hearing = { dateTime: fromCairoTime(hearingDate, '09:00'), reminderMinutes: 1440 };
  expect(getReminderTime(hearing, NOW)).toBe(fromCairoTime(...expectedTime));
});

test('a plan holds only future reminders, earliest first', () => {
  expect(createPlan([2, -1, 1, 0]).notifications.map(({ title }) => title)).toEqual(['1', '2']);
});

test('an unchanged plan is not scheduled again', async () => {
  const center = new FakeNotificationCenter();
  const scheduleNotification = vi.spyOn(center, 'scheduleNotification');
  const reconciler = new ReminderReconciler(center);
  await reconciler.applyPlan(createPlan([1, 2]), 0);
  await reconciler.applyPlan(createPlan([1, 2]), 0);
  expect(scheduleNotification).toHaveBeenCalledTimes(2);
});

test('a restart schedules listed notifications again, because a force stop deletes their alarms', async () => {
  const center = new FakeNotificationCenter();
  await new ReminderReconciler(center).applyPlan(createPlan([1]), 0);
  const scheduleNotification = vi.spyOn(center, 'scheduleNotification');
  await new ReminderReconciler(center).applyPlan(createPlan([1]), 0);
  expect(scheduleNotification).toHaveBeenCalledOnce();
  expect(listTitles(center)).toEqual(['1']);
});

test('a notification that the system has not delivered on time is not cancelled', async () => {
  const center = new FakeNotificationCenter();
  const reconciler = new ReminderReconciler(center);
  await reconciler.applyPlan(createPlan([1]), 0);
  await reconciler.applyPlan(createPlan([1], NOW + HOUR_MS), 0);
  expect(listTitles(center)).toEqual(['1']);
});

test('one refused notification does not stop the others', async () => {
  const center = new FakeNotificationCenter();
  vi.spyOn(center, 'scheduleNotification').mockRejectedValueOnce(new Error('Invalid trigger'));
  await expect(new ReminderReconciler(center).applyPlan(createPlan([1, 2, 3]), 0)).rejects.toThrow(
    'Invalid trigger',
  );
  expect(listTitles(center)).toEqual(['2', '3']);
});

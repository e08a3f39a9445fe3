import { addCalendarDays, deriveId, FRIDAY, getWeekday, type CalendarDate } from '@dosseh/domain';
import type { ServerContext } from '../../server/src/context';
import type { OfficeMember } from './officeFixtures';
import type { SampleCaseKey, SampleClientKey } from './sampleData';

/** What each part of the sample office is built from. */
export interface SeedContext {
  context: ServerContext;
  members: Record<'owner' | 'lawyer' | 'associate' | 'secretary', OfficeMember>;
  today: CalendarDate;
}

export function getSampleId(key: SampleClientKey | SampleCaseKey): string {
  return deriveId(key, 'sample');
}

/** Moves a Friday to Saturday, except today, so that Home always has hearings to try. */
export function getCourtDate(today: CalendarDate, dayOffset: number): CalendarDate {
  const date = addCalendarDays(today, dayOffset);
  return dayOffset !== 0 && getWeekday(date) === FRIDAY ? addCalendarDays(date, 1) : date;
}

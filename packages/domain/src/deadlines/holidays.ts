import { deriveId } from '../records/deriveId';
import { addCalendarDays, countDaysBetween, type CalendarDate } from '../time';
import type { Holiday } from './deadlineResources';

export type HolidayPeriod = Pick<Holiday, 'id' | 'name' | 'date' | 'dayCount'>;

// A date without a year recurs. The others are estimates, which a decree may move by a day or more.
const ESTIMATES = [
  { key: 'christmas', name: 'عيد الميلاد المجيد', dayCount: 1, dates: ['01-07'] },
  { key: 'january25', name: 'ثورة 25 يناير وعيد الشرطة', dayCount: 1, dates: ['01-25'] },
  { key: 'sinai', name: 'عيد تحرير سيناء', dayCount: 1, dates: ['04-25'] },
  { key: 'labor', name: 'عيد العمال', dayCount: 1, dates: ['05-01'] },
  { key: 'june30', name: 'ثورة 30 يونيو', dayCount: 1, dates: ['06-30'] },
  { key: 'july23', name: 'ثورة 23 يوليو', dayCount: 1, dates: ['07-23'] },
  { key: 'armedForces', name: 'عيد القوات المسلحة', dayCount: 1, dates: ['10-06'] },
  { key: 'fitr', name: 'عيد الفطر', dayCount: 3, dates: ['2026-03-20', '2027-03-09', '2028-02-26'] },
  { key: 'shamElNessim', name: 'شم النسيم', dayCount: 1, dates: ['2026-04-13', '2027-05-03', '2028-04-17'] },
  {
    key: 'adha',
    name: 'وقفة عرفات وعيد الأضحى',
    dayCount: 5,
    dates: ['2026-05-26', '2027-05-15', '2028-05-04'],
  },
  {
    key: 'hijriNewYear',
    name: 'رأس السنة الهجرية',
    dayCount: 1,
    dates: ['2026-06-16', '2027-06-06', '2028-05-25'],
  },
  { key: 'mawlid', name: 'المولد النبوي', dayCount: 1, dates: ['2026-08-25', '2027-08-14', '2028-08-03'] },
];

/** Returns every day of `holidays`. */
export function listHolidayDates(holidays: readonly Pick<Holiday, 'date' | 'dayCount'>[]): CalendarDate[] {
  return holidays.flatMap(({ date, dayCount }) =>
    Array.from({ length: dayCount }, (_, offset) => addCalendarDays(date, offset)),
  );
}

/** Returns the estimates for `year` that no record of `confirmed` replaces. Confirming one reuses its id. */
export function listEstimatedHolidays(year: number, confirmed: readonly HolidayPeriod[]): HolidayPeriod[] {
  return ESTIMATES.flatMap(({ key, name, dayCount, dates }) =>
    dates
      .map((date) => (date.length === 'MM-DD'.length ? `${year}-${date}` : date))
      .filter((date) => date.startsWith(`${year}-`))
      .map((date) => ({ id: deriveId(`${key}/${year}`, 'holiday'), name, date, dayCount })),
  ).filter((estimate) => !confirmed.some(({ id, date }) => id === estimate.id || date === estimate.date));
}

/** Returns the unconfirmed holiday that may fall on `date`. It warns and never extends a deadline. */
export function findEstimatedHoliday(
  date: CalendarDate,
  confirmed: readonly HolidayPeriod[],
): HolidayPeriod | undefined {
  return listEstimatedHolidays(Number(date.slice(0, 4)), confirmed).find((estimate) => {
    const offset = countDaysBetween(estimate.date, date);
    return offset >= 0 && offset < estimate.dayCount;
  });
}

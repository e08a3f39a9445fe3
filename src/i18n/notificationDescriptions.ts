import type { Case, CaseCitation } from '@dosseh/domain';
import { joinValues, type Formatter } from './formatter';
import { describeCase, describeCourt } from './recordDescriptions';

/** The date is absolute, because a notification may be read days after it was composed. */
export function describeEventTime({ formatDateTime }: Formatter, dateTime: number): string {
  return formatDateTime(dateTime, { hasWeekday: true, hasYear: false });
}

/** Gives the time, the case number and the court, and no person's name. */
export function describeHearing(
  formatter: Formatter,
  courtCase: CaseCitation & Pick<Case, 'court' | 'circuit'>,
  dateTime: number | undefined,
): string {
  return joinValues(
    dateTime !== undefined && describeEventTime(formatter, dateTime),
    describeCase(formatter, courtCase),
    describeCourt(formatter, courtCase),
  );
}

import {
  formatCaseCitation,
  getCircuitName,
  toCairoDate,
  type Case,
  type CaseCitation,
  type Hearing,
} from '@dosseh/domain';
import { joinValues, type Formatter } from './formatter';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function describeCase({ formatDigits }: Formatter, courtCase: CaseCitation): string {
  return formatDigits(formatCaseCitation(courtCase));
}

export function describeCourt(
  { t, formatDigits }: Formatter,
  { court, circuit }: Pick<Case, 'court' | 'circuit'>,
): string {
  const circuitNumber = getCircuitName({ circuit });
  return formatDigits(joinValues(court, circuitNumber && t('cases.circuit', { circuit: circuitNumber })));
}

export function describeResult(
  { t, formatDate }: Formatter,
  { result, nextDate }: Pick<Hearing, 'result' | 'nextDate'>,
): string {
  return joinValues(
    result,
    nextDate !== null &&
      t('hearings.adjournedTo', { date: formatDate(toCairoDate(nextDate), { hasYear: false }) }),
  );
}

export function describeReminder({ t }: Formatter, minutes: number): string {
  if (minutes === 0) return t('hearings.reminderAtTime');
  if (minutes % MINUTES_PER_DAY === 0)
    return t('hearings.reminderDays', { count: minutes / MINUTES_PER_DAY });
  if (minutes % MINUTES_PER_HOUR === 0)
    return t('hearings.reminderHours', { count: minutes / MINUTES_PER_HOUR });
  return t('hearings.reminderMinutes', { count: minutes });
}

import { addCalendarDays, fromPiastres, type CalendarDate, type Edit } from '@dosseh/domain';
import { EXPENSE_LABELS, PAYMENT_METHODS } from '../../src/i18n/ar/fees';
import type { RandomSource } from './RandomSource';

const PAYMENTS_PER_CASE = 3;
const PAYMENT_INTERVAL_DAYS = 60;

/** Yields the agreed fee, three payments and one expense. A few cases are overpaid. */
export function* generateCaseFees(
  random: RandomSource,
  caseId: string,
  lastHearingDate: CalendarDate,
): Generator<Edit> {
  const agreed = random.pickInteger(3, 60) * 1000;
  const getDate = (index: number): CalendarDate =>
    addCalendarDays(lastHearingDate, (index - PAYMENTS_PER_CASE) * PAYMENT_INTERVAL_DAYS);

  yield { resource: 'fees', id: caseId, fields: { caseId, agreed } };
  for (let index = 0; index < PAYMENTS_PER_CASE; index += 1) {
    const amount = (agreed * random.pickInteger(15, 40)) / 100;
    const method = random.pickItem(Object.values(PAYMENT_METHODS));
    yield {
      resource: 'payments',
      id: random.createId(),
      fields: { caseId, date: getDate(index), amount, method },
    };
  }
  const expense = {
    amount: fromPiastres(random.pickInteger(5000, 300_000)),
    label: random.pickItem(EXPENSE_LABELS),
  };
  yield { resource: 'expenses', id: random.createId(), fields: { caseId, date: getDate(0), ...expense } };
}

import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { addCalendarDays, FRIDAY, getWeekday } from '../time';
import { calculateDeadline, calculateDistanceDays } from './deadlineCalculation';
import { DEADLINE_RULE_IDS } from './deadlineRules';
import { createDeadlineTerms, resolveDeadline } from './deadlineSchedule';
import { findEstimatedHoliday, listEstimatedHolidays, listHolidayDates } from './holidays';

const holidays = listHolidayDates([
  { date: '2027-01-28', dayCount: 1 },
  { date: '2027-03-09', dayCount: 3 },
  { date: '2027-05-01', dayCount: 1 },
  { date: '2027-05-03', dayCount: 1 },
  { date: '2027-05-15', dayCount: 5 },
]);

const getBaseDate = (ruleId, input = {}) =>
  calculateDeadline({ ruleId, triggerDate: '2027-01-10', ...input }).baseDate;

describe('calculateDeadline', () => {
  it.each([
    ['civil_appeal', '01-10', 0, '02-19', '02-20'],
    ['civil_appeal', '01-11', 0, '02-20', '02-20'],
    ['civil_appeal', '02-10', 0, '03-22', '03-22'],
    ['civil_appeal', '01-30', 0, '03-11', '03-13'],
    ['civil_appeal', '01-10', 2, '02-21', '02-21'],
    ['urgent_appeal', '01-10', 0, '01-25', '01-25'],
    ['urgent_appeal', '01-13', 0, '01-28', '01-30'],
    ['civil_cassation', '03-01', 0, '04-30', '05-02'],
    ['civil_cassation', '01-12', 60, '05-12', '05-12'],
    ['strike_out_renewal', '01-31', 0, '04-01', '04-01'],
    ['claim_service', '01-31', 0, '04-30', '05-02'],
    ['claim_service', '02-28', 0, '05-28', '05-29'],
    ['penal_stay_resumption', '01-31', 0, '03-15', '03-15'],
    ['agreed_stay_resumption', '02-07', 0, '05-15', '05-20'],
    ['proceedings_lapse', '03-31', 0, '09-30', '09-30'],
    ['misdemeanor_appeal', '02-27', 0, '03-09', '03-13'],
    ['admin_implied_rejection', '01-17', 0, '05-17', '05-20'],
  ])('counts %s from %s with %i distance days to %s, due %s', (ruleId, trigger, distanceDays, base, due) => {
    expect(calculateDeadline({ ruleId, triggerDate: `2027-${trigger}`, distanceDays, holidays })).toEqual({
      baseDate: `2027-${base}`,
      dueDate: `2027-${due}`,
    });
  });

  it('gives each of the 28 rules its period', () => {
    expect(Object.fromEntries(DEADLINE_RULE_IDS.map((ruleId) => [ruleId, getBaseDate(ruleId)]))).toEqual({
      civil_appeal: '2027-02-19',
      urgent_appeal: '2027-01-25',
      civil_cassation: '2027-03-11',
      cassation_defense: '2027-01-25',
      reconsideration: '2027-02-19',
      claim_service: '2027-04-10',
      strike_out_renewal: '2027-03-11',
      penal_stay_resumption: '2027-02-25',
      agreed_stay_resumption: '2027-04-18',
      proceedings_lapse: '2027-07-10',
      proceedings_expiry: '2029-01-10',
      petition_order_grievance: '2027-01-20',
      petition_order_execution: '2027-02-09',
      payment_order_service: '2027-04-10',
      payment_order_grievance: '2027-01-20',
      payment_order_appeal: '2027-02-19',
      misdemeanor_objection: '2027-01-20',
      misdemeanor_appeal: '2027-01-20',
      felony_appeal: '2027-02-19',
      criminal_cassation: '2027-03-11',
      admin_annulment: '2027-03-11',
      admin_implied_rejection: '2027-05-10',
      admin_appeal: '2027-03-11',
      supreme_admin_appeal: '2027-03-11',
      economic_appeal: '2027-02-19',
      family_appeal: '2027-02-19',
      obedience_objection: '2027-02-09',
      labor_settlement: '2027-01-20',
    });
  });

  it('counts from the end of a stay that is shorter than the maximum', () => {
    expect(getBaseDate('agreed_stay_resumption', { stayEndDate: '2027-02-10' })).toBe('2027-02-18');
  });

  it('caps a stay at the maximum', () => {
    expect(getBaseDate('penal_stay_resumption', { stayEndDate: '2027-06-01' })).toBe('2027-02-25');
  });

  it('adds distance days to an objection and not to a criminal cassation', () => {
    expect(getBaseDate('misdemeanor_objection', { distanceDays: 4 })).toBe('2027-01-24');
    expect(getBaseDate('criminal_cassation', { distanceDays: 4 })).toBe('2027-03-11');
  });

  it('gives a family appeal from abroad 60 days and no distance days', () => {
    expect(getBaseDate('family_appeal', { distanceDays: 60 })).toBe('2027-03-11');
  });

  it.each([
    { ruleId: 'constructor' },
    { triggerDate: '2027-02-30' },
    { triggerDate: 'x' },
    { distanceDays: -1 },
  ])('refuses %o', (input) => {
    expect(() => getBaseDate('civil_appeal', input)).toThrow(Object.keys(input)[0]);
  });

  it('is never due before the base date, on a Friday or on a confirmed holiday', () => {
    const dates = fc.nat(400).map((offset) => addCalendarDays('2027-01-01', offset));
    const inputs = fc.record({
      ruleId: fc.constantFrom(...DEADLINE_RULE_IDS),
      triggerDate: dates,
      distanceDays: fc.nat(60),
      holidays: fc.array(dates, { minLength: 50, maxLength: 300 }),
    });
    const property = fc.property(inputs, (input) => {
      const { baseDate, dueDate } = calculateDeadline(input);
      expect(dueDate >= baseDate).toBe(true);
      expect(getWeekday(dueDate)).not.toBe(FRIDAY);
      expect(input.holidays).not.toContain(dueDate);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

it.each([
  [49, 0],
  [50, 1],
  [80, 1],
  [81, 2],
  [181, 4],
  [900, 4],
])('gives %i km %i distance days', (kilometers, expected) => {
  expect(calculateDistanceDays(kilometers)).toBe(expected);
});

it('replaces both dates with the override', () => {
  const terms = { ...createDeadlineTerms('civil_appeal', '2027-01-10'), overrideDate: '2027-02-12' };
  expect(resolveDeadline(terms, [])).toEqual({ baseDate: '2027-02-12', dueDate: '2027-02-12' });
});

describe('an estimated holiday', () => {
  it('covers each of its days', () => {
    expect(findEstimatedHoliday('2027-03-11', []).name).toBe('عيد الفطر');
    expect(findEstimatedHoliday('2027-03-12', [])).toBeUndefined();
  });

  it('is withdrawn once the office confirms it on another date', () => {
    const estimate = listEstimatedHolidays(2027, []).find(({ date }) => date === '2027-01-25');
    expect(findEstimatedHoliday('2027-01-25', [{ ...estimate, date: '2027-01-28' }])).toBeUndefined();
  });
});

it('documents every rule', () => {
  const page = readFileSync('docs/deadlines.md', 'utf8');
  expect(DEADLINE_RULE_IDS.filter((ruleId) => !page.includes(`\n| \`${ruleId}\``))).toEqual([]);
});

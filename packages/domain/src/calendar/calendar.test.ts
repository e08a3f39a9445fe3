import { describe, expect, test } from 'vitest';
import {
  listCaseLawyerUids,
  listCourtConflicts,
  listMonthWeeks,
  listResponsibleUids,
  listWeekDates,
} from '..';

describe('grid', () => {
  test.each(['2027-01-09', '2027-01-14', '2027-01-15'])(
    'the week of %s runs from Saturday to Friday',
    (date) => {
      const week = listWeekDates(date);
      expect([week.length, week[0], week[6]]).toEqual([7, '2027-01-09', '2027-01-15']);
    },
  );

  test('a month that starts on a Friday leaves six cells empty before it', () => {
    const weeks = listMonthWeeks('2027-01-14');
    expect(weeks).toHaveLength(6);
    expect(weeks[0]).toEqual([null, null, null, null, null, null, '2027-01-01']);
  });

  test.each([
    ['2028-02-10', 29],
    ['2027-04-30', 30],
    ['2027-10-31', 31],
  ])('the month of %s has %i distinct days', (date, dayCount) => {
    expect(new Set(listMonthWeeks(date).flat().filter(Boolean)).size).toBe(dayCount);
  });
});

describe('responsibility', () => {
  const members = [
    { uid: 'owner', role: 'owner', status: 'active' },
    { uid: 'lawyer', role: 'lawyer', status: 'active' },
    { uid: 'removed', role: 'lawyer', status: 'removed' },
    { uid: 'secretary', role: 'secretary', status: 'active' },
  ];

  test.each([
    [['lawyer', 'removed'], ['lawyer']],
    [[], ['owner']],
    [['removed'], ['owner']],
    [['secretary'], ['owner']],
  ])('a case assigned to %j is attended by %j', (assignedUids, expectedUids) => {
    expect(listCaseLawyerUids({ assignedUids }, members)).toEqual(expectedUids);
  });

  test('a secretary is responsible for her own appointment', () => {
    expect(listResponsibleUids(['secretary'], members)).toEqual(['secretary']);
  });
});

describe('court conflicts', () => {
  const helwan = { court: 'محكمة حلوان الابتدائية', time: '09:00', lawyerUids: ['mona', 'karim'] };
  const giza = { court: 'محكمة الجيزة الابتدائية', time: '12:30', lawyerUids: ['mona'] };

  test('a lawyer due in two courts on one morning has a conflict', () => {
    expect(listCourtConflicts([helwan, giza])).toEqual([
      { uid: 'mona', courts: ['حلوان الابتدائية', 'الجيزة الابتدائية'] },
    ]);
  });

  test.each([
    ['another lawyer', { ...giza, lawyerUids: ['salma'] }],
    ['an evening session', { ...giza, time: '16:00' }],
    ['another spelling of the same court', { ...giza, court: 'حلوان الإبتدائيه' }],
  ])('%s is no conflict', (_name, appearance) => {
    expect(listCourtConflicts([helwan, appearance])).toEqual([]);
  });
});

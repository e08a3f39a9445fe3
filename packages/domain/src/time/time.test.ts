import { describe, expect, it } from 'vitest';
import { addCalendarDays, addCalendarMonths, fromCairoTime, HOUR_MS, toCairoDate, toCairoTime } from '.';

describe('Cairo time', () => {
  it("equals Node's Intl for every hour from 2015 to 2037", () => {
    const intl = new Intl.DateTimeFormat('sv', {
      timeZone: 'Africa/Cairo',
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const mismatches = [];
    for (let time = Date.UTC(2015, 0, 1); time < Date.UTC(2038, 0, 1); time += HOUR_MS) {
      if (`${toCairoDate(time)} ${toCairoTime(time)}` !== intl.format(time)) mismatches.push(time);
    }
    expect(mismatches).toEqual([]);
  });

  it.each([
    ['winter time', '2027-01-14', '09:00', '2027-01-14T07:00Z'],
    ['summer time', '2027-05-02', '09:00', '2027-05-02T06:00Z'],
    ['the skipped midnight', '2027-04-30', '00:00', '2027-04-29T22:00Z'],
    ['the repeated hour', '2027-10-28', '23:30', '2027-10-28T20:30Z'],
  ])('converts %s to UTC', (_name, date, time, expected) => {
    expect(fromCairoTime(date, time)).toBe(Date.parse(expected));
  });
});

describe('calendar dates', () => {
  it('adds days across the start of summer time', () => {
    expect(addCalendarDays('2027-04-25', 7)).toBe('2027-05-02');
  });

  it('clamps added months to the end of the month', () => {
    expect(addCalendarMonths('2027-01-31', 1)).toBe('2027-02-28');
  });
});

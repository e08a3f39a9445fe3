import { describe, expect, it } from 'vitest';
import { createFormatter } from './formatter';

const arabic = createFormatter('arabic');
const western = createFormatter('western');

describe('the formatter', () => {
  it.each([
    [1, 'قضية واحدة'],
    [2, 'قضيتان'],
    [3, '٣ قضايا'],
    [11, '١١ قضية'],
    [100, '١٠٠ قضية'],
  ])('uses the Arabic plural form for %i', (count, expected) => {
    expect(arabic.t('cases.count', { count })).toBe(expected);
  });

  it("inserts a user's text unchanged", () => {
    expect(arabic.t('cases.parties', { client: '$& {{opponent}} 3M', opponent: 'س' })).toBe(
      '$& {{opponent}} 3M ضد س',
    );
  });

  it('shows a summer timestamp in Cairo time', () => {
    expect(arabic.formatDateTime(Date.parse('2027-05-02T06:00Z'), { hasWeekday: true })).toBe(
      'الأحد ٢ مايو ٢٠٢٧، ٩:٠٠\u00a0ص',
    );
  });

  it('applies the digit setting to separators too', () => {
    expect([arabic.formatNumber(12500.5), western.formatNumber(12500.5)]).toEqual(['١٢٬٥٠٠٫٥٠', '12,500.50']);
  });
});

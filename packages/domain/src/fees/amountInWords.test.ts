import { describe, expect, it } from 'vitest';
import { formatAmountInWords } from './amountInWords';

describe('formatAmountInWords', () => {
  it.each([
    [1, 'جنيه واحد'],
    [2, 'جنيهان'],
    [3, 'ثلاثة جنيهات'],
    [12, 'اثنا عشر جنيهًا'],
    [21, 'واحد وعشرون جنيهًا'],
    [2000, 'ألفا جنيه'],
    [2500, 'ألفان وخمسمائة جنيه'],
    [10_000, 'عشرة آلاف جنيه'],
    [15_250.75, 'خمسة عشر ألفًا ومائتان وخمسون جنيهًا وخمسة وسبعون قرشًا'],
    [1_200_000, 'مليون ومائتا ألف جنيه'],
    [0.05, 'خمسة قروش'],
    [0, 'صفر جنيه'],
    [1.02, 'جنيه واحد وقرشان'],
    [19.99, 'تسعة عشر جنيهًا وتسعة وتسعون قرشًا'],
    [101, 'مائة جنيه وجنيه واحد'],
    [110, 'مائة وعشرة جنيهات'],
    [200, 'مائتا جنيه'],
    [1000, 'ألف جنيه'],
    [15_000, 'خمسة عشر ألف جنيه'],
    [102_000, 'مائة ألف وألفا جنيه'],
    [2_000_000, 'مليونا جنيه'],
    [3_011_000_040, 'ثلاثة مليارات وأحد عشر مليونًا وأربعون جنيهًا'],
  ])('formats %d', (amount, expected) => {
    expect(formatAmountInWords(amount)).toBe(expected);
  });

  it('returns distinct words for each amount below 120,000', () => {
    const words = Array.from({ length: 120_000 }, (_, amount) => formatAmountInWords(amount));
    expect(new Set(words).size).toBe(words.length);
  });

  it.each([-0.01, 1e12, NaN])('throws a RangeError for %d', (amount) => {
    expect(() => formatAmountInWords(amount)).toThrow(RangeError);
  });
});

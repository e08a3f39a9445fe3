import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { amountField, amountTextSchema, fromPiastres, toPiastres } from './amounts';

describe('amountTextSchema', () => {
  it.each([
    ['2500.50', 2500.5],
    ['2,500.50', 2500.5],
    ['٢٬٥٠٠٫٥٠', 2500.5],
    ['۲٬۵۰۰٫۵۰', 2500.5],
    ['\u200f٢٥٠٠٫٥\u200e ', 2500.5],
    ['2500,50', 2500.5],
    ['2 500,5', 2500.5],
    ['١٠،٠٠٠', 10_000],
    ['1,250,000', 1_250_000],
    ['٧٥٠ ج.م', 750],
    ['.5', 0.5],
  ])('parses %s as %d', (text, expected) => {
    expect(amountTextSchema.parse(text)).toBe(expected);
  });

  it.each([
    [' ', 'required'],
    ['-100', 'negative_amount'],
    ['10.005', 'too_many_decimals'],
    ['2.500', 'too_many_decimals'],
    ['0,500', 'too_many_decimals'],
    ['1,0000', 'too_many_decimals'],
    ['٢٬٥٠', 'invalid_amount'],
    ['1,000,00', 'invalid_amount'],
    ['1.000,50', 'invalid_amount'],
    ['1e3', 'invalid_amount'],
    ['ألف', 'invalid_amount'],
    ['1000000000', 'amount_too_large'],
  ])('rejects %s with %s', (text, expectedCode) => {
    expect(amountTextSchema.safeParse(text).error?.issues[0].message).toBe(expectedCode);
  });
});

describe('amountField', () => {
  it('accepts and round-trips any piastre count up to the limit', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 99_999_999_999 }), (piastres) => {
        expect(toPiastres(amountField.parse(fromPiastres(piastres)))).toBe(piastres);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

import { describe, expect, it } from 'vitest';
import { calculateFeeSummary, calculatePaidPercent, sumFeeSummaries } from './feeSummary';

const toEntries = (...amounts) => amounts.map((amount) => ({ amount }));

describe('calculateFeeSummary', () => {
  it('settles 0.30 with payments of 0.10 and 0.20, without an overpayment', () => {
    expect(calculateFeeSummary(0.3, toEntries(0.1, 0.2), [])).toMatchObject({
      paid: 0.3,
      remaining: 0,
      overpaid: 0,
    });
  });

  it('reports an overpayment instead of a negative remaining amount', () => {
    expect(calculateFeeSummary(1000, toEntries(1200.5), [])).toMatchObject({ remaining: 0, overpaid: 200.5 });
  });

  it('reports no overpayment before an amount is agreed', () => {
    expect(calculateFeeSummary(undefined, toEntries(500), [])).toMatchObject({ paid: 500, overpaid: 0 });
  });

  it('excludes expenses from the remaining amount', () => {
    expect(calculateFeeSummary(1000, [], toEntries(750))).toMatchObject({ remaining: 1000, expenses: 750 });
  });
});

describe('sumFeeSummaries', () => {
  it("does not subtract one case's overpayment from another's remaining amount", () => {
    const summaries = [calculateFeeSummary(1000, toEntries(1500), []), calculateFeeSummary(2000, [], [])];
    expect(sumFeeSummaries(summaries)).toMatchObject({ paid: 1500, remaining: 2000, overpaid: 500 });
  });
});

describe('calculatePaidPercent', () => {
  it.each([
    [10_000, 5000, 50],
    [10_000, 0.01, 99],
    [10_000, 0, 100],
    [0, 0, 0],
  ])('maps agreed %d and remaining %d to %d', (agreed, remaining, expected) => {
    expect(calculatePaidPercent({ agreed, remaining })).toBe(expected);
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatReceiptNumber } from './receiptNumber';

function decodeReceiptNumber(receiptNumber) {
  const digits = [...receiptNumber.replaceAll('-', '')];
  return digits.reduce((value, digit) => value * 36n + BigInt(parseInt(digit, 36)), 0n);
}

describe('formatReceiptNumber', () => {
  it.each(['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'])(
    'formats %s as five groups of five characters',
    (id) => {
      expect(formatReceiptNumber(id)).toMatch(/^[0-9A-Z]{5}(-[0-9A-Z]{5}){4}$/);
    },
  );

  it('is reversible, so two payment ids cannot share a number', () => {
    fc.assert(
      fc.property(fc.uuid(), (id) => {
        expect(decodeReceiptNumber(formatReceiptNumber(id))).toBe(BigInt(`0x${id.replaceAll('-', '')}`));
      }),
      { seed: 1 },
    );
  });
});

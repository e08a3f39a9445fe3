import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSearchMatcher, toSearchKey } from './searchKey';
import { createTextMatcher } from './textMatcher';

it.each([
  ['احمد عبدالله', 'أحمد عبد الله'],
  ['عبد الله', 'عبدالله'],
  ['مصطفي', 'مصطفى'],
  ['فاطمه', 'فاطمة'],
  ['محمد', 'مُحـــمَّد'],
  ['محمد', 'ﻣﺤﻤﺪ'],
  ['١٢٤٥/٢٠٢٦', '1245 لسنة 2026'],
  ['1245', '١٢٤٥'],
  ['delta', 'DELTA'],
  ['(أ)*[\\', 'بند (ا)*[\\'],
])('finds %s in %s', (query, text) => {
  expect(createTextMatcher(query).isMatch(text)).toBe(true);
});

it('reads no character of a query as pattern syntax', () => {
  expect(createTextMatcher('.*').isMatch('أحمد')).toBe(false);
});

it('compares a pasted token of 100,000 characters in full', () => {
  const text = 'س'.repeat(100_000);
  expect(createTextMatcher(text).isMatch(text)).toBe(true);
  expect(createTextMatcher(`${text}ص`).isMatch(text)).toBe(false);
});

it('agrees with the search key on every pair of Arabic characters', () => {
  const characters = Array.from({ length: 256 }, (_, offset) => String.fromCharCode(0x0600 + offset));
  const disagreements = characters.flatMap((first) => {
    const { isMatch } = createTextMatcher(first);
    const isKeyMatch = createSearchMatcher(first);
    return characters
      .map((second) => first + second)
      .filter((text) => isMatch(text) !== isKeyMatch(toSearchKey(text)));
  });
  expect(disagreements).toEqual([]);
});

it('agrees with the search key on mixed text', () => {
  const unit = fc.constantFrom(...'اأإىيئةهوؤ1١۱aA /ـَّٔ\u200f\u00a0\nﻻ²…😀');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 3 }), fc.string({ unit, maxLength: 12 }), (query, text) => {
      expect(createTextMatcher(query).isMatch(text)).toBe(createSearchMatcher(query)(toSearchKey(text)));
    }),
    { seed: 1, numRuns: 5000 },
  );
});

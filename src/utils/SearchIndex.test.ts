import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SearchIndex } from './SearchIndex';

const createText = (minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom('ا', 'ب', '1'), minLength, maxLength });

test('findItems equals a filter over the keys', () => {
  const property = fc.property(
    fc.array(createText(0, 6), { maxLength: 100, size: 'max' }),
    fc.array(createText(1, 4), { maxLength: 3 }),
    (keys, tokens) => {
      expect(new SearchIndex(keys, (key) => key).findItems(tokens)).toEqual(
        keys.filter((key) => tokens.every((token) => key.includes(token))),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('findItems covers every item after an abandoned indexItems', () => {
  const keys = Array.from({ length: 100 }, (_, index) => `اب${index}`);
  const searchIndex = new SearchIndex(keys, (key) => key);
  expect(searchIndex.indexItems().next().done).toBe(false);

  expect(searchIndex.findItems(['اب'])).toEqual(keys);
});

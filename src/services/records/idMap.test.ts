import fc from 'fast-check';
import { expect, it } from 'vitest';
import { IdMap } from './idMap';

const idArbitrary = fc.constantFrom('a0', 'b0', 'a1', 'af');
const replacementsArbitrary = fc.array(fc.tuple(idArbitrary, fc.option(fc.nat(), { nil: undefined })));

it('IdMap has the values, order and size of a Map after any replacements', () => {
  fc.assert(
    fc.property(replacementsArbitrary, (replacements) => {
      const idMap = new IdMap();
      const expectedMap = new Map();
      for (const [id, value] of replacements) {
        expect(idMap.replaceValue(id, value)).toBe(expectedMap.get(id));
        expect(idMap.get(id)).toBe(value);
        if (value === undefined) expectedMap.delete(id);
        else expectedMap.set(id, value);
      }
      expect([idMap.size, [...idMap.values()]]).toEqual([expectedMap.size, [...expectedMap.values()]]);
    }),
    { seed: 1 },
  );
});

import { describe, expect, it } from 'vitest';
import { hasValidNationalIdStructure } from './nationalId';

describe('hasValidNationalIdStructure', () => {
  it('accepts a valid birth date and governorate', () => {
    expect(hasValidNationalIdStructure('28503140101234')).toBe(true);
  });

  it.each([
    ['century', '18503140101234'],
    ['birth date', '28502300101234'],
    ['governorate', '28503149901234'],
  ])('rejects an invalid %s', (_part, nationalId) => {
    expect(hasValidNationalIdStructure(nationalId)).toBe(false);
  });
});

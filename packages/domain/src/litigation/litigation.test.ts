import { describe, expect, it } from 'vitest';
import { assignAppealCapacities, suggestNextStage } from './appeals';
import { doNamesMatch, splitNameParts } from './conflicts';
import { formatPowerCitation } from './powers';

describe('doNamesMatch', () => {
  it.each([
    ['أحمد عبد الله منصور', 'احمد عبدالله منصور', true],
    ['مصطفى أبو بكر', 'مصطفي ابوبكر', true],
    ['فاطمة نور الدين', 'فَاطمه  نورالدين', true],
    ['أحمد عبد الله', 'أحمد عبدالله منصور حسن', true],
    ['أحمد منصور', 'أحمد عبد الله منصور', true],
    ['علي زكي', 'ورثة علي زكي', true],
    ['جاد الحق سالم', 'جادالحق سالم', true],
    ['السيد/ أحمد منصور', 'أحمد منصور', true],
    ['أوراسكوم', 'اوراسكوم', true],
    ['أحمد', 'أحمد منصور', false],
    ['عبد الله', 'عبد الله منصور', false],
    ['محمد أحمد', 'أحمد محمد', false],
    ['أحمد حسن', 'أحمد حسنين', false],
    ['أحمد عبد الله', 'أحمد عبد الرحمن', false],
    ['-', '.', false],
  ])('compares «%s» and «%s» as %s in both directions', (first, second, expected) => {
    expect(doNamesMatch(splitNameParts(first), splitNameParts(second))).toBe(expected);
    expect(doNamesMatch(splitNameParts(second), splitNameParts(first))).toBe(expected);
  });
});

describe('the next stage', () => {
  const parties = {
    clientCapacity: 'defendant',
    litigants: [{ capacity: 'plaintiff' }, { capacity: 'defendant' }, { capacity: 'other' }],
  };
  const civilAppeal = { level: 'appeal', classification: 'مدني' };

  it.each([
    ['partial', 'مدني جزئي', { level: 'primary', classification: 'مدني مستأنف', yearKind: 'calendar' }],
    ['primary', 'مدني كلي', { level: 'appeal', classification: 'مدني', yearKind: 'judicial' }],
    ['appeal', 'تجاري', { level: 'cassation', court: 'محكمة النقض' }],
    ['partial', 'جنح', { level: 'primary', classification: 'جنح مستأنف' }],
    ['appeal', 'جنايات', { level: 'appeal', classification: 'جنايات مستأنفة' }],
    ['appeal', 'جنايات مستأنفة', { level: 'cassation', classification: 'جنايات' }],
  ])('after %s «%s» is %o', (level, classification, expected) => {
    expect(suggestNextStage({ court: '', courtKind: 'ordinary', level, classification })).toMatchObject(
      expected,
    );
  });

  it.each([
    ['cassation', 'مدني'],
    ['appeal', 'أسرة'],
  ])('after %s «%s» does not exist', (level, classification) => {
    expect(suggestNextStage({ court: '', courtKind: 'ordinary', level, classification })).toBeNull();
  });

  it("makes the client's side the appellants", () => {
    expect(assignAppealCapacities(parties, civilAppeal, 'client')).toEqual({
      clientCapacity: 'plaintiff',
      litigants: [{ capacity: 'defendant' }, { capacity: 'plaintiff' }, { capacity: 'other' }],
    });
  });

  it("makes a plaintiff the respondent in the opponent's appeal", () => {
    expect(
      assignAppealCapacities({ clientCapacity: 'plaintiff', litigants: [] }, civilAppeal, 'opponent')
        .clientCapacity,
    ).toBe('defendant');
  });

  it('keeps the accused the accused in a criminal appeal', () => {
    expect(
      assignAppealCapacities(parties, { level: 'primary', classification: 'جنح مستأنف' }, 'client'),
    ).toEqual(parties);
  });
});

it.each(['المعادي', 'توثيق المعادي', 'مكتب توثيق المعادي'])(
  'cites a power of the office «%s»',
  (notaryOffice) => {
    expect(
      formatPowerCitation({ powerNumber: '4821', powerLetter: 'ب', powerYear: 2026, notaryOffice }),
    ).toBe('4821 حرف ب لسنة 2026 توثيق المعادي');
  },
);

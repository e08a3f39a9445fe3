import { describe, expect, it } from 'vitest';
import { formatCaseCitation, getCapacityTerm } from './citation';

describe('formatCaseCitation', () => {
  it.each([
    ['1245', 2026, 'calendar', 'مدني كلي', '1245 لسنة 2026 مدني كلي'],
    ['5602', 143, 'judicial', '', '5602 لسنة 143 ق'],
    ['', null, 'calendar', 'تعويضات', 'دعوى تعويضات لم تُقيَّد بعد'],
  ])('cites number "%s" of year %s', (caseNumber, caseYear, yearKind, classification, expected) => {
    expect(formatCaseCitation({ caseNumber, caseYear, yearKind, classification })).toBe(expected);
  });
});

describe('getCapacityTerm', () => {
  it.each([
    ['primary', 'مدني كلي', 'مدعى عليه'],
    ['primary', 'مدني مستأنف', 'مستأنف ضده'],
    ['cassation', 'مدني كلي', 'مطعون ضده'],
    ['partial', 'جنح', 'متهم'],
  ])('names the defendant at level %s with classification %s', (level, classification, expected) => {
    expect(getCapacityTerm('defendant', { level, classification })).toBe(expected);
  });
});

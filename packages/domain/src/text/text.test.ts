import { describe, expect, it } from 'vitest';
import { createSearchMatcher, normalizeDigitString, parseMobile, toSearchKey } from '.';

describe('parseMobile', () => {
  it.each([
    '٠١٠٠ ٠٠٠ ٠١٢٣',
    '+20 100-000-0123',
    '00201000000123',
    '+20 0100 000 0123',
    '\u202a+20 100 000 0123\u202c',
    '1000000123',
  ])('normalizes %s', (text) => {
    expect(parseMobile(text)).toBe('+201000000123');
  });

  it.each(['', '0100000012', '01300000123', '0223456789', '+966500000123'])('rejects "%s"', (text) => {
    expect(parseMobile(text)).toBeNull();
  });
});

describe('normalizeDigitString', () => {
  it.each(['٤٨٢ ٩٠١', '۴۸۲۹۰۱', '482-901'])('normalizes %s', (text) => {
    expect(normalizeDigitString(text)).toBe('482901');
  });
});

describe('createSearchMatcher', () => {
  it.each([
    ['احمد عبدالله', 'أحمد عبد الله'],
    ['مصطفي', 'مصطفى'],
    ['فاطمه', 'فاطمة'],
    ['ابوبكر', 'أبو بكر'],
    ['منصور محمد', 'مُحَمَّـد منصور'],
  ])('matches query %s to %s', (query, name) => {
    expect(createSearchMatcher(query)(toSearchKey(name))).toBe(true);
  });

  it('requires every token', () => {
    expect(createSearchMatcher('احمد سمير')(toSearchKey('أحمد عبد الله'))).toBe(false);
  });
});

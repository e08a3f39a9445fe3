import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { escapeMarkup, hasBrokenPlaceholder, insertValues, parseMarkup, toPlainText } from './markup';
import { listMissingNames } from './placeholders';

describe('parseMarkup', () => {
  it('reads each kind of line', () => {
    const blocks = parseMarkup('# أ\r\n## ب\n### ج\nد\n===\n>> هـ | و\n| ز |');
    expect(blocks.map(({ kind }) => kind)).toEqual([
      'title',
      'heading',
      'subheading',
      'paragraph',
      'pageBreak',
      'signatures',
      'table',
    ]);
  });

  it('reads a Markdown table with an empty cell', () => {
    const markup = '| أ | ب |\n|---|:--|\n| | ج |';
    expect(parseMarkup(markup)).toHaveLength(1);
    expect(toPlainText(markup)).toBe('أ\tب\n\tج');
  });

  it.each([
    '7. البند السابع',
    '![x](https://example.com/x.png)',
    '<img src="https://example.com">',
    'C:\\files',
  ])('keeps %s as text', (text) => {
    expect(parseMarkup(text)).toEqual([
      { kind: 'paragraph', spans: [{ text, isBold: false, isPlaceholder: false }] },
    ]);
  });

  it('reads escaped text back unchanged, also in a table cell', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'\\{}*|#>=-`$&أ'), minLength: 1 });
    fc.assert(
      fc.property(texts, (text) => {
        expect(toPlainText(escapeMarkup(text))).toBe(text);
        expect(toPlainText(`| ${escapeMarkup(text)} | ب |`)).toBe(`${text}\tب`);
      }),
      { seed: 1, numRuns: 1000, examples: [['```'], ['---'], ['===']] },
    );
  });
});

describe('insertValues', () => {
  it.each(['$&', '<b>', '{{x}}', '**أ**'])('fills a repeated placeholder with %s as typed', (name) => {
    const markup = insertValues('{{اسم الموكل}} و{{ اسم الموكل }}', () => name);
    expect(toPlainText(markup)).toBe(`${name} و${name}`);
  });

  it('leaves a placeholder without a value to be asked for', () => {
    expect(insertValues('{{أ}} {{ب}}', (name) => (name === 'أ' ? 'قيمة' : undefined))).toBe('قيمة {{ب}}');
  });
});

it('asks once for a name in any spelling, and never for a filled one', () => {
  const markup = '{{إسم الموكل}} {{الرقم القومي}} {{قيمه الايجار}} {{قيمة الإيجار}}';
  expect(listMissingNames(markup, { clientName: 'هدى', clientNationalId: '' })).toEqual([
    'الرقم القومي',
    'قيمة الإيجار',
  ]);
});

it.each(['{{اسم الموكل}', 'اسم الموكل}}', '{{اسم\nالموكل}}'])(
  'finds the broken placeholder in %j',
  (markup) => {
    expect(hasBrokenPlaceholder(markup)).toBe(true);
  },
);

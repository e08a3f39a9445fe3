import { BUILT_IN_TEMPLATES, DOTTED_LINE } from '@dosseh/domain';
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { beforeAll, describe, expect, it } from 'vitest';
import { renderPdf } from '../../dev/renderPdf';
import { readPdfPages } from '../../tests/support/documents';
import { createFormatter } from '../i18n/formatter';
import { createPagePdf } from './createPagePdf';
import { buildFormPage } from './formPage';

function renderBody(markup, getValue = () => undefined) {
  return buildFormPage('صيغة', markup, getValue).body.markup;
}

describe('buildFormPage', () => {
  it('prints a repeated value as text', () => {
    const escapedName = '$&#38; &#60;b&#62; {{x}}';
    expect(renderBody('{{اسم الموكل}}، {{اسم الموكل}}', () => '$& <b> {{x}}')).toBe(
      `<p>${escapedName}، ${escapedName}</p>`,
    );
  });

  it('prints a missing value as a dotted line', () => {
    expect(renderBody('المهنة: {{مهنة الموكل}}')).toBe(`<p>المهنة: ${DOTTED_LINE}</p>`);
  });

  it('prints no raw markup in any of the 20 built-in forms', () => {
    const cleanForms = BUILT_IN_TEMPLATES.filter(({ body }) => !/[{}*|#]/.test(renderBody(body)));
    expect(new Set(cleanForms.map(({ id }) => id)).size).toBe(20);
  });
});

describe.each([
  { isLandscape: false, size: /Page size:\s+59\d\S* x 84\d\S* pts \(A4\)/ },
  { isLandscape: true, size: /Page size:\s+84\d\S* x 59\d\S* pts \(A4\)/ },
])('a long page with isLandscape $isLandscape', ({ isLandscape, size }) => {
  let pdf;
  beforeAll(async () => {
    const context = {
      formatter: createFormatter('arabic'),
      letterhead: { officeName: 'مكتب العدل', details: '' },
      printFonts: { readFont: (name) => readFile(`assets/fonts/${name}.ttf`, 'base64') },
      renderPdf: ({ html }) => renderPdf(html),
    };
    pdf = await createPagePdf(context, {
      ...buildFormPage('مذكرة', 'سطر\n'.repeat(70), () => undefined),
      isLandscape,
    });
  });

  it('has a page number in each footer', () => {
    const { formatDigits } = createFormatter('arabic');
    const footers = readPdfPages(pdf.bytes).map((page) => page.split('\n').at(-1).replaceAll(' ', ''));
    expect(pdf.pageCount).toBeGreaterThan(2);
    expect(footers).toEqual(
      Array.from({ length: pdf.pageCount }, (_, index) => formatDigits(`صفحة${index + 1}من${pdf.pageCount}`)),
    );
  });

  it('starts with the letterhead', () => {
    expect(readPdfPages(pdf.bytes)[0]).toMatch(/^مكتب العدل/);
  });

  it('is set in Amiri on A4', () => {
    expect(execFileSync('pdffonts', ['-'], { input: pdf.bytes }).toString()).toContain('Amiri-Regular');
    expect(execFileSync('pdfinfo', ['-'], { input: pdf.bytes }).toString()).toMatch(size);
  });
});

import { PDFDocument } from '@cantoo/pdf-lib';
import { BUILT_IN_TEMPLATES, MAX_ASSISTANT_PAGE_COUNT, MIME_TYPES, toPlainText } from '@dosseh/domain';
import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { renderPdf } from '../../../dev/renderPdf';
import { readDocumentContent, renderPageImages } from './documentContent';
import { isLegibleText } from './textQuality';

const PROSE = 'أقام المدعي الأول هذه الدعوى في شهر مايو على سند من القول بأنه سدد الأجرة كاملة';
const FONT = readFileSync('assets/fonts/Amiri-Regular.ttf', 'base64');
const PROSE_HTML = `<style>@font-face { font-family: A; src: url(data:font/ttf;base64,${FONT}) }</style>
  <p dir="rtl" style="font-family: A">${PROSE}</p>`;

function createWordFile(bodyXml) {
  const parts = {
    '[Content_Types].xml': `<Types><Override PartName="/word/document.xml" ContentType="${MIME_TYPES.docx}.main+xml"/></Types>`,
    'word/document.xml': `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${bodyXml}</w:body></w:document>`,
  };
  const entries = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
  return { mime: MIME_TYPES.docx, bytes: Buffer.from(zipSync(Object.fromEntries(entries))) };
}

function createParagraph(text) {
  return `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;
}

async function createBlankPdf(pageCount) {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++) pdf.addPage([100 + index, 200]);
  return { mime: MIME_TYPES.pdf, bytes: Buffer.from(await pdf.save()) };
}

function expectProblem(promise, code) {
  return expect(promise).rejects.toMatchObject({ problem: { code } });
}

describe('readDocumentContent', () => {
  it('reads an Arabic PDF in logical order', async () => {
    const bytes = await renderPdf(PROSE_HTML);
    expect(await readDocumentContent({ mime: MIME_TYPES.pdf, bytes })).toEqual({ kind: 'text', text: PROSE });
  });

  it('offers the pages of a PDF in which one page is a photograph', async () => {
    const image = readFileSync('assets/images/icon.png', 'base64');
    const bytes = await renderPdf(
      `${PROSE_HTML}<p style="break-before: page"><img width="400" src="data:image/png;base64,${image}">2</p>`,
    );
    expect(await readDocumentContent({ mime: MIME_TYPES.pdf, bytes })).toEqual({
      kind: 'pages',
      pageCount: 2,
    });
  });

  it('reads every character of a long Word file', async () => {
    const paragraphs = Array.from({ length: 400 }, (_, index) => `${index} ${PROSE}`);
    const file = createWordFile(paragraphs.map(createParagraph).join(''));
    expect(await readDocumentContent(file)).toEqual({ kind: 'text', text: paragraphs.join('\n') });
  });

  it('keeps the words around a line break in a Word file apart', async () => {
    const file = createWordFile('<w:p><w:r><w:t>هدى</w:t><w:br/><w:t>سمير</w:t></w:r></w:p>');
    expect((await readDocumentContent(file)).text).toBe('هدى\nسمير');
  });

  it.each([
    ['a damaged PDF', () => ({ mime: MIME_TYPES.pdf, bytes: Buffer.alloc(1_000_000, '%PDF-1.7') })],
    ['a damaged Word file', () => ({ mime: MIME_TYPES.docx, bytes: Buffer.from('PK') })],
    ['a Word file without text', () => createWordFile(createParagraph(''))],
    ['a workbook', () => ({ mime: MIME_TYPES.xlsx, bytes: Buffer.from('PK') })],
  ])('says that %s cannot be read', (_description, createFile) =>
    expectProblem(readDocumentContent(createFile()), 'document_unreadable'),
  );

  it('refuses text past the input limit', () =>
    expectProblem(
      readDocumentContent(createWordFile(createParagraph(PROSE).repeat(600))),
      'assistant_input_too_long',
    ));

  it('refuses a Word file with more than 2,000 parts', () => {
    const parts = Array.from({ length: 2001 }, (_, index) => [`${index}.xml`, new Uint8Array()]);
    const bytes = Buffer.from(zipSync(Object.fromEntries(parts)));
    return expectProblem(readDocumentContent({ mime: MIME_TYPES.docx, bytes }), 'assistant_input_too_long');
  });

  it('refuses a Word file that inflates past the size limit', () =>
    expectProblem(
      readDocumentContent(createWordFile(' '.repeat(6 * 1024 * 1024))),
      'assistant_input_too_long',
    ));
});

it('renders each page of a PDF to an image of its own', async () => {
  expect(new Set(await renderPageImages(await createBlankPdf(2))).size).toBe(2);
});

it.each([readDocumentContent, renderPageImages])(
  'refuses a scan past the page limit in $name',
  async (readFile) => {
    await expectProblem(
      readFile(await createBlankPdf(MAX_ASSISTANT_PAGE_COUNT + 1)),
      'assistant_too_many_pages',
    );
  },
);

describe('isLegibleText', () => {
  it('accepts the text of every built-in form', () => {
    expect(
      BUILT_IN_TEMPLATES.filter(({ body }) => !isLegibleText(toPlainText(body))).map(({ id }) => id),
    ).toEqual([]);
  });

  it.each([
    ['reversed words', [...PROSE].reverse().join('')],
    ['swapped ligatures', PROSE.replaceAll('لأ', 'أل')],
    ['separated letters', `${PROSE} ${[...'المحكمة'].join(' ')}`],
    ['NUL characters', PROSE.replace('د', '\0')],
    ['private-use glyphs', PROSE.replace('د', '\uf0a1')],
    ['a wrong code page', 'ÃÞÇã ÇáãÏÚí åÐå ÇáÏÚæì Ýí ÔåÑ ãÇíæ'],
    ['page numbers alone', '1\n2\n3'],
  ])('rejects %s', (_description, text) => {
    expect(isLegibleText(text)).toBe(false);
  });
});

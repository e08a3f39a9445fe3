import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT, toArabicDigits } from '@dosseh/domain';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { afterAll, describe, expect, it } from 'vitest';
import { ZipFile } from 'yazl';
import { createCsv, createWorkbook, previewFile } from '../../../tests/support/imports';
import { startTestServer } from '../../../tests/support/testServer';
import { MAX_UNPACKED_BYTES, packWorkbook, unpackWorkbook } from '../spreadsheets/workbookArchive';

const server = await startTestServer('memory');
const owner = await server.createOwner();
afterAll(server.close);

const ROW = {
  الموكل: 'أحمد عبد الله',
  الموبايل: '01000000123',
  'الرقم القومي': '28503120101234',
  المحكمة: 'محكمة جنوب القاهرة الابتدائية',
  'رقم القضية': '1234',
  السنة: '2026',
  الجلسة: '2027-05-02',
};
const HEADERS = Object.keys(ROW);
const VALUES = Object.values(ROW);

async function readRecords(content, fields?) {
  const { clients, cases, hearings, errors } = (await previewFile(owner, await content, fields)).body;
  return { clients, cases, hearings, errors };
}

async function editSheetXml(workbook, editXml) {
  const parts = await unpackWorkbook(await workbook);
  return packWorkbook(parts.set('xl/worksheets/sheet1.xml', editXml(parts.get('xl/worksheets/sheet1.xml'))));
}

const cleanResult = await readRecords(createCsv(ROW));

it('reads a client, a case and a hearing at 09:00 in Cairo, and stores nothing', async () => {
  expect(cleanResult).toMatchObject({
    clients: [{ name: 'أحمد عبد الله', mobile: '+201000000123', nationalId: '28503120101234' }],
    cases: [{ clientId: cleanResult.clients[0].id, level: 'primary', caseNumber: '1234', caseYear: 2026 }],
    hearings: [{ caseId: cleanResult.cases[0].id, dateTime: Date.parse('2027-05-02T06:00Z') }],
    errors: [],
  });
  expect(await owner.listRecords('clients')).toEqual([]);
});

it('reads the sample workbook without errors', async () => {
  const { bytes } = await owner.sendRequest('GET', '/imports/sample');
  expect((await previewFile(owner, bytes)).body).toMatchObject({
    errors: [],
    newCounts: { clients: 2, cases: 2, litigants: 2, hearings: 2 },
  });
});

describe('the clean result also comes from', () => {
  it.each([
    ['a title above the header', `كشف القضايا, يناير\n\n${createCsv(ROW)}`],
    ['empty rows', `${HEADERS}\n\n,,,\n   \n${VALUES}\n\n`],
    ['semicolons, a byte order mark and CRLF', `\ufeff${HEADERS.join(';')}\r\n${VALUES.join(';')}\r\n`],
    ['tabs and an empty first column', `\t${HEADERS.join('\t')}\n\t${VALUES.join('\t')}`],
    ['Arabic digits', toArabicDigits(createCsv(ROW))],
    ['the headers «رقم» and «لسنة»', createCsv(ROW).replace('رقم القضية,السنة', 'رقم,لسنة')],
    ['decomposed letters', createCsv(ROW).normalize('NFD')],
    ['English headers', `Client Name,Phone,national_id,COURT,Case No.,caseYear,Next hearing\n${VALUES}`],
    ['a rule and a footnote', `${HEADERS}\n${VALUES}\n*****\nآخر تحديث: يناير`],
    ['a repeated header and a total', `${HEADERS}\n${VALUES}\n${HEADERS}\nالإجمالي,,,,1`],
  ])('a CSV file with %s', async (_description, content) => {
    expect(await readRecords(content)).toEqual(cleanResult);
  });

  it.each([
    { الموبايل: '1000000123' },
    { الموبايل: '\u202a+20 100-000-0123\u202c' },
    { الموبايل: '="01000000123"' },
    { 'الرقم القومي': '2.8503120101234E+13' },
    { المحكمة: 'جنوب القاهره الإبتدائيه' },
    { 'رقم القضية': '1,234', السنة: '2026.0' },
    { 'رقم القضية': '1234 لسنة 2026', السنة: '' },
    { 'رقم القضية': '1234/2026', السنة: '' },
    { 'رقم القضية': '2026/1234', السنة: '' },
    { الجلسة: '2/5/2027' },
    { الجلسة: '02.05.2027' },
    { الجلسة: '2027/5/2م' },
    { الجلسة: 'الأحد 2 مايو 2027' },
    { الجلسة: 'May 2, 2027' },
    { الجلسة: '2/5/2027 9:00 ص' },
    { الجلسة: '2027-05-02 00:00:00' },
    { الجلسة: '2027-05-02T06:00:00Z' },
    { الجلسة: '46509' },
  ])('the cells %o', async (cells) => {
    expect(await readRecords(createCsv({ ...ROW, ...cells }))).toEqual(cleanResult);
  });

  it('a workbook with number and date cells behind a cover sheet', async () => {
    const cells = [ROW.الموكل, 1000000123, 28503120101234, ROW.المحكمة, 1234, 2026, new Date('2027-05-02')];
    const workbook = createWorkbook({ غلاف: [['مكتب الميزان']], قضايا: [['كشف'], [], HEADERS, cells] });
    expect(await readRecords(workbook)).toEqual(cleanResult);
  });

  it('a workbook with one sheet each for hearings, cases and clients', async () => {
    const pickColumns = (...indexes) => [HEADERS, VALUES].map((row) => indexes.map((index) => row[index]));
    const sheets = { جلسات: pickColumns(4, 6), قضايا: pickColumns(0, 3, 4, 5), موكلون: pickColumns(0, 1, 2) };
    expect(await readRecords(createWorkbook(sheets))).toEqual(cleanResult);
  });

  it('a file without a header, once its columns are mapped', async () => {
    const fields = ['clientName', 'mobile', 'nationalId', 'court', 'caseNumber', 'caseYear', 'hearingDate'];
    const mappings = JSON.stringify([{ isIncluded: true, hasHeaderRow: false, fields }]);
    expect(await readRecords(VALUES.join(), { mappings })).toEqual(cleanResult);
  });
});

describe('an error names the row, the column and the cause', () => {
  it.each([
    ['الرقم القومي', '2.9E+13', 'rounded_number'],
    ['الرقم القومي', '28503100000000', 'rounded_number'],
    ['الرقم القومي', '2850312010123', 'invalid_national_id'],
    ['الموبايل', '0223456789', 'invalid_mobile'],
    ['الموكل', '???? ???', 'lost_characters'],
    ['الموكل', '//', 'ditto_mark'],
    ['الموكل', '', 'required'],
    ['الموكل', 'م'.repeat(201), 'too_long'],
    ['الدائرة', 'ﷺ'.repeat(20), 'too_long'],
    ['المحكمة', '', 'required'],
    ['رقم القضية', 'Dec-26', 'converted_to_date'],
    ['رقم القضية', '1234/2025', 'conflicting_year'],
    ['السنة', '26', 'ambiguous_year'],
    ['الجلسة', '31/2/2027', 'invalid_date'],
    ['الجلسة', '11/02/27', 'ambiguous_date'],
    ['الجلسة', '5/24/2027', 'month_first_date'],
    ['الساعة', '1:30', 'invalid_time'],
    ['الحالة', 'عند الخبير', 'unknown_value'],
  ])('%s holding "%s" is %s', async (column, value, code) => {
    const { errors } = await readRecords(`كشف\n\n${createCsv({ ...ROW, [column]: value })}`);
    expect(errors).toMatchObject([{ rowNumber: 4, column, code }]);
  });

  it('for a date that reads both ways, in a column that has a month-first date', async () => {
    const { errors } = await readRecords(
      createCsv({ ...ROW, الجلسة: '5/2/2027' }, { ...ROW, الجلسة: '5/24/2027' }),
    );
    expect(errors.map(({ code }) => code)).toEqual(['ambiguous_date', 'month_first_date']);
  });

  it('for a hearing whose row names a client and no case', async () => {
    const { errors } = await readRecords(
      createCsv({ الموكل: 'هدى', المحكمة: 'النقض' }, { الموكل: 'هدى', الجلسة: '2/5/2027' }),
    );
    expect(errors).toMatchObject([{ rowNumber: 3, column: 'المحكمة', code: 'required' }]);
  });

  it('for an appeal whose number and judicial year could be swapped', async () => {
    const row = { ...ROW, المحكمة: 'استئناف القاهرة', 'رقم القضية': '2026/143', السنة: '' };
    expect((await readRecords(createCsv(row))).errors).toMatchObject([{ code: 'ambiguous_case_number' }]);
  });

  it.each(['<c r="G2" t="e"><v>#REF!</v></c>', '<c r="G2"><f>H2+7</f><v/></c>'])(
    'for the workbook cell %s',
    async (cellXml) => {
      const workbook = editSheetXml(createWorkbook({ قضايا: [HEADERS, VALUES] }), (xml) =>
        xml.replace(/<c r="G2".*?<\/c>/, cellXml),
      );
      expect((await readRecords(workbook)).errors).toMatchObject([
        { sheet: 'قضايا', rowNumber: 2, column: 'الجلسة', code: 'formula_error' },
      ]);
    },
  );

  it.each([
    ['الموكل,العنوان\nهدى,5 شارع النيل,المعادي', 2, 'extra_cells'],
    ['الموكل\nهدى\n"سامي\nليلى', 3, 'unclosed_quote'],
    ['أ,ب\n1,2', 1, 'header_not_found'],
    ['الموكل,العنوان', 1, 'no_data_rows'],
  ])('for the CSV file %j', async (content, rowNumber, code) => {
    expect((await readRecords(content)).errors).toMatchObject([{ rowNumber, code }]);
  });
});

describe('clients', () => {
  const OTHER_CASE = { ...ROW, 'رقم القضية': '77' };
  const NAME_ONLY = { ...OTHER_CASE, الموكل: 'احمد عبدالله', الموبايل: '', 'الرقم القومي': '' };

  it('are one when a row has the name alone, in whichever order', async () => {
    const { clients, cases } = await readRecords(createCsv(NAME_ONLY, ROW));
    expect(clients).toEqual(cleanResult.clients);
    expect(cases.map(({ clientId }) => clientId)).toEqual([clients[0].id, clients[0].id]);
  });

  it('are one when the name cell is merged over several rows', async () => {
    const rows = [
      ['الموكل', 'المحكمة'],
      [{ value: 'هدى', rowSpan: 2 }, 'النقض'],
      [null, 'أسرة المعادي'],
    ];
    const { clients, cases, errors } = await readRecords(createWorkbook({ قضايا: rows }));
    expect([clients.length, cases.length, errors]).toEqual([1, 2, []]);
  });

  it.each([{ الموبايل: '01100000999' }, { 'الرقم القومي': '29001010101234' }])(
    'stay apart when a row with the same name has %o',
    async (cells) => {
      expect((await readRecords(createCsv(ROW, { ...OTHER_CASE, ...cells }))).clients).toHaveLength(2);
    },
  );

  it('include one whose name is also the label of a total', async () => {
    expect((await readRecords(createCsv({ ...ROW, الموكل: 'Total' }))).clients).toMatchObject([
      { name: 'Total' },
    ]);
  });

  it('are ambiguous when a name alone matches two clients', async () => {
    const { errors } = await readRecords(createCsv(ROW, NAME_ONLY, { ...ROW, الموبايل: '01100000999' }));
    expect(errors).toMatchObject([{ rowNumber: 3, code: 'ambiguous_client' }]);
  });

  it('conflict when two rows give different addresses', async () => {
    const { errors } = await readRecords(
      createCsv({ ...ROW, العنوان: 'المعادي' }, { ...OTHER_CASE, العنوان: 'طنطا' }),
    );
    expect(errors).toMatchObject([{ rowNumber: 3, column: 'العنوان', code: 'conflicting_value' }]);
  });
});

describe('a CSV file in Windows-1256', () => {
  const bytes = Buffer.from('c7e1e3e6dfe10ae5cfec', 'hex');

  it('is refused by default, with that choice named', async () => {
    const { body } = await previewFile(owner, bytes);
    expect(body).toMatchObject({
      status: 422,
      code: 'encoding_not_utf8',
      detail: expect.stringContaining('Windows-1256'),
    });
  });

  it('is read once that encoding is picked', async () => {
    expect((await readRecords(bytes, { encoding: 'windows-1256' })).clients).toMatchObject([{ name: 'هدى' }]);
  });
});

describe('a whole file is refused', () => {
  function createOversizedWorkbook() {
    const archive = new ZipFile();
    archive.addBuffer(Buffer.alloc(MAX_UNPACKED_BYTES + 1), 'xl/sharedStrings.xml', { compressionLevel: 1 });
    archive.end();
    return readToBuffer(archive.outputStream);
  }

  const createSparseWorkbook = () =>
    editSheetXml(createWorkbook({ قضايا: [HEADERS] }), (xml) =>
      xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>'),
    );

  /** The sheet's XML is malformed at its end, so a parse would answer 422. */
  const createUnparsableLongWorkbook = () =>
    editSheetXml(createWorkbook({ قضايا: [HEADERS] }), (xml) =>
      xml.replace('</sheetData>', `${'<row><c><v>1</v></c></row>'.repeat(MAX_IMPORT_ROW_COUNT + 100)}</c>`),
    );

  it.each([
    ['past 50,000 rows in xlsx, before it is parsed', createUnparsableLongWorkbook, 413, 'too_many_rows'],
    ['past 10 MB', () => Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1, 'a'), 413, 'import_file_too_large'],
    ['past 50,000 rows', () => `name${'\na'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`, 413, 'too_many_rows'],
    ['past the unpacked size', createOversizedWorkbook, 413, 'workbook_too_large'],
    ['with a value in the last cell of a sheet', createSparseWorkbook, 413, 'workbook_too_large'],
    [
      'when it is cut off',
      async () => (await createWorkbook({ a: [HEADERS] })).subarray(0, 900),
      422,
      'workbook_unreadable',
    ],
    [
      'with one long text in thousands of cells',
      () => createWorkbook({ a: Array(4000).fill(['a'.repeat(30_000)]) }),
      413,
      'workbook_too_large',
    ],
    ['in the xls format', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 422, 'workbook_format_unsupported'],
  ])('%s', async (_description, createContent, status, code) => {
    expect((await previewFile(owner, await createContent())).body).toMatchObject({ status, code });
  });
});

// Each test sends the size that docs/limits.md states, and one more. The figures are restated on purpose.
import { PDFDocument } from '@cantoo/pdf-lib';
import { MAX_DOCUMENT_BYTES, MAX_IMPORT_ROW_COUNT, MIME_TYPES } from '@dosseh/domain';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { readDocumentContent } from '../../server/src/assistant/documentContent';
import { MAX_UNPACKED_BYTES } from '../../server/src/spreadsheets/workbookArchive';
import { uploadDocument } from '../support/documents';
import { createCsv, createWorkbook, previewFile } from '../support/imports';
import { signInClient } from '../support/portalFixtures';
import { startTestServer } from '../support/testServer';

const MIB = 1024 * 1024;

const server = await startTestServer('memory');
const owner = await server.createOwner();
const client = await signInClient(owner);
afterAll(server.close);

const createText = (length) => 'a'.repeat(length);
const createNames = (length) => Array.from({ length }, (_, index) => `name${index}`);
const createEntries = (count, value) => Object.fromEntries(createNames(count).map((name) => [name, value]));

/** `getResult` sends a value of the given size. Another cause may still refuse the value at the limit. */
async function expectLimit(limit, getResult, expectedRefusal) {
  expect(await getResult(limit)).not.toMatchObject(expectedRefusal);
  expect(await getResult(limit + 1)).toMatchObject(expectedRefusal);
}

function postJson(path, byteCount) {
  return owner.sendRequest('POST', path, [createText(byteCount - '[""]'.length)]);
}

function putPhoto(byteCount) {
  const form = new FormData();
  form.append('file', new Blob([Buffer.concat([Buffer.from('ffd8ffe0', 'hex')], byteCount)]));
  return owner.sendRequest('PUT', `/profiles/${owner.uid}/photo`, form);
}

async function readBlankPdf(pageCount) {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index += 1) pdf.addPage();
  const { body } = await uploadDocument(owner, { clientId: client.id }, Buffer.from(await pdf.save()));
  return owner.sendRequest('GET', `/assistant/documents/${body.id}`);
}

/** The sheet's XML is malformed at its start, so that no grid is allocated. */
async function previewGrid(cellCount) {
  const parts = unzipSync(await createWorkbook({ sheet: [['name']] }));
  const sheetXml = strFromU8(parts['xl/worksheets/sheet1.xml']);
  const rowXml = `</c><row r="${cellCount}"><c r="A${cellCount}"><v>1</v></c></row>`;
  parts['xl/worksheets/sheet1.xml'] = strToU8(sheetXml.replace('<sheetData>', `<sheetData>${rowXml}`));
  return previewFile(owner, zipSync(parts));
}

it.each([
  ['bytes of a JSON body', 4 * MIB, 'request_too_large', (size) => postJson('/sync/push', size)],
  ['bytes of a webhook call', 4 * MIB, 'request_too_large', (size) => postJson('/webhooks/whatsapp', size)],
  [
    'text parts of an upload',
    32,
    'malformed_request',
    (size) => uploadDocument(owner, { clientId: client.id, ...createEntries(size - 3, '') }),
  ],
  ['bytes of a profile photo', MIB, 'file_too_large', putPhoto],
  [
    'bytes of an import file',
    10 * MIB,
    'import_file_too_large',
    (size) => previewFile(owner, Buffer.alloc(size, 'd0cf11e0', 'hex')),
  ],
  [
    'columns of an import',
    1024,
    'workbook_too_large',
    (size) => previewFile(owner, `${createNames(size).join()}\na`),
  ],
  [
    'entries of an xlsx file',
    2000,
    'workbook_too_large',
    (size) => previewFile(owner, zipSync(createEntries(size, new Uint8Array()), { level: 0 })),
  ],
  ['cells of an xlsx file', 20_000_000, 'workbook_too_large', previewGrid],
  [
    'characters of assistant input',
    40_000,
    'assistant_input_too_long',
    (size) => owner.sendRequest('POST', '/assistant/run', { task: 'draft', text: createText(size) }),
  ],
  ['page images for the assistant', 20, 'assistant_too_many_pages', readBlankPdf],
])('the %s are at most %i', (_description, limit, code, sendSize) =>
  expectLimit(limit, async (size) => (await sendSize(size)).body, { code }),
);

it('the XML of a Word file is at most 5 MiB', () =>
  expectLimit(
    5 * MIB,
    (size) => {
      const bytes = Buffer.from(zipSync({ 'padding.xml': new Uint8Array(size) }, { level: 0 }));
      return readDocumentContent({ mime: MIME_TYPES.docx, bytes }).catch(({ problem }) => problem);
    },
    { code: 'assistant_input_too_long' },
  ));

it.each([
  ['documentUpload', MAX_DOCUMENT_BYTES, 50 * MIB],
  ['importPreview', MAX_IMPORT_ROW_COUNT, 50_000],
  ['importPreview', MAX_UNPACKED_BYTES, 100 * MIB],
])('the constant that %s tests at its boundary is %i', (_testName, constant, expectedValue) => {
  expect(constant).toBe(expectedValue);
});

const matchFieldError = (field, code) => ({ errors: expect.arrayContaining([{ field, code }]) });
const pushFields = async (resource, fields) =>
  (await owner.pushChanges([owner.createChange(resource, randomUUID(), fields)]))[0];

it.each([
  ['clients', 'name', 'too_long', createText(200), createText(201)],
  ['cases', 'court', 'too_long', createText(200), createText(201)],
  ['templates', 'title', 'too_long', createText(200), createText(201)],
  ['hearings', 'requiredAction', 'too_long', createText(500), createText(501)],
  ['cases', 'caseYear', 'invalid_year', 9999, 10_000],
  ['powers', 'powerYear', 'invalid_power_year', 1900, 1899],
  ['powers', 'powerYear', 'invalid_power_year', 2199, 2200],
  ['payments', 'date', 'invalid_date', '1900-01-01', '1899-12-31'],
  ['payments', 'date', 'invalid_date', '2199-12-31', '2200-01-01'],
  ['hearings', 'dateTime', 'too_large', Date.UTC(2200, 0), Date.UTC(2200, 0) + 1],
])('%s.%s past its limit is refused with %s', async (resource, field, code, lastValue, refusedValue) => {
  expect(await pushFields(resource, { [field]: lastValue })).not.toMatchObject(matchFieldError(field, code));
  expect(await pushFields(resource, { [field]: refusedValue })).toMatchObject(matchFieldError(field, code));
});

it.each([
  [
    'padding',
    32 * 1024 - 1,
    'too_long',
    (size) => uploadDocument(owner, { clientId: client.id, padding: createText(size) }),
  ],
  ['text', 5000, 'too_long', (size) => client.sendMessage(createText(size))],
  [
    'specialties',
    20,
    'too_many_profile_items',
    (size) => owner.sendRequest('PUT', `/profiles/${owner.uid}`, { specialties: createNames(size) }),
  ],
  [
    'newPassword',
    128,
    'too_long',
    (size) => owner.sendRequest('PUT', '/account/password', { newPassword: createText(size) }),
  ],
  [
    'changes.0.changeId',
    100,
    'too_long',
    (size) => owner.sendRequest('POST', '/sync/push', { changes: [{ changeId: createText(size) }] }),
  ],
])('the length of %s is at most %i', (field, limit, code, sendSize) =>
  expectLimit(limit, async (size) => (await sendSize(size)).body ?? {}, matchFieldError(field, code)),
);

it("an import's header is among its first 30 rows", () =>
  expectLimit(
    30,
    async (rowNumber) => (await previewFile(owner, `${'x\n'.repeat(rowNumber - 1)}name\nهدى`)).body,
    {
      errors: [{ code: 'header_not_found' }],
    },
  ));

it.each([
  ['1971-01-01', '1970-12-31'],
  ['2099-12-31', '2100-01-01'],
])('an import takes the date %s and refuses %s', async (lastDate, refusedDate) => {
  const listErrors = async (date) => {
    const row = {
      الموكل: 'هدى',
      'رقم الدعوى': '12/2026',
      المحكمة: 'محكمة جنوب القاهرة الابتدائية',
      'تاريخ الجلسة': date,
    };
    return (await previewFile(owner, createCsv(row))).body.errors;
  };
  expect(await listErrors(lastDate)).toEqual([]);
  expect(await listErrors(refusedDate)).toMatchObject([{ value: refusedDate }]);
});

import {
  MAX_IMPORT_ROW_COUNT,
  ProblemError,
  type CsvEncoding,
  type RowError,
  type RowErrorCode,
  type SheetMapping,
} from '@dosseh/domain';
import { readCsv } from '../spreadsheets/csvReader';
import type { Sheet } from '../spreadsheets/sheet';
import { createSizeProblem } from '../spreadsheets/workbookArchive';
import { readWorkbook } from '../spreadsheets/workbookReader';
import { countKnownHeaders } from './importHeaders';
import { readImportRows, type ImportRow } from './importRows';
import { HEADER_SEARCH_ROW_COUNT, mapSheets, type MappedSheet } from './sheetMapping';

const ZIP_SIGNATURE = '504b0304';
/** Starts an xls workbook, and an xlsx workbook that has a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const MAX_COLUMN_COUNT = 1024;

export interface ImportUpload {
  bytes: Buffer;
  fileName: string;
  encoding: CsvEncoding;
  /** In the order of the preview's sheets. Empty for the proposed mappings. */
  mappings: readonly SheetMapping[];
}

export interface ImportFile {
  sheets: MappedSheet[];
  /** The rows of the included sheets. */
  rows: ImportRow[];
  unclosedQuoteRowNumber: number | undefined;
}

function checkRowCount(rowCount: number): void {
  if (rowCount <= MAX_IMPORT_ROW_COUNT) return;
  throw new ProblemError(413, 'too_many_rows', {
    detail: `The file has more than ${MAX_IMPORT_ROW_COUNT} rows`,
  });
}

/** `rowCount` still includes the header and the rows above it. */
function checkRawRowCount(rowCount: number): void {
  checkRowCount(rowCount - HEADER_SEARCH_ROW_COUNT);
}

async function readSheets({ bytes, encoding }: ImportUpload): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return readWorkbook(bytes, checkRawRowCount);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ProblemError(422, 'workbook_format_unsupported', {
      detail: 'The workbook is in the xls format or has a password. Save it as xlsx without a password',
    });
  }
  return [await readCsv(bytes, { encoding, countKnownHeaders, checkRowCount: checkRawRowCount })];
}

/** Throws a 413 problem for a file past the limits, and a 422 problem for one that cannot be read at all. */
export async function readImportFile(upload: ImportUpload): Promise<ImportFile> {
  const rawSheets = await readSheets(upload);
  if (rawSheets.some(({ rows }) => rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT))) {
    throw createSizeProblem(`${MAX_COLUMN_COUNT} columns`);
  }
  const sheets = await mapSheets(rawSheets, upload.mappings);
  const includedSheets = sheets.filter(({ mapping }) => mapping.isIncluded);
  checkRowCount(includedSheets.reduce((sum, { dataRows }) => sum + dataRows.length, 0));
  const rowsBySheet: ImportRow[][] = [];
  for (const sheet of includedSheets) rowsBySheet.push(await readImportRows(sheet));
  return { sheets, rows: rowsBySheet.flat(), unclosedQuoteRowNumber: rawSheets[0]?.unclosedQuoteRowNumber };
}

function createFileError(code: RowErrorCode, rowNumber = 1): RowError {
  return { sheet: '', rowNumber, code, field: null, column: '', value: '' };
}

/** Returns the errors in the order of the file. Planning adds errors, so call this after it. */
export function listFileErrors({ sheets, rows, unclosedQuoteRowNumber }: ImportFile): RowError[] {
  const rowErrors = rows.flatMap(({ source }) => source.errors);
  if (unclosedQuoteRowNumber !== undefined)
    return [...rowErrors, createFileError('unclosed_quote', unclosedQuoteRowNumber)];
  if (rows.length > 0) return rowErrors;
  const isUnmapped =
    sheets.length > 0 && !sheets.some(({ mapping }) => mapping.isIncluded && mapping.fields.some(Boolean));
  return [createFileError(isUnmapped ? 'header_not_found' : 'no_data_rows')];
}

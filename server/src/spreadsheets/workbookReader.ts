// read-excel-file parses the workbook. This module adds what it lacks: size limits, error cells and merged cells.
import { ProblemError } from '@dosseh/domain';
import { posix } from 'node:path';
import { forEachYielding } from '../iteration';
import { toColumnIndex, type Sheet } from './sheet';
import {
  createSizeProblem,
  MAX_UNPACKED_BYTES,
  packWorkbook,
  unpackWorkbook,
  type WorkbookParts,
} from './workbookArchive';
import { parseWorkbook } from './workbookPool';

const MAX_GRID_CELL_COUNT = 20_000_000;
const MAX_SHEET_ROW_COUNT = 1_048_576;

const SHEET_TAG = /<(?:\w+:)?sheet\s[^<]*/g;
const RELATIONSHIP_TAG = /<(?:\w+:)?Relationship\s[^<]*/g;
const ROW_OR_CELL_ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["']([^<>]{0,200})/g;
const ROW_END_TAG = /<\/(?:\w+:)?row>/;
const CELL_VALUE = /<(?:\w+:)?[vt](?:\s[^<>]{0,200})?>[^<]/;
const MERGED_RANGE = /<(?:\w+:)?mergeCell\s+ref=["']([A-Z]+)(\d+):([A-Z]+)(\d+)/g;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]{0,200}\bt=["'])e(?=["'])/g;
const UNCALCULATED_FORMULA =
  /<c (r="\w+")(?: s="\d+")?(?: t="n")?><f[^<]*(?:<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** The library reads an error such as #N/A, or a formula with no result, as empty, which would drop a hearing. */
function exposeErrorCells(sheetXml: string): string {
  return sheetXml
    .replace(ERROR_CELL_TYPE, '$1str')
    .replace(UNCALCULATED_FORMULA, '<c $1 t="str"><v>#N/A</v></c>');
}

function getAttribute(tag: string, namePattern: string): string | undefined {
  return new RegExp(`\\s${namePattern}=["']([^"']*)`).exec(tag)?.[1];
}

/** Returns the path of each sheet's part, in the workbook's order. */
function listSheetPaths(parts: WorkbookParts): string[] {
  const relationshipTags = parts.get('xl/_rels/workbook.xml.rels')?.match(RELATIONSHIP_TAG) ?? [];
  const targetsById = new Map(
    relationshipTags.map((tag) => [getAttribute(tag, 'Id'), getAttribute(tag, 'Target')]),
  );
  const sheetTags = parts.get('xl/workbook.xml')?.match(SHEET_TAG) ?? [];
  return sheetTags.map((tag) =>
    posix.resolve('/xl', targetsById.get(getAttribute(tag, '\\w+:id')) ?? '').slice(1),
  );
}

function countFilledRows(sheetXml: string): number {
  return sheetXml.split(ROW_END_TAG, MAX_SHEET_ROW_COUNT).filter((rowXml) => CELL_VALUE.test(rowXml)).length;
}

/** The library allocates every cell up to the last row and the last column that has a value. */
async function countGridCells(sheetXml: string): Promise<number> {
  let rowCount = 0;
  let columnCount = 1;
  await forEachYielding(sheetXml.matchAll(ROW_OR_CELL_ADDRESS), ([, letters = '', rowNumber, tagEnd]) => {
    rowCount = Math.max(rowCount, Number(rowNumber));
    if (!tagEnd?.endsWith('/')) columnCount = Math.max(columnCount, toColumnIndex(letters) + 1);
  });
  return rowCount * columnCount;
}

/** Copies the value of each merged range to all of its cells, such as a client's name beside several cases. */
async function fillMergedCells({ rows }: Sheet, sheetXml: string): Promise<void> {
  const rowIndexes = new Map(rows.map(({ rowNumber }, rowIndex) => [rowNumber, rowIndex]));
  let remainingFillCount = rows.length * (rows[0]?.cells.length ?? 0);
  await forEachYielding(
    sheetXml.matchAll(MERGED_RANGE),
    ([, firstLetters = '', firstRow, lastLetters = '', lastRow]) => {
      let rowIndex = rowIndexes.get(Number(firstRow)) ?? rows.length;
      const value = rows[rowIndex]?.cells[toColumnIndex(firstLetters)] ?? null;
      if (value === null) return;
      for (let row = rows[rowIndex]; row && row.rowNumber <= Number(lastRow); row = rows[++rowIndex]) {
        if (--remainingFillCount < 0) throw new Error('Merged ranges overlap');
        row.cells.fill(value, toColumnIndex(firstLetters), toColumnIndex(lastLetters) + 1);
      }
    },
  );
}

async function readSheets(bytes: Buffer, checkRowCount: (rowCount: number) => void): Promise<Sheet[]> {
  const parts = await unpackWorkbook(bytes);
  const sheetPaths = listSheetPaths(parts);
  if (new Set(sheetPaths).size < sheetPaths.length) throw new Error('Two sheets have the same part');
  const rowCounts = sheetPaths
    .map((path) => countFilledRows(parts.get(path) ?? ''))
    .filter((count) => count > 0);
  if (rowCounts.length > 0) checkRowCount(Math.min(...rowCounts));

  let gridCellCount = 0;
  for (const path of sheetPaths) {
    const sheetXml = parts.get(path) ?? '';
    gridCellCount += await countGridCells(sheetXml);
    if (gridCellCount > MAX_GRID_CELL_COUNT) throw createSizeProblem(`${MAX_GRID_CELL_COUNT} cells`);
    parts.set(path, exposeErrorCells(sheetXml));
  }

  const sheets = await parseWorkbook(await packWorkbook(parts), MAX_UNPACKED_BYTES);
  if (sheets === null) throw createSizeProblem(`${MAX_UNPACKED_BYTES} characters`);
  for (const [sheetIndex, sheet] of sheets.entries()) {
    await fillMergedCells(sheet, parts.get(sheetPaths[sheetIndex] ?? '') ?? '');
  }
  return sheets;
}

/**
 * Throws a 413 problem for a workbook past the limits, and a 422 problem for a damaged one. Before the parse,
 * `checkRowCount` receives the row count of the shortest non-empty sheet, a lower bound for any choice of sheets.
 */
export async function readWorkbook(
  bytes: Buffer,
  checkRowCount: (rowCount: number) => void,
): Promise<Sheet[]> {
  try {
    return await readSheets(bytes, checkRowCount);
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw new ProblemError(422, 'workbook_unreadable', {
      detail: `The file is not a valid xlsx workbook: ${String(error)}`,
    });
  }
}

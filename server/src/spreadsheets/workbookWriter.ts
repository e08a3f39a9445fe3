import ExcelJS from 'exceljs';
import { once } from 'node:events';
import { PassThrough, type Writable } from 'node:stream';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { finished as waitUntilFinished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import type { Cell } from './sheet';

export const TEXT_FORMAT = '@';
export const DATE_FORMAT = 'yyyy/mm/dd';

/** zlib takes one 64 KiB chunk per turn of the event loop. More XML than that per turn would queue in memory. */
const ROWS_PER_TURN = 25;
const HEADER_STYLE: Partial<ExcelJS.Style> = {
  font: { name: 'Calibri', size: 11, bold: true },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFE6F1F5' } },
};

export interface OutputColumn {
  header: string;
  /** In characters. */
  width: number;
  /** An Excel number format. */
  format: string;
}

export interface OutputSheet {
  name: string;
  columns: readonly OutputColumn[];
  rows: Iterable<Cell[]> | AsyncIterable<Cell[]>;
}

/** A reader decodes `_xHHHH_` as a character, and ExcelJS does not escape it. */
function escapeCell(cell: Cell): Cell {
  return typeof cell === 'string' ? cell.replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_') : cell;
}

async function writeSheet(
  workbook: ExcelJS.Workbook,
  { name, columns, rows }: OutputSheet,
  waitForCapacity: () => Promise<unknown>,
): Promise<void> {
  const sheet = workbook.addWorksheet(name, { views: [{ rightToLeft: true, state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(({ width }) => ({ width }));
  sheet.addRow(columns.map(({ header }) => header)).eachCell((cell) => (cell.style = HEADER_STYLE));
  // ExcelJS caches a style by identity, so a column's cells share one object.
  const styles = columns.map(({ format }) => ({ numFmt: format }));
  for await (const cells of rows) {
    const row = sheet.addRow(cells.map(escapeCell));
    row.eachCell((cell, columnNumber) => (cell.style = styles[columnNumber - 1] ?? {}));
    row.commit();
    if (row.number % ROWS_PER_TURN === 0) await waitForCapacity();
  }
  sheet.commit();
}

/**
 * Streams a right-to-left xlsx file to `destination`, with the sheets that `addSheets` passes to its argument, one
 * at a time. A string becomes a text cell, never a formula or a number. A failure destroys `destination`.
 */
export async function writeWorkbook<Result>(
  destination: Writable,
  addSheets: (addSheet: (sheet: OutputSheet) => Promise<void>) => Promise<Result>,
): Promise<Result> {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream: destination, useStyles: true });
  // ExcelJS ignores both backpressure and a closed destination. `completion` rejects on the latter.
  const completion = waitUntilFinished(destination);
  const waitForCapacity = (): Promise<unknown> =>
    Promise.race([completion, destination.writableNeedDrain ? once(destination, 'drain') : setImmediate()]);
  try {
    await waitForCapacity();
    const result = await addSheets((sheet) => writeSheet(workbook, sheet, waitForCapacity));
    await Promise.all([workbook.commit(), completion]);
    return result;
  } catch (error) {
    destination.destroy();
    throw error;
  }
}

export async function serializeSheet(sheet: OutputSheet): Promise<Buffer> {
  const output = new PassThrough();
  const [, bytes] = await Promise.all([
    writeWorkbook(output, (addSheet) => addSheet(sheet)),
    readToBuffer(output),
  ]);
  return bytes;
}

/** A `Date` holds the wall-clock time of its cell as UTC. */
export type Cell = string | number | boolean | Date | null;

export interface SheetRow {
  /** As a spreadsheet program numbers it, from 1. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** The rows that hold a value, in order. */
  rows: SheetRow[];
  /** The CSV row at which reading stopped, because a quote opens there and never closes. */
  unclosedQuoteRowNumber?: number;
}

const LETTER_COUNT = 26;
const CODE_OF_A = 'A'.charCodeAt(0);

export function toColumnLetters(columnIndex: number): string {
  const prefix =
    columnIndex < LETTER_COUNT ? '' : toColumnLetters(Math.floor(columnIndex / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode(CODE_OF_A + (columnIndex % LETTER_COUNT));
}

export function toColumnIndex(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters)
    columnNumber = columnNumber * LETTER_COUNT + letter.charCodeAt(0) - CODE_OF_A + 1;
  return columnNumber - 1;
}

/** Returns the text of `cell`, with a date as `YYYY-MM-DD` and a time of day as `HH:mm`. */
export function formatCell(cell: Cell | undefined): string {
  if (!(cell instanceof Date)) return String(cell ?? '').trim();
  // A spreadsheet program shows a number that is out of range for its date format this way.
  if (Number.isNaN(cell.getTime())) return '####';
  return cell.getUTCFullYear() < 1905 ? cell.toISOString().slice(11, 16) : cell.toISOString().slice(0, 10);
}

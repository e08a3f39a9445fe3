import { formatCell, type Cell, type SheetRow } from '../spreadsheets/sheet';
import { toExcerpt, type MappedSheet } from './sheetMapping';

const TOTAL_LABEL = /^(?:(?:ال)?(?:[اإ]جمال[يى]|مجموع|عدد)(?: .*)?|(?:grand |sub)?totals?|sum)\s*:?$/i;

function isTotalOrNote(cells: readonly Cell[]): boolean {
  const values = cells.filter((cell) => cell !== null && cell !== '');
  const firstText = toExcerpt(formatCell(values[0]));
  if (TOTAL_LABEL.test(firstText))
    return values.every((cell) => cell === values[0] || !/\p{L}/u.test(formatCell(cell)));
  if (firstText.includes(':')) return values.length === 1;
  return !values.some((cell) => /[\p{L}\p{N}?\ufffd]/u.test(formatCell(cell)));
}

/** Whether the row is a total, a footnote, a rule, a repeated header, or a title that is merged across the table. */
export function isLayoutRow({ headers, mapping }: MappedSheet, { cells }: SheetRow): boolean {
  const isMapped = (_cell: Cell, columnIndex: number): boolean => Boolean(mapping.fields[columnIndex]);
  const mappedCells = cells.filter(isMapped);
  return (
    isTotalOrNote(cells) ||
    (mappedCells.length > 2 && mappedCells.every((cell) => cell === mappedCells[0])) ||
    cells.every(
      (cell, columnIndex) => !isMapped(cell, columnIndex) || formatCell(cell) === headers[columnIndex],
    )
  );
}

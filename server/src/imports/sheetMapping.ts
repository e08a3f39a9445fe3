import type { ImportField, SheetMapping, SheetPreview } from '@dosseh/domain';
import { forEachYielding } from '../iteration';
import { formatCell, toColumnLetters, type Sheet, type SheetRow } from '../spreadsheets/sheet';
import { countKnownHeaders, matchHeaders } from './importHeaders';

/** A sheet of the export that the import leaves out, such as the payments, has a column with this header. */
export const RECORD_ID_HEADER = 'كود السجل';

export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_EXCERPT_LENGTH = 60;
const EXAMPLE_SEARCH_ROW_COUNT = 200;
const IDENTIFYING_FIELDS: readonly ImportField[] = [
  'clientName',
  'caseNumber',
  'caseReference',
  'court',
  'hearingDate',
];

export interface MappedSheet {
  name: string;
  mapping: SheetMapping;
  headers: string[];
  /** The rows below the header. */
  dataRows: SheetRow[];
}

export function toExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

/** Returns the first row with the most known headers or, when no header is known, with the most distinct values. */
function findHeaderRow({ rows }: Sheet): SheetRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerCounts = candidates.map(({ cells }) => countKnownHeaders(cells));
  const scores = headerCounts.some((count) => count > 0)
    ? headerCounts
    : candidates.map(({ cells }) => new Set(cells.map(formatCell)).add('').size);
  return candidates[scores.indexOf(Math.max(...scores))];
}

function proposeMapping(headers: readonly string[], isOnlySheet: boolean): SheetMapping {
  const fields = matchHeaders(headers);
  const hasRecords =
    !headers.includes(RECORD_ID_HEADER) && IDENTIFYING_FIELDS.some((field) => fields.includes(field));
  return { isIncluded: isOnlySheet || hasRecords, hasHeaderRow: true, fields };
}

function mapSheet(sheet: Sheet, chosenMapping: SheetMapping | undefined, isOnlySheet: boolean): MappedSheet {
  const { name, rows } = sheet;
  const { rowNumber: headerRowNumber = 0, cells = [] } = findHeaderRow(sheet) ?? {};
  const headers = cells.map(formatCell);
  const mapping = chosenMapping ?? proposeMapping(headers, isOnlySheet);
  if (!mapping.hasHeaderRow) return { name, mapping, headers: [], dataRows: rows };
  return { name, mapping, headers, dataRows: rows.filter(({ rowNumber }) => rowNumber > headerRowNumber) };
}

/** Leaves out empty sheets. Each other sheet gets its entry of `mappings`, or else a proposed mapping. */
export async function mapSheets(
  sheets: readonly Sheet[],
  mappings: readonly SheetMapping[],
): Promise<MappedSheet[]> {
  const filledSheets = sheets.filter(({ rows }) => rows.length > 0);
  const mappedSheets: MappedSheet[] = [];
  await forEachYielding(filledSheets, (sheet) => {
    mappedSheets.push(mapSheet(sheet, mappings[mappedSheets.length], filledSheets.length === 1));
  });
  return mappedSheets;
}

export function describeSheet({ name, mapping, headers, dataRows }: MappedSheet): SheetPreview {
  const exampleRows = dataRows.slice(0, EXAMPLE_SEARCH_ROW_COUNT);
  const columns = mapping.fields.map((_field, columnIndex) => {
    const exampleRow = exampleRows.find(({ cells }) => formatCell(cells[columnIndex]) !== '');
    return {
      letter: toColumnLetters(columnIndex),
      header: toExcerpt(headers[columnIndex] ?? ''),
      example: toExcerpt(formatCell(exampleRow?.cells[columnIndex])),
    };
  });
  return { name, rowCount: dataRows.length, columns, mapping };
}

import { idField, MAX_NAME_LENGTH, type ImportField, type RowError, type RowErrorCode } from '@dosseh/domain';
import { formatCell, toColumnLetters, type Cell, type SheetRow } from '../spreadsheets/sheet';
import { CellError, cleanText, isPlaceholder, parseText } from './cellValues';
import { toExcerpt, type MappedSheet } from './sheetMapping';

const REFERENCE_FIELDS: readonly ImportField[] = ['clientReference', 'caseReference'];

/** Reads the cells of one row by field, and collects the row's errors. */
export class SourceRow {
  readonly errors: RowError[] = [];
  /** A row of the export holds stored values, which are taken exactly as they are. Its codes are record ids. */
  readonly isExported: boolean;

  constructor(
    private readonly sheet: MappedSheet,
    private readonly row: SheetRow,
  ) {
    this.isExported = REFERENCE_FIELDS.some((field) => {
      const cell = this.getCell(field);
      return cell !== null && idField.safeParse(cell).success;
    });
  }

  /** Returns undefined for an empty or unmapped cell, and for one that `parseCell` refuses. */
  readValue<Value>(field: ImportField, parseCell: (cell: Cell) => Value): Value | undefined {
    const cell = this.getCell(field);
    if (cell === null || cell === '') return undefined;
    try {
      if (typeof cell !== 'string') return parseCell(cell);
      if (this.isExported) return cell.trim() === '' ? undefined : parseCell(cell.trim());
      const text = cleanText(cell);
      return isPlaceholder(text) ? undefined : parseCell(text);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.addError(field, error.code);
      return undefined;
    }
  }

  readText(field: ImportField, maxLength = MAX_NAME_LENGTH): string | undefined {
    return this.readValue(field, (cell) => parseText(cell, maxLength));
  }

  /** `field` is null for an error of the whole row. */
  addError(field: ImportField | null, code: RowErrorCode): void {
    const { name, mapping, headers } = this.sheet;
    const columnIndex = field === null ? -1 : mapping.fields.indexOf(field);
    this.errors.push({
      sheet: name,
      rowNumber: this.row.rowNumber,
      code,
      field,
      column: columnIndex === -1 ? '' : toExcerpt(headers[columnIndex] || toColumnLetters(columnIndex)),
      value: toExcerpt(formatCell(this.row.cells[columnIndex])),
    });
  }

  private getCell(field: ImportField): Cell {
    const columnIndex = this.sheet.mapping.fields.indexOf(field);
    return columnIndex === -1 ? null : (this.row.cells[columnIndex] ?? null);
  }
}

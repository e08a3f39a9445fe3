// Each function returns the columns that show one field in the exported workbook.
import { formatCaseCitation, getCairoOffsetMs, IMPORT_HEADERS, type CalendarDate } from '@dosseh/domain';
import type { Cell } from '../spreadsheets/sheet';
import { DATE_FORMAT, TEXT_FORMAT, type OutputColumn } from '../spreadsheets/workbookWriter';
import type { OfficeSnapshot } from './officeSnapshot';

type Converter<Value, Output, Row> = (value: Value, snapshot: OfficeSnapshot, record: Row) => Output;

export interface ExportColumn<Value, Row = unknown> extends OutputColumn {
  getCell: Converter<Value, Cell, Row>;
}

const NARROW = 16;
const WIDE = 34;
/** Excel refuses to open a workbook that has a longer cell. */
const MAX_CELL_LENGTH = 32_767;

export function showAsText<Value, Row = unknown>(
  header: string,
  getText: Converter<Value, string | null | undefined, Row>,
  width = WIDE,
): ExportColumn<Value, Row>[] {
  return [{ header, width, format: TEXT_FORMAT, getCell: (...args) => getText(...args) || null }];
}

export function showText(header: string): ExportColumn<string | null>[] {
  return showAsText(header, (text) => text);
}

export function showShortText(header: string): ExportColumn<string | null>[] {
  return showAsText(header, (text) => text, NARROW);
}

/** Continues in a second column when `text` does not fit one cell. */
export function showLongText(header: string): ExportColumn<string>[] {
  const getSplitIndex = (text: string): number =>
    (text.codePointAt(MAX_CELL_LENGTH - 1) ?? 0) > 0xffff ? MAX_CELL_LENGTH - 1 : MAX_CELL_LENGTH;
  return [
    ...showAsText(header, (text: string) => text.slice(0, getSplitIndex(text))),
    ...showAsText(`تتمة ${header}`, (text: string) => text.slice(getSplitIndex(text))),
  ];
}

export function showLabel<Value extends string>(
  header: string,
  labels: Record<Value, string>,
): ExportColumn<Value | null>[] {
  return showAsText(header, (value) => (value === null ? null : labels[value]), NARROW);
}

export function showFlag(header: string): ExportColumn<boolean>[] {
  return showAsText(header, (isSet) => (isSet ? 'نعم' : 'لا'), NARROW);
}

export function showNumber(header: string, format = '0'): ExportColumn<number | null>[] {
  return [{ header, width: NARROW, format, getCell: (value) => value }];
}

export function showAmount(header: string): ExportColumn<number>[] {
  return showNumber(`${header} (ج.م)`, '#,##0.00');
}

export function showAsDate<Value, Row = unknown>(
  header: string,
  getDate: Converter<Value, CalendarDate | null, Row>,
): ExportColumn<Value, Row>[] {
  const getCell: Converter<Value, Cell, Row> = (...args) => {
    const date = getDate(...args);
    return date === null ? null : new Date(date);
  };
  return [{ header, width: NARROW, format: DATE_FORMAT, getCell }];
}

export function showDate(header: string): ExportColumn<CalendarDate | null>[] {
  return showAsDate(header, (date) => date);
}

export function toCairoWallClock(timestamp: number): Date {
  return new Date(timestamp + getCairoOffsetMs(timestamp));
}

export function showTimestamp(header: string): ExportColumn<number | null>[] {
  const getCell = (timestamp: number | null): Cell =>
    timestamp === null ? null : toCairoWallClock(timestamp);
  return [{ header, width: NARROW + 2, format: `${DATE_FORMAT} hh:mm`, getCell }];
}

export function showMembers(header: string): ExportColumn<string | string[] | null>[] {
  return showAsText(header, (uids, { members }) =>
    members
      .filter(({ uid }) => (Array.isArray(uids) ? uids.includes(uid) : uids === uid))
      .map(({ name }) => name)
      .join('، '),
  );
}

export function showClient(): ExportColumn<string | null>[] {
  return [
    ...showAsText(
      IMPORT_HEADERS.clientName,
      (id: string | null, snapshot) => snapshot.getRecord('clients', id)?.name,
    ),
    ...showShortText(IMPORT_HEADERS.clientReference),
  ];
}

function describeCase(id: string | null, snapshot: OfficeSnapshot): string | undefined {
  const courtCase = snapshot.getRecord('cases', id);
  return (
    courtCase &&
    `${formatCaseCitation(courtCase)}، ${snapshot.getRecord('clients', courtCase.clientId)?.name}`
  );
}

export function showCase(
  header = 'ملف القضية',
  idHeader = IMPORT_HEADERS.caseReference,
): ExportColumn<string | null>[] {
  return [...showAsText(header, describeCase, NARROW + WIDE), ...showShortText(idHeader)];
}

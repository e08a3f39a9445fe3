import {
  caseSchema,
  getDefaultYearKind,
  hearingSchema,
  MAX_LINE_LENGTH,
  type CalendarDate,
  type FieldsOf,
  type ImportField,
} from '@dosseh/domain';
import type { z } from 'zod';
import { forEachYielding } from '../iteration';
import { formatCell, type Cell } from '../spreadsheets/sheet';
import { parseInteger, parseMobileCell, parseNationalId, unformatInteger } from './cellValues';
import { parseCitationCell, parseYearCell } from './citationCells';
import { parseDateCell, parseTimeCell } from './dateCells';
import { isLayoutRow } from './layoutRows';
import type { MappedSheet } from './sheetMapping';
import { SourceRow } from './sourceRow';
import {
  findDirectoryCourt,
  inferCourt,
  parseCapacity,
  parseCourtKind,
  parseLevel,
  parseStatus,
  parseYearKind,
} from './termCells';

// A property is undefined when the row does not state it.
export type ClientValues = Partial<Pick<FieldsOf<'clients'>, 'mobile' | 'nationalId' | 'address'>> & {
  clientName?: string;
};
export type CaseValues = Partial<Omit<FieldsOf<'cases'>, 'assignedUids' | 'feesShared'>>;
export type OpponentValues = { opponentName: string; opponentCapacity?: FieldsOf<'litigants'>['capacity'] };
export type HearingValues = Partial<
  Pick<FieldsOf<'hearings'>, 'requiredAction' | 'rollNumber' | 'reminderMinutes'>
> & {
  hearingDate: CalendarDate;
  /** Milliseconds after midnight. */
  hearingTime?: number;
};

export interface ImportRow {
  source: SourceRow;
  clientReference: string | undefined;
  caseReference: string | undefined;
  client: ClientValues;
  courtCase: CaseValues;
  opponent: OpponentValues | undefined;
  hearing: HearingValues | undefined;
  hasSwappableDate: boolean;
}

export function hasAnyValue(values: object): boolean {
  return Object.values(values).some((value) => value !== undefined);
}

export function hasClientMention({ clientReference, client }: ImportRow): boolean {
  return clientReference !== undefined || hasAnyValue(client);
}

function readInteger(source: SourceRow, field: ImportField, schema: z.ZodType): number | undefined {
  return source.readValue(field, (cell) => parseInteger(cell, (value) => schema.safeParse(value).success));
}

function readClient(source: SourceRow): ClientValues {
  const isStoredId = (cell: Cell): boolean => source.isExported && /^\d{14}$/.test(String(cell));
  return {
    clientName: source.readText('clientName'),
    mobile: source.readValue('mobile', parseMobileCell),
    nationalId: source.readValue('nationalId', (cell) =>
      isStoredId(cell) ? String(cell) : parseNationalId(cell),
    ),
    address: source.readText('address', MAX_LINE_LENGTH),
  };
}

function readCitation(source: SourceRow, values: CaseValues): CaseValues {
  if (source.isExported) {
    return {
      caseNumber: source.readText('caseNumber'),
      caseYear: readInteger(source, 'caseYear', caseSchema.shape.caseYear),
    };
  }
  const allowsJudicialYear = (): boolean => {
    const court = inferCourt(values.court ?? '');
    const kind = values.courtKind ?? court.kind;
    return (
      kind === 'economic' || getDefaultYearKind({ level: values.level ?? court.level, kind }) === 'judicial'
    );
  };
  const year = source.readValue('caseYear', parseYearCell);
  const citation = source.readValue('caseNumber', (cell) =>
    parseCitationCell(cell, { statedYear: year?.caseYear, allowsJudicialYear }),
  );
  const caseYear = year?.caseYear ?? citation?.caseYear;
  const yearKind = values.yearKind ?? year?.yearKind ?? citation?.yearKind;
  if (caseYear && caseYear < 100 && yearKind !== 'judicial' && !allowsJudicialYear()) {
    source.addError(year === undefined ? 'caseNumber' : 'caseYear', 'ambiguous_year');
  }
  return { caseNumber: citation?.caseNumber, classification: citation?.classification, caseYear, yearKind };
}

function readCase(source: SourceRow): CaseValues {
  const court = source.readText('court');
  const values: CaseValues = {
    court: court === undefined || source.isExported ? court : (findDirectoryCourt(court)?.name ?? court),
    level: source.readValue('level', parseLevel),
    courtKind: source.readValue('courtKind', parseCourtKind),
    circuit: source.isExported ? source.readText('circuit') : source.readValue('circuit', unformatInteger),
    yearKind: source.readValue('yearKind', parseYearKind),
    classification: source.readText('classification'),
    status: source.readValue('status', parseStatus),
    clientCapacity: source.readValue('clientCapacity', parseCapacity),
  };
  const { caseNumber, caseYear, yearKind, classification } = readCitation(source, values);
  values.yearKind ??= yearKind;
  values.classification ??= classification;
  return { caseNumber, caseYear, ...values };
}

function readRow(source: SourceRow): ImportRow {
  const opponentName = source.readText('opponentName');
  const parsedDate = source.readValue('hearingDate', parseDateCell);
  return {
    source,
    clientReference: source.readValue('clientReference', unformatInteger),
    caseReference: source.readValue('caseReference', unformatInteger),
    client: readClient(source),
    courtCase: readCase(source),
    opponent:
      opponentName === undefined
        ? undefined
        : { opponentName, opponentCapacity: source.readValue('opponentCapacity', parseCapacity) },
    hearing: parsedDate && {
      hearingDate: parsedDate.date,
      hearingTime: source.readValue('hearingTime', parseTimeCell) ?? parsedDate.timeOfDay,
      requiredAction: source.readText('requiredAction', MAX_LINE_LENGTH),
      rollNumber: readInteger(source, 'rollNumber', hearingSchema.shape.rollNumber),
      reminderMinutes: readInteger(source, 'reminderMinutes', hearingSchema.shape.reminderMinutes),
    },
    hasSwappableDate: parsedDate?.isSwappable ?? false,
  };
}

/** Returns every data row of `sheet`, those with errors included. */
export async function readImportRows(sheet: MappedSheet): Promise<ImportRow[]> {
  const rows: ImportRow[] = [];
  const columnCount = Math.max(sheet.headers.length, sheet.mapping.fields.length);
  await forEachYielding(sheet.dataRows, (sheetRow) => {
    const source = new SourceRow(sheet, sheetRow);
    if (!source.isExported && isLayoutRow(sheet, sheetRow)) return;
    // An unquoted delimiter in a CSV value moves every later value to the wrong column.
    if (sheetRow.cells.slice(columnCount).some((cell) => formatCell(cell) !== ''))
      source.addError(null, 'extra_cells');
    rows.push(readRow(source));
  });

  // One date that can only be month-first means that 02/11/2027 in the same column may be month-first too.
  if (rows.some(({ source }) => source.errors.some(({ code }) => code === 'month_first_date'))) {
    for (const row of rows) if (row.hasSwappableDate) row.source.addError('hearingDate', 'ambiguous_date');
  }
  return rows;
}

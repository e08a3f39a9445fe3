import type { FieldsOf, RecordOf, ResourceName } from '@dosseh/domain';
import { RECORD_ID_HEADER } from '../imports/sheetMapping';
import type { Cell } from '../spreadsheets/sheet';
import type { OutputSheet } from '../spreadsheets/workbookWriter';
import { showMembers, showShortText, showTimestamp, type ExportColumn } from './exportColumns';
import type { OfficeSnapshot, RecordSelection } from './officeSnapshot';

/** Lists every field, so a new field does not compile until it is exported. */
export type FieldColumns<Name extends ResourceName> = {
  [Field in keyof FieldsOf<Name>]: ExportColumn<FieldsOf<Name>[Field], RecordOf<Name>>[];
};

export interface SheetDefinition<Name extends ResourceName> extends RecordSelection<Name> {
  name: string;
  fields: FieldColumns<Name>;
  /** The header of the id column. The import leaves out a sheet that has the default one. */
  idHeader?: string;
}

export type ExportSheets = { [Name in ResourceName]: [SheetDefinition<Name>, ...SheetDefinition<Name>[]] };

export function buildSheet<Name extends ResourceName>(
  snapshot: OfficeSnapshot,
  resource: Name,
  { name, fields, idHeader = RECORD_ID_HEADER, ...selection }: SheetDefinition<Name>,
): OutputSheet {
  const columnsByField = {
    ...fields,
    createdAt: showTimestamp('تاريخ الإضافة'),
    createdBy: showMembers('أضافه'),
    id: showShortText(idHeader),
  };
  const entries = Object.entries(columnsByField) as [keyof RecordOf<Name>, ExportColumn<unknown>[]][];
  const fieldColumns = entries.flatMap(([field, columns]) => columns.map((column) => ({ ...column, field })));

  async function* generateRows(): AsyncGenerator<Cell[]> {
    for await (const page of snapshot.readPages(resource, selection)) {
      for (const record of page)
        yield fieldColumns.map(({ field, getCell }) => getCell(record[field], snapshot, record));
    }
  }
  return { name, columns: fieldColumns, rows: generateRows() };
}

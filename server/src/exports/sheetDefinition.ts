import type { FieldsOf, RecordOf, ResourceName } from '@dosseh/domain';
import { RECORD_ID_HEADER } from '../imports/sheetMapping';
import { forEachYielding } from '../iteration';
import type { Cell } from '../spreadsheets/sheet';
import type { OutputSheet } from '../spreadsheets/workbookPool';
import { showMembers, showShortText, showTimestamp, type ExportColumn } from './exportColumns';
import type { OfficeSnapshot } from './officeSnapshot';

/** Lists every field, so a new field does not compile until it is exported. */
export type FieldColumns<Name extends ResourceName> = {
  [Field in keyof FieldsOf<Name>]: ExportColumn<FieldsOf<Name>[Field], RecordOf<Name>>[];
};

export interface SheetDefinition<Name extends ResourceName> {
  name: string;
  fields: FieldColumns<Name>;
  /** The header of the id column. The import leaves out a sheet that has the default one. */
  idHeader?: string;
  /** Filters and orders the rows. The default is all records, oldest first. */
  selectRecords?: (records: RecordOf<Name>[]) => RecordOf<Name>[];
}

export type ExportSheets = { [Name in ResourceName]: [SheetDefinition<Name>, ...SheetDefinition<Name>[]] };

export async function buildSheet<Name extends ResourceName>(
  snapshot: OfficeSnapshot,
  resource: Name,
  { name, fields, idHeader = RECORD_ID_HEADER, selectRecords = (records) => records }: SheetDefinition<Name>,
): Promise<OutputSheet> {
  const columnsByField = {
    ...fields,
    createdAt: showTimestamp('تاريخ الإضافة'),
    createdBy: showMembers('أضافه'),
    id: showShortText(idHeader),
  };
  const entries = Object.entries(columnsByField) as [keyof RecordOf<Name>, ExportColumn<unknown>[]][];
  const fieldColumns = entries.flatMap(([field, columns]) => columns.map((column) => ({ ...column, field })));

  const rows: Cell[][] = [];
  await forEachYielding(selectRecords(snapshot.listRecords(resource)), (record) => {
    rows.push(fieldColumns.map(({ field, getCell }) => getCell(record[field], snapshot, record)));
  });
  return {
    name,
    columns: fieldColumns.map(({ header, width, format }) => ({ header, width, format })),
    rows,
  };
}

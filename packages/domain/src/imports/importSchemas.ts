import { z } from 'zod';
import { caseSchema, litigantSchema } from '../cases/caseResources';
import { clientSchema } from '../clients/clientResources';
import { hearingSchema } from '../hearings/hearingResources';
import { IMPORT_FIELDS } from './importFields';

export const MAX_IMPORT_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;

/** In storage order: a resource comes after its parent. */
export const IMPORTED_RESOURCES = ['clients', 'cases', 'litigants', 'hearings'] as const;
export type ImportedResource = (typeof IMPORTED_RESOURCES)[number];

export const CSV_ENCODINGS = ['utf-8', 'windows-1256'] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

export const sheetMappingSchema = z.object({
  isIncluded: z.boolean(),
  /** False when the first row of the sheet is data. */
  hasHeaderRow: z.boolean(),
  /** The field of each column, or null for a column that is not imported. */
  fields: z.array(z.enum(IMPORT_FIELDS).nullable()).refine((fields) => {
    const mappedFields = fields.filter((field) => field !== null);
    return new Set(mappedFields).size === mappedFields.length;
  }),
});
export type SheetMapping = z.infer<typeof sheetMappingSchema>;

const sheetPreviewSchema = z.object({
  /** Empty for a CSV file. */
  name: z.string(),
  rowCount: z.int(),
  columns: z.array(z.object({ letter: z.string(), header: z.string(), example: z.string() })),
  mapping: sheetMappingSchema,
});
export type SheetPreview = z.infer<typeof sheetPreviewSchema>;

const rowErrorCodeSchema = z.enum([
  'header_not_found',
  'no_data_rows',
  'unclosed_quote',
  'extra_cells',
  'required',
  'too_long',
  'formula_error',
  'lost_characters',
  'ditto_mark',
  'rounded_number',
  'converted_to_date',
  'invalid_mobile',
  'invalid_national_id',
  'invalid_number',
  'invalid_case_number',
  'ambiguous_case_number',
  'invalid_year',
  'ambiguous_year',
  'conflicting_year',
  'invalid_date',
  'ambiguous_date',
  'month_first_date',
  'invalid_time',
  'unknown_value',
  'ambiguous_client',
  'unconfirmed_client',
  'ambiguous_case',
  'conflicting_value',
]);
export type RowErrorCode = z.infer<typeof rowErrorCodeSchema>;

const rowErrorSchema = z.object({
  sheet: z.string(),
  /** As a spreadsheet program numbers it, from 1. */
  rowNumber: z.int(),
  code: rowErrorCodeSchema,
  field: z.enum(IMPORT_FIELDS).nullable(),
  /** The header of the column, or its letter without one. Empty when the sheet lacks the column. */
  column: z.string(),
  value: z.string(),
});
export type RowError = z.infer<typeof rowErrorSchema>;

const recordCountsSchema = z.record(z.enum(IMPORTED_RESOURCES), z.int());
export type RecordCounts = z.infer<typeof recordCountsSchema>;

// The id of a new record only links the records of one preview.
const previewMetadata = { id: z.string(), isNew: z.boolean() };

export const importPreviewSchema = z.object({
  sheets: z.array(sheetPreviewSchema),
  clients: z.array(clientSchema.extend(previewMetadata)),
  cases: z.array(caseSchema.extend(previewMetadata)),
  litigants: z.array(litigantSchema.extend(previewMetadata)),
  hearings: z.array(hearingSchema.extend(previewMetadata)),
  errors: z.array(rowErrorSchema),
  newCounts: recordCountsSchema,
  existingCounts: recordCountsSchema,
  errorCount: z.int(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importSummarySchema = z.object({
  id: z.string(),
  fileName: z.string(),
  createdAt: z.int(),
  status: z.enum(['running', 'completed', 'undone']),
  /** The records that the import adds. */
  counts: recordCountsSchema,
  /** The stored share of those records, from 0 to 1. */
  progress: z.number(),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importListSchema = z.object({ items: z.array(importSummarySchema) });

/** `keptCounts` are the imported records that stay, because the office has worked on them. */
export const importUndoResultSchema = z.object({ keptCounts: recordCountsSchema });
export type ImportUndoResult = z.infer<typeof importUndoResultSchema>;

export function createRecordCounts(countRecords: (resource: ImportedResource) => number): RecordCounts {
  return {
    clients: countRecords('clients'),
    cases: countRecords('cases'),
    litigants: countRecords('litigants'),
    hearings: countRecords('hearings'),
  };
}

export function sumRecordCounts(counts: RecordCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

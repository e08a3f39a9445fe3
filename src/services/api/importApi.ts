import {
  importListSchema,
  importPreviewSchema,
  importSummarySchema,
  importUndoResultSchema,
  MINUTE_MS,
  type CsvEncoding,
  type ImportPreview,
  type ImportSummary,
  type ImportUndoResult,
  type SheetMapping,
} from '@dosseh/domain';
import type { ApiClient } from './apiClient';
import { uploadFile, type TransferContext } from './fileApi';

/** The most errors, and records of each kind, that the phone asks for. */
const PREVIEW_LIMIT = 200;
const UNDO_TIMEOUT_MS = 2 * MINUTE_MS;

export interface ImportRequest {
  /** A temporary file. */
  uri: string;
  fileName: string;
  encoding: CsvEncoding;
  /** Empty for the mapping that the server proposes. */
  mappings: readonly SheetMapping[];
}

function toFormFields({ fileName, encoding, mappings }: ImportRequest): Record<string, string> {
  return { fileName, encoding, mappings: JSON.stringify(mappings) };
}

export function previewImport(
  context: TransferContext,
  request: ImportRequest,
  signal: AbortSignal,
): Promise<ImportPreview> {
  const fields = { ...toFormFields(request), limit: PREVIEW_LIMIT };
  return uploadFile(context, importPreviewSchema, {
    path: '/imports/preview',
    uri: request.uri,
    fields,
    signal,
  });
}

export function runImport(context: TransferContext, request: ImportRequest): Promise<ImportSummary> {
  return uploadFile(context, importSummarySchema, {
    path: '/imports',
    uri: request.uri,
    fields: toFormFields(request),
  });
}

export async function listImports(api: ApiClient): Promise<ImportSummary[]> {
  return (await api.sendRequest(importListSchema, { url: '/imports' })).items;
}

export function undoImport(api: ApiClient, id: string): Promise<ImportUndoResult> {
  return api.sendRequest(importUndoResultSchema, {
    method: 'post',
    url: `/imports/${id}/undo`,
    timeout: UNDO_TIMEOUT_MS,
  });
}

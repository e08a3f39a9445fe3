import {
  CSV_ENCODINGS,
  importListSchema,
  importPreviewSchema,
  importSummarySchema,
  importUndoResultSchema,
  MAX_IMPORT_FILE_BYTES,
  MIME_TYPES,
  sheetMappingSchema,
  toCairoDate,
} from '@dosseh/domain';
import type { Request } from 'express';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { z } from 'zod';
import { OWNER_ONLY } from '../auth/guards';
import { receiveMultipart } from '../http/multipart';
import { defineRoute, type Route } from '../http/route';
import { limitHeavyRequests } from '../limits/heavyRequests';
import { idParamsSchema } from '../records/recordRoutes';
import { runSpreadsheetJob } from '../spreadsheets/jobQueue';
import type { ImportUpload } from './importFile';
import { listImports, previewImport, runImport } from './importService';
import { undoImport } from './importUndoService';
import { createSampleWorkbook } from './sampleWorkbook';

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('invalid');
    return z.NEVER;
  }
}

const uploadFieldsSchema = z.object({
  fileName: z.string().optional().describe("Replaces the file part's name in the list of imports"),
  encoding: z.enum(CSV_ENCODINGS).default('utf-8'),
  mappings: z
    .string()
    .transform(parseJson)
    .pipe(z.array(sheetMappingSchema))
    .optional()
    .describe("A JSON array with each sheet's `mapping`, as the preview returns it"),
  limit: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe('The most items that each list of a preview holds'),
});

const multipartBody = uploadFieldsSchema.extend({ file: z.file() });

function receiveUpload(request: Request): Promise<ImportUpload & { limit?: number }> {
  return receiveMultipart(
    request,
    {
      fieldsSchema: uploadFieldsSchema,
      maxFileBytes: MAX_IMPORT_FILE_BYTES,
      tooLargeCode: 'import_file_too_large',
    },
    async ({ fields, fileName, content }) => ({
      fileName,
      mappings: [],
      ...fields,
      bytes: await readToBuffer(content),
    }),
  );
}

export const IMPORT_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/imports/preview',
    summary: 'Read an xlsx or CSV file, and store nothing',
    guard: limitHeavyRequests(OWNER_ONLY),
    multipartBody,
    successStatus: 200,
    response: importPreviewSchema,
    handle: async (context, { caller, request }) => {
      const upload = await receiveUpload(request);
      return runSpreadsheetJob(() => previewImport(context, caller, upload, upload.limit));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/imports',
    summary: 'Store the new clients, cases and hearings of a file, all or none',
    guard: limitHeavyRequests(OWNER_ONLY),
    multipartBody: multipartBody.omit({ limit: true }),
    successStatus: 201,
    response: importSummarySchema,
    handle: async (context, { caller, request }) => {
      const upload = await receiveUpload(request);
      return runSpreadsheetJob(() => runImport(context, caller, upload));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/imports',
    summary: "List the office's imports, with the progress of a running one",
    guard: OWNER_ONLY,
    successStatus: 200,
    response: importListSchema,
    handle: async (context, { caller }) => ({ items: await listImports(context, caller) }),
  }),
  defineRoute({
    method: 'post',
    path: '/imports/:id/undo',
    summary: 'Delete the records of an import that the office has not worked on',
    guard: OWNER_ONLY,
    params: idParamsSchema,
    successStatus: 200,
    response: importUndoResultSchema,
    handle: (context, { caller, params }) => undoImport(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/imports/sample',
    summary: 'Download a sample workbook for an import',
    guard: limitHeavyRequests(OWNER_ONLY),
    successStatus: 200,
    response: MIME_TYPES.xlsx,
    handle: async ({ clock }, { response }) => {
      const workbook = await createSampleWorkbook(toCairoDate(clock.getTime()));
      response.attachment('dosseh-sample.xlsx').send(workbook);
    },
  }),
];

import {
  documentDetailsSchema,
  documentSchema,
  formatFileName,
  idField,
  MAX_DOCUMENT_BYTES,
} from '@dosseh/domain';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { ANY_MEMBER } from '../auth/guards';
import { receiveMultipart } from '../http/multipart';
import { defineRoute, type Route } from '../http/route';
import { limitHeavyRequests, UPLOAD_LIMIT } from '../limits/heavyRequests';
import { MEMBER_OR_CLIENT } from '../portal/portalGuards';
import { getSharedDocument } from '../portal/snapshotService';
import { getVisibleRecord } from '../records/readService';
import { idParamsSchema } from '../records/recordRoutes';
import { createDocument } from './documentService';

const { caseId, pages } = documentDetailsSchema.shape;

/** Every part of a form is text, and an empty part stands for null. */
const uploadFieldsSchema = documentDetailsSchema.extend({
  id: idField,
  caseId: z.preprocess((text) => text || undefined, caseId),
  pages: z.preprocess((text) => (text ? Number(text) : undefined), pages),
  sharedWithClient: z.stringbool().default(false),
  containsFees: z.stringbool().default(false),
  containsNotes: z.stringbool().default(false),
});

/** These take the place of the JSON routes that `documents` would have at the same paths. */
export const DOCUMENT_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/documents',
    summary: 'Upload a document',
    guard: limitHeavyRequests(ANY_MEMBER, UPLOAD_LIMIT),
    multipartBody: uploadFieldsSchema.extend({ file: z.file() }),
    successStatus: 201,
    response: documentSchema.extend({ id: idField }),
    handle: (context, { caller, request }) =>
      receiveMultipart(
        request,
        {
          fieldsSchema: uploadFieldsSchema,
          maxFileBytes: MAX_DOCUMENT_BYTES,
          tooLargeCode: 'document_too_large',
        },
        ({ fields, content }) => createDocument(context, caller, fields, content),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:id',
    summary: "Download a document's file",
    guard: MEMBER_OR_CLIENT,
    params: idParamsSchema,
    successStatus: 200,
    response: 'application/octet-stream',
    handle: async (context, { caller, params, response }) => {
      const { title, mime, byteCount, storagePath } = await ('clientId' in caller
        ? getSharedDocument(context, caller, params.id)
        : getVisibleRecord(context, caller, 'documents', params.id));
      const content = await context.fileStorage.readFile(storagePath);
      response.attachment(formatFileName(title, mime)).type(mime).set('Content-Length', String(byteCount));
      await pipeline(content, response);
    },
  }),
];

import {
  changeSchema,
  createChange,
  getDefinition,
  idField,
  RESOURCE_NAMES,
  type ResourceName,
} from '@dosseh/domain';
import { z } from 'zod';
import { ANY_MEMBER } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { getVisibleRecord, listVisibleRecords, toPublicRecord } from './readService';
import { writeRecord } from './restWriteService';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 1000;

export const idParamsSchema = z.object({ id: idField });
const createBodySchema = changeSchema.omit({ resource: true });
const patchBodySchema = createBodySchema.omit({ id: true });
const deleteQuerySchema = z.object({ changeId: idField, timestamp: z.coerce.number().int().min(0) });

const pageQuerySchema = z.object({
  cursor: z.union([z.literal(''), idField]).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

const metadataSchema = z.object({
  id: idField,
  createdAt: z.int(),
  createdBy: idField,
  updatedAt: z.int(),
  deletedAt: z.int().nullable(),
});

function createRecordRoutes(resource: ResourceName): Route[] {
  const { schema, parents, references } = getDefinition(resource);
  const recordSchema = metadataSchema.extend(schema.shape);
  const filters = Object.keys({ ...parents, ...references }).map(
    (field) => [field, idField.optional()] as const,
  );
  const collection = { path: `/${resource}`, guard: ANY_MEMBER };
  const item = { path: `/${resource}/:id`, guard: ANY_MEMBER, params: idParamsSchema };

  return [
    defineRoute({
      ...collection,
      method: 'get',
      summary: `List ${resource}`,
      query: z.object({ ...Object.fromEntries(filters), ...pageQuerySchema.shape }),
      successStatus: 200,
      response: z.object({ items: z.array(recordSchema), nextCursor: z.string().nullable() }),
      handle: (context, { caller, query: { cursor, limit, ...where } }) =>
        listVisibleRecords(context, caller, resource, { where, afterId: cursor, limit }),
    }),
    defineRoute({
      ...item,
      method: 'get',
      summary: `Get a record of ${resource}`,
      successStatus: 200,
      response: recordSchema,
      handle: async (context, { caller, params }) =>
        toPublicRecord(await getVisibleRecord(context, caller, resource, params.id)),
    }),
    defineRoute({
      ...collection,
      method: 'post',
      summary: `Create a record of ${resource}`,
      body: createBodySchema,
      successStatus: 201,
      response: recordSchema,
      handle: (context, { caller, body }) =>
        writeRecord(context, caller, { ...body, resource }, { mustExist: false }),
    }),
    defineRoute({
      ...item,
      method: 'patch',
      summary: `Merge fields into a record of ${resource}`,
      body: patchBodySchema,
      successStatus: 200,
      response: recordSchema,
      handle: (context, { caller, params: { id }, body }) =>
        writeRecord(context, caller, { ...body, resource, id }, { mustExist: true }),
    }),
    defineRoute({
      ...item,
      method: 'delete',
      summary: `Delete a record of ${resource}`,
      query: deleteQuerySchema,
      successStatus: 204,
      handle: async (context, { caller, params: { id }, query: { changeId, timestamp } }) => {
        const change = createChange({ resource, id, fields: { deletedAt: timestamp } }, changeId, timestamp);
        await writeRecord(context, caller, change, { mustExist: true });
      },
    }),
  ];
}

export const RECORD_ROUTES: Route[] = RESOURCE_NAMES.flatMap(createRecordRoutes);

import { HISTORY_RESOURCES, historyPageSchema } from '@dosseh/domain';
import { z } from 'zod';
import { ANY_MEMBER } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { idParamsSchema } from '../records/recordRoutes';
import { getHistoryPage } from './historyService';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

const historyQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const HISTORY_ROUTES: Route[] = HISTORY_RESOURCES.map((resource) =>
  defineRoute({
    method: 'get',
    path: `/${resource}/:id/history`,
    summary: `List the changes to a record of ${resource}`,
    guard: ANY_MEMBER,
    params: idParamsSchema,
    query: historyQuerySchema,
    successStatus: 200,
    response: historyPageSchema,
    handle: (context, { caller, params: { id }, query: { cursor, limit } }) =>
      getHistoryPage(
        context,
        caller,
        { resource, id },
        { cursor: cursor ? Number(cursor) : undefined, limit },
      ),
  }),
);

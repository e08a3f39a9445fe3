import { pullResponseSchema, pushRequestSchema, pushResponseSchema } from '@dosseh/domain';
import { z } from 'zod';
import { ANY_MEMBER } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { pullChanges } from './pullService';
import { pushChangesIsolatingDataErrors } from './pushIsolation';

export const SYNC_ROUTES: Route[] = [
  defineRoute({
    method: 'get',
    path: '/sync/pull',
    summary: 'Get the next page of records that changed after a cursor',
    guard: ANY_MEMBER,
    query: z.object({ cursor: z.string().default('') }),
    successStatus: 200,
    response: pullResponseSchema,
    handle: (context, { caller, query }) => pullChanges(context, caller, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/sync/push',
    summary: 'Apply queued changes, with one status per change',
    guard: ANY_MEMBER,
    body: pushRequestSchema,
    successStatus: 200,
    response: pushResponseSchema,
    handle: async (context, { caller, body }) => {
      const results = await pushChangesIsolatingDataErrors(context, caller, body.changes);
      // The request's own log line shows status 200, whatever became of its changes.
      const codes = [...new Set(results.flatMap(({ code }) => code ?? []))];
      if (codes.length > 0) context.logger.info({ uid: caller.member.uid, codes }, 'Changes refused');
      return { results };
    },
  }),
];

import { conflictQuerySchema, conflictReportSchema } from '@dosseh/domain';
import { ANY_MEMBER } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { checkConflicts } from './conflictService';

export const CONFLICT_ROUTES: Route[] = [
  // A POST keeps the name out of URLs, which proxies log.
  defineRoute({
    method: 'post',
    path: '/conflicts/check',
    summary: "Compare a new client with the office's opponents, or a new opponent with its clients",
    guard: ANY_MEMBER,
    body: conflictQuerySchema,
    successStatus: 200,
    response: conflictReportSchema,
    handle: (context, { caller, body }) => checkConflicts(context, caller, body),
  }),
];

import { ProblemError } from '@dosseh/domain';
import { z } from 'zod';
import { ANYONE, defineRoute, type Route } from '../http/route';

export const HEALTH_ROUTES: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    guard: ANYONE,
    successStatus: 200,
    response: z.object({ status: z.literal('ok') }),
    handle: async ({ database, logger }) => {
      try {
        await database.checkConnection();
      } catch (error) {
        logger.error({ err: error }, 'Database health check failed');
        throw new ProblemError(503, 'database_unavailable');
      }
      return { status: 'ok' };
    },
  }),
];

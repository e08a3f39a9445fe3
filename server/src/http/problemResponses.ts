import { ProblemError, type Problem } from '@dosseh/domain';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../database/databaseErrors';

/** An error that Express or its body parser raises for a malformed request. */
const requestErrorSchema = z.object({ status: z.literal([400, 413, 415]) });

/** What a streamed response fails with when the caller disconnects. */
const disconnectionSchema = z.object({ code: z.literal('ERR_STREAM_PREMATURE_CLOSE') });

function toProblem(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  if (isDatabaseUnavailable(error)) return { status: 503, code: 'database_unavailable' };
  const status = requestErrorSchema.safeParse(error).data?.status;
  if (status === undefined) return { status: 500, code: 'internal_error' };
  return { status, code: status === 413 ? 'request_too_large' : 'malformed_request' };
}

export const refuseUnknownRoute: RequestHandler = () => {
  throw new ProblemError(404, 'route_not_found');
};

export const sendProblem: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const problem = toProblem(error);
  response.locals.problemCode = problem.code;
  if ([500, 503].includes(problem.status) && !disconnectionSchema.safeParse(error).success)
    request.log.error({ err: error }, 'Request failed');
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (problem.retryAfterSeconds !== undefined) response.set('Retry-After', String(problem.retryAfterSeconds));
  response
    .status(problem.status)
    .type('application/problem+json')
    .json({ title: STATUS_CODES[problem.status], ...problem });
};

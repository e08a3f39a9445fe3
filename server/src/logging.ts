import type { Request, RequestHandler, Response } from 'express';
import { randomUUID } from 'node:crypto';
import { pino, type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/i;

/** Leaves out the message, because the messages of mysql2 and JSON errors quote request text. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack?.replace(error.message, '') ?? '';
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    frames: stack.split('\n').filter((line) => /^\s+at /.test(line)),
  };
}

/** Log an error under the key `err`. Never log a field of a record. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}

/** Ignores an id that the caller sends, because it could hold any text. */
function assignRequestId(_request: Request, response: Response): string {
  const requestId = randomUUID();
  response.setHeader('X-Request-Id', requestId);
  return requestId;
}

/** The route's pattern and the path's first UUID stand in for the URL, which a caller can fill with any text. */
function serializeResponse({ statusCode, locals, req }: Response<unknown, Record<string, unknown>>): object {
  const { routePath, problemCode, officeId, uid, sessionId } = locals;
  const targetId = UUID_PATTERN.exec(req.path)?.[0].toLowerCase();
  return { statusCode, route: routePath, targetId, code: problemCode, officeId, uid, sessionId };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    genReqId: assignRequestId,
    serializers: {
      req: ({ id, method, ip }: Request) => ({ id, method, ip }),
      res: serializeResponse,
      err: serializeError,
    },
  });
}

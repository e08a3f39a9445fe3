import type { Request, RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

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

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method }),
      // The route's pattern stands in for the URL, which a caller can fill with any text.
      res: (response: Response) => ({
        statusCode: response.statusCode,
        route: response.locals.routePath as unknown,
      }),
      err: serializeError,
    },
  });
}

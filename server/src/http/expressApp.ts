import express, { type Express, type Request, type Response } from 'express';
import { IncomingMessage, ServerResponse, type ServerOptions } from 'node:http';

/**
 * Returns an app, and the options of an HTTP server whose requests and responses have the app's prototypes from
 * the start. Otherwise Express replaces both prototypes on every request, which defeats V8's inline caches in
 * all middleware and costs a third of an empty pull's CPU time.
 */
export function createExpressApp(): { app: Express; serverOptions: ServerOptions } {
  class AppRequest extends IncomingMessage {}
  class AppResponse<Message extends IncomingMessage> extends ServerResponse<Message> {}

  const app = express();
  Object.assign(app, {
    request: Object.setPrototypeOf(AppRequest.prototype, app.request) as Request,
    response: Object.setPrototypeOf(AppResponse.prototype, app.response) as Response,
  });
  return { app, serverOptions: { IncomingMessage: AppRequest, ServerResponse: AppResponse } };
}

import { parseInput } from '@dosseh/domain';
import { Router, type Request, type Response } from 'express';
import type { z } from 'zod';
import type { ServerContext } from '../context';

/** Decides who may call a route. `authorize` returns the caller or throws a problem. */
export interface Guard<Caller> {
  name: string;
  authorize: (context: ServerContext, request: Request) => Promise<Caller>;
}

export const ANYONE: Guard<null> = { name: 'anyone', authorize: () => Promise.resolve(null) };

interface RouteDescription<Caller, Params, Query, Body> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  guard: Guard<Caller>;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Documents a multipart body, which the handler streams and validates itself. */
  multipartBody?: z.ZodType;
  successStatus: 200 | 201 | 202 | 204;
  /** The schema of a JSON response, or the content type of any other. */
  response?: z.ZodType | string;
}

interface RouteInput<Caller, Params, Query, Body> {
  caller: Caller;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

export interface Route extends RouteDescription<unknown, unknown, unknown, unknown> {
  respond: (context: ServerContext, request: Request, response: Response) => Promise<void>;
}

function parseOptionalInput<Output>(schema: z.ZodType<Output> | undefined, input: unknown): Output {
  return (schema && parseInput(schema, input ?? {})) as Output;
}

/**
 * Declares a route once, for Express and for the OpenAPI document. `handle` receives an authorized caller and
 * validated input. It returns the JSON body, or writes any other body to `response` itself.
 */
export function defineRoute<Caller, Params = undefined, Query = undefined, Body = undefined>({
  handle,
  ...description
}: RouteDescription<Caller, Params, Query, Body> & {
  handle: (context: ServerContext, input: RouteInput<Caller, Params, Query, Body>) => unknown;
}): Route {
  return {
    ...description,
    respond: async (context, request, response) => {
      // No cache on a phone or a proxy may keep case data.
      response.status(description.successStatus).set('Cache-Control', 'no-store');
      response.locals.routePath = description.path;
      const result = await handle(context, {
        caller: await description.guard.authorize(context, request),
        params: parseOptionalInput(description.params, request.params),
        query: parseOptionalInput(description.query, request.query),
        body: parseOptionalInput(description.body, request.body),
        request,
        response,
      });
      if (!response.headersSent) response.json(result);
    },
  };
}

export function createRouter(routes: readonly Route[], context: ServerContext): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, (request, response) => route.respond(context, request, response));
  }
  return router;
}

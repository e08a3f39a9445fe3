import { problemSchema } from '@dosseh/domain';
import { z } from 'zod';
import type { Route } from './route';

const UNAUTHENTICATED_GUARDS = ['anyone', 'whatsApp'];

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return jsonSchema;
}

function describeParameters(schema: z.ZodType | undefined, location: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema === undefined ? {} : toJsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeContent(content: Route['response'], io: 'input' | 'output'): object | undefined {
  if (typeof content === 'string') return { [content]: {} };
  return content && { 'application/json': { schema: toJsonSchema(content, io) } };
}

function describeRequestBody({ body, multipartBody }: Route): object | undefined {
  if (multipartBody)
    return {
      required: true,
      content: { 'multipart/form-data': { schema: toJsonSchema(multipartBody, 'input') } },
    };
  return body && { required: true, content: describeContent(body, 'input') };
}

function describeOperation(route: Route): object {
  return {
    summary: route.summary,
    description: `Callers: ${route.guard.name}.`,
    security: UNAUTHENTICATED_GUARDS.includes(route.guard.name) ? [] : [{ bearerToken: [] }],
    parameters: [...describeParameters(route.params, 'path'), ...describeParameters(route.query, 'query')],
    requestBody: describeRequestBody(route),
    responses: {
      [route.successStatus]: { description: 'Success', content: describeContent(route.response, 'output') },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function createOpenApiDocument(routes: readonly Route[]): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    // As in Express, the first route for a method and path is the one that answers.
    paths[path] = { [route.method]: describeOperation(route), ...paths[path] };
  }
  const problemContent = { 'application/problem+json': { schema: toJsonSchema(problemSchema, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Dosseh API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: { Problem: { description: 'RFC 9457 problem details', content: problemContent } },
    },
  };
}

import * as z from 'zod';
import { errorBodySchema, noContent } from '../schemas/common';
import type { Route, RouteTable } from './route';

type Json = Record<string, unknown>;

export function openApiDocument(table: RouteTable): { openapi: string } & Json {
  const paths: Record<string, Json> = {};
  for (const [name, route] of Object.entries(table)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(name, route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Delta Náutico', version: '1' },
    servers: [{ url: '/api' }],
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { error: { description: 'A refusal or failure', content: jsonContent(errorBodySchema) } },
    },
    paths,
  };
}

function operation(name: string, route: Route): Json {
  const idempotencyKey = { name: 'Idempotency-Key', in: 'header', schema: { type: 'string', format: 'uuid' } };
  return {
    operationId: name,
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ session: [] }],
    parameters: [
      ...parameters('path', route.params),
      ...parameters('query', route.query),
      ...(route.creates ? [idempotencyKey] : []),
    ],
    ...(route.body && { requestBody: { required: true, content: requestContent(route, route.body) } }),
    responses: { ...success(route), default: { $ref: '#/components/responses/error' } },
  };
}

function parameters(place: 'path' | 'query', schema: z.ZodType | undefined): Json[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchema(schema);
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: field,
  }));
}

function requestContent(route: Route, body: z.ZodType): Json {
  if (!route.upload) return jsonContent(body);
  const fields = jsonSchema(body);
  const properties = { ...fields.properties, file: { type: 'string', format: 'binary' } };
  return {
    'multipart/form-data': { schema: { ...fields, properties, required: ['file', ...(fields.required ?? [])] } },
  };
}

function success({ response, creates }: Route): Json {
  if (response === noContent) return { 204: { description: 'Done' } };
  if (response === 'file') return { 200: { description: 'The file', content: { '*/*': {} } } };
  return { [creates ? 201 : 200]: { description: 'Success', content: jsonContent(response) } };
}

function jsonContent(schema: z.ZodType): Json {
  return { 'application/json': { schema: jsonSchema(schema) } };
}

function jsonSchema(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

import * as z from 'zod';
import { instantSchema } from '../schemas/common';
import type { RouteTable } from './route';

export const serverConfigSchema = z.object({
  mapTileUrl: z.string().nullable(),
  mapAttribution: z.string().nullable(),
  contactEmail: z.string().nullable(),
  operatorName: z.string().nullable().default(null),
  publicUrl: z.string().nullable(),
  sendsMail: z.boolean(),
  demo: z.boolean(),
});

export const systemRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: "Whether the server can work, and its clock. 503 while the database can't be reached.",
    response: z.object({ status: z.literal('ok'), time: instantSchema }),
  },
  config: {
    method: 'GET',
    path: '/config',
    access: 'public',
    summary: "The operator's settings that the app needs.",
    response: serverConfigSchema,
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'This API as an OpenAPI document.',
    response: z.looseObject({ openapi: z.string() }),
  },
} as const satisfies RouteTable;

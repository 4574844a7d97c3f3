import * as z from 'zod';
import type { RouteTable } from './route';

export const waterwaysSchema = z.array(
  z.object({
    name: z.string(),
    coarse: z.boolean(),
    line: z.array(z.tuple([z.number(), z.number()]).readonly()).readonly(),
  }),
);

const chartUpdateSchema = z.object({ version: z.string(), waterways: waterwaysSchema.nullable() });
export type ChartUpdate = z.infer<typeof chartUpdateSchema>;

export const chartRoutes = {
  getChart: {
    method: 'GET',
    path: '/chart',
    access: 'public',
    summary: "The imported waterways that extend the app's own chart, or null if `since` is still their version.",
    query: z.object({ since: z.string().max(100).optional() }),
    response: chartUpdateSchema,
  },
} as const satisfies RouteTable;

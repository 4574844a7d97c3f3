import type { RouteTable } from './route';

export const reviewRoutes = {} as const satisfies RouteTable;

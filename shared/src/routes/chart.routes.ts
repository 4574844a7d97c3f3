import type { RouteTable } from './route';

export const chartRoutes = {} as const satisfies RouteTable;

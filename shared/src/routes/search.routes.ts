import type { RouteTable } from './route';

export const searchRoutes = {} as const satisfies RouteTable;

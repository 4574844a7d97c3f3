import type { RouteTable } from './route';

export const fleetRoutes = {} as const satisfies RouteTable;

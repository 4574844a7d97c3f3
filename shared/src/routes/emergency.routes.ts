import type { RouteTable } from './route';

export const emergencyRoutes = {} as const satisfies RouteTable;

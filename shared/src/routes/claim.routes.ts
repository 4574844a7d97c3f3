import type { RouteTable } from './route';

export const claimRoutes = {} as const satisfies RouteTable;

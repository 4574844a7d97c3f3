import type { RouteTable } from './route';

export const favoriteRoutes = {} as const satisfies RouteTable;

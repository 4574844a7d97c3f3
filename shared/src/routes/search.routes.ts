import { searchQuerySchema, searchResultsSchema } from '../schemas/search';
import type { RouteTable } from './route';

export const searchRoutes = {
  search: {
    method: 'GET',
    path: '/search',
    access: 'public',
    summary: 'The best 20 matches of each group or, when nothing matches, up to 5 suggestions.',
    query: searchQuerySchema,
    response: searchResultsSchema,
  },
} as const satisfies RouteTable;

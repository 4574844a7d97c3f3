import { idParams } from '../schemas/common';
import { claimInputSchema, claimSchema } from '../schemas/moderation';
import { pageOf, pageQuerySchema } from '../schemas/query';
import type { RouteTable } from './route';

export const claimRoutes = {
  claimBusiness: {
    method: 'POST',
    path: '/businesses/:id/claims',
    access: 'user',
    summary: 'Asks the moderators to hand over a business that has no owner.',
    params: idParams,
    body: claimInputSchema,
    creates: true,
    response: claimSchema,
  },
  myClaims: {
    method: 'GET',
    path: '/me/claims',
    access: 'user',
    summary: "The caller's claims that wait for a moderator.",
    query: pageQuerySchema,
    response: pageOf(claimSchema),
  },
} as const satisfies RouteTable;

import type { claimRoutes } from '@delta/shared/routes/claim.routes';
import { claimBusiness, claimsOf } from '../services/claim.service';
import type { Handlers } from './handlers';

export const claimHandlers: Handlers<typeof claimRoutes> = {
  claimBusiness: ({ user, params, body }) => claimBusiness(user.id, params.id, body),
  myClaims: ({ user, query }) => claimsOf(user.id, query),
};

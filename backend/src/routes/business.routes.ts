import type { businessRoutes } from '@delta/shared/routes/business.routes';
import { publicData } from '../readModel/PublicData';
import {
  addOwnerlessBusiness,
  businessesOf,
  deleteBusiness,
  editBusiness,
  getBusiness,
  registerBusiness,
} from '../services/business.service';
import type { Handlers } from './handlers';

export const businessHandlers: Handlers<typeof businessRoutes> = {
  listBusinesses: ({ query }) => publicData.businesses.page(query, Date.now()),
  nearbyBusinesses: ({ query }) => ({ groups: publicData.businesses.nearby(query) }),
  getBusiness: ({ params, user }) => getBusiness(params.id, user),
  getCatalog: ({ query }) => publicData.catalogSince(query.since),
  createBusiness: ({ user, body, requestKey }) => registerBusiness(user, body, requestKey),
  addOwnerlessBusiness: ({ user, body, requestKey }) => addOwnerlessBusiness(user, body, requestKey),
  updateBusiness: ({ user, params, body }) => editBusiness(user, params.id, body),
  deleteBusiness: ({ user, params }) => deleteBusiness(user, params.id),
  myBusinesses: ({ user, query }) => businessesOf(user, query),
};

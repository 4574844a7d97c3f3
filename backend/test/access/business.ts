import { businessInput } from '../../../shared/test/factories';

const approvedPath = async ({ server, owner }) => `/businesses/${(await server.approvedBusiness(owner)).id}`;

export default {
  listBusinesses: { expected: [200, 200, 200, 200] },
  nearbyBusinesses: { expected: [200, 200, 200, 200], request: () => ['/businesses/nearby?lat=-34.42&lng=-58.58'] },
  getCatalog: { expected: [200, 200, 200, 200] },
  getBusiness: {
    expected: [404, 200, 404, 200],
    request: async ({ owner }) => [`/businesses/${(await owner.post('/businesses', businessInput())).id}`],
  },
  createBusiness: { expected: [401, 201, 201, 201], request: () => ['/businesses', businessInput()] },
  addOwnerlessBusiness: {
    expected: [401, 403, 403, 201],
    request: () => ['/businesses/ownerless', businessInput({ phone: null })],
  },
  updateBusiness: {
    expected: [401, 200, 403, 403],
    request: async (people) => [await approvedPath(people), { zone: 'Rincón' }],
  },
  deleteBusiness: { expected: [401, 204, 403, 403], request: async (people) => [await approvedPath(people)] },
  myBusinesses: { expected: [401, 200, 200, 200] },
};

const KAYAK = { name: 'Kayak doble', boatType: 'kayak', capacity: 2, priceDay: 40000, currency: 'ARS' };

const fleetPath = async ({ server, owner }) =>
  `/businesses/${(await server.approvedBusiness(owner, { category: 'rental' })).id}/fleet`;
const itemPath = async (people) => `/fleet/${(await people.owner.post(await fleetPath(people), KAYAK)).id}`;

export default {
  addFleetItem: { expected: [401, 201, 403, 403], request: async (people) => [await fleetPath(people), KAYAK] },
  updateFleetItem: {
    expected: [401, 200, 403, 403],
    request: async (people) => [await itemPath(people), { capacity: 3 }],
  },
  deleteFleetItem: { expected: [401, 204, 403, 403], request: async (people) => [await itemPath(people)] },
};

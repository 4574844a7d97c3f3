import { randomUUID } from 'node:crypto';
import { boatInput, tripInput } from '../../../shared/test/factories';

async function ownersRecord(owner, collection, input) {
  const request = [`/${collection}/${randomUUID()}`, { ...input, editedAt: '2027-01-01T00:00:00Z' }];
  await owner.put(...request);
  return request;
}

export default {
  listTrips: { expected: [401, 200, 200, 200] },
  putTrip: { expected: [401, 200, 404, 404], request: ({ owner }) => ownersRecord(owner, 'trips', tripInput()) },
  deleteTrip: {
    expected: [401, 200, 404, 404],
    request: async ({ owner }) => (await ownersRecord(owner, 'trips', tripInput())).slice(0, 1),
  },
  listBoats: { expected: [401, 200, 200, 200] },
  putBoat: { expected: [401, 200, 404, 404], request: ({ owner }) => ownersRecord(owner, 'boats', boatInput()) },
  deleteBoat: {
    expected: [401, 200, 404, 404],
    request: async ({ owner }) => (await ownersRecord(owner, 'boats', boatInput())).slice(0, 1),
  },
};

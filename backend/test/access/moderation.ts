import { businessInput } from '../../../shared/test/factories';
import { ownerlessBusiness } from '../support/moderation';

const MODERATORS_ONLY = [401, 403, 403, 200];

export default {
  createReport: {
    expected: [401, 403, 201, 201],
    request: async ({ server, owner }) => [
      '/reports',
      { targetType: 'business', targetId: (await server.approvedBusiness(owner)).id, reason: 'closed' },
    ],
  },
  moderationQueue: { expected: MODERATORS_ONLY },
  hiddenItems: { expected: MODERATORS_ONLY },
  moderationLog: { expected: MODERATORS_ONLY },
  moderate: {
    expected: MODERATORS_ONLY,
    request: async ({ owner }) => [
      `/moderation/business/${(await owner.post('/businesses', businessInput())).id}`,
      { action: 'approve' },
    ],
  },
  claimBusiness: {
    expected: [401, 201, 201, 201],
    request: async () => [`/businesses/${(await ownerlessBusiness())._id}/claims`, {}],
  },
  myClaims: { expected: [401, 200, 200, 200] },
};

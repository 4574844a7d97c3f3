import { listingInput } from '../../../shared/test/factories';

export default {
  listListings: { expected: [200, 200, 200, 200] },
  createListing: { expected: [401, 201, 201, 201], request: () => ['/listings', listingInput()] },
};

import { listingInput } from '../../../shared/test/factories';

const postedId = async (owner) => (await owner.post('/listings', listingInput())).id;
const onPosted =
  (suffix, body?) =>
  async ({ owner }) => [`/listings/${await postedId(owner)}${suffix}`, body];
const onFavorite = async ({ owner }) => [`/me/favorites/listing/${await postedId(owner)}`];

export default {
  listListings: { expected: [200, 200, 200, 200] },
  countListings: { expected: [200, 200, 200, 200] },
  getListing: {
    expected: [404, 200, 404, 200],
    request: async ({ owner }) => {
      const id = await postedId(owner);
      await owner.post(`/listings/${id}/status`, { status: 'paused' });
      return [`/listings/${id}`];
    },
  },
  similarListings: { expected: [200, 200, 200, 200], request: onPosted('/similar') },
  createListing: { expected: [401, 201, 201, 201], request: () => ['/listings', listingInput()] },
  updateListing: { expected: [401, 200, 403, 403], request: onPosted('', { price: 14000 }) },
  setListingStatus: { expected: [401, 200, 403, 403], request: onPosted('/status', { status: 'sold' }) },
  confirmListing: { expected: [401, 200, 403, 403], request: onPosted('/confirm') },
  deleteListing: { expected: [401, 204, 403, 403], request: onPosted('') },
  myListings: { expected: [401, 200, 200, 200] },
  myFavorites: {
    expected: [401, 200, 200, 200],
    request: async (people) => {
      await people.owner.put(...(await onFavorite(people)));
      return ['/me/favorites'];
    },
  },
  myFavoriteIds: { expected: [401, 200, 200, 200] },
  addFavorite: { expected: [401, 204, 204, 204], request: onFavorite },
  removeFavorite: { expected: [401, 204, 204, 204], request: onFavorite },
};

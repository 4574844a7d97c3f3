const STARS = { stars: 4 };

/** A business of someone else's that the owner has reviewed. */
async function reviewedPath({ server, owner }) {
  const path = `/businesses/${(await server.approvedBusiness(await server.newUser())).id}/review`;
  await owner.put(path, STARS);
  return path;
}

/** A review, already answered, of the owner's business. */
async function replyPath({ server, owner, other }) {
  const business = await server.approvedBusiness(owner);
  const path = `/reviews/${(await other.put(`/businesses/${business.id}/review`, STARS)).id}/reply`;
  await owner.put(path, { comment: 'Gracias' });
  return path;
}

export default {
  listReviews: { expected: [200, 200, 200, 200], request: async (people) => [`${await reviewedPath(people)}s`] },
  getMyReview: { expected: [401, 200, 200, 200], request: async (people) => [await reviewedPath(people)] },
  putReview: {
    expected: [401, 403, 200, 200],
    request: async ({ server, owner }) => [`/businesses/${(await server.approvedBusiness(owner)).id}/review`, STARS],
  },
  deleteReview: { expected: [401, 204, 404, 404], request: async (people) => [await reviewedPath(people)] },
  myReviews: {
    expected: [401, 200, 200, 200],
    request: (people) => reviewedPath(people).then(() => ['/me/reviews']),
  },
  putReply: {
    expected: [401, 200, 403, 403],
    request: async (people) => [await replyPath(people), { comment: 'Muchas gracias' }],
  },
  deleteReply: { expected: [401, 204, 403, 403], request: async (people) => [await replyPath(people)] },
};

import type { reviewRoutes } from '@delta/shared/routes/review.routes';
import { deleteReply, saveReply } from '../services/reply.service';
import { deleteReview, ownReview, reviewsBy, reviewsOf } from '../services/review.service';
import { saveReview } from '../services/saveReview.service';
import type { Handlers } from './handlers';

export const reviewHandlers: Handlers<typeof reviewRoutes> = {
  listReviews: ({ params, query, user }) => reviewsOf(params.id, query, user),
  getMyReview: ({ user, params }) => ownReview(user, params.id),
  putReview: ({ user, params, body }) => saveReview(user, params.id, body),
  deleteReview: ({ user, params }) => deleteReview(user, params.id),
  myReviews: ({ user, query }) => reviewsBy(user, query),
  putReply: ({ user, params, body }) => saveReply(user, params.id, body),
  deleteReply: ({ user, params }) => deleteReply(user, params.id),
};

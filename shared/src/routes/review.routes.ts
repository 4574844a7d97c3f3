import { idParams, noContent } from '../schemas/common';
import { pageOf, pageQuerySchema } from '../schemas/query';
import {
  ownReviewSchema,
  replyInputSchema,
  reviewInputSchema,
  reviewQuerySchema,
  reviewSchema,
} from '../schemas/review';
import type { RouteTable } from './route';

export const reviewRoutes = {
  listReviews: {
    method: 'GET',
    path: '/businesses/:id/reviews',
    access: 'public',
    summary: "A business's visible reviews: newest, best or worst first.",
    params: idParams,
    query: reviewQuerySchema,
    response: pageOf(reviewSchema),
  },
  getMyReview: {
    method: 'GET',
    path: '/businesses/:id/review',
    access: 'user',
    summary: "The caller's review of a business, visible or hidden, or null.",
    params: idParams,
    response: reviewSchema.nullable(),
  },
  putReview: {
    method: 'PUT',
    path: '/businesses/:id/review',
    access: 'user',
    summary: "Writes or edits the caller's review. One that a moderator hid stays hidden.",
    params: idParams,
    body: reviewInputSchema,
    response: reviewSchema,
  },
  deleteReview: {
    method: 'DELETE',
    path: '/businesses/:id/review',
    access: 'user',
    summary: "Deletes the caller's review.",
    params: idParams,
    response: noContent,
  },
  myReviews: {
    method: 'GET',
    path: '/me/reviews',
    access: 'user',
    summary: "The caller's reviews, hidden ones included.",
    query: pageQuerySchema,
    response: pageOf(ownReviewSchema),
  },
  putReply: {
    method: 'PUT',
    path: '/reviews/:id/reply',
    access: 'user',
    summary: "Writes or edits the business owner's one reply to a review.",
    params: idParams,
    body: replyInputSchema,
    response: reviewSchema,
  },
  deleteReply: {
    method: 'DELETE',
    path: '/reviews/:id/reply',
    access: 'user',
    summary: "Deletes the business owner's reply.",
    params: idParams,
    response: noContent,
  },
} as const satisfies RouteTable;

import type { Review } from '@delta/shared/schemas/review';
import { defineModel, type Stored } from './defineModel';

export type ReviewRecord = Stored<Review>;

export const ReviewModel = defineModel<ReviewRecord>(
  'reviews',
  [{ businessId: 1, authorId: 1 }, { unique: true }],
  [{ authorId: 1 }],
);

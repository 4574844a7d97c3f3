import * as z from 'zod';
import { idSchema, instantSchema } from './common';
import { optionalField, requiredTextField, textField } from './fields';
import { pageQueryFields } from './query';

export const MAX_COMMENT_LENGTH = 500;

const visibilitySchema = z.enum(['visible', 'hidden']);

export const replySchema = z.object({
  comment: z.string(),
  status: visibilitySchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Reply = z.infer<typeof replySchema>;

export const reviewSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  authorId: idSchema,
  authorName: z.string(),
  stars: z.number(),
  comment: z.string().nullable(),
  status: visibilitySchema,
  /** The business owner's answer. */
  reply: replySchema.nullable(),
  createdAt: instantSchema,
  /** Moves only when the author edits, so a later value means "edited". */
  updatedAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewInputSchema = z.object({
  stars: z.number().int().min(1, 'stars_required').max(5, 'stars_required'),
  comment: optionalField(textField(MAX_COMMENT_LENGTH)),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const replyInputSchema = z.object({ comment: requiredTextField(MAX_COMMENT_LENGTH) });
export type ReplyInput = z.output<typeof replyInputSchema>;

/** A review in its author's own list. The name is null while the business is out of public view. */
export const ownReviewSchema = reviewSchema.extend({ businessName: z.string().nullable() });
export type OwnReview = z.infer<typeof ownReviewSchema>;

export const REVIEW_SORTS = ['newest', 'best', 'worst'] as const;
export type ReviewSort = (typeof REVIEW_SORTS)[number];

export const reviewQuerySchema = z.object({ sort: z.enum(REVIEW_SORTS).default('newest'), ...pageQueryFields });
export type ReviewQuery = z.output<typeof reviewQuerySchema>;

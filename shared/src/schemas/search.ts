import * as z from 'zod';
import { businessSchema, categorySchema } from './business';
import { listingSchema } from './listing';

const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;

export const searchQuerySchema = z.object({ q: z.string().trim().min(MIN_SEARCH_LENGTH).max(MAX_SEARCH_LENGTH) });

const suggestionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('category'), category: categorySchema }),
  z.object({ type: z.literal('business'), business: businessSchema }),
]);
export type Suggestion = z.infer<typeof suggestionSchema>;

export const searchResultsSchema = z.object({
  /** Trades, brokers and dealers. */
  businesses: z.array(businessSchema),
  listings: z.array(listingSchema),
  places: z.array(businessSchema),
  rentals: z.array(businessSchema),
  suggestions: z.array(suggestionSchema),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

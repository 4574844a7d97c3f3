import * as z from 'zod';
import { businessSchema } from './business';
import { idSchema, instantSchema } from './common';
import { listingSchema } from './listing';

export const favoriteTargetSchema = z.object({ targetType: z.enum(['business', 'listing']), targetId: idSchema });
export type FavoriteTarget = z.infer<typeof favoriteTargetSchema>;

/** Both records are null while the target is paused or hidden. A sold listing comes without its contacts. */
export const favoriteSchema = favoriteTargetSchema.extend({
  id: idSchema,
  createdAt: instantSchema,
  business: businessSchema.nullable(),
  listing: listingSchema.nullable(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

export const favoriteIdsSchema = z.object({ business: z.array(idSchema), listing: z.array(idSchema) });
export type FavoriteIds = z.infer<typeof favoriteIdsSchema>;

import * as z from 'zod';
import { SELLER_TYPES } from '../rules/sections';
import { currencySchema, idSchema, instantSchema, photoUrlSchema } from './common';
import {
  CONTACT_REQUIRED,
  contactFields,
  countField,
  hasContact,
  measureField,
  optionalField,
  priceField,
  requiredTextField,
  textField,
} from './fields';
import { pageQueryFields, queryNumber } from './query';

export const MAX_LISTING_PHOTOS = 10;
export const LISTING_KINDS = ['boat', 'part', 'accessory'] as const;
export const CONDITIONS = ['new', 'used'] as const;

const kindSchema = z.enum(LISTING_KINDS);
const conditionSchema = z.enum(CONDITIONS);
const sellerTypeSchema = z.enum(SELLER_TYPES);
export const listingStatusSchema = z.enum(['active', 'paused', 'sold', 'hidden']);
export type ListingStatus = z.infer<typeof listingStatusSchema>;

/** What buyers see. A business listing shows its business's name and contacts. */
export const listingSchema = z.object({
  id: idSchema,
  sellerId: idSchema,
  sellerName: z.string(),
  sellerType: sellerTypeSchema,
  businessId: idSchema.nullable(),
  kind: kindSchema,
  title: z.string(),
  description: z.string(),
  price: z.number(),
  currency: currencySchema,
  condition: conditionSchema,
  zone: z.string().nullable(),
  boatType: z.string().nullable(),
  lengthM: z.number().nullable(),
  year: z.number().nullable(),
  engine: z.string().nullable(),
  engineHours: z.number().nullable(),
  phone: z.string().nullable(),
  messageNumber: z.string().nullable(),
  email: z.string().nullable(),
  photoUrls: z.array(z.string()),
  status: listingStatusSchema,
  priceCut: z.object({ previousPrice: z.number(), at: instantSchema }).nullable(),
  /** When the seller last said that it is still for sale. */
  confirmedAt: instantSchema,
  createdAt: instantSchema,
});
export type Listing = z.infer<typeof listingSchema>;

/** What its seller and the moderators see. */
export const managedListingSchema = listingSchema.extend({ reportCount: z.number() });
export type ManagedListing = z.infer<typeof managedListingSchema>;

export const listingInputSchema = z
  .object({
    businessId: optionalField(idSchema),
    kind: kindSchema,
    title: requiredTextField(100),
    description: textField(4000).default(''),
    price: priceField,
    currency: currencySchema,
    condition: conditionSchema,
    zone: optionalField(textField(80)),
    boatType: optionalField(textField(40)),
    lengthM: optionalField(measureField(150)),
    year: optionalField(countField(1850, 2100)),
    engine: optionalField(textField(80)),
    engineHours: optionalField(countField(0, 200_000)),
    ...contactFields,
    photoUrls: z.array(photoUrlSchema).max(MAX_LISTING_PHOTOS).default([]),
  })
  .refine((listing) => listing.businessId !== null || hasContact(listing), CONTACT_REQUIRED);
export type ListingInput = z.output<typeof listingInputSchema>;

export const listingQuerySchema = z
  .object({
    kind: kindSchema.optional(),
    condition: conditionSchema.optional(),
    sellerType: sellerTypeSchema.optional(),
    currency: currencySchema.optional(),
    minPrice: queryNumber().optional(),
    maxPrice: queryNumber().optional(),
    sort: z.enum(['newest', 'price_asc', 'price_desc']).default('newest'),
    ...pageQueryFields,
  })
  // Prices are never converted, so comparing them needs a currency.
  .refine(
    ({ currency, minPrice, maxPrice, sort }) =>
      currency !== undefined || (minPrice === undefined && maxPrice === undefined && sort === 'newest'),
    { path: ['currency'], message: 'required' },
  );
export type ListingQuery = z.output<typeof listingQuerySchema>;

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
export const LISTING_STATUSES = ['active', 'paused', 'sold', 'hidden'] as const;
export const LISTING_SORTS = ['newest', 'price_asc', 'price_desc'] as const;
export type ListingKind = (typeof LISTING_KINDS)[number];
export type ListingSort = (typeof LISTING_SORTS)[number];

const kindSchema = z.enum(LISTING_KINDS);
const conditionSchema = z.enum(CONDITIONS);
const sellerTypeSchema = z.enum(SELLER_TYPES);
export const listingStatusSchema = z.enum(LISTING_STATUSES);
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

export const listingDetailSchema = z.union([managedListingSchema, listingSchema]);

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

const filterFields = {
  q: textField(100).optional(),
  kind: kindSchema.optional(),
  condition: conditionSchema.optional(),
  sellerType: sellerTypeSchema.optional(),
  businessId: idSchema.optional(),
  zone: textField(80).optional(),
  boatType: textField(40).optional(),
  currency: currencySchema.optional(),
  minPrice: queryNumber().optional(),
  maxPrice: queryNumber().optional(),
  minLength: queryNumber().optional(),
  maxLength: queryNumber().optional(),
  minYear: queryNumber().optional(),
  maxYear: queryNumber().optional(),
  postedAfter: instantSchema.optional(),
};
export type ListingFilter = z.output<z.ZodObject<typeof filterFields>>;

/** Prices are never converted, so comparing them needs a currency. */
function hasCurrencyIfNeeded({ currency, minPrice, maxPrice, sort = 'newest' }: MarketSearch): boolean {
  return currency !== undefined || (minPrice === undefined && maxPrice === undefined && sort === 'newest');
}
const CURRENCY_REQUIRED = { path: ['currency'], message: 'required' };

/** What a buyer asks of the Market: a filter and an order. */
export type MarketSearch = ListingFilter & { sort?: ListingSort };
export const marketSearchSchema = z
  .object({ ...filterFields, sort: z.enum(LISTING_SORTS).optional() })
  .refine(hasCurrencyIfNeeded, CURRENCY_REQUIRED);

export const listingFilterSchema = z.object(filterFields).refine(hasCurrencyIfNeeded, CURRENCY_REQUIRED);

export const listingQuerySchema = z
  .object({ ...filterFields, sort: z.enum(LISTING_SORTS).default('newest'), ...pageQueryFields })
  .refine(hasCurrencyIfNeeded, CURRENCY_REQUIRED);
export type ListingQuery = z.output<typeof listingQuerySchema>;

export const ownListingQuerySchema = z.object({
  q: filterFields.q,
  status: listingStatusSchema.optional(),
  ...pageQueryFields,
});
export type OwnListingQuery = z.output<typeof ownListingQuerySchema>;

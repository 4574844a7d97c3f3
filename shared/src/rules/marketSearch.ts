import * as z from 'zod';
import { currencySchema } from '../schemas/common';
import { costField, countField, measureField, optionalField, textField } from '../schemas/fields';
import { CONDITIONS, LISTING_KINDS, type MarketSearch } from '../schemas/listing';
import { SELLER_TYPES } from './sections';

/** The filters that a buyer sees as one and removes together. Prices mean nothing without their currency. */
export const FILTER_GROUPS = {
  condition: ['condition'],
  sellerType: ['sellerType'],
  price: ['currency', 'minPrice', 'maxPrice', 'sort'],
  zone: ['zone'],
  boatType: ['boatType'],
  length: ['minLength', 'maxLength'],
  year: ['minYear', 'maxYear'],
} as const satisfies Record<string, readonly (keyof MarketSearch)[]>;
export type FilterGroup = keyof typeof FILTER_GROUPS;

const BOAT_GROUPS: readonly FilterGroup[] = ['boatType', 'length', 'year'];
const RANGES = [
  ['minPrice', 'maxPrice'],
  ['minLength', 'maxLength'],
  ['minYear', 'maxYear'],
] as const;

export function activeFilters(search: MarketSearch): FilterGroup[] {
  const groups = Object.keys(FILTER_GROUPS) as FilterGroup[];
  return groups.filter((group) => FILTER_GROUPS[group].some((field) => search[field] !== undefined));
}

export function withoutFilters(search: MarketSearch, groups: readonly FilterGroup[]): MarketSearch {
  const dropped = groups.flatMap((group) => FILTER_GROUPS[group].map((field) => [field, undefined]));
  return tidySearch({ ...search, ...Object.fromEntries(dropped) });
}

/** One form for each search: nothing empty, nothing that cannot apply, and its fields in one order. */
export function tidySearch(search: { [Field in keyof MarketSearch]?: MarketSearch[Field] | null }): MarketSearch {
  const inapplicable = [...(search.currency ? [] : ['price' as const]), ...(mayBeBoat(search) ? [] : BOAT_GROUPS)];
  const dropped = new Set<string>(inapplicable.flatMap((group) => FILTER_GROUPS[group]));
  if (search.sort === 'newest') dropped.add('sort');
  const kept = Object.entries(search).filter(([field, value]) => value && !dropped.has(field));
  return Object.fromEntries(kept.sort(([a], [b]) => (a < b ? -1 : 1)));
}

export function mayBeBoat({ kind }: { kind?: string | null }): boolean {
  return !kind || kind === 'boat';
}

export function isSameSearch(a: MarketSearch, b: MarketSearch): boolean {
  const filterOf = (search: MarketSearch): string => JSON.stringify(tidySearch({ ...search, sort: undefined }));
  return filterOf(a) === filterOf(b);
}

/** The filter form, as typed. */
export const filterFormSchema = z
  .object({
    kind: z.enum(LISTING_KINDS).nullable(),
    condition: z.enum(CONDITIONS).nullable(),
    sellerType: z.enum(SELLER_TYPES).nullable(),
    currency: currencySchema.nullable(),
    minPrice: costField,
    maxPrice: costField,
    zone: textField(80),
    boatType: textField(40).nullable(),
    minLength: optionalField(measureField(150)),
    maxLength: optionalField(measureField(150)),
    minYear: optionalField(countField(1850, 2100)),
    maxYear: optionalField(countField(1850, 2100)),
  })
  .superRefine((form, context) => {
    if ((form.minPrice || form.maxPrice) && !form.currency)
      context.addIssue({ code: 'custom', path: ['currency'], message: 'required' });
    for (const [min, max] of RANGES) {
      if (form[max] && form[max] < (form[min] ?? 0))
        context.addIssue({ code: 'custom', path: [max], message: 'below_minimum' });
    }
  });

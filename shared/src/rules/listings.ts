import { contactFields } from '../schemas/fields';
import type { Listing, ListingInput, ListingStatus } from '../schemas/listing';
import { DAY_MS } from './deltaTime';

const CONFIRM_AFTER_DAYS = 60;

/** What the editor offers until a price is typed: boats are quoted in dollars, and gear in pesos. */
export const USUAL_CURRENCY = { boat: 'USD', part: 'ARS', accessory: 'ARS' } as const;

/** What a seller may do in each state. Only moderation leads into or out of `hidden`. */
export const SELLER_LIFECYCLE = {
  active: { next: ['paused', 'sold'], editable: true },
  paused: { next: ['active'], editable: true },
  sold: { next: [], editable: false },
  hidden: { next: [], editable: true },
} as const satisfies Record<ListingStatus, { next: readonly ListingStatus[]; editable: boolean }>;

export function sellerCanMove(from: ListingStatus, to: ListingStatus): boolean {
  return SELLER_LIFECYCLE[from].next.some((status) => status === to);
}

type Price = Pick<Listing, 'price' | 'currency'>;
type Priced = Price & Pick<Listing, 'priceCut'>;

/** The cut that a listing shows after its price is set. A rise or another currency ends an earlier cut. */
export function priceCutAfter(current: Priced, next: Price, at: string): Listing['priceCut'] {
  if (next.currency !== current.currency || next.price > current.price) return null;
  return next.price < current.price ? { previousPrice: current.price, at } : current.priceCut;
}

/** Whole per cent, rounded down so that a cut is never overstated. Zero for none, or for less than one. */
export function cutPercent({ price, priceCut }: Priced): number {
  return priceCut ? Math.floor(((priceCut.previousPrice - price) * 100) / priceCut.previousPrice) : 0;
}

export function needsConfirming(
  { status, confirmedAt }: Pick<Listing, 'status' | 'confirmedAt'>,
  now: number,
): boolean {
  return status === 'active' && now - Date.parse(confirmedAt) >= CONFIRM_AFTER_DAYS * DAY_MS;
}

/** Whether a listing says what the input says. A business listing shows its business's contacts, not the input's. */
export function saysTheSame(listing: Listing, input: ListingInput): boolean {
  return (Object.keys(input) as (keyof ListingInput)[])
    .filter((field) => input.businessId === null || !(field in contactFields))
    .every((field) => JSON.stringify(listing[field]) === JSON.stringify(input[field]));
}

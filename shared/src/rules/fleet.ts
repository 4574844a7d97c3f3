import type { Currency } from '../schemas/common';
import type { FleetItem } from '../schemas/fleet';

/** Shortest first. Each names a price field of a fleet item. */
export const RENTAL_PERIODS = ['pricePerHour', 'priceHalfDay', 'priceDay'] as const;
export type RentalPeriod = (typeof RENTAL_PERIODS)[number];

export interface RentalPrice {
  period: RentalPeriod;
  amount: number;
  currency: Currency;
}

export function pricesOf(item: FleetItem): RentalPrice[] {
  return RENTAL_PERIODS.flatMap((period) => {
    const amount = item[period];
    return amount === null ? [] : [{ period, amount, currency: item.currency }];
  });
}

/** The lowest price in each currency that the fleet uses: amounts in different currencies are never compared. */
export function lowestPrices(fleet: readonly FleetItem[]): RentalPrice[] {
  const lowest = new Map<Currency, RentalPrice>();
  for (const price of fleet.flatMap(pricesOf)) {
    if (price.amount < (lowest.get(price.currency)?.amount ?? Infinity)) lowest.set(price.currency, price);
  }
  return [...lowest.values()];
}

import { deltaDay } from '@delta/shared/rules/deltaTime';
import type { Currency } from '@delta/shared/schemas/common';
import type { Format } from './format';

/** Stands for what the boat's data cannot tell. */
const UNKNOWN = '—';

/** An estimated amount, in whole pesos or in dollars and cents. */
export function estimateText(amount: number | null, currency: Currency, format: Format): string {
  if (amount === null) return UNKNOWN;
  return format.money(currency === 'ARS' ? Math.round(amount) : Math.round(amount * 100) / 100, currency);
}

export function litresText(litres: number | null, format: Format): string {
  return litres === null ? UNKNOWN : `${format.number(litres, 1)} L`;
}

/** The time, after its day when that is not the trip's own. */
export function tripTimeText(instant: number, tripDate: string, format: Format): string {
  const day = deltaDay(instant);
  return day === tripDate ? format.time(instant) : `${format.day(day)} ${format.time(instant)}`;
}

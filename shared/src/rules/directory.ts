import type { Business } from '../schemas/business';
import type { Category } from './sections';
import { foldText } from './text';

/** How a speciality names a second trade, in either language. */
const TRADE_WORDS: Partial<Record<Category, RegExp>> = {
  electrician: /\belectric/,
  tarpaulin: /\b(lon(a|er)|toldo|capota|tarpaulin|canvas)/,
  carpentry: /\bcarp[ie]nt/,
  mechanic: /\bmech?anic/,
  upholstery: /\b(tapi[cz]|upholster)/,
};

/** True for a business's own category, and for a trade that it gives as a speciality. */
export function offersTrade(business: Pick<Business, 'category' | 'specialities'>, trade: Category): boolean {
  return business.category === trade || business.specialities.some((name) => TRADE_WORDS[trade]?.test(foldText(name)));
}

/** Reads a typed list: separated by commas, semicolons or lines, without blanks or repeats. */
export function parseSpecialities(typed: string): string[] {
  return distinctNames(typed.split(/[,;\n]/));
}

/** The zones to filter by, in alphabetical order. */
export function zonesOf(businesses: readonly Pick<Business, 'zone'>[]): string[] {
  return distinctNames(businesses.map(({ zone }) => zone)).sort((a, b) => foldText(a).localeCompare(foldText(b)));
}

/** Keeps the first spelling of names that differ only in case, accents or spacing. */
function distinctNames(names: readonly string[]): string[] {
  const spellings = new Map<string, string>();
  for (const name of names) {
    const folded = foldText(name);
    if (folded && !spellings.has(folded)) spellings.set(folded, name.trim());
  }
  return [...spellings.values()];
}

export const SECTION_CATEGORIES = {
  directory: ['electrician', 'tarpaulin', 'carpentry', 'mechanic', 'upholstery', 'other_service'],
  places: ['restaurant', 'beach_bar', 'marina', 'poi'],
  sellers: ['broker', 'dealer'],
  rentals: ['rental'],
} as const;

export type Section = keyof typeof SECTION_CATEGORIES;
export type Category = (typeof SECTION_CATEGORIES)[Section][number];

export const SECTIONS = Object.keys(SECTION_CATEGORIES) as Section[];
export const CATEGORIES: readonly Category[] = Object.values(SECTION_CATEGORIES).flat();

const SECTION_OF = Object.fromEntries(
  SECTIONS.flatMap((section) => SECTION_CATEGORIES[section].map((category) => [category, section])),
) as Record<Category, Section>;

export function sectionOf(category: Category): Section {
  return SECTION_OF[category];
}

export const SELLER_TYPES = ['private', 'broker', 'dealer'] as const;
export type SellerType = (typeof SELLER_TYPES)[number];

export function sellerTypeOf(business: { category: Category } | null | undefined): SellerType {
  if (!business) return 'private';
  return business.category === 'broker' ? 'broker' : 'dealer';
}

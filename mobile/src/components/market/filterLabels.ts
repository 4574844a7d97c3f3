import { activeFilters, type FilterGroup } from '@delta/shared/rules/marketSearch';
import type { MarketSearch } from '@delta/shared/schemas/listing';
import { t } from 'i18next';
import { dotted, type Format } from '../../i18n/format';

function range(min: number | undefined, max: number | undefined, write: (value: number) => string): string | undefined {
  if (min && max) return t('marketFilters.between', { min: write(min), max: write(max) });
  if (min) return t('marketFilters.from', { min: write(min) });
  return max ? t('marketFilters.upTo', { max: write(max) }) : undefined;
}

const LABELS: Record<FilterGroup, (search: MarketSearch, format: Format) => string | undefined> = {
  condition: ({ condition }) => condition && t(`condition.${condition}`),
  sellerType: ({ sellerType }) => sellerType && t(`sellerType.${sellerType}`),
  price: ({ currency, minPrice, maxPrice }, format) =>
    currency && (range(minPrice, maxPrice, (price) => format.money(price, currency)) ?? t(`currencyName.${currency}`)),
  zone: ({ zone }) => zone,
  boatType: ({ boatType }, format) => boatType && format.boatType(boatType),
  length: ({ minLength, maxLength }, format) => range(minLength, maxLength, (metres) => `${format.number(metres)} m`),
  year: ({ minYear, maxYear }) => range(minYear, maxYear, String),
};

export function filterLabel(group: FilterGroup, search: MarketSearch, format: Format): string {
  return LABELS[group](search, format) ?? '';
}

export function searchLabel(search: MarketSearch, format: Format): string {
  const filters = activeFilters(search).map((group) => filterLabel(group, search, format));
  return dotted(search.q, search.kind && t(`listingKinds.${search.kind}`), ...filters);
}

import { sectionOf } from '@delta/shared/rules/sections';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTailoring } from '../../hooks/useTailoring';
import { Chip, ChipRow } from '../ui/Chip';
import type { PlaceSearch } from './usePlaceSearch';

export function CategoryChips({ search, onOpenFilters }: { search: PlaceSearch; onOpenFilters(): void }): ReactElement {
  const { t } = useTranslation();
  const categories = useTailoring().categoryOrder.filter((category) => sectionOf(category) === 'places');
  const { filters, filterCount, change } = search;
  return (
    <ChipRow>
      <Chip
        role="button"
        icon={SlidersHorizontal}
        label={filterCount ? t('places.filtersOn', { count: filterCount }) : t('places.filters')}
        selected={filterCount > 0}
        onPress={onOpenFilters}
      />
      {[undefined, ...categories].map((category) => (
        <Chip
          key={category ?? 'all'}
          label={category ? t(`categories.${category}`) : t('common.all')}
          selected={filters.category === category}
          onPress={() => change({ category })}
        />
      ))}
    </ChipRow>
  );
}

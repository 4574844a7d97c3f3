import type { PlaceFilters } from '@delta/shared/rules/discovery';
import { AMENITIES } from '@delta/shared/schemas/business';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Chip, ChipRow } from '../ui/Chip';
import { AMENITY_ICONS } from './amenityIcons';
import type { PlaceSearch } from './usePlaceSearch';

interface Props {
  search: PlaceSearch;
}

/** The filters most asked for, one tap away, after those that were set elsewhere. */
export function QuickFilters({ search }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { collection, area, minRating } = search.filters;
  const removable: [label: string | 0 | undefined, without: PlaceFilters][] = [
    [collection && t(`places.collections.${collection}`), { collection: undefined }],
    [area, { area: undefined }],
    [minRating && `★ ${t('places.ratingFrom', { stars: format.number(minRating) })}`, { minRating: undefined }],
  ];
  return (
    <ChipRow>
      {removable.map(([name, without], index) =>
        name ? (
          <Chip
            key={index}
            role="button"
            selected
            removable
            label={name}
            spokenLabel={t('places.removeFilter', { name })}
            onPress={() => search.change(without)}
          />
        ) : null,
      )}
      <HereAndNowChips search={search} />
      <AmenityChips search={search} />
    </ChipRow>
  );
}

export function HereAndNowChips({ search }: Props): ReactElement {
  const { t } = useTranslation();
  const { openNow, nearMe } = search.filters;
  return (
    <>
      <Chip
        role="checkbox"
        icon={Clock}
        label={t('places.openNow')}
        selected={openNow}
        onPress={() => search.change({ openNow: !openNow })}
      />
      {search.canLocate && (
        <Chip
          role="checkbox"
          icon={Navigation}
          label={t(search.isLocating ? 'places.locating' : 'places.nearMe')}
          selected={nearMe}
          onPress={search.toggleNearMe}
        />
      )}
    </>
  );
}

export function AmenityChips({ search }: Props): ReactElement[] {
  const { t } = useTranslation();
  return AMENITIES.map((amenity) => (
    <Chip
      key={amenity}
      role="checkbox"
      icon={AMENITY_ICONS[amenity]}
      label={t(`amenity.${amenity}`)}
      selected={search.filters.amenities?.includes(amenity)}
      onPress={() => search.toggleAmenity(amenity)}
    />
  ));
}

import { areasWithPlaces, NEAR_ME_KM } from '@delta/shared/rules/discovery';
import { foldText } from '@delta/shared/rules/text';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Checkbox, Choice } from '../form/ChoiceField';
import { FieldFrame } from '../form/FieldFrame';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { SearchBar } from '../ui/SearchBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { AmenityChips, HereAndNowChips } from './FilterChips';
import type { PlaceSearch } from './usePlaceSearch';

const MIN_RATINGS = [3, 4, 4.5];
const AREAS_SHOWN = 8;

export function FiltersSheet({ search, onClose }: { search: PlaceSearch; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { filters, change, found } = search;
  const count = found?.places.length ?? 0;
  const ratings = MIN_RATINGS.map((value) => ({
    value,
    icon: Star,
    label: t('places.ratingFrom', { stars: format.number(value) }),
  }));
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        compact
        tone="tinted"
        label={t('common.clear')}
        spokenLabel={t('places.clearFilters')}
        onPress={search.clear}
        className="grow"
      />
      <Button
        compact
        label={count ? t('places.show', { count }) : t('places.noMatch.title')}
        onPress={onClose}
        className="grow"
      />
    </View>
  );
  return (
    <Sheet title={t('places.filters')} onClose={onClose} footer={footer}>
      <View className="flex-row flex-wrap gap-2">
        <HereAndNowChips search={search} />
      </View>
      {filters.nearMe && (
        <Text variant="detail">{t('places.nearMeHint', { distance: format.distance(NEAR_ME_KM) })}</Text>
      )}
      <FieldFrame label={t('places.amenities')}>
        <View className="flex-row flex-wrap gap-2">
          <AmenityChips search={search} />
        </View>
      </FieldFrame>
      {found?.unconfirmedCount ? (
        <Checkbox
          label={`${t('places.includeUnconfirmed')} (${found.unconfirmedCount})`}
          value={Boolean(filters.withUnconfirmed)}
          onChange={(withUnconfirmed) => change({ withUnconfirmed })}
        />
      ) : null}
      <Choice
        label={t('places.minRating')}
        options={[{ value: undefined, label: t('places.anyRating') }, ...ratings]}
        value={filters.minRating}
        onChange={(minRating) => change({ minRating })}
      />
      <AreaChoice search={search} />
    </Sheet>
  );
}

function AreaChoice({ search: { source, around, filters, change } }: { search: PlaceSearch }): ReactElement | null {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const areas = useMemo(() => areasWithPlaces(source.items ?? [], around.waterways), [source.items, around.waterways]);
  const isChosen = (name: string): boolean => foldText(name) === foldText(filters.area ?? '');
  const names = areas
    .map(({ name }) => name)
    .filter((name) => foldText(name).includes(foldText(typed)))
    .slice(0, AREAS_SHOWN);
  if (filters.area && !names.some(isChosen)) names.unshift(filters.area);
  if (!areas.length && !filters.area) return null;
  return (
    <FieldFrame label={t('places.area')}>
      {areas.length > AREAS_SHOWN && <SearchBar label={t('places.findArea')} value={typed} onChangeText={setTyped} />}
      <View role="radiogroup" aria-label={t('places.area')} className="flex-row flex-wrap gap-2 pt-1">
        <Chip label={t('places.anywhere')} selected={!filters.area} onPress={() => change({ area: undefined })} />
        {names.map((area) => (
          <Chip key={area} label={area} selected={isChosen(area)} onPress={() => change({ area })} />
        ))}
      </View>
    </FieldFrame>
  );
}

import type { PlaceFilters } from '@delta/shared/rules/discovery';
import { SECTION_CATEGORIES } from '@delta/shared/rules/sections';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapView } from '../../components/map/mapTypes';
import { CategoryChips } from '../../components/places/CategoryChips';
import { FiltersSheet } from '../../components/places/FiltersSheet';
import { PlacesList } from '../../components/places/PlacesList';
import { PlacesMap } from '../../components/places/PlacesMap';
import { usePlaceSearch } from '../../components/places/usePlaceSearch';
import { PillSwitcher } from '../../components/ui/PillSwitcher';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../navigation/screenTable';
import type { PlacesParams } from './index';

export default function PlacesScreen({ route: { params } }: ScreenProps<PlacesParams['Places']>): ReactElement {
  const linked: PlaceFilters = {
    category: SECTION_CATEGORIES.places.find((category) => category === params?.category),
    openNow: params?.openNow === 'true',
    area: params?.river,
  };
  return <Places key={JSON.stringify(linked)} linked={linked} />;
}

function Places({ linked }: { linked: PlaceFilters }): ReactElement {
  const { t } = useTranslation();
  const search = usePlaceSearch(linked);
  const [mode, setMode] = useState<'list' | 'map'>('list');
  const [isFiltering, setFiltering] = useState(false);
  // Choosing another part of the Delta is the one filter that moves the map.
  const scope = JSON.stringify([search.filters.area, Boolean(search.filters.nearMe)]);
  const [left, setLeft] = useState<{ scope: string; view: MapView }>();
  const chips = <CategoryChips search={search} onOpenFilters={() => setFiltering(true)} />;
  const options = [
    { value: 'list', label: t('places.view.list'), icon: ListIcon },
    { value: 'map', label: t('places.view.map'), icon: MapIcon },
  ] as const;
  return (
    <Screen
      title={t('places.title')}
      subtitle={t('places.subtitle')}
      scrolls={false}
      headerContent={<PillSwitcher label={t('places.view.label')} options={options} value={mode} onChange={setMode} />}
    >
      {mode === 'list' ? (
        <PlacesList search={search} chips={chips} />
      ) : (
        <PlacesMap
          key={scope}
          search={search}
          chips={chips}
          lastView={left?.scope === scope ? left.view : undefined}
          onViewChange={(view) => setLeft({ scope, view })}
        />
      )}
      {isFiltering && <FiltersSheet search={search} onClose={() => setFiltering(false)} />}
    </Screen>
  );
}

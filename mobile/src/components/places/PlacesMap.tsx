import type { Bounds } from '@delta/shared/rules/bounds';
import { placesInView } from '@delta/shared/rules/discovery';
import { isInDelta } from '@delta/shared/rules/geo';
import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocate } from '../../hooks/useLocate';
import { useConnection } from '../../store/connection.store';
import { DeltaMap } from '../map/DeltaMap';
import type { MapProps, MapView } from '../map/mapTypes';
import { Notice } from '../ui/Badge';
import { Button, IconButton } from '../ui/Button';
import { Pending } from '../ui/States';
import { PlaceStrip } from './PlaceStrip';
import type { PlaceSearch } from './usePlaceSearch';

const STRIP_LENGTH = 20;
const AROUND_ME_ZOOM = 13;
const HEADER_CORNER = 24;
const GAP = 12;
const CHIPS_HEIGHT = 56;
// Not measured: the strip's height follows what is in view, and what is in view follows this.
const STRIP_HEIGHT = 160;

interface Props {
  search: PlaceSearch;
  chips: ReactElement;
  lastView?: MapView;
  onViewChange(view: MapView): void;
}

export function PlacesMap({ search, chips, lastView, onViewChange }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { found, filters, source, around } = search;
  const places = useMemo(() => found?.places ?? [], [found]);
  const pins = useMemo(
    () => places.map(({ id, name, category, lat, lng }) => ({ id, label: name, category, lat, lng })),
    [places],
  );
  const framesResults = !lastView && (filters.area || filters.nearMe);
  const [focus, setFocus] = useState<MapProps['focus']>(framesResults ? { points: places } : undefined);
  const [bounds, setBounds] = useState<Bounds>();
  const [selectedId, setSelectedId] = useState<string>();
  const inView = useMemo(() => bounds && placesInView(places, bounds, STRIP_LENGTH), [places, bounds]);
  const [locate, isLocating] = useLocate((point) => setFocus({ points: [point] }));
  // The map runs under the header's round corners, unless the offline banner is there.
  const tuck = useConnection((connection) => connection.offline) ? 0 : HEADER_CORNER;
  const { position } = around;
  const aroundMe = position && isInDelta(position) ? { ...position, zoom: AROUND_ME_ZOOM } : undefined;
  const wayOut = places.length
    ? { message: t('places.noneInView'), label: t('places.showAll'), onPress: () => setFocus({ points: places }) }
    : { message: t('places.noMatch.title'), label: t('places.clearFilters'), onPress: search.clear };

  return (
    <View className="flex-1" style={{ marginTop: -tuck }}>
      <DeltaMap
        {...{ pins, focus, selectedId }}
        framing="delta"
        startView={lastView ?? aroundMe}
        inset={{ top: tuck + CHIPS_HEIGHT, bottom: STRIP_HEIGHT }}
        onViewChange={(view, seen) => {
          setBounds(seen);
          onViewChange(view);
        }}
        onPinPress={(id) => navigation.navigate('Business', { id })}
        className="flex-1"
      />
      <View className="absolute inset-x-0" style={{ top: tuck + GAP }}>
        {chips}
      </View>
      {search.canLocate && (
        <View className="absolute left-4" style={{ top: tuck + CHIPS_HEIGHT + GAP }}>
          <IconButton
            icon={LocateFixed}
            label={t('places.centreOnMe')}
            busy={isLocating}
            onPress={locate}
            className="rounded-control bg-card shadow shadow-black/25"
          />
        </View>
      )}
      <View className="absolute inset-x-0 bottom-8">
        {inView?.length ? (
          <PlaceStrip
            // Other places make another strip, which starts at its first card.
            key={inView.map((place) => place.id).join()}
            places={inView}
            search={search}
            onFront={setSelectedId}
          />
        ) : (
          <View className="px-4">
            {!found && <Pending {...source} rows={1} />}
            {source.items?.length === 0 && <Notice message={t('places.empty.title')} />}
            {inView && source.items?.length ? (
              <Notice message={wayOut.message}>
                <Button compact label={wayOut.label} onPress={wayOut.onPress} />
              </Notice>
            ) : null}
          </View>
        )}
      </View>
    </View>
  );
}

import type { Point } from '@delta/shared/rules/geo';
import { nearestRiver } from '@delta/shared/rules/rivers';
import { sectionOf, type Category } from '@delta/shared/rules/sections';
import { foldText } from '@delta/shared/rules/text';
import { stopAt, type Stop } from '@delta/shared/rules/tripStages';
import { MAX_NAME_LENGTH } from '@delta/shared/schemas/trip';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBusinesses } from '../../hooks/useBusinesses';
import { useTailoring } from '../../hooks/useTailoring';
import { useCatalog } from '../../store/catalog.store';
import { useWaterways } from '../../store/chart.store';
import { BusinessCard } from '../business/BusinessCard';
import { TextBox } from '../form/TextField';
import { DeltaMap } from '../map/DeltaMap';
import { PinPicker } from '../map/PinPicker';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip, ChipRow } from '../ui/Chip';
import { List } from '../ui/List';
import { PinnedChips } from '../ui/PinnedChips';
import { ScrollArea } from '../ui/ScrollArea';
import { Text } from '../ui/Text';

const FREE_PIN = 'free-pin';
const NEIGHBOURHOOD_ZOOM = 13;

interface Props {
  onPick(stop: Stop): void;
}

/** The rest of the catalogue, nearest to the previous stop first. */
export function StopsFromList(props: Props & { typed: string; from?: Stop; onFreePin(): void }): ReactElement {
  const { typed, from, onPick, onFreePin } = props;
  const { t } = useTranslation();
  const { categoryOrder } = useTailoring();
  const [category, setCategory] = useState<Category>();
  const { lat, lng, placeId } = from ?? {};
  const source = useBusinesses(useMemo(() => ({ category, sort: 'distance', lat, lng }), [category, lat, lng]));
  const items = useMemo(() => {
    const words = foldText(typed).split(' ');
    return source.items?.filter(
      ({ id, name, zone }) => id !== placeId && words.every((word) => foldText(`${name} ${zone}`).includes(word)),
    );
  }, [source.items, typed, placeId]);
  const isPlace = (name: Category): number => Number(sectionOf(name) === 'places');
  const placesFirst = [...categoryOrder].sort((a, b) => isPlace(b) - isPlace(a));
  return (
    <>
      <PinnedChips>
        <ChipRow>
          <Chip label={t('common.all')} selected={!category} onPress={() => setCategory(undefined)} />
          {placesFirst.map((name) => (
            <Chip
              key={name}
              label={t(`categories.${name}`)}
              selected={name === category}
              onPress={() => setCategory(name)}
            />
          ))}
        </ChipRow>
      </PinnedChips>
      <List
        source={{ ...source, items }}
        renderItem={(place) => <BusinessCard business={place} from={from} onPress={() => onPick(stopAt(place))} />}
        empty={{
          icon: SearchX,
          title: t('tripPicker.noMatch'),
          message: t('tripPicker.noMatchMessage'),
          action: { label: t('tripPicker.markPin'), onPress: onFreePin },
        }}
      />
    </>
  );
}

export function StopsFromMap({ from, onPick }: Props & { from?: Stop }): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const nameOf = usePointName();
  const [chosen, setChosen] = useState<Stop>();
  const freePin = chosen?.placeId === null ? chosen : undefined;
  const pins = useMemo(() => {
    const places = catalog.businesses
      .all()
      .map(({ id, name, category, lat, lng }) => ({ id, label: name, category, lat, lng }));
    return freePin ? [...places, { id: FREE_PIN, label: freePin.label, lat: freePin.lat, lng: freePin.lng }] : places;
  }, [catalog, freePin]);
  function choosePlace(id: string): void {
    const place = catalog.businesses.get(id);
    if (place) setChosen(stopAt(place));
  }
  return (
    <View className="flex-1 gap-3 p-4">
      <DeltaMap
        pins={pins}
        framing="delta"
        startView={from && { lat: from.lat, lng: from.lng, zoom: NEIGHBOURHOOD_ZOOM }}
        selectedId={chosen && (chosen.placeId ?? FREE_PIN)}
        className="flex-1 rounded-panel"
        onPinPress={choosePlace}
        onMapPress={(point) => setChosen(stopAt({ ...point, name: nameOf(point) }))}
      />
      <Card className="p-3">
        <Text variant={chosen ? 'strong' : 'body'} aria-live="polite">
          {chosen?.label ?? t('tripPicker.mapHint')}
        </Text>
        <Button icon={Plus} label={t('tripPicker.add')} disabled={!chosen} onPress={() => chosen && onPick(chosen)} />
      </Card>
    </View>
  );
}

export function StopFromPin({ onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = usePointName();
  const [point, setPoint] = useState<Point | null>(null);
  const [name, setName] = useState('');
  const [wasTried, setTried] = useState(false);
  const add = (): void =>
    point ? onPick(stopAt({ lat: point.lat, lng: point.lng, name: name.trim() || nameOf(point) })) : setTried(true);
  return (
    <>
      <ScrollArea className="flex-1" contentContainerClassName="gap-4 p-4">
        <PinPicker
          label={t('tripPicker.position')}
          value={point}
          onChange={setPoint}
          error={wasTried && !point ? 'required' : undefined}
        />
        <TextBox
          label={t('tripRoute.label')}
          placeholder={point ? nameOf(point) : undefined}
          maxLength={MAX_NAME_LENGTH}
          value={name}
          onChangeText={setName}
        />
      </ScrollArea>
      <Button icon={Plus} label={t('tripPicker.add')} className="mx-4 mb-4 mt-2" onPress={add} />
    </>
  );
}

function usePointName(): (point: Point) => string {
  const { t } = useTranslation();
  const waterways = useWaterways();
  return (point) => {
    const river = nearestRiver(point, waterways)?.name;
    return river ? t('tripPicker.pinNear', { river }).slice(0, MAX_NAME_LENGTH).trim() : t('tripPicker.pinName');
  };
}

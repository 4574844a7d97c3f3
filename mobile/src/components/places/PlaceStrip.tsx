import { unknownsOf } from '@delta/shared/rules/discovery';
import type { Business } from '@delta/shared/schemas/business';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { HAS_MOUSE } from '../ui/pointer';
import { Text } from '../ui/Text';
import { useIsCramped } from '../ui/textRoom';
import { Touchable } from '../ui/Touchable';
import { PlaceCard } from './PlaceCard';
import type { PlaceSearch } from './usePlaceSearch';

const WIDEST_CARD = 380;
const EDGE = 16;
const GAP = 8;

interface Props {
  places: readonly Business[];
  search: PlaceSearch;
  /** Told which card is in front. */
  onFront(id: string | undefined): void;
}

export function PlaceStrip({ places, search: { filters, around }, onFront }: Props): ReactElement {
  const { t } = useTranslation();
  // With more to swipe to, the next card peeks in.
  const width = Math.min(WIDEST_CARD, useWindowDimensions().width - EDGE * (places.length > 1 ? 3 : 2));
  const isCramped = useIsCramped();
  const [front, setFront] = useState(0);
  const frontId = places[front]?.id;
  useEffect(() => {
    onFront(frontId);
    return () => onFront(undefined);
  }, [onFront, frontId]);
  return (
    <FlatList
      horizontal
      role="group"
      aria-label={t('places.inView')}
      data={places}
      keyExtractor={(place) => place.id}
      renderItem={({ item }) => (
        <View className="self-end rounded-panel bg-card shadow shadow-black/25" style={{ width }}>
          {isCramped ? (
            <PlaceName place={item} />
          ) : (
            <PlaceCard brief place={item} unknowns={unknownsOf(item, filters, around.now)} />
          )}
        </View>
      )}
      initialNumToRender={2}
      windowSize={3}
      snapToInterval={width + GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={HAS_MOUSE}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => setFront(Math.round(nativeEvent.contentOffset.x / (width + GAP)))}
      contentContainerStyle={{ gap: GAP, paddingHorizontal: EDGE, paddingVertical: 4, alignItems: 'flex-end' }}
    />
  );
}

/** With large text a whole card would hide the map. */
function PlaceName({ place: { id, name, category } }: { place: Business }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Business', { id })} className="p-3">
      <Text variant="label" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="caption">{t(`category.${category}`)}</Text>
    </Touchable>
  );
}

import { riverOf } from '@delta/shared/rules/rivers';
import { AMENITIES, type Amenity, type Business } from '@delta/shared/schemas/business';
import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { usePosition } from '../../hooks/usePosition';
import { useWaterways } from '../../store/chart.store';
import { BusinessCard } from '../business/BusinessCard';
import { AddToTripButton } from '../trips/AddToTripButton';
import { Badge } from '../ui/Badge';
import { AMENITY_ICONS } from './amenityIcons';
import { Fact } from './Fact';
import { usePassage } from './usePassage';

const SHORT_SCREEN = 700;

interface Props {
  place: Business;
  /** What the filters asked for that is not known of it. */
  unknowns: readonly (Amenity | 'hours')[];
  /** For the strip, which must leave the map in sight: no amenities, no call button, and on a short screen no footer. */
  brief?: boolean;
}

export function PlaceCard({ place, unknowns, brief }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const passage = usePassage(place);
  const river = riverOf(place, useWaterways());
  const amenities = brief ? [] : AMENITIES.filter((amenity) => place.amenities[amenity]);
  const what = unknowns.map((unknown) => (unknown === 'hours' ? t('places.hours') : t(`amenity.${unknown}`)));
  return (
    <BusinessCard
      business={place}
      from={usePosition()}
      whereabouts={river?.closeness === 'near' ? river.name : place.zone || river?.name}
      onPress={brief ? () => navigation.navigate('Business', { id: place.id }) : undefined}
      footer={
        !(brief && isShort) && (
          <View className="flex-row flex-wrap items-center gap-2">
            <AddToTripButton business={place} />
            {passage && (
              <View className="min-w-20 flex-1 items-end">
                <Fact small icon={Timer} text={t('places.passage', passage)} />
              </View>
            )}
          </View>
        )
      }
    >
      {amenities.length > 0 && (
        <View className="flex-row flex-wrap gap-x-3 gap-y-0.5 pt-0.5">
          {amenities.map((amenity) => (
            <Fact key={amenity} small icon={AMENITY_ICONS[amenity]} text={t(`amenity.${amenity}`)} />
          ))}
        </View>
      )}
      {what.length > 0 && <Badge tone="warning" label={t('places.unconfirmed', { what: what.join(', ') })} />}
    </BusinessCard>
  );
}

import { riverOf } from '@delta/shared/rules/rivers';
import { AMENITIES, type Amenity, type Business } from '@delta/shared/schemas/business';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePosition } from '../../hooks/usePosition';
import { useWaterways } from '../../store/chart.store';
import { BusinessCard } from '../business/BusinessCard';
import { AddToTripButton } from '../trips/AddToTripButton';
import { Badge } from '../ui/Badge';
import { AMENITY_ICONS } from './amenityIcons';
import { Fact } from './Fact';
import { usePassage } from './usePassage';

interface Props {
  place: Business;
  /** What the filters asked for that is not known of it. */
  unknowns: readonly (Amenity | 'hours')[];
  /** Leaves out the amenities, for the strip over the map. */
  brief?: boolean;
}

export function PlaceCard({ place, unknowns, brief }: Props): ReactElement {
  const { t } = useTranslation();
  const passage = usePassage(place);
  const river = riverOf(place, useWaterways());
  const amenities = brief ? [] : AMENITIES.filter((amenity) => place.amenities[amenity]);
  const what = unknowns.map((unknown) => (unknown === 'hours' ? t('places.hours') : t(`amenity.${unknown}`)));
  return (
    <BusinessCard
      business={place}
      from={usePosition()}
      whereabouts={river?.closeness === 'near' ? river.name : place.zone || river?.name}
      footer={
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AddToTripButton business={place} />
          {passage && <Fact small icon={Timer} text={t('places.passage', passage)} />}
        </View>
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
